import {
  drizzle,
  type ExpoSQLiteDatabase,
} from "drizzle-orm/expo-sqlite/driver";

export type Database = ExpoSQLiteDatabase;
export type SqliteConnection = Parameters<typeof drizzle>[0];

export function createDatabase(connection: SqliteConnection): Database {
  return drizzle(connection, { casing: "snake_case" });
}
