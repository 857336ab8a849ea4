from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.sync import EditableRow, create_sync_index


class EventType(StrEnum):
    HANDOVER = auto()
    VISIT = auto()
    SCHOOL = auto()
    MEDICAL = auto()
    COURT = auto()
    OTHER = auto()


class Recurrence(StrEnum):
    WEEKLY = auto()
    BIWEEKLY = auto()
    MONTHLY = auto()


class Parent(StrEnum):
    OWNER = auto()
    COPARENT = auto()


class EventOutcome(StrEnum):
    AS_PLANNED = auto()
    LATE = auto()
    MISSED = auto()
    CHANGED_BY_AGREEMENT = auto()


class CalendarEvent(EditableRow):
    """One occurrence. The occurrences of a series or a schedule share `series_id`."""

    __tablename__ = "calendar_event"
    __table_args__ = (create_sync_index(), Index(None, "workspace_id", "starts_at"))

    title: Mapped[str]
    type: Mapped[EventType] = mapped_column(default=EventType.OTHER)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    time_zone: Mapped[str] = mapped_column(default="UTC")
    child_ids: Mapped[list[UUID]] = mapped_column(default=list)
    notes: Mapped[str] = mapped_column(default="")

    series_id: Mapped[UUID | None]
    recurrence: Mapped[Recurrence | None]
    repeat_until: Mapped[date | None]
    # Has each night from this handover's date in time_zone until the next handover, through repeat_until.
    receiving_parent: Mapped[Parent | None]

    outcome: Mapped[EventOutcome | None]
    actual_at: Mapped[datetime | None]
    responsible_parent: Mapped[Parent | None]
    incident_id: Mapped[UUID | None]
    outcome_received_at: Mapped[datetime | None]
