import type { LinkAdapter } from "@/services/device/links/types";

export function createFakeLinkAdapter(): LinkAdapter {
  return {}; // SCAFFOLD
}
