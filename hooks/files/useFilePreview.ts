import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import {
  getPreviewType,
  type PreviewType,
} from "@/domain/incidents/previewType";
import { useIsScreenVisible } from "@/hooks/navigation/useIsScreenVisible";
import { getErrorMessage } from "@/services/api/errorMessages";
import { resolveFileUri } from "@/services/files/resolveFileUri";
import type { FileReference } from "@/types/files";

type FilePreviewState = {
  uri: string | undefined;
  errorMessage: string | null;
  previewType: PreviewType;
  isScreenVisible: boolean;
  handleRetry: () => void;
  handleDecodeError: () => void;
};

function describeDownloadError(
  error: Error,
  file: FileReference,
  isOnline: boolean,
): string {
  if (!isOnline)
    return "You're offline. This file will download when you're connected.";
  if (file.uploadedAt === null && !file.localPath)
    return "It hasn't been uploaded yet. Open Kinlog on the phone that added it.";
  return getErrorMessage(error);
}

export function useFilePreview(file: FileReference): FilePreviewState {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ["fileUri", file.id, file.localPath ?? file.uploadedAt],
    queryFn: () => resolveFileUri(workspace, file),
    staleTime: Infinity,
  });
  return {
    uri,
    errorMessage: error && describeDownloadError(error, file, isOnline),
    previewType: hasDecodeError ? "none" : getPreviewType(file.mime),
    isScreenVisible,
    handleRetry: refetch,
    handleDecodeError: () => setHasDecodeError(true),
  };
}
