import type { CallAdapter } from "./types";

export const nativeCallAdapter: CallAdapter = {}; // SCAFFOLD
