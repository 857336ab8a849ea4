import type { MediaAdapter } from "@/services/device/media/types";

export const browserMediaAdapter: MediaAdapter = {}; // SCAFFOLD
