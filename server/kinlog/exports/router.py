from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from kinlog.dependencies import CurrentTime, CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.exports import service
from kinlog.exports.bundle import list_originals
from kinlog.exports.schemas import BundleRequest, ExportRequest, ExportResponse, ReportOriginal
from kinlog.exports.tasks import GENERATE_EXPORT_TASK
from kinlog.rate_limits.service import RateLimit

EXPORTS_PER_USER = RateLimit("exports_per_user", max_count=5, window=timedelta(minutes=15))
BUNDLES_PER_USER = RateLimit("bundles_per_user", max_count=10, window=timedelta(minutes=15))
# Listing reads every cited file.
ORIGINAL_LISTS_PER_USER = RateLimit("original_lists_per_user", max_count=60, window=timedelta(minutes=15))

router = APIRouter(tags=["exports"])


@router.post("/exports", status_code=202)
def create_export(
    body: ExportRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> ExportResponse:
    runtime.rate_limiter.enforce_limit(session, EXPORTS_PER_USER, user.id, current_time)
    export = service.create_full_export(session, user.workspace_id, body, current_time)
    session.commit()
    runtime.job_queue.enqueue_task(GENERATE_EXPORT_TASK, export.id)
    return ExportResponse.model_validate(export)


@router.get("/exports")
def list_exports(user: CurrentUser, session: DatabaseSession, current_time: CurrentTime) -> list[ExportResponse]:
    exports = service.list_full_exports(session, user.workspace_id, current_time)
    return [ExportResponse.model_validate(export) for export in exports]


@router.get("/exports/{id}")
def get_export(id: UUID, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime) -> ExportResponse:
    return ExportResponse.model_validate(service.get_export(session, user.workspace_id, id, current_time))


@router.get("/reports/{id}/originals")
def list_report_originals(
    id: UUID, user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency, current_time: CurrentTime
) -> list[ReportOriginal]:
    runtime.rate_limiter.enforce_limit(session, ORIGINAL_LISTS_PER_USER, user.id, current_time)
    return list_originals(runtime.storage, service.get_finished_report(session, user.workspace_id, id))


@router.post("/reports/{id}/bundle", status_code=202)
def create_report_bundle(
    id: UUID,
    body: BundleRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> ExportResponse:
    runtime.rate_limiter.enforce_limit(session, BUNDLES_PER_USER, user.id, current_time)
    report = service.get_finished_report(session, user.workspace_id, id)
    export = service.get_or_create_bundle(session, report, body, current_time)
    session.commit()
    runtime.job_queue.enqueue_task(GENERATE_EXPORT_TASK, export.id)
    return ExportResponse.model_validate(export)
