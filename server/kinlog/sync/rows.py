"""Bulk reads and writes of workspace rows.

A batch holds hundreds of rows, and ORM objects cost more than the queries do. Rows are therefore
plain dictionaries.
"""

from collections.abc import Collection, Iterable
from functools import cache
from operator import itemgetter
from typing import Any, cast
from uuid import UUID

import psycopg
from psycopg import sql
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, any_, literal, select
from sqlalchemy.orm import InstrumentedAttribute, Session
from sqlalchemy.types import NullType

from kinlog.models.attachments import Attachment
from kinlog.models.calendar import CalendarEvent
from kinlog.models.family import Child, Contact, Document, KeyInfo
from kinlog.models.incidents import Category, Incident, IncidentRevision
from kinlog.models.sync import EditableRow, SyncedRow, Tombstone, WorkspaceRow
from kinlog.sync import records

# Values by column name.
Row = dict[str, Any]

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
    """Equivalent to IN. An array literal binds several times faster than a list of `ids`."""
    array_literal = "{" + ",".join(row_id.hex for row_id in ids) + "}"
    # NullType leaves the parameter untyped; PostgreSQL would cast a text parameter again for every row.
    return id_column == any_(literal(array_literal, NullType()))


def load_rows(
    session: Session, model: type[WorkspaceRow], workspace_id: UUID, condition: ColumnElement[bool]
) -> list[Row]:
    statement = select(model.__table__).where(model.workspace_id == workspace_id, condition)
    result = session.execute(statement)
    column_names = list(result.keys())
    return [dict(zip(column_names, values, strict=True)) for values in result.all()]


def copy_rows(session: Session, model: type[WorkspaceRow], rows: Iterable[Row]) -> None:
    """Insert `rows` with a binary COPY, which PostgreSQL stores while later rows are still being encoded."""
    connection = session.connection()
    columns = model.__table__.columns
    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT BINARY)").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, columns.keys()))
    )
    get_values = itemgetter(*columns.keys())
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        copy.set_types([column.type.compile(connection.dialect).lower().partition("(")[0] for column in columns])
        for row in rows:
            copy.write_row(get_values(row))


@cache
def list_record_columns(model: type[SyncedRow]) -> list[tuple[str, str]]:
    """Return the name and the JSON key of each column in the record schema of `model`."""
    return [(name, to_camel(name)) for name in RECORD_SCHEMAS[model].model_fields]


def build_record(model: type[SyncedRow], row: Row) -> dict[str, Any]:
    """Return the JSON keys and values of the record schema of `model`, without validating them again."""
    if model is Attachment:
        attachment = Attachment(**row)
        row = row | {"remote_id": attachment.remote_id, "upload_state": attachment.upload_state}
    return {key: row[name] for name, key in list_record_columns(model)}
