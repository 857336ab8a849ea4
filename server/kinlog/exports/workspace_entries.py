"""The part of an export that comes from the user's private workspace."""

from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinlog.exports.archive import ArchiveWriter, SourceFile
from kinlog.exports.incident_csv import IncidentReferences, serialize_incidents
from kinlog.exports.records import FETCH_ROW_COUNT, ExportedAttachment, ExportedIncident, ExportedRevision
from kinlog.models.attachments import Attachment, AttachmentOwnerType
from kinlog.models.calendar import CalendarEvent
from kinlog.models.family import Child, Contact, Document, KeyInfo
from kinlog.models.incidents import Category, Incident, IncidentRevision, IncidentStatus
from kinlog.models.sync import SyncedRow
from kinlog.sync import records

RECORD_FILES: dict[str, tuple[type[SyncedRow], type[records.SyncedRecord]]] = {
    "incidents": (Incident, ExportedIncident),
    "incident_revisions": (IncidentRevision, ExportedRevision),
    "categories": (Category, records.CategoryRecord),
    "children": (Child, records.ChildRecord),
    "contacts": (Contact, records.ContactRecord),
    "documents": (Document, records.DocumentRecord),
    "key_info": (KeyInfo, records.KeyInfoRecord),
    "calendar_events": (CalendarEvent, records.CalendarEventRecord),
}

Row = TypeVar("Row", bound=SyncedRow)


def iterate_rows(session: Session, model: type[Row], workspace_id: UUID) -> Iterable[Row]:
    """Include soft-deleted rows. Incidents are in time order, and other rows in the order of their last change."""
    statement = select(model).filter_by(workspace_id=workspace_id)
    if model is Incident:
        statement = statement.order_by(Incident.occurred_at)
    return session.scalars(statement.order_by(model.sync_version).execution_options(yield_per=FETCH_ROW_COUNT))


def add_record_files(archive: ArchiveWriter, session: Session, workspace_id: UUID) -> None:
    for file_stem, (model, schema) in RECORD_FILES.items():
        rows = iterate_rows(session, model, workspace_id)
        archive.add_json_array(f"records/{file_stem}.json", map(schema.model_validate, rows))


def add_attachment(archive: ArchiveWriter, session: Session, attachment: Attachment) -> ExportedAttachment:
    exported_attachment = ExportedAttachment.model_validate(attachment)
    exported_attachment.path = archive.add_file(
        SourceFile(
            directory=get_attachment_directory(session, attachment),
            display_name=attachment.file_name,
            mime=attachment.mime,
            sha256=attachment.sha256,
            storage_key=attachment.storage_key if attachment.uploaded_at else None,
        )
    )
    return exported_attachment


def get_attachment_directory(session: Session, attachment: Attachment) -> str:
    if attachment.owner_type is AttachmentOwnerType.DOCUMENT:
        return "files/documents"
    if attachment.owner_type is AttachmentOwnerType.CHILD:
        return "files/children"
    incident = session.get(Incident, (attachment.workspace_id, attachment.owner_id))
    stated_time = ExportedIncident.model_validate(incident).model_dump()["occurredAt"] if incident else "undated"
    return f"files/incidents/{stated_time.partition('T')[0]} {attachment.owner_id.hex[:8]}"


def add_incident_csv(
    archive: ArchiveWriter, session: Session, workspace_id: UUID, attachments: list[ExportedAttachment]
) -> None:
    references = load_incident_references(session, workspace_id, attachments)
    incidents = (
        incident
        for incident in iterate_rows(session, Incident, workspace_id)
        if incident.deleted_at is None and incident.status is IncidentStatus.SAVED
    )
    archive.add_text("incidents.csv", serialize_incidents(incidents, references))


def load_incident_references(
    session: Session, workspace_id: UUID, attachments: list[ExportedAttachment]
) -> IncidentReferences:
    attachments_by_incident_id = defaultdict(list)
    for attachment in attachments:
        if attachment.owner_type is AttachmentOwnerType.INCIDENT and attachment.deleted_at is None:
            attachments_by_incident_id[attachment.owner_id].append(attachment)
    revision_counts = session.execute(
        select(IncidentRevision.incident_id, func.count())
        .filter_by(workspace_id=workspace_id)
        .group_by(IncidentRevision.incident_id)
    )
    return IncidentReferences(
        category_names={row.id: row.name for row in iterate_rows(session, Category, workspace_id)},
        contact_names={row.id: row.name for row in iterate_rows(session, Contact, workspace_id)},
        child_names={row.id: row.name for row in iterate_rows(session, Child, workspace_id)},
        document_titles={row.id: row.title for row in iterate_rows(session, Document, workspace_id)},
        attachments_by_incident_id=attachments_by_incident_id,
        revision_counts=dict(revision_counts.all()),
    )
