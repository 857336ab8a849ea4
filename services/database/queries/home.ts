import { endOfMonth, parseISO, startOfMonth } from "date-fns";

import { toCalendarDate } from "@/domain/dates";
import type { IncidentSummary } from "@/domain/incidents/summary";
import type { Database } from "@/services/database/database";

import { listChildren, listContacts } from "./family";
import { countIncidents, listIncidents } from "./incidents";

const RECENT_INCIDENT_COUNT = 5;

export type HomeSummary = {
  monthIncidentCount: number;
  recentIncidents: IncidentSummary[];
  /** The prompt to add family ends once the list of recent incidents is full. */
  isNewWorkspace: boolean;
  hasChildren: boolean;
  hasCoparentContact: boolean;
};

/** `currentDate` is "yyyy-MM-dd" in the device's zone. */
export function getHomeSummary(
  database: Database,
  currentDate: string,
): HomeSummary {
  const date = parseISO(currentDate);
  const dateRange = {
    from: toCalendarDate(startOfMonth(date)),
    to: toCalendarDate(endOfMonth(date)),
  };
  const recentIncidents = listIncidents(
    database,
    {},
    { limit: RECENT_INCIDENT_COUNT },
  );
  return {
    monthIncidentCount: countIncidents(database, { dateRange }),
    recentIncidents,
    isNewWorkspace: recentIncidents.length < RECENT_INCIDENT_COUNT,
    hasChildren: listChildren(database).length > 0,
    hasCoparentContact: listContacts(database).some(
      ({ relation }) => relation === "coparent",
    ),
  };
}
