"""Selects the spoken date on which the incident happened."""

import re
from datetime import date, datetime, time, timedelta

from kinlog.voice.extraction.date_expressions import WEEKDAY, find_date_mentions
from kinlog.voice.extraction.mentions import (
    FUTURE_CONTEXT,
    Mention,
    apply_corrections,
    has_alternative,
)
from kinlog.voice.extraction.transcript import Transcript

NIGHT_END_HOUR = 5

# A plan, a deadline, a habit, an estimate or a denial.
EXCLUDED_PREFIX = (
    rf"{FUTURE_CONTEXT}|\b(?:next|coming|tomorrow,?|every|every other|every 2th|each|alternate|any|ahead of|unlike"
    r"|maybe|possibly|not|not on|it wasn't|it wasn't on|instead of"
    r"|(?:moved?|swap|swapped|rebooked|rescheduled?|rearranged|booked)(?: \w+){0,2} (?:to|for)) "
)
UPCOMING_PREFIX = (
    r"\b(?:(?<!this )is|are|starts|(?:is|it's|'re|are) due(?: in| back)?"
    r"|(?:an|another|got a) \w* ?(?:appointment|review|follow up) for|by) (?:on |until )?"
)
ESTIMATE_PREFIX = r"\b(?:about|around|roughly|nearly|almost|over|like|than|\d or) "
EXCLUDED_SUFFIX = r"(?: next week| coming| week\b|,? (?:i'll|we'll|i will|i'm going to|we're going to)\b)"
# When the speaker learned of the incident, logged it or followed it up.
SECONDARY_PREFIX = (
    r"\b(?:found out|learned|learnt|heard|discovered|realised|realized|told me|tells me|mentioned|let slip|admitted"
    r"|logging|recording|writing|noting|getting a?round to) (?:(?:this|it|about it|up|down|on|only) ){0,3}"
    r"|\b(?:since|before|until|till) "
)
SECONDARY_SUFFIX = (
    r",? (?:[\w']+ ){1,3}(?:found out|learned|learnt|discovered|told me|tells me|mentioned|let slip|admitted)\b"
    r"|(?: \w+)? now\b"
)


def select_date_mention(transcript: Transcript, recorded_at: datetime) -> Mention[date | None] | None:
    mentions = apply_corrections(find_date_mentions(transcript.numeric_text, recorded_at))
    candidates = [mention for mention in mentions if not is_excluded_date(mention)]
    # min returns the first of equal items.
    mention = min(candidates, key=is_secondary_date, default=None)
    return None if mention is None or has_alternative(mention, mentions) else mention


def is_excluded_date(mention: Mention[date | None]) -> bool:
    is_estimate = mention.spoken_text.endswith(("ago", "back")) and mention.is_preceded_by(ESTIMATE_PREFIX)
    is_upcoming = re.match(rf"(?:this )?(?:{WEEKDAY})|the \d", mention.spoken_text) and mention.is_preceded_by(
        UPCOMING_PREFIX
    )
    return bool(
        is_estimate or is_upcoming or mention.is_preceded_by(EXCLUDED_PREFIX) or mention.is_followed_by(EXCLUDED_SUFFIX)
    )


def is_secondary_date(mention: Mention[date | None]) -> bool:
    states_current_day = mention.text.startswith(("it's", "it is"), mention.start) or " just " in mention.spoken_text
    return states_current_day or mention.is_preceded_by(SECONDARY_PREFIX) or mention.is_followed_by(SECONDARY_SUFFIX)


def extract_date(transcript: Transcript, recorded_at: datetime, incident_time: time | None = None) -> date | None:
    """`incident_time` moves "Friday night" to Saturday when it is after midnight."""
    mention = select_date_mention(transcript, recorded_at)
    if mention is None or mention.value is None:
        return None
    is_night = mention.is_followed_by(r" night\b") or re.search(r"\b(?:to)?night", mention.spoken_text)
    if is_night and incident_time is not None and incident_time.hour < NIGHT_END_HOUR:
        return min(mention.value + timedelta(days=1), recorded_at.date())
    return mention.value
