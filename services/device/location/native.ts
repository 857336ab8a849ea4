import type { LocationAdapter } from "./types";

export const nativeLocationAdapter: LocationAdapter = {}; // SCAFFOLD
