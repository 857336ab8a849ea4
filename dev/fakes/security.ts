import type { SecurityAdapter } from "@/services/device/security/types";
import { Emitter } from "@/services/emitter";

export function createFakeSecurityAdapter(): SecurityAdapter & {
  setForeground(isForeground: boolean): void;
} {
  const foregroundChanges = new Emitter<boolean>();
  let isCurrentlyForeground = true;
  return {
    authenticateUser: async () => "authenticated",
    protectAppSwitcher: async () => {},
    clearCaches: async () => {},
    subscribeToForeground(listener) {
      listener(isCurrentlyForeground);
      return foregroundChanges.subscribe(listener);
    },
    setForeground(isForeground) {
      isCurrentlyForeground = isForeground;
      foregroundChanges.emit(isForeground);
    },
  };
}
