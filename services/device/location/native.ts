import * as Location from "expo-location";

import type { LocationAdapter } from "./types";

// expo-location has no timeout option, and a device without a GPS fix can wait indefinitely.
const POSITION_TIMEOUT_MS = 20_000;

export const nativeLocationAdapter: LocationAdapter = {
  requestPermission: async () =>
    (await Location.requestForegroundPermissionsAsync()).granted,
  getCurrentCoordinates: () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () =>
          reject(
            new Error(`no position within timeoutMs=${POSITION_TIMEOUT_MS}`),
          ),
        POSITION_TIMEOUT_MS,
      );
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
        .then(
          ({ coords }) =>
            resolve({ lat: coords.latitude, lng: coords.longitude }),
          reject,
        )
        .finally(() => clearTimeout(timer));
    }),
};
