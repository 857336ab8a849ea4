export type SocketListeners = {
  onOpen: () => void;
  onText: (text: string) => void;
  /** Reports a failed connection attempt too. No listener is called after `close()`. */
  onClose: () => void;
};

export type Socket = {
  sendText(text: string): void;
  close(): void;
};

export type SocketAdapter = {
  openSocket(url: string, listeners: SocketListeners): Socket;
};
