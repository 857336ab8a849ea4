import { act, screen, waitFor } from "@testing-library/react-native";

import { FakeCallPeer } from "@/dev/fakes/callPeer";
import { FakeConversation } from "@/dev/fakes/conversation";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import { openThread } from "@/test-utils/messageScreens";
import { pressButton, TEST_SESSION } from "@/test-utils/renderApp";

const CALL_BUTTON_NAME = /^Start (voice|video) call$/;

async function openCallableThread() {
  const adapters = createFakeAdapters();
  const conversation = new FakeConversation(adapters, TEST_SESSION.user.id);
  await openThread(adapters);
  await screen.findAllByRole("button", {
    name: CALL_BUTTON_NAME,
    disabled: false,
  });
  return {
    ...adapters,
    conversation,
    peer: new FakeCallPeer(adapters.sockets),
  };
}

async function placeVoiceCall() {
  const app = await openCallableThread();
  await pressButton("Start voice call");
  await screen.findByText("Calling…");
  return app;
}

function findDisabledCallButtons() {
  return screen.findAllByRole("button", {
    name: CALL_BUTTON_NAME,
    disabled: true,
  });
}

test("the timer runs once the peer accepts", async () => {
  const { peer } = await placeVoiceCall();

  await act(async () => peer.acceptCall());

  expect(await screen.findByText(/^0:(?!00)\d\d$/)).toBeVisible();
});

test("the caller is told when the peer could not be reached", async () => {
  const { peer } = await placeVoiceCall();

  await act(async () => peer.endCall("unreachable"));

  expect(screen.getByText("Could not be reached")).toBeVisible();
});

test("the caller is told when the server has no TURN", async () => {
  const { sockets, peer } = await placeVoiceCall();

  await act(async () =>
    sockets.pushFrame({
      type: "error",
      code: "calls_unavailable",
      detail: "",
      callId: peer.callId,
      clientMessageId: null,
    }),
  );

  expect(screen.getByText(/Calls aren't available/)).toBeVisible();
});

test("the call buttons are disabled under the offline banner", async () => {
  const { system } = await openCallableThread();

  await act(async () => system.setOnline(false));

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(await findDisabledCallButtons()).toHaveLength(2);
});

test("the call buttons are disabled when the peer turns calls off", async () => {
  const { conversation } = await openCallableThread();

  conversation.peer.callsEnabled = false;
  await act(async () =>
    conversation.addMessage({ type: "system", systemEvent: "calls_disabled" }),
  );

  expect(await findDisabledCallButtons()).toHaveLength(2);
});

test("a denied microphone is explained and places no call", async () => {
  const { calls, sockets } = await openCallableThread();
  calls.deniedPermissions.add("microphone");

  await pressButton("Start voice call");

  expect(
    await screen.findByText("Calls need the microphone"),
  ).toBeOnTheScreen();
  expect(sockets.listReceivedFrames("call.invite")).toEqual([]);
});

test("a denied camera offers a voice call", async () => {
  const { calls, sockets } = await openCallableThread();
  calls.deniedPermissions.add("camera");

  await pressButton("Start video call");
  await pressButton("Use voice only");

  await waitFor(() =>
    expect(sockets.listReceivedFrames("call.invite")).toMatchObject([
      { mode: "voice" },
    ]),
  );
});
