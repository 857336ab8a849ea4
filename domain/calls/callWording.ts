import { formatDuration } from "@/domain/formatting";
import type { CallEndReason, CallMode } from "@/types/api";

import type { CallPhase } from "./callPhase";

export type EndNotice = { title: string; message: string };

export const CALL_MODE_LABELS: Record<CallMode, string> = {
  voice: "Voice call",
  video: "Video call",
};

const OUTCOME_LABELS: Record<CallEndReason, string | null> = {
  completed: null,
  declined: "declined",
  cancelled: "cancelled",
  not_answered: "not answered",
  unreachable: "could not be reached",
  connection_failed: "could not connect",
  connection_lost: "connection lost",
};

/** What the call screen says after a call. It closes at once for a reason that has no notice. */
export const END_NOTICES: Partial<Record<CallEndReason, EndNotice>> = {
  declined: {
    title: "Call declined",
    message: "You can send a message instead.",
  },
  not_answered: {
    title: "No answer",
    message: "You can send a message instead.",
  },
  unreachable: {
    title: "Could not be reached",
    message:
      "Their phone didn't ring. They'll see your call in the conversation when they next open it.",
  },
  connection_failed: {
    title: "The call could not connect",
    message: "You can try again, or send a message.",
  },
  connection_lost: {
    title: "The connection was lost",
    message: "You can call again, or send a message.",
  },
};

const PHASE_LABELS = {
  incoming: "Incoming call",
  outgoing: "Calling…",
  connecting: "Connecting…",
  reconnecting: "Reconnecting…",
  ended: "Call ended",
};

export function describeCallPhase(
  phase: CallPhase,
  elapsedSeconds: number,
): string {
  return phase === "connected"
    ? formatDuration(elapsedSeconds)
    : PHASE_LABELS[phase];
}

function formatCallLength(durationSeconds: number): string {
  return durationSeconds < 60
    ? `${durationSeconds} sec`
    : `${Math.floor(durationSeconds / 60)} min`;
}

/** Returns the text of a call-log entry, such as "Video call, 12 min". */
export function describeCall(call: {
  mode: CallMode;
  endReason: CallEndReason;
  durationSeconds: number | null;
}): string {
  return [
    CALL_MODE_LABELS[call.mode],
    call.durationSeconds !== null && formatCallLength(call.durationSeconds),
    OUTCOME_LABELS[call.endReason],
  ]
    .filter(Boolean)
    .join(", ");
}
