from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from kinlog.core.schemas import Timestamp, TimeZoneName
from kinlog.dependencies import CurrentTime, CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.files.service import check_content_length
from kinlog.rate_limits.service import RateLimit
from kinlog.voice import service
from kinlog.voice.schemas import VoiceJobResponse
from kinlog.voice.tasks import PROCESS_VOICE_JOB

VOICE_JOBS_PER_USER = RateLimit("voice_jobs_per_user", max_count=20, window=timedelta(minutes=15))

router = APIRouter(tags=["voice"])


@router.post("/voice", status_code=202)
def create_voice_job(
    audio: UploadFile,
    recorded_at: Annotated[Timestamp, Form(alias="recordedAt")],
    time_zone: Annotated[TimeZoneName, Form(alias="timeZone")],
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> VoiceJobResponse:
    runtime.rate_limiter.enforce_limit(session, VOICE_JOBS_PER_USER, user.id, current_time)
    check_content_length(audio.size or 0)
    job = service.create_job(session, user.workspace_id, recorded_at, time_zone, current_time)
    session.commit()
    # The row is committed first, so that a crash leaves no audio file that the purge cannot find.
    service.store_audio(runtime.storage, job, audio.file)
    service.release_lease(job, current_time)
    session.commit()
    runtime.job_queue.enqueue_task(PROCESS_VOICE_JOB, job.id)
    return VoiceJobResponse.model_validate(job)


@router.get("/voice/{job_id}")
def get_voice_job(job_id: UUID, user: CurrentUser, session: DatabaseSession) -> VoiceJobResponse:
    return VoiceJobResponse.model_validate(service.get_job(session, user.workspace_id, job_id))
