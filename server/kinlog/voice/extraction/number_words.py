"""Rewrites number words below 100 as digits, since the recognizer emits both forms."""

import re

CARDINAL_WORDS = (
    "zero one two three four five six seven eight nine ten "
    "eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen"
)
ORDINAL_WORDS = (
    "zeroth first second third fourth fifth sixth seventh eighth ninth tenth "
    "eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth"
)
TENS = {"twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90}
CARDINALS = {word: value for value, word in enumerate(CARDINAL_WORDS.split())} | TENS
ORDINALS = {word: value for value, word in enumerate(ORDINAL_WORDS.split())} | {"thirtieth": 30}
NUMBER_VALUES = CARDINALS | ORDINALS
UNIT_WORDS = [word for word, value in NUMBER_VALUES.items() if 1 <= value <= 9]

NUMBER_PATTERN = re.compile(
    rf"\b(?:(?:{'|'.join(TENS)}) (?:{'|'.join(UNIT_WORDS)})|{'|'.join(NUMBER_VALUES)})(?=(?:ish)?\b)"
)
HOMOPHONE_DIGITS = {"won": "1", "to": "2", "too": "2", "free": "3", "for": "4", "ate": "8"}
HOMOPHONE = "|".join(HOMOPHONE_DIGITS)
# Contexts in which only a number makes sense.
HOMOPHONE_PATTERN = re.compile(
    rf"\b(?:{HOMOPHONE})(?= out of 5\b| o'clock)|(?:(?<=severity )|(?<=level ))(?:{HOMOPHONE})(?=[.,]|$)"
    rf"|(?:(?<=half past )|(?<=quarter past ))(?:{HOMOPHONE})\b"
)
SPOKEN_ZERO_PATTERN = re.compile(r"(?<=\d) oh? (?=\d\b)")


def replace_number_words(text: str) -> str:
    """For example "twenty first" becomes "21th", and "eight oh five" becomes "8 05". Every ordinal ends in "th"."""
    text = NUMBER_PATTERN.sub(format_number, text)
    text = HOMOPHONE_PATTERN.sub(lambda match: HOMOPHONE_DIGITS[match.group()], text)
    text = re.sub(r"(?<=\d)(?:st|nd|rd)\b", "th", text)
    return SPOKEN_ZERO_PATTERN.sub(" 0", text)


def format_number(match: re.Match[str]) -> str:
    words = match.group().split()
    value = sum(NUMBER_VALUES[word] for word in words)
    return f"{value}th" if words[-1] in ORDINALS else str(value)
