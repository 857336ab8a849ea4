import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from "react";

import { CallController } from "@/services/calls/callController";
import type { CallSession } from "@/services/calls/callSession";

import { useAdapters } from "./AdaptersContext";
import { useSocket } from "./SocketContext";
import { useRequiredContext } from "./useRequiredContext";

const CallContext = createContext<CallController | null>(null);

export function CallProvider({ children }: PropsWithChildren): ReactNode {
  const { calls } = useAdapters();
  const { socket } = useSocket();
  const [controller] = useState(() => new CallController(calls, socket));

  useEffect(() => controller.start(), [controller]);

  return <CallContext value={controller}>{children}</CallContext>;
}

export function useCallController(): CallController {
  return useRequiredContext(CallContext, "CallContext");
}

export function useCallSession(): CallSession | null {
  const controller = useCallController();
  return useSyncExternalStore(
    controller.changes.subscribe,
    () => controller.session,
  );
}

/** True from when this device places or accepts a call until the call ends. */
export function useIsInCall(): boolean {
  const controller = useCallController();
  const phase = useSyncExternalStore(
    controller.changes.subscribe,
    () => controller.session?.state.phase ?? "ended",
  );
  return phase !== "incoming" && phase !== "ended";
}

/** True from when a call starts ringing until its last screen closes. */
export function useHasCallScreen(): boolean {
  const controller = useCallController();
  return useSyncExternalStore(controller.changes.subscribe, () => {
    if (!controller.session) return false;
    const { phase, endNotice } = controller.session.state;
    return phase !== "ended" || endNotice !== null;
  });
}
