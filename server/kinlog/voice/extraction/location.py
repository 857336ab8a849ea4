"""Finds where the incident happened: a preposition, then a place noun or a proper name."""

import re
from collections.abc import Iterator
from functools import cache

from kinlog.voice.extraction.date_expressions import MONTH, WEEKDAY
from kinlog.voice.extraction.mentions import CLAUSE_WORDS, FUTURE_CONTEXT, Mention, apply_corrections, remove_overlaps
from kinlog.voice.extraction.names import find_name_mentions
from kinlog.voice.extraction.records import WorkspaceRecords
from kinlog.voice.extraction.transcript import Transcript
from kinlog.voice.extraction.vocabulary import build_word_pattern, is_common_word

MAX_LOCATION_LENGTH = 100

DETERMINER = r"(?:(?:the|an?|my|his|her|their|our) )"
POSITION = r"\b(?:at|in|outside|outside of|inside|behind|near|down|round|front of) "
PHRASE_START = rf"{POSITION}|\b(?:on|to|into|from|sorry|no|mean|actually|was),? "
PROPER_NAME = r"[A-Z][\w&-]+(?: [A-Z][\w&-]+){0,3}"
RELATIVE = (
    r"ex|dad|daddy|father|mum|mummy|mom|mother|sister|brother|friend|mate|neighbou?r|(?:girl|boy)friend|gran\w*|nan\w*"
)
STREET = r"(?:street|road|avenue|lane|drive|boulevard|highway|parade|way)"
SURFACE = rf"(?:street|road|avenue|lane|boulevard|highway|freeway|motorway|beach|playground|driveway|doorstep|porch|oval|field|\d)"
TRANSFER = r"\b(?:pick\w*|collect\w*|fetch\w*|get|getting)"
MOTION = r"\b(?:took|taken|went|came|drove|rushed|got|brought|walked|turned up|showed up|been|dropped)"
# A plan, an excuse, or the place where someone or something else was.
EXCLUDED_PREFIX = (
    rf"{FUTURE_CONTEXT}|\b(?:tomorrow|next time|usually|normally|if|instead of) {CLAUSE_WORDS}"
    r"|\b(?:not|stuck|held up|lives?|works?|job|late|behind|well|(?:said|says|reckons|claims?|claimed|out|apparently)"
    r" s?he(?: was|'s|'d been)(?: still)?) \w+ "
)
NON_PLACE_PATTERN = re.compile(
    rf"\b(?:{WEEKDAY}|{MONTH}|christmas|easter|thanksgiving|halloween|eid|year|grade|term|reception|english|spanish"
    r"|french|maths?|science|pe|facebook|instagram|whatsapp|facetime|zoom|tiktok|snapchat|mr|mrs|ms|miss|dr|dad|daddy"
    r"|mum|mummy|mom|grandma|grandpa|god)\b"
)
# These name an activity more often than a place.
ACTIVITY_PATTERN = re.compile(r"school|home|class|court|church|camp|town|(?:the|his|her|my) (?:house|door|bathroom)")


@cache
def compile_place_pattern() -> re.Pattern[str]:
    modifier = rf"(?:(?!{build_word_pattern('function_words')} )(?:st\.|dr\.|[\w'&]+) )"
    return re.compile(
        rf"(?<![\w'])(?=({DETERMINER}?{modifier}{{0,4}}{build_word_pattern('place_nouns')}(?:'s)?)(?![\w'])"
        rf"(?! {build_word_pattern('compound_nouns')}s?\b))"
    )


def extract_location(transcript: Transcript, records: WorkspaceRecords) -> str | None:
    name_mentions = find_name_mentions(transcript, records.contacts + records.children)
    name_ends = {mention.end for mention in name_mentions}
    spans = [*find_place_spans(transcript), *find_residence_spans(transcript, name_ends)]
    spans += [(start, end) for start, end in find_proper_name_spans(transcript) if end not in name_ends]
    mentions = [build_mention(transcript, start, extend_with_area(transcript, end, name_ends)) for start, end in spans]
    phrases = [mention for mention in mentions if mention.is_preceded_by(PHRASE_START)]
    candidates = [
        mention
        for mention in apply_corrections(remove_overlaps(phrases))
        if compute_score(mention) > 0 and len(mention.value) <= MAX_LOCATION_LENGTH
    ]
    return max(candidates, key=compute_score).value if candidates else None


def build_mention(transcript: Transcript, start: int, end: int) -> Mention[str]:
    return Mention(transcript.cased_text[start:end], transcript.folded_text, start, end)


def find_place_spans(transcript: Transcript) -> Iterator[tuple[int, int]]:
    return (match.span(1) for match in compile_place_pattern().finditer(transcript.folded_text))


def find_residence_spans(transcript: Transcript, name_ends: set[int]) -> Iterator[tuple[int, int]]:
    """Find a possessive without a noun, as in "at her dad's"."""
    pattern = (
        rf"\b(?:at|outside|round|to|from) ({DETERMINER}?(?:(?!{build_word_pattern('function_words')} )\w+ )?(\w+)'s)"
        rf"(?=[.,?!]|$| (?:{build_word_pattern('function_words')}|{WEEKDAY})\b)"
    )
    for match in re.finditer(pattern, transcript.folded_text):
        if match.end(2) in name_ends or re.fullmatch(RELATIVE, match[2]):
            yield match.span(1)


def find_proper_name_spans(transcript: Transcript) -> Iterator[tuple[int, int]]:
    if not transcript.has_capitalization:
        return
    pattern = rf"\b(?:[Aa]t|[Ii]n|[Oo]utside|to|on(?= (?:the )?[AIM]-?\d)) ((?:the )?{PROPER_NAME})(?![\w'])"
    for match in re.finditer(pattern, transcript.cased_text):
        if not NON_PLACE_PATTERN.search(transcript.folded_text, *match.span(1)):
            yield match.span(1)


def extend_with_area(transcript: Transcript, end: int, name_ends: set[int]) -> int:
    """Return the end index after a qualifier such as "on Mill Road" or "in Leeds"."""
    street_pattern = rf" (?:on|in|off) (?:the )?(?:(?!{build_word_pattern('function_words')} )\w+ ){{1,2}}{STREET}\b"
    if street_match := re.compile(street_pattern).match(transcript.folded_text, end):
        return street_match.end()
    if transcript.folded_text.startswith((" at ", " of "), end) and (
        venue_match := compile_place_pattern().match(transcript.folded_text, end + len(" at "))
    ):
        return venue_match.end(1)
    if transcript.has_capitalization:
        area_match = re.compile(rf" (?:in|on|at) ({PROPER_NAME})(?![\w'])").match(transcript.cased_text, end)
    else:
        area_match = re.compile(r" (?:in|on) ([a-z]{4,})(?![\w'])").match(transcript.folded_text, end)
        if area_match and is_common_word(area_match[1]):
            return end
    if area_match is None or area_match.end() in name_ends or NON_PLACE_PATTERN.search(area_match[1].lower()):
        return end
    return area_match.end()


def compute_score(mention: Mention[str]) -> int:
    """Return 0 for a place that is not the scene of the incident. A position outranks a destination."""
    if mention.is_preceded_by(EXCLUDED_PREFIX):
        return 0
    if ACTIVITY_PATTERN.fullmatch(mention.value.lower()):
        return 1 if mention.is_preceded_by(r"\b(?:at|outside) ") and mention.value.lower() != "home" else 0
    if mention.is_preceded_by(POSITION):
        return 3
    if mention.is_preceded_by(r"\bon "):
        return 2 if re.search(rf"{SURFACE}$", mention.spoken_text) else 0
    is_destination = mention.is_preceded_by(
        rf"{TRANSFER} (?:\w+ and )?{CLAUSE_WORDS}from |{MOTION} (?:\w+ and )?(?:[\w']+ ){{0,3}}(?:in)?to "
    )
    return 2 if is_destination else 0
