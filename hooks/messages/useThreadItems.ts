import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useWorkspace } from "@/context/WorkspaceContext";
import {
  buildThreadItems,
  type ThreadItem,
} from "@/domain/messages/threadItems";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import {
  findLastMessage,
  listPendingMessages,
  readThreadPage,
  type ThreadRange,
} from "@/services/database/queries/messages";
import type { MessageAnchor } from "@/types/messages";

const PAGE_SIZE = 50;

type LoadedThread = {
  items: ThreadItem[];
  /** Changes when the list must start again at a new anchor. */
  listKey: number;
  /** The number of items after the anchor, which is also the anchor's index. */
  laterItemCount: number;
  hasEarlier: boolean;
  hasLater: boolean;
};

export type ThreadItems = {
  query: UseQueryResult<LoadedThread>;
  loadEarlierPage: () => void;
  loadLaterPage: () => void;
  loadLatestPage: () => void;
};

function createRange(anchor: MessageAnchor | null): ThreadRange {
  return { anchor, earlierCount: PAGE_SIZE, laterCount: PAGE_SIZE };
}

/** Loads a page on each side of one message, so that opening a thread costs the same at any length. */
export function useThreadItems(
  conversationId: string,
  initialAnchor: MessageAnchor | undefined,
): ThreadItems {
  const { database } = useWorkspace();
  const [listKey, setListKey] = useState(0);
  const [range, setRange] = useState(() =>
    createRange(initialAnchor ?? findLastMessage(database, conversationId)),
  );
  const query = useLocalQuery(
    ["thread", conversationId, range, listKey],
    () => {
      const { earlierMessages, laterMessages, hasEarlier, hasLater } =
        readThreadPage(database, conversationId, range);
      const pendingMessages = hasLater
        ? []
        : listPendingMessages(database, conversationId);
      return {
        items: buildThreadItems(
          [...earlierMessages, ...laterMessages],
          pendingMessages,
        ),
        listKey,
        laterItemCount: laterMessages.length + pendingMessages.length,
        hasEarlier,
        hasLater,
      };
    },
  );

  return {
    query,
    loadEarlierPage() {
      if (query.data?.hasEarlier)
        setRange((current) => ({
          ...current,
          earlierCount: current.earlierCount + PAGE_SIZE,
        }));
    },
    loadLaterPage: () =>
      setRange((current) => ({
        ...current,
        laterCount: (query.data?.laterItemCount ?? 0) + PAGE_SIZE,
      })),
    loadLatestPage() {
      setRange(createRange(findLastMessage(database, conversationId)));
      setListKey(listKey + 1);
    },
  };
}
