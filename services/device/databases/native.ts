import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { createDatabase } from "@/services/database/database";

import type { DatabaseAdapter } from "./types";

// SCAFFOLD: needs the SQLCipher key, connection reuse and lost-key recovery.
export const nativeDatabaseAdapter: DatabaseAdapter = {
  openDatabase: async (userId) =>
    createDatabase(await openDatabaseAsync(`${userId}.db`)),
  deleteDatabase: (userId) => deleteDatabaseAsync(`${userId}.db`),
};
