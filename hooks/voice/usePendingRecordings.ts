import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/context/AdaptersContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import type { PendingRecording } from "@/domain/voice/recording";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { listPendingRecordings } from "@/services/voice/pendingRecordings";
import { recoverRecordings } from "@/services/voice/startedRecordings";

/** Includes the recordings that a crash interrupted. */
export function usePendingRecordings(): PendingRecording[] {
  const { recorder } = useAdapters();
  const workspace = useWorkspace();
  // Runs once per session, before the first recording can start.
  useQuery({
    queryKey: ["recoveredRecordings"],
    queryFn: () => recoverRecordings(workspace, recorder),
    staleTime: "static",
    gcTime: Infinity,
  });
  return useLocalQuery(["pendingRecordings"], listPendingRecordings).data ?? [];
}
