from datetime import datetime
from uuid import UUID

from kinlog.core.schemas import ApiModel, TimeZoneName
from kinlog.jobs.schemas import FileJobResponse
from kinlog.reports.schemas import LocaleName
from kinlog.sync.records import AttachmentSummary


class ExportRequest(ApiModel):
    """The zone and locale of the transcripts."""

    time_zone: TimeZoneName = "UTC"
    locale: LocaleName = "en-US"


class BundleRequest(ApiModel):
    """A cited file with a GPS position is omitted unless `includedGpsFileIds` has its ID."""

    included_gps_file_ids: frozenset[UUID] = frozenset()


class ExportResponse(FileJobResponse):
    report_id: UUID | None
    expires_at: datetime


class ReportOriginal(AttachmentSummary):
    entry_number: int
    exhibit_number: int | None
    has_gps_position: bool
    is_available: bool
