from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.sync import EditableRow, SyncedRow, create_sync_index


class IncidentSource(StrEnum):
    MANUAL = auto()
    VOICE = auto()


class IncidentStatus(StrEnum):
    DRAFT = auto()
    SAVED = auto()


class TimePrecision(StrEnum):
    MINUTE = auto()
    DAY = auto()
    MONTH = auto()


class Category(EditableRow):
    __tablename__ = "category"
    __table_args__ = (create_sync_index(),)

    name: Mapped[str]
    colour: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)


class Incident(EditableRow):
    __tablename__ = "incident"
    __table_args__ = (create_sync_index(), Index(None, "workspace_id", "occurred_at"))

    # With day or month precision, the stated date is the date of occurred_at in time_zone.
    occurred_at: Mapped[datetime]
    occurred_at_precision: Mapped[TimePrecision] = mapped_column(default=TimePrecision.MINUTE, server_default="minute")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    severity: Mapped[int]
    category_id: Mapped[UUID]
    contact_ids: Mapped[list[UUID]] = mapped_column(default=list)
    child_ids: Mapped[list[UUID]] = mapped_column(default=list)
    document_ids: Mapped[list[UUID]] = mapped_column(default=list, server_default="{}")
    location: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    notes: Mapped[str] = mapped_column(default="")
    source: Mapped[IncidentSource] = mapped_column(default=IncidentSource.MANUAL)
    status: Mapped[IncidentStatus] = mapped_column(default=IncidentStatus.SAVED)
    first_received_at: Mapped[datetime]
    # When the server received the current version.
    received_at: Mapped[datetime]
    # The name that each referenced ID had at received_at, for the snapshot of this version.
    reference_names: Mapped[dict[str, Any]] = mapped_column(default=dict)


class IncidentRevision(SyncedRow):
    """The version of an incident that the mutation `id` replaced at the device time `edited_at`."""

    __tablename__ = "incident_revision"
    __table_args__ = (create_sync_index(), Index(None, "workspace_id", "incident_id"))

    incident_id: Mapped[UUID]
    # An IncidentSnapshot in its JSON form.
    snapshot: Mapped[dict[str, Any]]
    edited_at: Mapped[datetime]
