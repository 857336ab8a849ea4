import { DeviceEventEmitter, NativeModules } from "react-native";

import { nativeSocketAdapter } from "./native";

const { WebSocketModule } = NativeModules;

// React Native's own WebSocket class, over the preset's mock of its native module.
globalThis.WebSocket = jest.requireActual(
  "react-native/Libraries/WebSocket/WebSocket",
).default;

function openSocket() {
  const listeners = {
    onOpen: jest.fn(),
    onText: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = nativeSocketAdapter.openSocket(
    "wss://kinlog.example/ws",
    listeners,
  );
  const id = WebSocketModule.connect.mock.lastCall.at(-1);
  const emitNativeEvent = (name: string, fields = {}) =>
    DeviceEventEmitter.emit(name, { id, ...fields });
  return { socket, listeners, id, emitNativeEvent };
}

test("an open socket sends text", () => {
  const { socket, listeners, id, emitNativeEvent } = openSocket();
  listeners.onOpen.mockImplementation(() => socket.sendText("frame"));

  emitNativeEvent("websocketOpen");

  expect(WebSocketModule.send).toHaveBeenCalledWith("frame", id);
});

test("received text reaches the listener", () => {
  const { listeners, emitNativeEvent } = openSocket();

  emitNativeEvent("websocketMessage", { type: "text", data: "frame" });

  expect(listeners.onText).toHaveBeenCalledWith("frame");
});

test("a failed connection is reported as closed", () => {
  const { listeners, emitNativeEvent } = openSocket();

  emitNativeEvent("websocketFailed");

  expect(listeners.onClose).toHaveBeenCalledTimes(1);
});

test("no listener is called after close", () => {
  const { socket, listeners, emitNativeEvent } = openSocket();

  socket.close();
  emitNativeEvent("websocketClosed");

  expect(listeners.onClose).not.toHaveBeenCalled();
});
