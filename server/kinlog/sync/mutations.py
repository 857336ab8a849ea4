"""Applies one mutation to a batch. Every check precedes the first write, so a rejection changes nothing."""

from datetime import datetime
from functools import cache
from operator import itemgetter
from uuid import UUID

from sqlalchemy import ColumnDefault

from kinlog.core.errors import ErrorCode
from kinlog.models.calendar import CalendarEvent
from kinlog.models.family import Document
from kinlog.models.incidents import Incident, IncidentRevision
from kinlog.models.sync import AppliedMutation, EditableRow, Tombstone
from kinlog.sync.batch import PushBatch
from kinlog.sync.references import iterate_references
from kinlog.sync.replay import pop_superseded_changes
from kinlog.sync.rows import EDITABLE_MODELS, Row
from kinlog.sync.rules import MutationRejectedError, check_row
from kinlog.sync.schemas import Mutation, MutationOperation
from kinlog.sync.snapshots import build_snapshot

# Lateness is the difference between starts_at and actual_at.
OUTCOME_COLUMNS = ("outcome", "starts_at", "actual_at", "responsible_parent")


def apply_mutation(batch: PushBatch, mutation: Mutation) -> Row:
    """Return the new AppliedMutation row, or raise MutationRejectedError."""
    if not all(batch.find_row(AppliedMutation, mutation_id) for mutation_id in mutation.depends_on):
        raise MutationRejectedError(ErrorCode.UNKNOWN_REFERENCE)
    model = EDITABLE_MODELS[mutation.entity_type]
    stored_row = batch.find_row(model, mutation.entity_id)
    previous_row = stored_row or build_initial_row(batch, model, mutation)
    changes = build_changes(mutation, previous_row, batch.current_time)
    superseded_changes = pop_superseded_changes(batch, mutation, changes) if stored_row else {}
    row = previous_row | changes

    is_incident_version = model is Incident and mutation.operation is MutationOperation.UPSERT
    if is_incident_version:
        row["received_at"] = batch.current_time
        row["first_received_at"] = row["first_received_at"] or batch.current_time
        row["reference_names"] = {key.hex: name for key, name in get_reference_names(batch, row).items()}
    if model is CalendarEvent and any(row[name] != previous_row[name] for name in OUTCOME_COLUMNS):
        row["outcome_received_at"] = batch.current_time if row["outcome"] else None
    check_row(batch, model, row, changes)

    if is_incident_version and stored_row:
        # A replayed value that lost to a newer one is kept in the revision.
        replaced_version = stored_row | superseded_changes
        check_row(batch, model, replaced_version, superseded_changes)
        batch.put_row(IncidentRevision, build_revision(batch, mutation, replaced_version))
    batch.put_row(model, row)
    applied_mutation = {
        "id": mutation.mutation_id,
        "entity_id": mutation.entity_id,
        # No replay is older than the creation of its row, so a creation supersedes nothing.
        "column_names": list(changes) if stored_row else [],
        "applied_at": min(mutation.applied_at or batch.current_time, batch.current_time),
    }
    batch.put_row(AppliedMutation, applied_mutation)
    return applied_mutation


@cache
def get_column_defaults(model: type[EditableRow]) -> Row:
    defaults: Row = dict.fromkeys(model.__table__.columns.keys())
    for column in model.__table__.columns:
        if isinstance(column.default, ColumnDefault):
            defaults[column.name] = column.default.arg(None) if column.default.is_callable else column.default.arg
    return defaults


def build_initial_row(batch: PushBatch, model: type[EditableRow], mutation: Mutation) -> Row:
    if batch.find_row(Tombstone, mutation.entity_id):
        raise MutationRejectedError(ErrorCode.RECORD_PURGED)
    if mutation.operation is not MutationOperation.UPSERT:
        raise MutationRejectedError(ErrorCode.NOT_FOUND)
    return get_column_defaults(model) | {
        "id": mutation.entity_id,
        "created_at": mutation.edited_at,
        "workspace_id": batch.workspace_id,
        "sync_version": 0,
    }


def build_changes(mutation: Mutation, previous_row: Row, current_time: datetime) -> Row:
    match mutation.operation:
        case MutationOperation.UPSERT:
            return {**mutation.fields, "updated_at": mutation.edited_at, "deleted_at": None}
        case MutationOperation.DELETE:
            return {"deleted_at": previous_row["deleted_at"] or current_time}
        case MutationOperation.RESTORE:
            return {"deleted_at": None}


def get_reference_names(batch: PushBatch, incident: Row) -> dict[UUID, str]:
    return {
        referenced_id: referenced_row["title" if model is Document else "name"]
        for _, model, referenced_id in iterate_references(incident)
        if (referenced_row := batch.find_row(model, referenced_id))
    }


def build_revision(batch: PushBatch, mutation: Mutation, incident: Row) -> Row:
    names_at_receipt = {UUID(key): name for key, name in incident["reference_names"].items()}
    attachments = sorted(batch.list_current_attachments(incident["id"]), key=itemgetter("created_at", "id"))
    snapshot = build_snapshot(incident, get_reference_names(batch, incident) | names_at_receipt, attachments)
    return {
        "id": mutation.mutation_id,
        "incident_id": incident["id"],
        "snapshot": snapshot.model_dump(mode="json"),
        "edited_at": mutation.edited_at,
    }
