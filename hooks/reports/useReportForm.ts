import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { ReportChoices } from "@/components/reports/ReportSections";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { getRegionalSettings } from "@/domain/reports/regionalSettings";
import {
  buildReportRequest,
  createReportFormValues,
  type MatchSummary,
  type ReportFormValues,
  selectConversationIds,
  summarizeReport,
} from "@/domain/reports/reportForm";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listCategories } from "@/services/database/queries/categories";
import { listConversations } from "@/services/database/queries/conversations";
import { listChildren } from "@/services/database/queries/family";
import { countReportMatches } from "@/services/reports/matchCounts";
import { requestPdf } from "@/services/reports/reportRequests";

import { useSyncedRequest } from "./useSyncedRequest";

type ReportForm = {
  query: UseQueryResult<ReportChoices & { summary: MatchSummary }>;
  values: ReportFormValues;
  isOnline: boolean;
  isCreating: boolean;
  handleChange: (changes: Partial<ReportFormValues>) => void;
  handleCreate: () => void;
  handleEarlierReports: () => void;
  handleBack: () => void;
};

export function useReportForm(): ReportForm {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const [values, setValues] = useState(() =>
    createReportFormValues(new Date()),
  );

  const query = useLocalQuery(["reportForm", values], (database) => {
    const conversations = listConversations(database);
    const conversationIds = selectConversationIds(values, conversations);
    const counts = countReportMatches(database, values, conversationIds);
    return {
      categories: listCategories(database),
      children: listChildren(database),
      conversations,
      summary: summarizeReport(values, conversationIds, counts),
    };
  });

  const creation = useSyncedRequest(
    () =>
      requestPdf(workspace, {
        ...buildReportRequest(values, listConversations(workspace.database)),
        ...getRegionalSettings(),
      }),
    ({ id }) => navigation.navigate("ReportPreview", { reportId: id }),
  );

  async function handleChange(
    changes: Partial<ReportFormValues>,
  ): Promise<void> {
    // The form must keep showing the options of the request that is being sent.
    if (creation.isPending) return;
    const isConfirmed =
      !changes.includeCoordinates ||
      (await requestConfirmation({
        title: "Show exact positions?",
        message:
          "The other parent may see this report. GPS coordinates show exactly where you were, which could be where you live or work.",
        confirmLabel: "Show coordinates",
      }));
    if (isConfirmed) setValues((current) => ({ ...current, ...changes }));
  }

  return {
    query,
    values,
    isOnline: useIsOnline(),
    isCreating: creation.isPending,
    handleChange,
    handleCreate: creation.startRequest,
    handleEarlierReports: () => navigation.navigate("EarlierReports"),
    handleBack: navigation.goBack,
  };
}
