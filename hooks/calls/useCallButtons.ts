import { useState } from "react";

import { useAdapters } from "@/context/AdaptersContext";
import { useCallController, useIsInCall } from "@/context/CallContext";
import { useSocket } from "@/context/SocketContext";
import { useConversation } from "@/hooks/messages/useConversation";
import { findDeniedPermission } from "@/services/calls/permissions";
import type { CallPermission } from "@/services/device/calls/types";
import { showErrorToast } from "@/services/toasts";
import type { CallMode } from "@/types/api";

type CallButtonsModel = {
  isDisabled: boolean;
  deniedPermission: CallPermission | null;
  handleCall: (mode: CallMode) => void;
  handleOpenSettings: () => void;
  handleNoticeDismiss: () => void;
};

export function useCallButtons(conversationId: string): CallButtonsModel {
  const { calls, system } = useAdapters();
  const controller = useCallController();
  const isInCall = useIsInCall();
  const { isConnected } = useSocket();
  const { data: conversation } = useConversation(conversationId);
  const [deniedPermission, setDeniedPermission] =
    useState<CallPermission | null>(null);
  const areCallsAllowed =
    conversation?.isOpen &&
    conversation.areOwnCallsEnabled &&
    conversation.arePeerCallsEnabled;

  async function placeCall(mode: CallMode): Promise<void> {
    const permission = await findDeniedPermission(calls, mode);
    setDeniedPermission(permission);
    if (permission || !conversation) return;
    await controller.placeCall({
      callId: system.createId(),
      conversationId,
      peerName: conversation.peerName,
      mode,
    });
  }

  return {
    isDisabled: !areCallsAllowed || !isConnected || isInCall,
    deniedPermission,
    handleCall: (mode) => placeCall(mode).catch(showErrorToast),
    handleOpenSettings() {
      setDeniedPermission(null);
      system.openAppSettings().catch(showErrorToast);
    },
    handleNoticeDismiss: () => setDeniedPermission(null),
  };
}
