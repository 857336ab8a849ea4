import { useEffect } from "react";

import { useSocket } from "@/context/SocketContext";
import { useIsScreenVisible } from "@/hooks/navigation/useIsScreenVisible";
import type { Conversation } from "@/types/messages";

/** Reports `sequenceNumber` as read, but only while the user can see the thread. */
export function useReadReceipt(
  { id: conversationId, lastReadSequenceNumber }: Conversation,
  sequenceNumber: number,
): void {
  const { socket, isConnected } = useSocket();
  const isScreenVisible = useIsScreenVisible();
  const isDue =
    isConnected && isScreenVisible && sequenceNumber > lastReadSequenceNumber;

  useEffect(() => {
    if (isDue)
      socket.sendFrame({
        type: "message.read",
        conversationId,
        sequenceNumber,
      });
  }, [socket, isDue, conversationId, sequenceNumber]);
}
