import type { Database } from "@/services/database/database";
import { syncCursors } from "@/services/database/schema/sync";
import { runWrite, type Workspace } from "@/services/workspace";

import { prepareReplay } from "./replay";

export function findCursor(
  database: Database,
): typeof syncCursors.$inferSelect | undefined {
  return database.select().from(syncCursors).get();
}

/** Stores the epoch of a response. Returns true if the server was restored from a backup, which voids that response. */
export function adoptSyncEpoch(
  workspace: Workspace,
  syncEpoch: string,
): boolean {
  const cursor = findCursor(workspace.database);
  if (cursor?.syncEpoch === syncEpoch) return false;
  runWrite(workspace, "remote", (context) => {
    if (cursor) prepareReplay(context, cursor.latestAppliedAt);
    context.transaction.delete(syncCursors).run();
    context.transaction
      .insert(syncCursors)
      .values({ ...cursor, syncEpoch, syncVersion: 0 })
      .run();
  });
  return cursor !== undefined;
}
