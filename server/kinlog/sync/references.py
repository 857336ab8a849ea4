"""The columns that hold the IDs of other rows."""

from collections.abc import Iterator, Mapping
from typing import Any
from uuid import UUID

from kinlog.models.attachments import Attachment
from kinlog.models.family import Child, Contact, Document
from kinlog.models.incidents import Category, Incident
from kinlog.models.sync import EditableRow
from kinlog.sync.rows import EDITABLE_MODELS

# The column's name, the referenced model and the referenced ID.
Reference = tuple[str, type[EditableRow], UUID]

SINGLE_REFERENCE_MODELS: dict[str, type[EditableRow]] = {
    "category_id": Category,
    "child_id": Child,
    "incident_id": Incident,
    "attachment_id": Attachment,
    "photo_asset_id": Attachment,
}
LIST_REFERENCE_MODELS: dict[str, type[EditableRow]] = {
    "contact_ids": Contact,
    "child_ids": Child,
    "document_ids": Document,
}


def iterate_references(values: Mapping[str, Any]) -> Iterator[Reference]:
    """`values` is a row or the fields of a mutation, of any entity type."""
    for column_name, model in SINGLE_REFERENCE_MODELS.items():
        if referenced_id := values.get(column_name):
            yield column_name, model, referenced_id
    for column_name, model in LIST_REFERENCE_MODELS.items():
        for referenced_id in values.get(column_name, ()):
            yield column_name, model, referenced_id
    if "owner_id" in values and "owner_type" in values:
        yield "owner_id", EDITABLE_MODELS[values["owner_type"]], values["owner_id"]
