"""A PDF is in English. The region of its locale selects the date order, the clock and the paper size."""

import math
import re
from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel import Locale, localedata
from babel.dates import DateTimePattern

from kinlog.models.incidents import TimePrecision
from kinlog.reports.schemas import PdfRequest
from kinlog.sync.records import IncidentContent

LETTER_PAPER_REGIONS = {"BZ", "CA", "CL", "CO", "CR", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US", "VE"}
# Language, optional script, region.
REGION_PATTERN = re.compile(r"[A-Z]+(?:[-_][A-Z]{4})?[-_]([A-Z]{2})(?![A-Z])")
FALLBACK_LOCALE = "en_GB"


def get_region(locale_name: str) -> str | None:
    match = REGION_PATTERN.match(locale_name.upper())
    return match.group(1) if match else None


def get_paper(locale_name: str) -> str:
    return "us-letter" if get_region(locale_name) in LETTER_PAPER_REGIONS else "a4"


def format_count(count: int, singular: str) -> str:
    return f"{count:,} {singular}{'' if count == 1 else 's'}"


def format_file_size(size_bytes: int) -> str:
    size_kilobytes = math.ceil(size_bytes / 1024)
    return f"{size_kilobytes} KB" if size_kilobytes < 1024 else f"{size_kilobytes / 1024:.1f} MB"


class DateFormatter:
    def __init__(self, request: PdfRequest) -> None:
        locale_name = f"en_{get_region(request.locale)}"
        self._locale = Locale.parse(locale_name if localedata.exists(locale_name) else FALLBACK_LOCALE)
        self._request = request
        self._time_zone = ZoneInfo(request.time_zone)

    def format_period(self) -> str:
        first_date, last_date = (
            self._apply_pattern(self._locale.date_formats["long"], day) if day else None
            for day in (self._request.from_date, self._request.to_date)
        )
        if first_date and last_date:
            return first_date if first_date == last_date else f"{first_date} to {last_date}"
        if first_date:
            return f"From {first_date}"
        return f"Up to {last_date}" if last_date else "All dates"

    def format_month(self, instant: datetime) -> str:
        return self._apply_skeleton("yMMMM", instant.astimezone(self._time_zone))

    def format_timestamp(self, instant: datetime, *, with_weekday: bool = False) -> str:
        return self._format_local_timestamp(instant.astimezone(self._time_zone), with_weekday)

    def format_occurrence(self, incident: IncidentContent) -> str:
        """Print no more of the time than the author stated."""
        stated_time = incident.occurred_at.astimezone(ZoneInfo(incident.time_zone))
        if incident.occurred_at_precision is TimePrecision.MONTH:
            return self._apply_skeleton("yMMMM", stated_time)
        if incident.occurred_at_precision is TimePrecision.DAY:
            return self._apply_pattern(self._locale.date_formats["full"], stated_time)
        local_time = incident.occurred_at.astimezone(self._time_zone)
        return f"{self._apply_pattern(self._locale.date_formats['full'], local_time)}, {self._format_time(local_time)}"

    def format_other_zone_time(self, incident: IncidentContent) -> str:
        """Return the time in the incident's own zone, or "" when it is approximate or the same as in the report's."""
        stated_time = incident.occurred_at.astimezone(ZoneInfo(incident.time_zone))
        has_same_offset = stated_time.utcoffset() == stated_time.astimezone(self._time_zone).utcoffset()
        if has_same_offset or incident.occurred_at_precision is not TimePrecision.MINUTE:
            return ""
        return self._format_local_timestamp(stated_time, with_weekday=False)

    def _format_local_timestamp(self, local_time: datetime, with_weekday: bool) -> str:
        skeleton = "yMMMEd" if with_weekday else "yMMMd"
        return f"{self._apply_skeleton(skeleton, local_time)}, {self._format_time(local_time)}"

    def _format_time(self, local_time: datetime) -> str:
        zone_name = local_time.strftime("%Z")
        # A zone without an abbreviation has a name such as "+04".
        zone_label = zone_name if zone_name.isalpha() else f"UTC{zone_name}"
        return f"{self._apply_pattern(self._locale.time_formats['short'], local_time)} {zone_label}"

    def _apply_skeleton(self, skeleton: str, value: date) -> str:
        return self._apply_pattern(self._locale.datetime_skeletons[skeleton], value)

    def _apply_pattern(self, pattern: DateTimePattern, value: date) -> str:
        # A search for "5:40 PM" would miss CLDR's narrow no-break space.
        return pattern.apply(value, self._locale).replace("\u202f", " ")
