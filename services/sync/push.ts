import { gt, inArray } from "drizzle-orm";

import { groupBy } from "@/domain/groupBy";
import { pushMutations } from "@/services/api/generated";
import type { Database } from "@/services/database/database";
import { findRecord } from "@/services/database/recordTables";
import { outbox } from "@/services/database/schema/sync";
import { runWrite, type Workspace } from "@/services/workspace";
import type { MutationResult, PushRequest } from "@/types/api";

import { amendRejectedMutation } from "./amendments";
import { adoptSyncEpoch, findCursor } from "./cursor";
import type { Mutation } from "./mutations";
import { listUnacknowledgedMutations, updateMutation } from "./outbox";
import { storeServerRecords } from "./serverRecords";

const MAX_BATCH_MUTATION_COUNT = 500;
// Small enough for a weak signal to send within the request timeout.
const MAX_BATCH_CHARACTER_COUNT = 250_000;

type BatchMutation = Mutation & { dependsOn: string[] };

/** The state of one iteration over the outbox. */
type PushPass = {
  lastSequenceNumber: number;
  lastMutationIdByEntityId: Map<string, string>;
  rejectedMutationIds: Set<string>;
  hasMadeProgress: boolean;
};

/** A revision lists the files that the incident had before the edit, so an attachment also follows its incident. */
function listDependencies(
  database: Database,
  pass: PushPass,
  { entityType, entityId }: Mutation,
): string[] {
  const attachment =
    entityType === "attachment"
      ? findRecord(database, entityType, entityId)
      : undefined;
  const entityIds =
    attachment?.ownerType === "incident"
      ? [entityId, attachment.ownerId]
      : [entityId];
  return entityIds.flatMap((id) => pass.lastMutationIdByEntityId.get(id) ?? []);
}

function takeNextBatch(database: Database, pass: PushPass): BatchMutation[] {
  const batch: BatchMutation[] = [];
  let characterCount = 0;
  const isUnsent = gt(outbox.sequenceNumber, pass.lastSequenceNumber);
  for (const mutation of listUnacknowledgedMutations(
    database,
    isUnsent,
    MAX_BATCH_MUTATION_COUNT,
  )) {
    batch.push({
      ...mutation,
      dependsOn: listDependencies(database, pass, mutation),
    });
    pass.lastSequenceNumber = mutation.sequenceNumber;
    pass.lastMutationIdByEntityId.set(mutation.entityId, mutation.mutationId);
    characterCount += JSON.stringify(mutation.fields).length;
    if (characterCount > MAX_BATCH_CHARACTER_COUNT) break;
  }
  return batch;
}

function buildRequest(database: Database, batch: BatchMutation[]): PushRequest {
  const mutations = batch.map(
    ({ sequenceNumber, state, errorCode, ...mutation }) => mutation,
  );
  return { syncEpoch: findCursor(database)?.syncEpoch, mutations };
}

function storeRejection(
  transaction: Database,
  pass: PushPass,
  mutation: BatchMutation,
  result: MutationResult,
): void {
  const isHeldBack = mutation.dependsOn.some((id) =>
    pass.rejectedMutationIds.has(id),
  );
  pass.rejectedMutationIds.add(mutation.mutationId);
  if (isHeldBack) return;
  updateMutation(transaction, mutation.mutationId, {
    state: "failed",
    errorCode: result.errorCode,
  });
  if (amendRejectedMutation(transaction, mutation, result.errorFields))
    pass.hasMadeProgress = true;
}

function storeResults(
  transaction: Database,
  pass: PushPass,
  batch: BatchMutation[],
  results: MutationResult[],
): void {
  const acceptedResults = results.filter(({ status }) => status !== "rejected");
  for (const [appliedAt, group] of groupBy(
    acceptedResults,
    (result) => result.appliedAt,
  )) {
    transaction
      .update(outbox)
      .set({ state: "acknowledged", errorCode: null, appliedAt })
      .where(
        inArray(
          outbox.mutationId,
          group.flatMap(({ mutationId }) => mutationId ?? []),
        ),
      )
      .run();
    pass.hasMadeProgress = true;
  }
  results.forEach((result, index) => {
    if (result.status === "rejected")
      storeRejection(transaction, pass, batch[index], result);
  });
  storeServerRecords(
    transaction,
    results.flatMap(({ record }, index) =>
      record ? { entityType: batch[index].entityType, record } : [],
    ),
  );
}

/** Sends every unacknowledged mutation, oldest first. */
export async function pushOutbox(workspace: Workspace): Promise<void> {
  const { database, api } = workspace;
  const pass: PushPass = {
    lastSequenceNumber: 0,
    lastMutationIdByEntityId: new Map(),
    rejectedMutationIds: new Set(),
    hasMadeProgress: false,
  };
  while (true) {
    const batch = takeNextBatch(database, pass);
    if (batch.length === 0) break;
    const { data } = await pushMutations({
      client: api.client,
      body: buildRequest(database, batch),
    });
    if (adoptSyncEpoch(workspace, data.syncEpoch)) return pushOutbox(workspace);
    runWrite(workspace, "remote", ({ transaction }) =>
      storeResults(transaction, pass, batch, data.results),
    );
  }
  // A rejected mutation can apply once it is amended, or once a record that it references has arrived.
  if (pass.rejectedMutationIds.size > 0 && pass.hasMadeProgress)
    await pushOutbox(workspace);
}
