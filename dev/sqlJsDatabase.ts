import {
  createDatabase,
  type Database,
  type SqliteConnection,
} from "@/services/database/database";
import type { Database as SqlJsDatabase, SqlValue } from "sql.js";

/** Gives sql.js the interface of expo-sqlite, so that every platform uses the same driver. */
export function wrapSqlJsDatabase(
  sqlite: SqlJsDatabase,
  onWrite?: () => void,
): Database {
  function prepareSync(query: string): object {
    const statement = sqlite.prepare(query);

    function executeStatement(
      parameters: SqlValue[],
      readRow: () => unknown,
    ): object {
      const rows: unknown[] = [];
      statement.bind(parameters);
      while (statement.step()) rows.push(readRow());
      if (!/^\s*select/i.test(query)) onWrite?.();
      return { changes: sqlite.getRowsModified(), getAllSync: () => rows };
    }

    return {
      executeSync: (parameters: SqlValue[]) =>
        executeStatement(parameters, () => statement.getAsObject()),
      executeForRawResultSync: (parameters: SqlValue[]) =>
        executeStatement(parameters, () => statement.get()),
      finalizeSync: () => statement.free(),
    };
  }

  return createDatabase({ prepareSync } as SqliteConnection);
}
