from datetime import timedelta
from uuid import UUID

from kinlog.adapters.ice_policy import CallsUnavailableError
from kinlog.calls import frames, service
from kinlog.calls.address_filter import filter_signal
from kinlog.calls.outcomes import choose_end_reason
from kinlog.calls.termination import commit_call_end, lock_or_expire_call
from kinlog.conversations.service import get_conversation
from kinlog.core.errors import ConflictError, ErrorCode
from kinlog.core.schemas import ApiModel
from kinlog.models.accounts import User
from kinlog.models.calls import Call, CallEndReason, CallState
from kinlog.models.conversations import Conversation
from kinlog.rate_limits.service import RateLimit
from kinlog.realtime.context import FrameContext, FrameHandlers
from kinlog.realtime.events import publish_frame

CALL_TICK_SECONDS = 2
CALL_ATTEMPT_LIMITS = [
    RateLimit("call_attempts_per_quarter_hour", max_count=6, window=timedelta(minutes=15)),
    RateLimit("call_attempts_per_day", max_count=30, window=timedelta(days=1)),
]


class CallSocketHandler:
    """The call handlers of one socket. `call_id` is the call that this socket's device has placed or accepted."""

    def __init__(self) -> None:
        self.call_id: UUID | None = None
        self.frame_handlers: FrameHandlers = {
            frames.CallInviteFrame: self._handle_invite,
            frames.CallRingingFrame: handle_ringing,
            frames.CallAcceptFrame: self._handle_accept,
            frames.CallResumeFrame: self._handle_resume,
            frames.CallEndFrame: handle_end,
            frames.CallSignalFrame: handle_signal,
            frames.CallMediaFrame: relay_frame,
        }

    def handle_open(self, context: FrameContext) -> None:
        for call in service.list_live_calls(context.session, context.user.id):
            send_call_state(context, call)

    def handle_tick(self, context: FrameContext) -> None:
        """Record that the device still has a socket, and enforce the call's timeouts."""
        if self.call_id is None:
            return
        _, call = lock_call_for_device(context, self.call_id)
        if call.ended_at:
            self.call_id = None
        else:
            service.record_device_seen(call, context.user.session_id, context.current_time)
            context.session.commit()

    def handle_close(self, context: FrameContext) -> None:
        """Stop the ringing at once. An active call waits for SOCKET_TIMEOUT, because its media can still flow."""
        if self.call_id is None:
            return
        conversation, call = lock_call_for_device(context, self.call_id)
        if call.state == CallState.RINGING:
            commit_call_end(context.runtime, context.session, conversation, call, CallEndReason.CONNECTION_FAILED)

    def _handle_invite(self, context: FrameContext, frame: frames.CallInviteFrame) -> None:
        runtime, session, caller = context.runtime, context.session, context.user
        if not runtime.ice_policy.is_available:
            raise CallsUnavailableError
        conversation = get_conversation(session, caller.id, frame.conversation_id)
        for limit in CALL_ATTEMPT_LIMITS:
            runtime.rate_limiter.enforce_limit(session, limit, f"{caller.id}:{conversation.id}", context.current_time)
        for live_call in service.list_live_calls(session, caller.id):
            lock_or_expire_call(runtime, session, caller.id, live_call.id)
            session.commit()

        call = service.create_call(session, caller, frame, context.current_time)
        session.commit()
        self.call_id = call.id
        if invite_frame := build_invite_frame(context, call):
            publish_frame(runtime.event_bus, [call.callee_id], invite_frame)

    def _handle_accept(self, context: FrameContext, frame: frames.CallAcceptFrame) -> None:
        _, call = lock_call_for_device(context, frame.call_id)
        if call.ended_at:
            send_call_state(context, call)
            return
        service.accept_call(context.session, call, context.user, context.current_time)
        context.session.commit()
        self.call_id = call.id

        accept_frame = build_accept_frame(context, call)
        # The callee is first, so that it has the ICE configuration before the caller's offer arrives.
        context.send_reply(accept_frame)
        publish_to_peer(context, call, accept_frame)
        dismiss_frame = frames.CallDismissedFrame(call_id=call.id)
        publish_frame(context.runtime.event_bus, [call.callee_id], dismiss_frame, except_id=context.connection_id)

    def _handle_resume(self, context: FrameContext, frame: frames.CallResumeFrame) -> None:
        _, call = lock_or_expire_call(context.runtime, context.session, context.user.id, frame.call_id)
        if call.ended_at is None and call.has_session(context.user.session_id):
            service.record_device_seen(call, context.user.session_id, context.current_time)
            context.session.commit()
            self.call_id = call.id
            if call.state == CallState.ACTIVE:
                # The peer also needs new credentials before the offer of an ICE restart.
                publish_to_peer(context, call, build_accept_frame(context, call))
        send_call_state(context, call)


def handle_ringing(context: FrameContext, frame: frames.CallRingingFrame) -> None:
    _, call = service.lock_call(context.session, context.user.id, frame.call_id)
    if call.state != CallState.RINGING:
        send_call_state(context, call)
    elif call.callee_id == context.user.id:
        call.has_rung = True
        context.session.commit()


def handle_end(context: FrameContext, frame: frames.CallEndFrame) -> None:
    conversation, call = lock_call_for_device(context, frame.call_id)
    if call.ended_at is None:
        end_reason = choose_end_reason(call, context.user.id, frame.failure, context.current_time)
        commit_call_end(context.runtime, context.session, conversation, call, end_reason)


def handle_signal(context: FrameContext, frame: frames.CallSignalFrame) -> None:
    filtered_frame = filter_signal(frame) if context.runtime.ice_policy.is_relay_only else frame
    if filtered_frame:
        relay_frame(context, filtered_frame)


def relay_frame(context: FrameContext, frame: frames.CallSignalFrame | frames.CallMediaFrame) -> None:
    call = service.get_call(context.session, context.user.id, frame.call_id)
    if call.answered_at is None:
        raise ConflictError(ErrorCode.CALL_STATE_CONFLICT, f"call_id={call.id} is not accepted")
    service.check_call_session(call, context.user)
    # Frames that were in flight when the call ended are dropped without an error.
    if call.ended_at is None:
        publish_to_peer(context, call, frame)


def lock_call_for_device(context: FrameContext, call_id: UUID) -> tuple[Conversation, Call]:
    conversation, call = lock_or_expire_call(context.runtime, context.session, context.user.id, call_id)
    if call.ended_at is None:
        service.check_call_session(call, context.user)
    return conversation, call


def publish_to_peer(context: FrameContext, call: Call, frame: ApiModel) -> None:
    peer_session_id = call.callee_session_id if context.user.id == call.caller_id else call.caller_session_id
    publish_frame(context.runtime.event_bus, call.user_ids, frame, only_id=peer_session_id)


def build_invite_frame(context: FrameContext, call: Call) -> frames.CallInvitedFrame | None:
    """Return None for a busy callee, who then looks unreachable: "busy" would reveal a call with someone else."""
    if service.is_user_busy(context.session, call.callee_id):
        return None
    return frames.CallInvitedFrame(
        call_id=call.id,
        conversation_id=call.conversation_id,
        mode=call.mode,
        caller_name=context.session.get_one(User, call.caller_id).display_name,
    )


def build_accept_frame(context: FrameContext, call: Call) -> frames.CallAcceptedFrame:
    ice_configuration = context.runtime.ice_policy.create_configuration(call.id, context.current_time)
    return frames.CallAcceptedFrame(call_id=call.id, ice_configuration=ice_configuration)


def send_call_state(context: FrameContext, call: Call) -> None:
    """Send this socket the frame that brings its device up to date with `call`."""
    is_callee = call.callee_id == context.user.id
    if call.end_reason:
        context.send_reply(frames.CallEndedFrame(call_id=call.id, end_reason=call.end_reason))
    elif call.state == CallState.ACTIVE and call.has_session(context.user.session_id):
        context.send_reply(build_accept_frame(context, call))
    elif call.state == CallState.ACTIVE and is_callee:
        context.send_reply(frames.CallDismissedFrame(call_id=call.id))
    elif is_callee and (invite_frame := build_invite_frame(context, call)):
        context.send_reply(invite_frame)
