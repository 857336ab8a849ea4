"""Makes every character of a text visible in the PDF, in its stored order."""

import re
import unicodedata
from functools import cache, lru_cache
from pathlib import Path

from fontTools.ttLib import TTFont

from kinlog.pdf.compiler import FONT_DIRECTORY

# Smallest first, so that most texts never load the character map of the CJK font.
FONT_PATHS = sorted(FONT_DIRECTORY.glob("Noto*"), key=lambda path: path.stat().st_size)
UNCHECKED_CHARACTER_PATTERN = re.compile(r"[^\n\x20-\x7e]")
LINE_BREAK_PATTERN = re.compile("\r\n?|[\u2028\u2029]")
BLANK_LINES_PATTERN = re.compile(r"\n(?: *\n){2,}")
# Joiners, direction marks, variation selectors and emoji tags shape the characters around them.
SHAPING_CHARACTER_PATTERN = re.compile("[\u200c-\u200f\ufe00-\ufe0f\U000e0020-\U000e007f]")
# Control, format (including direction overrides), private-use and surrogate code points.
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Co", "Cs"}


def make_printable(text: str) -> str:
    """Replace each character that is invisible or has no glyph with `[U+XXXX]`, and collapse blank lines."""
    if text.isascii() and text.isprintable():
        return text
    text = LINE_BREAK_PATTERN.sub("\n", text).replace("\t", "    ")
    text = BLANK_LINES_PATTERN.sub("\n\n", text)
    return UNCHECKED_CHARACTER_PATTERN.sub(lambda match: get_printed_form(match.group()), text)


@lru_cache(maxsize=8192)
def get_printed_form(character: str) -> str:
    if SHAPING_CHARACTER_PATTERN.match(character):
        return character
    if unicodedata.category(character) not in INVISIBLE_CATEGORIES and has_glyph(character):
        return character
    return f"[U+{ord(character):04X}]"


def has_glyph(character: str) -> bool:
    return any(ord(character) in load_code_points(font_path) for font_path in FONT_PATHS)


@cache
def load_code_points(font_path: Path) -> frozenset[int]:
    with TTFont(font_path, fontNumber=0, lazy=True) as font:
        return frozenset(font.getBestCmap())
