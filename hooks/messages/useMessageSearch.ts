import type { UseQueryResult } from "@tanstack/react-query";
import { useDeferredValue, useState } from "react";

import { useWorkspace } from "@/context/WorkspaceContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { searchMessages } from "@/services/database/queries/messages";
import type { Message } from "@/types/messages";

const PAGE_SIZE = 50;

type MessageSearch = {
  searchText: string;
  query: UseQueryResult<Message[]>;
  handleSearchTextChange: (searchText: string) => void;
  handleEndReached: () => void;
  handleResultPress: (message: Message) => void;
  handleBack: () => void;
};

export function useMessageSearch(conversationId: string): MessageSearch {
  const { createId } = useWorkspace();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState("");
  const [limit, setLimit] = useState(PAGE_SIZE);
  const deferredText = useDeferredValue(searchText);
  const query = useLocalQuery(
    ["messageSearch", conversationId, deferredText, limit],
    (database) => searchMessages(database, conversationId, deferredText, limit),
  );

  return {
    searchText,
    query,
    handleSearchTextChange(text) {
      setSearchText(text);
      setLimit(PAGE_SIZE);
    },
    handleEndReached() {
      if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
    },
    handleResultPress: ({ id, sentAt, sequenceNumber }) =>
      navigation.popTo("Thread", {
        conversationId,
        searchResult: { id, sentAt, sequenceNumber, selectionId: createId() },
      }),
    handleBack: navigation.goBack,
  };
}
