import { useMutation, type UseQueryResult } from "@tanstack/react-query";

import { useConfirmation } from "@/context/ConfirmationContext";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { getErrorCodeMessage } from "@/services/api/errorMessages";
import { getReport } from "@/services/api/generated";
import { removeReport, retryReport } from "@/services/reports/reportRequests";
import { showErrorToast } from "@/services/toasts";
import type { ReportResponse } from "@/types/api";

import { useJobQuery } from "./useJobQuery";

type ReportPreview = {
  query: UseQueryResult<ReportResponse>;
  /** Set when the job has failed and no retry is under way. */
  failureMessage: string | undefined;
  isOnline: boolean;
  handleRetry: (report: ReportResponse) => void;
  handleDelete: () => void;
  handleBack: () => void;
};

export function useReportPreview(reportId: string): ReportPreview {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const requestConfirmation = useConfirmation();
  const query = useJobQuery(["report", reportId], (client) =>
    getReport({ client, path: { id: reportId } }),
  );
  const retry = useMutation({
    mutationFn: (report: ReportResponse) => retryReport(workspace, report),
    onError: showErrorToast,
  });
  const removal = useMutation({
    mutationFn: () => removeReport(workspace, reportId),
    onError: showErrorToast,
  });
  const errorCode = query.data?.errorCode;

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this PDF?",
      message:
        "Your records don't change, and copies that you have shared can still be verified.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed)
      removal.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return {
    query,
    failureMessage:
      errorCode && !retry.isPending
        ? getErrorCodeMessage(errorCode)
        : undefined,
    isOnline: useIsOnline(),
    handleRetry: (report) =>
      retry.mutate(report, {
        onSuccess: ({ id }) => navigation.setParams({ reportId: id }),
      }),
    handleDelete,
    handleBack: navigation.goBack,
  };
}
