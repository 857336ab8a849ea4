import re
import unicodedata
from dataclasses import dataclass

from kinlog.voice.extraction.number_words import replace_number_words

PUNCTUATION_REPLACEMENTS = [
    (r"[\u2018\u2019\u02bc`]", "'"),
    (r"[\u2010\u2011]", "-"),
    (r"[\"\u201c\u201d\u00ad\u200b-\u200f\ufeff]", ""),
    (r"\s+", " "),
    (r"\b([Tt]o)-(day|night|morrow)\b", r"\1\2"),
    (r" ?(?:[\u2013\u2014()]|--+| - |\.\.\.) ?", ", "),
    (r",? ?\b(?:[Uu]m+|[Uu]h+|[Ee]rm|[Hh]mm+)\b,?|, (?:like|you know),", ""),
]
SPELLING_REPLACEMENTS = [
    (r"(?<![a-z'])([ap])(?:\. ?| )m\b\.?", r"\1m"),
    (r"(?<=\d)(am|pm|ish)\b", r" \1"),
    (r"\bo' ?clock\b|\bo clock\b", "oclock"),
    (r"\bto (day|night)(?=[.,]|$)", r"to\1"),
]


@dataclass(frozen=True)
class Transcript:
    # With uniform punctuation and no hesitation sounds.
    cased_text: str
    # `cased_text` after fold_text. Character indexes are the same in both.
    folded_text: str
    # `folded_text` with digits in place of number words.
    numeric_text: str

    @property
    def has_capitalization(self) -> bool:
        """Whether an upper-case initial distinguishes a name from a common word."""
        return not (self.cased_text[1:].islower() or self.cased_text.isupper())


def parse_transcript(text: str) -> Transcript:
    cased_text = apply_replacements(unicodedata.normalize("NFKC", text), PUNCTUATION_REPLACEMENTS).strip()
    folded_text = fold_text(cased_text)
    numeric_text = apply_replacements(replace_number_words(folded_text), SPELLING_REPLACEMENTS)
    return Transcript(cased_text, folded_text, numeric_text)


def apply_replacements(text: str, replacements: list[tuple[str, str]]) -> str:
    for pattern, replacement in replacements:
        text = re.sub(pattern, replacement, text)
    return text


def fold_text(text: str) -> str:
    """Remove case, accents and hyphens, without changing the length."""
    return "".join(unicodedata.normalize("NFD", character)[0].lower()[0] for character in text).replace("-", " ")


def split_words(text: str) -> list[str]:
    return re.findall(r"\w+(?:'\w+)*", text)
