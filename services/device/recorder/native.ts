import type { RecorderAdapter } from "./types";

export const nativeRecorderAdapter: RecorderAdapter = {}; // SCAFFOLD
