import type { PendingRecording } from "@/domain/voice/recording";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { listPendingRecordings } from "@/services/voice/pendingRecordings";

export function usePendingRecordings(): PendingRecording[] {
  return useLocalQuery(["pendingRecordings"], listPendingRecordings).data ?? [];
}
