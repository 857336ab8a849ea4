import type { UseQueryResult } from "@tanstack/react-query";

import { countOutcomes, type OutcomeTotals } from "@/domain/calendar/outcomes";
import type { DateRange } from "@/domain/dates";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import {
  listDueEvents,
  listOvernights,
} from "@/services/database/queries/calendar";
import type { Parent } from "@/types/api";

export type ScheduleSummary = {
  totals: OutcomeTotals;
  totalsByParent: Record<Parent, OutcomeTotals>;
  overnightPlans: ReturnType<typeof listOvernights>;
};

export function useScheduleSummary(
  dateRange: DateRange,
): UseQueryResult<ScheduleSummary> {
  const currentTime = useCurrentTime();
  return useLocalQuery(
    ["scheduleSummary", dateRange, currentTime],
    (database) => {
      const events = listDueEvents(database, dateRange, currentTime);
      return {
        totals: countOutcomes(events),
        totalsByParent: {
          owner: countOutcomes(
            events.filter(
              ({ responsibleParent }) => responsibleParent === "owner",
            ),
          ),
          coparent: countOutcomes(
            events.filter(
              ({ responsibleParent }) => responsibleParent === "coparent",
            ),
          ),
        },
        overnightPlans: listOvernights(database, dateRange),
      };
    },
  );
}
