import { Paths } from "expo-file-system";
import { authenticateAsync } from "expo-local-authentication";
import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { AppState, Platform } from "react-native";

import { nativeSecurityAdapter } from "./native";

jest.mock("expo-file-system", () => ({
  Paths: { cache: { list: jest.fn() } },
}));
jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
}));
jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock("@/services/logger");

const isIos = Platform.OS === "ios";

test("the device passcode unlocks after biometrics are removed", async () => {
  jest
    .mocked(authenticateAsync)
    .mockImplementation(async (options) =>
      options?.disableDeviceFallback
        ? { success: false, error: "not_available" }
        : { success: true },
    );

  expect(await nativeSecurityAdapter.authenticateUser("Unlock")).toBe(
    "authenticated",
  );
});

test.each([
  ["user_cancel", "rejected"],
  ["lockout", "rejected"],
  ["not_available", "rejected"],
  ["not_enrolled", isIos ? "rejected" : "no_credential"],
  ["passcode_not_set", isIos ? "no_credential" : "rejected"],
] as const)("error %s maps to %s", async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await nativeSecurityAdapter.authenticateUser("Unlock")).toBe(expected);
});

test("the app switcher is protected with the function that the platform has", async () => {
  await nativeSecurityAdapter.protectAppSwitcher();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});

test("the inactive state of the iOS app switcher is not the foreground", () => {
  const listener = jest.fn();
  AppState.currentState = "active";
  nativeSecurityAdapter.subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall![1]("inactive");

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("a cache entry that cannot be deleted does not keep the others", async () => {
  const deleteEntry = jest.fn().mockImplementationOnce(() => {
    throw new Error("permission denied");
  });
  (Paths.cache.list as jest.Mock).mockReturnValue([
    { delete: deleteEntry },
    { delete: deleteEntry },
  ]);

  await nativeSecurityAdapter.clearCaches();

  expect(deleteEntry).toHaveBeenCalledTimes(2);
});
