import unicodedata

import pytest
from hypothesis import given, strategies

from tests.voice.builders import RECORDED_AT, build_records, extract_draft

NOTE = "Yesterday René didn't show up for Zoë. We were at the library at four fifteen. I'd call it a two."
DATE_WORDS = "on the at last this of ago days to past half or sorry 0 1 12 31 99 31st 2029 friday february night pm"


@pytest.mark.parametrize(
    "variant",
    [
        NOTE.replace("'", "\u2019"),
        NOTE.replace(" ", "\u00a0"),
        NOTE.replace(". ", ".\r\n\r\n"),
        NOTE.replace("at the", "at, um, the"),
        NOTE.lower().replace(".", ""),
        unicodedata.normalize("NFD", NOTE),
    ],
)
def test_spelling_variant_has_same_fields(variant):
    records = build_records(contacts={"René": "coparent"}, children=["Zoë"])

    assert extract_draft(variant, records=records) == extract_draft(NOTE, records=records)


@given(strategies.lists(strategies.sampled_from(DATE_WORDS.split()), max_size=12).map(" ".join))
def test_date_is_never_after_recording(text):
    incident_date = extract_draft(text).date

    assert incident_date is None or incident_date <= RECORDED_AT.date()


@given(text=strategies.text(), name=strategies.text(min_size=1))
def test_arbitrary_text_references_only_workspace_records(text, name):
    records = build_records(categories=[name], contacts={name: "coparent"})

    fields = extract_draft(f"{text} {name}", records=records)

    assert {fields.category_id, *fields.contact_ids} <= {None, records.categories[0].id, records.contacts[0].id}
