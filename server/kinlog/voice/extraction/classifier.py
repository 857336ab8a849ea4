"""Ridge regression on TF-IDF features. It covers wording that no cue in topics.toml lists."""

import math
import re
from collections import Counter
from collections.abc import Mapping
from functools import cache
from itertools import pairwise

import numpy as np
from numpy.typing import NDArray

from kinlog.voice.extraction.time_expressions import DAY
from kinlog.voice.extraction.topics import IncidentKind, normalize_note
from kinlog.voice.extraction.transcript import parse_transcript, split_words
from kinlog.voice.extraction.vocabulary import load_training_notes

REGULARIZATION = 0.5
STEM_LENGTH = 6
# Every kind of note can state a date, a time and a severity, so their words carry no information.
IGNORED_PHRASE_PATTERN = re.compile(
    r"\b(?:(?:at|on|about|around|this|last|in the|a) )*"
    rf"(?:(?:quarter|half|\d+) (?:past|to) \d+|half \d+|\d out of 5|\d+|{DAY}|am|pm|oclock|severity|the|an?|and)\b"
)
PRONOUN_STEMS = {"she": "he", "she's": "he", "he's": "he", "her": "him", "his": "him", "them": "him", "their": "him"}


class NoteClassifier:
    def __init__(self, notes_by_kind: Mapping[str, list[str]]) -> None:
        examples = [
            (normalize_note(parse_transcript(note)), kind) for kind in IncidentKind for note in notes_by_kind[kind]
        ]
        note_counts = Counter(feature for note, _ in examples for feature in extract_features(note))
        # A word pair that occurs once is noise; a word that occurs once can still be informative.
        features = sorted(feature for feature, count in note_counts.items() if count > 1 or " " not in feature)
        self._feature_indexes = {feature: index for index, feature in enumerate(features)}
        self._inverse_frequencies = {feature: math.log(len(examples) / note_counts[feature]) for feature in features}

        inputs = np.stack([self._vectorize_note(note) for note, _ in examples])
        targets = np.array([[label == kind for kind in IncidentKind] for _, label in examples]) - 1 / len(IncidentKind)
        # The dual form solves for one coefficient per note, and there are fewer notes than features.
        self._weights = inputs.T @ np.linalg.solve(inputs @ inputs.T + REGULARIZATION * np.eye(len(examples)), targets)

    def score_note(self, note: str) -> dict[IncidentKind, float]:
        """Return a score from about -0.3 to 0.9 for each kind. `note` is normalized."""
        return dict(zip(IncidentKind, (self._vectorize_note(note) @ self._weights).tolist(), strict=True))

    def _vectorize_note(self, note: str) -> NDArray[np.float32]:
        vector = np.zeros(len(self._feature_indexes), dtype=np.float32)
        for feature in extract_features(note) & self._feature_indexes.keys():
            vector[self._feature_indexes[feature]] = self._inverse_frequencies[feature]
        vector /= np.linalg.norm(vector) or 1
        return vector


def stem_word(word: str) -> str:
    if word in PRONOUN_STEMS:
        return PRONOUN_STEMS[word]
    return word if "_" in word else re.sub(r"(?<=\w{3})(?:'s|ing|ed|es|s|e)$", "", word)[:STEM_LENGTH]


def extract_features(note: str) -> set[str]:
    stems = [stem_word(word) for word in split_words(IGNORED_PHRASE_PATTERN.sub("", note))]
    return {*stems, *(" ".join(pair) for pair in pairwise(stems))}


@cache
def load_classifier() -> NoteClassifier:
    """Training takes a fraction of a second, so no weights are stored."""
    return NoteClassifier(load_training_notes())
