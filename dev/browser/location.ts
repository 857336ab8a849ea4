import type { LocationAdapter } from "@/services/device/location/types";

export const browserLocationAdapter: LocationAdapter = {}; // SCAFFOLD
