import type { SocketAdapter } from "./types";

export const nativeSocketAdapter: SocketAdapter = {}; // SCAFFOLD
