import type { ApiConnection } from "./api/client";
import type { Database } from "./database/database";
import type { FileStore } from "./device/files/types";
import type { Emitter } from "./emitter";
import type { WriteContext } from "./sync/localWrites";

/** "local" is a write by the user; "remote" is data or an acknowledgement from the server. */
type ChangeOrigin = "local" | "remote";

/** The signed-in user's local data and server connection. */
export type Workspace = {
  userId: string;
  database: Database;
  files: FileStore;
  api: ApiConnection;
  /** Emit after each commit, so that screens query again. */
  databaseChanges: Emitter<ChangeOrigin>;
  createId: () => string;
};

/** `write` must be synchronous: an async callback would not roll back. */
export function runWrite<Result>(
  workspace: Workspace,
  origin: ChangeOrigin,
  write: (context: WriteContext) => Result,
): Result {
  const result = workspace.database.transaction((transaction) =>
    write({
      transaction,
      createId: workspace.createId,
      currentTime: new Date(),
    }),
  );
  workspace.databaseChanges.emit(origin);
  return result;
}

export function runLocalWrite<Result>(
  workspace: Workspace,
  write: (context: WriteContext) => Result,
): Result {
  return runWrite(workspace, "local", write);
}
