import { useSyncExternalStore } from "react";

import { useSocket } from "@/context/SocketContext";
import { getErrorCodeMessage } from "@/services/api/errorMessages";
import type { PendingMessage } from "@/types/messages";

export function usePendingCaption({ file, errorCode }: PendingMessage): string {
  const { messageSender } = useSocket();
  const uploadedFraction = useSyncExternalStore(
    messageSender.progressChanges.subscribe,
    () => file && messageSender.uploadProgress[file.id],
  );
  if (errorCode)
    return `Not sent. ${getErrorCodeMessage(errorCode)} Tap for options.`;
  return uploadedFraction
    ? `Sending… ${Math.floor(uploadedFraction * 100)}%`
    : "Sending…";
}
