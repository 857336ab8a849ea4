import { act, screen, waitFor } from "@testing-library/react-native";

import { FakeCallPeer } from "@/dev/fakes/callPeer";
import { FakeConversation } from "@/dev/fakes/conversation";
import { saveLockSetting } from "@/services/account/lockSetting";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import {
  pressButton,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

const TIMER_PATTERN = /^\d+:\d\d$/;

async function receiveVideoCall(adapters = createFakeAdapters()) {
  const conversation = new FakeConversation(adapters, TEST_SESSION.user.id);
  const peer = new FakeCallPeer(adapters.sockets);
  await renderSignedInApp({ adapters });
  await waitFor(() =>
    expect(adapters.sockets.listReceivedFrames("auth")).toHaveLength(1),
  );
  await act(async () => peer.placeCall(conversation.id, "video"));
  return { ...adapters, peer };
}

async function acceptVideoCall() {
  const app = await receiveVideoCall();
  await pressButton("Accept");
  await screen.findByText(TIMER_PATTERN);
  return { ...app, stream: app.calls.openStreams[0] };
}

async function receiveCallWhileLocked() {
  const adapters = createFakeAdapters();
  await saveLockSetting(adapters.keychain, TEST_SESSION.user.id, "enabled");
  const authenticateUser = jest
    .spyOn(adapters.security, "authenticateUser")
    .mockResolvedValue("rejected");
  return { ...(await receiveVideoCall(adapters)), authenticateUser };
}

test("an incoming call rings without opening the camera or microphone", async () => {
  const { calls } = await receiveVideoCall();

  expect(screen.getByRole("heading", { name: "Daniel Reyes" })).toBeVisible();
  expect(calls).toMatchObject({ tone: "ringtone", openStreams: [] });
});

test("a call is reported as ringing only in the foreground", async () => {
  const adapters = createFakeAdapters();
  adapters.security.setForeground(false);
  const { sockets, security } = await receiveVideoCall(adapters);
  expect(sockets.listReceivedFrames("call.ringing")).toHaveLength(0);

  await act(async () => security.setForeground(true));

  expect(sockets.listReceivedFrames("call.ringing")).toHaveLength(1);
});

test("declining ends the call", async () => {
  const { sockets } = await receiveVideoCall();

  await pressButton("Decline");

  expect(sockets.listReceivedFrames("call.end")).toMatchObject([
    { failure: null },
  ]);
});

test("a missed call leaves no screen behind", async () => {
  const { peer } = await receiveVideoCall();

  await act(async () => peer.endCall("not_answered"));

  expect(screen.queryByText("Video call")).toBeNull();
});

test("an accepted video call shows both cameras", async () => {
  await acceptVideoCall();

  expect(screen.getByLabelText("Your camera")).toBeVisible();
  expect(screen.getByLabelText("Their camera")).toBeVisible();
});

test("Mute disables the audio track", async () => {
  const { stream } = await acceptVideoCall();

  await pressButton("Mute");

  expect(stream.getAudioTracks()[0].enabled).toBe(false);
});

test("turning the camera off disables the video track", async () => {
  const { stream } = await acceptVideoCall();

  await pressButton("Turn camera off");

  expect(stream.getVideoTracks()[0].enabled).toBe(false);
});

test("Flip selects the back camera", async () => {
  const { stream } = await acceptVideoCall();

  await pressButton("Flip camera");

  await waitFor(() =>
    expect(stream.getVideoTracks()[0].constraints?.facingMode).toBe(
      "environment",
    ),
  );
});

test("turning the speaker off selects the earpiece", async () => {
  const { calls } = await acceptVideoCall();

  await pressButton("Turn speaker off");

  expect(calls.audioRoute).toBe("earpiece");
});

test("a dropped connection shows the reconnecting state", async () => {
  const { calls } = await acceptVideoCall();

  await act(async () =>
    calls.connections[0].setConnectionState("disconnected"),
  );

  expect(screen.getByText("Reconnecting…")).toBeVisible();
});

test("a minimised call continues", async () => {
  const { calls } = await acceptVideoCall();

  await pressButton("Minimise call");

  expect(screen.getByRole("button", { name: "Return to call" })).toBeVisible();
  expect(calls.openStreams).toHaveLength(1);
});

test("a denied camera offers to answer with voice", async () => {
  const { calls } = await receiveVideoCall();
  calls.deniedPermissions.add("camera");

  await pressButton("Accept");
  await pressButton("Use voice only");

  await screen.findByText(TIMER_PATTERN);
  expect(calls.openStreams[0].getVideoTracks()).toEqual([]);
});

test("a denied microphone is explained and not reported as a decline", async () => {
  const { calls, sockets } = await receiveVideoCall();
  calls.deniedPermissions.add("microphone");

  await pressButton("Accept");

  expect(await screen.findByText("Calls need the microphone")).toBeVisible();
  expect(sockets.listReceivedFrames("call.end")).toMatchObject([
    { failure: "connection_failed" },
  ]);
});

test("a locked app rings without the caller's name", async () => {
  await receiveCallWhileLocked();

  expect(screen.getByText("Incoming call")).toBeVisible();
  expect(screen.queryByText("Daniel Reyes")).toBeNull();
});

test("a locked app does not accept when the unlock is cancelled", async () => {
  const { calls, authenticateUser } = await receiveCallWhileLocked();
  authenticateUser.mockClear();

  await pressButton("Accept");

  await waitFor(() => expect(authenticateUser).toHaveBeenCalled());
  expect(calls.openStreams).toEqual([]);
});
