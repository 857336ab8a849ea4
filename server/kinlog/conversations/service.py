"""Membership, and the rules for creating, closing and reopening a conversation."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, bindparam, or_, select
from sqlalchemy.orm import Session

from kinlog.core.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from kinlog.models.accounts import User
from kinlog.models.conversations import Conversation, ConversationMember, SystemEvent

MAX_OPEN_CONVERSATION_COUNT = 3


def build_membership_condition(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return or_(Conversation.owner_id == user_id, Conversation.coparent_id == user_id)


# Statements that run for every message are built once, because building one costs as much as executing it.
SELECT_CONVERSATION = select(Conversation).where(
    Conversation.id == bindparam("conversation_id"), build_membership_condition(bindparam("user_id"))
)
# The row lock makes sequence_number order equal commit order, so a fetch by `since` cannot skip a message.
LOCK_CONVERSATION = SELECT_CONVERSATION.with_for_update(key_share=True).execution_options(populate_existing=True)


def list_conversations(session: Session, user_id: UUID) -> Sequence[Conversation]:
    return session.scalars(
        select(Conversation).where(build_membership_condition(user_id)).order_by(Conversation.created_at)
    ).all()


def get_conversation(session: Session, user_id: UUID, conversation_id: UUID, *, lock: bool = False) -> Conversation:
    """Return a conversation of `user_id`. Every write to a conversation needs `lock`."""
    statement = LOCK_CONVERSATION if lock else SELECT_CONVERSATION
    conversation = session.scalar(statement, {"conversation_id": conversation_id, "user_id": user_id})
    if conversation is None:
        raise NotFoundError(f"conversation_id={conversation_id} not found")
    return conversation


def check_conversation_open(conversation: Conversation) -> None:
    if not conversation.is_open:
        raise ConflictError(ErrorCode.CONVERSATION_CLOSED, f"conversation_id={conversation.id} is closed or read-only")


def lock_users(session: Session, user_ids: list[UUID]) -> None:
    """Serialize the changes that add an open conversation to any of `user_ids`. The order prevents a deadlock."""
    session.execute(select(User.id).where(User.id.in_(user_ids)).order_by(User.id).with_for_update(key_share=True))


def check_conversation_limit(session: Session, user_ids: list[UUID]) -> None:
    for user_id in user_ids:
        open_count = sum(conversation.is_open for conversation in list_conversations(session, user_id))
        if open_count >= MAX_OPEN_CONVERSATION_COUNT:
            raise ConflictError(
                ErrorCode.CONVERSATION_LIMIT, f"a member has max_count={MAX_OPEN_CONVERSATION_COUNT} open conversations"
            )


def check_pair_available(session: Session, owner_id: UUID, coparent_id: UUID) -> None:
    if any(coparent_id in conversation.member_ids for conversation in list_conversations(session, owner_id)):
        raise ConflictError(ErrorCode.CONVERSATION_EXISTS, "the two users already have a conversation")
    check_conversation_limit(session, [owner_id, coparent_id])


def build_member(user: User, email: str) -> ConversationMember:
    return ConversationMember(user_id=user.id, email=email, initial_display_name=user.display_name)


def create_conversation(
    session: Session, owner: ConversationMember, coparent: ConversationMember, current_time: datetime
) -> Conversation:
    conversation = Conversation(
        owner_id=owner.user_id, coparent_id=coparent.user_id, members=[owner, coparent], created_at=current_time
    )
    session.add(conversation)
    session.flush()
    return conversation


def close_conversation(conversation: Conversation, user_id: UUID) -> SystemEvent | None:
    """Return the event to record, or None if nothing changed."""
    if user_id in conversation.closed_by_ids:
        return None
    conversation.closed_by_ids = [*conversation.closed_by_ids, user_id]
    return SystemEvent.CLOSED


def reopen_conversation(session: Session, conversation: Conversation, user_id: UUID) -> SystemEvent | None:
    """Return the event to record, or None if nothing changed."""
    if not conversation.closed_by_ids:
        return None
    if user_id not in conversation.closed_by_ids:
        raise ForbiddenError(
            ErrorCode.CLOSED_BY_OTHER_MEMBER, f"conversation_id={conversation.id} was closed by the other member"
        )
    lock_users(session, conversation.member_ids)
    check_conversation_limit(session, conversation.member_ids)
    conversation.closed_by_ids = [member_id for member_id in conversation.closed_by_ids if member_id != user_id]
    return SystemEvent.REOPENED


def set_calls_enabled(conversation: Conversation, user_id: UUID, calls_enabled: bool) -> SystemEvent | None:
    """Return the event to record, or None if nothing changed."""
    check_conversation_open(conversation)
    member = conversation.get_member(user_id)
    if member.calls_enabled == calls_enabled:
        return None
    member.calls_enabled = calls_enabled
    return SystemEvent.CALLS_ENABLED if calls_enabled else SystemEvent.CALLS_DISABLED
