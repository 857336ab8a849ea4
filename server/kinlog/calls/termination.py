"""Commits the end of a call and then publishes it, for socket handlers and the periodic task."""

from uuid import UUID

from sqlalchemy.orm import Session

from kinlog.calls import service
from kinlog.calls.frames import CallEndedFrame
from kinlog.conversations.events import publish_message
from kinlog.conversations.tasks import UNREAD_EMAIL_TASK
from kinlog.models.calls import Call, CallEndReason
from kinlog.models.conversations import Conversation
from kinlog.realtime.events import publish_frame
from kinlog.runtime import Runtime


def commit_call_end(
    runtime: Runtime, session: Session, conversation: Conversation, call: Call, end_reason: CallEndReason
) -> None:
    message = service.end_call(session, conversation, call, end_reason, runtime.clock.get_current_time())
    session.commit()
    publish_frame(runtime.event_bus, call.user_ids, CallEndedFrame(call_id=call.id, end_reason=end_reason))
    publish_message(runtime.event_bus, conversation, message)
    if not call.has_rung and end_reason in (CallEndReason.UNREACHABLE, CallEndReason.CANCELLED):
        runtime.job_queue.enqueue_task(UNREAD_EMAIL_TASK.name, call.callee_id)


def lock_or_expire_call(runtime: Runtime, session: Session, user_id: UUID, call_id: UUID) -> tuple[Conversation, Call]:
    """Return a call that is either live and locked, or ended. A call that is due to end is ended first."""
    conversation, call = service.lock_call(session, user_id, call_id)
    if call.ended_at is None and (
        end_reason := service.find_due_end_reason(conversation, call, runtime.clock.get_current_time())
    ):
        commit_call_end(runtime, session, conversation, call, end_reason)
    return conversation, call
