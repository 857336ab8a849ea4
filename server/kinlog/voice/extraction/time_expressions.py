"""Finds spoken clock times, and tells them apart from ages, amounts and durations."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from kinlog.voice.extraction.date_expressions import MONTH, WEEKDAY
from kinlog.voice.extraction.mentions import Mention, apply_corrections, create_mention, remove_overlaps

MINUTES_PER_HALF_DAY = 12 * 60

HEDGE = (
    r"(?:(?:about|around|round|roughly|approximately|like|maybe|nearly|almost|exactly|just|right|well|gone|after"
    r"|before|past|close to|bang on|dead on),? ){0,3}"
)
DAY = rf"(?:today|tonight|yesterday|night|morning|afternoon|arvo|evening|{WEEKDAY})"
APPOINTMENT = r"(?:hand ?over|hand ?off|change ?over|exchange|pick ?up|drop ?off|collection|swap|visit|contact|return)"
HOUR = r"(?P<hour>2[0-3]|[01]?\d|noon|midday|midnight)"
SUFFIX = r"(?P<oclock> oclock)?(?: ish)?(?: (?P<meridiem>am|pm))?"
TIME_PATTERNS = [
    rf"(?:a )?(?P<offset>quarter|half|5|10|20|25|[12]?\d minutes) (?P<direction>past|after|to|till?) {HOUR}{SUFFIX}",
    rf"(?:a )?(?P<offset>quarter) (?P<direction>of) {HOUR}{SUFFIX}",
    rf"(?P<offset>half) {HOUR}{SUFFIX}",
    rf"{HOUR}[:. ]?(?P<minute>[0-5]\d){SUFFIX}",
    rf"(?P<hour>1[3-9]|2[0-3]) hundred(?: hours)?{SUFFIX}",
    rf"(?:12 (?=noon|midday|midnight))?{HOUR}{SUFFIX}",
]
NAMED_HOURS = {"noon": 12, "midday": 12, "midnight": 0}
NAMED_OFFSETS = {"quarter": 15, "half": 30}

QUANTITY_SUFFIX = (
    r"(?:%|/|[.,:]\d| (?:(?:or|to) \d+ |and a half |whole |more |different |separate |missed )?"
    r"(?:seconds?|min|mins|minutes?|hours?|days?|nights|weeks?|weekends|months?|years?|times|out of|of|percent|per"
    r"|dollars?|bucks|pounds?|quid|grand|hundred|thousand|degrees|point|miles?|mph|k|ks|kilomet\w+|ml|mg|texts"
    rf"|messages|calls|emails|voicemails|visits|people|things?|stage|beers|drinks|{MONTH})\b)"
)
QUANTITY_PREFIX = (
    rf"[$£€]|\b(?:{MONTH}|(?:paid|pays?|owes?|owed|sent|costs?)(?: me)?|fever|temperature|temp"
    r"|hundred and|severity|level|year|grade|age|aged"
    r"|number|room|route|highway|(?:hundred|dollars|pounds|quid) instead)(?: of| was| is)? "
)
TIME_PREPOSITION = rf"\b(?:at|till|til|until),? {HEDGE}"
TIME_PREFIX = (
    r"(?:\b(?:by|for|from|since|around|about|round|gone|nearly|almost|after|before|it's|be|says?|said|agreed"
    rf"|(?:it|which|time|appointment|{APPOINTMENT})(?: \w+)? (?:was|is)"
    rf"|due|due back|instead of|not|between|{DAY}),? ){HEDGE}"
)
PHRASE_END = (
    r"(?:[.,?!]|$| (?:and|but|so|when|with|at|on|in|for|from|to|this|last|that|the|sharp|i|he|she|we|they|it|no|or"
    rf"|before|until|till|then|there|like|as|because|which|instead|outside|now|never|{DAY})\b)"
)
AGE_OR_RATING_PREFIX = rf"\b(?:(?:s?he|who)(?: is| was|'s)|i'd|i would|i'll) (?:say )?{HEDGE}"


@dataclass(frozen=True)
class SpokenTime:
    # Minutes since midnight. With `is_ambiguous`, the time can also be 12 hours later.
    minute_of_day: int
    is_ambiguous: bool


def find_time_mentions(numeric_text: str) -> list[Mention[SpokenTime]]:
    mentions = apply_corrections(remove_overlaps(find_number_mentions(numeric_text)))
    return [mention for mention in mentions if is_clock_time(mention)]


def find_number_mentions(numeric_text: str) -> Iterator[Mention[SpokenTime]]:
    for pattern in TIME_PATTERNS:
        for match in re.finditer(rf"(?<!\d[.,:/])\b{pattern}\b", numeric_text):
            yield create_mention(parse_time(match.groupdict()), match)


def parse_time(parts: dict[str, str]) -> SpokenTime:
    is_named_hour = parts["hour"] in NAMED_HOURS
    hour = NAMED_HOURS[parts["hour"]] if is_named_hour else int(parts["hour"])
    if parts["meridiem"] and hour <= 12:
        hour = hour % 12 + (12 if parts["meridiem"] == "pm" else 0)
    minute_of_day = hour * 60 + int(parts.get("minute") or 0)
    if offset := parts.get("offset"):
        offset_minutes = NAMED_OFFSETS.get(offset) or int(offset.split()[0])
        minute_of_day += offset_minutes if parts.get("direction") in (None, "past", "after") else -offset_minutes
    if parts["meridiem"] or is_named_hour or hour > 12 or parts["hour"].startswith("0"):
        return SpokenTime(minute_of_day % (2 * MINUTES_PER_HALF_DAY), is_ambiguous=False)
    return SpokenTime(minute_of_day % MINUTES_PER_HALF_DAY, is_ambiguous=True)


def is_clock_time(mention: Mention[SpokenTime]) -> bool:
    """The less a number resembles a time, the more context it needs."""
    if re.search(r"\b[ap]m\b|oclock|noon|mid|:|past|quarter|ish", mention.spoken_text):
        return True
    if mention.is_followed_by(QUANTITY_SUFFIX) or mention.is_preceded_by(QUANTITY_PREFIX):
        return False
    if mention.is_followed_by(r" (?!at |on |in |the )\w+ (?:street|road|avenue|lane)\b"):
        return False
    has_minutes = re.search(r"\d[. ]\d\d|half|(?:to|after|till?) \d", mention.spoken_text)
    if has_minutes or mention.is_preceded_by(TIME_PREPOSITION):
        return True
    if mention.is_preceded_by(rf"\b{DAY},? (?:about|around|round about) "):
        return True
    has_prefix = mention.is_preceded_by(TIME_PREFIX) and not mention.is_preceded_by(AGE_OR_RATING_PREFIX)
    return (has_prefix and mention.is_followed_by(PHRASE_END)) or mention.is_followed_by(rf" in the {DAY}")
