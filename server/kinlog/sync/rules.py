"""The rules that depend on the clock, on several fields or on other rows. fields.py has the rest."""

from collections.abc import Callable, Iterable
from datetime import timedelta
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel

from kinlog.core.errors import ErrorCode
from kinlog.models.attachments import Attachment, AttachmentOwnerType
from kinlog.models.calendar import CalendarEvent
from kinlog.models.family import Child
from kinlog.models.incidents import Incident
from kinlog.models.sync import EditableRow
from kinlog.sync.batch import PushBatch
from kinlog.sync.references import iterate_references
from kinlog.sync.rows import Row
from kinlog.sync.schemas import MutationOperation

MAX_FUTURE_OFFSET = timedelta(minutes=5)
MAX_UTC_OFFSET = timedelta(hours=14)
MAX_ATTACHMENT_COUNT = 20
MAX_SERIES_YEARS = 2
IMMUTABLE_ATTACHMENT_COLUMNS = ("owner_type", "owner_id", "file_name", "mime", "size_bytes", "sha256")


class MutationRejectedError(Exception):
    def __init__(self, code: ErrorCode, column_names: Iterable[str] = ()) -> None:
        self.code = code
        self.field_names = [to_camel(name) for name in column_names]
        super().__init__(f"mutation rejected with code={code} field_names={self.field_names}")


@cache
def list_required_columns(model: type[EditableRow]) -> list[str]:
    return [column.name for column in model.__table__.columns if not column.nullable]


def is_upserted_in_batch(batch: PushBatch, model: type[EditableRow], row_id: UUID) -> bool:
    expected = (model.__tablename__, MutationOperation.UPSERT, row_id)
    return any((other.entity_type, other.operation, other.entity_id) == expected for other in batch.mutations)


def check_references(batch: PushBatch, changes: Row) -> None:
    for column_name, model, referenced_id in iterate_references(changes):
        if batch.find_row(model, referenced_id):
            continue
        # A document or child and its attachment reference each other, so either can come first.
        is_mutual = model is Attachment or (column_name == "owner_id" and model is not Incident)
        if not (is_mutual and is_upserted_in_batch(batch, model, referenced_id)):
            raise MutationRejectedError(ErrorCode.UNKNOWN_REFERENCE, [column_name])


def check_incident(batch: PushBatch, incident: Row, changes: Row) -> None:
    if "occurred_at" in changes and incident["occurred_at"] > batch.current_time + MAX_FUTURE_OFFSET:
        raise MutationRejectedError(ErrorCode.OCCURRED_AT_IN_FUTURE, ["occurred_at"])


def check_child(batch: PushBatch, child: Row, changes: Row) -> None:
    if changes.get("birth_date") and child["birth_date"] > (batch.current_time + MAX_UTC_OFFSET).date():
        raise MutationRejectedError(ErrorCode.INVALID_FIELDS, ["birth_date"])


def check_calendar_event(batch: PushBatch, event: Row, _changes: Row) -> None:
    if event["ends_at"] < event["starts_at"]:
        raise MutationRejectedError(ErrorCode.INVALID_FIELDS, ["starts_at", "ends_at"])
    stored_event = batch.find_row(CalendarEvent, event["id"]) or {}
    end_date = event["repeat_until"]
    # One occurrence may be moved past the end of its series, so only a new repeat_until is checked.
    if end_date not in (None, stored_event.get("repeat_until")):
        start_date = event["starts_at"].astimezone(ZoneInfo(event["time_zone"])).date()
        # A tuple, because 29 February has no counterpart two years later.
        latest_end = (start_date.year + MAX_SERIES_YEARS, start_date.month, start_date.day)
        if end_date < start_date or (end_date.year, end_date.month, end_date.day) > latest_end:
            raise MutationRejectedError(ErrorCode.INVALID_FIELDS, ["repeat_until"])


def check_attachment(batch: PushBatch, attachment: Row, _changes: Row) -> None:
    stored_attachment = batch.find_row(Attachment, attachment["id"]) or attachment
    if altered_columns := [
        name for name in IMMUTABLE_ATTACHMENT_COLUMNS if attachment[name] != stored_attachment[name]
    ]:
        raise MutationRejectedError(ErrorCode.INVALID_FIELDS, altered_columns)
    if attachment["owner_type"] == AttachmentOwnerType.INCIDENT and attachment["deleted_at"] is None:
        current_ids = {row["id"] for row in batch.list_current_attachments(attachment["owner_id"])}
        if len(current_ids | {attachment["id"]}) > MAX_ATTACHMENT_COUNT:
            raise MutationRejectedError(ErrorCode.TOO_MANY_ATTACHMENTS)


MODEL_CHECKS: dict[type[EditableRow], Callable[[PushBatch, Row, Row], None]] = {
    Incident: check_incident,
    Child: check_child,
    CalendarEvent: check_calendar_event,
    Attachment: check_attachment,
}


def check_row(batch: PushBatch, model: type[EditableRow], row: Row, changes: Row) -> None:
    """Raise MutationRejectedError unless `row`, which already includes `changes`, may be stored."""
    if missing_columns := [name for name in list_required_columns(model) if row[name] is None]:
        raise MutationRejectedError(ErrorCode.INVALID_FIELDS, missing_columns)
    check_references(batch, changes)
    if check_model := MODEL_CHECKS.get(model):
        check_model(batch, row, changes)
