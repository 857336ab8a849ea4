import { createFakeWorkspace } from "@/dev/fakes/workspace";
import type { Database } from "@/services/database/database";
import { messages, pendingMessages } from "@/services/database/schema/messages";
import { pendingRecordings } from "@/services/database/schema/voice";
import { PENDING_RECORDING } from "@/test-utils/voiceRecords";

import { countLocalOnlyItems } from "./localOnlyItems";

let database: Database;

beforeEach(async () => {
  database = (await createFakeWorkspace()).database;
});

test("an unfinished voice log counts", () => {
  database.insert(pendingRecordings).values(PENDING_RECORDING).run();

  expect(countLocalOnlyItems(database)).toBe(1);
});

test("an unsent message counts", () => {
  database
    .insert(pendingMessages)
    .values({
      clientMessageId: "id",
      conversationId: "id",
      body: "Running late",
    })
    .run();

  expect(countLocalOnlyItems(database)).toBe(1);
});

test.each([
  [false, 1],
  [true, 0],
])("a message with isOnServer=%s counts as %d", (isOnServer, expectedCount) => {
  database
    .insert(messages)
    .values({
      id: "id",
      conversationId: "id",
      sequenceNumber: 1,
      type: "text",
      isOwn: false,
      senderName: "Daniel",
      body: "Running late",
      searchText: "running late",
      sentAt: "2027-01-08T17:00:00.000Z",
      isOnServer,
    })
    .run();

  expect(countLocalOnlyItems(database)).toBe(expectedCount);
});
