import type { UseQueryResult } from "@tanstack/react-query";

import type { IncidentSummary } from "@/domain/incidents/summary";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listDeletedIncidents } from "@/services/database/queries/incidents";

import { useIncidentRestoration } from "./useIncidentRestoration";

type RecentlyDeletedState = {
  query: UseQueryResult<IncidentSummary[]>;
  handleBack: () => void;
  handleIncidentPress: (incidentId: string) => void;
  handleRestore: (incidentId: string) => void;
};

export function useRecentlyDeleted(): RecentlyDeletedState {
  const navigation = useAppNavigation();
  return {
    query: useLocalQuery(["deletedIncidents"], listDeletedIncidents),
    handleBack: navigation.goBack,
    handleIncidentPress: (incidentId) =>
      navigation.navigate("IncidentDetail", { incidentId }),
    handleRestore: useIncidentRestoration(),
  };
}
