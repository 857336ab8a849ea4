import type { MenuAction } from "@/components/ActionMenuSheet";
import { useActionMenu } from "@/context/ActionMenuContext";
import { useAdapters } from "@/context/AdaptersContext";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useSocket } from "@/context/SocketContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import { deletePendingMessage } from "@/services/messages/drafts";
import { buildMessageIncidentPrefill } from "@/services/messages/incidentPrefill";
import { showErrorToast } from "@/services/toasts";
import type { Message, PendingMessage } from "@/types/messages";

export type MessageActions = {
  handleMessagePress: (message: Message) => void;
  handleMessageLongPress: (message: Message) => void;
  handleFailedMessagePress: (pending: PendingMessage) => void;
};

export function useMessageActions(): MessageActions {
  const workspace = useWorkspace();
  const { system } = useAdapters();
  const { messageSender } = useSocket();
  const navigation = useAppNavigation();
  const showActionMenu = useActionMenu();
  const requestConfirmation = useConfirmation();

  function listTextActions(body: string): MenuAction[] {
    if (!body) return [];
    return [
      {
        label: "Copy or share text",
        icon: "content-copy",
        onSelect: () => system.shareText(body).catch(showErrorToast),
      },
    ];
  }

  async function openIncidentEditor(message: Message): Promise<void> {
    navigation.navigate("IncidentEditor", {
      prefill: await buildMessageIncidentPrefill(workspace, message),
    });
  }

  function showMessageMenu(message: Message): void {
    showActionMenu("Only you see what you do here", [
      {
        label: "Log as incident",
        icon: "notebook-plus-outline",
        onSelect: () => openIncidentEditor(message).catch(showErrorToast),
      },
      ...listTextActions(message.body),
    ]);
  }

  async function discardMessage(pending: PendingMessage): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Discard this message?",
      message: "It wasn't sent, and it will be removed from this phone.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) deletePendingMessage(workspace, pending);
  }

  return {
    handleMessagePress(message) {
      if (!message.attachment) return showMessageMenu(message);
      navigation.navigate("FileViewer", {
        files: [{ ...message.attachment, uploadedAt: message.sentAt }],
        initialIndex: 0,
      });
    },
    handleMessageLongPress: showMessageMenu,
    handleFailedMessagePress: (pending) =>
      showActionMenu("This message wasn't sent", [
        {
          label: "Try again",
          icon: "refresh",
          onSelect: () => messageSender.retryMessage(pending.clientMessageId),
        },
        ...listTextActions(pending.body),
        {
          label: "Discard message",
          icon: "trash-can-outline",
          onSelect: () => discardMessage(pending).catch(showErrorToast),
        },
      ]),
  };
}
