import { eq, like, or } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  findRecord,
  RECORD_TABLES,
  type RecordRow,
} from "@/services/database/recordTables";
import { incidentRevisions } from "@/services/database/schema/incidents";
import {
  type MutableEntityType,
  outbox,
} from "@/services/database/schema/sync";
import { listCachePaths } from "@/services/files/paths";
import type { TombstoneRecord } from "@/types/api";
import type { Attachment, Incident } from "@/types/records";

import {
  createAttachment,
  createRecord,
  deleteRecord,
  updateRecord,
  type WriteContext,
} from "./localWrites";
import { extractFields, type Mutation } from "./mutations";
import {
  deleteEntityMutations,
  listUnacknowledgedMutations,
  updateMutation,
} from "./outbox";
import { listIncidentVersions, listOwnedAttachments } from "./recordHistory";

export type TombstoneOutcome = {
  hasUnsentChanges: boolean;
  /** Files to delete after the transaction commits. */
  obsoletePaths: string[];
};

type PurgedRecord = {
  entityType: MutableEntityType;
  row: RecordRow;
  attachments: Attachment[];
};

/** A null `newId` removes the reference. */
function replaceReference(
  fields: Mutation["fields"],
  oldId: string,
  newId: string | null,
): Mutation["fields"] {
  const replaceId = (value: unknown): unknown =>
    value === oldId ? newId : value;
  const entries = Object.entries(fields).map(([name, value]) => [
    name,
    Array.isArray(value)
      ? value.flatMap((id) => replaceId(id) ?? [])
      : replaceId(value),
  ]);
  return Object.fromEntries(entries);
}

function copyIncident(
  context: WriteContext,
  incident: Incident,
  copyId: string,
): void {
  listIncidentVersions(context.transaction, incident).forEach(
    ({ fields, editedAt }, index) => {
      const versionContext = { ...context, currentTime: new Date(editedAt) };
      if (index === 0) createRecord(versionContext, "incident", fields, copyId);
      else updateRecord(versionContext, "incident", copyId, fields);
    },
  );
}

/** Copies the record and the files that this device holds. Returns the new ID, or null for a document without its file. */
function copyRecord(
  context: WriteContext,
  { entityType, row, attachments }: PurgedRecord,
): string | null {
  const copyId = context.createId();
  const fileCopies = [];
  let fields = extractFields(entityType, row);
  for (const { localPath, ...attachment } of attachments) {
    const fileCopy =
      localPath && !attachment.deletedAt
        ? { ...attachment, localPath, id: context.createId() }
        : null;
    if (fileCopy) fileCopies.push(fileCopy);
    fields = replaceReference(fields, attachment.id, fileCopy?.id ?? null);
  }
  if (fields.attachmentId === null) return null;

  if (entityType === "incident") copyIncident(context, row as Incident, copyId);
  else createRecord(context, entityType, fields, copyId);
  for (const file of fileCopies)
    createAttachment(context, file, {
      ownerType: file.ownerType,
      ownerId: copyId,
    });
  if (row.deletedAt) deleteRecord(context, entityType, copyId);
  return copyId;
}

function eraseRow(
  transaction: Database,
  entityType: MutableEntityType,
  id: string,
): void {
  const table = RECORD_TABLES[entityType];
  transaction.delete(table).where(eq(table.id, id)).run();
  deleteEntityMutations(transaction, id);
}

/** Erases a purged record. If an unsent mutation changes or references it, a copy with a new ID takes over. */
export function applyTombstone(
  context: WriteContext,
  { entityType, id }: TombstoneRecord,
): TombstoneOutcome {
  const { transaction } = context;
  const row =
    entityType !== "incident_revision" &&
    findRecord(transaction, entityType, id);
  if (!row) return { hasUnsentChanges: false, obsoletePaths: [] };

  const attachments =
    entityType === "attachment"
      ? [row as Attachment]
      : listOwnedAttachments(transaction, id);
  const unsentMutations = listUnacknowledgedMutations(
    transaction,
    or(eq(outbox.entityId, id), like(outbox.fields, `%"${id}"%`)),
  );
  // Replaying the history of a record that this device knows to be deleted changes nothing.
  const hasUnsentChanges = unsentMutations.some(
    ({ operation, appliedAt }) =>
      operation !== "delete" && !(appliedAt && row.deletedAt),
  );
  const copyId =
    hasUnsentChanges && entityType !== "attachment"
      ? copyRecord(context, { entityType, row, attachments })
      : null;
  for (const { mutationId, fields } of unsentMutations) {
    updateMutation(transaction, mutationId, {
      fields: replaceReference(fields, id, copyId),
    });
  }

  eraseRow(transaction, entityType, id);
  for (const attachment of attachments)
    eraseRow(transaction, "attachment", attachment.id);
  transaction
    .delete(incidentRevisions)
    .where(eq(incidentRevisions.incidentId, id))
    .run();

  const uncopiedAttachments = attachments.filter(
    ({ deletedAt }) => !copyId || deletedAt,
  );
  return {
    hasUnsentChanges,
    obsoletePaths: [
      ...attachments.flatMap((attachment) => listCachePaths(attachment.id)),
      ...uncopiedAttachments.flatMap(({ localPath }) => localPath ?? []),
    ],
  };
}
