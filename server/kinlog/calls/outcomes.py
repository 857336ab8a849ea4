"""The rules that decide what the call log says."""

from datetime import datetime, timedelta
from uuid import UUID

from kinlog.models.calls import Call, CallEndReason, CallState

RING_TIMEOUT = timedelta(seconds=45)
# An open app confirms that it rings well within this time.
DELIVERY_TIMEOUT = timedelta(seconds=10)
# How long a device can be without a socket, which covers a network change or a server restart.
SOCKET_TIMEOUT = timedelta(seconds=30)
# The app stops connecting before this time, so a later report cannot deny that the call took place.
CONNECTION_TIMEOUT = timedelta(seconds=40)

FINAL_STATES = {
    CallEndReason.COMPLETED: CallState.ENDED,
    CallEndReason.DECLINED: CallState.MISSED,
    CallEndReason.CANCELLED: CallState.MISSED,
    CallEndReason.NOT_ANSWERED: CallState.MISSED,
    CallEndReason.UNREACHABLE: CallState.MISSED,
    CallEndReason.CONNECTION_FAILED: CallState.FAILED,
    CallEndReason.CONNECTION_LOST: CallState.FAILED,
}


def choose_end_reason(
    call: Call, user_id: UUID, failure: CallEndReason | None, current_time: datetime
) -> CallEndReason:
    """Return the outcome of a live call that `user_id` ends, reporting `failure`."""
    if call.answered_at:
        if failure == CallEndReason.CONNECTION_FAILED and current_time - call.answered_at > CONNECTION_TIMEOUT:
            return CallEndReason.CONNECTION_LOST
        return failure or CallEndReason.COMPLETED
    if failure:
        return CallEndReason.CONNECTION_FAILED
    if user_id == call.callee_id:
        return CallEndReason.DECLINED
    if not call.has_rung and current_time - call.started_at >= DELIVERY_TIMEOUT:
        return CallEndReason.UNREACHABLE
    return CallEndReason.CANCELLED


def find_timeout_reason(call: Call, current_time: datetime) -> CallEndReason | None:
    if current_time - call.earliest_seen_at >= SOCKET_TIMEOUT:
        return CallEndReason.CONNECTION_LOST if call.answered_at else CallEndReason.CONNECTION_FAILED
    if call.answered_at is None and current_time - call.started_at >= RING_TIMEOUT:
        return CallEndReason.NOT_ANSWERED if call.has_rung else CallEndReason.UNREACHABLE
    return None


def compute_duration_seconds(call: Call, end_reason: CallEndReason, current_time: datetime) -> int | None:
    if call.answered_at is None or end_reason == CallEndReason.CONNECTION_FAILED:
        return None
    # The wait for a device that never reconnected is not part of the call.
    connected_until = call.earliest_seen_at if end_reason == CallEndReason.CONNECTION_LOST else current_time
    return max(0, int((connected_until - call.answered_at).total_seconds()))
