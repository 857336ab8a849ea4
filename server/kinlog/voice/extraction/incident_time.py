"""Selects the spoken time of the incident: the arrival for a late handover, the due time for a missed visit."""

import re
from datetime import UTC, date, datetime, time, timedelta

from kinlog.voice.extraction.mentions import CLAUSE_WORDS, FUTURE_CONTEXT, Mention
from kinlog.voice.extraction.meridiem import resolve_minute_of_day
from kinlog.voice.extraction.time_expressions import APPOINTMENT, HEDGE, SpokenTime, find_time_mentions
from kinlog.voice.extraction.topics import IncidentKind
from kinlog.voice.extraction.transcript import Transcript

MINUTES_PER_DAY = 24 * 60

DUE_PREFIX = (
    r"\b(?:supposed to|meant to|due|should|should've|scheduled|agreed|arranged|booked|expect\w+|promised|planned"
    r"|set for|down for|was to|(?:was|were) (?:going to|meeting|coming)"
    rf"|(?:says|said|told me|swore) s?he(?:'d|'ll| would| will)) {CLAUSE_WORDS}"
    rf"|\b(?:order|agreement|plan|schedule|arrangement)s? (?:says?|said|states?|is) {CLAUSE_WORDS}"
    rf"|\b(?:{APPOINTMENT}|time)(?:'s| (?:\w+ ){{0,4}}(?:is|was|starts))(?: always| normally| usually)?(?: at| for)? "
    r"|\b(?:instead of|rather than|said|for (?:a|an|the|our|his|her)|bell(?:'s| is| goes) at|starts? at) "
)
DUE_SUFFIX = (
    rf" (?:{APPOINTMENT}|start)\b|,? (?:that )?was the (?:time|plan|deal)|,? (?:as|like we) (?:agreed|arranged|planned)"
)
ARRIVAL_PREFIX = (
    r"\b(?:arriv\w+|(?:show|turn|rock|roll|pull|stroll|swan|wander|walk|waltz)\w* (?:up|in|into)|show|showed|came|come"
    r"|appear\w*|(?:got|get|gets) (?:\w+ ){0,3}(?:here|there|back|home|in|to)|brought|bring|brings|dropped|drops?"
    rf"|picked|pick|collect\w*|return\w*|handed|finally|eventually|actually|made it|wasn't (?:here|there|back)) "
    rf"(?:\w+ and )?{CLAUSE_WORDS}"
)
ARRIVAL_SUFFIX = r"(?: \w+){0,3},? (?:when|before|by the time) (?!i\b|we\b)"
# The speaker's own movements around a handover.
SPEAKER_PREFIX = rf"\b(?:i|we|i'd|we'd) (?:was|were|been|got (?:there|to)|arrived|left|went|gave up|sat) {CLAUSE_WORDS}"
MESSAGE_PREFIX = rf"\b(?:text\w*|messaged|rang|called|phoned) {CLAUSE_WORDS}"
CONSEQUENCE_PREFIX = (
    r"\b(?:bed|asleep|sleep|eat|dinner|tea|shift|missed|we (?:didn't get|got|came) home"
    rf"|i (?:got|picked|collected|fetched) (?:him|her|them)) {CLAUSE_WORDS}"
)
END_PREFIX = rf"\b(?:till|til|until|gave up at|went home at|left at) {HEDGE}"
CURRENT_PREFIX = rf"\b(?:it's|it is) (?:now |already )?{HEDGE}"
EXCLUDED_PREFIX = (
    rf"{FUTURE_CONTEXT}|\b(?:tomorrow|next (?:week|time|\w+day)) {CLAUSE_WORDS}"
    rf"|(?:'s|\bhas|\bis) (?:been |now )?(?:moved|postponed|rebooked|rescheduled|adjourned) {CLAUSE_WORDS}"
    r"|\b(?:not|not at|(?:opens|closes|shuts) at) "
)
NOT_ARRIVED_SUFFIX = r"(?: now)?,? (?:[\w']+ ){0,3}still\b"
UNCERTAIN_SUFFIX = r",? or (?:maybe )?(?:half )?\d"

DURATION = (
    r"(?P<duration>half an hour|(?:\d|an) hours?(?: and a half|(?: and)? \d\d?(?: minutes)?)?|\d and a half hours"
    r"|\d{1,3} min(?:ute)?s)"
)
ESTIMATE = r"(?P<estimate>(?:about|around|nearly|almost|over|like|maybe|roughly|than|least|good|or) )?"


def extract_time(
    transcript: Transcript, recorded_at: datetime, incident_date: date | None, kind: IncidentKind | None
) -> time | None:
    mentions = find_time_mentions(transcript.numeric_text)
    candidates = [mention for mention in mentions if not mention.is_preceded_by(EXCLUDED_PREFIX)]
    due_time = next(filter(is_due_time, candidates), None)
    delay_minutes = 0
    if kind == IncidentKind.LATE_HANDOVER:
        mention, delay_minutes = select_arrival(candidates, transcript)
    elif kind == IncidentKind.MISSED_VISIT:
        mention = due_time or select_event_start(
            [other for other in candidates if not other.is_preceded_by(MESSAGE_PREFIX)]
        )
    else:
        mention = select_event_start(candidates)
    if mention is None or mention.is_followed_by(UNCERTAIN_SUFFIX) or mention.is_preceded_by(r"\bbetween "):
        return None

    is_same_day = incident_date == recorded_at.date()
    max_minute_of_day = recorded_at.hour * 60 + recorded_at.minute if is_same_day else MINUTES_PER_DAY
    related_minutes = [other.value.minute_of_day for other in mentions if not other.value.is_ambiguous]
    if due_time and (due_minute := resolve_minute_of_day(due_time, related_minutes, max_minute_of_day, kind)):
        related_minutes.append(due_minute)
    minute_of_day = resolve_minute_of_day(mention, related_minutes, max_minute_of_day, kind)
    if minute_of_day is None:
        return None
    return time(*divmod((minute_of_day + delay_minutes) % MINUTES_PER_DAY, 60))


def extract_relative_instant(transcript: Transcript, recorded_at: datetime) -> datetime | None:
    """Resolve a phrase such as "20 minutes ago"."""
    elapsed_minutes = find_duration_minutes(transcript, "ago")
    if elapsed_minutes is None:
        return None
    # Subtraction in UTC stays correct across a daylight saving change.
    return (recorded_at.astimezone(UTC) - timedelta(minutes=elapsed_minutes)).astimezone(recorded_at.tzinfo)


def has_due_and_arrival_times(numeric_text: str) -> bool:
    """Whether the note states a due time and a different time of arrival."""
    mentions = find_time_mentions(numeric_text)
    due_times = {mention.value for mention in mentions if is_due_time(mention)}
    arrival_times = {mention.value for mention in mentions if is_arrival_time(mention) and not is_wait_start(mention)}
    return bool(due_times and arrival_times - due_times)


def is_arrival_time(mention: Mention[SpokenTime]) -> bool:
    has_arrival_cue = mention.is_preceded_by(ARRIVAL_PREFIX) or mention.is_followed_by(ARRIVAL_SUFFIX)
    return has_arrival_cue and not mention.is_preceded_by(CONSEQUENCE_PREFIX)


def is_due_time(mention: Mention[SpokenTime]) -> bool:
    return mention.is_preceded_by(DUE_PREFIX) or mention.is_followed_by(DUE_SUFFIX)


def select_event_start(candidates: list[Mention[SpokenTime]]) -> Mention[SpokenTime] | None:
    start_times = [
        mention
        for mention in candidates
        if not mention.is_preceded_by(rf"{END_PREFIX}|{CURRENT_PREFIX}")
        or mention.is_preceded_by(rf"\bdidn't (?:get|arrive|tell|call|ring|bring|drop) {CLAUSE_WORDS}")
    ]
    return min(start_times, key=is_due_time, default=None)


def select_arrival(
    candidates: list[Mention[SpokenTime]], transcript: Transcript
) -> tuple[Mention[SpokenTime] | None, int]:
    """Return a mention and the minutes from it to the arrival."""
    due_time = next(filter(is_due_time, candidates), None) or next(filter(is_wait_start, candidates), None)
    other_times = [
        mention
        for mention in candidates
        if mention != due_time and not is_wait_start(mention) and not mention.is_followed_by(NOT_ARRIVED_SUFFIX)
    ]
    if arrival_times := [mention for mention in other_times if is_arrival_time(mention)]:
        return arrival_times[-1], 0
    unexplained_times = [
        mention
        for mention in other_times
        if not mention.is_preceded_by(rf"{MESSAGE_PREFIX}|{CONSEQUENCE_PREFIX}") and not is_due_time(mention)
    ]
    if unexplained_times:
        return unexplained_times[-1], 0
    delay_minutes = find_duration_minutes(transcript, "late")
    return (due_time, delay_minutes) if delay_minutes else (None, 0)


def is_wait_start(mention: Mention[SpokenTime]) -> bool:
    return mention.is_preceded_by(rf"{SPEAKER_PREFIX}|\b(?:since|from) ") and not mention.is_preceded_by(END_PREFIX)


def find_duration_minutes(transcript: Transcript, following_word: str) -> int | None:
    """Return the duration stated before `following_word`, or None if it is absent or only an estimate."""
    match = re.search(rf"\b{ESTIMATE}{DURATION} {following_word}\b", transcript.numeric_text)
    if match is None or match["estimate"]:
        return None
    if match["duration"] == "half an hour":
        return 30
    numbers = [int(number) for number in re.findall(r"\d+", match["duration"].replace("an hour", "1 hour"))]
    if "hour" not in match["duration"]:
        return numbers[0]
    return numbers[0] * 60 + (30 if "half" in match["duration"] else sum(numbers[1:]))
