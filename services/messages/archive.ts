/** Writes the server's conversations, messages and reads to the local database. */
import {
  and,
  eq,
  gt,
  isNull,
  lt,
  lte,
  notInArray,
  type SQL,
} from "drizzle-orm";

import { normalizeSearchText } from "@/domain/search";
import type { Database } from "@/services/database/database";
import { getConversation } from "@/services/database/queries/conversations";
import { listPendingMessages } from "@/services/database/queries/messages";
import { conversations, messages } from "@/services/database/schema/messages";
import type { Workspace } from "@/services/workspace";
import type {
  ConversationResponse,
  MemberResponse,
  MessageReadResponse,
  MessageResponse,
} from "@/types/api";

import { deletePendingMessage } from "./drafts";

function updateConversation(
  database: Database,
  conversationId: string,
  fields: Partial<typeof conversations.$inferInsert>,
): void {
  database
    .update(conversations)
    .set(fields)
    .where(eq(conversations.id, conversationId))
    .run();
}

export function splitMembers(
  { members: [first, second] }: ConversationResponse,
  userId: string,
): { user: MemberResponse; peer: MemberResponse } {
  return first.userId === userId
    ? { user: first, peer: second }
    : { user: second, peer: first };
}

export function storeConversation(
  { database, databaseChanges, userId }: Workspace,
  conversation: ConversationResponse,
): void {
  const { user, peer } = splitMembers(conversation, userId);
  const fields = {
    peerName: peer.displayName || peer.email,
    peerEmail: peer.email,
    areOwnCallsEnabled: user.callsEnabled,
    arePeerCallsEnabled: peer.callsEnabled,
    isClosedByUser: conversation.closedByIds.includes(user.userId),
    isClosedByPeer: conversation.closedByIds.includes(peer.userId),
    isReadOnly: conversation.isReadOnly,
    lastReadSequenceNumber: user.lastReadSequenceNumber,
    createdAt: conversation.createdAt,
  };
  database
    .insert(conversations)
    .values({ id: conversation.id, ...fields })
    .onConflictDoUpdate({ target: conversations.id, set: fields })
    .run();
  databaseChanges.emit("remote");
}

/** A conversation that a restored server lacks stays readable. */
export function markOtherConversationsReadOnly(
  { database, databaseChanges }: Workspace,
  serverConversationIds: string[],
): void {
  const changedRows = database
    .update(conversations)
    .set({ isReadOnly: true })
    .where(notInArray(conversations.id, serverConversationIds))
    .returning({ id: conversations.id })
    .all();
  if (changedRows.length > 0) databaseChanges.emit("remote");
}

/** `page` must continue its conversation from `syncedSequenceNumber` without a gap. */
export function storeMessages(
  workspace: Workspace,
  page: MessageResponse[],
): void {
  const lastMessage = page.at(-1);
  if (!lastMessage) return;
  const { conversationId } = lastMessage;
  const rows = page.map((message) => ({
    ...message,
    isOwn: message.senderId === workspace.userId,
    searchText: normalizeSearchText(
      `${message.body} ${message.attachment?.fileName ?? ""}`,
    ),
  }));
  workspace.database.transaction((transaction) => {
    transaction
      .insert(messages)
      .values(rows)
      .onConflictDoUpdate({ target: messages.id, set: { isOnServer: true } })
      .run();
    updateConversation(transaction, conversationId, {
      syncedSequenceNumber: lastMessage.sequenceNumber,
      syncedChainHash: lastMessage.chainHash,
    });
  });
  acknowledgeMessages(workspace, page);
  workspace.databaseChanges.emit("remote");
}

/** Deletes the pending copy of each of `storedMessages` that the user sent. */
export function acknowledgeMessages(
  workspace: Workspace,
  storedMessages: MessageResponse[],
): void {
  const ownMessages = storedMessages.filter(
    ({ senderId }) => senderId === workspace.userId,
  );
  for (const pending of listPendingMessages(workspace.database)) {
    if (
      ownMessages.some(
        ({ clientMessageId }) => clientMessageId === pending.clientMessageId,
      )
    )
      deletePendingMessage(workspace, pending);
  }
}

/** Restarts the fetch from 0 and deletes nothing. Fetching a message again sets its `isOnServer`. */
export function resetConversationCursors(
  { database, databaseChanges }: Workspace,
  conversationId: string,
): void {
  database.transaction((transaction) => {
    transaction
      .update(messages)
      .set({ isOnServer: false })
      .where(eq(messages.conversationId, conversationId))
      .run();
    updateConversation(transaction, conversationId, {
      syncedSequenceNumber: 0,
      syncedChainHash: null,
      syncedReadSequenceNumber: 0,
    });
  });
  databaseChanges.emit("remote");
}

function buildReadCondition(
  read: MessageReadResponse,
  previousSequenceNumber: number,
): SQL | undefined {
  return and(
    eq(messages.conversationId, read.conversationId),
    gt(messages.sequenceNumber, previousSequenceNumber),
    lte(messages.sequenceNumber, read.sequenceNumber),
    eq(messages.isOwn, true),
    eq(messages.isOnServer, true),
  );
}

/** `reads` are the peer's, and continue from `syncedReadSequenceNumber` without a gap. */
export function storeFetchedReads(
  { database, databaseChanges }: Workspace,
  conversationId: string,
  reads: MessageReadResponse[],
): void {
  database.transaction((transaction) => {
    let { syncedReadSequenceNumber } = getConversation(
      transaction,
      conversationId,
    );
    for (const read of reads) {
      transaction
        .update(messages)
        .set({ readAt: read.readAt })
        .where(buildReadCondition(read, syncedReadSequenceNumber))
        .run();
      syncedReadSequenceNumber = read.sequenceNumber;
    }
    updateConversation(transaction, conversationId, {
      syncedReadSequenceNumber,
    });
  });
  databaseChanges.emit("remote");
}

/** An earlier frame may have been lost, so this leaves the cursor for the next fetch to correct the times. */
export function storeLiveRead(
  { database, databaseChanges, userId }: Workspace,
  read: MessageReadResponse,
): void {
  if (read.readerId === userId) {
    database
      .update(conversations)
      .set({ lastReadSequenceNumber: read.sequenceNumber })
      .where(
        and(
          eq(conversations.id, read.conversationId),
          lt(conversations.lastReadSequenceNumber, read.sequenceNumber),
        ),
      )
      .run();
  } else {
    const { syncedReadSequenceNumber } = getConversation(
      database,
      read.conversationId,
    );
    database
      .update(messages)
      .set({ readAt: read.readAt })
      .where(
        and(
          buildReadCondition(read, syncedReadSequenceNumber),
          isNull(messages.readAt),
        ),
      )
      .run();
  }
  databaseChanges.emit("remote");
}
