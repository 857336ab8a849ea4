import type { FlashListRef, ViewToken } from "@shopify/flash-list";
import { type RefObject, useRef, useState } from "react";

import {
  getSeenSequenceNumber,
  type ThreadItem,
} from "@/domain/messages/threadItems";
import type { Conversation, MessageAnchor } from "@/types/messages";

import { useReadReceipt } from "./useReadReceipt";
import { type ThreadItems, useThreadItems } from "./useThreadItems";

// More than one, so that the button does not flash while the list scrolls to a new message.
const END_ITEM_COUNT = 3;

type MessageList = {
  query: ThreadItems["query"];
  listRef: RefObject<FlashListRef<ThreadItem> | null>;
  isNearEnd: boolean;
  handleStartReached: () => void;
  handleEndReached: () => void;
  handleShowLatest: () => void;
  handleViewableItemsChanged: (change: {
    viewableItems: ViewToken<ThreadItem>[];
  }) => void;
};

export function useMessageList(
  conversation: Conversation,
  initialAnchor: MessageAnchor | undefined,
): MessageList {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const [lastVisibleKey, setLastVisibleKey] = useState<string>();
  const { query, loadEarlierPage, loadLaterPage, loadLatestPage } =
    useThreadItems(conversation, initialAnchor);
  const items = query.data?.items ?? [];
  const isNearEnd =
    !query.data?.hasLater &&
    !items.slice(0, -END_ITEM_COUNT).some(({ key }) => key === lastVisibleKey);

  useReadReceipt(conversation, getSeenSequenceNumber(items, lastVisibleKey));

  return {
    query,
    listRef,
    isNearEnd,
    handleStartReached: loadEarlierPage,
    handleEndReached: loadLaterPage,
    handleShowLatest: () =>
      isNearEnd
        ? listRef.current?.scrollToEnd({ animated: false })
        : loadLatestPage(),
    handleViewableItemsChanged: ({ viewableItems }) =>
      setLastVisibleKey((key) => viewableItems.at(-1)?.key ?? key),
  };
}
