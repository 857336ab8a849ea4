/** The only way that the app changes a synced record: each function writes the row and its outbox mutation. */
import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  addDerivedColumns,
  RECORD_TABLES,
} from "@/services/database/recordTables";
import {
  type MutableEntityType,
  outbox,
} from "@/services/database/schema/sync";
import type { MutationOperation, PushRequest } from "@/types/api";
import type { ImportedFile } from "@/types/files";
import type { Attachment } from "@/types/records";

export type WriteContext = {
  transaction: Database;
  createId: () => string;
  currentTime: Date;
};

type Fields<Type extends MutableEntityType> = NonNullable<
  Extract<PushRequest["mutations"][number], { entityType: Type }>["fields"]
>;

function enqueueMutation(
  context: WriteContext,
  entityType: MutableEntityType,
  entityId: string,
  operation: MutationOperation,
  fields: Record<string, unknown> = {},
): string {
  const mutationId = context.createId();
  const editedAt = context.currentTime.toISOString();
  context.transaction
    .insert(outbox)
    .values({ mutationId, entityType, entityId, operation, fields, editedAt })
    .run();
  return mutationId;
}

function updateRow(
  { transaction }: WriteContext,
  entityType: MutableEntityType,
  id: string,
  values: Record<string, unknown>,
): void {
  const table = RECORD_TABLES[entityType];
  transaction.update(table).set(values).where(eq(table.id, id)).run();
}

/** Returns the record's ID. */
export function createRecord<Type extends MutableEntityType>(
  context: WriteContext,
  entityType: Type,
  fields: Fields<Type>,
  id = context.createId(),
): string {
  const table = RECORD_TABLES[entityType as MutableEntityType];
  const createdAt = context.currentTime.toISOString();
  const row = {
    ...fields,
    id,
    createdAt,
    updatedAt: createdAt,
  } as typeof table.$inferInsert;
  context.transaction
    .insert(table)
    .values(addDerivedColumns(entityType, row))
    .run();
  enqueueMutation(context, entityType, id, "upsert", fields);
  return id;
}

/**
 * Returns the mutation's ID. `changedFields` holds only what the user changed (see
 * `getChangedFields`), so that another device's edits to other fields survive.
 */
export function updateRecord<Type extends MutableEntityType>(
  context: WriteContext,
  entityType: Type,
  id: string,
  changedFields: Fields<Type>,
): string {
  const table = RECORD_TABLES[entityType as MutableEntityType];
  const storedRow = context.transaction
    .select()
    .from(table)
    .where(eq(table.id, id))
    .get();
  if (!storedRow)
    throw new Error(`entityType=${entityType} id=${id} not found`);
  const row: Record<string, unknown> = {
    ...storedRow,
    ...(changedFields as object),
    updatedAt: context.currentTime.toISOString(),
    deletedAt: null,
  };
  updateRow(context, entityType, id, addDerivedColumns(entityType, row));
  return enqueueMutation(context, entityType, id, "upsert", changedFields);
}

export function deleteRecord(
  context: WriteContext,
  entityType: MutableEntityType,
  id: string,
): void {
  updateRow(context, entityType, id, {
    deletedAt: context.currentTime.toISOString(),
  });
  enqueueMutation(context, entityType, id, "delete");
}

export function restoreRecord(
  context: WriteContext,
  entityType: MutableEntityType,
  id: string,
): void {
  updateRow(context, entityType, id, { deletedAt: null });
  enqueueMutation(context, entityType, id, "restore");
}

export function createAttachment(
  context: WriteContext,
  file: ImportedFile,
  owner: Pick<Attachment, "ownerType" | "ownerId">,
): void {
  const { id, localPath, kind, fileName, mime, sizeBytes, sha256 } = file;
  createRecord(
    context,
    "attachment",
    { ...owner, kind, fileName, mime, sizeBytes, sha256 },
    id,
  );
  updateRow(context, "attachment", id, { localPath });
}
