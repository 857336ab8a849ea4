import { useSyncExternalStore } from "react";

import type { ConnectionState } from "@/components/messages/ConnectionBanner";
import { useIsOnline } from "@/context/ConnectivityContext";
import { useSocket } from "@/context/SocketContext";

export function useConnectionState(): ConnectionState {
  const isOnline = useIsOnline();
  const { isConnected, messageReceiver } = useSocket();
  const hasFetchFailed = useSyncExternalStore(
    messageReceiver.fetchCompletions.subscribe,
    () => messageReceiver.hasFetchFailed(),
  );
  if (!isOnline) return "offline";
  return isConnected && !hasFetchFailed ? "connected" : "connecting";
}
