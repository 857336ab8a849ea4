import { useIsFocused } from "@react-navigation/native";

import { useIsContentVisible } from "@/context/AppLockContext";
import { useHasCallScreen } from "@/context/CallContext";

/** False in the background, and under another screen, the lock screen or a call. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isContentVisible = useIsContentVisible();
  const hasCallScreen = useHasCallScreen();
  return isFocused && isContentVisible && !hasCallScreen;
}
