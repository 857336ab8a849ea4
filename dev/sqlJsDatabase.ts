import {
  createDatabase,
  type Database,
  type SqliteConnection,
} from "@/services/database/database";
import type { Database as SqlJsDatabase, SqlValue, Statement } from "sql.js";

/** Runs sql.js behind Drizzle's expo-sqlite driver, so that every platform uses the same driver. */
export function wrapSqlJsDatabase(
  sqlite: SqlJsDatabase,
  onWrite?: () => void,
): Database {
  function executeQuery<Row>(
    query: string,
    parameters: SqlValue[],
    readRow: (statement: Statement) => Row,
  ): object {
    const statement = sqlite.prepare(query, parameters);
    const rows: Row[] = [];
    try {
      while (statement.step()) rows.push(readRow(statement));
    } finally {
      statement.free();
    }
    if (!/^\s*select/i.test(query)) onWrite?.();
    return {
      changes: sqlite.getRowsModified(),
      getAllSync: () => rows,
      getFirstSync: () => rows[0],
    };
  }

  const connection = {
    prepareSync: (query: string): object => ({
      executeSync: (parameters: SqlValue[]) =>
        executeQuery(query, parameters, (statement) => statement.getAsObject()),
      executeForRawResultSync: (parameters: SqlValue[]) =>
        executeQuery(query, parameters, (statement) => statement.get()),
    }),
  };
  return createDatabase(connection as SqliteConnection);
}
