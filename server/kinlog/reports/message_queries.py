"""Loads the part of a conversation that a PDF prints."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import Session

from kinlog.conversations.reads import build_read_at_column
from kinlog.models.conversations import Conversation, Message, MessageType
from kinlog.reports.periods import Period
from kinlog.reports.schemas import ReportRequest


@dataclass(frozen=True)
class MessageEntry:
    conversation: Conversation
    message: Message
    # The entry's number in the whole conversation. None for a system event.
    transcript_number: int | None
    read_at: datetime | None


def list_requested_types(request: ReportRequest) -> list[MessageType]:
    message_types = [MessageType.TEXT, MessageType.FILE] if request.include_messages else []
    return [*message_types, MessageType.CALL_LOG] if request.include_calls else message_types


def build_period_condition(conversation: Conversation, period: Period) -> ColumnElement[bool]:
    return and_(
        Message.conversation_id == conversation.id,
        Message.sent_at >= period.start_time,
        Message.sent_at < period.end_time,
    )


def has_messages(
    session: Session, conversation: Conversation, period: Period, message_types: Collection[MessageType]
) -> bool:
    condition = exists().where(build_period_condition(conversation, period), Message.type.in_(message_types))
    return session.execute(select(condition)).scalar_one()


def count_numbered_entries(session: Session, conversation: Conversation, *conditions: ColumnElement[bool]) -> int:
    return session.execute(
        select(func.count()).where(
            Message.conversation_id == conversation.id, Message.type != MessageType.SYSTEM, *conditions
        )
    ).scalar_one()


def load_message_entries(session: Session, conversation: Conversation, period: Period) -> list[MessageEntry]:
    entries = []
    numbered_count = count_numbered_entries(session, conversation, Message.sent_at < period.start_time)
    for message, read_at in session.execute(
        select(Message, build_read_at_column(conversation))
        .where(build_period_condition(conversation, period))
        .order_by(Message.sequence_number)
    ):
        is_numbered = message.type is not MessageType.SYSTEM
        numbered_count += is_numbered
        entries.append(MessageEntry(conversation, message, numbered_count if is_numbered else None, read_at))
    return entries
