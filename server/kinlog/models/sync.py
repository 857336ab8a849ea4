from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.base import Base


class EntityType(StrEnum):
    CATEGORY = auto()
    CONTACT = auto()
    CHILD = auto()
    DOCUMENT = auto()
    KEY_INFO = auto()
    CALENDAR_EVENT = auto()
    INCIDENT = auto()
    INCIDENT_REVISION = auto()
    ATTACHMENT = auto()


def create_sync_index() -> Index:
    return Index(None, "workspace_id", "sync_version")


class WorkspaceRow(Base):
    """Clients generate `id`, so it is unique per workspace: another workspace's ID never collides."""

    __abstract__ = True

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspace.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)


class SyncedRow(WorkspaceRow):
    __abstract__ = True

    sync_version: Mapped[int] = mapped_column(BigInteger)


class EditableRow(SyncedRow):
    """`created_at` and `updated_at` are device times; `deleted_at` is a server time."""

    __abstract__ = True

    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class Tombstone(SyncedRow):
    """Permanent marker of the purged record `id`."""

    __tablename__ = "tombstone"
    __table_args__ = (create_sync_index(),)

    entity_type: Mapped[EntityType] = mapped_column(primary_key=True)


class AppliedMutation(WorkspaceRow):
    """Makes a retry of the mutation `id` a duplicate, and orders replays after a restore from backup."""

    __tablename__ = "applied_mutation"

    entity_id: Mapped[UUID]
    column_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    applied_at: Mapped[datetime]
