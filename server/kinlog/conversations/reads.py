"""First-read times. A read covers every earlier message, so one row serves a batch of messages."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, case, select
from sqlalchemy.orm import Session

from kinlog.core.errors import NotFoundError
from kinlog.models.conversations import Conversation, Message, MessageRead


def record_read(
    session: Session, conversation: Conversation, reader_id: UUID, sequence_number: int, current_time: datetime
) -> MessageRead | None:
    """Return the new row, or None if `sequence_number` was already read. `conversation` must be locked."""
    if sequence_number > conversation.last_sequence_number:
        raise NotFoundError(f"sequence_number exceeds last_sequence_number={conversation.last_sequence_number}")
    member = conversation.get_member(reader_id)
    if sequence_number <= member.last_read_sequence_number:
        return None
    member.last_read_sequence_number = sequence_number
    read = MessageRead(
        conversation_id=conversation.id, reader_id=reader_id, sequence_number=sequence_number, read_at=current_time
    )
    session.add(read)
    return read


def list_reads(
    session: Session, conversation: Conversation, reader_id: UUID, since: int, limit: int
) -> Sequence[MessageRead]:
    return session.scalars(
        select(MessageRead)
        .filter_by(conversation_id=conversation.id, reader_id=reader_id)
        .where(MessageRead.sequence_number > since)
        .order_by(MessageRead.sequence_number)
        .limit(limit)
    ).all()


def build_read_at_column(conversation: Conversation) -> ScalarSelect[datetime]:
    """Return a column for `select(Message, column)`: when the recipient first read the message, or NULL."""
    recipient_id = case(
        (Message.sender_id == conversation.owner_id, conversation.coparent_id), else_=conversation.owner_id
    )
    return (
        select(MessageRead.read_at)
        .where(
            MessageRead.conversation_id == conversation.id,
            MessageRead.reader_id == recipient_id,
            MessageRead.sequence_number >= Message.sequence_number,
        )
        .order_by(MessageRead.sequence_number)
        .limit(1)
        .scalar_subquery()
    )
