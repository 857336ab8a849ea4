import type { UseQueryResult } from "@tanstack/react-query";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listReports } from "@/services/api/generated";
import type { ReportResponse } from "@/types/api";

import { useJobQuery } from "./useJobQuery";

type EarlierReports = {
  query: UseQueryResult<ReportResponse[]>;
  isOnline: boolean;
  handleOpen: (report: ReportResponse) => void;
  handleBack: () => void;
};

export function useEarlierReports(): EarlierReports {
  const navigation = useAppNavigation();
  return {
    query: useJobQuery(["reports"], (client) => listReports({ client })),
    isOnline: useIsOnline(),
    handleOpen: ({ id }) =>
      navigation.navigate("ReportPreview", { reportId: id }),
    handleBack: navigation.goBack,
  };
}
