import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
} from "react";
import { AppState } from "react-native";

import { SyncEngine } from "@/services/sync/syncEngine";

import { useIsOnline } from "./ConnectivityContext";
import { useRequiredContext } from "./useRequiredContext";
import { useWorkspace } from "./WorkspaceContext";

const SyncContext = createContext<SyncEngine | null>(null);

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const [engine] = useState(() => new SyncEngine(workspace));

  useEffect(() => engine.uploads.recoverInterruptedUpload(), [engine]);
  useEffect(
    () => (isOnline ? engine.startSyncing() : undefined),
    [engine, isOnline],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") engine.requestSync();
    });
    return () => subscription.remove();
  }, [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSync(): SyncEngine {
  return useRequiredContext(SyncContext, "SyncContext");
}
