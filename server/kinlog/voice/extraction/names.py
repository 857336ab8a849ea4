"""Matches spoken names to records, and tolerates the recognizer's spelling."""

import re
from collections.abc import Iterator

from kinlog.voice.extraction.date_expressions import HOLIDAY, MONTH
from kinlog.voice.extraction.mentions import Mention, apply_corrections, create_mention, remove_overlaps
from kinlog.voice.extraction.number_words import ORDINALS
from kinlog.voice.extraction.phonetics import build_phonetic_key, differs_only_in_vowels, is_short_form, is_similar_key
from kinlog.voice.extraction.records import NamedRecord
from kinlog.voice.extraction.transcript import Transcript, parse_transcript, split_words
from kinlog.voice.extraction.vocabulary import is_common_word, load_word_list

# Each pattern lists the forms of one title.
FORMAL_TITLES = ["mr|mister", "mrs|ms|miss|missus|mx", "dr|doctor", "officer|constable|pc|sergeant|deputy|detective"]
FORMAL_TITLES += ["coach", "judge", "nurse", "principal", "pastor|reverend", "rabbi", "imam", "professor|prof"]
FAMILY_TITLES = ["aunt|auntie|aunty", "uncle", "grandma|granny|gran|grandmother|nan|nana|nanna"]
FAMILY_TITLES += ["grandpa|grandad|granddad|grandfather|gramps"]
TITLES = FORMAL_TITLES + FAMILY_TITLES

NON_NAME_PREFIX = r"\b(?:a|an|the|my|his|their|our|your|this|i|he|she|we|they|it|you|no|last|next|in) "
NON_NAME_SUFFIX = (
    r" (?:be|have|not|i|you|we|it|the|a|this|that|holidays?|break|camp|period|\d+\w*|first|second|third)\b"
)
ORDINAL = rf"(?:\d+(?:st|nd|rd|th)|{'|'.join(ORDINALS)})"
MONTH_PREFIX = rf"\b(?:in|since|last|next|{ORDINAL}(?: of)?) "
MONTH_SUFFIX = rf" (?:the )?(?:\d+|{ORDINAL}|twenty|thirty)\b(?! (?:time|min|hour))"

# The value lists every record that the spoken name fits equally well.
NameMention = Mention[list[NamedRecord]]


def find_name_mentions(transcript: Transcript, records: list[NamedRecord]) -> list[NameMention]:
    records_by_alias: dict[str, list[NamedRecord]] = {}
    for record in records:
        for alias in build_aliases(record.name):
            records_by_alias.setdefault(alias, []).append(record)
    exact_mentions = [
        create_mention(alias_records, match)
        for alias, alias_records in records_by_alias.items()
        for match in re.finditer(rf"\b(?:{alias})(?=s?\b)(?!'t)", transcript.folded_text)
    ]
    mentions = [mention for mention in exact_mentions if is_used_as_name(mention, transcript)]
    mentions += find_misspelled_names(transcript, records)
    return apply_corrections(remove_overlaps(mention for mention in mentions if not is_part_of_date(mention)))


def replace_names_with_pronouns(transcript: Transcript, name_mentions: list[NameMention]) -> Transcript:
    """Replace a contact with "he" and a child with "him", as in the training notes."""
    text = transcript.folded_text
    for mention in reversed(name_mentions):
        pronoun = "him" if mention.value[0].relation is None else "he"
        text = text[: mention.start] + pronoun + text[mention.end :]
    return parse_transcript(text.replace("him's", "his"))


def split_name(name: str) -> tuple[str | None, list[str]]:
    """Return the pattern of the name's title, and its other words without any note in parentheses."""
    words = split_words(parse_transcript(re.sub(r"\(.*?\)", "", name)).folded_text)
    title = next((title for title in TITLES if words and re.fullmatch(title, words[0])), None)
    return title, words[1:] if title else words


def build_aliases(name: str) -> set[str]:
    """Return patterns for the ways in which `name` can be spoken."""
    title, words = split_name(name)
    aliases = {" ".join(words[:word_count]) for word_count in range(1, len(words) + 1)}
    aliases -= load_word_list("function_words")
    if title and words:
        aliases |= {rf"(?:{title})\.? {words[0]}", rf"(?:{title})\.? {words[-1]}", words[-1]}
    elif len(words) > 1:
        aliases |= {rf"(?:{'|'.join(FORMAL_TITLES)})\.? {words[-1]}", words[-1]}
    if title and (title in FAMILY_TITLES or not words):
        aliases.add(title)
    return {alias for alias in aliases if len(alias) > 1}


def is_used_as_name(mention: NameMention, transcript: Transcript) -> bool:
    """Tell "Mark" from "a mark", and "Victoria" from "Victoria Park"."""
    word = mention.spoken_text
    if re.match(r" (?:Park|Street|Road|Avenue|Station|Hospital)\b", transcript.cased_text[mention.end :]):
        return False
    if not is_common_word(word) or re.fullmatch("|".join(FAMILY_TITLES), word):
        return not (mention.is_followed_by("s") and is_common_word(f"{word}s"))
    if transcript.has_capitalization and not mention.is_preceded_by(r"^|[.?!] "):
        return transcript.cased_text[mention.start].isupper()
    is_first_name = any(split_name(record.name)[1][:1] == [word] for record in mention.value)
    return is_first_name and not mention.is_preceded_by(NON_NAME_PREFIX) and not mention.is_followed_by(NON_NAME_SUFFIX)


def is_part_of_date(mention: NameMention) -> bool:
    """Tell "June" from "the third of June", and "Eve" from "Christmas Eve"."""
    if re.fullmatch(MONTH, mention.spoken_text):
        return mention.is_preceded_by(MONTH_PREFIX) or mention.is_followed_by(MONTH_SUFFIX)
    return any(match.start() <= mention.start < match.end() for match in re.finditer(HOLIDAY, mention.text))


def find_misspelled_names(transcript: Transcript, records: list[NamedRecord]) -> Iterator[NameMention]:
    name_keys = [(build_phonetic_key(word), record) for record in records for word in split_name(record.name)[1]]
    for match in re.finditer(r"(?<!')\b[a-z]{3,}\b(?!'t)", transcript.folded_text):
        is_capitalized = transcript.cased_text[match.start()].isupper()
        if is_common_word(match.group()):
            continue
        spoken_key = build_phonetic_key(match.group())
        is_proper_noun = transcript.has_capitalization and is_capitalized
        similar_records = {
            record
            for name_key, record in name_keys
            if spoken_key == name_key
            or ((is_capitalized or not transcript.has_capitalization) and is_similar_key(spoken_key, name_key))
            or (
                is_proper_noun and (is_short_form(spoken_key, name_key) or differs_only_in_vowels(spoken_key, name_key))
            )
        }
        if similar_records:
            yield create_mention(list(similar_records), match)
    # The recognizer can split an unfamiliar name into two words.
    for match in re.finditer(r"\b(?=(([a-z]+) ([a-z]+))\b)", transcript.folded_text):
        spoken_key = build_phonetic_key(match[1])
        joined_records = [record for name_key, record in name_keys if len(name_key) > 4 and name_key == spoken_key]
        if joined_records and not {match[2], match[3]} <= load_word_list("function_words"):
            yield Mention(joined_records, match.string, *match.span(1))
