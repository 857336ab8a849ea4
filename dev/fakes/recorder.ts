import type { RecorderAdapter } from "@/services/device/recorder/types";

export function createFakeRecorderAdapter(): RecorderAdapter {
  return {}; // SCAFFOLD
}
