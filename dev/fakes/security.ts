import type { SecurityAdapter } from "@/services/device/security/types";

export function createFakeSecurityAdapter(): SecurityAdapter {
  return {}; // SCAFFOLD
}
