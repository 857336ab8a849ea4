import type { Coordinates } from "@/domain/incidents/location";

export type LocationAdapter = {
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Rejects when the device cannot determine its position in time. */
  getCurrentCoordinates(): Promise<Coordinates>;
};
