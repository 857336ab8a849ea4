import * as Location from "expo-location";

import { nativeLocationAdapter } from "./native";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
  getCurrentPositionAsync: jest.fn(),
}));

const getCurrentPositionAsync = Location.getCurrentPositionAsync as jest.Mock;

test("a denied foreground permission resolves to false", async () => {
  expect(await nativeLocationAdapter.requestPermission()).toBe(false);
});

test("a position is reduced to lat and lng", async () => {
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 40.7, longitude: -74, altitude: 12 },
  });

  expect(await nativeLocationAdapter.getCurrentCoordinates()).toEqual({
    lat: 40.7,
    lng: -74,
  });
});

test("a position that never arrives is rejected at the timeout", async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const coordinates = nativeLocationAdapter.getCurrentCoordinates();

  jest.runOnlyPendingTimers();

  await expect(coordinates).rejects.toThrow("timeoutMs=20000");
});
