import { randomUUID } from "expo-crypto";
import { Paths } from "expo-file-system";
import { Image } from "expo-image";
import { authenticateAsync } from "expo-local-authentication";
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { AppState, Platform } from "react-native";

import { logError } from "@/services/logger";

import type { SecurityAdapter } from "./types";

const MAX_BLUR_INTENSITY = 1;
// On iOS, "not_enrolled" means only that no biometrics are enrolled.
const NO_CREDENTIAL_ERROR =
  Platform.OS === "ios" ? "passcode_not_set" : "not_enrolled";

export const nativeSecurityAdapter: SecurityAdapter = {
  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
    });
    if (result.success) return "authenticated";
    return result.error === NO_CREDENTIAL_ERROR ? "no_credential" : "rejected";
  },
  protectAppSwitcher() {
    if (Platform.OS === "ios")
      return enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    // The library ignores a repeated key, but a recreated activity needs FLAG_SECURE again.
    return preventScreenCaptureAsync(randomUUID());
  },
  async clearCaches() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch (error) {
        // The OS owns some entries, and one of them must not leave the rest undeleted.
        logError("clearCaches", error);
      }
    }
  },
  subscribeToForeground(listener) {
    listener(AppState.currentState === "active");
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
};
