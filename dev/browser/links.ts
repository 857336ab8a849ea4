import type { LinkAdapter } from "@/services/device/links/types";

export const browserLinkAdapter: LinkAdapter = {}; // SCAFFOLD
