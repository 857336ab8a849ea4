import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FakeConversation } from "@/dev/fakes/conversation";
import { createDataUri, FakeFileStore } from "@/dev/fakes/files";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import { openThread } from "@/test-utils/messageScreens";
import {
  enterText,
  pressButton,
  pressControl,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

let adapters: ReturnType<typeof createFakeAdapters>;
let conversation: FakeConversation;

async function restartAndOpenThread() {
  await screen.unmountAsync();
  await openThread(adapters);
}

async function selectMenuAction(label: string) {
  await pressButton("More options");
  await pressButton(label);
}

beforeEach(() => {
  adapters = createFakeAdapters();
  conversation = new FakeConversation(adapters, TEST_SESSION.user.id);
});

test("the tab shows the unread count", async () => {
  conversation.addMessage({ body: "Stuck at work" });
  conversation.addMessage({ body: "Be there in 15" });

  await renderSignedInApp({ adapters });

  expect(await screen.findByRole("tab", { name: /2 unread/ })).toBeVisible();
});

test("a sent message appears in the thread as sent", async () => {
  await openThread(adapters);

  await enterText("Message", "Pickup is at 5");
  await pressButton("Send");

  expect(
    await screen.findByRole("button", { name: /^You: Pickup is at 5.*Sent$/ }),
  ).toBeVisible();
});

test("a double tap on Send sends one message", async () => {
  await openThread(adapters);
  await enterText("Message", "Pickup is at 5");
  const sendButton = screen.getByRole("button", { name: "Send" });

  await act(async () => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  expect(conversation.messages).toHaveLength(1);
});

test("a message over the length limit is rejected at the field", async () => {
  await openThread(adapters);

  await enterText("Message", "a".repeat(10_001));

  expect(screen.getByText("Use 10,000 characters or fewer.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("an upload shows its progress", async () => {
  jest
    .spyOn(FakeFileStore.prototype, "uploadFile")
    .mockImplementationOnce(
      (_path, { onProgress }) => new Promise(() => onProgress?.(0.62)),
    );
  adapters.media.pickDocuments = async () => [
    { uri: createDataUri("Swim at 4"), fileName: "schedule.txt" },
  ];
  await openThread(adapters);
  await pressButton("Attach a file");
  await pressButton("Choose a file");

  await pressButton("Send");

  expect(await screen.findByText("Sending… 62%")).toBeVisible();
});

test("a draft survives a restart", async () => {
  await openThread(adapters);
  await enterText("Message", "About the weekend");

  await restartAndOpenThread();

  expect(screen.getByLabelText("Message")).toHaveDisplayValue(
    "About the weekend",
  );
});

test("sign-out warns about a draft", async () => {
  await openThread(adapters);
  await enterText("Message", "About the weekend");
  await pressButton("Back");
  await pressControl("tab", "Home");
  await pressButton("Settings");

  await pressButton(/Sign out/);

  expect(await screen.findByText(/deletes 1 item that only/)).toBeOnTheScreen();
});

test("a rejected message can be sent again under the same ID", async () => {
  adapters.sockets.setHandler("message.send", ({ clientMessageId }) =>
    adapters.sockets.pushFrame({
      type: "error",
      code: "rate_limited",
      detail: "",
      clientMessageId,
      callId: null,
    }),
  );
  await openThread(adapters);
  await enterText("Message", "Pickup is at 5");
  await pressButton("Send");

  await pressButton(/Not sent/);
  await pressButton("Try again");

  const [firstFrame] = adapters.sockets.listReceivedFrames("message.send");
  await waitFor(() =>
    expect(adapters.sockets.listReceivedFrames("message.send")).toEqual([
      firstFrame,
      firstFrame,
    ]),
  );
});

test("the history is readable after an offline restart", async () => {
  conversation.addMessage({ body: "Stuck at work" });
  await openThread(adapters);
  await act(async () => adapters.system.setOnline(false));

  await restartAndOpenThread();

  expect(
    await screen.findByRole("button", { name: /^Daniel Reyes: Stuck at work/ }),
  ).toBeVisible();
});

test("sending is disabled under the offline banner", async () => {
  await openThread(adapters);
  await enterText("Message", "Pickup is at 5");

  await act(async () => adapters.system.setOnline(false));

  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("a call is shown with its outcome", async () => {
  conversation.addMessage({
    type: "call_log",
    callMode: "voice",
    callEndReason: "not_answered",
  });

  await openThread(adapters);

  expect(await screen.findByText(/^Voice call, not answered · /)).toBeVisible();
});

test("a call that started on an earlier day shows its date", async () => {
  conversation.addMessage({
    type: "call_log",
    callMode: "voice",
    callEndReason: "completed",
    callStartedAt: new Date(2026, 2, 31, 23, 55).toISOString(),
    sentAt: new Date(2026, 3, 1, 0, 10).toISOString(),
  });

  await openThread(adapters);

  expect(await screen.findByText(/^Voice call · .*Mar/)).toBeVisible();
});

test("a search result opens in the thread", async () => {
  conversation.addMessage(
    { body: "Her inhaler is in the bag" },
    conversation.user,
  );
  for (let index = 0; index < 120; index++)
    conversation.addMessage({ body: "OK" }, conversation.user);
  await openThread(adapters);

  await selectMenuAction("Search messages");
  fireEvent.changeText(
    await screen.findByPlaceholderText("Search messages"),
    "inhaler",
  );
  await pressButton(/Her inhaler/);

  expect(
    await screen.findByRole("button", { name: /^You: Her inhaler/ }),
  ).toBeVisible();
});

test("logging a message as an incident prefills its text", async () => {
  conversation.addMessage({ body: "Stuck at work" });
  await openThread(adapters);

  await pressButton(/^Daniel Reyes: Stuck at work/);
  await pressButton("Log as incident");

  expect(
    await screen.findByDisplayValue(
      /Message from Daniel Reyes:\s“Stuck at work”/,
    ),
  ).toBeVisible();
});

test("a conversation that the co-parent closes has neither a composer nor a reopen button", async () => {
  await openThread(adapters);

  conversation.closedByIds = [conversation.peer.userId];
  await act(async () =>
    conversation.addMessage({ type: "system", systemEvent: "closed" }),
  );

  expect(await screen.findByText(/Only they can reopen it/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /^(Send|Reopen)/ })).toBeNull();
});

test("closing a conversation offers to reopen it", async () => {
  adapters.server.setHandler("POST /conversations/{id}/close", () => ({
    ...conversation.buildResponse(),
    closedByIds: [TEST_SESSION.user.id],
  }));
  await openThread(adapters);

  await selectMenuAction("Close conversation");
  await pressButton("Yes, close it");

  expect(
    await screen.findByRole("button", { name: "Reopen conversation" }),
  ).toBeVisible();
});

test("a read-only conversation says that the user keeps it", async () => {
  conversation.isReadOnly = true;

  await openThread(adapters);

  expect(screen.getByText(/You keep your copy/)).toBeVisible();
});
