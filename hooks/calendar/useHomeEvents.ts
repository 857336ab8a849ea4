import type { UseQueryResult } from "@tanstack/react-query";
import { addDays, endOfDay, subDays } from "date-fns";

import { toCalendarDate } from "@/domain/dates";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  listDueEvents,
  listEventsBetween,
} from "@/services/database/queries/calendar";
import type { EventWithChildNames } from "@/types/calendar";
import type { CalendarEvent } from "@/types/records";

import { type EventActions, useEventActions } from "./useEventActions";

const UPCOMING_DAYS = 7;
const PROMPT_MAX_AGE_DAYS = 60;
const MAX_PROMPT_COUNT = 2;

type HomeEventsState = EventActions & {
  query: UseQueryResult<{
    upcomingEvents: EventWithChildNames[];
    unansweredEvents: CalendarEvent[];
  }>;
  handleCalendarPress: () => void;
};

export function useHomeEvents(): HomeEventsState {
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const promptRange = {
    from: toCalendarDate(subDays(currentTime, PROMPT_MAX_AGE_DAYS)),
    to: toCalendarDate(currentTime),
  };
  const query = useLocalQuery(["homeEvents", currentTime], (database) => ({
    upcomingEvents: listEventsBetween(
      database,
      currentTime,
      endOfDay(addDays(currentTime, UPCOMING_DAYS)),
    ),
    unansweredEvents: listDueEvents(database, promptRange, currentTime)
      .filter(({ outcome }) => outcome === null)
      .slice(-MAX_PROMPT_COUNT)
      .reverse(),
  }));
  return {
    ...useEventActions(),
    query,
    handleCalendarPress: () => navigation.navigate("Calendar"),
  };
}
