import { toCalendarDate } from "@/domain/dates";
import { normalizeSearchText } from "@/domain/search";
import type { Incident } from "@/types/records";

import { attachments } from "./schema/attachments";
import { calendarEvents } from "./schema/calendar";
import { children, contacts, documents, keyInfoEntries } from "./schema/family";
import { categories, incidentRevisions, incidents } from "./schema/incidents";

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
