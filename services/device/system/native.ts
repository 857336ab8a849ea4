import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Device from "expo-device";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";

import { logError } from "@/services/logger";

import type { SystemAdapter } from "./types";

// By default NetInfo polls a third-party URL on iOS to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeSystemAdapter: SystemAdapter = {
  deviceName: Device.modelName ?? "Phone",
  appVersion: Constants.expoConfig?.version ?? "",
  createId: randomUUID,
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
  playHaptic(kind) {
    const playback =
      kind === "success"
        ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
        : Haptics.impactAsync();
    playback.catch((error) => logError("playHaptic", error));
  },
  openAppSettings: () => Linking.openSettings(),
  async openUrl(url) {
    await Linking.openURL(url);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: ({ uri, fileName, mime }) =>
    Sharing.shareAsync(uri, { mimeType: mime, dialogTitle: fileName }),
};
