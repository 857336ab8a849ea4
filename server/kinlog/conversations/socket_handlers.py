from datetime import timedelta

from kinlog.conversations import messages, reads, service
from kinlog.conversations.events import build_message_frame
from kinlog.conversations.files import get_uploaded_file
from kinlog.conversations.frames import MessageReadFrame, MessageReadRequestFrame, MessageSendFrame
from kinlog.models.conversations import Conversation
from kinlog.rate_limits.service import RateLimit, increment_counter
from kinlog.realtime.context import FrameContext, FrameHandlers
from kinlog.realtime.events import publish_frame
from kinlog.realtime.frames import Frame, PingFrame, PongFrame

MESSAGES_PER_USER = RateLimit("messages_per_user", max_count=120, window=timedelta(minutes=1))


def send_to_members(context: FrameContext, conversation: Conversation, frame: Frame) -> None:
    # The acknowledgement bypasses the event bus, so that sending works while Redis is down.
    context.send_reply(frame)
    publish_frame(context.runtime.event_bus, conversation.member_ids, frame, except_id=context.connection_id)


def handle_message_send(context: FrameContext, frame: MessageSendFrame) -> None:
    session, sender_id = context.session, context.user.id
    conversation = service.get_conversation(session, sender_id, frame.conversation_id, lock=True)
    # A resend is acknowledged even if the conversation was closed after the first attempt.
    message = messages.find_sent_message(session, conversation.id, sender_id, frame.client_message_id)
    if message is None:
        service.check_conversation_open(conversation)
        message_count = increment_counter(session, MESSAGES_PER_USER, sender_id, context.current_time)
        context.runtime.rate_limiter.check_count(MESSAGES_PER_USER, message_count)
        attachment = (
            get_uploaded_file(session, conversation.id, sender_id, frame.attachment_id) if frame.attachment_id else None
        )
        content = messages.UserContent(frame.client_message_id, frame.body, attachment)
        message = messages.append_message(session, conversation, sender_id, content, context.current_time)
    session.commit()
    send_to_members(context, conversation, build_message_frame(message))


def handle_message_read(context: FrameContext, frame: MessageReadRequestFrame) -> None:
    session, reader_id = context.session, context.user.id
    conversation = service.get_conversation(session, reader_id, frame.conversation_id, lock=True)
    read = reads.record_read(session, conversation, reader_id, frame.sequence_number, context.current_time)
    session.commit()
    if read:
        send_to_members(context, conversation, MessageReadFrame.model_validate(read))


def handle_ping(context: FrameContext, _frame: PingFrame) -> None:
    conversations = service.list_conversations(context.session, context.user.id)
    last_sequence_numbers = {conversation.id: conversation.last_sequence_number for conversation in conversations}
    context.send_reply(PongFrame(last_sequence_numbers=last_sequence_numbers))


FRAME_HANDLERS: FrameHandlers = {
    MessageSendFrame: handle_message_send,
    MessageReadRequestFrame: handle_message_read,
    PingFrame: handle_ping,
}
