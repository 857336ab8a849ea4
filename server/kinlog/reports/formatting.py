"""A PDF is in English. The region of its locale selects the date order, the clock and the paper size."""

import math
import re
from datetime import date, datetime, time
from functools import lru_cache
from typing import Literal
from zoneinfo import ZoneInfo

from babel import Locale, localedata

from kinlog.models.incidents import TimePrecision
from kinlog.reports.schemas import PdfRequest
from kinlog.sync.records import IncidentContent

LETTER_PAPER_REGIONS = {"BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"}
# Language, optional script, region.
REGION_PATTERN = re.compile(r"[A-Z]+(?:[-_][A-Z]{4})?[-_]([A-Z]{2})(?![A-Z])")
# The device's region setting, when it differs from that of its language.
REGION_OVERRIDE_PATTERN = re.compile(r"\bRG[-=]([A-Z]{2})")
FALLBACK_LOCALE = "en_GB"

# "time", a CLDR date format name, or a CLDR skeleton.
DateStyle = Literal["time", "long", "full", "yMMMM", "yMMMd", "yMMMEd"]


def get_region(locale_name: str) -> str | None:
    match = REGION_OVERRIDE_PATTERN.search(locale_name.upper()) or REGION_PATTERN.match(locale_name.upper())
    return match.group(1) if match else None


def get_paper(locale_name: str) -> str:
    return "us-letter" if get_region(locale_name) in LETTER_PAPER_REGIONS else "a4"


def format_count(count: int, singular: str) -> str:
    return f"{count:,} {singular}{'' if count == 1 else 's'}"


def format_file_size(size_bytes: int) -> str:
    size_kilobytes = math.ceil(size_bytes / 1024)
    return f"{size_kilobytes} KB" if size_kilobytes < 1024 else f"{size_kilobytes / 1024:.1f} MB"


@lru_cache(maxsize=16_384)
def format_value(value: date | time, style: DateStyle, locale_name: str) -> str:
    locale = Locale.parse(locale_name)
    if style == "time":
        pattern = locale.time_formats["short"]
    else:
        pattern = locale.date_formats.get(style) or locale.datetime_skeletons[style]
    # A search for "5:40 PM" would miss CLDR's narrow no-break space.
    return str(pattern.apply(value, locale)).replace("\u202f", " ")


class DateFormatter:
    def __init__(self, request: PdfRequest) -> None:
        locale_name = f"en_{get_region(request.locale)}"
        self._locale_name = locale_name if localedata.exists(locale_name) else FALLBACK_LOCALE
        self._request = request
        self._time_zone = ZoneInfo(request.time_zone)

    def format_period(self) -> str:
        first_date, last_date = (
            format_value(day, "long", self._locale_name) if day else None
            for day in (self._request.from_date, self._request.to_date)
        )
        if first_date and last_date:
            return first_date if first_date == last_date else f"{first_date} to {last_date}"
        if first_date:
            return f"From {first_date}"
        return f"Up to {last_date}" if last_date else "All dates"

    def format_month(self, instant: datetime) -> str:
        return self._format_date(instant.astimezone(self._time_zone), "yMMMM")

    def format_timestamp(self, instant: datetime, *, with_weekday: bool = False) -> str:
        return self._format_date_and_time(instant.astimezone(self._time_zone), "yMMMEd" if with_weekday else "yMMMd")

    def format_occurrence(self, incident: IncidentContent) -> str:
        """Print no more of the time than the author stated."""
        stated_time = incident.occurred_at.astimezone(ZoneInfo(incident.time_zone))
        if incident.occurred_at_precision is TimePrecision.MONTH:
            return self._format_date(stated_time, "yMMMM")
        if incident.occurred_at_precision is TimePrecision.DAY:
            return self._format_date(stated_time, "full")
        return self._format_date_and_time(incident.occurred_at.astimezone(self._time_zone), "full")

    def format_other_zone_time(self, incident: IncidentContent) -> str:
        """Return the time in the incident's own zone, or "" when it is approximate or the same as in the report's."""
        stated_time = incident.occurred_at.astimezone(ZoneInfo(incident.time_zone))
        has_same_offset = stated_time.utcoffset() == stated_time.astimezone(self._time_zone).utcoffset()
        if has_same_offset or incident.occurred_at_precision is not TimePrecision.MINUTE:
            return ""
        return self._format_date_and_time(stated_time, "yMMMd")

    def _format_date(self, local_time: datetime, style: DateStyle) -> str:
        return format_value(local_time.date(), style, self._locale_name)

    def _format_date_and_time(self, local_time: datetime, style: DateStyle) -> str:
        clock_time = format_value(time(local_time.hour, local_time.minute), "time", self._locale_name)
        zone_name = local_time.strftime("%Z")
        # A zone without an abbreviation has a name such as "+04".
        zone_label = zone_name if zone_name.isalpha() else f"UTC{zone_name}"
        return f"{self._format_date(local_time, style)}, {clock_time} {zone_label}"
