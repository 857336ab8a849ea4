import { formatDate } from "@/domain/formatting";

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

/** Groups by day, newest first. Month-precision incidents form one group per month. */
export function buildTimelineRows(incidents: IncidentSummary[]): TimelineRow[] {
  const rowsByGroupKey = new Map<string, TimelineRow[]>();
  for (const incident of incidents) {
    const key = getGroupKey(incident);
    const rows = rowsByGroupKey.get(key) ?? [
      {
        type: "heading",
        key,
        title: formatDate(
          key,
          key.length === MONTH_KEY_LENGTH ? "monthAndYear" : "fullDate",
        ),
      },
    ];
    rows.push({ type: "incident", key: incident.id, incident });
    rowsByGroupKey.set(key, rows);
  }
  return [...rowsByGroupKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? 1 : -1))
    .flatMap(([, rows]) => rows);
}
