"""Classifies a note, then maps the result to one of the workspace's categories."""

import re

from kinlog.models.family import ContactRelation
from kinlog.voice.extraction.classifier import load_classifier, stem_word
from kinlog.voice.extraction.incident_time import has_due_and_arrival_times
from kinlog.voice.extraction.records import NamedRecord
from kinlog.voice.extraction.topics import CUE_WEIGHTS, IncidentKind, load_topics, normalize_note, score_topic
from kinlog.voice.extraction.transcript import parse_transcript, split_words
from kinlog.voice.extraction.vocabulary import load_word_list

CLASSIFIER_WEIGHT = 6.0
KINDS_BY_RELATION = {ContactRelation.SCHOOL: IncidentKind.SCHOOL, ContactRelation.LAWYER: IncidentKind.OTHER}
# Below either threshold the category stays blank.
MIN_SCORE = 1.5
MIN_MARGIN = 0.3

INSTRUCTION = r"\b(?:category(?: is)?|(?:file|put|log|mark|goes) (?:[\w']+ ){0,3}(?:under|as))[,:]? (?:an? )?"


def score_kinds(note: str) -> dict[IncidentKind, float]:
    scores = {kind: CLASSIFIER_WEIGHT * score for kind, score in load_classifier().score_note(note).items()}
    for topic in load_topics():
        scores[topic.kind] += score_topic(topic, note)
    if has_due_and_arrival_times(note):
        scores[IncidentKind.LATE_HANDOVER] += CUE_WEIGHTS["strong"]
    return scores


def classify_note(note: str, contacts: list[NamedRecord]) -> IncidentKind | None:
    """`note` is normalized, and `contacts` are those that it mentions."""
    scores = score_kinds(note)
    for relation, kind in KINDS_BY_RELATION.items():
        if any(contact.relation == relation for contact in contacts):
            scores[kind] += CUE_WEIGHTS["medium"]
    best_kind, second_kind, *_ = sorted(scores, key=lambda kind: -scores[kind])
    is_confident = scores[best_kind] >= MIN_SCORE and scores[best_kind] - scores[second_kind] >= MIN_MARGIN
    return best_kind if is_confident else None


def extract_category(note: str, kind: IncidentKind | None, categories: list[NamedRecord]) -> NamedRecord | None:
    custom_categories = [category for category in categories if get_default_kind(category) is None]
    return (
        find_requested_category(note, categories)
        or find_subtopic_category(note, kind, custom_categories)
        or find_mentioned_category(note, kind, custom_categories)
        or find_kind_category(kind, categories)
    )


def split_category_name(category: NamedRecord) -> list[str]:
    return split_words(normalize_note(parse_transcript(category.name)))


def get_default_kind(category: NamedRecord) -> IncidentKind | None:
    return next((kind for kind in IncidentKind if kind.split("_") == split_category_name(category)), None)


def find_requested_category(note: str, categories: list[NamedRecord]) -> NamedRecord | None:
    """Follow an instruction such as "file this under school". The longest matching name is used."""
    for category in sorted(categories, key=lambda category: -len(category.name)):
        name = " ".join(split_category_name(category))
        if name and re.search(rf"(?<!not ){INSTRUCTION}{name}\b", note):
            return category
    return None


def find_subtopic_category(note: str, kind: IncidentKind | None, categories: list[NamedRecord]) -> NamedRecord | None:
    """For example, a note on unpaid child support selects a category named "Finances"."""
    subtopics = [topic for topic in load_topics() if topic.kind == kind and topic.name != kind]
    scores = {topic: score_topic(topic, note) for topic in subtopics}
    for topic in sorted(subtopics, key=lambda topic: -scores[topic]):
        for category in categories:
            if scores[topic] >= CUE_WEIGHTS["medium"] and topic.category_name_pattern.search(category.name):
                return category
    return None


def find_mentioned_category(note: str, kind: IncidentKind | None, categories: list[NamedRecord]) -> NamedRecord | None:
    """Return the only category whose significant words all occur in `note`."""
    note_stems = {stem_word(word) for word in split_words(note)}
    ignored_words = load_word_list("function_words") | load_word_list("generic_category_words")
    # One word is too little to override a specific kind: a handover can be late because of "Swimming".
    min_stem_count = 1 if kind in (None, IncidentKind.OTHER) else 2
    mentioned_categories = []
    for category in categories:
        name_stems = {stem_word(word) for word in split_category_name(category) if word not in ignored_words}
        if len(name_stems) >= min_stem_count and name_stems <= note_stems:
            mentioned_categories.append(category)
    return mentioned_categories[0] if len(mentioned_categories) == 1 else None


def find_kind_category(kind: IncidentKind | None, categories: list[NamedRecord]) -> NamedRecord | None:
    """Return the default category of `kind`, or else one with a synonymous name."""
    if kind is None:
        return None
    name_pattern = next(topic.category_name_pattern for topic in load_topics() if topic.name == kind)
    candidates = [category for category in categories if name_pattern.search(category.name)]
    return max(candidates, key=lambda category: get_default_kind(category) == kind, default=None)
