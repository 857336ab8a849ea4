import type { MediaAdapter } from "./types";

export const nativeMediaAdapter: MediaAdapter = {}; // SCAFFOLD
