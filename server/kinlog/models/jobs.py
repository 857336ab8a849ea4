from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.core.errors import ErrorCode
from kinlog.models.base import Base


class JobState(StrEnum):
    PENDING = auto()
    PROCESSING = auto()
    DONE = auto()
    FAILED = auto()


class FileJob(Base):
    """A background job that generates one file."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspace.id", ondelete="CASCADE"), index=True, sort_order=-1
    )
    state: Mapped[JobState] = mapped_column(default=JobState.PENDING, index=True)
    # From 0 to 1.
    progress: Mapped[float] = mapped_column(default=0.0)
    error_code: Mapped[ErrorCode | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    # When the job was last requeued, claimed or reported progress.
    heartbeat_at: Mapped[datetime | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    sha256: Mapped[str | None]

    @property
    def storage_key(self) -> str:
        return f"workspaces/{self.workspace_id}/generated/{self.id}"

    @property
    def file_remote_id(self) -> UUID | None:
        return self.id if self.state is JobState.DONE else None
