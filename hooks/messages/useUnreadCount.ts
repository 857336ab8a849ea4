import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import {
  countUnreadMessages,
  listConversations,
} from "@/services/database/queries/conversations";

export function useUnreadCount(): number {
  const { data } = useLocalQuery(["unreadCount"], (database) =>
    listConversations(database).reduce(
      (total, conversation) =>
        total + countUnreadMessages(database, conversation),
      0,
    ),
  );
  return data ?? 0;
}
