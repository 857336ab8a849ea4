from datetime import date, datetime, time

from kinlog.voice.extraction.category import classify_note, extract_category
from kinlog.voice.extraction.incident_date import extract_date
from kinlog.voice.extraction.incident_time import extract_relative_instant, extract_time
from kinlog.voice.extraction.location import extract_location
from kinlog.voice.extraction.names import find_name_mentions, replace_names_with_pronouns
from kinlog.voice.extraction.people import extract_children, extract_contacts, select_named_records
from kinlog.voice.extraction.records import WorkspaceRecords
from kinlog.voice.extraction.severity import extract_severity
from kinlog.voice.extraction.topics import IncidentKind, normalize_note
from kinlog.voice.extraction.transcript import Transcript, parse_transcript
from kinlog.voice.schemas import DraftFields


def extract_fields(text: str, recorded_at: datetime, records: WorkspaceRecords) -> DraftFields:
    """`recorded_at` is in the speaker's time zone."""
    transcript = parse_transcript(text)
    name_mentions = find_name_mentions(transcript, records.contacts + records.children)
    named_records = select_named_records(name_mentions)
    contacts = extract_contacts(transcript, records, named_records)
    pronoun_transcript = replace_names_with_pronouns(transcript, name_mentions)
    note = normalize_note(pronoun_transcript)
    kind = classify_note(note, contacts)
    category = extract_category(note, kind, records.categories)
    incident_date, incident_time = extract_date_and_time(pronoun_transcript, recorded_at, kind)
    return DraftFields(
        category_id=category.id if category else None,
        date=incident_date,
        time=incident_time,
        contact_ids=[contact.id for contact in contacts],
        child_ids=[child.id for child in extract_children(transcript, records, named_records)],
        location=extract_location(transcript, name_mentions),
        severity=extract_severity(transcript),
    )


def extract_date_and_time(
    transcript: Transcript, recorded_at: datetime, kind: IncidentKind | None
) -> tuple[date | None, time | None]:
    spoken_date = extract_date(transcript, recorded_at)
    incident_time = extract_time(transcript, recorded_at, spoken_date, kind)
    if incident_time is None:
        instant = extract_relative_instant(transcript, recorded_at)
        if instant is not None and spoken_date in (None, instant.date()):
            return instant.date(), time(instant.hour, instant.minute)
        return spoken_date, None
    incident_date = extract_date(transcript, recorded_at, incident_time)
    is_in_future = incident_date == recorded_at.date() and incident_time > recorded_at.time()
    return incident_date, None if is_in_future else incident_time
