import type { LocationAdapter } from "@/services/device/location/types";

export const browserLocationAdapter: LocationAdapter = {
  // A browser prompts for the permission only when a position is requested.
  requestPermission: async () =>
    (await navigator.permissions.query({ name: "geolocation" })).state !==
    "denied",
  getCurrentCoordinates: () =>
    new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        { timeout: 20_000 },
      ),
    ),
};
