from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.jobs import FileJob


class Export(FileJob):
    """A ZIP of all of a user's data or, with `report_id`, the bundle of one report and its original files."""

    __tablename__ = "export"

    # Not a foreign key: a cascade would delete this row and leave its file behind.
    report_id: Mapped[UUID | None]
    # An ExportRequest or, with report_id, a BundleRequest in its JSON form.
    request: Mapped[dict[str, Any]]
    file_name: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)
