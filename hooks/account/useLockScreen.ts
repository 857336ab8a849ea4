import { useEffect, useRef } from "react";
import { BackHandler, Keyboard } from "react-native";
import { toast } from "sonner-native";

import { useAppLock } from "@/context/AppLockContext";

export function useLockScreen(): { handleUnlock: () => void } {
  const { isForeground, requestUnlock } = useAppLock();
  const hasPromptedRef = useRef(false);

  // The prompt takes the app out of the foreground, so prompting on each return would loop.
  useEffect(() => {
    if (!isForeground || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void requestUnlock();
  }, [isForeground, requestUnlock]);

  // Toasts, the keyboard and Android's back button would reach the hidden screens.
  useEffect(() => {
    toast.dismiss();
    Keyboard.dismiss();
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => Keyboard.dismiss()),
      BackHandler.addEventListener("hardwareBackPress", () => {
        BackHandler.exitApp();
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return { handleUnlock: requestUnlock };
}
