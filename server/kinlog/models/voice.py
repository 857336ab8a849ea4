from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.core.errors import ErrorCode
from kinlog.models.base import Base


class VoiceJobState(StrEnum):
    PROCESSING = auto()
    DONE = auto()
    FAILED = auto()


class VoiceJob(Base):
    """A temporary row. The device keeps the recording and attaches it to the incident."""

    __tablename__ = "voice_job"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspace.id", ondelete="CASCADE"), index=True)
    state: Mapped[VoiceJobState]
    recorded_at: Mapped[datetime]
    time_zone: Mapped[str]
    transcript: Mapped[str | None]
    # DraftFields in their JSON form.
    fields: Mapped[dict[str, Any] | None]
    error: Mapped[ErrorCode | None]
    attempt_count: Mapped[int]
    # No worker can claim the job before this time.
    leased_until: Mapped[datetime]
    expires_at: Mapped[datetime]

    @property
    def storage_key(self) -> str:
        return f"workspaces/{self.workspace_id}/voice/{self.id}"
