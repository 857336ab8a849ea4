"""Bulk reads and writes of workspace rows.

A batch holds hundreds of rows, and ORM objects cost more than the queries do. Rows are therefore
plain dictionaries, and travel to and from PostgreSQL as one JSON value per table.
"""

from collections.abc import Collection, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import JSON, ColumnElement, Select, Text, Uuid, any_, bindparam, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from kinlog.models.attachments import Attachment
from kinlog.models.calendar import CalendarEvent
from kinlog.models.family import Child, Contact, Document, KeyInfo
from kinlog.models.incidents import Category, Incident, IncidentRevision
from kinlog.models.sync import EditableRow, SyncedRow, Tombstone, WorkspaceRow
from kinlog.sync import records

# Values by column name.
Row = dict[str, Any]
# The JSON form of a schema in RECORD_SCHEMAS.
RecordJson = dict[str, Any]

# A table's name is its entityType in the API.
EDITABLE_MODELS: dict[str, type[EditableRow]] = {
    model.__tablename__: model
    for model in (Category, Contact, Child, Document, KeyInfo, CalendarEvent, Incident, Attachment)
}

RECORD_SCHEMAS: dict[type[SyncedRow], type[records.SyncedRecord]] = {
    Category: records.CategoryRecord,
    Contact: records.ContactRecord,
    Child: records.ChildRecord,
    Document: records.DocumentRecord,
    KeyInfo: records.KeyInfoRecord,
    CalendarEvent: records.CalendarEventRecord,
    Incident: records.IncidentRecord,
    Attachment: records.AttachmentRecord,
    IncidentRevision: records.IncidentRevisionRecord,
    Tombstone: records.TombstoneRecord,
}


def match_ids(id_column: InstrumentedAttribute[UUID], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Equivalent to IN, with one bound parameter for any number of `ids`."""
    return id_column == any_(literal(list(ids), ARRAY(Uuid)))


def load_rows(
    session: Session, model: type[WorkspaceRow], workspace_id: UUID, condition: ColumnElement[bool]
) -> list[Row]:
    statement = select(model.__table__).where(model.workspace_id == workspace_id, condition)
    return [dict(row) for row in session.execute(statement).mappings()]


@cache
def build_upsert_statement(model: type[WorkspaceRow]) -> Insert:
    columns = model.__table__.columns
    source = (
        func.json_to_recordset(cast(bindparam("rows_json", type_=Text), JSON))
        .table_valued(*(column(table_column.name, table_column.type) for table_column in columns))
        .render_derived(with_types=True)
    )
    statement = insert(model).from_select(columns.keys(), select(source))
    return statement.on_conflict_do_update(index_elements=list(model.__table__.primary_key), set_=statement.excluded)


def save_rows(session: Session, model: type[WorkspaceRow], rows: Sequence[Row]) -> None:
    session.connection().execute(build_upsert_statement(model), {"rows_json": to_json(rows).decode()})


@cache
def select_record_columns(model: type[SyncedRow]) -> Select[Any]:
    return select(*(getattr(model, name).label(to_camel(name)) for name in RECORD_SCHEMAS[model].model_fields))


def load_records(
    session: Session, model: type[SyncedRow], workspace_id: UUID, condition: ColumnElement[bool]
) -> list[RecordJson]:
    matching_rows = select_record_columns(model).where(model.workspace_id == workspace_id, condition).subquery()
    return session.scalar(select(func.json_agg(matching_rows.table_valued()))) or []
