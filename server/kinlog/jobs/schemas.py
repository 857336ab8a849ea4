from datetime import datetime
from uuid import UUID

from kinlog.core.errors import ErrorCode
from kinlog.core.schemas import ApiModel
from kinlog.models.jobs import JobState


class FileJobResponse(ApiModel):
    id: UUID
    state: JobState
    progress: float
    error_code: ErrorCode | None
    created_at: datetime
    file_remote_id: UUID | None
    file_name: str
    size_bytes: int | None
    sha256: str | None
