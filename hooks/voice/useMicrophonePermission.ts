import { useEffect, useRef, useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useIsContentVisible } from "@/context/AppLockContext";
import { showErrorToast } from "@/services/toasts";

export type MicrophonePermission = "unknown" | "granted" | "denied";

/** Prompts once, and checks again without a prompt when the user returns from the system settings. */
export function useMicrophonePermission(): MicrophonePermission {
  const { recorder } = useAdapters();
  const isContentVisible = useIsContentVisible();
  const [permission, setPermission] = useState<MicrophonePermission>("unknown");
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isContentVisible) return;
    const permissionCheck = hasPromptedRef.current
      ? recorder.hasPermission()
      : recorder.requestPermission();
    hasPromptedRef.current = true;
    permissionCheck
      .then((isGranted) => setPermission(isGranted ? "granted" : "denied"))
      .catch(showErrorToast);
  }, [recorder, isContentVisible]);

  return permission;
}
