from datetime import timedelta
from uuid import UUID

from kinlog.jobs.service import JobContext, requeue_stalled_jobs, run_file_job
from kinlog.models.reports import Report, ReportKind
from kinlog.reports.report import write_report
from kinlog.reports.schemas import ReportRequest, TranscriptRequest
from kinlog.reports.transcript import write_transcript
from kinlog.runtime import Runtime
from kinlog.task_definitions import PeriodicTask, QueuedTask, TaskDefinition

GENERATE_REPORT_TASK = "reports.generate_report"


def write_pdf(context: JobContext, report: Report) -> dict[str, object]:
    if report.kind is ReportKind.TRANSCRIPT:
        return write_transcript(context, report.workspace_id, TranscriptRequest.model_validate(report.request))
    return write_report(context, report.workspace_id, ReportRequest.model_validate(report.request))


def generate_report(runtime: Runtime, report_id: UUID) -> None:
    run_file_job(runtime, Report, report_id, write_pdf)


def requeue_stalled_reports(runtime: Runtime) -> None:
    requeue_stalled_jobs(runtime, Report, GENERATE_REPORT_TASK)


TASKS: list[TaskDefinition] = [
    QueuedTask(GENERATE_REPORT_TASK, generate_report),
    PeriodicTask("reports.requeue_stalled_reports", requeue_stalled_reports, timedelta(minutes=1)),
]
