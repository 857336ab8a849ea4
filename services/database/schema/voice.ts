import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { timestamp } from "@/services/database/columns";
import type { ImportedFile } from "@/types/files";

/** Not synced. A row lasts until the recorder's file is imported, so that a crash cannot orphan the file. */
export const startedRecordings = sqliteTable("started_recording", {
  filePath: text().primaryKey(),
  startedAt: timestamp().notNull(),
  timeZone: text().notNull(),
});

/** Not synced. A row lasts until an incident draft takes over its file. */
export const pendingRecordings = sqliteTable("pending_recording", {
  id: text().primaryKey(),
  file: text({ mode: "json" }).$type<ImportedFile>().notNull(),
  recordedAt: timestamp().notNull(),
  timeZone: text().notNull(),
  durationMs: integer().notNull(),
});
