import { inArray } from "drizzle-orm";

import { pullChanges } from "@/services/api/generated";
import { attachments } from "@/services/database/schema/attachments";
import { syncCursors } from "@/services/database/schema/sync";
import { adoptDownloadedFiles } from "@/services/files/adoptDownloadedFiles";
import { runWrite, type Workspace } from "@/services/workspace";
import type { PullResponse } from "@/types/api";

import { adoptSyncEpoch, findCursor } from "./cursor";
import type { WriteContext } from "./localWrites";
import { pushOutbox } from "./push";
import { storeServerRecords } from "./serverRecords";
import { applyTombstone, type TombstoneOutcome } from "./tombstones";

function storePage(
  context: WriteContext,
  { changes, nextCursor, latestAppliedAt }: PullResponse,
): TombstoneOutcome[] {
  storeServerRecords(
    context.transaction,
    changes.filter((change) => change.entityType !== "tombstone"),
  );
  context.transaction
    .update(syncCursors)
    .set({
      syncVersion: nextCursor,
      latestAppliedAt: latestAppliedAt ?? undefined,
    })
    .run();
  return changes
    .filter((change) => change.entityType === "tombstone")
    .map(({ record }) => applyTombstone(context, record));
}

/** Lets `applyTombstone` include downloaded files when it copies a purged record. */
async function adoptPurgedFiles(
  workspace: Workspace,
  { changes }: PullResponse,
): Promise<void> {
  const purgedIds = changes
    .filter(({ entityType }) => entityType === "tombstone")
    .map(({ record }) => record.id);
  await adoptDownloadedFiles(
    workspace,
    inArray(attachments.ownerId, purgedIds),
  );
}

/** Returns whether the pull added mutations to the outbox. */
async function pullAllPages(workspace: Workspace): Promise<boolean> {
  let hasAddedMutations = false;
  while (true) {
    const since = findCursor(workspace.database)?.syncVersion ?? 0;
    const { data: page } = await pullChanges({
      client: workspace.api.client,
      query: { since },
    });
    if (adoptSyncEpoch(workspace, page.syncEpoch)) return true;
    if (page.nextCursor === since) return hasAddedMutations;
    await adoptPurgedFiles(workspace, page);
    const outcomes = runWrite(workspace, "remote", (context) =>
      storePage(context, page),
    );
    hasAddedMutations ||= outcomes.some(
      ({ hasUnsentChanges }) => hasUnsentChanges,
    );
    for (const path of outcomes.flatMap(({ obsoletePaths }) => obsoletePaths))
      await workspace.files.deletePath(path);
    if (!page.hasMore) return hasAddedMutations;
  }
}

/** Pushes, then pulls. Calls for one workspace must not overlap. */
export async function syncRecords(workspace: Workspace): Promise<void> {
  let needsPush = true;
  while (needsPush) {
    await pushOutbox(workspace);
    needsPush = await pullAllPages(workspace);
  }
}
