import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { timestamp } from "@/services/database/columns";
import type { ErrorCode, MutationOperation, PushRequest } from "@/types/api";

export type MutableEntityType = PushRequest["mutations"][number]["entityType"];

export const outbox = sqliteTable(
  "outbox",
  {
    sequenceNumber: integer().primaryKey({ autoIncrement: true }),
    mutationId: text().notNull().unique("outbox_mutation_id"),
    entityType: text().$type<MutableEntityType>().notNull(),
    entityId: text().notNull(),
    operation: text().$type<MutationOperation>().notNull(),
    fields: text({ mode: "json" }).$type<Record<string, unknown>>().notNull(),
    editedAt: timestamp().notNull(),
    state: text({ enum: ["pending", "failed", "acknowledged"] })
      .notNull()
      .default("pending"),
    errorCode: text().$type<ErrorCode>(),
    /** The server time at which the mutation was first applied. */
    appliedAt: timestamp(),
  },
  (table) => [
    index("outbox_state").on(table.state),
    index("outbox_entity_id").on(table.entityId),
  ],
);

/** Holds at most one row. */
export const syncCursors = sqliteTable("sync_cursor", {
  syncEpoch: text().primaryKey(),
  syncVersion: integer().notNull(),
  /** The local records include every mutation that the server had applied by this time. */
  latestAppliedAt: timestamp(),
});
