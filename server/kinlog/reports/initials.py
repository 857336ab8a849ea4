"""Replaces children's names with initials, in any letter case and with or without accents."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

ACCENT = "[\u0300-\u036f]"
LETTER = rf"(?:[^\W\d_]|{ACCENT})"
CASE_CHANGE = "(?-i:(?<=[a-z])(?=[A-Z]))"
WORD_START = f"(?:(?<!{LETTER})|{CASE_CHANGE})"
# Allows a possessive that lacks its apostrophe.
WORD_END = f"(?:(?=s?(?!{LETTER}))|{CASE_CHANGE})"
APOSTROPHE_PATTERN = re.compile("['\u2019]")
WORD_SEPARATOR_PATTERN = re.compile(r'[\s\-_.,()"]+')
# A shorter name is inside too many other words to be replaced wherever a file name contains it.
MIN_SUBSTRING_LENGTH = 4
# Replacing these in lower case would change what a note says: "he will", "she may".
COMMON_WORD_PATTERN = re.compile(
    "art|bill|chase|dawn|drew|faith|grace|grant|hope|joy|mark|max|may|miles|pat|ray|rob|rose|sky|sue|summer|will"
)


@dataclass(frozen=True)
class NameRule:
    words: tuple[str, ...]
    replacement: str
    # In prose, a lower-case match is an ordinary word.
    is_ambiguous: bool = False

    @property
    def letter_count(self) -> int:
        return sum(map(len, self.words))


class NameRedactor:
    """With no children, it changes nothing."""

    def __init__(self, names_by_child: Sequence[Sequence[str]] = (), adult_names: Iterable[str] = ()) -> None:
        """Each item of `names_by_child` holds one child's current name, then any earlier names."""
        self._rules = build_rules(names_by_child, adult_names)
        self._text_pattern = compile_rules(self._rules, matches_substrings=False)
        self._label_pattern = compile_rules(self._rules, matches_substrings=True)

    def redact_text(self, text: str) -> str:
        return self._replace_names(self._text_pattern, text, keeps_ordinary_words=True)

    def redact_label(self, label: str) -> str:
        """For a file name or a child's name, where words can run together and letter case means nothing."""
        return self._replace_names(self._label_pattern, label, keeps_ordinary_words=False)

    def _replace_names(self, pattern: re.Pattern[str], text: str, *, keeps_ordinary_words: bool) -> str:
        def replace_match(match: re.Match[str]) -> str:
            rule = next(rule for rule, group in zip(self._rules, match.groups(), strict=True) if group)
            if keeps_ordinary_words and rule.is_ambiguous and match.group().islower():
                return match.group()
            is_before_full_stop = match.string.startswith(".", match.end())
            return rule.replacement.removesuffix(".") if is_before_full_stop else rule.replacement

        if not self._rules:
            return text
        return unicodedata.normalize("NFC", pattern.sub(replace_match, unicodedata.normalize("NFD", text)))


def split_name(name: str) -> tuple[str, ...]:
    unaccented_name = re.sub(ACCENT, "", unicodedata.normalize("NFD", name))
    return tuple(word for word in WORD_SEPARATOR_PATTERN.split(unaccented_name) if any(map(str.isalpha, word)))


def get_initials(name: str) -> str:
    return "".join(f"{word[0].upper()}." for word in split_name(name))


def assign_initials(names: Sequence[str]) -> list[str]:
    """Number the initials that several children share."""
    all_initials = [get_initials(name) for name in names]
    return [
        f"{initials}{all_initials[: index + 1].count(initials)}" if all_initials.count(initials) > 1 else initials
        for index, initials in enumerate(all_initials)
    ]


def list_name_forms(words: tuple[str, ...]) -> list[tuple[str, ...]]:
    """Return the first name alone, with each other name, and with all of them."""
    return [words[:1], *((words[0], word) for word in words[1:]), words]


def count_people_by_name(names_by_person: Iterable[Sequence[tuple[str, ...]]]) -> Counter[str]:
    """Count the people whom each lower-case name form can mean."""
    person_counts: Counter[str] = Counter()
    for names in names_by_person:
        person_counts.update({" ".join(form).lower() for words in names for form in list_name_forms(words)})
    return person_counts


def build_rules(names_by_child: Sequence[Sequence[str]], adult_names: Iterable[str]) -> list[NameRule]:
    split_adult_names = [split_name(name.lower()) for name in adult_names]
    adult_words = {word for words in split_adult_names for word in words}
    split_names_by_child = [sorted(set(filter(None, map(split_name, names)))) for names in names_by_child]
    person_counts = count_people_by_name([*split_names_by_child, *([words] for words in split_adult_names if words)])
    all_initials = assign_initials([names[0] for names in names_by_child])
    name_rules, other_word_rules = [], []
    for names, initials in zip(split_names_by_child, all_initials, strict=True):
        for words in names:
            for form in list_name_forms(words):
                name = " ".join(form).lower()
                # A name that a sibling or an adult also has must not be attributed to this child.
                replacement = initials if person_counts[name] == 1 else get_initials(name)
                is_common_word = len(name) <= 2 or COMMON_WORD_PATTERN.fullmatch(name) is not None
                name_rules.append(NameRule(form, replacement, is_common_word))
            # A surname that an adult shares identifies no child, and replacing it would obscure the adult.
            other_word_rules += [
                NameRule((word,), get_initials(word), is_ambiguous=True)
                for word in words[1:]
                if len(word) > 1 and word.lower() not in adult_words
            ]
    # The first alternative that matches wins, and the sort is stable.
    return sorted(name_rules + other_word_rules, key=lambda rule: -rule.letter_count)


def compile_rules(rules: Sequence[NameRule], *, matches_substrings: bool) -> re.Pattern[str]:
    """Return a pattern with one group for each rule."""
    alternatives = []
    for rule in rules:
        group = "(" + "[ _.-]?".join(map(build_word_pattern, rule.words)) + ")"
        # Scripts without letter case attach particles to a name, or write no spaces at all.
        is_caseless = rule.words[0].lower() == rule.words[0].upper()
        is_unbounded = is_caseless or (matches_substrings and rule.letter_count >= MIN_SUBSTRING_LENGTH)
        alternatives.append(group if is_unbounded else WORD_START + group + WORD_END)
    return re.compile("|".join(alternatives), re.IGNORECASE)


def build_word_pattern(word: str) -> str:
    return "".join(
        f"{APOSTROPHE_PATTERN.pattern}?" if APOSTROPHE_PATTERN.match(character) else f"{re.escape(character)}{ACCENT}*"
        for character in word
    )
