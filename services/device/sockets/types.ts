export type SocketAdapter = object; // SCAFFOLD
