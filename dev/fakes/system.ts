import type { SystemAdapter } from "@/services/device/system/types";
import { Emitter } from "@/services/emitter";
import { randomUUID } from "node:crypto";

export function createFakeSystemAdapter(): SystemAdapter & {
  setOnline(isOnline: boolean): void;
} {
  const connectivityChanges = new Emitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    deviceName: "Test device",
    appVersion: "1.0.0",
    createId: () => randomUUID(),
    subscribeToConnectivity(listener) {
      listener(isCurrentlyOnline);
      return connectivityChanges.subscribe(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      connectivityChanges.emit(isOnline);
    },
    playHaptic: () => {},
    openAppSettings: async () => {},
    openUrl: async () => {},
    shareText: async () => {},
    shareFile: async () => {},
  };
}
