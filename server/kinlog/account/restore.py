"""Prepares a database that was restored from backup: `python -m kinlog.account.restore`."""

import logging
from datetime import datetime

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from kinlog.account import journal
from kinlog.account.erasure import anonymize_user
from kinlog.adapters.storage import FileStorage
from kinlog.auth.service import create_account
from kinlog.core.clock import Clock
from kinlog.core.database import create_database_engine, create_session_factory
from kinlog.core.logging import configure_logging
from kinlog.core.settings import Settings
from kinlog.models.accounts import EmailCode, User, UserSession, Workspace
from kinlog.models.attachments import Attachment
from kinlog.sync.versions import allocate_sync_version, lock_workspace

# __name__ is "__main__" when this module runs as a command.
logger = logging.getLogger("kinlog.account.restore")


def reset_missing_uploads(session: Session, storage: FileStorage) -> int:
    """Mark each attachment without a stored file as pending, so that a device uploads it again."""
    uploaded_attachments = session.scalars(
        select(Attachment).where(Attachment.uploaded_at.is_not(None)).execution_options(yield_per=1000)
    )
    missing_attachments = [
        attachment for attachment in uploaded_attachments if not storage.get_path(attachment.storage_key).exists()
    ]
    for attachment in missing_attachments:
        attachment.sync_version = allocate_sync_version(lock_workspace(session, attachment.workspace_id))
        attachment.uploaded_at = None
    return len(missing_attachments)


def apply_journal(session: Session, entries: list[journal.JournalEntry], current_time: datetime) -> None:
    """Repeat the email changes, deletion requests, cancellations and erasures that followed the backup."""
    other_emails = set(session.scalars(select(User.email).where(User.id.not_in(entry.id for entry in entries))))
    # An entry whose address belongs to another account is from an email change that failed to commit.
    committed_entries = [entry for entry in entries if entry.email is None or entry.email not in other_emails]
    # An address can have moved between two of these users, so all are released before any is assigned.
    session.execute(update(User).where(User.id.in_(entry.id for entry in committed_entries)).values(email=None))
    for entry in committed_entries:
        user = session.get(User, entry.id) or create_account(session, entry.email or "", current_time, entry.id)
        user.email = entry.email
        user.original_email = entry.original_email
        user.deletion_requested_at = entry.deletion_requested_at
        if entry.erased_at:
            anonymize_user(user, entry.erased_at)
        session.flush()


def finalize_restore(session: Session, settings: Settings, current_time: datetime) -> None:
    entries = journal.read_entries(settings)
    apply_journal(session, entries, current_time)
    # A new epoch makes each device send back what the backup lacks.
    session.execute(update(Workspace).values(sync_epoch=func.gen_random_uuid()))
    # The backup holds sessions and codes that have since been revoked or used.
    session.execute(delete(UserSession))
    session.execute(delete(EmailCode))
    # Nobody could cancel a pending deletion while the server was down, so its grace period starts again.
    session.execute(
        update(User)
        .where(User.deletion_requested_at.is_not(None), User.erased_at.is_(None))
        .values(deletion_requested_at=current_time)
    )
    missing_file_count = reset_missing_uploads(session, FileStorage(settings.storage_directory))
    logger.info("Restore finalized with journal_entry_count=%d missing_file_count=%d", len(entries), missing_file_count)


def main() -> None:
    configure_logging()
    settings = Settings()
    with create_session_factory(create_database_engine(settings.database_url)).begin() as session:
        finalize_restore(session, settings, Clock().get_current_time())


if __name__ == "__main__":
    main()
