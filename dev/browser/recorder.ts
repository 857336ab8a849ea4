import type { RecorderAdapter } from "@/services/device/recorder/types";

export const browserRecorderAdapter: RecorderAdapter = {}; // SCAFFOLD
