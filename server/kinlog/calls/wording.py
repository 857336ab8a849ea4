"""The wording of a call-log entry in PDFs."""

from kinlog.models.calls import CallEndReason, CallMode

MODE_LABELS = {CallMode.VOICE: "Voice call", CallMode.VIDEO: "Video call"}
OUTCOME_LABELS = {
    CallEndReason.COMPLETED: "answered",
    CallEndReason.DECLINED: "declined",
    CallEndReason.CANCELLED: "cancelled before it was answered",
    CallEndReason.NOT_ANSWERED: "not answered",
    CallEndReason.UNREACHABLE: "could not be reached (the phone did not ring)",
    CallEndReason.CONNECTION_FAILED: "could not connect",
    CallEndReason.CONNECTION_LOST: "answered, then the connection was lost",
}


def describe_call(mode: CallMode, end_reason: CallEndReason, duration_seconds: int | None) -> str:
    parts = [MODE_LABELS[mode], OUTCOME_LABELS[end_reason]]
    if duration_seconds is not None:
        minutes, seconds = divmod(duration_seconds, 60)
        parts.append(f"{minutes} min {seconds} sec" if minutes else f"{seconds} sec")
    return ", ".join(parts)
