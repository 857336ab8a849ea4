import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import type { ArchiveJobState } from "@/components/reports/ArchiveActionBar";
import { useAdapters } from "@/context/AdaptersContext";
import { useIsContentVisible } from "@/context/AppLockContext";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { getErrorCodeMessage } from "@/services/api/errorMessages";
import {
  downloadGeneratedFile,
  type GeneratedFile,
} from "@/services/reports/generatedFiles";
import { showErrorToast } from "@/services/toasts";
import type { ExportResponse } from "@/types/api";

/** Downloads and shares the ZIP of `job`. Leaving the screen or changing `job` cancels the download. */
export function useArchiveJob(
  job: ExportResponse | undefined,
): ArchiveJobState {
  const workspace = useWorkspace();
  const { system } = useAdapters();
  const [downloadProgress, setDownloadProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  const isContentVisible = useIsContentVisible();
  const isContentVisibleRef = useRef(isContentVisible);
  useEffect(() => {
    isContentVisibleRef.current = isContentVisible;
  }, [isContentVisible]);

  const download = useMutation({
    mutationFn(finishedJob: ExportResponse) {
      controllerRef.current = new AbortController();
      return downloadGeneratedFile(workspace, finishedJob, "zip", {
        signal: controllerRef.current.signal,
        onProgress: setDownloadProgress,
      });
    },
  });

  const { reset: resetDownload } = download;
  useEffect(
    () => () => {
      resetDownload();
      controllerRef.current?.abort();
    },
    [job?.id, resetDownload],
  );

  // A long download can end after the app locks, and the share sheet would open above the lock screen.
  function shareIfVisible(file: GeneratedFile): void {
    if (isContentVisibleRef.current)
      system.shareFile(file).catch(showErrorToast);
  }

  return {
    job,
    failureMessage: job?.errorCode
      ? getErrorCodeMessage(job.errorCode)
      : undefined,
    downloadProgress: download.isPending ? downloadProgress : undefined,
    isOnline: useIsOnline(),
    onShare(finishedJob) {
      setDownloadProgress(0);
      download.mutate(finishedJob, {
        onSuccess: shareIfVisible,
        onError: showErrorToast,
      });
    },
  };
}
