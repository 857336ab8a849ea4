"""Erasure takes two transactions, so that no sign-in can cancel it after files start to be deleted."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from kinlog.account import journal
from kinlog.adapters.storage import FileStorage
from kinlog.conversations.erasure import erase_abandoned_conversations
from kinlog.core.settings import Settings
from kinlog.models.accounts import User, Workspace

DELETION_GRACE_PERIOD = timedelta(days=30)


def anonymize_user(user: User, erased_at: datetime) -> None:
    """Keep a blank row, because the other parent's messages and calls refer to it."""
    user.email = None
    user.original_email = None
    user.display_name = ""
    user.email_notifications_enabled = False
    user.erased_at = erased_at


def anonymize_due_users(session: Session, settings: Settings, current_time: datetime) -> None:
    due_users = session.scalars(
        select(User)
        .where(User.erased_at.is_(None), User.deletion_requested_at <= current_time - DELETION_GRACE_PERIOD)
        .with_for_update()
    )
    for user in due_users:
        anonymize_user(user, current_time)
        journal.write_entry(settings, user)


def list_erasable_workspaces(session: Session) -> list[Workspace]:
    return list(session.scalars(select(Workspace).join(User).where(User.erased_at.is_not(None))))


def erase_workspace(session: Session, storage: FileStorage, workspace: Workspace) -> None:
    """Every private table cascades from the workspace row. A failure before the commit leaves it for the next run."""
    session.execute(delete(Workspace).filter_by(id=workspace.id))
    storage.delete_directory(f"workspaces/{workspace.id}")
    erase_abandoned_conversations(session, storage, workspace.owner_id)
