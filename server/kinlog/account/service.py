from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from kinlog.account import journal
from kinlog.auth import codes
from kinlog.auth.sessions import AuthenticatedUser
from kinlog.core.errors import ApiError, ErrorCode, ForbiddenError, UnauthenticatedError
from kinlog.core.settings import Settings
from kinlog.models.accounts import AccountNotice, CodePurpose, User, UserSession

MIN_SESSION_AGE_FOR_EMAIL_CHANGE = timedelta(days=7)


def list_notices(session: Session, session_id: UUID) -> list[AccountNotice]:
    return list(
        session.scalars(select(AccountNotice).filter_by(session_id=session_id).order_by(AccountNotice.created_at))
    )


def delete_notice(session: Session, session_id: UUID, notice_id: UUID) -> None:
    session.execute(delete(AccountNotice).filter_by(id=notice_id, session_id=session_id))


def check_email_change_allowed(session: Session, user: AuthenticatedUser, current_time: datetime) -> None:
    """Reject a recent session, so that someone who has just signed in cannot take the account."""
    user_session = session.get(UserSession, user.session_id)
    if user_session is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, f"session_id={user.session_id} is revoked")
    if not user_session.is_first_session and current_time - user_session.created_at <= MIN_SESSION_AGE_FOR_EMAIL_CHANGE:
        raise ForbiddenError(
            ErrorCode.SESSION_TOO_NEW,
            f"session_id={user.session_id} is not the first session or older than {MIN_SESSION_AGE_FOR_EMAIL_CHANGE}",
        )


def is_email_registered(session: Session, email: str) -> bool:
    return session.scalar(select(User.id).filter_by(email=email)) is not None


def replace_email(session: Session, settings: Settings, user_id: UUID, new_email: str) -> User:
    user = session.get_one(User, user_id)
    # Sign-in also locks its code before the user row; the opposite order could deadlock.
    codes.delete_user_codes(session, user)
    user.original_email = user.public_email
    user.email = new_email
    try:
        session.flush()
    except IntegrityError:
        raise ApiError(ErrorCode.CODE_INVALID, "email was registered after its code was sent") from None
    journal.write_entry(settings, user)
    return user


def get_deletion_scope(session: Session, user_id: UUID) -> codes.CodeScope:
    email = session.get_one(User, user_id).email
    if email is None:
        raise UnauthenticatedError(ErrorCode.ACCOUNT_ERASED, f"user_id={user_id} is erased")
    return codes.CodeScope(email, CodePurpose.DELETE_ACCOUNT, user_id)


def schedule_erasure(session: Session, settings: Settings, user_id: UUID, current_time: datetime) -> None:
    user = session.get_one(User, user_id)
    codes.delete_user_codes(session, user)
    user.deletion_requested_at = current_time
    session.flush()
    journal.write_entry(settings, user)
