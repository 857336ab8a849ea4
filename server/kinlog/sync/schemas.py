from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from kinlog.core.errors import ErrorCode
from kinlog.core.schemas import ApiModel, Timestamp
from kinlog.sync import records
from kinlog.sync.fields import (
    AttachmentFields,
    CalendarEventFields,
    CategoryFields,
    ChildFields,
    ContactFields,
    DocumentFields,
    IncidentFields,
    KeyInfoFields,
)

MAX_MUTATION_COUNT = 500
MAX_DEPENDENCY_COUNT = 10


class MutationOperation(StrEnum):
    UPSERT = auto()
    DELETE = auto()
    RESTORE = auto()


class MutationStatus(StrEnum):
    APPLIED = auto()
    DUPLICATE = auto()
    REJECTED = auto()


class BaseMutation(ApiModel):
    mutation_id: UUID
    entity_id: UUID
    operation: MutationOperation
    edited_at: Timestamp
    depends_on: tuple[UUID, ...] = Field(
        default=(), max_length=MAX_DEPENDENCY_COUNT, description="Mutations that must have been applied first."
    )
    applied_at: Timestamp | None = Field(
        default=None, description="Only in a replay after a restore from backup: `appliedAt` of the original result."
    )


class CategoryMutation(BaseMutation):
    entity_type: Literal["category"]
    fields: CategoryFields = CategoryFields()


class ContactMutation(BaseMutation):
    entity_type: Literal["contact"]
    fields: ContactFields = ContactFields()


class ChildMutation(BaseMutation):
    entity_type: Literal["child"]
    fields: ChildFields = ChildFields()


class DocumentMutation(BaseMutation):
    entity_type: Literal["document"]
    fields: DocumentFields = DocumentFields()


class KeyInfoMutation(BaseMutation):
    entity_type: Literal["key_info"]
    fields: KeyInfoFields = KeyInfoFields()


class CalendarEventMutation(BaseMutation):
    entity_type: Literal["calendar_event"]
    fields: CalendarEventFields = CalendarEventFields()


class IncidentMutation(BaseMutation):
    entity_type: Literal["incident"]
    fields: IncidentFields = IncidentFields()


class AttachmentMutation(BaseMutation):
    entity_type: Literal["attachment"]
    fields: AttachmentFields = AttachmentFields()


Mutation = Annotated[
    CategoryMutation
    | ContactMutation
    | ChildMutation
    | DocumentMutation
    | KeyInfoMutation
    | CalendarEventMutation
    | IncidentMutation
    | AttachmentMutation,
    Field(discriminator="entity_type"),
]


def discard_invalid_value(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except ValidationError:
        return None


class InvalidMutation(ApiModel):
    """The identifiers that are readable in a mutation that failed validation."""

    mutation_id: Annotated[UUID | None, WrapValidator(discard_invalid_value)] = None
    entity_type: Annotated[str | None, WrapValidator(discard_invalid_value)] = None
    entity_id: Annotated[UUID | None, WrapValidator(discard_invalid_value)] = None
    error_fields: list[str]


class PushRequest(ApiModel):
    # The service validates each mutation separately, so that an invalid one does not fail the batch.
    mutations: list[SkipValidation[Mutation]] = Field(max_length=MAX_MUTATION_COUNT)
    sync_epoch: UUID | None = Field(
        default=None, description="If the server has another epoch, it applies nothing and returns no results."
    )


class MutationResult(ApiModel):
    mutation_id: UUID | None
    status: MutationStatus
    error_code: ErrorCode | None
    error_fields: list[str]
    applied_at: datetime | None
    record: (
        records.CategoryRecord
        | records.ContactRecord
        | records.ChildRecord
        | records.DocumentRecord
        | records.KeyInfoRecord
        | records.CalendarEventRecord
        | records.IncidentRecord
        | records.AttachmentRecord
        | None
    )


class PushResponse(ApiModel):
    results: list[MutationResult]
    sync_epoch: UUID


class CategoryChange(ApiModel):
    entity_type: Literal["category"]
    record: records.CategoryRecord


class ContactChange(ApiModel):
    entity_type: Literal["contact"]
    record: records.ContactRecord


class ChildChange(ApiModel):
    entity_type: Literal["child"]
    record: records.ChildRecord


class DocumentChange(ApiModel):
    entity_type: Literal["document"]
    record: records.DocumentRecord


class KeyInfoChange(ApiModel):
    entity_type: Literal["key_info"]
    record: records.KeyInfoRecord


class CalendarEventChange(ApiModel):
    entity_type: Literal["calendar_event"]
    record: records.CalendarEventRecord


class IncidentChange(ApiModel):
    entity_type: Literal["incident"]
    record: records.IncidentRecord


class AttachmentChange(ApiModel):
    entity_type: Literal["attachment"]
    record: records.AttachmentRecord


class IncidentRevisionChange(ApiModel):
    entity_type: Literal["incident_revision"]
    record: records.IncidentRevisionRecord


class TombstoneChange(ApiModel):
    entity_type: Literal["tombstone"]
    record: records.TombstoneRecord


Change = Annotated[
    CategoryChange
    | ContactChange
    | ChildChange
    | DocumentChange
    | KeyInfoChange
    | CalendarEventChange
    | IncidentChange
    | AttachmentChange
    | IncidentRevisionChange
    | TombstoneChange,
    Field(discriminator="entity_type"),
]


class PullResponse(ApiModel):
    changes: list[Change]
    next_cursor: int
    has_more: bool
    latest_applied_at: datetime | None = Field(
        description="On the last page of a pull that found new versions: the newest `appliedAt` that it includes."
    )
    sync_epoch: UUID
