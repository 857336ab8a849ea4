"""The email about unread messages. It names no sender and quotes nothing, because inboxes can be shared."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from kinlog.adapters.mail import OutgoingEmail
from kinlog.conversations.service import list_conversations
from kinlog.models.accounts import User
from kinlog.models.calls import CallEndReason
from kinlog.models.conversations import ConversationMember, Message, MessageType

UNREAD_DELAY = timedelta(minutes=10)
MIN_EMAIL_INTERVAL = timedelta(hours=1)
MISSED_CALL_REASONS = [CallEndReason.NOT_ANSWERED, CallEndReason.CANCELLED, CallEndReason.UNREACHABLE]


def list_user_ids_to_notify(session: Session, current_time: datetime) -> Sequence[UUID]:
    """Return the users with a message or missed call that is unread for UNREAD_DELAY and that no email covered."""
    member = ConversationMember
    has_unread_message = exists().where(
        Message.conversation_id == member.conversation_id,
        Message.sequence_number > func.greatest(member.last_read_sequence_number, member.notified_sequence_number),
        Message.sender_id != member.user_id,
        Message.sent_at <= current_time - UNREAD_DELAY,
        or_(Message.type.in_([MessageType.TEXT, MessageType.FILE]), Message.call_end_reason.in_(MISSED_CALL_REASONS)),
    )
    return session.scalars(
        select(member.user_id)
        .join(User)
        .where(User.email_notifications_enabled, User.email.is_not(None), has_unread_message)
        .distinct()
    ).all()


def claim_unread_email(session: Session, user_id: UUID, current_time: datetime) -> OutgoingEmail | None:
    """Record an email to `user_id` and return it, unless they opted out or had one within MIN_EMAIL_INTERVAL."""
    user = session.get_one(User, user_id, with_for_update={"key_share": True})
    if user.email is None or not user.email_notifications_enabled or user.deletion_requested_at:
        return None
    memberships = [(row, row.get_member(user_id)) for row in list_conversations(session, user_id)]
    if any(member.notified_at and current_time - member.notified_at < MIN_EMAIL_INTERVAL for _, member in memberships):
        return None
    for conversation, member in memberships:
        member.notified_at = current_time
        member.notified_sequence_number = conversation.last_sequence_number
    return OutgoingEmail(
        recipient=user.email,
        subject="Something new in Kinlog",
        body="Open Kinlog to see what is new.\n\nYou can turn these emails off in Settings.\n",
    )
