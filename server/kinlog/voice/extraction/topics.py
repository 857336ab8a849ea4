"""Scores a note against the weighted phrases in data/topics.toml."""

import re
import tomllib
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache

from kinlog.voice.extraction.transcript import Transcript, apply_replacements
from kinlog.voice.extraction.vocabulary import DATA_DIRECTORY

CUE_WEIGHTS = {"decisive": 5.0, "strong": 3.0, "medium": 1.5, "weak": 0.6}
WORD_GAP = r"(?:[\w']+ ){0,3}"
# A speaker usually states the subject first, so a cue at the end of a note has this fraction of its weight.
FINAL_POSITION_FACTOR = 0.7

NEGATABLE_WORD = (
    r"late|threat\w*|drunk|drinking|violen\w+|aggressive|abusive|hurt|injur\w+|harm\w*|scared|unsafe|danger\w*|safety"
    r"|fever|sick|ill|miss|missed|cancel\w*|argu\w+|shout\w*|yell\w*|rude|hit|physical|emergency|no show"
)
NEGATION_FILLER = r"a|an|any|even|really|actually|exactly|being|been|was|got|in|think|saying|he|she|it|it's|they|were"
NORMALIZATIONS = [
    (r"\bwon't\b", "will not"),
    (r"\b(?:can't|cannot)\b", "can not"),
    (r"n't\b|(?:(?<=\bdid)|(?<=\bwas)|(?<=\bhas)|(?<=\bdoes))nt\b", " not"),
    (r"\bno 1\b", "nobody"),
    (r"\ba ?(?:&|and) ?e\b", "emergency room"),
    (r"\b(hand|change) (over|off)\b", r"\1\2"),
    # "not late" becomes one word, which no longer matches the cue "late".
    (rf"\b(?:not|no|never|nobody|nothing|without) (?:(?:{NEGATION_FILLER}) ){{0,3}}({NEGATABLE_WORD})\b", r"not_\1"),
    (r"(?<=\d)[:.](?=\d)", " "),
    (r",", ""),
]


class IncidentKind(StrEnum):
    """The meaning of each default category, whatever the user has renamed it to."""

    LATE_HANDOVER = auto()
    MISSED_VISIT = auto()
    COMMUNICATION = auto()
    SAFETY_CONCERN = auto()
    HEALTH = auto()
    SCHOOL = auto()
    OTHER = auto()


@dataclass(frozen=True)
class Topic:
    name: str
    kind: IncidentKind
    category_name_pattern: re.Pattern[str]
    weighted_cues: tuple[tuple[re.Pattern[str], float], ...]


@cache
def load_topics() -> list[Topic]:
    tables = tomllib.loads((DATA_DIRECTORY / "topics.toml").read_text(encoding="utf-8"))
    return [
        Topic(
            name=name,
            kind=IncidentKind(table.get("kind", name)),
            category_name_pattern=re.compile(rf"\b(?:{table['category_names']})", re.IGNORECASE),
            weighted_cues=tuple(
                (compile_cue(cue), weight)
                for strength, weight in CUE_WEIGHTS.items()
                if strength in table
                for cue in table[strength].split(",")
            ),
        )
        for name, table in tables.items()
    ]


def compile_cue(cue: str) -> re.Pattern[str]:
    pattern = cue.strip().replace("*", r"\w*").replace("#", r"\d+").replace("~ ", WORD_GAP)
    return re.compile(rf"\b(?:{pattern})\b")


def normalize_note(transcript: Transcript) -> str:
    return apply_replacements(transcript.numeric_text, NORMALIZATIONS)


def score_topic(topic: Topic, note: str) -> float:
    """Each cue counts once, at its first position in the normalized `note`."""
    return sum(
        weight * (1 - (1 - FINAL_POSITION_FACTOR) * match.start() / len(note))
        for pattern, weight in topic.weighted_cues
        if (match := pattern.search(note))
    )
