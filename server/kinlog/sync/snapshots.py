"""A snapshot is one version of an incident, readable without any other row."""

from collections.abc import Iterable, Mapping
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from kinlog.models.attachments import Attachment
from kinlog.models.family import Child, Contact, Document
from kinlog.models.incidents import Category, Incident
from kinlog.sync.records import AttachmentSummary, IncidentRecord, IncidentSnapshot
from kinlog.sync.rows import Row


def load_current_names(session: Session, workspace_id: UUID) -> dict[UUID, str]:
    """Return the name of everything that an incident can reference, including deleted rows."""
    statement = union_all(
        select(Category.id, Category.name).filter_by(workspace_id=workspace_id),
        select(Contact.id, Contact.name).filter_by(workspace_id=workspace_id),
        select(Child.id, Child.name).filter_by(workspace_id=workspace_id),
        select(Document.id, Document.title).filter_by(workspace_id=workspace_id),
    )
    return {row.id: row.name for row in session.execute(statement)}


def build_snapshot(
    incident: Incident | Row, names_by_id: Mapping[UUID, str], attachments: Iterable[Attachment | Row]
) -> IncidentSnapshot:
    record = IncidentRecord.model_validate(incident)
    return IncidentSnapshot(
        **dict(record),
        category_name=names_by_id[record.category_id],
        contact_names=[names_by_id[contact_id] for contact_id in record.contact_ids],
        child_names=[names_by_id[child_id] for child_id in record.child_ids],
        document_titles=[names_by_id[document_id] for document_id in record.document_ids],
        attachments=[AttachmentSummary.model_validate(attachment) for attachment in attachments],
    )
