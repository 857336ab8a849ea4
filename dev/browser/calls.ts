import type { CallAdapter } from "@/services/device/calls/types";

export const browserCallAdapter: CallAdapter = {}; // SCAFFOLD
