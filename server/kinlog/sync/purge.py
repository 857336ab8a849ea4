"""Erases records that have been soft-deleted for RETENTION_PERIOD, and leaves a tombstone for each."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Text, any_, cast, delete, exists, or_, select, union
from sqlalchemy.orm import Session

from kinlog.models.accounts import Workspace
from kinlog.models.attachments import Attachment, AttachmentOwnerType, build_attachment_storage_key
from kinlog.models.calendar import CalendarEvent
from kinlog.models.family import Child, Contact, Document, KeyInfo
from kinlog.models.incidents import Category, Incident, IncidentRevision
from kinlog.models.sync import EditableRow, EntityType, SyncedRow, Tombstone
from kinlog.sync.versions import allocate_sync_version, lock_workspace

RETENTION_PERIOD = timedelta(days=30)
# A model precedes the models whose rows it can keep from being purged.
PURGE_ORDER = (Incident, CalendarEvent, KeyInfo, Document, Child, Contact, Category, Attachment)
# These references do not keep a row: they are cleared when it is purged.
OPTIONAL_LINKS = ((CalendarEvent, "incident_id"), (Document, "child_id"), (KeyInfo, "child_id"))


def match_expired_rows(model: type[EditableRow], current_time: datetime) -> ColumnElement[bool]:
    return model.deleted_at <= current_time - RETENTION_PERIOD


def list_workspaces_with_expired_rows(session: Session, current_time: datetime) -> list[UUID]:
    statements = [select(model.workspace_id).where(match_expired_rows(model, current_time)) for model in PURGE_ORDER]
    return list(session.scalars(union(*statements)))


def list_purged_storage_keys(session: Session) -> list[str]:
    tombstones = session.execute(
        select(Tombstone.workspace_id, Tombstone.id).filter_by(entity_type=EntityType.ATTACHMENT)
    )
    return [build_attachment_storage_key(workspace_id, attachment_id) for workspace_id, attachment_id in tombstones]


def purge_workspace(session: Session, workspace_id: UUID, current_time: datetime) -> None:
    workspace = lock_workspace(session, workspace_id)
    for model in PURGE_ORDER:
        statement = select(model).where(model.workspace_id == workspace_id, match_expired_rows(model, current_time))
        for row in session.scalars(statement).all():
            if not is_retained(session, row):
                purge_row(session, workspace, row)


def is_retained(session: Session, row: EditableRow) -> bool:
    # A cited document also keeps a file that has since been replaced.
    if isinstance(row, Attachment) and row.owner_type is AttachmentOwnerType.DOCUMENT:
        return any(is_referenced(session, row.workspace_id, row_id) for row_id in (row.id, row.owner_id))
    return is_referenced(session, row.workspace_id, row.id)


def is_referenced(session: Session, workspace_id: UUID, row_id: UUID) -> bool:
    conditions: dict[type[SyncedRow], ColumnElement[bool]] = {
        Incident: or_(
            Incident.category_id == row_id,
            any_(Incident.contact_ids + Incident.child_ids + Incident.document_ids) == row_id,
        ),
        IncidentRevision: cast(IncidentRevision.snapshot, Text).contains(f'"{row_id}"'),
        CalendarEvent: any_(CalendarEvent.child_ids) == row_id,
        Document: Document.attachment_id == row_id,
        Child: Child.photo_asset_id == row_id,
    }
    checks = [exists().where(model.workspace_id == workspace_id, condition) for model, condition in conditions.items()]
    return bool(session.scalar(select(or_(*checks))))


def purge_row(session: Session, locked_workspace: Workspace, row: EditableRow) -> None:
    workspace_id = locked_workspace.id
    # The owner's tombstone precedes those of its files, so that a device can still copy them with it.
    session.add(
        Tombstone(
            workspace_id=workspace_id,
            id=row.id,
            entity_type=EntityType(row.__tablename__),
            sync_version=allocate_sync_version(locked_workspace),
        )
    )
    session.delete(row)
    session.execute(delete(IncidentRevision).filter_by(workspace_id=workspace_id, incident_id=row.id))
    for attachment in session.scalars(select(Attachment).filter_by(workspace_id=workspace_id, owner_id=row.id)).all():
        purge_row(session, locked_workspace, attachment)
    for model, column_name in OPTIONAL_LINKS:
        for linked_row in session.scalars(select(model).filter_by(workspace_id=workspace_id, **{column_name: row.id})):
            setattr(linked_row, column_name, None)
            linked_row.sync_version = allocate_sync_version(locked_workspace)
