import type { Database } from "@/services/database/database";
import type { DatabaseAdapter } from "@/services/device/databases/types";
import initSqlJs from "sql.js";

import { wrapSqlJsDatabase } from "@/dev/sqlJsDatabase";

export async function createInMemoryDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return wrapSqlJsDatabase(new sqlJs.Database());
}

export function createFakeDatabaseAdapter(): DatabaseAdapter {
  const databasesByUserId = new Map<string, Database>();
  return {
    async openDatabase(userId) {
      const database =
        databasesByUserId.get(userId) ?? (await createInMemoryDatabase());
      databasesByUserId.set(userId, database);
      return database;
    },
    async deleteDatabase(userId) {
      databasesByUserId.delete(userId);
    },
  };
}
