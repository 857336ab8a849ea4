"""Loads the word lists and training notes in data/."""

import tomllib
from functools import cache
from pathlib import Path

from kinlog.voice.extraction.number_words import NUMBER_VALUES
from kinlog.voice.extraction.transcript import fold_text, split_words

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_word_list(list_name: str) -> frozenset[str]:
    word_lists = tomllib.loads((DATA_DIRECTORY / "word_lists.toml").read_text(encoding="utf-8"))
    return frozenset(entry.strip() for entry in word_lists[list_name].split(","))


@cache
def build_word_pattern(list_name: str) -> str:
    """Longer entries come first, so that "car park" matches before "car"."""
    return f"(?:{'|'.join(sorted(load_word_list(list_name), key=len, reverse=True))})"


@cache
def load_training_notes() -> dict[str, list[str]]:
    """Return the notes of each incident kind. A file is named after its kind, and has one note a line."""
    paths = sorted((DATA_DIRECTORY / "training_notes").glob("*.txt"))
    return {path.stem: path.read_text(encoding="utf-8").splitlines() for path in paths}


@cache
def load_common_words() -> frozenset[str]:
    """The training notes contain no personal names, so each of their words is a common word."""
    training_text = " ".join(note for notes in load_training_notes().values() for note in notes)
    listed_words = load_word_list("function_words") | load_word_list("name_homographs")
    return listed_words.union(NUMBER_VALUES, split_words(fold_text(training_text)))


def is_common_word(word: str) -> bool:
    return word in load_common_words()
