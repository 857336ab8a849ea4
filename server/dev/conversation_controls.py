"""A route with which a benchmark fills its own conversation faster than the socket can."""

from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from kinlog.conversations.chain import compute_chain_hash
from kinlog.conversations.reads import record_read
from kinlog.conversations.service import get_conversation
from kinlog.dependencies import CurrentTime, CurrentUser, DatabaseSession
from kinlog.models.conversations import Message, MessageType

router = APIRouter(prefix="/dev/conversations")


@router.post("/{id}/history")
def create_history(
    id: UUID, message_count: int, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> None:
    """Fill an empty conversation with one message an hour from alternating members, all of them read."""
    conversation = get_conversation(session, user.id, id, lock=True)
    for sequence_number in range(1, message_count + 1):
        sender = conversation.members[sequence_number % 2]
        message = Message(
            conversation_id=conversation.id,
            sequence_number=sequence_number,
            type=MessageType.TEXT,
            sender_id=sender.user_id,
            sender_name=sender.display_name,
            body=f"Pickup {sequence_number} is at 5 at the library.",
            sent_at=current_time - timedelta(hours=message_count - sequence_number),
        )
        message.chain_hash = conversation.last_chain_hash = compute_chain_hash(conversation.last_chain_hash, message)
        session.add(message)
    conversation.last_sequence_number = message_count
    for member_id in conversation.member_ids:
        record_read(session, conversation, member_id, conversation.last_sequence_number, current_time)
    session.commit()
