/**
 * After a restore from backup, the device sends everything that it knows: its own mutations, and
 * mutations rebuilt from what other devices wrote, since those devices may never return. The
 * server skips the ones that it has, and orders the rest by `appliedAt`.
 */
import { eq, gt } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import {
  RECORD_TABLES,
  type RecordRow,
} from "@/services/database/recordTables";
import { attachments } from "@/services/database/schema/attachments";
import {
  type MutableEntityType,
  outbox,
} from "@/services/database/schema/sync";
import type { Attachment, Incident } from "@/types/records";

import type { WriteContext } from "./localWrites";
import { buildCreation, extractFields, type NewMutation } from "./mutations";
import { enqueueMutations } from "./outbox";
import { listIncidentVersions, listOwnedAttachments } from "./recordHistory";

const EARLIEST_TIME = new Date(0).toISOString();
/** Each type references only the types before it, incidents and attachments. */
const UNVERSIONED_ENTITY_TYPES = [
  "category",
  "contact",
  "child",
  "document",
  "key_info",
  "calendar_event",
] as const;

type ReplayContext = WriteContext & { latestAppliedAt: string };

function listAcknowledgedRows<Type extends MutableEntityType>(
  database: Database,
  entityType: Type,
): RecordRow<Type>[] {
  const table = RECORD_TABLES[entityType as MutableEntityType];
  return database
    .select()
    .from(table)
    .where(gt(table.syncVersion, 0))
    .all() as RecordRow<Type>[];
}

function rebuildDeletion(
  context: ReplayContext,
  entityType: MutableEntityType,
  row: RecordRow,
  appliedAt = row.deletedAt,
): NewMutation[] {
  if (!row.deletedAt) return [];
  const mutationId = context.createId();
  return [
    {
      mutationId,
      entityType,
      entityId: row.id,
      operation: "delete",
      fields: {},
      editedAt: row.deletedAt,
      appliedAt,
    },
  ];
}

function rebuildAttachment(
  context: ReplayContext,
  attachment: Attachment,
  appliedAt: string,
): NewMutation[] {
  if (attachment.syncVersion === 0) return [];
  const creation = buildCreation(
    "attachment",
    attachment.id,
    extractFields("attachment", attachment),
    attachment.createdAt,
  );
  return [
    { ...creation, appliedAt },
    ...rebuildDeletion(context, "attachment", attachment),
  ];
}

function rebuildIncident(
  context: ReplayContext,
  incident: Incident,
): NewMutation[] {
  const versions = listIncidentVersions(context.transaction, incident);
  const upserts = versions.map(
    ({ mutationId, fields, editedAt, receivedAt }): NewMutation => ({
      mutationId: mutationId ?? context.createId(),
      entityType: "incident",
      entityId: incident.id,
      operation: "upsert",
      fields,
      editedAt,
      appliedAt: receivedAt ?? context.latestAppliedAt,
    }),
  );
  const attachmentMutations = listOwnedAttachments(
    context.transaction,
    incident.id,
  ).flatMap((attachment) => {
    const firstVersion = versions.find(
      ({ attachmentIds }) => attachmentIds?.includes(attachment.id) ?? true,
    );
    return rebuildAttachment(
      context,
      attachment,
      firstVersion?.receivedAt ?? context.latestAppliedAt,
    );
  });
  return [
    ...upserts,
    ...attachmentMutations,
    ...rebuildDeletion(context, "incident", incident),
  ];
}

/** A record without revisions is created if the server lacks it, then set to its state at the last pull. */
function rebuildUnversionedRecord(
  context: ReplayContext,
  entityType: MutableEntityType,
  row: RecordRow,
): NewMutation[] {
  const creation = buildCreation(
    entityType,
    row.id,
    extractFields(entityType, row),
    row.createdAt,
  );
  return [
    { ...creation, appliedAt: EARLIEST_TIME },
    ...listOwnedAttachments(context.transaction, row.id).flatMap((attachment) =>
      rebuildAttachment(context, attachment, EARLIEST_TIME),
    ),
    {
      ...creation,
      mutationId: context.createId(),
      editedAt: row.updatedAt,
      appliedAt: context.latestAppliedAt,
    },
    ...rebuildDeletion(context, entityType, row, context.latestAppliedAt),
  ];
}

function getReplayTime({ appliedAt }: NewMutation): number {
  return appliedAt ? Date.parse(appliedAt) : Number.MAX_SAFE_INTEGER;
}

export function prepareReplay(
  writeContext: WriteContext,
  latestAppliedAt: string | null,
): void {
  const context = {
    ...writeContext,
    latestAppliedAt: latestAppliedAt ?? EARLIEST_TIME,
  };
  const { transaction } = context;
  const ownMutations = transaction
    .select()
    .from(outbox)
    .orderBy(outbox.sequenceNumber)
    .all();
  const ownMutationIds = new Set(
    ownMutations.map(({ mutationId }) => mutationId),
  );
  const rebuiltMutations = [
    ...UNVERSIONED_ENTITY_TYPES.flatMap((entityType) =>
      listAcknowledgedRows(transaction, entityType).flatMap((row) =>
        rebuildUnversionedRecord(context, entityType, row),
      ),
    ),
    ...listAcknowledgedRows(transaction, "incident").flatMap((incident) =>
      rebuildIncident(context, incident),
    ),
  ].filter(({ mutationId }) => !ownMutationIds.has(mutationId));
  const mutations = [...ownMutations, ...rebuiltMutations].sort(
    (first, second) => getReplayTime(first) - getReplayTime(second),
  );

  transaction.delete(outbox).run();
  enqueueMutations(
    transaction,
    mutations.map((mutation) => ({
      ...mutation,
      sequenceNumber: undefined,
      state: "pending",
      errorCode: null,
    })),
  );
  // The pull from version 0 marks the files that the server still has as done.
  transaction
    .update(attachments)
    .set({ uploadState: "pending" })
    .where(eq(attachments.uploadState, "done"))
    .run();
}
