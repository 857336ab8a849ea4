import {
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import type { FlatList, ViewToken } from "react-native";

import {
  getSeenSequenceNumber,
  type ThreadItem,
} from "@/domain/messages/threadItems";
import type { Conversation, MessageAnchor } from "@/types/messages";

import { useReadReceipt } from "./useReadReceipt";
import { type ThreadItems, useThreadItems } from "./useThreadItems";

// More than one, so that the button does not flash while the list scrolls to a new message.
const END_ITEM_COUNT = 3;
const SCROLL_DELAY_MS = 30;
const MAX_SCROLL_ATTEMPT_COUNT = 20;

type MessageList = {
  query: ThreadItems["query"];
  listRef: RefObject<FlatList<ThreadItem> | null>;
  isNearEnd: boolean;
  handleShowEarlier: () => void;
  handleShowNewer: () => void;
  handleShowLatest: () => void;
  handleScrollFailure: () => void;
  handleViewableItemsChanged: (change: { viewableItems: ViewToken[] }) => void;
};

export function useMessageList(
  conversation: Conversation,
  initialAnchor: MessageAnchor | undefined,
): MessageList {
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [newestVisibleKey, setNewestVisibleKey] = useState<string>();
  const [scrollFailureCount, setScrollFailureCount] = useState(0);
  const { query, loadEarlierPage, loadLaterPage, loadLatestPage } =
    useThreadItems(conversation, initialAnchor);
  const {
    items = [],
    listKey,
    laterItemCount = 0,
    hasLater,
  } = query.data ?? {};
  const isNearEnd =
    !hasLater &&
    items.findIndex(({ key }) => key === newestVisibleKey) < END_ITEM_COUNT;

  useReadReceipt(conversation, getSeenSequenceNumber(items, newestVisibleKey));

  const scrollToAnchor = useEffectEvent(() => {
    if (laterItemCount > 0 && laterItemCount < items.length)
      listRef.current?.scrollToIndex({
        index: laterItemCount,
        viewPosition: 0.8,
        animated: false,
      });
  });

  // Scrolling fails until the list has measured the anchor's row.
  useEffect(() => {
    const timer = setTimeout(() => scrollToAnchor(), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [listKey, scrollFailureCount]);

  // FlatList requires the same function for its whole life.
  const handleViewableItemsChanged = useCallback<
    MessageList["handleViewableItemsChanged"]
  >(
    ({ viewableItems }) =>
      setNewestVisibleKey((key) => viewableItems.at(0)?.key ?? key),
    [],
  );

  return {
    query,
    listRef,
    isNearEnd,
    handleShowEarlier: loadEarlierPage,
    handleShowNewer: loadLaterPage,
    handleShowLatest: () =>
      hasLater
        ? loadLatestPage()
        : listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    handleScrollFailure: () =>
      setScrollFailureCount((count) =>
        Math.min(count + 1, MAX_SCROLL_ATTEMPT_COUNT),
      ),
    handleViewableItemsChanged,
  };
}
