from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinlog.adapters.mail import OutgoingEmail
from kinlog.auth.sessions import create_user_session
from kinlog.models.accounts import User, UserRole, UserSession, Workspace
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


def build_sign_in_email(email: str, code: str) -> OutgoingEmail:
    return OutgoingEmail(
        recipient=email,
        subject="Your Kinlog code",
        body=(
            f"Your sign-in code is {code}\n\n"
            "It works once and expires in 10 minutes. Don't share it with anyone.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


def start_session(session: Session, email: str, device_name: str, current_time: datetime) -> tuple[User, UserSession]:
    """Start a session for the verified `email`, creating its account on the first sign-in."""
    existing_user = session.scalar(select(User).filter_by(email=email))
    user = existing_user or create_account(session, email, current_time)
    user_session = create_user_session(
        session, user.id, device_name, current_time, is_first_session=existing_user is None
    )
    return user, user_session


def create_account(session: Session, email: str, current_time: datetime) -> User:
    user = User(email=email, role=UserRole.OWNER, created_at=current_time)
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
                id=uuid4(),
                name=name,
                colour=colour,
                created_at=created_at,
                updated_at=created_at,
                sync_version=allocate_sync_version(workspace),
            )
        )
    return user
