"""A mention is a candidate value and its position in the text. The context decides whether it counts."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Generic, TypeVar

Value = TypeVar("Value")

CONTEXT_LENGTH = 120
# Up to eight words that stay within one clause.
CLAUSE_WORDS = r"(?:(?!(?:and|but|so|because|when|then|which|i|he|she|we|they|it)\b)[\w':]+ ){0,8}"
FUTURE_CONTEXT = (
    r"(?:(?:'m|'s|'re|\bam|\bis|\bare) (?:going to|gonna|planning to|seeing|booked)"
    r"|(?<!says )(?<!said )\b(?:i|he|she|we|they|it)(?:'ll| will)"
    rf"|\bi (?:need|have|plan) to|(?:^|\. )going to) (?!(?:say|log|note|record|write)\b){CLAUSE_WORDS}"
)
CORRECTION_MARKER = (
    r"(?:sorry|no|nope|nah|wait|weight|actually|i mean|i meant|rather|correction|hang on|hold on|make (?:that|it)"
    r"|scratch that|(?:i )?tell a lie|that's (?:wrong|not right)|i'm wrong|my mistake|what am i saying|excuse me)"
)
CORRECTION_FILLER = (
    r"(?:or|oh|well|it|that|was|wasn't|it's|that's|must|have|been|i|think|on|at|in|to|a|more|like|about|around"
    r"|closer|nearer|call|say|let's|probably|severity|morning|afternoon|evening|night|honestly|you know what)"
)
CORRECTION_PATTERN = re.compile(
    rf"(?:'s)?\W+(?:{CORRECTION_FILLER}\W+){{0,3}}{CORRECTION_MARKER}\W+"
    rf"(?:(?:{CORRECTION_MARKER}|{CORRECTION_FILLER}|not(?: \w+){{1,2}})\W+){{0,7}}"
)
ALTERNATIVE_PATTERN = re.compile(r"(?: night)?,? (?:or(?: maybe| possibly| was it)?|maybe)(?: on| at| a)? ")


@dataclass(frozen=True)
class Mention(Generic[Value]):
    value: Value
    text: str
    start: int
    end: int

    @property
    def spoken_text(self) -> str:
        return self.text[self.start : self.end]

    def is_preceded_by(self, pattern: str) -> bool:
        context_start = max(0, self.start - CONTEXT_LENGTH)
        return re.compile(rf"(?:{pattern})\Z").search(self.text, context_start, self.start) is not None

    def is_followed_by(self, pattern: str) -> bool:
        return re.compile(pattern).match(self.text, self.end) is not None


def create_mention(value: Value, match: re.Match[str]) -> Mention[Value]:
    return Mention(value, match.string, match.start(), match.end())


def remove_overlaps(mentions: Iterable[Mention[Value]]) -> list[Mention[Value]]:
    """Return the mentions in text order. Of two that overlap, the earlier is kept, or else the longer."""
    disjoint_mentions: list[Mention[Value]] = []
    for mention in sorted(mentions, key=lambda mention: (mention.start, -mention.end)):
        if not disjoint_mentions or mention.start >= disjoint_mentions[-1].end:
            disjoint_mentions.append(mention)
    return disjoint_mentions


def apply_corrections(mentions: list[Mention[Value]]) -> list[Mention[Value]]:
    """Merge "Friday, I mean Thursday" into one mention of Thursday, which inherits the context of Friday."""
    corrected_mentions: list[Mention[Value]] = []
    for mention in mentions:
        if corrected_mentions and is_joined_by(CORRECTION_PATTERN, corrected_mentions[-1], mention):
            corrected_mentions[-1] = replace(mention, start=corrected_mentions[-1].start)
        else:
            corrected_mentions.append(mention)
    return corrected_mentions


def has_alternative(mention: Mention[Value], mentions: list[Mention[Value]]) -> bool:
    """Whether the speaker offers a second value, as in "Monday or Tuesday"."""
    return any(
        is_joined_by(ALTERNATIVE_PATTERN, mention, other) or is_joined_by(ALTERNATIVE_PATTERN, other, mention)
        for other in mentions
    )


def is_joined_by(pattern: re.Pattern[str], first: Mention[Value], second: Mention[Value]) -> bool:
    return pattern.fullmatch(first.text, first.end, second.start) is not None
