import type { MenuAction } from "@/components/ActionMenuSheet";
import { useConfirmation } from "@/context/ConfirmationContext";
import { useWorkspace } from "@/context/WorkspaceContext";
import { useConversation } from "@/hooks/messages/useConversation";
import { updateCallSetting } from "@/services/api/generated";
import { showErrorToast } from "@/services/toasts";

const TURN_OFF_CONFIRMATION = {
  title: "Turn off calls?",
  message:
    "Neither of you can call until you turn them back on. The conversation will show that you turned calls off. Messages still work.",
  confirmLabel: "Turn off",
};

/** Returns the thread's menu action that turns calls off or on. The new setting arrives through the socket. */
export function useCallMenuAction(conversationId: string): MenuAction {
  const { api } = useWorkspace();
  const requestConfirmation = useConfirmation();
  const areCallsEnabled =
    useConversation(conversationId).data?.areOwnCallsEnabled ?? true;

  async function toggleCalls(): Promise<void> {
    if (areCallsEnabled && !(await requestConfirmation(TURN_OFF_CONFIRMATION)))
      return;
    await updateCallSetting({
      client: api.client,
      path: { id: conversationId },
      body: { callsEnabled: !areCallsEnabled },
    });
  }

  return {
    label: areCallsEnabled ? "Turn off calls" : "Turn on calls",
    icon: areCallsEnabled ? "phone-off-outline" : "phone-outline",
    onSelect: () => toggleCalls().catch(showErrorToast),
  };
}
