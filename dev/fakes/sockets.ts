import type { SocketAdapter } from "@/services/device/sockets/types";

export function createFakeSocketAdapter(): SocketAdapter {
  return {}; // SCAFFOLD
}
