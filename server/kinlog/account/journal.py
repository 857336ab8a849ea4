"""The account state that a restore from backup must not undo, kept outside the database as one file per user."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from pydantic import BaseModel

from kinlog.adapters.storage import flush_to_disk
from kinlog.core.settings import Settings
from kinlog.models.accounts import User


class JournalEntry(BaseModel, from_attributes=True):
    id: UUID
    email: str | None
    original_email: str | None
    deletion_requested_at: datetime | None
    erased_at: datetime | None


def get_journal_directory(settings: Settings) -> Path:
    return settings.storage_directory / "account-journal"


def write_entry(settings: Settings, user: User) -> None:
    """Call it before the commit, with the row of `user` locked, so that the journal is never behind the database."""
    directory = get_journal_directory(settings)
    directory.mkdir(exist_ok=True)
    temporary_path = directory / f"{user.id}.tmp"
    temporary_path.write_text(JournalEntry.model_validate(user).model_dump_json(), encoding="utf-8")
    flush_to_disk(temporary_path)
    temporary_path.replace(temporary_path.with_suffix(".json"))
    flush_to_disk(directory)


def read_entries(settings: Settings) -> list[JournalEntry]:
    paths = get_journal_directory(settings).glob("*.json")
    return [JournalEntry.model_validate_json(path.read_bytes()) for path in paths]
