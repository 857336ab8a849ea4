import { useEffect } from "react";

import { useAppLock } from "@/context/AppLockContext";
import type { CallSession } from "@/services/calls/callSession";
import { showErrorToast } from "@/services/toasts";
import type { CallMode } from "@/types/api";

import { useBackButton } from "./useBackButton";

export function useIncomingCall(session: CallSession): {
  handleAccept: (captureMode: CallMode) => void;
  handleDecline: () => void;
} {
  const { isForeground, requestUnlock } = useAppLock();

  useEffect(() => {
    if (!isForeground) return;
    session.startRinging();
    return () => session.stopRinging();
  }, [session, isForeground]);

  useBackButton(() => session.stopRinging());

  async function acceptCall(captureMode: CallMode): Promise<void> {
    if (await requestUnlock()) await session.acceptCall(captureMode);
  }

  return {
    handleAccept: (captureMode) =>
      acceptCall(captureMode).catch(showErrorToast),
    handleDecline: () => session.endCall(),
  };
}
