import type { UseQueryResult } from "@tanstack/react-query";
import { addYears, startOfDay } from "date-fns";

import { insertDayHeaders } from "@/domain/calendar/agenda";
import { MAX_SPAN_YEARS } from "@/domain/calendar/recurrence";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { listEventsBetween } from "@/services/database/queries/calendar";
import type { EventWithChildNames } from "@/types/calendar";

export function useAgenda(): UseQueryResult<(string | EventWithChildNames)[]> {
  const today = startOfDay(useCurrentTime());
  return useLocalQuery(["agenda", today], (database) =>
    insertDayHeaders(
      listEventsBetween(database, today, addYears(today, MAX_SPAN_YEARS)),
    ),
  );
}
