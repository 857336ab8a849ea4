"""After a restore from backup, devices replay their mutations in any order, each with its original `applied_at`."""

from kinlog.sync.batch import PushBatch
from kinlog.sync.rows import EDITABLE_MODELS, Row
from kinlog.sync.schemas import Mutation


def is_redundant_creation(batch: PushBatch, mutation: Mutation) -> bool:
    """A creation has its record's ID, so that any device that holds the record can replay it."""
    is_replayed_creation = mutation.applied_at is not None and mutation.mutation_id == mutation.entity_id
    return is_replayed_creation and bool(batch.find_row(EDITABLE_MODELS[mutation.entity_type], mutation.entity_id))


def pop_superseded_changes(batch: PushBatch, mutation: Mutation, changes: Row) -> Row:
    """Remove from `changes` the columns that were set again after a replayed `mutation` first applied."""
    if mutation.applied_at is None:
        return {}
    newer_columns = {
        column_name
        for applied_mutation in batch.list_applied_mutations(mutation.entity_id)
        if applied_mutation["applied_at"] > mutation.applied_at
        for column_name in applied_mutation["column_names"]
    }
    return {name: changes.pop(name) for name in newer_columns if name in changes}
