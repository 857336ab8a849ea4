"""Finds where the incident happened: a preposition, then a place noun or a proper name."""

import re
from collections.abc import Iterator
from functools import cache

from kinlog.voice.extraction.date_expressions import MONTH, WEEKDAY
from kinlog.voice.extraction.mentions import CLAUSE_WORDS, FUTURE_CONTEXT, Mention, apply_corrections, remove_overlaps
from kinlog.voice.extraction.names import NameMention
from kinlog.voice.extraction.number_words import CARDINALS
from kinlog.voice.extraction.transcript import Transcript
from kinlog.voice.extraction.vocabulary import build_word_pattern, is_common_word

MAX_LOCATION_LENGTH = 100

DETERMINER = r"(?:(?:the|an?|my|his|her|their|our) )"
POSITION = (
    r"\b(?:at|in|outside|outside of|inside|behind|near|down|round|around|front of|(?:waited|waiting|stood|met) by) "
)
PHRASE_START = rf"{POSITION}|\b(?:on|to|into|from|sorry|no|mean|actually|was),? "
ROAD_NUMBER = r"(?:(?:route|highway|interstate|i) \d{1,3}|the [am]\d{1,4})\b"
PROPER_NAME = r"(?:St\.? )?[A-Z][\w&-]+(?:'s?)?(?: (?!\w+day\b)[A-Z][\w&-]+(?:'s?)?){0,3}"
RELATIVE = (
    r"ex|dad|daddy|father|mum|mummy|mom|mother|sister|brother|friend|mate|neighbou?r|(?:girl|boy)friend|gran\w*|nan\w*"
)
STREET = r"(?:street|road|avenue|lane|drive|boulevard|highway|parade|way)"
SURFACE = (
    rf"(?:{STREET}|beach|playground|doorstep|porch|oval|field|pitch"
    r"|bypass|freeway|pier|platform|trail|farm|interstate|\d)"
)
TRANSFER = r"\b(?:pick\w*|collect\w*|fetch\w*|get|getting)"
MOTION = (
    r"\b(?:took|taken|went|came|come|drove|rushed|got|get|brought|walked"
    r"|(?:turn|show|rock)\w* up|pulled|been|late)"
)
# A plan, an excuse, or the place where someone or something else was.
EXCLUDED_PREFIX = (
    rf"{FUTURE_CONTEXT}|\b(?:tomorrow|next time|usually|normally|if|instead of) {CLAUSE_WORDS}"
    r"|\b(?:(?:left|forgot) (?:it|(?:his|her|the) (?!alone|kids|children|baby)\w+)|(?:got|was|been) left|kept \w+"
    r"|going on|things|not|stuck|held up|lives?|works?|job|behind|well|a go|another go"
    r"|doing \w+|struggling|trouble|problems|behaviou?r|friends|(?:is|are) still"
    r"|(?:yell|shout|scream|talk|speak|look|laugh)\w*|swore|spoke|angry|mad"
    r"|(?:said|says|reckons|claims?|claimed|out|apparently)"
    r" s?he(?: was|'s|'d been)(?: still)?) \w+ "
)
NON_PLACE_PATTERN = re.compile(
    rf"\b(?:{WEEKDAY}|{MONTH}|christmas|easter|thanksgiving|halloween|eid|year|grade|term|reception|english|spanish"
    r"|french|maths?|science|pe|facebook|instagram|whatsapp|facetime|zoom|tiktok|snapchat|mr|mrs|ms|miss|dr|dad|daddy"
    r"|mum|mummy|mom|grandma|grandpa|god)\b"
)
# These name an activity more often than a place.
ACTIVITY_PATTERN = re.compile(r"school|home|class|court|church|camp|town|the (?:house|door|bathroom)")
IDIOM_PATTERN = re.compile(r"(?:(?:the|a) (?:\w+ )?)?place|an? emergency|the (?:road|ground)")


@cache
def compile_place_pattern() -> re.Pattern[str]:
    # Without punctuation, these words are the only sign that a new clause has begun.
    non_modifier = "|".join([build_word_pattern("function_words"), build_word_pattern("verbs"), WEEKDAY, *CARDINALS])
    modifier = rf"(?:(?!(?:{non_modifier}) )(?:st\.|dr\.|[\w'&]+) )"
    return re.compile(
        rf"(?<![\w'])(?=({DETERMINER}?{modifier}{{0,4}}{build_word_pattern('place_nouns')}(?:'s)?)(?![\w'])"
        rf"(?! {build_word_pattern('compound_nouns')}s?\b(?! before (?:yesterday|last))))"
    )


def extract_location(transcript: Transcript, name_mentions: list[NameMention]) -> str | None:
    name_ends = {mention.end for mention in name_mentions}
    spans = [
        *find_place_spans(transcript),
        *find_residence_spans(transcript, name_ends),
        *find_proper_name_spans(transcript, name_ends),
    ]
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
    yield from (match.span(1) for match in compile_place_pattern().finditer(transcript.folded_text))
    yield from (match.span() for match in re.finditer(ROAD_NUMBER, transcript.folded_text))


def find_residence_spans(transcript: Transcript, name_ends: set[int]) -> Iterator[tuple[int, int]]:
    """Find a possessive without a noun, as in "at her dad's"."""
    pattern = (
        rf"\b(?:at|outside|round|to|from) ({DETERMINER}?(?:(?!{build_word_pattern('function_words')} )\w+ )?(\w+)'s)"
        rf"(?=[.,?!]|$| (?:{build_word_pattern('function_words')}|{WEEKDAY})\b)"
    )
    for match in re.finditer(pattern, transcript.folded_text):
        if match.end(2) in name_ends or re.fullmatch(RELATIVE, match[2]):
            yield match.span(1)


def find_proper_name_spans(transcript: Transcript, name_ends: set[int]) -> Iterator[tuple[int, int]]:
    if not transcript.has_capitalization:
        return
    pattern = rf"\b(?:[Aa]t|[Ii]n|[Oo]utside|to|from) ((?:the )?{PROPER_NAME})(?![\w'])"
    for match in re.finditer(pattern, transcript.cased_text):
        if is_place_name(match, name_ends):
            yield match.span(1)


def is_place_name(match: re.Match[str], name_ends: set[int]) -> bool:
    """Whether group 1 of `match` is neither a person nor another kind of proper noun."""
    end = match.start(1) + len(match[1].removesuffix("'s"))
    return end not in name_ends and not NON_PLACE_PATTERN.search(match[1].lower())


def extend_with_area(transcript: Transcript, end: int, name_ends: set[int]) -> int:
    """Return the end index after a qualifier such as "on Mill Road" or "in Leeds"."""
    street_name = rf"(?:the )?(?:(?!{build_word_pattern('function_words')} )\w+ ){{1,2}}{STREET}\b"
    if street_match := re.compile(rf" (?:on|in|off) (?:{street_name}|{ROAD_NUMBER})").match(
        transcript.folded_text, end
    ):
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
    return area_match.end() if area_match and is_place_name(area_match, name_ends) else end


def compute_score(mention: Mention[str]) -> int:
    """Return 0 for a place that is not the scene of the incident. A position outranks a destination."""
    if mention.is_preceded_by(EXCLUDED_PREFIX) or IDIOM_PATTERN.fullmatch(mention.spoken_text):
        return 0
    if ACTIVITY_PATTERN.fullmatch(mention.value.lower()):
        return 1 if mention.is_preceded_by(r"\b(?:at|outside|came (?:round )?to) ") else 0
    if mention.is_preceded_by(POSITION):
        return 3
    if mention.is_preceded_by(r"\bon "):
        return 2 if re.search(rf"{SURFACE}$", mention.spoken_text) else 0
    is_destination = mention.is_preceded_by(
        rf"{TRANSFER} (?:\w+ and )?{CLAUSE_WORDS}from |{MOTION} (?:\w+ and )?(?:[\w']+ ){{0,3}}(?:in)?to "
    )
    return 2 if is_destination else 0
