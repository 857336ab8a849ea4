import { isSameDay } from "date-fns";

import type { Message, PendingMessage } from "@/types/messages";

export type ThreadItem =
  | { kind: "message"; key: string; message: Message; isFirstOfDay: boolean }
  | { kind: "pending"; key: string; pending: PendingMessage };

/** Both parameters are oldest first. The result is newest first, for an inverted list. */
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
  return [...messageItems, ...pendingItems].reverse();
}

/**
 * Returns the number of the peer's last message up to the item with `newestVisibleKey`, or 0.
 * Reporting an own message as read would only tell the peer when the thread was open.
 */
export function getSeenSequenceNumber(
  items: ThreadItem[],
  newestVisibleKey: string | undefined,
): number {
  const visibleIndex = items.findIndex(({ key }) => key === newestVisibleKey);
  if (visibleIndex === -1) return 0;
  for (const item of items.slice(visibleIndex)) {
    if (
      item.kind === "message" &&
      !item.message.isOwn &&
      item.message.isOnServer
    )
      return item.message.sequenceNumber;
  }
  return 0;
}
