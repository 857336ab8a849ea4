import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { MediaAdapter } from "@/services/device/media/types";
import {
  downloadGeneratedFile,
  type GeneratedFile,
} from "@/services/reports/generatedFiles";
import { showErrorToast } from "@/services/toasts";
import type { ReportResponse } from "@/types/api";

type FinishedReport = {
  fileQuery: UseQueryResult<GeneratedFile>;
  downloadProgress: number;
  PdfView: MediaAdapter["PdfView"];
  hasPreviewFailed: boolean;
  handlePreviewError: () => void;
  handleShare: () => void;
  handleOriginals: () => void;
};

export function useFinishedReport(report: ReportResponse): FinishedReport {
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const { media, system } = useAdapters();
  const [downloadProgress, setDownloadProgress] = useState(0);
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const fileQuery = useQuery({
    queryKey: ["reportFile", report.id],
    queryFn: ({ signal }) =>
      downloadGeneratedFile(workspace, report, "pdf", {
        signal,
        onProgress: setDownloadProgress,
      }),
  });

  return {
    fileQuery,
    downloadProgress,
    PdfView: media.PdfView,
    hasPreviewFailed,
    handlePreviewError: () => setHasPreviewFailed(true),
    handleShare: () =>
      fileQuery.data && system.shareFile(fileQuery.data).catch(showErrorToast),
    handleOriginals: () =>
      navigation.navigate("ReportOriginals", { reportId: report.id }),
  };
}
