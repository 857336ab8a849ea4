import type { Coordinates } from "@/domain/incidents/location";
import type { LocationAdapter } from "@/services/device/location/types";

function getCurrentCoordinates(): Promise<Coordinates> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { timeout: 20_000, maximumAge: 5_000 },
    ),
  );
}

export const browserLocationAdapter: LocationAdapter = {
  // A browser prompts for the permission only when a position is requested.
  requestPermission: () =>
    getCurrentCoordinates().then(
      () => true,
      (error: GeolocationPositionError) =>
        error.code !== error.PERMISSION_DENIED,
    ),
  getCurrentCoordinates,
};
