import { customType, integer, text } from "drizzle-orm/sqlite-core";

/** An ISO 8601 instant, stored as epoch milliseconds so that comparison does not depend on its spelling. */
export const timestamp = customType<{ data: string; driverData: number }>({
  dataType: () => "integer",
  toDriver: (value) => Date.parse(value),
  fromDriver: (value) => new Date(value).toISOString(),
});

export const idList = customType<{ data: string[]; driverData: string }>({
  dataType: () => "text",
  toDriver: (value) => JSON.stringify(value),
  fromDriver: (value) => JSON.parse(value),
});

/** Synced tables have no foreign keys, because a row can arrive before one that it references. */
export const syncedColumns = {
  id: text().primaryKey(),
  /** 0 until the server has acknowledged the record. */
  syncVersion: integer().notNull().default(0),
};

export const editableColumns = {
  ...syncedColumns,
  createdAt: timestamp().notNull(),
  updatedAt: timestamp().notNull(),
  deletedAt: timestamp(),
};
