from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kinlog.core.schemas import ApiModel, CalendarDate, TimeZoneName
from kinlog.jobs.schemas import FileJobResponse
from kinlog.models.reports import ReportKind

MAX_FILTER_ID_COUNT = 500

# A BCP 47 language tag, or an Apple locale identifier such as "en-US@rg=gbzzzz".
LocaleName = Annotated[str, StringConstraints(pattern="^[!-~]+$", max_length=200)]
FilterIds = Annotated[list[UUID], Field(max_length=MAX_FILTER_ID_COUNT)]


class PdfRequest(ApiModel):
    """`from` and `to` are inclusive dates in `timeZone`. Null leaves that end of the period open."""

    from_date: Annotated[CalendarDate | None, Field(alias="from")] = None
    to_date: Annotated[CalendarDate | None, Field(alias="to")] = None
    time_zone: TimeZoneName = "UTC"
    locale: LocaleName = "en-US"

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.from_date and self.to_date and self.to_date < self.from_date:
            raise ValueError(f"to={self.to_date} is before from={self.from_date}")
        return self


class ReportRequest(PdfRequest):
    """An empty `categoryIds` or `childIds` matches every incident."""

    category_ids: FilterIds = Field(default_factory=list)
    child_ids: FilterIds = Field(default_factory=list)
    conversation_ids: FilterIds = Field(default_factory=list)
    include_attachments: bool = True
    include_messages: bool = False
    include_calls: bool = False
    include_exhibits: bool = False
    include_cited_documents: bool = True
    include_schedule: bool = False
    include_locations: bool = True
    include_coordinates: bool = False
    use_child_initials: bool = False

    @property
    def lists_attachments(self) -> bool:
        """An exhibit needs an entry that cites it."""
        return self.include_attachments or self.include_exhibits

    @property
    def shows_coordinates(self) -> bool:
        return self.include_locations and self.include_coordinates


class TranscriptRequest(PdfRequest):
    conversation_id: UUID


class ReportResponse(FileJobResponse):
    kind: ReportKind
    request: Annotated[TranscriptRequest | ReportRequest, Field(union_mode="left_to_right")]
    verification_code: str | None
    page_count: int | None
    entry_count: int | None
