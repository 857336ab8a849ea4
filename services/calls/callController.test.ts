import fc from "fast-check";

import { FakeCallPeer } from "@/dev/fakes/callPeer";
import { createFakeCallAdapter } from "@/dev/fakes/calls";
import { FakeSocketServer } from "@/dev/fakes/sockets";
import { SocketClient } from "@/services/api/socketClient";

import { CallController } from "./callController";

jest.mock("@/services/logger");
jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const CONVERSATION_ID = "conversation-1";
const OUTGOING_CALL = {
  callId: "call-1",
  conversationId: CONVERSATION_ID,
  peerName: "Daniel Reyes",
  mode: "video",
} as const;

type Device = Awaited<ReturnType<typeof createDevice>>;

function flushEvents() {
  return jest.advanceTimersByTimeAsync(0);
}

async function createDevice() {
  const adapter = createFakeCallAdapter();
  const server = new FakeSocketServer();
  const socket = new SocketClient(server, {
    url: "https://kinlog.example",
    token: "token",
  });
  const controller = new CallController(adapter, socket);
  const stopController = controller.start();
  socket.start();
  await flushEvents();
  return {
    adapter,
    server,
    socket,
    controller,
    stopController,
    peer: new FakeCallPeer(server),
  };
}

async function createCallingDevice() {
  const device = await createDevice();
  await device.controller.placeCall(OUTGOING_CALL);
  return { ...device, session: device.controller.session! };
}

async function createRingingDevice() {
  const device = await createDevice();
  device.peer.placeCall(CONVERSATION_ID, "video");
  await flushEvents();
  return { ...device, session: device.controller.session! };
}

async function createConnectedDevice() {
  const device = await createCallingDevice();
  device.peer.acceptCall();
  await flushEvents();
  return { ...device, connection: device.adapter.connections[0] };
}

test("no connection is created before the peer accepts", async () => {
  const { adapter } = await createCallingDevice();

  expect(adapter.connections).toEqual([]);
});

test("an accept frame cannot open the microphone of a ringing device", async () => {
  const { adapter, peer } = await createRingingDevice();

  peer.acceptCall();
  await flushEvents();

  expect(adapter).toMatchObject({ openStreams: [], connections: [] });
});

test("accepting twice opens one stream", async () => {
  const { adapter, session } = await createRingingDevice();

  await Promise.all([session.acceptCall("video"), session.acceptCall("video")]);

  expect(adapter.openStreams).toHaveLength(1);
});

test("the ringback stops when the peer accepts", async () => {
  const { adapter } = await createConnectedDevice();

  expect(adapter.tone).toBeNull();
});

test("muting while the microphone opens mutes it", async () => {
  const { adapter, controller } = await createDevice();

  void controller.placeCall(OUTGOING_CALL);
  controller.session!.localMedia.toggleMute();
  await flushEvents();

  expect(adapter.openStreams[0].getAudioTracks()[0].enabled).toBe(false);
});

test("the peer is told when the microphone is muted", async () => {
  const { server, session } = await createConnectedDevice();

  session.localMedia.toggleMute();

  expect(server.receivedFrames.at(-1)).toMatchObject({
    type: "call.media",
    isMuted: true,
  });
});

test("a microphone that fails to open is reported as a failure", async () => {
  const { adapter, server, session } = await createRingingDevice();
  jest.spyOn(adapter, "getUserMedia").mockRejectedValue(new Error("in use"));

  await session.acceptCall("voice");

  expect(server.listReceivedFrames("call.end")).toMatchObject([
    { failure: "connection_failed" },
  ]);
});

test("a candidate that precedes the offer is added after it", async () => {
  const { adapter, server, peer, session } = await createRingingDevice();
  const signal = { type: "call.signal", callId: peer.callId } as const;
  server.setHandler("call.accept", () => peer.acceptCall());
  await session.acceptCall("voice");

  server.pushFrame({ ...signal, candidate: { candidate: "relay" } });
  server.pushFrame({ ...signal, description: { type: "offer", sdp: "" } });
  await flushEvents();

  expect(adapter.connections[0].remoteCandidates).toEqual([
    { candidate: "relay" },
  ]);
});

test("the peer's simultaneous call replaces the outgoing call", async () => {
  const { adapter, controller, peer } = await createCallingDevice();

  peer.placeCall(CONVERSATION_ID, "voice");
  await flushEvents();

  expect(controller.session!.state.phase).toBe("incoming");
  expect(adapter.openStreams).toEqual([]);
});

test("an invite during a call is ignored", async () => {
  const { controller, peer, session } = await createConnectedDevice();

  peer.placeCall("conversation-2", "voice");
  await flushEvents();

  expect(controller.session).toBe(session);
});

test("a call accepted on another device closes without an end frame", async () => {
  const { server, peer, session } = await createRingingDevice();

  server.pushFrame({ type: "call.dismiss", callId: peer.callId });
  await flushEvents();

  expect(session.state.phase).toBe("ended");
  expect(server.listReceivedFrames("call.end")).toEqual([]);
});

test("a dropped media connection restarts ICE with new credentials", async () => {
  const { server, peer, connection } = await createConnectedDevice();
  server.setHandler("call.resume", () => peer.acceptCall());

  connection.setConnectionState("disconnected");
  await flushEvents();

  expect(connection.configuration.iceServers[0].credential).toBe(
    "credential-2",
  );
  expect(server.listReceivedFrames("call.signal").at(-1)).toMatchObject({
    description: { sdp: "restart offer" },
  });
});

test("a connection that does not recover is reported as lost", async () => {
  const { server, connection } = await createConnectedDevice();

  connection.setConnectionState("disconnected");
  await jest.advanceTimersByTimeAsync(30_000);

  expect(server.listReceivedFrames("call.end")).toMatchObject([
    { failure: "connection_lost" },
  ]);
});

test("a connected call resumes on a new socket", async () => {
  const { server, session } = await createConnectedDevice();

  server.dropConnections();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.listReceivedFrames("call.resume")).toHaveLength(1);
  expect(session.state.phase).toBe("connected");
});

test("a call restarts ICE on a new socket after a network change", async () => {
  const { server, peer, connection } = await createConnectedDevice();
  server.setHandler("call.resume", () => peer.acceptCall());

  server.stallConnections();
  connection.setConnectionState("disconnected");
  await jest.advanceTimersByTimeAsync(15_000);

  expect(server.listReceivedFrames("call.signal").at(-1)).toMatchObject({
    description: { sdp: "restart offer" },
  });
});

test("a decline that a stalled socket lost is sent again", async () => {
  const { server, session } = await createRingingDevice();
  server.stallConnections();

  session.endCall();
  await jest.advanceTimersByTimeAsync(40_000);

  expect(server.listReceivedFrames("call.end")).toHaveLength(1);
});

test.each([
  ["call.end", ({ controller }: Device) => controller.session!.endCall()],
  [
    "call.accept",
    ({ controller }: Device) => controller.session!.acceptCall("voice"),
  ],
] as const)("%s is sent after the socket reconnects", async (type, act) => {
  const device = await createRingingDevice();
  device.socket.stop();
  await act(device);

  device.socket.start();
  await flushEvents();

  expect(device.server.listReceivedFrames(type)).toHaveLength(1);
});

test("a restarted app ends the call that it was in", async () => {
  const { server, peer } = await createDevice();

  peer.acceptCall();
  await flushEvents();

  expect(server.listReceivedFrames("call.end")).toMatchObject([
    { failure: "connection_lost" },
  ]);
});

const EVENTS: Record<string, (device: Device) => unknown> = {
  placeCall: ({ controller }) =>
    void controller.placeCall(OUTGOING_CALL).catch(() => {}),
  receiveCall: ({ peer }) => peer.placeCall(CONVERSATION_ID, "video"),
  startRinging: ({ controller }) => controller.session?.startRinging(),
  acceptCall: ({ controller }) => void controller.session?.acceptCall("video"),
  receiveAccept: ({ peer }) => peer.acceptCall(),
  endCall: ({ controller }) => controller.session?.endCall(),
  receiveEnd: ({ peer }) => peer.endCall("completed"),
  receiveError: ({ server, peer }) =>
    server.pushFrame({
      type: "error",
      code: "rate_limited",
      detail: "",
      callId: peer.callId,
      clientMessageId: null,
    }),
  dropSocket: ({ server }) => server.dropConnections(),
  reachTimeout: () => jest.advanceTimersByTimeAsync(60_000),
  flushEvents,
};

test("media is released after any sequence of events", async () => {
  const eventNames = fc.array(fc.constantFrom(...Object.keys(EVENTS)), {
    size: "medium",
  });
  const property = fc.asyncProperty(eventNames, async (names) => {
    const device = await createDevice();

    for (const name of names) await EVENTS[name](device);
    device.stopController();
    device.socket.stop();
    await flushEvents();

    const { adapter } = device;
    expect(adapter).toMatchObject({
      openStreams: [],
      tone: null,
      audioRoute: null,
    });
    expect(
      adapter.connections.filter(
        ({ connectionState }) => connectionState !== "closed",
      ),
    ).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  await fc.assert(property, { numRuns: 200 });
});
