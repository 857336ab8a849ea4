import { act, fireEvent, screen } from "@testing-library/react-native";

import { FakeCallPeer } from "@/dev/fakes/callPeer";
import { FakeConversation } from "@/dev/fakes/conversation";
import { saveLockSetting } from "@/services/account/lockSetting";
import { resumeAppAfter } from "@/test-utils/appLifecycle";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import { openThread } from "@/test-utils/messageScreens";
import { pressButton, TEST_SESSION } from "@/test-utils/renderApp";

let adapters: ReturnType<typeof createFakeAdapters>;
let conversation: FakeConversation;

/** Jest has no layout, so the test reports what the list would. */
function reportVisibleMessage(id: string) {
  fireEvent(
    screen.getByTestId("thread", { includeHiddenElements: true }),
    "viewableItemsChanged",
    { viewableItems: [{ key: id }] },
  );
}

async function receiveVisibleMessage() {
  const { id } = await act(async () =>
    conversation.addMessage({ body: "Stuck at work" }),
  );
  await screen.findByTestId("message", { includeHiddenElements: true });
  reportVisibleMessage(id);
}

async function receiveMessageInBackground() {
  await act(async () => adapters.security.setForeground(false));
  await receiveVisibleMessage();
}

beforeEach(() => {
  adapters = createFakeAdapters();
  conversation = new FakeConversation(adapters, TEST_SESSION.user.id);
});

test("a visible message is marked read", async () => {
  await openThread(adapters);

  await receiveVisibleMessage();

  expect(conversation.user.lastReadSequenceNumber).toBe(1);
});

test("no message is marked read before the list scrolls to the first unread one", async () => {
  conversation.addMessage({ body: "Stuck at work" });
  const newestMessage = conversation.addMessage({ body: "Be there in 15" });
  await openThread(adapters);

  reportVisibleMessage(newestMessage.id);

  expect(conversation.user.lastReadSequenceNumber).toBe(0);
});

test("a divider precedes the unread messages", async () => {
  conversation.addMessage({ body: "Stuck at work" });

  await openThread(adapters);

  expect(screen.getByText("New messages")).toBeVisible();
});

test("a message that arrives in the background is not marked read", async () => {
  await openThread(adapters);

  await receiveMessageInBackground();

  expect(conversation.user.lastReadSequenceNumber).toBe(0);
});

test("a message that arrives under the lock screen is not marked read", async () => {
  await saveLockSetting(adapters.keychain, TEST_SESSION.user.id, "enabled");
  await openThread(adapters);
  adapters.security.authenticateUser = async () => "rejected";
  await resumeAppAfter(adapters, 180_000);
  await screen.findByText("Kinlog is locked");

  await receiveVisibleMessage();

  expect(conversation.user.lastReadSequenceNumber).toBe(0);
});

test("a message that arrives under a ringing call is not marked read", async () => {
  const peer = new FakeCallPeer(adapters.sockets);
  await openThread(adapters);
  await act(async () => peer.placeCall(conversation.id, "voice"));

  await receiveVisibleMessage();

  expect(conversation.user.lastReadSequenceNumber).toBe(0);
});

test("a message that arrives under a call's end notice is not marked read", async () => {
  const peer = new FakeCallPeer(adapters.sockets);
  await openThread(adapters);
  await pressButton("Start voice call");
  await screen.findByText("Calling…");
  await act(async () => peer.endCall("declined"));

  await receiveVisibleMessage();

  expect(conversation.user.lastReadSequenceNumber).toBe(0);
});

test("returning to the foreground marks the visible message read", async () => {
  await openThread(adapters);
  await receiveMessageInBackground();

  await act(async () => adapters.security.setForeground(true));

  expect(conversation.user.lastReadSequenceNumber).toBe(1);
});

test("a read on a later day shows its date", async () => {
  conversation.addMessage(
    { body: "Pickup is at 5", sentAt: "2026-03-10T12:00:00Z" },
    conversation.user,
  );
  conversation.addRead(conversation.peer, 1, "2026-04-15T12:00:00Z");

  await openThread(adapters);

  expect(await screen.findByText(/Read .*Apr/)).toBeVisible();
});
