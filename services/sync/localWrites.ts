/** The only way that the app changes a synced record: each function writes the row and its outbox mutation. */
import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  addDerivedColumns,
  findRecord,
  RECORD_TABLES,
} from "@/services/database/recordTables";
import type { MutableEntityType } from "@/services/database/schema/sync";
import type { MutationOperation, PushRequest } from "@/types/api";
import type { ImportedFile } from "@/types/files";
import type { Attachment } from "@/types/records";

import { applyMutation, buildCreation } from "./mutations";
import { enqueueMutations } from "./outbox";

export type WriteContext = {
  transaction: Database;
  createId: () => string;
  currentTime: Date;
};

export type Fields<Type extends MutableEntityType> = NonNullable<
  Extract<PushRequest["mutations"][number], { entityType: Type }>["fields"]
>;

function updateRow(
  { transaction }: WriteContext,
  entityType: MutableEntityType,
  id: string,
  values: Record<string, unknown>,
): void {
  const table = RECORD_TABLES[entityType];
  transaction.update(table).set(values).where(eq(table.id, id)).run();
}

/** Returns the mutation's ID. */
function mutateRecord(
  context: WriteContext,
  entityType: MutableEntityType,
  entityId: string,
  operation: MutationOperation,
  fields: Record<string, unknown> = {},
): string {
  const storedRow = findRecord(context.transaction, entityType, entityId);
  if (!storedRow)
    throw new Error(`entityType=${entityType} entityId=${entityId} not found`);
  const mutationId = context.createId();
  const editedAt = context.currentTime.toISOString();
  const mutation = {
    mutationId,
    entityType,
    entityId,
    operation,
    fields,
    editedAt,
  };
  updateRow(
    context,
    entityType,
    entityId,
    addDerivedColumns(entityType, applyMutation(storedRow, mutation)),
  );
  enqueueMutations(context.transaction, [mutation]);
  return mutationId;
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
  const mutation = buildCreation(entityType, id, fields, createdAt);
  const row = applyMutation(
    { id, createdAt },
    mutation,
  ) as typeof table.$inferInsert;
  context.transaction
    .insert(table)
    .values(addDerivedColumns(entityType, row))
    .run();
  enqueueMutations(context.transaction, [mutation]);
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
  return mutateRecord(context, entityType, id, "upsert", changedFields);
}

export function deleteRecord(
  context: WriteContext,
  entityType: MutableEntityType,
  id: string,
): void {
  mutateRecord(context, entityType, id, "delete");
}

export function restoreRecord(
  context: WriteContext,
  entityType: MutableEntityType,
  id: string,
): void {
  mutateRecord(context, entityType, id, "restore");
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
