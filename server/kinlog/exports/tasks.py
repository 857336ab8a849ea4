from datetime import timedelta
from uuid import UUID

from kinlog.exports import service
from kinlog.exports.bundle import write_bundle
from kinlog.exports.full_export import write_full_export
from kinlog.exports.schemas import BundleRequest, ExportRequest
from kinlog.jobs.service import JobContext, requeue_stalled_jobs, run_file_job
from kinlog.models.exports import Export
from kinlog.runtime import Runtime
from kinlog.task_definitions import PeriodicTask, QueuedTask, TaskDefinition

GENERATE_EXPORT_TASK = "exports.generate_export"


def write_export(context: JobContext, export: Export) -> None:
    if export.report_id is None:
        write_full_export(context, export.workspace_id, ExportRequest.model_validate(export.request))
    else:
        report = service.get_finished_report(context.session, export.workspace_id, export.report_id)
        write_bundle(context, report, BundleRequest.model_validate(export.request))


def generate_export(runtime: Runtime, export_id: UUID) -> None:
    run_file_job(runtime, Export, export_id, write_export)
    delete_old_exports(runtime)


def requeue_stalled_exports(runtime: Runtime) -> None:
    requeue_stalled_jobs(runtime, Export, GENERATE_EXPORT_TASK)


def delete_old_exports(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        service.delete_old_exports(session, runtime.storage, runtime.clock.get_current_time())


TASKS: list[TaskDefinition] = [
    QueuedTask(GENERATE_EXPORT_TASK, generate_export),
    PeriodicTask("exports.requeue_stalled_exports", requeue_stalled_exports, timedelta(minutes=1)),
    PeriodicTask("exports.delete_old_exports", delete_old_exports, timedelta(minutes=10)),
]
