from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session

from kinlog.adapters.storage import FileStorage
from kinlog.core.errors import NotFoundError
from kinlog.exports.schemas import BundleRequest, ExportRequest
from kinlog.jobs.service import get_job
from kinlog.models.exports import Export
from kinlog.models.jobs import JobState
from kinlog.models.reports import Report, ReportKind
from kinlog.reports.cited_files import list_cited_files

EXPORT_LIFETIME = timedelta(days=7)
# Per workspace, for full exports and for bundles. Each can be as large as the storage quota.
MAX_STORED_EXPORT_COUNT = 3


def create_full_export(session: Session, workspace_id: UUID, request: ExportRequest, current_time: datetime) -> Export:
    export = Export(
        workspace_id=workspace_id,
        request=request.model_dump(mode="json"),
        file_name=f"Kinlog export {current_time.astimezone(ZoneInfo(request.time_zone)).date()}.zip",
        created_at=current_time,
        expires_at=current_time + EXPORT_LIFETIME,
    )
    session.add(export)
    return export


def get_or_create_bundle(session: Session, report: Report, request: BundleRequest, current_time: datetime) -> Export:
    """A repeated request resumes the earlier job, unless that failed or expired."""
    uncited_ids = request.included_gps_file_ids - {cited_file.id for cited_file in list_cited_files(report)}
    if uncited_ids:
        raise NotFoundError(f"file_id={min(uncited_ids)} not found in report_id={report.id}")
    for export in session.scalars(
        select(Export)
        .filter_by(workspace_id=report.workspace_id, report_id=report.id)
        .where(Export.state != JobState.FAILED, Export.expires_at > current_time)
    ):
        if BundleRequest.model_validate(export.request) == request:
            return export
    export = Export(
        workspace_id=report.workspace_id,
        report_id=report.id,
        request=request.model_dump(mode="json"),
        file_name=f"{report.file_name.removesuffix('.pdf')} with originals.zip",
        created_at=current_time,
        expires_at=current_time + EXPORT_LIFETIME,
    )
    session.add(export)
    return export


def get_finished_report(session: Session, workspace_id: UUID, report_id: UUID) -> Report:
    report = get_job(session, Report, workspace_id, report_id)
    if report.kind is not ReportKind.REPORT or report.state is not JobState.DONE:
        raise NotFoundError(f"report_id={report_id} with kind={report.kind} state={report.state} has no originals")
    return report


def get_export(session: Session, workspace_id: UUID, export_id: UUID, current_time: datetime) -> Export:
    export = get_job(session, Export, workspace_id, export_id)
    if export.expires_at <= current_time:
        raise NotFoundError(f"export_id={export_id} has expired")
    return export


def list_full_exports(session: Session, workspace_id: UUID, current_time: datetime) -> Sequence[Export]:
    return session.scalars(
        select(Export)
        .filter_by(workspace_id=workspace_id, report_id=None)
        .where(Export.expires_at > current_time)
        .order_by(Export.created_at.desc())
    ).all()


def delete_old_exports(session: Session, storage: FileStorage, current_time: datetime) -> None:
    """Delete expired exports, bundles of deleted reports, and all but the newest MAX_STORED_EXPORT_COUNT."""
    recency_rank = func.row_number().over(
        partition_by=[Export.workspace_id, Export.report_id.is_(None)], order_by=Export.created_at.desc()
    )
    ranked = select(Export.id, recency_rank.label("recency_rank")).filter_by(state=JobState.DONE).subquery()
    superseded_ids = select(ranked.c.id).where(ranked.c.recency_rank > MAX_STORED_EXPORT_COUNT)
    is_report_deleted = Export.report_id.is_not(None) & ~exists().where(Report.id == Export.report_id)
    old_exports = session.scalars(
        select(Export)
        .where(or_(Export.expires_at <= current_time, is_report_deleted, Export.id.in_(superseded_ids)))
        .with_for_update(skip_locked=True)
    ).all()
    for export in old_exports:
        # The file goes first: after a crash, the row that remains makes the next run try again.
        storage.delete_file(export.storage_key)
        session.delete(export)
