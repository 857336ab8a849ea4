"""Finds a latitude and longitude pair in text."""

import re

SIGN = "[-+\u2212]?"
HEMISPHERE = r"(?: ?[NSEW](?![^\W\d_]))?"
# The lookarounds exclude a part of a longer number, such as the phone number 212.555.0100.
DECIMAL_DEGREES = rf"{SIGN}(?<!\d)(?<!\d\.)\d{{1,3}}(?:\.\d{{3,}}|,\d{{4,}})(?!\.?\d)(?: ?°)?{HEMISPHERE}"
DEGREES_AND_MINUTES = rf"\d{{1,3}}° ?[\d.]+['\u2019\u2032](?: ?[\d.]+[\"\u201d\u2033])?{HEMISPHERE}"
# Punctuation, or the name of the longitude in prose or in a map link.
COORDINATE_SEPARATOR = r"[\s,;/_&+]{0,3}(?i:%2C|!4d|m?lon\w*|lng)?[\s:=]{0,3}"
COORDINATE = f"(?:{DECIMAL_DEGREES}|{DEGREES_AND_MINUTES})"
COORDINATE_PAIR_PATTERN = re.compile(COORDINATE + COORDINATE_SEPARATOR + COORDINATE)
COORDINATES_PLACEHOLDER = "[coordinates not shown]"


def remove_coordinates(text: str) -> str:
    return COORDINATE_PAIR_PATTERN.sub(COORDINATES_PLACEHOLDER, text)
