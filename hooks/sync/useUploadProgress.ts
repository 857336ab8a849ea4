import { useSyncExternalStore } from "react";

import { useSync } from "@/context/SyncContext";
import type { UploadProgress } from "@/types/files";

export function useUploadProgress(): UploadProgress {
  const { uploads } = useSync();
  return useSyncExternalStore(
    uploads.progressChanges.subscribe,
    uploads.getProgress,
  );
}
