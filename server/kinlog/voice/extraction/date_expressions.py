"""Finds spoken dates and resolves each against the local time of the recording."""

import re
from collections.abc import Callable, Iterator
from datetime import date, datetime, timedelta

from kinlog.voice.extraction.mentions import Mention, create_mention, remove_overlaps

WEEKDAY_NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
MONTH_PREFIXES = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
WEEKDAY = "|".join(WEEKDAY_NAMES)
MONTH = (
    "january|february|march|april|may|june|july|august|september|october|november|december|jan|feb|aug|sept|oct|nov|dec"
)
HOLIDAY_DATES = {
    "new year's day": (1, 1),
    "australia day": (1, 26),
    "valentine's day": (2, 14),
    "st patrick's day": (3, 17),
    "st. patrick's day": (3, 17),
    "saint patrick's day": (3, 17),
    "anzac day": (4, 25),
    "halloween": (10, 31),
    "bonfire night": (11, 5),
    "christmas eve": (12, 24),
    "christmas day": (12, 25),
    "christmas morning": (12, 25),
    "boxing day": (12, 26),
    "new year's eve": (12, 31),
}
HOLIDAY = "|".join(map(re.escape, HOLIDAY_DATES))
# Before this hour, "today" and "tonight" still mean the day that has just ended.
DAY_START_HOUR = 4
# A month and day that is further back than this is more probably an upcoming date.
MAX_AGE_DAYS = 300

WEEKDAY_PREFIX = rf"(?:(?P<weekday>{WEEKDAY}),? )?"
YEAR_SUFFIX = r"(?:,? (?P<year>20 ?[12]\d)\b|,? (?:of )?(?P<last_year>last year))?"
# What can follow "the 14th" when it is a date, and not "the 3rd time".
ORDINAL_END = (
    r"(?=[.,?!]|$| (?:at|around|about|in the|and|but|so|when|which|i|he|she|we|they|it|my|the|there|was|sorry|no|or"
    r"|of this month)\b)"
)

DateResolver = Callable[[re.Match[str], datetime], date | None]


def resolve_today(match: re.Match[str], recorded_at: datetime) -> date:
    is_previous_day = recorded_at.hour < DAY_START_HOUR and "morning" not in match.group()
    return recorded_at.date() - timedelta(days=1 if is_previous_day else 0)


def resolve_yesterday(match: re.Match[str], recorded_at: datetime) -> date:
    return recorded_at.date() - timedelta(days=2 if "before" in match.group() else 1)


def resolve_elapsed_days(match: re.Match[str], recorded_at: datetime) -> date:
    unit_days = {"day": 1, "night": 1, "week": 7, "fortnight": 14}[match["unit"]]
    unit_count = 1 if match["count"] == "a" else int(match["count"])
    anchor_date = recorded_at.date() - timedelta(days=1 if match["anchor"] == "yesterday" else 0)
    return anchor_date - timedelta(days=unit_days * unit_count)


def resolve_weekday(match: re.Match[str], recorded_at: datetime) -> date:
    elapsed_days = (recorded_at.weekday() - WEEKDAY_NAMES.index(match["weekday"])) % 7 or 7
    occurrence_count = 2 if "before last" in match.group() else int(match.groupdict().get("count") or 1)
    return recorded_at.date() - timedelta(days=elapsed_days, weeks=occurrence_count - 1)


def resolve_weekday_of_last_week(match: re.Match[str], recorded_at: datetime) -> date:
    return recorded_at.date() - timedelta(days=recorded_at.weekday() - WEEKDAY_NAMES.index(match["weekday"]), weeks=1)


def resolve_holiday(match: re.Match[str], recorded_at: datetime) -> date | None:
    month_and_day = HOLIDAY_DATES[match.group()]
    return next((day for day in list_past_dates(recorded_at) if (day.month, day.day) == month_and_day), None)


def resolve_calendar_date(match: re.Match[str], recorded_at: datetime) -> date | None:
    """Return the latest past date with the stated parts, or None if it contradicts the stated weekday."""
    parts = match.groupdict()
    month = MONTH_PREFIXES.index(parts["month"][:3]) + 1 if parts.get("month") else None
    year = int(parts["year"].replace(" ", "")) if parts.get("year") else None
    if parts.get("last_year"):
        year = recorded_at.year - 1
    if parts.get("last_month"):
        month = recorded_at.month - 1 or 12
    max_age_days = (recorded_at.year - year + 1) * 366 if year else MAX_AGE_DAYS
    for day in list_past_dates(recorded_at, max_age_days):
        if day.day == int(parts["day"]) and month in (None, day.month) and year in (None, day.year):
            return day if parts.get("weekday") in (None, WEEKDAY_NAMES[day.weekday()]) else None
    return None


def list_past_dates(recorded_at: datetime, max_age_days: int = MAX_AGE_DAYS) -> Iterator[date]:
    return (recorded_at.date() - timedelta(days=age_days) for age_days in range(max_age_days))


DATE_RULES: list[tuple[str, DateResolver]] = [
    (r"today|tonight|this (?:morning|afternoon|arvo|evening|lunchtime)|just now", resolve_today),
    (r"(?:\w+'s|\w+'ve|has|have) (?:only )?just (?:brought|dropped|picked|collected|arrived|left)", resolve_today),
    (rf"(?:it's|it is|today's|today is) (?:{WEEKDAY})", resolve_today),
    (r"yesterday|last night|(?:the )?(?:day before yesterday|night before last)", resolve_yesterday),
    (
        r"(?P<count>\d{1,2}|a) (?P<unit>day|night|week|fortnight)s? (?:ago|back)(?: (?P<anchor>today|yesterday))?",
        resolve_elapsed_days,
    ),
    (rf"(?:last |this past |this )?(?P<weekday>{WEEKDAY})(?: before last)?", resolve_weekday),
    (rf"(?P<count>\d) (?P<weekday>{WEEKDAY})s (?:ago|back)", resolve_weekday),
    (rf"(?P<weekday>{WEEKDAY})(?: night| morning)?,? (?:of )?last week", resolve_weekday_of_last_week),
    (rf"last week,? (?:on )?(?:the )?(?P<weekday>{WEEKDAY})", resolve_weekday_of_last_week),
    (rf"(?:{HOLIDAY})(?! (?:costume|party|disco|parade|card|plan|weekend|candy))", resolve_holiday),
    (
        rf"{WEEKDAY_PREFIX}(?P<month>{MONTH})\.? (?:the )?(?P<day>\d{{1,2}})(?:th)?\b{YEAR_SUFFIX}",
        resolve_calendar_date,
    ),
    (
        rf"{WEEKDAY_PREFIX}(?:the )?(?P<day>\d{{1,2}})(?:th)? (?:of )?(?P<month>{MONTH})\b{YEAR_SUFFIX}",
        resolve_calendar_date,
    ),
    (rf"(?:last )?(?P<weekday>{WEEKDAY}) the (?P<day>\d{{1,2}})th(?! time| week| 1\b)", resolve_calendar_date),
    (rf"{WEEKDAY_PREFIX}the (?P<day>\d{{1,2}})th of (?P<last_month>last month)", resolve_calendar_date),
    (rf"(?:(?P<weekday>{WEEKDAY}), |^)the (?P<day>\d{{1,2}})th{ORDINAL_END}", resolve_calendar_date),
    (rf"the (?P<day>[1-3]\d)th{ORDINAL_END}", resolve_calendar_date),
    (
        r"(?<=\bon )the (?P<day>\d{1,2})th"
        r"(?! (?:time|day|night|floor|try|attempt|ring|call|go|visit|page|week\w*|of (?:each|every|the))\b)",
        resolve_calendar_date,
    ),
]


def find_date_mentions(numeric_text: str, recorded_at: datetime) -> list[Mention[date | None]]:
    """A mention's value is None when it names no possible past date."""
    return remove_overlaps(
        create_mention(resolve_date(match, recorded_at), match)
        for pattern, resolve_date in DATE_RULES
        for match in re.finditer(rf"(?<![\w:])(?:{pattern})\b", numeric_text)
    )
