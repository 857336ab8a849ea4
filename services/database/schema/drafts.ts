import { sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { IncidentDraft } from "@/domain/incidents/incidentForm";
import { timestamp } from "@/services/database/columns";

/** Unsaved editor content. It never leaves the device. */
export const incidentDrafts = sqliteTable("incident_draft", {
  incidentId: text().primaryKey(),
  draft: text({ mode: "json" }).$type<IncidentDraft>().notNull(),
  updatedAt: timestamp().notNull(),
});
