import {
  type RefObject,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import type { FlatList, ViewToken } from "react-native";

import { useWorkspace } from "@/context/WorkspaceContext";
import {
  getSeenSequenceNumber,
  type ThreadItem,
} from "@/domain/messages/threadItems";
import { findFirstUnreadMessage } from "@/services/database/queries/conversations";
import type { Conversation, MessageAnchor } from "@/types/messages";

import { useReadReceipt } from "./useReadReceipt";
import { type ThreadItems, useThreadItems } from "./useThreadItems";

// More than one, so that the button does not flash while the list scrolls to a new message.
const END_ITEM_COUNT = 3;
const SCROLL_DELAY_MS = 30;

type MessageList = {
  query: ThreadItems["query"];
  listRef: RefObject<FlatList<ThreadItem> | null>;
  /** As it was when the thread opened. */
  firstUnreadId: string | undefined;
  isNearEnd: boolean;
  handleShowEarlier: () => void;
  handleShowNewer: () => void;
  handleShowLatest: () => void;
  handleScroll: () => void;
  handleScrollFailure: () => void;
  handleViewableItemsChanged: (change: { viewableItems: ViewToken[] }) => void;
};

export function useMessageList(
  conversation: Conversation,
  searchResult: MessageAnchor | undefined,
): MessageList {
  const { database } = useWorkspace();
  const [firstUnreadMessage] = useState(() =>
    findFirstUnreadMessage(database, conversation),
  );
  const initialAnchor = searchResult ?? firstUnreadMessage;
  // Cleared once the list shows the anchor or has scrolled.
  const pendingAnchorIdRef = useRef(initialAnchor?.id);
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [newestVisibleKey, setNewestVisibleKey] = useState<string>();
  const [scrollFailureCount, setScrollFailureCount] = useState(0);
  const { query, loadEarlierPage, loadLaterPage, loadLatestPage } =
    useThreadItems(conversation.id, initialAnchor);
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
  >(({ viewableItems }) => {
    if (viewableItems.some(({ key }) => key === pendingAnchorIdRef.current))
      pendingAnchorIdRef.current = undefined;
    // The list starts at its newest row, and reporting that row would mark every earlier message read.
    if (!pendingAnchorIdRef.current && viewableItems.length > 0)
      setNewestVisibleKey(viewableItems[0].key);
  }, []);

  function handleScroll(): void {
    pendingAnchorIdRef.current = undefined;
  }

  function handleShowLatest(): void {
    pendingAnchorIdRef.current = undefined;
    if (hasLater) loadLatestPage();
    else listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return {
    query,
    listRef,
    firstUnreadId: firstUnreadMessage?.id,
    isNearEnd,
    handleShowEarlier: loadEarlierPage,
    handleShowNewer: loadLaterPage,
    handleShowLatest,
    handleScroll,
    handleScrollFailure: () => setScrollFailureCount((count) => count + 1),
    handleViewableItemsChanged,
  };
}
