import {
  drizzle,
  type ExpoSQLiteDatabase,
} from "drizzle-orm/expo-sqlite/driver";

export type Database = ExpoSQLiteDatabase;
export type SqliteConnection = Parameters<typeof drizzle>[0];

type QueryParameters = (string | number | null)[];

/**
 * Drizzle's driver never finalizes a statement, so each query would hold its native memory until
 * the database closes. Here a statement exists only while it executes.
 */
export function createDatabase(connection: SqliteConnection): Database {
  function executeQuery(
    query: string,
    parameters: QueryParameters,
    rowFormat: "object" | "array",
  ): object {
    const statement = connection.prepareSync(query);
    try {
      const result =
        rowFormat === "object"
          ? statement.executeSync(parameters)
          : statement.executeForRawResultSync(parameters);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0],
      };
    } finally {
      statement.finalizeSync();
    }
  }

  const finalizingConnection = {
    prepareSync: (query: string): object => ({
      executeSync: (parameters: QueryParameters) =>
        executeQuery(query, parameters, "object"),
      executeForRawResultSync: (parameters: QueryParameters) =>
        executeQuery(query, parameters, "array"),
    }),
  };
  return drizzle(finalizingConnection as SqliteConnection, {
    casing: "snake_case",
  });
}
