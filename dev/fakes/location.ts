import type { LocationAdapter } from "@/services/device/location/types";

export function createFakeLocationAdapter(): LocationAdapter {
  return {}; // SCAFFOLD
}
