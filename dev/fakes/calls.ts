import type { CallAdapter } from "@/services/device/calls/types";

export function createFakeCallAdapter(): CallAdapter {
  return {}; // SCAFFOLD
}
