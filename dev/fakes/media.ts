import type { MediaAdapter } from "@/services/device/media/types";

export function createFakeMediaAdapter(): MediaAdapter {
  return {}; // SCAFFOLD
}
