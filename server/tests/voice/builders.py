from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from kinlog.auth.service import DEFAULT_CATEGORY_COLOURS
from kinlog.models.family import ContactRelation
from kinlog.voice.extraction.draft import extract_fields
from kinlog.voice.extraction.records import NamedRecord, WorkspaceRecords

# A Wednesday.
RECORDED_AT = datetime(2027, 3, 10, 21, 0, tzinfo=ZoneInfo("Europe/London"))


def build_records(categories=DEFAULT_CATEGORY_COLOURS, contacts=None, children=()):
    """`contacts` maps names to relations."""
    return WorkspaceRecords(
        categories=[NamedRecord(uuid4(), name) for name in categories],
        contacts=[NamedRecord(uuid4(), name, ContactRelation(relation)) for name, relation in (contacts or {}).items()],
        children=[NamedRecord(uuid4(), name) for name in children],
    )


def extract_draft(text, recorded_at=RECORDED_AT, records=None):
    return extract_fields(text, recorded_at, records or build_records())
