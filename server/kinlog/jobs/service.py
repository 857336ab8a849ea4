"""The state machine that reports and exports share: pending -> processing -> done or failed."""

import logging
import traceback
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinlog.adapters.storage import compute_file_digest
from kinlog.core.errors import ApiError, ErrorCode, NotFoundError, is_storage_full_error
from kinlog.models.jobs import FileJob, JobState
from kinlog.runtime import Runtime

HEARTBEAT_TIMEOUT = timedelta(minutes=10)
# A duplicate queue message is harmless, because only one worker can claim the job.
CLAIM_TIMEOUT = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 3

JobType = TypeVar("JobType", bound=FileJob)
ProgressCallback = Callable[[float], None]

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class JobContext:
    runtime: Runtime
    # A read-only snapshot, so that a concurrent sync cannot make the file inconsistent.
    session: Session
    output_path: Path
    # Takes a fraction from 0 to 1, and is the job's heartbeat. Each call is one transaction.
    report_progress: ProgressCallback


# Writes `context.output_path`. It may return more column values, which are stored with the done state.
FileGenerator = Callable[[JobContext, JobType], dict[str, object] | None]


class AttemptSupersededError(Exception):
    """The job was deleted, or another worker has claimed it."""


def get_job(session: Session, model: type[JobType], workspace_id: UUID, job_id: UUID) -> JobType:
    job = session.scalar(select(model).filter_by(id=job_id, workspace_id=workspace_id))
    if job is None:
        raise NotFoundError(f"job_id={job_id} not found")
    return job


def run_file_job(runtime: Runtime, model: type[JobType], job_id: UUID, generate_file: FileGenerator[JobType]) -> None:
    """Run `generate_file` if the job is pending, and store its file or its error code."""
    job = claim_job(runtime, model, job_id)
    if job is None:
        return
    try:
        run_attempt(runtime, job, generate_file)
    except AttemptSupersededError:
        logger.info("Discarded attempt=%d of job_id=%s", job.attempt_count, job.id)


def claim_job(runtime: Runtime, model: type[JobType], job_id: UUID) -> JobType | None:
    with runtime.session_factory.begin() as session:
        job = session.get(model, job_id, with_for_update=True)
        if job is None or job.state is not JobState.PENDING:
            return None
        job.state = JobState.PROCESSING
        job.attempt_count += 1
        job.heartbeat_at = runtime.clock.get_current_time()
        return job


def run_attempt(runtime: Runtime, job: JobType, generate_file: FileGenerator[JobType]) -> None:
    try:
        with runtime.storage.reserve_temporary_path() as output_path:
            with runtime.session_factory() as session:
                session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
                context = JobContext(runtime, session, output_path, lambda value: store_progress(runtime, job, value))
                column_values = generate_file(context, job)
            store_result(runtime, job, output_path, column_values or {})
    except AttemptSupersededError:
        raise
    except Exception as error:
        # The exception's message can quote user content, so only its type and stack are logged.
        stack = "".join(traceback.format_tb(error.__traceback__))
        logger.error("job_id=%s failed with %s\n%s", job.id, type(error).__name__, stack)
        store_failure(runtime, job, get_error_code(error))


def lock_attempt(session: Session, claimed_job: JobType) -> JobType:
    job = session.get(type(claimed_job), claimed_job.id, with_for_update=True)
    if job is None or job.attempt_count != claimed_job.attempt_count:
        raise AttemptSupersededError
    return job


def store_progress(runtime: Runtime, claimed_job: FileJob, progress: float) -> None:
    with runtime.session_factory.begin() as session:
        job = lock_attempt(session, claimed_job)
        job.progress = progress
        job.heartbeat_at = runtime.clock.get_current_time()


def store_result(runtime: Runtime, claimed_job: FileJob, output_path: Path, column_values: dict[str, object]) -> None:
    digest = compute_file_digest(output_path)
    with runtime.session_factory.begin() as session:
        # The row lock keeps a concurrent deletion from leaving the file behind.
        job = lock_attempt(session, claimed_job)
        runtime.storage.commit_file(output_path, job.storage_key)
        job.state = JobState.DONE
        job.progress = 1.0
        job.error_code = None
        job.size_bytes = digest.size_bytes
        job.sha256 = digest.sha256
        for column_name, value in column_values.items():
            setattr(job, column_name, value)


def store_failure(runtime: Runtime, claimed_job: FileJob, error_code: ErrorCode) -> None:
    with runtime.session_factory.begin() as session:
        job = lock_attempt(session, claimed_job)
        job.state = JobState.FAILED
        job.error_code = error_code


def get_error_code(error: Exception) -> ErrorCode:
    if isinstance(error, ApiError):
        return error.code
    if is_storage_full_error(error):
        return ErrorCode.STORAGE_FULL
    return ErrorCode.JOB_FAILED


def requeue_stalled_jobs(runtime: Runtime, model: type[FileJob], task_name: str) -> None:
    """Requeue jobs whose worker or queue message was lost. A job that keeps crashing its worker fails."""
    current_time = runtime.clock.get_current_time()
    active_at = func.coalesce(model.heartbeat_at, model.created_at)
    is_unclaimed = (model.state == JobState.PENDING) & (active_at < current_time - CLAIM_TIMEOUT)
    is_abandoned = (model.state == JobState.PROCESSING) & (active_at < current_time - HEARTBEAT_TIMEOUT)
    with runtime.session_factory.begin() as session:
        stalled_jobs = session.scalars(
            select(model).where(is_unclaimed | is_abandoned).with_for_update(skip_locked=True)
        ).all()
        for job in stalled_jobs:
            job.heartbeat_at = current_time
            job.progress = 0.0
            if job.attempt_count < MAX_ATTEMPT_COUNT:
                job.state = JobState.PENDING
            else:
                job.state = JobState.FAILED
                job.error_code = ErrorCode.JOB_FAILED
    for job in stalled_jobs:
        if job.state is JobState.PENDING:
            runtime.job_queue.enqueue_task(task_name, job.id)
