import { isSameDay } from "date-fns";

import { describeCall } from "@/domain/calls/callWording";
import { formatDate, formatFileSize } from "@/domain/formatting";
import type { SystemEvent } from "@/types/api";
import type { Conversation, Message } from "@/types/messages";

const SYSTEM_EVENT_PHRASES: Record<SystemEvent, string> = {
  closed: "closed the conversation",
  reopened: "reopened the conversation",
  calls_disabled: "turned calls off",
  calls_enabled: "turned calls on",
};

export function getSenderLabel({ isOwn, senderName }: Message): string {
  return isOwn ? "You" : senderName;
}

/** A call is logged when it ends, and is shown with the time at which it started. */
export function getDisplayedTime({ callStartedAt, sentAt }: Message): string {
  return callStartedAt ?? sentAt;
}

/** Adds the date when it differs from that of `sentAt`, which the thread's day heading shows. */
export function formatThreadTime(time: string, sentAt: string): string {
  return formatDate(time, isSameDay(time, sentAt) ? "time" : "dateTime");
}

/** Returns the text of a message of any type. */
export function describeMessage(message: Message): string {
  const { systemEvent, callMode, callEndReason, callDurationSeconds } = message;
  if (systemEvent)
    return `${getSenderLabel(message)} ${SYSTEM_EVENT_PHRASES[systemEvent]}`;
  if (callMode && callEndReason)
    return describeCall({
      mode: callMode,
      endReason: callEndReason,
      durationSeconds: callDurationSeconds,
    });
  return message.body || (message.attachment?.fileName ?? "");
}

function describeDelivery({
  isOwn,
  isOnServer,
  sentAt,
  readAt,
}: Message): string | null {
  if (!isOnServer) return "Only on this phone";
  if (!isOwn) return null;
  return readAt ? `Read ${formatThreadTime(readAt, sentAt)}` : "Sent";
}

/** Returns the line under a bubble, such as "5:01 PM · Read 5:22 PM". */
export function buildMessageCaption(message: Message): string {
  const fileSize =
    message.attachment && formatFileSize(message.attachment.sizeBytes);
  return [
    formatDate(message.sentAt, "time"),
    fileSize,
    describeDelivery(message),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function describeClosure({
  peerName,
  isReadOnly,
  isClosedByUser,
  isClosedByPeer,
}: Conversation): string {
  if (isReadOnly)
    return "This conversation has ended. You keep your copy, and can still download the transcript.";
  if (isClosedByUser && isClosedByPeer)
    return "You have both closed this conversation. It continues once you both reopen it.";
  return isClosedByUser
    ? "You closed this conversation. Neither of you can send messages or call."
    : `${peerName} closed this conversation. Only they can reopen it.`;
}

export function describeCallRestriction({
  peerName,
  areOwnCallsEnabled,
  arePeerCallsEnabled,
}: Conversation): string | null {
  if (!areOwnCallsEnabled)
    return "Calls are turned off. You can turn them on in the menu.";
  return arePeerCallsEnabled ? null : `Calls are turned off by ${peerName}.`;
}
