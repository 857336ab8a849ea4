import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { ActionBar } from "@/components/reports/ActionBar";
import { JobProgress } from "@/components/reports/JobProgress";
import { ScrollContent } from "@/components/ScrollContent";
import { describeReportResult } from "@/domain/reports/reportDescriptions";
import { useFinishedReport } from "@/hooks/reports/useFinishedReport";
import type { ReportResponse } from "@/types/api";

export function FinishedReport({
  report,
}: {
  report: ReportResponse;
}): ReactNode {
  const {
    fileQuery,
    downloadProgress,
    PdfView,
    hasPreviewFailed,
    handlePreviewError,
    handleShare,
    handleOriginals,
  } = useFinishedReport(report);

  function renderStatus(): ReactNode {
    if (hasPreviewFailed)
      return (
        <EmptyState
          icon="file-eye-outline"
          title="No preview on this phone"
          message="Share the PDF to another app to read it before you send it."
        />
      );
    if (fileQuery.isError)
      return (
        <ErrorState
          title="The PDF couldn't be downloaded"
          message="Check your connection and your phone's free space."
          onRetry={() => fileQuery.refetch()}
        />
      );
    return (
      <EmptyState
        icon="file-document-outline"
        title="Your PDF is ready"
        message="It will open here in a moment."
      >
        <JobProgress label="Downloading…" progress={downloadProgress} />
      </EmptyState>
    );
  }

  return (
    <>
      <View style={styles.preview}>
        {fileQuery.data && !hasPreviewFailed ? (
          <PdfView uri={fileQuery.data.uri} onError={handlePreviewError} />
        ) : (
          <ScrollContent>{renderStatus()}</ScrollContent>
        )}
      </View>
      <ActionBar status={describeReportResult(report)}>
        <Columns minColumnWidth={136}>
          {report.kind === "report" && (
            <Button
              variant="outlined"
              label="Originals"
              icon="folder-zip-outline"
              onPress={handleOriginals}
            />
          )}
          <Button
            label="Share PDF"
            icon="export-variant"
            isDisabled={!fileQuery.data}
            onPress={handleShare}
          />
        </Columns>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
});
