"""The call state machine: ringing, then active, then one of the final states."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinlog.auth.sessions import AuthenticatedUser
from kinlog.calls import outcomes
from kinlog.calls.frames import CallInviteFrame
from kinlog.conversations.messages import CallLog, append_message
from kinlog.conversations.service import check_conversation_open, get_conversation
from kinlog.core.errors import ConflictError, ErrorCode, NotFoundError
from kinlog.models.calls import Call, CallEndReason, CallState
from kinlog.models.conversations import Conversation, Message


def get_call(session: Session, user_id: UUID, call_id: UUID) -> Call:
    call = session.get(Call, call_id)
    if call is None or user_id not in call.user_ids:
        raise NotFoundError(f"call_id={call_id} not found")
    return call


def lock_call(session: Session, user_id: UUID, call_id: UUID) -> tuple[Conversation, Call]:
    call = get_call(session, user_id, call_id)
    conversation = get_conversation(session, user_id, call.conversation_id, lock=True)
    # Another transaction can change the call while this one waits for the lock.
    session.refresh(call)
    return conversation, call


def list_live_calls(session: Session, user_id: UUID | None = None) -> Sequence[Call]:
    statement = select(Call).where(Call.ended_at.is_(None)).order_by(Call.started_at)
    if user_id:
        statement = statement.where(or_(Call.caller_id == user_id, Call.callee_id == user_id))
    return session.scalars(statement.execution_options(populate_existing=True)).all()


def is_user_busy(session: Session, user_id: UUID) -> bool:
    return any(
        call.caller_id == user_id or call.state == CallState.ACTIVE for call in list_live_calls(session, user_id)
    )


def check_user_not_busy(session: Session, user_id: UUID) -> None:
    # The advisory lock stops two devices of one user from joining calls in two conversations concurrently.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(f"call:{user_id}", 0))))
    if is_user_busy(session, user_id):
        raise ConflictError(ErrorCode.CALL_IN_PROGRESS, f"user_id={user_id} is in another call")


def are_calls_allowed(conversation: Conversation) -> bool:
    return conversation.is_open and all(member.calls_enabled for member in conversation.members)


def check_call_session(call: Call, user: AuthenticatedUser) -> None:
    """Any device of the callee can act on a ringing call. Otherwise only the two devices in the call can."""
    is_ringing_for_user = call.state == CallState.RINGING and user.id == call.callee_id
    if not is_ringing_for_user and not call.has_session(user.session_id):
        raise ConflictError(ErrorCode.CALL_STATE_CONFLICT, f"call_id={call.id} belongs to another session")


def create_call(session: Session, caller: AuthenticatedUser, invite: CallInviteFrame, current_time: datetime) -> Call:
    conversation = get_conversation(session, caller.id, invite.conversation_id, lock=True)
    check_conversation_open(conversation)
    if not are_calls_allowed(conversation):
        raise ConflictError(ErrorCode.CALLS_DISABLED, f"conversation_id={conversation.id} has calls disabled")
    check_user_not_busy(session, caller.id)
    call = session.scalar(
        insert(Call)
        .values(
            id=invite.call_id,
            conversation_id=conversation.id,
            caller_id=caller.id,
            callee_id=conversation.get_other_member_id(caller.id),
            caller_session_id=caller.session_id,
            caller_seen_at=current_time,
            mode=invite.mode,
            state=CallState.RINGING,
            started_at=current_time,
        )
        .on_conflict_do_nothing()
        .returning(Call)
    )
    if call is None:
        raise ConflictError(
            ErrorCode.CALL_IN_PROGRESS,
            f"conversation_id={conversation.id} has a live call, or call_id={invite.call_id} is not unique",
        )
    return call


def accept_call(session: Session, call: Call, user: AuthenticatedUser, current_time: datetime) -> None:
    if user.id != call.callee_id:
        raise ConflictError(ErrorCode.CALL_STATE_CONFLICT, f"user_id={user.id} is not the callee of call_id={call.id}")
    if call.state == CallState.RINGING:
        check_user_not_busy(session, user.id)
        call.state = CallState.ACTIVE
        call.answered_at = current_time
        call.callee_session_id = user.session_id
    record_device_seen(call, user.session_id, current_time)


def record_device_seen(call: Call, session_id: UUID, current_time: datetime) -> None:
    if session_id == call.caller_session_id:
        call.caller_seen_at = current_time
    elif session_id == call.callee_session_id:
        call.callee_seen_at = current_time


def find_due_end_reason(conversation: Conversation, call: Call, current_time: datetime) -> CallEndReason | None:
    """Return why a live call must end without a `call.end` frame, or None while it may continue."""
    if timeout_reason := outcomes.find_timeout_reason(call, current_time):
        return timeout_reason
    if not are_calls_allowed(conversation):
        return CallEndReason.COMPLETED if call.answered_at else CallEndReason.CANCELLED
    return None


def end_call(
    session: Session, conversation: Conversation, call: Call, end_reason: CallEndReason, current_time: datetime
) -> Message:
    """End a live call and append its call log, in one transaction."""
    call.state = outcomes.FINAL_STATES[end_reason]
    call.end_reason = end_reason
    call.ended_at = current_time
    duration_seconds = outcomes.compute_duration_seconds(call, end_reason, current_time)
    call_log = CallLog(call.id, call.mode, end_reason, call.started_at, duration_seconds)
    return append_message(session, conversation, call.caller_id, call_log, current_time)
