import { useSyncExternalStore } from "react";

import { useIsOnline } from "@/context/ConnectivityContext";
import { useSync } from "@/context/SyncContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { listUnsyncedRecords } from "@/services/sync/unsyncedRecords";
import type { SyncSummary } from "@/types/sync";

import { useHasSynced } from "./useHasSynced";

export function useSyncError(): unknown {
  const engine = useSync();
  return useSyncExternalStore(
    engine.errorChanges.subscribe,
    engine.getLastError,
  );
}

export function useSyncSummary(): SyncSummary {
  const isOnline = useIsOnline();
  const syncError = useSyncError();
  const hasSynced = useHasSynced();
  const { data: records } = useLocalQuery(
    ["unsyncedRecords"],
    listUnsyncedRecords,
  );

  function getState(): SyncSummary["state"] {
    if (records?.length === 0) return hasSynced ? "synced" : "initial";
    if (records?.some(({ errorCode }) => errorCode)) return "failed";
    return records && (!isOnline || syncError) ? "waiting" : "syncing";
  }

  return { state: getState(), unsyncedCount: records?.length ?? 0 };
}
