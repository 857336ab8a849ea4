import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import type { ArchiveJobState } from "@/components/reports/ArchiveActionBar";
import { useAdapters } from "@/context/AdaptersContext";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { getErrorCodeMessage } from "@/services/api/errorMessages";
import { downloadGeneratedFile } from "@/services/reports/generatedFiles";
import { showErrorToast } from "@/services/toasts";
import type { ExportResponse } from "@/types/api";

/** Downloads and shares the ZIP of `job`. Leaving the screen cancels the download. */
export function useArchiveJob(
  job: ExportResponse | undefined,
): ArchiveJobState {
  const workspace = useWorkspace();
  const { system } = useAdapters();
  const [downloadProgress, setDownloadProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const download = useMutation({
    mutationFn(finishedJob: ExportResponse) {
      controllerRef.current = new AbortController();
      setDownloadProgress(0);
      return downloadGeneratedFile(workspace, finishedJob, "zip", {
        signal: controllerRef.current.signal,
        onProgress: setDownloadProgress,
      });
    },
  });

  return {
    job,
    failureMessage: job?.errorCode
      ? getErrorCodeMessage(job.errorCode)
      : undefined,
    downloadProgress: download.isPending ? downloadProgress : undefined,
    isOnline: useIsOnline(),
    onShare: (finishedJob) =>
      download.mutate(finishedJob, {
        onSuccess: (file) => system.shareFile(file).catch(showErrorToast),
        onError: showErrorToast,
      }),
  };
}
