import { FakeConversation } from "@/dev/fakes/conversation";
import { InMemoryApi } from "@/dev/fakes/inMemoryApi";
import { FakeSocketServer } from "@/dev/fakes/sockets";
import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { storeConversation, storeMessages } from "@/services/messages/archive";
import type { MessageResponse } from "@/types/api";

import { countMessages, readThreadPage, searchMessages } from "./messages";

async function createThread(messageFields: Partial<MessageResponse>[]) {
  const workspace = await createFakeWorkspace();
  const conversation = new FakeConversation(
    { server: new InMemoryApi(), sockets: new FakeSocketServer() },
    workspace.userId,
  );
  const messages = messageFields.map((fields) =>
    conversation.addMessage(fields),
  );
  storeConversation(workspace, conversation.buildResponse());
  storeMessages(workspace, messages);
  return {
    database: workspace.database,
    conversationId: conversation.id,
    messages,
  };
}

test("a page around an anchor orders messages of one millisecond by sequence number", async () => {
  const { database, conversationId, messages } = await createThread(
    [..."abcde"].map((body) => ({ body, sentAt: "2027-01-08T17:00:00Z" })),
  );

  const page = readThreadPage(database, conversationId, {
    anchor: messages[2],
    earlierCount: 2,
    laterCount: 2,
  });

  expect(page).toMatchObject({
    earlierMessages: [{ body: "b" }, { body: "c" }],
    laterMessages: [{ body: "d" }, { body: "e" }],
    hasEarlier: true,
    hasLater: false,
  });
});

test.each([
  ["CAFE zoe", ["Zoë is at the café"]],
  ["%", ["50% each"]],
  ["zoe each", []],
  [" ", []],
])("searching for %j finds %j", async (searchText, expectedBodies) => {
  const { database, conversationId } = await createThread([
    { body: "Zoë is at the café" },
    { body: "50% each" },
  ]);

  expect(
    searchMessages(database, conversationId, searchText, 10).map(
      ({ body }) => body,
    ),
  ).toEqual(expectedBodies);
});

test("search matches a file name", async () => {
  const attachment = {
    id: "file",
    fileName: "Swim schedule.pdf",
    mime: "application/pdf",
    sizeBytes: 1,
    sha256: "",
  };
  const { database, conversationId } = await createThread([
    { type: "file", attachment },
  ]);

  expect(searchMessages(database, conversationId, "swim", 10)).toHaveLength(1);
});

test("the message count excludes calls, system entries and the day after the range", async () => {
  const startTime = new Date(2027, 0, 4).toISOString();
  const endTime = new Date(2027, 0, 11).toISOString();
  const { database } = await createThread([
    { sentAt: startTime },
    { sentAt: startTime, type: "call_log" },
    { sentAt: startTime, type: "system" },
    { sentAt: endTime },
  ]);

  expect(
    countMessages(database, { from: "2027-01-04", to: "2027-01-10" }),
  ).toBe(1);
});
