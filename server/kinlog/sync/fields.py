"""The fields that a mutation may set. An omitted field is unchanged, and null clears it."""

from typing import Annotated
from uuid import UUID

from pydantic import ConfigDict, Field, StringConstraints, with_config
from pydantic.alias_generators import to_camel
from typing_extensions import TypedDict

from kinlog.core.schemas import (
    CalendarDate,
    Email,
    LongText,
    Name,
    Sha256,
    ShortText,
    StorableText,
    Timestamp,
    TimeZoneName,
)
from kinlog.models.attachments import MAX_FILE_SIZE_BYTES, AttachmentKind, AttachmentOwnerType
from kinlog.models.calendar import EventOutcome, EventType, Parent, Recurrence
from kinlog.models.family import ContactRelation
from kinlog.models.incidents import IncidentSource, IncidentStatus, TimePrecision

FIELDS_CONFIG = ConfigDict(alias_generator=to_camel, extra="forbid")

IdList = Annotated[list[UUID], Field(max_length=200)]


@with_config(FIELDS_CONFIG)
class CategoryFields(TypedDict, total=False):
    name: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=40), StorableText]
    colour: Annotated[str, StringConstraints(pattern="^#[0-9a-fA-F]{6}$")]
    archived: bool


@with_config(FIELDS_CONFIG)
class ContactFields(TypedDict, total=False):
    name: Name
    relation: ContactRelation
    phone: ShortText | None
    email: Email | None
    notes: LongText


@with_config(FIELDS_CONFIG)
class ChildFields(TypedDict, total=False):
    name: Name
    birth_date: CalendarDate | None
    notes: LongText
    photo_asset_id: UUID | None


@with_config(FIELDS_CONFIG)
class DocumentFields(TypedDict, total=False):
    title: Name
    child_id: UUID | None
    attachment_id: UUID


@with_config(FIELDS_CONFIG)
class KeyInfoFields(TypedDict, total=False):
    label: Name
    value: LongText
    child_id: UUID | None


@with_config(FIELDS_CONFIG)
class CalendarEventFields(TypedDict, total=False):
    title: Name
    type: EventType
    starts_at: Timestamp
    ends_at: Timestamp
    time_zone: TimeZoneName
    child_ids: IdList
    notes: LongText
    series_id: UUID | None
    recurrence: Recurrence | None
    repeat_until: CalendarDate | None
    receiving_parent: Parent | None
    outcome: EventOutcome | None
    actual_at: Timestamp | None
    responsible_parent: Parent | None
    incident_id: UUID | None


@with_config(FIELDS_CONFIG)
class IncidentFields(TypedDict, total=False):
    occurred_at: Timestamp
    occurred_at_precision: TimePrecision
    time_zone: TimeZoneName
    severity: Annotated[int, Field(ge=1, le=5, strict=True)]
    category_id: UUID
    contact_ids: IdList
    child_ids: IdList
    document_ids: IdList
    location: ShortText | None
    lat: Annotated[float, Field(ge=-90, le=90)] | None
    lng: Annotated[float, Field(ge=-180, le=180)] | None
    notes: LongText
    source: IncidentSource
    status: IncidentStatus


@with_config(FIELDS_CONFIG)
class AttachmentFields(TypedDict, total=False):
    owner_type: AttachmentOwnerType
    owner_id: UUID
    kind: AttachmentKind
    file_name: ShortText
    mime: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9.+_-]+/[A-Za-z0-9.+_-]+$", max_length=200)]
    size_bytes: Annotated[int, Field(ge=0, le=MAX_FILE_SIZE_BYTES)]
    sha256: Sha256
