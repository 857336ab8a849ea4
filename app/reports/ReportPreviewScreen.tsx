import type { ReactNode } from "react";

import { OfflineBanner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { IconButton } from "@/components/IconButton";
import { JobProgress } from "@/components/reports/JobProgress";
import { ServerQueryContent } from "@/components/reports/ServerQueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { REPORT_KIND_LABELS } from "@/domain/reports/reportDescriptions";
import { useReportPreview } from "@/hooks/reports/useReportPreview";
import type { ReportResponse } from "@/types/api";
import type { ScreenProps } from "@/types/navigation";

import { FinishedReport } from "./FinishedReport";

export function ReportPreviewScreen({
  route,
}: ScreenProps<"ReportPreview">): ReactNode {
  const {
    query,
    failureMessage,
    isOnline,
    handleRetry,
    handleDelete,
    handleBack,
  } = useReportPreview(route.params.reportId);

  function renderReport(report: ReportResponse): ReactNode {
    if (report.state === "done") return <FinishedReport report={report} />;
    return (
      <ScrollContent>
        {!isOnline && <OfflineBanner message="Reports need a connection." />}
        {failureMessage ? (
          <ErrorState
            title="The PDF couldn't be made"
            message={failureMessage}
            onRetry={() => handleRetry(report)}
          />
        ) : (
          <EmptyState
            icon="file-document-outline"
            title="Making your PDF"
            message="You can leave this screen. It will be waiting under Earlier reports."
          >
            <JobProgress label="Preparing…" progress={report.progress} />
          </EmptyState>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      title={query.data ? REPORT_KIND_LABELS[query.data.kind] : "Preview"}
      onBack={handleBack}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Delete PDF"
          isDisabled={!query.data || !isOnline}
          onPress={handleDelete}
        />
      }
    >
      <ServerQueryContent query={query} isOnline={isOnline}>
        {renderReport}
      </ServerQueryContent>
    </Screen>
  );
}
