"""The base model and field types that all API schemas share."""

import re
import zoneinfo
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from kinlog.core.errors import ErrorCode

MAX_TEXT_LENGTH = 10_000
MIN_YEAR = 1900
MAX_YEAR = 2200
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True, from_attributes=True
    )


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


def replace_unstorable_characters(value: object) -> object:
    """Replace NUL and lone surrogates, which PostgreSQL rejects, so that the rest of the text is kept."""
    return UNSTORABLE_CHARACTER_PATTERN.sub("\ufffd", value) if isinstance(value, str) else value


@cache
def list_time_zones() -> set[str]:
    return zoneinfo.available_timezones()


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("time_zone is not an IANA time zone name")
    return time_zone


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


StorableText = BeforeValidator(replace_unstorable_characters)

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100), StorableText]
ShortText = Annotated[str, StringConstraints(max_length=500), StorableText]
LongText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH), StorableText]
Email = Annotated[EmailStr, AfterValidator(str.lower), StorableText]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Sha256 = Annotated[str, StringConstraints(pattern="^[0-9a-fA-F]{64}$", to_lower=True)]
