import type { UseQueryResult } from "@tanstack/react-query";

import type { IncidentFilter } from "@/domain/incidents/filter";
import type { IncidentSummary } from "@/domain/incidents/summary";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { useTimelineNavigation } from "@/hooks/navigation/useTimelineNavigation";
import {
  countIncidents,
  listIncidents,
} from "@/services/database/queries/incidents";

const MAX_INCIDENT_COUNT = 5;

type LinkedIncidentsState = {
  query: UseQueryResult<{ incidents: IncidentSummary[]; totalCount: number }>;
  handleIncidentPress: (incidentId: string) => void;
  handleSeeAll: () => void;
};

export function useLinkedIncidents(
  filter: IncidentFilter,
): LinkedIncidentsState {
  const navigation = useAppNavigation();
  const openTimeline = useTimelineNavigation();
  return {
    query: useLocalQuery(["linkedIncidents", filter], (database) => ({
      incidents: listIncidents(database, filter, { limit: MAX_INCIDENT_COUNT }),
      totalCount: countIncidents(database, filter),
    })),
    handleIncidentPress: (incidentId) =>
      navigation.navigate("IncidentDetail", { incidentId }),
    handleSeeAll: () => openTimeline(filter),
  };
}
