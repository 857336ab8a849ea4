"""Selects the contacts and children that a note refers to, by name or by relationship."""

import re

from kinlog.models.family import ContactRelation
from kinlog.voice.extraction.names import NameMention, build_aliases
from kinlog.voice.extraction.records import NamedRecord, WorkspaceRecords
from kinlog.voice.extraction.transcript import Transcript

PARENT = r"(?:dad|daddy|father|mum|mummy|mom|mommy|mam|mother)"
RELATION_PATTERNS = {
    ContactRelation.COPARENT: (
        rf"\b(?:(?:my|the) (?:ex|co ?parent|other parent|former (?:husband|wife|partner))"
        rf"|(?:their|his|her|(?:kids|boys|girls|twins)'?|(?:children|kid|son|daughter|child)'s) {PARENT}s?"
        r"|(?:at|from|to) (?:dad|daddy|mum|mummy|mom|mommy)(?='s)|^ex)\b"
        r"(?! in law|(?: husband| wife)?'s (?:new )?(?:girlfriend|boyfriend|partner|wife|husband|sister|brother"
        rf"|lawyer|solicitor|attorney|friend|mate|{PARENT})\b)"
    ),
    ContactRelation.LAWYER: r"\bmy (?:lawyer|solicitor|attorney|barrister)\b",
}
ABSENCE_SUFFIX = (
    r" (?:was|were)(?:n't| not) (?:even )?(?:there|involved|present|with (?:us|me|them)|home|around)\b"
    # "They weren't home until nine" describes the incident, not an absence from it.
    r"(?! (?:until|till|by|on time|in time|yet|when i))"
)
ALL_CHILDREN_PATTERN = re.compile(
    r"(?:(?<!one of )\b(?:the|my|our|both|all three|all four) (?:two |three |four )?|^|[.,] |\b(?:and|so|but) )"
    r"(?:kids|children|kiddos|kiddies|little ones|bairns|weans)\b(?! (?:in|from) (?:his|her) class|'s hospital)"
    rf"(?!{ABSENCE_SUFFIX})"
)
# With more than two children, these phrases can mean a subset.
CHILD_PAIR_PATTERN = re.compile(r"(?<!one of )\b(?:the|my|our|both) (?:two )?(?:girls|boys|twins|daughters|sons)\b")
ONLY_CHILD_PATTERN = re.compile(
    r"\b(?:(?:my|our) (?:little )?(?:son|daughter|boy|girl|kid|child|baby|toddler)|the (?:baby|little one|bub))\b"
)
NEGATION_PREFIX = r"\b(?:not|it wasn't|nothing to do with|not about) "


def select_named_records(mentions: list[NameMention]) -> set[NamedRecord]:
    """A name that fits several records selects none of them."""
    return {mention.value[0] for mention in mentions if len(mention.value) == 1 and not is_excluded(mention)}


def is_excluded(mention: NameMention) -> bool:
    # The co-parent's absence is usually the incident itself.
    is_absent = mention.value[0].relation != ContactRelation.COPARENT and mention.is_followed_by(ABSENCE_SUFFIX)
    return is_absent or (mention.is_preceded_by(NEGATION_PREFIX) and not mention.is_followed_by("'s"))


def extract_contacts(
    transcript: Transcript, records: WorkspaceRecords, named_records: set[NamedRecord]
) -> list[NamedRecord]:
    # "Mia's dad" has the same meaning as "her dad".
    text = transcript.folded_text
    for child in records.children:
        for alias in build_aliases(child.name):
            text = re.sub(rf"\b(?:{alias})'s\b", "their", text)
    selected_records = set(named_records)
    for relation, pattern in RELATION_PATTERNS.items():
        related_contacts = [contact for contact in records.contacts if contact.relation == relation]
        if len(related_contacts) == 1 and re.search(pattern, text):
            selected_records.update(related_contacts)
    return [contact for contact in records.contacts if contact in selected_records]


def extract_children(
    transcript: Transcript, records: WorkspaceRecords, named_records: set[NamedRecord]
) -> list[NamedRecord]:
    text = transcript.folded_text
    refers_to_all = (
        ALL_CHILDREN_PATTERN.search(text)
        or (len(records.children) == 2 and CHILD_PAIR_PATTERN.search(text))
        or (len(records.children) == 1 and ONLY_CHILD_PATTERN.search(text))
    )
    return [child for child in records.children if refers_to_all or child in named_records]
