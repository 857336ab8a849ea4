"""Push and pull. Both return their response schema as a dictionary, which avoids a model per record."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinlog.core.errors import ErrorCode
from kinlog.models.accounts import Workspace
from kinlog.models.sync import AppliedMutation
from kinlog.sync.batch import PushBatch
from kinlog.sync.mutations import apply_mutation
from kinlog.sync.replay import is_redundant_creation
from kinlog.sync.rows import EDITABLE_MODELS, RECORD_SCHEMAS, build_record, load_rows
from kinlog.sync.rules import MutationRejectedError
from kinlog.sync.schemas import InvalidMutation, Mutation, MutationStatus

PULL_PAGE_VERSION_COUNT = 500

mutation_adapter: TypeAdapter[Mutation] = TypeAdapter(Mutation)


def push_mutations(
    session: Session, locked_workspace: Workspace, raw_mutations: Sequence[object], current_time: datetime
) -> list[dict[str, Any]]:
    """Apply `raw_mutations` in order, and return a MutationResult for each."""
    mutations = [parse_mutation(raw_mutation) for raw_mutation in raw_mutations]
    valid_mutations = [mutation for mutation in mutations if not isinstance(mutation, InvalidMutation)]
    batch = PushBatch(session, locked_workspace, valid_mutations, current_time)
    batch.load_rows()
    results = [process_mutation(batch, mutation) for mutation in mutations]
    batch.save_changed_rows()
    for result, mutation in zip(results, mutations, strict=True):
        result["record"] = find_mutated_record(session, batch, mutation)
    return results


def parse_mutation(raw_mutation: object) -> Mutation | InvalidMutation:
    try:
        return mutation_adapter.validate_python(raw_mutation)
    except ValidationError as error:
        # The location of an invalid field is (entity type, "fields", field name, ...).
        locations = [issue["loc"] for issue in error.errors()]
        field_names = {str(location[2]) for location in locations if len(location) > 2 and location[1] == "fields"}
        identifiers = raw_mutation if isinstance(raw_mutation, dict) else {}
        return InvalidMutation.model_validate(identifiers | {"errorFields": sorted(field_names)})


def process_mutation(batch: PushBatch, mutation: Mutation | InvalidMutation) -> dict[str, Any]:
    result = {"mutationId": mutation.mutation_id, "errorCode": None, "errorFields": (), "appliedAt": None}
    if isinstance(mutation, InvalidMutation):
        return result | describe_rejection(ErrorCode.INVALID_FIELDS, mutation.error_fields)
    if applied_mutation := batch.find_row(AppliedMutation, mutation.mutation_id):
        return result | {"status": MutationStatus.DUPLICATE, "appliedAt": applied_mutation["applied_at"]}
    if is_redundant_creation(batch, mutation):
        return result | {"status": MutationStatus.DUPLICATE, "appliedAt": mutation.applied_at}
    try:
        applied_mutation = apply_mutation(batch, mutation)
    except MutationRejectedError as error:
        return result | describe_rejection(error.code, error.field_names)
    return result | {"status": MutationStatus.APPLIED, "appliedAt": applied_mutation["applied_at"]}


def describe_rejection(code: ErrorCode, field_names: list[str]) -> dict[str, Any]:
    return {"status": MutationStatus.REJECTED, "errorCode": code, "errorFields": field_names}


def find_mutated_record(
    session: Session, batch: PushBatch, mutation: Mutation | InvalidMutation
) -> dict[str, Any] | None:
    if mutation.entity_type not in EDITABLE_MODELS or mutation.entity_id is None:
        return None
    model = EDITABLE_MODELS[mutation.entity_type]
    if isinstance(mutation, InvalidMutation):
        row = next(iter(load_rows(session, model, batch.workspace_id, model.id == mutation.entity_id)), None)
    else:
        row = batch.find_row(model, mutation.entity_id)
    return build_record(model, row) if row else None


def pull_changes(session: Session, workspace_id: UUID, since: int) -> dict[str, Any]:
    """Return a PullResponse with the rows that hold the next PULL_PAGE_VERSION_COUNT versions."""
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    workspace = session.get_one(Workspace, workspace_id)
    next_cursor = min(since + PULL_PAGE_VERSION_COUNT, workspace.sync_version)
    changes: list[dict[str, Any]] = [
        {"entityType": model.__tablename__, "record": build_record(model, row)}
        for model in (RECORD_SCHEMAS if since < next_cursor else ())
        for row in load_rows(session, model, workspace_id, model.sync_version.between(since + 1, next_cursor))
    ]
    changes.sort(key=lambda change: change["record"]["syncVersion"])
    is_last_page = since < next_cursor == workspace.sync_version
    return {
        "changes": changes,
        "nextCursor": next_cursor,
        "hasMore": next_cursor < workspace.sync_version,
        "latestAppliedAt": get_latest_applied_at(session, workspace_id) if is_last_page else None,
        "syncEpoch": workspace.sync_epoch,
    }


def get_latest_applied_at(session: Session, workspace_id: UUID) -> datetime | None:
    return session.scalar(select(func.max(AppliedMutation.applied_at)).filter_by(workspace_id=workspace_id))
