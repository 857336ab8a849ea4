import type { LocationAdapter } from "@/services/device/location/types";

export function createFakeLocationAdapter(): LocationAdapter {
  return {
    requestPermission: async () => true,
    getCurrentCoordinates: async () => ({ lat: 40.7128, lng: -74.006 }),
  };
}
