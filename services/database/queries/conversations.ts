import { and, asc, count, eq, gt, inArray, or, type SQL } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { conversations, messages } from "@/services/database/schema/messages";
import type { CallEndReason } from "@/types/api";
import type {
  Conversation,
  ConversationSummary,
  Message,
} from "@/types/messages";

import {
  IS_USER_MESSAGE,
  findLastMessage,
  listPendingMessages,
} from "./messages";

const MISSED_CALL_REASONS: CallEndReason[] = [
  "not_answered",
  "cancelled",
  "unreachable",
];

function toConversation(row: typeof conversations.$inferSelect): Conversation {
  return {
    ...row,
    isOpen: !row.isClosedByUser && !row.isClosedByPeer && !row.isReadOnly,
  };
}

export function listConversations(database: Database): Conversation[] {
  return database
    .select()
    .from(conversations)
    .orderBy(asc(conversations.createdAt))
    .all()
    .map(toConversation);
}

export function getConversation(
  database: Database,
  conversationId: string,
): Conversation {
  const row = database
    .select()
    .from(conversations)
    .where(eq(conversations.id, conversationId))
    .get();
  if (!row) throw new Error(`conversationId=${conversationId} not found`);
  return toConversation(row);
}

/** Matches the peer's unread texts, files and missed calls. */
function buildUnreadCondition(conversation: Conversation): SQL | undefined {
  return and(
    eq(messages.conversationId, conversation.id),
    gt(messages.sequenceNumber, conversation.lastReadSequenceNumber),
    eq(messages.isOwn, false),
    eq(messages.isOnServer, true),
    or(IS_USER_MESSAGE, inArray(messages.callEndReason, MISSED_CALL_REASONS)),
  );
}

export function countUnreadMessages(
  database: Database,
  conversation: Conversation,
): number {
  const [{ unreadCount }] = database
    .select({ unreadCount: count() })
    .from(messages)
    .where(buildUnreadCondition(conversation))
    .all();
  return unreadCount;
}

export function findFirstUnreadMessage(
  database: Database,
  conversation: Conversation,
): Message | undefined {
  return database
    .select()
    .from(messages)
    .where(buildUnreadCondition(conversation))
    .orderBy(asc(messages.sequenceNumber))
    .limit(1)
    .get();
}

function getLastActivityTime({
  lastMessage,
  createdAt,
}: ConversationSummary): number {
  return Date.parse(lastMessage?.sentAt ?? createdAt);
}

/** The most recently active conversation is first. */
export function listConversationSummaries(
  database: Database,
): ConversationSummary[] {
  return listConversations(database)
    .map((conversation) => ({
      ...conversation,
      lastMessage: findLastMessage(database, conversation.id),
      unreadCount: countUnreadMessages(database, conversation),
      hasFailedMessage: listPendingMessages(database, conversation.id).some(
        ({ errorCode }) => errorCode,
      ),
    }))
    .sort(
      (first, second) =>
        getLastActivityTime(second) - getLastActivityTime(first),
    );
}
