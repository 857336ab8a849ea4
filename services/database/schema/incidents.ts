import {
  index,
  integer,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import {
  editableColumns,
  idList,
  syncedColumns,
  timestamp,
} from "@/services/database/columns";
import type {
  IncidentSnapshot,
  IncidentSource,
  IncidentStatus,
  TimePrecision,
} from "@/types/api";

/** `receivedAt` is null while the replaced version has not reached the server. */
type LocalSnapshot = Omit<IncidentSnapshot, "receivedAt"> & {
  receivedAt: string | null;
};

export const categories = sqliteTable("category", {
  ...editableColumns,
  name: text().notNull(),
  colour: text().notNull(),
  archived: integer({ mode: "boolean" }).notNull().default(false),
});

export const incidents = sqliteTable(
  "incident",
  {
    ...editableColumns,
    occurredAt: timestamp().notNull(),
    occurredAtPrecision: text()
      .$type<TimePrecision>()
      .notNull()
      .default("minute"),
    timeZone: text().notNull(),
    severity: integer().notNull(),
    categoryId: text().notNull(),
    contactIds: idList().notNull().default([]),
    childIds: idList().notNull().default([]),
    documentIds: idList().notNull().default([]),
    location: text(),
    lat: real(),
    lng: real(),
    notes: text().notNull().default(""),
    source: text().$type<IncidentSource>().notNull().default("manual"),
    status: text().$type<IncidentStatus>().notNull().default("saved"),
    firstReceivedAt: timestamp(),
    receivedAt: timestamp(),
    /** Derived: normalized notes and location. */
    searchText: text().notNull(),
    /** Derived: the first "yyyy-MM-dd" of the stated day or month; null with minute precision. */
    statedDate: text(),
  },
  (table) => [index("incident_occurred_at").on(table.occurredAt, table.id)],
);

export const incidentRevisions = sqliteTable(
  "incident_revision",
  {
    ...syncedColumns,
    incidentId: text().notNull(),
    snapshot: text({ mode: "json" }).$type<LocalSnapshot>().notNull(),
    editedAt: timestamp().notNull(),
  },
  (table) => [index("incident_revision_incident_id").on(table.incidentId)],
);
