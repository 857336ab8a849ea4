import secrets
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from kinlog.auth.sessions import AuthenticatedUser
from kinlog.conversations import service as conversations
from kinlog.core.errors import ApiError, ConflictError, ErrorCode, ForbiddenError, NotFoundError
from kinlog.models.accounts import User, UserRole, Workspace
from kinlog.models.conversations import Conversation
from kinlog.models.invites import Invite, InviteStatus

# Excludes the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
CODE_ALPHABET = "34679ACDEFHJKMNPRTWXY"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=7)
ERROR_CODES_BY_STATUS = {
    InviteStatus.ACCEPTED: ErrorCode.INVITE_USED,
    InviteStatus.EXPIRED: ErrorCode.INVITE_EXPIRED,
    InviteStatus.REVOKED: ErrorCode.INVITE_REVOKED,
}
IS_UNANSWERED = and_(Invite.accepted_at.is_(None), Invite.revoked_at.is_(None))


def build_pending_condition(email: str, current_time: datetime) -> ColumnElement[bool]:
    return and_(Invite.email == email, IS_UNANSWERED, Invite.expires_at > current_time)


def determine_user_role(session: Session, email: str, current_time: datetime) -> UserRole:
    """Return the role of a new account for `email`."""
    invite_id = session.scalar(select(Invite.id).where(build_pending_condition(email, current_time)).limit(1))
    return UserRole.COPARENT if invite_id else UserRole.OWNER


def generate_unused_code(session: Session) -> str:
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        if session.scalar(select(Invite.id).filter_by(code=code)) is None:
            return code


def create_invite(session: Session, user: AuthenticatedUser, email: str, current_time: datetime) -> Invite:
    """Return the pending invite for `email`, creating it if there is none."""
    conversations.lock_users(session, [user.id])
    inviter = session.get_one(User, user.id)
    if email == inviter.email:
        raise ConflictError(ErrorCode.INVITE_SELF, "email is the inviter's own address")
    # Comparing with User.email would let the inviter test guesses of a co-parent's new address.
    for conversation in conversations.list_conversations(session, user.id):
        other_member = conversation.get_member(conversation.get_other_member_id(user.id))
        if other_member.email == email and not conversation.is_read_only:
            raise ConflictError(ErrorCode.CONVERSATION_EXISTS, f"email belongs to conversation_id={conversation.id}")
    conversations.check_conversation_limit(session, [user.id])

    invite = session.scalar(
        select(Invite).filter_by(workspace_id=user.workspace_id).where(build_pending_condition(email, current_time))
    )
    if invite is None:
        invite = Invite(
            workspace_id=user.workspace_id,
            inviter_email=inviter.public_email,
            email=email,
            code=generate_unused_code(session),
            created_at=current_time,
            expires_at=current_time + INVITE_LIFETIME,
        )
        session.add(invite)
    return invite


def list_unanswered_invites(session: Session, workspace_id: UUID) -> Sequence[Invite]:
    return session.scalars(
        select(Invite).filter_by(workspace_id=workspace_id).where(IS_UNANSWERED).order_by(Invite.created_at.desc())
    ).all()


def revoke_invite(session: Session, workspace_id: UUID, invite_id: UUID, current_time: datetime) -> None:
    invite = session.scalar(select(Invite).filter_by(id=invite_id, workspace_id=workspace_id).with_for_update())
    if invite is None:
        raise NotFoundError(f"invite_id={invite_id} not found")
    if invite.accepted_at:
        raise ConflictError(ErrorCode.INVITE_USED, f"invite_id={invite_id} is accepted")
    invite.revoked_at = invite.revoked_at or current_time


def get_acceptable_invite(session: Session, invitee_id: UUID, code: str, current_time: datetime) -> tuple[Invite, User]:
    """Return the invite and its inviter, holding the locks that keep it acceptable until the commit."""
    invite = session.scalar(select(Invite).filter_by(code=code).with_for_update())
    if invite is None:
        raise ApiError(ErrorCode.INVITE_NOT_FOUND, "code matches no invite")
    inviter = session.scalars(select(User).join(Workspace).where(Workspace.id == invite.workspace_id)).one()
    if inviter.id == invitee_id:
        raise ConflictError(ErrorCode.INVITE_SELF, "the caller created this invite")
    # Checked before the status, which only the invited address may learn.
    if session.get_one(User, invitee_id).email != invite.email:
        raise ForbiddenError(ErrorCode.INVITE_EMAIL_MISMATCH, "the invite is for a different email")
    status = invite.get_status(current_time)
    if status != InviteStatus.PENDING:
        raise ConflictError(ERROR_CODES_BY_STATUS[status], f"the invite has status={status}")
    conversations.lock_users(session, [inviter.id, invitee_id])
    conversations.check_pair_available(session, inviter.id, invitee_id)
    return invite, inviter


def accept_invite(session: Session, invitee_id: UUID, code: str, current_time: datetime) -> Conversation:
    invite, inviter = get_acceptable_invite(session, invitee_id, code, current_time)
    invite.accepted_at = current_time
    owner = conversations.build_member(inviter, invite.inviter_email)
    coparent = conversations.build_member(session.get_one(User, invitee_id), invite.email)
    return conversations.create_conversation(session, owner, coparent, current_time)
