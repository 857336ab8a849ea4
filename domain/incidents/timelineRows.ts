import { formatDate } from "@/domain/formatting";
import { groupBy } from "@/domain/groupBy";

import { getDisplayDate } from "./occurrenceText";
import type { IncidentSummary } from "./summary";

export type TimelineRow =
  | { type: "heading"; key: string; title: string }
  | { type: "incident"; key: string; incident: IncidentSummary };

export const TIMELINE_PAGE_SIZE = 30;
const MONTH_KEY_LENGTH = "yyyy-MM".length;

/** A month's key sorts before the keys of its days, so its group is listed below them. */
function getGroupKey(incident: IncidentSummary): string {
  const date = getDisplayDate(incident);
  return incident.occurredAtPrecision === "month"
    ? date.slice(0, MONTH_KEY_LENGTH)
    : date;
}

function formatGroupKey(key: string): string {
  return formatDate(
    key,
    key.length === MONTH_KEY_LENGTH ? "monthAndYear" : "fullDate",
  );
}

/** Groups by day, newest first. Month-precision incidents form one group per month. */
export function buildTimelineRows(incidents: IncidentSummary[]): TimelineRow[] {
  const groups = [...groupBy(incidents, getGroupKey)].sort(
    ([firstKey], [secondKey]) => (firstKey < secondKey ? 1 : -1),
  );
  const rows: TimelineRow[] = [];
  for (const [key, groupIncidents] of groups) {
    rows.push({ type: "heading", key, title: formatGroupKey(key) });
    for (const incident of groupIncidents)
      rows.push({ type: "incident", key: incident.id, incident });
  }
  return rows;
}
