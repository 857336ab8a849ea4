"""Decides whether a time on the 12-hour clock is before or after noon."""

import re
from collections.abc import Sequence

from kinlog.voice.extraction.mentions import Mention
from kinlog.voice.extraction.time_expressions import MINUTES_PER_HALF_DAY, SpokenTime
from kinlog.voice.extraction.topics import IncidentKind

# The hours of the day that each pattern allows.
HoursByCue = dict[str, Sequence[int]]

DAY_PART_HOURS: HoursByCue = {
    r"morning": range(0, 12),
    r"middle of the night|(?:early|small) hours": range(0, 6),
    r"afternoon|arvo": range(12, 19),
    r"evening": range(16, 24),
    r"(?:to)?night": [*range(17, 24), *range(0, 3)],
}
ACTIVITY_HOURS: HoursByCue = {
    r"breakfast|before (?:school|work)|school run|late (?:for|to) school|tardy|the bell|register|overslept": range(
        5, 12
    ),
    r"woke|woken": [22, 23, *range(0, 10)],
    r"lunch\w*": range(11, 15),
    r"after (?:school|work)|dinner|tea ?time|supper": range(15, 23),
    r"bed|bedtime|asleep|dark|pyjamas|pajamas|pub|bar|drunk": range(19, 24),
    r"school|class|teacher|nursery|daycare|kindy|appointment|dentist|gp|clinic|court|hearing|mediation": range(8, 19),
    r"(?:brought|bring|dropped|due|got|have|had) (?:\w+ ){0,3}(?:back|home)|returned": range(12, 24),
}
# Without any cue, an incident is assumed to fall in these hours. 8 o'clock stays undecided.
DEFAULT_HOURS = range(9, 20)
SCHOOL_HOURS = range(8, 20)
DAYTIME_START_MINUTE = 6 * 60
# In characters.
MAX_ADJACENT_DISTANCE = 14
MAX_RELATED_MINUTES = 4 * 60


def resolve_minute_of_day(
    mention: Mention[SpokenTime], related_minutes: list[int], max_minute_of_day: int, kind: IncidentKind | None
) -> int | None:
    """Return None when the note does not decide between the two readings. `related_minutes` are its other times."""
    if not mention.value.is_ambiguous:
        return mention.value.minute_of_day
    readings = [mention.value.minute_of_day, mention.value.minute_of_day + MINUTES_PER_HALF_DAY]
    default_hours = SCHOOL_HOURS if kind == IncidentKind.SCHOOL else DEFAULT_HOURS
    # In order of reliability.
    filtered_readings = [
        filter_by_nearest_cue(readings, mention, DAY_PART_HOURS, MAX_ADJACENT_DISTANCE),
        [reading for reading in readings if DAYTIME_START_MINUTE <= reading <= max_minute_of_day < readings[1]],
        [
            reading
            for reading in readings
            if any(abs(reading - minute) <= MAX_RELATED_MINUTES for minute in related_minutes)
        ],
        *filter_by_distant_cues(readings, mention),
        [reading for reading in readings if reading // 60 in default_hours],
    ]
    return next((remaining[0] for remaining in filtered_readings if len(remaining) == 1), None)


def filter_by_distant_cues(readings: list[int], mention: Mention[SpokenTime]) -> list[list[int]]:
    """A cue elsewhere in the note is too weak to place an incident before 6 a.m."""
    max_distance = 2 * MAX_ADJACENT_DISTANCE if readings[0] < DAYTIME_START_MINUTE else len(mention.text)
    return [filter_by_nearest_cue(readings, mention, cues, max_distance) for cues in (DAY_PART_HOURS, ACTIVITY_HOURS)]


def filter_by_nearest_cue(
    readings: list[int], mention: Mention[SpokenTime], hours_by_cue: HoursByCue, max_distance: int
) -> list[int]:
    candidates = []
    for cue, hours in hours_by_cue.items():
        allowed_readings = [reading for reading in readings if reading // 60 in hours]
        for match in re.finditer(rf"\b(?:{cue})\b", mention.text):
            distance = max(match.start() - mention.end, mention.start - match.end())
            if allowed_readings and distance <= max_distance:
                candidates.append((distance, allowed_readings))
    return min(candidates)[1] if candidates else []
