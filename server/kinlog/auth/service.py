from datetime import datetime, timedelta
from uuid import UUID, uuid4, uuid5

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinlog.account import journal
from kinlog.auth import sessions
from kinlog.auth.schemas import VerifyRequest
from kinlog.core.settings import Settings
from kinlog.invites.service import determine_user_role
from kinlog.models.accounts import AccountNotice, AccountNoticeKind, User, UserSession, Workspace
from kinlog.models.incidents import Category
from kinlog.sync.versions import allocate_sync_version

DEFAULT_CATEGORY_COLOURS = {
    "Late handover": "#96590A",
    "Missed visit": "#B0401A",
    "Communication": "#256A99",
    "Safety concern": "#8E1B2C",
    "Health": "#47704A",
    "School": "#6A4C93",
    "Other": "#4E5F54",
}


def start_session(
    session: Session, settings: Settings, request: VerifyRequest, current_time: datetime
) -> tuple[User, UserSession]:
    """Start a session for the verified `request.email`, creating its account on the first sign-in."""
    # Two first sign-ins have no row to lock, and only one of them may create the account.
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(request.email))))
    # The row lock orders this sign-in against an email change or an erasure.
    existing_user = session.scalar(select(User).filter_by(email=request.email).with_for_update(key_share=True))
    user = existing_user or create_account(
        session, request.email, current_time, find_missing_user_id(session, settings, request.previous_token)
    )
    other_sessions = sessions.list_user_sessions(session, user.id)
    new_session = sessions.create_user_session(
        session, user.id, request.device_name, current_time, is_first_session=existing_user is None
    )
    for other_session in other_sessions:
        session.add(build_notice(AccountNoticeKind.NEW_SIGN_IN, new_session, recipient=other_session))
    if user.deletion_requested_at is not None:
        user.deletion_requested_at = None
        journal.write_entry(settings, user)
        session.add(build_notice(AccountNoticeKind.DELETION_CANCELLED, new_session, recipient=new_session))
    return user, new_session


def build_notice(kind: AccountNoticeKind, new_session: UserSession, *, recipient: UserSession) -> AccountNotice:
    return AccountNotice(
        session_id=recipient.id, kind=kind, device_name=new_session.device_name, created_at=new_session.created_at
    )


def find_missing_user_id(session: Session, settings: Settings, previous_token: str | None) -> UUID | None:
    """Return the ID of an account that a restore from backup removed.

    A device stores records under the user's ID, so it can send them back only if the account gets that ID again.
    """
    claims = sessions.parse_token(settings, previous_token) if previous_token else None
    if claims is None or session.get(User, claims.user_id) is not None:
        return None
    return claims.user_id


def create_account(session: Session, email: str, current_time: datetime, user_id: UUID | None = None) -> User:
    role = determine_user_role(session, email, current_time)
    user = User(id=user_id or uuid4(), email=email, role=role, created_at=current_time)
    session.add(user)
    session.flush()
    workspace = Workspace(owner_id=user.id)
    session.add(workspace)
    session.flush()
    for index, (name, colour) in enumerate(DEFAULT_CATEGORY_COLOURS.items()):
        # Clients order categories by created_at.
        created_at = current_time + timedelta(milliseconds=index)
        session.add(
            Category(
                workspace_id=workspace.id,
                # Derived, so that a device's incidents still refer to them if the account is created again.
                id=uuid5(user.id, name),
                name=name,
                colour=colour,
                created_at=created_at,
                updated_at=created_at,
                sync_version=allocate_sync_version(workspace),
            )
        )
    return user
