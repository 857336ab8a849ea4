import { eq } from "drizzle-orm";

import { toCalendarDate } from "@/domain/dates";
import { normalizeSearchText } from "@/domain/search";
import type { Incident } from "@/types/records";

import type { Database } from "./database";
import { attachments } from "./schema/attachments";
import { calendarEvents } from "./schema/calendar";
import { children, contacts, documents, keyInfoEntries } from "./schema/family";
import { categories, incidentRevisions, incidents } from "./schema/incidents";
import type { MutableEntityType } from "./schema/sync";

export const RECORD_TABLES = {
  attachment: attachments,
  calendar_event: calendarEvents,
  category: categories,
  child: children,
  contact: contacts,
  document: documents,
  incident: incidents,
  incident_revision: incidentRevisions,
  key_info: keyInfoEntries,
};

export type RecordRow<Type extends MutableEntityType = MutableEntityType> =
  (typeof RECORD_TABLES)[Type]["$inferSelect"];

/** Also finds a soft-deleted record. */
export function findRecord<Type extends MutableEntityType>(
  database: Database,
  entityType: Type,
  id: string,
): RecordRow<Type> | undefined {
  const table = RECORD_TABLES[entityType as MutableEntityType];
  return database.select().from(table).where(eq(table.id, id)).get() as
    RecordRow<Type> | undefined;
}

function getStatedDate({
  occurredAt,
  occurredAtPrecision,
  timeZone,
}: Incident): string | null {
  if (occurredAtPrecision === "day")
    return toCalendarDate(occurredAt, timeZone);
  if (occurredAtPrecision === "month")
    return `${toCalendarDate(occurredAt, timeZone).slice(0, 7)}-01`;
  return null;
}

/** Every write of a whole row goes through this function, so derived columns cannot go stale. */
export function addDerivedColumns<Row extends object>(
  entityType: keyof typeof RECORD_TABLES,
  row: Row,
): Row {
  if (entityType !== "incident") return row;
  const incident = row as Incident;
  return {
    ...row,
    searchText: normalizeSearchText(
      [incident.notes, incident.location].join(" "),
    ),
    statedDate: getStatedDate(incident),
  };
}
