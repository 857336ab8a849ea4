import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { AppErrorCode } from "@/services/api/errors";
import { timestamp } from "@/services/database/columns";
import type {
  CallEndReason,
  CallMode,
  ConversationFileResponse,
  MessageType,
  SystemEvent,
} from "@/types/api";
import type { ImportedFile } from "@/types/files";

export const conversations = sqliteTable("conversation", {
  id: text().primaryKey(),
  peerName: text().notNull(),
  peerEmail: text().notNull(),
  areOwnCallsEnabled: integer({ mode: "boolean" }).notNull(),
  arePeerCallsEnabled: integer({ mode: "boolean" }).notNull(),
  isClosedByUser: integer({ mode: "boolean" }).notNull(),
  isClosedByPeer: integer({ mode: "boolean" }).notNull(),
  isReadOnly: integer({ mode: "boolean" }).notNull(),
  /** The last message that the user has read, on any device. */
  lastReadSequenceNumber: integer().notNull(),
  createdAt: timestamp().notNull(),
  /** Every message up to this one is stored. */
  syncedSequenceNumber: integer().notNull().default(0),
  syncedChainHash: text(),
  /** Every read by the peer up to this message is stored. */
  syncedReadSequenceNumber: integer().notNull().default(0),
  draftBody: text().notNull().default(""),
  draftFile: text({ mode: "json" }).$type<ImportedFile>(),
});

export const messages = sqliteTable(
  "message",
  {
    id: text().primaryKey(),
    conversationId: text().notNull(),
    sequenceNumber: integer().notNull(),
    type: text().$type<MessageType>().notNull(),
    isOwn: integer({ mode: "boolean" }).notNull(),
    senderName: text().notNull(),
    body: text().notNull(),
    searchText: text().notNull(),
    attachment: text({ mode: "json" }).$type<ConversationFileResponse>(),
    systemEvent: text().$type<SystemEvent>(),
    callMode: text().$type<CallMode>(),
    callEndReason: text().$type<CallEndReason>(),
    callStartedAt: timestamp(),
    callDurationSeconds: integer(),
    sentAt: timestamp().notNull(),
    /** When the peer first read an own message. */
    readAt: timestamp(),
    /** False after the server was restored from a backup that lacks this message. */
    isOnServer: integer({ mode: "boolean" }).notNull().default(true),
  },
  (table) => [
    index("message_sequence_number").on(
      table.conversationId,
      table.sequenceNumber,
    ),
    index("message_sent_at").on(
      table.conversationId,
      table.sentAt,
      table.sequenceNumber,
    ),
  ],
);

/** Messages that the user has sent and the server has not acknowledged. */
export const pendingMessages = sqliteTable("pending_message", {
  queueIndex: integer().primaryKey({ autoIncrement: true }),
  clientMessageId: text().notNull(),
  conversationId: text().notNull(),
  body: text().notNull(),
  file: text({ mode: "json" }).$type<ImportedFile>(),
  /** The server's ID for `file`, once it is uploaded. */
  attachmentId: text(),
  errorCode: text().$type<AppErrorCode>(),
});
