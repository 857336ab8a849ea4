import { FakeConversation } from "@/dev/fakes/conversation";
import { createDataUri } from "@/dev/fakes/files";
import { InMemoryApi } from "@/dev/fakes/inMemoryApi";
import { FakeSocketServer } from "@/dev/fakes/sockets";
import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { AppError } from "@/services/api/errors";
import { SocketClient } from "@/services/api/socketClient";
import {
  countUnreadMessages,
  getConversation,
} from "@/services/database/queries/conversations";
import {
  listPendingMessages,
  readThreadPage,
} from "@/services/database/queries/messages";
import { importFile } from "@/services/files/importFile";
import type { Workspace } from "@/services/workspace";
import type { ImportedFile } from "@/types/files";

import { MessageReceiver } from "./messageReceiver";
import { MessageSender } from "./messageSender";

const FIRST_READ_AT = "2027-01-08T17:00:00.000Z";
const SECOND_READ_AT = "2027-01-08T18:00:00.000Z";
const UPLOAD_ROUTE = "POST /conversations/{id}/files";

let server: InMemoryApi;
let sockets: FakeSocketServer;
let workspace: Workspace;
let conversation: FakeConversation;
let socket: SocketClient;
let sender: MessageSender;

/** Lets frames, fetches and one retry complete. */
function advanceTime() {
  return jest.advanceTimersByTimeAsync(5000);
}

async function startClient() {
  socket = new SocketClient(sockets, workspace.api);
  sender = new MessageSender(workspace, socket);
  new MessageReceiver(workspace, socket).start();
  sender.start();
  socket.start();
  await advanceTime();
}

async function runWhileDisconnected(changeServer: () => void) {
  sockets.dropConnections();
  changeServer();
  await advanceTime();
}

function dropNextFrame() {
  jest.spyOn(sockets, "pushFrame").mockImplementationOnce(() => {});
}

async function receiveMessages(...bodies: string[]) {
  for (const body of bodies) conversation.addMessage({ body });
  await advanceTime();
}

async function sendMessage(body: string, file: ImportedFile | null = null) {
  sender.sendDraft(conversation.id, { body, file });
  await advanceTime();
}

function rejectSends() {
  sockets.setHandler("message.send", ({ clientMessageId }) =>
    sockets.pushFrame({
      type: "error",
      code: "rate_limited",
      detail: "",
      clientMessageId,
      callId: null,
    }),
  );
}

function importTextFile() {
  return importFile(workspace, {
    uri: createDataUri("Swim at 4"),
    fileName: "schedule.txt",
  });
}

function listStoredMessages() {
  return readThreadPage(workspace.database, conversation.id, {
    anchor: null,
    earlierCount: 0,
    laterCount: 5000,
  }).laterMessages;
}

function listStoredBodies() {
  return listStoredMessages().map(({ body }) => body);
}

function getUnreadCount() {
  return countUnreadMessages(
    workspace.database,
    getConversation(workspace.database, conversation.id),
  );
}

beforeEach(async () => {
  server = new InMemoryApi();
  sockets = new FakeSocketServer();
  workspace = await createFakeWorkspace(server);
  conversation = new FakeConversation({ server, sockets }, workspace.userId);
  jest.useFakeTimers();
  await startClient();
});

afterEach(() => {
  socket.stop();
  jest.useRealTimers();
});

describe("receiving", () => {
  test("a message in sequence is stored without a request", async () => {
    const handleRequest = jest.spyOn(server, "handleRequest");

    await receiveMessages("a");

    expect(listStoredBodies()).toEqual(["a"]);
    expect(handleRequest).not.toHaveBeenCalled();
  });

  test("twenty messages from a disconnect arrive in order although the first fetch times out", async () => {
    const bodies = Array.from({ length: 20 }, (_, index) => `Message ${index}`);
    jest
      .spyOn(server, "handleRequest")
      .mockRejectedValueOnce(new AppError("network_error", "timeout"));

    await runWhileDisconnected(() =>
      bodies.forEach((body) => conversation.addMessage({ body })),
    );

    expect(listStoredBodies()).toEqual(bodies);
  });

  test("a history of several pages is fetched completely", async () => {
    await runWhileDisconnected(() => {
      for (let index = 0; index < 1001; index++)
        conversation.addMessage({ body: "a" });
    });

    expect(listStoredMessages()).toHaveLength(1001);
  });

  test("a gap in the sequence numbers is filled", async () => {
    dropNextFrame();

    await receiveMessages("a", "b");

    expect(listStoredBodies()).toEqual(["a", "b"]);
  });

  test.each(["resync", "pong"] as const)(
    "a lost frame is recovered after %s",
    async (type) => {
      dropNextFrame();
      await receiveMessages("a");

      sockets.pushFrame({
        type,
        lastSequenceNumbers: { [conversation.id]: 1 },
      });
      await advanceTime();

      expect(listStoredBodies()).toEqual(["a"]);
    },
  );

  test("a message that arrives during a fetch is stored", async () => {
    server.setHandler("GET /conversations", () => {
      const response = [conversation.buildResponse()];
      if (conversation.messages.length === 0)
        conversation.addMessage({ body: "a" });
      return response;
    });

    sockets.pushFrame({ type: "resync" });
    await advanceTime();

    expect(listStoredBodies()).toEqual(["a"]);
  });

  test("after a server restore, its lost and its new messages are both kept", async () => {
    await receiveMessages("in the backup", "lost");

    await runWhileDisconnected(() => {
      conversation.messages.pop();
      conversation.addMessage({ body: "new" });
    });

    expect(
      listStoredMessages().map(({ body, isOnServer }) => [body, isOnServer]),
    ).toEqual([
      ["in the backup", true],
      ["lost", false],
      ["new", true],
    ]);
  });

  test("a conversation that the server lacks becomes read-only", async () => {
    await runWhileDisconnected(() =>
      server.setHandler("GET /conversations", () => []),
    );

    expect(
      getConversation(workspace.database, conversation.id).isReadOnly,
    ).toBe(true);
  });
});

describe("reads", () => {
  test("a reconnect corrects the read time of a lost frame", async () => {
    await sendMessage("a");
    await sendMessage("b");
    dropNextFrame();
    conversation.addRead(conversation.peer, 1, FIRST_READ_AT);
    conversation.addRead(conversation.peer, 2, SECOND_READ_AT);
    await advanceTime();

    await runWhileDisconnected(() => {});

    expect(listStoredMessages().map(({ readAt }) => readAt)).toEqual([
      FIRST_READ_AT,
      SECOND_READ_AT,
    ]);
  });

  test("a read on another device lowers the unread count", async () => {
    await receiveMessages("a", "b", "c");

    conversation.addRead(conversation.user, 2);
    await advanceTime();

    expect(getUnreadCount()).toBe(1);
  });

  test.each([
    [{ type: "system", systemEvent: "closed" }, 0],
    [{ type: "call_log", callEndReason: "completed" }, 0],
    [{ type: "call_log", callEndReason: "unreachable" }, 1],
  ] as const)("%j counts as %d unread", async (fields, expectedCount) => {
    conversation.addMessage(fields);
    await advanceTime();

    expect(getUnreadCount()).toBe(expectedCount);
  });
});

describe("sending", () => {
  test("a lost acknowledgement causes a resend and one message", async () => {
    dropNextFrame();
    await sendMessage("a");

    await runWhileDisconnected(() => {});

    expect(sockets.listReceivedFrames("message.send")).toHaveLength(2);
    expect(listStoredBodies()).toEqual(["a"]);
    expect(listPendingMessages(workspace.database)).toEqual([]);
  });

  test("pending messages are sent in order after a restart", async () => {
    socket.stop();
    await sendMessage("a");
    await sendMessage("b");

    await startClient();

    expect(listStoredBodies()).toEqual(["a", "b"]);
  });

  test("a rejected message keeps its text and the error code", async () => {
    rejectSends();

    await sendMessage("a");

    expect(listPendingMessages(workspace.database)).toMatchObject([
      { body: "a", errorCode: "rate_limited" },
    ]);
  });

  test("a rejected message is not resent by a reconnect", async () => {
    rejectSends();
    await sendMessage("a");

    await runWhileDisconnected(() => {});

    expect(sockets.listReceivedFrames("message.send")).toHaveLength(1);
  });

  test("a file is sent by the ID of the server's copy", async () => {
    server.setHandler(UPLOAD_ROUTE, () => ({ id: "server-file" }));

    await sendMessage("", await importTextFile());

    expect(sockets.listReceivedFrames("message.send")).toMatchObject([
      { attachmentId: "server-file" },
    ]);
  });

  test("the picked file is deleted after the acknowledgement", async () => {
    server.setHandler(UPLOAD_ROUTE, () => ({ id: "server-file" }));
    const file = await importTextFile();

    await sendMessage("", file);

    expect(await workspace.files.findUri(file.localPath)).toBeNull();
  });

  test("a text does not wait for an earlier upload", async () => {
    server.setHandler(UPLOAD_ROUTE, () => new Promise(() => {}));
    await sendMessage("a", await importTextFile());

    await sendMessage("b");

    expect(listStoredBodies()).toEqual(["b"]);
  });

  test("a failed upload keeps its text and the error code", async () => {
    server.setHandler(UPLOAD_ROUTE, () =>
      Promise.reject(new AppError("file_unreadable", "")),
    );

    await sendMessage("a", await importTextFile());

    expect(listPendingMessages(workspace.database)).toMatchObject([
      { body: "a", errorCode: "file_unreadable" },
    ]);
  });
});
