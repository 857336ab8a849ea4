import type {
  ConversationResponse,
  MemberResponse,
  MessageReadResponse,
  MessageResponse,
  MessageSendFrame,
} from "@/types/api";
import { randomUUID } from "node:crypto";

import type { InMemoryApi } from "./inMemoryApi";
import type { FakeSocketServer } from "./sockets";

const PAGE_SIZE = 500;

function buildMember(
  userId: string,
  displayName: string,
  email: string,
): MemberResponse {
  return {
    userId,
    displayName,
    email,
    callsEnabled: true,
    lastReadSequenceNumber: 0,
  };
}

/** Serves one conversation between `userId` and Daniel Reyes, and echoes the messages that the app sends. */
export class FakeConversation {
  readonly id = randomUUID();
  readonly user: MemberResponse;
  readonly peer = buildMember(
    randomUUID(),
    "Daniel Reyes",
    "daniel@example.com",
  );
  readonly messages: MessageResponse[] = [];
  closedByIds: string[] = [];
  isReadOnly = false;
  private readonly peerReads: MessageReadResponse[] = [];
  private readonly sockets: FakeSocketServer;

  constructor(
    { server, sockets }: { server: InMemoryApi; sockets: FakeSocketServer },
    userId: string,
  ) {
    this.sockets = sockets;
    this.user = buildMember(userId, "Maya Reyes", "maya@example.com");
    server.setHandler("GET /invites", () => []);
    server.setHandler("GET /conversations", () => [this.buildResponse()]);
    server.setHandler("GET /conversations/{id}/messages", ({ query }) => {
      const since = Number(query.get("since"));
      return {
        messages: this.messages.slice(since, since + PAGE_SIZE),
        hasMore: this.messages.length > since + PAGE_SIZE,
      };
    });
    server.setHandler("GET /conversations/{id}/reads", ({ query }) => ({
      reads: this.peerReads.filter(
        ({ sequenceNumber }) => sequenceNumber > Number(query.get("since")),
      ),
      hasMore: false,
    }));
    sockets.setHandler("message.send", (frame) => this.echoMessage(frame));
    sockets.setHandler("message.read", ({ sequenceNumber }) =>
      this.addRead(this.user, sequenceNumber),
    );
  }

  buildResponse(): ConversationResponse {
    return {
      id: this.id,
      ownerId: this.user.userId,
      coparentId: this.peer.userId,
      members: [{ ...this.user }, { ...this.peer }],
      closedByIds: this.closedByIds,
      isReadOnly: this.isReadOnly,
      lastSequenceNumber: this.messages.length,
      lastChainHash: this.messages.at(-1)?.chainHash ?? null,
      createdAt: "2026-01-01T00:00:00Z",
    };
  }

  /** Stores a message, by default a text from the peer, and pushes it to any open socket. */
  addMessage(
    fields: Partial<MessageResponse>,
    sender = this.peer,
  ): MessageResponse {
    const message: MessageResponse = {
      id: randomUUID(),
      conversationId: this.id,
      sequenceNumber: this.messages.length + 1,
      type: "text",
      senderId: sender.userId,
      senderName: sender.displayName,
      clientMessageId: null,
      body: "",
      attachment: null,
      systemEvent: null,
      callMode: null,
      callEndReason: null,
      callStartedAt: null,
      callDurationSeconds: null,
      sentAt: new Date().toISOString(),
      chainHash: randomUUID(),
      ...fields,
    };
    this.messages.push(message);
    this.sockets.pushFrame({ type: "message.new", message });
    return message;
  }

  addRead(
    reader: MemberResponse,
    sequenceNumber: number,
    readAt = new Date().toISOString(),
  ): void {
    const read = {
      conversationId: this.id,
      readerId: reader.userId,
      sequenceNumber,
      readAt,
    };
    reader.lastReadSequenceNumber = sequenceNumber;
    if (reader === this.peer) this.peerReads.push(read);
    this.sockets.pushFrame({ type: "message.read", ...read });
  }

  private echoMessage({ clientMessageId, body }: MessageSendFrame): void {
    const message = this.messages.find(
      (stored) => stored.clientMessageId === clientMessageId,
    );
    if (message) this.sockets.pushFrame({ type: "message.new", message });
    else this.addMessage({ clientMessageId, body }, this.user);
  }
}
