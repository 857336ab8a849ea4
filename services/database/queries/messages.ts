import { and, asc, count, desc, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { DateRange } from "@/domain/dates";
import { normalizeSearchText } from "@/domain/search";
import type { Database } from "@/services/database/database";
import {
  conversations,
  messages,
  pendingMessages,
} from "@/services/database/schema/messages";
import type { Message, MessageAnchor, PendingMessage } from "@/types/messages";

import { buildTimestampCondition } from "./conditions";

/** Excludes call logs and system entries. */
export const IS_USER_MESSAGE = inArray(messages.type, ["text", "file"]);

export type ThreadRange = {
  /** The last of the earlier messages. With null, the range starts at the oldest message. */
  anchor: MessageAnchor | null;
  earlierCount: number;
  laterCount: number;
};

type ThreadPage = {
  earlierMessages: Message[];
  laterMessages: Message[];
  hasEarlier: boolean;
  hasLater: boolean;
};

// sentAt comes first because a restored server reuses the sequence numbers of messages that this device keeps.
function selectMessages(
  database: Database,
  conversationId: string,
  direction: typeof asc,
  limit: number,
  condition?: SQL,
): Message[] {
  return database
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), condition))
    .orderBy(direction(messages.sentAt), direction(messages.sequenceNumber))
    .limit(limit)
    .all();
}

export function findLastMessage(
  database: Database,
  conversationId: string,
): Message | null {
  return selectMessages(database, conversationId, desc, 1).at(0) ?? null;
}

/** Returns the messages of `range`, oldest first. */
export function readThreadPage(
  database: Database,
  conversationId: string,
  { anchor, earlierCount, laterCount }: ThreadRange,
): ThreadPage {
  const sortKey = sql`(${messages.sentAt}, ${messages.sequenceNumber})`;
  const anchorKey =
    anchor && sql`(${Date.parse(anchor.sentAt)}, ${anchor.sequenceNumber})`;
  const earlier = anchorKey
    ? selectMessages(
        database,
        conversationId,
        desc,
        earlierCount + 1,
        sql`${sortKey} <= ${anchorKey}`,
      )
    : [];
  const later = selectMessages(
    database,
    conversationId,
    asc,
    laterCount + 1,
    anchorKey ? sql`${sortKey} > ${anchorKey}` : undefined,
  );
  return {
    earlierMessages: earlier.slice(0, earlierCount).reverse(),
    laterMessages: later.slice(0, laterCount),
    hasEarlier: earlier.length > earlierCount,
    hasLater: later.length > laterCount,
  };
}

/** Returns the newest messages whose text or file name contains every word of `searchText`. */
export function searchMessages(
  database: Database,
  conversationId: string,
  searchText: string,
  limit: number,
): Message[] {
  const words = normalizeSearchText(searchText).split(" ").filter(Boolean);
  if (words.length === 0) return [];
  const conditions = words.map(
    (word) => sql`instr(${messages.searchText}, ${word}) > 0`,
  );
  return selectMessages(
    database,
    conversationId,
    desc,
    limit,
    and(...conditions),
  );
}

/** Counts the texts and files of every conversation. */
export function countMessages(
  database: Database,
  dateRange: DateRange,
): number {
  const [{ messageCount }] = database
    .select({ messageCount: count() })
    .from(messages)
    .where(
      and(
        // Naming the conversations lets SQLite use the message_sent_at index.
        inArray(
          messages.conversationId,
          database.select({ id: conversations.id }).from(conversations),
        ),
        buildTimestampCondition(messages.sentAt, dateRange),
        IS_USER_MESSAGE,
      ),
    )
    .all();
  return messageCount;
}

/** Oldest first. Without `conversationId`, it covers every conversation. */
export function listPendingMessages(
  database: Database,
  conversationId?: string,
): PendingMessage[] {
  return database
    .select()
    .from(pendingMessages)
    .where(
      conversationId
        ? eq(pendingMessages.conversationId, conversationId)
        : undefined,
    )
    .orderBy(asc(pendingMessages.queueIndex))
    .all();
}
