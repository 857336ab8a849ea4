"""Erasure takes two transactions, so that no sign-in can cancel it after files start to be deleted."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from kinlog.adapters.storage import FileStorage
from kinlog.conversations.erasure import erase_abandoned_conversations
from kinlog.models.accounts import User, Workspace

DELETION_GRACE_PERIOD = timedelta(days=30)


def anonymize_due_users(session: Session, current_time: datetime) -> None:
    """Keep a blank row for each user, because the other parent's messages and calls refer to it."""
    session.execute(
        update(User)
        .where(User.erased_at.is_(None), User.deletion_requested_at <= current_time - DELETION_GRACE_PERIOD)
        .values(
            email=None, original_email=None, display_name="", email_notifications_enabled=False, erased_at=current_time
        )
    )


def list_erasable_workspaces(session: Session) -> list[Workspace]:
    return list(session.scalars(select(Workspace).join(User).where(User.erased_at.is_not(None))))


def erase_workspace(session: Session, storage: FileStorage, workspace: Workspace) -> None:
    """Every private table cascades from the workspace row. A failure before the commit leaves it for the next run."""
    session.execute(delete(Workspace).filter_by(id=workspace.id))
    storage.delete_directory(f"workspaces/{workspace.id}")
    erase_abandoned_conversations(session, storage, workspace.owner_id)
