import type { SecurityAdapter } from "@/services/device/security/types";

export const browserSecurityAdapter: SecurityAdapter = {}; // SCAFFOLD
