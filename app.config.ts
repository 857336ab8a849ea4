import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

// Expo CLI evaluates this file with NODE_ENV=production for every release bundle.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://"))
  throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must start with https://`);

const cameraPermission =
  "Kinlog uses the camera when you take a photo or video, or join a video call.";
const microphonePermission =
  "Kinlog uses the microphone for voice logs, videos and calls.";

const config: ExpoConfig = {
  name: "Kinlog",
  slug: "kinlog",
  scheme: "kinlog",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: "app.kinlog.mobile",
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
      // Keeps a call connected while the app is in the background.
      UIBackgroundModes: ["audio"],
    },
  },
  android: {
    package: "app.kinlog.mobile",
    allowBackup: false,
    // Without it, a call ignores Bluetooth headsets on Android 12 and later.
    permissions: ["android.permission.BLUETOOTH_CONNECT"],
    // Libraries declare these, and the app does not use them. See docs/security.md for the rest.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      backgroundColor: "#256A99",
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
    },
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 120,
        backgroundColor: "#F2E8D5",
        dark: { backgroundColor: "#171B1C" },
      },
    ],
    ["expo-sqlite", { useSQLCipher: true }],
    [
      "expo-local-authentication",
      { faceIDPermission: "Kinlog uses Face ID to keep your records private." },
    ],
    "expo-secure-store",
    [
      "expo-image-picker",
      {
        photosPermission:
          "Kinlog attaches only the photos and videos that you choose.",
        cameraPermission,
        microphonePermission,
      },
    ],
    [
      "expo-camera",
      { cameraPermission, microphonePermission, barcodeScannerEnabled: false },
    ],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Kinlog fills in an incident's location when you ask it to.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "@config-plugins/react-native-webrtc",
      { cameraPermission, microphonePermission },
    ],
    [
      "expo-share-intent",
      {
        androidIntentFilters: ["*/*"],
        androidMultiIntentFilters: ["*/*"],
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount: 20,
          NSExtensionActivationSupportsMovieWithMaxCount: 20,
          NSExtensionActivationSupportsFileWithMaxCount: 20,
        },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
