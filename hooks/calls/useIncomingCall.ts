import { useEffect, useState } from "react";

import { useAppLock } from "@/context/AppLockContext";
import type { CallSession } from "@/services/calls/callSession";
import { showErrorToast } from "@/services/toasts";
import type { CallMode } from "@/types/api";

import { useBackButton } from "./useBackButton";

// A tap meant for the screen underneath must not start the camera or log a decline.
const INPUT_DELAY_MS = 600;

export function useIncomingCall(session: CallSession): {
  areControlsDisabled: boolean;
  handleAccept: (captureMode: CallMode) => void;
  handleDecline: () => void;
} {
  const { isForeground, requestUnlock } = useAppLock();
  const [areControlsDisabled, setAreControlsDisabled] = useState(true);

  useEffect(() => {
    const timer = setTimeout(
      () => setAreControlsDisabled(false),
      INPUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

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
    areControlsDisabled,
    handleAccept: (captureMode) =>
      acceptCall(captureMode).catch(showErrorToast),
    handleDecline: () => session.endCall(),
  };
}
