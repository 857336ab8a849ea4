import datetime
from typing import Annotated
from uuid import UUID

from pydantic import PlainSerializer

from kinlog.core.errors import ErrorCode
from kinlog.core.schemas import ApiModel
from kinlog.models.voice import VoiceJobState

ClockTime = Annotated[datetime.time, PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str)]


class DraftFields(ApiModel):
    """A field that the speaker did not state is null or empty. `date` and `time` ("HH:mm") are local."""

    category_id: UUID | None
    date: datetime.date | None
    time: ClockTime | None
    contact_ids: list[UUID]
    child_ids: list[UUID]
    location: str | None
    severity: int | None


class VoiceJobResponse(ApiModel):
    id: UUID
    state: VoiceJobState
    transcript: str | None
    fields: DraftFields | None
    error: ErrorCode | None
