import pytest

from tests.pdf.builders import encode_image
from tests.reports.builders import build_period
from tests.sync.builders import (
    create_attachment,
    create_document,
    create_event,
    create_incident,
    create_record,
    update_record,
)

POSITION_FIELDS = {"location": "Library 40.71280, -74.00600", "lat": 40.7128, "lng": -74.006}


@pytest.mark.parametrize(
    "fields",
    [
        POSITION_FIELDS,
        {"location": "Library40.71280 -74.00"},
        {"location": "Library", "notes": "We waited at 40.71280,-74.00600."},
    ],
    ids=["as filled in", "edited", "pasted into notes"],
)
def test_coordinates_are_omitted_by_default(owner_client, generate_report, fields):
    create_incident(owner_client, **fields)

    text = generate_report().text

    assert ["40.71" in text, "74.00" in text, "Library" in text] == [False, False, True]


def test_coordinates_of_an_earlier_version_are_omitted(owner_client, generate_report):
    incident = create_incident(owner_client, **POSITION_FIELDS)
    update_record(owner_client, "incident", incident["id"], location="School", lat=None, lng=None)

    assert "Location Library [coordinates not shown]" in generate_report().text


def test_coordinates_are_omitted_from_file_names(owner_client, generate_report):
    create_attachment(owner_client, create_incident(owner_client)["id"], fileName="GPS_40.71280_-74.00600.jpg")

    assert "GPS_[coordinates not shown].jpg" in generate_report().text


def test_coordinates_are_omitted_from_event_titles(owner_client, generate_report):
    create_event(owner_client, type="handover", title="At 40.71280, -74.00600")

    assert "At [coordinates not shown]" in generate_report(includeSchedule=True).text


def test_coordinates_are_omitted_from_messages(owner_client, conversation_id, store_message, generate_report):
    store_message(conversation_id, owner_client, "Meet at 40.71280, -74.00600")

    assert "Meet at [coordinates not shown]" in generate_report(includeMessages=True).text


def test_transcript_keeps_coordinates(owner_client, conversation_id, store_message, generate_transcript):
    store_message(conversation_id, owner_client, "Meet at 40.71280, -74.00600")

    assert "Meet at 40.71280, -74.00600" in generate_transcript().text


def test_coordinates_print_once_after_opting_in(owner_client, generate_report):
    create_incident(owner_client, **POSITION_FIELDS)

    assert generate_report(includeCoordinates=True).text.count("40.71280, -74.00600") == 1


def test_leaving_out_locations_covers_every_version(owner_client, generate_report):
    incident = create_incident(owner_client, **POSITION_FIELDS)
    update_record(owner_client, "incident", incident["id"], location="Shelter")

    text = generate_report(includeLocations=False, includeCoordinates=True).text

    assert [value for value in ("Library", "Shelter", "40.71") if value in text] == []


def test_version_that_differs_only_in_an_omitted_location_says_so(owner_client, generate_report):
    update_record(owner_client, "incident", create_incident(owner_client)["id"], location="Shelter")

    assert "Nothing that this report shows differs" in generate_report(includeLocations=False).text


def test_initials_replace_the_name_everywhere(owner_client, conversation_id, store_message, generate_report):
    child_id = create_record(owner_client, "child", name="Olivia")["id"]
    category_id = create_record(owner_client, "category", name="Olivia's diet", colour="#000000")["id"]
    incident = create_incident(
        owner_client,
        categoryId=category_id,
        childIds=[child_id],
        contactIds=[create_record(owner_client, "contact", name="Olivia's teacher")["id"]],
        documentIds=[create_document(owner_client, "Order for Olivia", b"text", mime="text/plain")["id"]],
        location="Olivia's school",
        notes="Olivia was upset",
    )
    create_attachment(owner_client, incident["id"], fileName="olivia_arm.jpg")
    update_record(owner_client, "incident", incident["id"], notes="OLIVIA was calm", location="Home", contactIds=[])
    store_message(conversation_id, owner_client, "is olivia ready")
    times = {"startsAt": incident["occurredAt"], "endsAt": incident["occurredAt"]}
    create_record(owner_client, "calendar_event", title="Collect Olivia", type="visit", childIds=[child_id], **times)

    pdf = generate_report(
        useChildInitials=True,
        includeMessages=True,
        includeSchedule=True,
        childIds=[child_id],
        categoryIds=[category_id],
    )

    assert "olivia" not in pdf.text.lower()
    assert "O. was calm" in pdf.text


def test_initials_replace_the_name_in_bookmarks(owner_client, generate_report):
    create_record(owner_client, "child", name="Olivia")
    create_attachment(owner_client, create_incident(owner_client)["id"], encode_image(), fileName="Olivia arm.jpg")

    pdf = generate_report(useChildInitials=True, includeExhibits=True)

    assert pdf.bookmark_titles[-1] == "Exhibit 1: O. arm.jpg"


def test_metadata_names_nobody(owner_client, generate_report):
    create_incident(owner_client)

    metadata = generate_report().reader.metadata

    assert (metadata.title, sorted(metadata)) == (
        "Incident report",
        ["/CreationDate", "/Creator", "/ModDate", "/Title"],
    )


def test_initials_replace_the_former_name_of_a_renamed_child(owner_client, generate_report):
    child_id = create_record(owner_client, "child", name="Livvy")["id"]
    unreported_incident = create_incident(owner_client, childIds=[child_id], occurredAt="2025-01-01T12:00Z")
    update_record(owner_client, "incident", unreported_incident["id"], severity=1)
    create_incident(owner_client, notes="Livvy was upset")
    update_record(owner_client, "child", child_id, name="Olivia")

    assert "O. was upset" in generate_report(useChildInitials=True, **build_period("2026-01-01", None)).text


def test_initials_replace_the_former_name_in_an_unedited_incident(owner_client, generate_report):
    child_id = create_record(owner_client, "child", name="Livvy")["id"]
    create_incident(owner_client, childIds=[child_id], notes="Livvy was upset")
    update_record(owner_client, "child", child_id, name="Olivia")

    assert "O. was upset" in generate_report(useChildInitials=True).text
