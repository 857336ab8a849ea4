import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { SyncSummary } from "@/types/sync";

import { useSyncSummary } from "./useSyncSummary";

/** Returns the props of SyncIndicator. */
export function useSyncIndicator(): SyncSummary & { onPress: () => void } {
  const navigation = useAppNavigation();
  return {
    ...useSyncSummary(),
    onPress: () => navigation.navigate("SyncStatus"),
  };
}
