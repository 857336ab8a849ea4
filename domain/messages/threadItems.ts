import { isSameDay } from "date-fns";

import type { Message, PendingMessage } from "@/types/messages";

export type ThreadItem =
  | { kind: "message"; key: string; message: Message; isFirstOfDay: boolean }
  | { kind: "pending"; key: string; pending: PendingMessage };

export function buildThreadItems(
  messages: Message[],
  pendingMessages: PendingMessage[],
): ThreadItem[] {
  const messageItems = messages.map((message, index): ThreadItem => ({
    kind: "message",
    key: message.id,
    message,
    isFirstOfDay:
      index === 0 || !isSameDay(messages[index - 1].sentAt, message.sentAt),
  }));
  const pendingItems = pendingMessages.map((pending): ThreadItem => ({
    kind: "pending",
    key: pending.clientMessageId,
    pending,
  }));
  return [...messageItems, ...pendingItems];
}

/**
 * Returns the number of the peer's last message up to the item with `lastVisibleKey`, or 0.
 * Reporting an own message as read would only tell the peer when the thread was open.
 */
export function getSeenSequenceNumber(
  items: ThreadItem[],
  lastVisibleKey: string | undefined,
): number {
  const seenItems = items.slice(
    0,
    items.findIndex(({ key }) => key === lastVisibleKey) + 1,
  );
  const peerMessages = seenItems.flatMap((item) =>
    item.kind === "message" && !item.message.isOwn && item.message.isOnServer
      ? [item.message]
      : [],
  );
  return peerMessages.at(-1)?.sequenceNumber ?? 0;
}
