"""Appends and reads messages. `append_message` is the only function that writes one."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.orm import Session

from kinlog.conversations.chain import compute_chain_hash
from kinlog.models.accounts import User
from kinlog.models.calls import CallEndReason, CallMode
from kinlog.models.conversations import Conversation, ConversationFile, Message, MessageType, SystemEvent

# These run for every message, so they are built once and executed on the connection, without the ORM's overhead.
SELECT_DISPLAY_NAME = select(User.display_name).filter_by(id=bindparam("user_id"))
SELECT_SENT_MESSAGE_ID = select(Message.id).filter_by(
    conversation_id=bindparam("conversation_id"),
    sender_id=bindparam("sender_id"),
    client_message_id=bindparam("client_message_id"),
)
INSERT_MESSAGE = insert(Message)
UPDATE_CONVERSATION = update(Conversation).filter_by(id=bindparam("conversation_id"))


@dataclass(frozen=True)
class UserContent:
    client_message_id: UUID
    body: str
    attachment: ConversationFile | None = None


@dataclass(frozen=True)
class CallLog:
    call_id: UUID
    mode: CallMode
    end_reason: CallEndReason
    started_at: datetime
    duration_seconds: int | None = None


MessageContent = UserContent | CallLog | SystemEvent


def build_message(content: MessageContent) -> Message:
    match content:
        case UserContent():
            return Message(
                type=MessageType.FILE if content.attachment else MessageType.TEXT,
                client_message_id=content.client_message_id,
                body=content.body,
                attachment=content.attachment,
                attachment_id=content.attachment.id if content.attachment else None,
            )
        case CallLog():
            return Message(
                type=MessageType.CALL_LOG,
                body="",
                call_id=content.call_id,
                call_mode=content.mode,
                call_end_reason=content.end_reason,
                call_started_at=content.started_at,
                call_duration_seconds=content.duration_seconds,
            )
        case SystemEvent():
            return Message(type=MessageType.SYSTEM, body="", system_event=content)


def append_message(
    session: Session, conversation: Conversation, sender_id: UUID, content: MessageContent, current_time: datetime
) -> Message:
    """Append to a `conversation` that was loaded with `lock=True`. The caller checks that it is open."""
    message = build_message(content)
    message.id = uuid4()
    message.conversation_id = conversation.id
    message.sequence_number = conversation.last_sequence_number + 1
    message.sender_id = sender_id
    message.sender_name = session.connection().scalars(SELECT_DISPLAY_NAME, {"user_id": sender_id}).one()
    # current_time was read before the lock, possibly on another host, and time order must equal sequence order.
    message.sent_at = max(current_time, conversation.last_sent_at or current_time)
    message.chain_hash = compute_chain_hash(conversation.last_chain_hash, message)
    write_message(session, conversation, message)
    return message


def write_message(session: Session, conversation: Conversation, message: Message) -> None:
    message_values = {column.key: getattr(message, column.key) for column in Message.__table__.columns}
    conversation_values = {
        "last_sequence_number": message.sequence_number,
        "last_chain_hash": message.chain_hash,
        "last_sent_at": message.sent_at,
    }
    # The attachment's row must exist before the message refers to it.
    session.flush()
    session.connection().execute(INSERT_MESSAGE, message_values)
    session.connection().execute(UPDATE_CONVERSATION, {"conversation_id": conversation.id, **conversation_values})
    session.expire(conversation, list(conversation_values))


def find_sent_message(
    session: Session, conversation_id: UUID, sender_id: UUID, client_message_id: UUID
) -> Message | None:
    parameters = {"conversation_id": conversation_id, "sender_id": sender_id, "client_message_id": client_message_id}
    message_id = session.connection().scalar(SELECT_SENT_MESSAGE_ID, parameters)
    return session.get_one(Message, message_id) if message_id else None


def list_messages(session: Session, conversation: Conversation, since: int, limit: int) -> Sequence[Message]:
    return session.scalars(
        select(Message)
        .where(Message.conversation_id == conversation.id, Message.sequence_number > since)
        .order_by(Message.sequence_number)
        .limit(limit)
    ).all()
