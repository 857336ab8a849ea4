import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { ConnectionState } from "@/components/messages/ConnectionBanner";
import { useActionMenu } from "@/context/ActionMenuContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { listInvites } from "@/services/api/generated";
import { listConversationSummaries } from "@/services/database/queries/conversations";
import type { InviteResponse } from "@/types/api";
import type { ConversationSummary } from "@/types/messages";

import { useConnectionState } from "./useConnectionState";

export const INVITES_QUERY_KEY = "invites";

type ConversationList = {
  conversationsQuery: UseQueryResult<ConversationSummary[]>;
  invitesQuery: UseQueryResult<InviteResponse[]>;
  connectionState: ConnectionState;
  handleAdd: () => void;
  handleInvite: () => void;
  handleEnterCode: () => void;
  handleConversationPress: (conversationId: string) => void;
  handleInvitePress: (invite: InviteResponse) => void;
};

export function useConversationList(): ConversationList {
  const { api } = useWorkspace();
  const navigation = useAppNavigation();
  const showActionMenu = useActionMenu();
  const connectionState = useConnectionState();
  const conversationsQuery = useLocalQuery(
    ["conversationSummaries"],
    listConversationSummaries,
  );
  const invitesQuery = useQuery({
    // A new conversation can be an accepted invite.
    queryKey: [INVITES_QUERY_KEY, conversationsQuery.data?.length],
    queryFn: async () => (await listInvites({ client: api.client })).data,
    enabled: connectionState === "connected" && conversationsQuery.isSuccess,
    placeholderData: keepPreviousData,
  });

  function handleInvite(): void {
    navigation.navigate("Invite");
  }

  function handleEnterCode(): void {
    navigation.navigate("AcceptInvite", { code: "" });
  }

  return {
    conversationsQuery,
    invitesQuery,
    connectionState,
    handleInvite,
    handleEnterCode,
    handleAdd: () =>
      showActionMenu("New conversation", [
        {
          label: "Invite a co-parent",
          icon: "account-plus-outline",
          onSelect: handleInvite,
        },
        {
          label: "Enter an invite code",
          icon: "form-textbox",
          onSelect: handleEnterCode,
        },
      ]),
    handleConversationPress: (conversationId) =>
      navigation.navigate("Thread", { conversationId }),
    handleInvitePress: (invite) =>
      navigation.navigate("InviteDetail", { invite }),
  };
}
