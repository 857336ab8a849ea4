import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useAdapters } from "@/context/AdaptersContext";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { buildInvitePath, buildInviteText } from "@/domain/messages/invites";
import { useLocalQuery } from "@/hooks/data/useLocalQuery";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { revokeInvite } from "@/services/api/generated";
import { listConversations } from "@/services/database/queries/conversations";
import { showErrorToast } from "@/services/toasts";
import type { InviteResponse } from "@/types/api";
import type { Conversation } from "@/types/messages";

import { INVITES_QUERY_KEY } from "./useConversationList";

type InviteDetail = {
  /** Set once the invite is accepted. */
  conversation: Conversation | undefined;
  isRevoking: boolean;
  handleShare: () => void;
  handleRevoke: () => void;
  handleOpenConversation: (conversationId: string) => void;
  handleBack: () => void;
};

export function useInviteDetail(invite: InviteResponse): InviteDetail {
  const { api } = useWorkspace();
  const { links, system } = useAdapters();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { data: conversations } = useLocalQuery(
    ["conversations"],
    listConversations,
  );
  const revocation = useMutation({
    mutationFn: () =>
      revokeInvite({ client: api.client, path: { id: invite.id } }),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: [INVITES_QUERY_KEY] }),
    onError: showErrorToast,
  });

  async function handleRevoke(): Promise<void> {
    const isConfirmed =
      invite.status === "expired" ||
      (await requestConfirmation({
        title: "Cancel this invite?",
        message:
          "Its code will stop working. You can make a new invite at any time.",
        confirmLabel: "Yes, cancel it",
        cancelLabel: "Keep invite",
        isDestructive: true,
      }));
    if (isConfirmed)
      revocation.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return {
    conversation: conversations?.find(
      ({ peerEmail, isReadOnly }) => peerEmail === invite.email && !isReadOnly,
    ),
    isRevoking: revocation.isPending,
    handleShare: () =>
      system
        .shareText(
          buildInviteText(
            invite,
            links.createUrl(buildInvitePath(invite.code)),
          ),
        )
        .catch(showErrorToast),
    handleRevoke,
    handleOpenConversation: (conversationId) =>
      navigation.replace("Thread", { conversationId }),
    handleBack: navigation.goBack,
  };
}
