"""Compares names by sound, because the recognizer guesses their spelling."""

import re

from rapidfuzz.distance import Levenshtein

from kinlog.voice.extraction.transcript import apply_replacements

IRREGULAR_PRONUNCIATIONS = {
    "aisling": "ashling",
    "aoife": "eefa",
    "caoimhe": "keeva",
    "cian": "kian",
    "ciara": "keira",
    "ciaran": "kieran",
    "cillian": "killian",
    "eilidh": "ailey",
    "eoin": "owen",
    "geoff": "jeff",
    "isla": "eyela",
    "leigh": "lee",
    "niamh": "neve",
    "oisin": "osheen",
    "roisin": "rosheen",
    "saoirse": "seersha",
    "sean": "shawn",
    "sinead": "shinaid",
    "siobhan": "shivawn",
}
PHONETIC_REPLACEMENTS = [
    (r"[^a-z]", ""),
    (r"ph|v", "f"),
    (r"c(?=[eiy])|z", "s"),
    (r"ck|ch(?=[lr])|c(?!h)|q", "k"),
    (r"x", "ks"),
    (r"^g(?=[ei])", "j"),
    (r"aw(?![aeiou])", "au"),
    (r"(?:eigh|ey|ie|(?<=o)e)$|y|ee", "i"),
    (r"(?<=[^cst])h", ""),
    (r"(.)\1", r"\1"),
]
INNER_VOWELS_PATTERN = re.compile(r"(?<=[^aeiou])[aeiou]+(?=[^aeiou])")
# A final "e" is silent.
SYLLABLE_PATTERN = re.compile(r"(?!e$)[aeiou]+")


def build_phonetic_key(word: str) -> str:
    return apply_replacements(IRREGULAR_PRONUNCIATIONS.get(word, word), PHONETIC_REPLACEMENTS)


def is_similar_key(spoken_key: str, name_key: str) -> bool:
    """Short names allow no edit, since one edit turns Tom into Tim."""
    key_length = min(len(spoken_key), len(name_key))
    max_distance = 0 if key_length < 5 else 1 if key_length < 8 else 2
    return spoken_key[:1] == name_key[:1] and Levenshtein.distance(spoken_key, name_key) <= max_distance


def differs_only_in_vowels(spoken_key: str, name_key: str) -> bool:
    """For example Terek for Tariq. In a name of one syllable, another vowel makes another name."""
    has_same_consonants = INNER_VOWELS_PATTERN.sub("_", spoken_key) == INNER_VOWELS_PATTERN.sub("_", name_key)
    return has_same_consonants and len(SYLLABLE_PATTERN.findall(name_key)) > 1


def is_short_form(spoken_key: str, name_key: str) -> bool:
    """For example Dan or Danny for Daniel."""
    stems = {spoken_key, re.sub(r"[eio]$", "", spoken_key)}
    return any(len(stem) >= 3 and name_key.startswith(stem) for stem in stems)
