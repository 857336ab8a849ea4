import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";

import { getProfile } from "@/services/api/generated";
import { SocketClient } from "@/services/api/socketClient";
import { MessageReceiver } from "@/services/messages/messageReceiver";
import { MessageSender } from "@/services/messages/messageSender";

import { useAdapters } from "./AdaptersContext";
import { useIsOnline } from "./ConnectivityContext";
import { useRequiredContext } from "./useRequiredContext";
import { useWorkspace } from "./WorkspaceContext";

type SocketServices = {
  socket: SocketClient;
  messageReceiver: MessageReceiver;
  messageSender: MessageSender;
};

const SocketContext = createContext<SocketServices | null>(null);

export function SocketProvider({ children }: PropsWithChildren): ReactNode {
  const { sockets, security } = useAdapters();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const [services] = useState<SocketServices>(() => {
    const socket = new SocketClient(sockets, workspace.api);
    return {
      socket,
      messageReceiver: new MessageReceiver(workspace, socket),
      messageSender: new MessageSender(workspace, socket),
    };
  });
  const { socket, messageReceiver, messageSender } = services;

  useEffect(() => messageReceiver.start(), [messageReceiver]);
  useEffect(() => messageSender.start(), [messageSender]);

  useEffect(() => {
    if (!isOnline) return;
    socket.start();
    return () => socket.stop();
  }, [socket, isOnline]);

  // The OS can drop a suspended app's socket without closing it.
  useEffect(
    () =>
      security.subscribeToForeground((isForeground) => {
        if (isForeground) socket.checkConnection();
      }),
    [security, socket],
  );

  // The request fails with the same code, on which the API client ends the session.
  useEffect(
    () =>
      socket.frames.subscribe((frame) => {
        if (
          frame.type === "error" &&
          (frame.code === "unauthenticated" || frame.code === "account_erased")
        )
          void getProfile({
            client: workspace.api.client,
            throwOnError: false,
          });
      }),
    [socket, workspace],
  );

  return <SocketContext value={services}>{children}</SocketContext>;
}

/** The services keep their identity for the whole session. */
export function useSocket(): SocketServices & { isConnected: boolean } {
  const services = useRequiredContext(SocketContext, "SocketContext");
  const { socket } = services;
  const isConnected = useSyncExternalStore(
    socket.connectionChanges.subscribe,
    () => socket.isConnected,
  );
  return { ...services, isConnected };
}
