from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinlog.adapters.storage import StoredFile
from kinlog.auth.sessions import AuthenticatedUser
from kinlog.models.exports import Export
from kinlog.models.jobs import JobState


def find_export_file(session: Session, user: AuthenticatedUser, file_id: UUID) -> StoredFile | None:
    export = session.scalar(select(Export).filter_by(id=file_id, workspace_id=user.workspace_id, state=JobState.DONE))
    return StoredFile(export.storage_key, export.file_name, "application/zip") if export else None
