import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useIsContentVisible } from "@/context/AppLockContext";
import { useHasCallScreen } from "@/context/CallContext";
import { useSocket } from "@/context/SocketContext";
import type { Conversation } from "@/types/messages";

/** Reports `sequenceNumber` as read, but only while the user can see the thread. */
export function useReadReceipt(
  { id: conversationId, lastReadSequenceNumber }: Conversation,
  sequenceNumber: number,
): void {
  const { socket, isConnected } = useSocket();
  const isFocused = useIsFocused();
  const isContentVisible = useIsContentVisible();
  const hasCallScreen = useHasCallScreen();
  const isDue =
    isConnected &&
    isFocused &&
    isContentVisible &&
    !hasCallScreen &&
    sequenceNumber > lastReadSequenceNumber;

  useEffect(() => {
    if (isDue)
      socket.sendFrame({
        type: "message.read",
        conversationId,
        sequenceNumber,
      });
  }, [socket, isDue, conversationId, sequenceNumber]);
}
