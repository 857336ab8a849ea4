import type { SocketAdapter } from "@/services/device/sockets/types";

export const browserSocketAdapter: SocketAdapter = {}; // SCAFFOLD
