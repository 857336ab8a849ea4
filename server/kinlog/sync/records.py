"""Synced rows as clients receive them."""

from datetime import date, datetime
from typing import Literal
from uuid import UUID

from kinlog.core.schemas import ApiModel
from kinlog.models.attachments import AttachmentKind, AttachmentOwnerType
from kinlog.models.calendar import EventOutcome, EventType, Parent, Recurrence
from kinlog.models.family import ContactRelation
from kinlog.models.incidents import IncidentSource, IncidentStatus, TimePrecision
from kinlog.models.sync import EntityType


class SyncedRecord(ApiModel):
    id: UUID
    sync_version: int


class EditableRecord(SyncedRecord):
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None


class CategoryRecord(EditableRecord):
    name: str
    colour: str
    archived: bool


class ContactRecord(EditableRecord):
    name: str
    relation: ContactRelation
    phone: str | None
    email: str | None
    notes: str


class ChildRecord(EditableRecord):
    name: str
    birth_date: date | None
    notes: str
    photo_asset_id: UUID | None


class DocumentRecord(EditableRecord):
    title: str
    child_id: UUID | None
    attachment_id: UUID


class KeyInfoRecord(EditableRecord):
    label: str
    value: str
    child_id: UUID | None


class CalendarEventRecord(EditableRecord):
    title: str
    type: EventType
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    child_ids: list[UUID]
    notes: str
    series_id: UUID | None
    recurrence: Recurrence | None
    repeat_until: date | None
    receiving_parent: Parent | None
    outcome: EventOutcome | None
    actual_at: datetime | None
    responsible_parent: Parent | None
    incident_id: UUID | None
    outcome_received_at: datetime | None


class AttachmentSummary(ApiModel):
    id: UUID
    file_name: str
    mime: str
    size_bytes: int
    sha256: str


class AttachmentRecord(EditableRecord, AttachmentSummary):
    owner_type: AttachmentOwnerType
    owner_id: UUID
    kind: AttachmentKind
    remote_id: UUID | None
    upload_state: Literal["pending", "done"]
    uploaded_at: datetime | None


class IncidentContent(ApiModel):
    occurred_at: datetime
    occurred_at_precision: TimePrecision
    time_zone: str
    severity: int
    category_id: UUID
    contact_ids: list[UUID]
    child_ids: list[UUID]
    document_ids: list[UUID]
    location: str | None
    lat: float | None
    lng: float | None
    notes: str
    source: IncidentSource
    received_at: datetime


class IncidentRecord(EditableRecord, IncidentContent):
    status: IncidentStatus
    first_received_at: datetime


class IncidentSnapshot(IncidentContent):
    """A replaced version of an incident, with the names and files that it referenced."""

    updated_at: datetime
    category_name: str
    contact_names: list[str]
    child_names: list[str]
    document_titles: list[str]
    attachments: list[AttachmentSummary]


class IncidentRevisionRecord(SyncedRecord):
    incident_id: UUID
    snapshot: IncidentSnapshot
    edited_at: datetime


class TombstoneRecord(SyncedRecord):
    entity_type: EntityType
