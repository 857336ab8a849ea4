"""Places incidents in a report's period. A stated day or month does not shift with the report's zone."""

import calendar
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from kinlog.core.schemas import MAX_YEAR, MIN_YEAR
from kinlog.models.incidents import Incident, TimePrecision
from kinlog.reports.schemas import PdfRequest


@dataclass(frozen=True)
class Period:
    first_date: date
    last_date: date
    time_zone: ZoneInfo

    @classmethod
    def from_request(cls, request: PdfRequest) -> Self:
        return cls(
            request.from_date or date(MIN_YEAR - 1, 1, 1),
            request.to_date or date(MAX_YEAR + 1, 12, 31),
            ZoneInfo(request.time_zone),
        )

    @property
    def start_time(self) -> datetime:
        return get_day_start(self.first_date, self.time_zone)

    @property
    def end_time(self) -> datetime:
        """Exclusive."""
        return get_day_start(self.last_date + timedelta(days=1), self.time_zone)

    def overlaps_incident(self, incident: Incident) -> bool:
        first_date, last_date = get_stated_dates(incident, self.time_zone)
        return first_date <= self.last_date and last_date >= self.first_date


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone).astimezone(UTC)


def get_stated_dates(incident: Incident, report_zone: ZoneInfo) -> tuple[date, date]:
    """Return the first and last date on which `incident` can have occurred."""
    is_exact = incident.occurred_at_precision is TimePrecision.MINUTE
    day = incident.occurred_at.astimezone(report_zone if is_exact else ZoneInfo(incident.time_zone)).date()
    if incident.occurred_at_precision is TimePrecision.MONTH:
        return day.replace(day=1), day.replace(day=calendar.monthrange(day.year, day.month)[1])
    return day, day


def get_sort_time(incident: Incident, report_zone: ZoneInfo) -> datetime:
    """An approximate incident sorts at the start of its day or month."""
    if incident.occurred_at_precision is TimePrecision.MINUTE:
        return incident.occurred_at
    first_date, _ = get_stated_dates(incident, report_zone)
    return get_day_start(first_date, report_zone)
