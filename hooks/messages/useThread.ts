import { useMutation } from "@tanstack/react-query";

import type { MenuAction } from "@/components/ActionMenuSheet";
import { useActionMenu } from "@/context/ActionMenuContext";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useCallMenuAction } from "@/hooks/calls/useCallMenuAction";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import {
  closeConversation,
  reopenConversation,
} from "@/services/api/generated";
import { storeConversation } from "@/services/messages/archive";
import { showErrorToast } from "@/services/toasts";
import type { Conversation } from "@/types/messages";

const CLOSE_CONFIRMATION = {
  title: "Close this conversation?",
  message:
    "Neither of you can send messages or call until you reopen it. You both keep the history, and it will show that you closed it.",
  confirmLabel: "Yes, close it",
  isDestructive: true,
};

type Thread = {
  isReopening: boolean;
  handleBack: () => void;
  handleMenuPress: () => void;
  handleTranscriptPress: () => void;
  handleReopen: () => void;
};

export function useThread({
  id,
  peerName,
  isOpen,
  isClosedByUser,
  isReadOnly,
}: Conversation): Thread {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const showActionMenu = useActionMenu();
  const requestConfirmation = useConfirmation();
  const callMenuAction = useCallMenuAction(id);
  const stateChange = useMutation({
    mutationFn: (isClosed: boolean) =>
      (isClosed ? closeConversation : reopenConversation)({
        client: workspace.api.client,
        path: { id },
      }),
    onSuccess: ({ data }) => storeConversation(workspace, data),
    onError: showErrorToast,
  });

  function handleTranscriptPress(): void {
    navigation.navigate("Transcript", { conversationId: id });
  }

  async function handleClose(): Promise<void> {
    if (await requestConfirmation(CLOSE_CONFIRMATION)) stateChange.mutate(true);
  }

  function handleMenuPress(): void {
    const actions: MenuAction[] = [
      {
        label: "Search messages",
        icon: "magnify",
        onSelect: () =>
          navigation.navigate("MessageSearch", { conversationId: id }),
      },
      {
        label: "Download transcript",
        icon: "file-download-outline",
        onSelect: handleTranscriptPress,
      },
    ];
    if (isOpen) actions.push(callMenuAction);
    if (!isClosedByUser && !isReadOnly)
      actions.push({
        label: "Close conversation",
        icon: "message-lock-outline",
        onSelect: handleClose,
      });
    showActionMenu(peerName, actions);
  }

  return {
    isReopening: stateChange.isPending,
    handleBack: navigation.goBack,
    handleMenuPress,
    handleTranscriptPress,
    handleReopen: () => stateChange.mutate(false),
  };
}
