import logging
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from kinlog.core.errors import ApiError, ErrorCode
from kinlog.models.voice import VoiceJob
from kinlog.runtime import Runtime
from kinlog.task_definitions import PeriodicTask, QueuedTask, TaskDefinition
from kinlog.voice import service
from kinlog.voice.extraction.draft import extract_fields
from kinlog.voice.schemas import DraftFields
from kinlog.voice.transcription import transcribe_file

PROCESS_VOICE_JOB = "process_voice_job"
MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


def process_voice_job(runtime: Runtime, job_id: UUID) -> None:
    with runtime.session_factory.begin() as session:
        job = service.claim_job(session, job_id, runtime.clock.get_current_time())
    if job is None:
        return
    transcript, outcome = structure_recording(runtime, job)
    with runtime.session_factory.begin() as session:
        service.finish_job(session, job_id, transcript, outcome, runtime.clock.get_current_time())
    runtime.storage.delete_file(job.storage_key)


def structure_recording(runtime: Runtime, job: VoiceJob) -> tuple[str | None, DraftFields | ErrorCode]:
    """Return the transcript, which is kept when extraction fails, and the fields or the error code."""
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        logger.error("job_id=%s exceeded MAX_ATTEMPT_COUNT=%d", job.id, MAX_ATTEMPT_COUNT)
        return None, ErrorCode.JOB_FAILED
    transcript = None
    try:
        transcript = transcribe_file(runtime.speech_recognizer, runtime.storage.get_path(job.storage_key))
        with runtime.session_factory() as session:
            records = service.load_workspace_records(session, job.workspace_id)
        return transcript, extract_fields(transcript, job.recorded_at.astimezone(ZoneInfo(job.time_zone)), records)
    except ApiError as error:
        return transcript, error.code
    except Exception as error:
        # The exception's message can quote the transcript, so only its type is logged.
        logger.error("job_id=%s failed with %s", job.id, type(error).__name__)
        return transcript, ErrorCode.JOB_FAILED


def requeue_voice_jobs(runtime: Runtime) -> None:
    with runtime.session_factory() as session:
        job_ids = service.list_claimable_job_ids(session, runtime.clock.get_current_time())
    for job_id in job_ids:
        runtime.job_queue.enqueue_task(PROCESS_VOICE_JOB, job_id)


def purge_voice_jobs(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        service.delete_expired_jobs(session, runtime.storage, runtime.clock.get_current_time())


TASKS: list[TaskDefinition] = [
    QueuedTask(PROCESS_VOICE_JOB, process_voice_job),
    PeriodicTask("requeue_voice_jobs", requeue_voice_jobs, timedelta(seconds=30)),
    PeriodicTask("purge_voice_jobs", purge_voice_jobs, timedelta(minutes=1)),
]
