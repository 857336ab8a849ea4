import type { UseQueryResult } from "@tanstack/react-query";

import { hasStarted } from "@/domain/calendar/outcomes";
import { useCurrentTime } from "@/hooks/data/useCurrentTime";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listChildEvents } from "@/services/database/queries/calendar";
import type { EventWithChildNames } from "@/types/calendar";

import { type EventActions, useEventActions } from "./useEventActions";

const MAX_PAST_EVENT_COUNT = 2;
const MAX_UPCOMING_EVENT_COUNT = 3;

type ChildEventsState = EventActions & {
  query: UseQueryResult<EventWithChildNames[]>;
  handleCalendarPress: () => void;
};

export function useChildEvents(childId: string): ChildEventsState {
  const navigation = useAppNavigation();
  const currentTime = useCurrentTime();
  const query = useLocalQuery(
    ["childEvents", childId, currentTime],
    (database) => {
      const events = listChildEvents(database, childId);
      return [
        ...events
          .filter((event) => hasStarted(event, currentTime))
          .slice(-MAX_PAST_EVENT_COUNT),
        ...events
          .filter((event) => !hasStarted(event, currentTime))
          .slice(0, MAX_UPCOMING_EVENT_COUNT),
      ];
    },
  );
  return {
    ...useEventActions(),
    query,
    handleCalendarPress: () => navigation.navigate("Calendar"),
  };
}
