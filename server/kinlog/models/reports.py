from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.base import Base
from kinlog.models.jobs import FileJob


class ReportKind(StrEnum):
    REPORT = auto()
    TRANSCRIPT = auto()


class Report(FileJob):
    """A generated PDF. A transcript too is private to the workspace that requested it."""

    __tablename__ = "report"

    kind: Mapped[ReportKind]
    # A ReportRequest or a TranscriptRequest in its JSON form, depending on kind.
    request: Mapped[dict[str, Any]]
    file_name: Mapped[str]
    verification_code: Mapped[str | None]
    page_count: Mapped[int | None]
    entry_count: Mapped[int | None]
    # CitedFile values in their JSON form.
    cited_files: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list, deferred=True)


class PdfVerification(Base):
    """Outlives its report, so that a shared PDF stays verifiable after the author deletes the stored copy."""

    __tablename__ = "pdf_verification"

    code: Mapped[str] = mapped_column(primary_key=True)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspace.id", ondelete="CASCADE"), index=True)
    generated_at: Mapped[datetime]
    sha256: Mapped[str]
