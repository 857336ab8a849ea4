import type { Database } from "@/services/database/database";
import type { DatabaseAdapter } from "@/services/device/databases/types";
import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm";

import { wrapSqlJsDatabase } from "@/dev/sqlJsDatabase";

import { deleteOpfsPath, findOpfsFile, writeOpfsFile } from "./opfs";

const databasesByPath = new Map<string, Promise<Database>>();

function getDatabasePath(userId: string): string {
  return `databases/${userId}.db`;
}

async function loadDatabase(path: string): Promise<Database> {
  const [sqlJs, file] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    findOpfsFile(path),
  ]);
  const sqlite = new sqlJs.Database(
    file && new Uint8Array(await file.arrayBuffer()),
  );
  let isSaveQueued = false;

  function queueSave(): void {
    if (isSaveQueued) return;
    isSaveQueued = true;
    void navigator.locks.request(path, async () => {
      isSaveQueued = false;
      if (databasesByPath.has(path))
        await writeOpfsFile(path, new Uint8Array(sqlite.export()));
    });
  }

  return wrapSqlJsDatabase(sqlite, queueSave);
}

export const browserDatabaseAdapter: DatabaseAdapter = {
  openDatabase(userId) {
    const path = getDatabasePath(userId);
    const database = databasesByPath.get(path) ?? loadDatabase(path);
    databasesByPath.set(path, database);
    return database;
  },
  async deleteDatabase(userId) {
    const path = getDatabasePath(userId);
    databasesByPath.delete(path);
    await navigator.locks.request(path, () => deleteOpfsPath(path));
  },
};
