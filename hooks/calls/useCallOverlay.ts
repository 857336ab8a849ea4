import { useEffect, useState, useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

import { useAdapters } from "@/context/AdaptersContext";
import { useAppLock } from "@/context/AppLockContext";
import { useCallController } from "@/context/CallContext";
import { describeCallPhase } from "@/domain/calls/callWording";
import type { CallSession, CallState } from "@/services/calls/callSession";
import { showErrorToast } from "@/services/toasts";

import { useElapsedSeconds } from "./useElapsedSeconds";

type CallOverlayModel = {
  state: CallState;
  /** Null while the app is locked. */
  peerName: string | null;
  statusText: string;
  isLocked: boolean;
  isMinimized: boolean;
  handleMinimize: () => void;
  handleRestore: () => void;
  handleOpenSettings: () => void;
  handleClose: () => void;
};

export function useCallOverlay(session: CallSession): CallOverlayModel {
  const { system } = useAdapters();
  const controller = useCallController();
  const { isLocked } = useAppLock();
  const state = useSyncExternalStore(
    session.stateChanges.subscribe,
    () => session.state,
  );
  const elapsedSeconds = useElapsedSeconds(
    state.phase === "ended" ? null : state.connectedAtMs,
  );
  const [isMinimized, setIsMinimized] = useState(false);

  useEffect(() => {
    if (!isMinimized || state.endNotice) Keyboard.dismiss();
  }, [isMinimized, state.endNotice]);

  return {
    state,
    peerName: isLocked ? null : session.details.peerName,
    statusText: describeCallPhase(state.phase, elapsedSeconds),
    isLocked,
    isMinimized,
    handleMinimize: () => setIsMinimized(true),
    handleRestore: () => setIsMinimized(false),
    handleOpenSettings: () => system.openAppSettings().catch(showErrorToast),
    handleClose: () => controller.dismissEndedCall(),
  };
}
