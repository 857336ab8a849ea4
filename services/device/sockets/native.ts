import type { SocketAdapter } from "./types";

export const nativeSocketAdapter: SocketAdapter = {
  openSocket(url, { onOpen, onText, onClose }) {
    const webSocket = new WebSocket(url);
    webSocket.onopen = () => onOpen();
    webSocket.onmessage = ({ data }) => onText(data);
    // React Native dispatches "close" after every "error".
    webSocket.onclose = () => onClose();
    return {
      sendText: (text) => webSocket.send(text),
      close() {
        webSocket.onopen = null;
        webSocket.onmessage = null;
        webSocket.onclose = null;
        webSocket.close();
      },
    };
  },
};
