import type { SecurityAdapter } from "./types";

export const nativeSecurityAdapter: SecurityAdapter = {}; // SCAFFOLD
