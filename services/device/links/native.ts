import type { LinkAdapter } from "./types";

export const nativeLinkAdapter: LinkAdapter = {}; // SCAFFOLD
