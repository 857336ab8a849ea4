import { FakeSocketServer } from "@/dev/fakes/sockets";

import {
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
  SocketClient,
} from "./socketClient";

let server: FakeSocketServer;
let client: SocketClient;
let openSocket: jest.SpyInstance;

async function startClient() {
  client.start();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  server = new FakeSocketServer();
  openSocket = jest.spyOn(server, "openSocket");
  client = new SocketClient(server, {
    url: "https://kinlog.example/",
    token: "secret",
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("the token is in the first frame and not in the URL", async () => {
  await startClient();

  expect(openSocket.mock.calls[0][0]).toBe("wss://kinlog.example/ws");
  expect(server.receivedFrames).toEqual([{ type: "auth", token: "secret" }]);
});

test("no frame is sent before auth.ok", async () => {
  server.setHandler("auth", () => {});
  await startClient();

  expect(client.sendFrame({ type: "ping" })).toBe(false);
});

test("a dropped socket reconnects", async () => {
  const states: boolean[] = [];
  client.connectionChanges.subscribe((isConnected) => states.push(isConnected));
  await startClient();

  server.dropConnections();
  await jest.advanceTimersByTimeAsync(1000);

  expect(states).toEqual([true, false, true]);
});

test("the reconnect delay doubles up to 30 seconds", async () => {
  server.isReachable = false;
  await startClient();
  const delaysInSeconds = [];

  for (let index = 0; index < 7; index++) {
    const startTime = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysInSeconds.push((Date.now() - startTime) / 1000);
  }

  expect(delaysInSeconds).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test("answered heartbeats keep one socket open", async () => {
  await startClient();

  await jest.advanceTimersByTimeAsync(3 * HEARTBEAT_INTERVAL_MS);

  expect(server.receivedFrames.map(({ type }) => type)).toEqual([
    "auth",
    "ping",
    "ping",
    "ping",
  ]);
});

test("an unanswered heartbeat closes the socket", async () => {
  server.setHandler("ping", () => {});
  await startClient();

  await jest.advanceTimersByTimeAsync(
    HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS,
  );

  expect(client.isConnected).toBe(false);
});

test("an unanswered auth frame causes a new attempt", async () => {
  server.setHandler("auth", () => {});
  await startClient();

  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS + 1000);

  expect(openSocket).toHaveBeenCalledTimes(2);
});

test("checkConnection skips the reconnect delay", async () => {
  await startClient();
  server.dropConnections();

  client.checkConnection();
  await jest.advanceTimersByTimeAsync(0);

  expect(client.isConnected).toBe(true);
});

test("checkConnection does not postpone a pending heartbeat timeout", async () => {
  server.setHandler("ping", () => {});
  await startClient();
  client.checkConnection();
  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS - 1);

  client.checkConnection();
  await jest.advanceTimersByTimeAsync(1);

  expect(client.isConnected).toBe(false);
});

test("a stopped client does not reconnect", async () => {
  await startClient();

  client.stop();
  client.checkConnection();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});
