import type { UseQueryResult } from "@tanstack/react-query";

import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { getConversation } from "@/services/database/queries/conversations";
import type { Conversation } from "@/types/messages";

export function useConversation(
  conversationId: string,
): UseQueryResult<Conversation> {
  return useLocalQuery(["conversation", conversationId], (database) =>
    getConversation(database, conversationId),
  );
}
