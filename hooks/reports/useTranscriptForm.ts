import { useMutation, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import type { DateRange } from "@/domain/dates";
import { getRegionalSettings } from "@/domain/reports/regionalSettings";
import {
  type MatchSummary,
  summarizeMatches,
} from "@/domain/reports/reportForm";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { getConversation } from "@/services/database/queries/conversations";
import { countConversationMatches } from "@/services/reports/matchCounts";
import { requestPdf } from "@/services/reports/reportRequests";
import { showErrorToast } from "@/services/toasts";

type TranscriptForm = {
  query: UseQueryResult<{ peerName: string; summary: MatchSummary }>;
  dateRange: DateRange | undefined;
  isOnline: boolean;
  isCreating: boolean;
  handleDateRangeChange: (dateRange: DateRange | undefined) => void;
  handleCreate: () => void;
  handleEarlierReports: () => void;
  handleBack: () => void;
};

export function useTranscriptForm(conversationId: string): TranscriptForm {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const [dateRange, setDateRange] = useState<DateRange>();

  const query = useLocalQuery(
    ["transcriptForm", conversationId, dateRange],
    (database) => ({
      peerName: getConversation(database, conversationId).peerName,
      summary: summarizeMatches(
        dateRange,
        countConversationMatches(database, [conversationId], dateRange),
      ),
    }),
  );

  const creation = useMutation({
    mutationFn: () =>
      requestPdf(workspace, {
        conversationId,
        ...dateRange,
        ...getRegionalSettings(),
      }),
    onError: showErrorToast,
  });

  return {
    query,
    dateRange,
    isOnline: useIsOnline(),
    isCreating: creation.isPending,
    handleDateRangeChange: setDateRange,
    handleCreate: () =>
      creation.mutate(undefined, {
        onSuccess: ({ id }) =>
          navigation.navigate("ReportPreview", { reportId: id }),
      }),
    handleEarlierReports: () => navigation.navigate("EarlierReports"),
    handleBack: navigation.goBack,
  };
}
