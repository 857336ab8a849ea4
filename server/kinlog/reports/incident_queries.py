"""Loads the incidents of a report with their history and files."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from kinlog.models.attachments import Attachment, AttachmentOwnerType
from kinlog.models.family import Child, Contact, Document
from kinlog.models.incidents import Incident, IncidentRevision, IncidentStatus
from kinlog.reports.initials import NameRedactor
from kinlog.reports.periods import Period
from kinlog.reports.schemas import ReportRequest
from kinlog.sync.records import IncidentSnapshot
from kinlog.sync.snapshots import build_snapshot, load_current_names

# The occurred_at of a stated month that overlaps the period can lie this far outside it.
APPROXIMATE_TIME_MARGIN = timedelta(days=33)


@dataclass(frozen=True)
class CitedDocument:
    title: str
    # None when the phone has not sent the document's file record.
    attachment: Attachment | None


@dataclass(frozen=True)
class IncidentEntry:
    incident: Incident
    current_version: IncidentSnapshot
    earlier_versions: list[IncidentSnapshot]
    attachments: list[Attachment]
    documents: list[CitedDocument]


def select_candidates(workspace_id: UUID, request: ReportRequest) -> Select[Incident]:
    period = Period.from_request(request)
    statement = select(Incident).where(
        Incident.workspace_id == workspace_id,
        Incident.deleted_at.is_(None),
        Incident.status == IncidentStatus.SAVED,
        Incident.occurred_at >= period.start_time - APPROXIMATE_TIME_MARGIN,
        Incident.occurred_at < period.end_time + APPROXIMATE_TIME_MARGIN,
    )
    if request.category_ids:
        statement = statement.where(Incident.category_id.in_(request.category_ids))
    if request.child_ids:
        statement = statement.where(Incident.child_ids.overlap(request.child_ids))
    return statement


def has_matching_incident(session: Session, workspace_id: UUID, request: ReportRequest) -> bool:
    with session.scalars(select_candidates(workspace_id, request).execution_options(yield_per=20)) as candidates:
        return any(map(Period.from_request(request).overlaps_incident, candidates))


def list_matching_incidents(session: Session, workspace_id: UUID, request: ReportRequest) -> list[Incident]:
    candidates = session.scalars(select_candidates(workspace_id, request).order_by(Incident.created_at, Incident.id))
    return list(filter(Period.from_request(request).overlaps_incident, candidates))


def load_incident_entries(session: Session, workspace_id: UUID, request: ReportRequest) -> list[IncidentEntry]:
    candidate_ids = select_candidates(workspace_id, request).with_only_columns(Incident.id)
    names_by_id = load_current_names(session, workspace_id)
    attachments_by_incident = load_attachments(session, workspace_id, candidate_ids)
    versions_by_incident = load_earlier_versions(session, workspace_id, candidate_ids)
    documents_by_id = load_documents(session, workspace_id)
    return [
        IncidentEntry(
            incident=incident,
            current_version=build_snapshot(incident, names_by_id, attachments_by_incident[incident.id]),
            earlier_versions=versions_by_incident[incident.id],
            attachments=attachments_by_incident[incident.id],
            documents=[documents_by_id[document_id] for document_id in incident.document_ids],
        )
        for incident in list_matching_incidents(session, workspace_id, request)
    ]


def load_attachments(session: Session, workspace_id: UUID, incident_ids: Select[UUID]) -> dict[UUID, list[Attachment]]:
    attachments_by_incident = defaultdict(list)
    for attachment in session.scalars(
        select(Attachment)
        .filter_by(workspace_id=workspace_id, owner_type=AttachmentOwnerType.INCIDENT, deleted_at=None)
        .where(Attachment.owner_id.in_(incident_ids))
        .order_by(Attachment.created_at, Attachment.file_name)
    ):
        attachments_by_incident[attachment.owner_id].append(attachment)
    return attachments_by_incident


def load_earlier_versions(
    session: Session, workspace_id: UUID, incident_ids: Select[UUID]
) -> dict[UUID, list[IncidentSnapshot]]:
    versions_by_incident = defaultdict(list)
    for revision in session.scalars(
        select(IncidentRevision)
        .where(IncidentRevision.workspace_id == workspace_id, IncidentRevision.incident_id.in_(incident_ids))
        .order_by(IncidentRevision.sync_version)
    ):
        versions_by_incident[revision.incident_id].append(IncidentSnapshot.model_validate(revision.snapshot))
    return versions_by_incident


def load_documents(session: Session, workspace_id: UUID) -> dict[UUID, CitedDocument]:
    """Include deleted documents, which stay in the reports of the incidents that cite them."""
    rows = session.execute(
        select(Document, Attachment)
        .where(Document.workspace_id == workspace_id)
        .outerjoin(Attachment, (Attachment.workspace_id == workspace_id) & (Attachment.id == Document.attachment_id))
    )
    return {document.id: CitedDocument(document.title, attachment) for document, attachment in rows}


def load_name_redactor(session: Session, workspace_id: UUID, parent_names: Sequence[str]) -> NameRedactor:
    """Cover every child of the workspace, deleted or not, and the names that they had in any incident version."""
    children = session.scalars(select(Child).filter_by(workspace_id=workspace_id).order_by(Child.created_at, Child.id))
    names_by_child_id = {child.id: [child.name] for child in children}
    snapshot = IncidentRevision.snapshot
    for child_ids, child_names in session.execute(
        select(snapshot["childIds"], snapshot["childNames"])
        .where(IncidentRevision.workspace_id == workspace_id)
        .distinct()
    ):
        for child_id, name in zip(child_ids, child_names, strict=True):
            names_by_child_id.setdefault(UUID(child_id), []).append(name)
    for names_at_receipt in session.scalars(
        select(Incident.reference_names).filter_by(workspace_id=workspace_id).distinct()
    ):
        for child_id, names in names_by_child_id.items():
            if child_id.hex in names_at_receipt:
                names.append(names_at_receipt[child_id.hex])
    contact_names = session.scalars(select(Contact.name).filter_by(workspace_id=workspace_id))
    return NameRedactor(list(names_by_child_id.values()), [*parent_names, *contact_names])
