"""Where exported records differ from the records of the API."""

from datetime import datetime
from zoneinfo import ZoneInfo

from pydantic import field_serializer

from kinlog.conversations.schemas import MessageResponse
from kinlog.models.incidents import TimePrecision
from kinlog.sync.records import (
    AttachmentRecord,
    IncidentContent,
    IncidentRecord,
    IncidentRevisionRecord,
    IncidentSnapshot,
)

FETCH_ROW_COUNT = 500


class ExportedIncidentContent(IncidentContent):
    @field_serializer("occurred_at")
    def serialize_occurred_at(self, occurred_at: datetime) -> str:
        """Return ISO 8601 with no more precision than the user stated."""
        local_time = occurred_at.astimezone(ZoneInfo(self.time_zone))
        match self.occurred_at_precision:
            case TimePrecision.MONTH:
                return f"{local_time:%Y-%m}"
            case TimePrecision.DAY:
                return local_time.date().isoformat()
            case TimePrecision.MINUTE:
                return local_time.isoformat(timespec="minutes")


class ExportedIncident(IncidentRecord, ExportedIncidentContent):
    pass


class ExportedSnapshot(IncidentSnapshot, ExportedIncidentContent):
    pass


class ExportedRevision(IncidentRevisionRecord):
    snapshot: ExportedSnapshot


class ExportedAttachment(AttachmentRecord):
    # Relative to the archive's root. None when the file is omitted.
    path: str | None = None


class ExportedMessage(MessageResponse):
    read_at: datetime | None = None
    attachment_path: str | None = None
