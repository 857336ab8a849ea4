import shutil
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from kinlog.adapters.storage import FileStorage
from kinlog.core.errors import ErrorCode, NotFoundError
from kinlog.models.family import Child, Contact
from kinlog.models.incidents import Category
from kinlog.models.voice import VoiceJob, VoiceJobState
from kinlog.voice.extraction.records import NamedRecord, WorkspaceRecords
from kinlog.voice.schemas import DraftFields

LEASE_DURATION = timedelta(minutes=2)
UNFINISHED_JOB_RETENTION = timedelta(hours=1)
FINISHED_JOB_RETENTION = timedelta(minutes=10)


def create_job(
    session: Session, workspace_id: UUID, recorded_at: datetime, time_zone: str, current_time: datetime
) -> VoiceJob:
    job = VoiceJob(
        id=uuid4(),
        workspace_id=workspace_id,
        state=VoiceJobState.PROCESSING,
        recorded_at=recorded_at,
        time_zone=time_zone,
        attempt_count=0,
        # The request holds the lease until the audio is stored.
        leased_until=current_time + LEASE_DURATION,
        expires_at=current_time + UNFINISHED_JOB_RETENTION,
    )
    session.add(job)
    return job


def store_audio(storage: FileStorage, job: VoiceJob, audio_file: BinaryIO) -> None:
    with storage.reserve_temporary_path() as temporary_path:
        with temporary_path.open("wb") as temporary_file:
            shutil.copyfileobj(audio_file, temporary_file)
        storage.commit_file(temporary_path, job.storage_key)


def release_lease(job: VoiceJob, current_time: datetime) -> None:
    # In the past, so that a worker whose clock is behind can claim the job.
    job.leased_until = current_time - LEASE_DURATION


def get_job(session: Session, workspace_id: UUID, job_id: UUID) -> VoiceJob:
    job = session.scalar(select(VoiceJob).filter_by(id=job_id, workspace_id=workspace_id))
    if job is None:
        raise NotFoundError(f"job_id={job_id} not found")
    return job


def build_claimable_condition(current_time: datetime) -> ColumnElement[bool]:
    return (VoiceJob.state == VoiceJobState.PROCESSING) & (VoiceJob.leased_until <= current_time)


def list_claimable_job_ids(session: Session, current_time: datetime) -> Sequence[UUID]:
    return session.scalars(select(VoiceJob.id).where(build_claimable_condition(current_time))).all()


def claim_job(session: Session, job_id: UUID, current_time: datetime) -> VoiceJob | None:
    """Return None if the job is finished, deleted or leased to another worker."""
    return session.scalar(
        update(VoiceJob)
        .where(VoiceJob.id == job_id, build_claimable_condition(current_time))
        .values(leased_until=current_time + LEASE_DURATION, attempt_count=VoiceJob.attempt_count + 1)
        .returning(VoiceJob)
    )


def finish_job(
    session: Session, job_id: UUID, transcript: str | None, outcome: DraftFields | ErrorCode, current_time: datetime
) -> None:
    """Store the first result only: a worker that outlives its lease can finish second."""
    statement = (
        update(VoiceJob)
        .filter_by(id=job_id, state=VoiceJobState.PROCESSING)
        .values(transcript=transcript, expires_at=current_time + FINISHED_JOB_RETENTION)
    )
    if isinstance(outcome, DraftFields):
        session.execute(statement.values(state=VoiceJobState.DONE, fields=outcome.model_dump(mode="json")))
    else:
        session.execute(statement.values(state=VoiceJobState.FAILED, error=outcome))


def delete_expired_jobs(session: Session, storage: FileStorage, current_time: datetime) -> None:
    expired_jobs = select(VoiceJob).where(VoiceJob.expires_at <= current_time).with_for_update(skip_locked=True)
    for job in session.scalars(expired_jobs).all():
        storage.delete_file(job.storage_key)
        session.delete(job)


def load_workspace_records(session: Session, workspace_id: UUID) -> WorkspaceRecords:
    filters = {"workspace_id": workspace_id, "deleted_at": None}
    categories = session.scalars(select(Category).filter_by(**filters, archived=False).order_by(Category.created_at))
    contacts = session.scalars(select(Contact).filter_by(**filters).order_by(Contact.created_at))
    children = session.scalars(select(Child).filter_by(**filters).order_by(Child.created_at))
    return WorkspaceRecords(
        categories=[NamedRecord(category.id, category.name) for category in categories],
        contacts=[NamedRecord(contact.id, contact.name, contact.relation) for contact in contacts],
        children=[NamedRecord(child.id, child.name) for child in children],
    )
