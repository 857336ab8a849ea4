from datetime import UTC, datetime, timedelta

import pytest

from dev.mutations import build_attachment_mutation, build_mutation
from tests.sync.builders import (
    apply_mutations,
    build_incident_fields,
    create_document,
    create_event,
    create_incident,
    create_pending_attachment,
    create_record,
    delete_record,
    get_category_id,
    push_mutation,
    update_record,
)

ACCEPTED = (None, [])


def push_and_get_error(client, mutation):
    result = push_mutation(client, mutation)
    return result["errorCode"], result["errorFields"]


@pytest.mark.parametrize(
    ("minutes_ahead", "expected_error"), [(4, ACCEPTED), (6, ("occurred_at_in_future", ["occurredAt"]))]
)
def test_incident_may_be_at_most_five_minutes_ahead(owner_client, incident, minutes_ahead, expected_error):
    mutation = build_mutation(
        "incident", incident["id"], occurredAt=datetime.now(UTC) + timedelta(minutes=minutes_ahead)
    )

    assert push_and_get_error(owner_client, mutation) == expected_error


@pytest.mark.parametrize("field_name", ["occurredAt", "severity", "categoryId"])
def test_new_incident_needs_each_required_field(owner_client, field_name):
    mutation = build_mutation("incident", **build_incident_fields(owner_client))
    del mutation["fields"][field_name]

    assert push_and_get_error(owner_client, mutation) == ("invalid_fields", [field_name])


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("severity", None),
        ("severity", True),
        pytest.param("notes", "x" * 10_001, id="notes-too-long"),
        ("timeZone", "Mars/Olympus"),
        ("occurredAt", "2026-01-01T10:00:00"),
        ("receivedAt", "2020-01-01T00:00:00Z"),
        ("firstReceivedAt", "2020-01-01T00:00:00Z"),
    ],
)
def test_rejection_names_the_invalid_field(owner_client, incident, field_name, value):
    mutation = build_mutation("incident", incident["id"], **{field_name: value})

    assert push_and_get_error(owner_client, mutation) == ("invalid_fields", [field_name])


@pytest.mark.parametrize("field_name", ["categoryId", "contactIds", "childIds", "documentIds"])
def test_reference_to_another_workspace_is_unknown(owner_client, coparent_client, incident, field_name):
    foreign_references = {
        "categoryId": get_category_id(coparent_client),
        "contactIds": [create_record(coparent_client, "contact", name="Sam")["id"]],
        "childIds": [create_record(coparent_client, "child", name="Ava")["id"]],
        "documentIds": [create_document(coparent_client)["id"]],
    }
    mutation = build_mutation("incident", incident["id"], **{field_name: foreign_references[field_name]})

    assert push_and_get_error(owner_client, mutation) == ("unknown_reference", [field_name])


def test_attachment_cannot_belong_to_an_incident_of_another_workspace(coparent_client, incident):
    mutation = build_attachment_mutation(incident["id"], b"content")

    assert push_and_get_error(coparent_client, mutation) == ("unknown_reference", ["ownerId"])


def test_document_cannot_use_a_file_of_another_workspace(owner_client, coparent_client):
    mutation = build_mutation("document", title="Order", attachmentId=create_document(owner_client)["attachmentId"])

    assert push_and_get_error(coparent_client, mutation) == ("unknown_reference", ["attachmentId"])


def test_incident_can_reference_a_contact_that_another_device_deleted(owner_client):
    contact = create_record(owner_client, "contact", name="Sam")
    delete_record(owner_client, "contact", contact["id"])

    assert create_incident(owner_client, contactIds=[contact["id"]])["contactIds"] == [contact["id"]]


@pytest.fixture
def twenty_attachments(owner_client, incident):
    return apply_mutations(owner_client, [build_attachment_mutation(incident["id"], b"content") for _ in range(20)])


@pytest.mark.usefixtures("twenty_attachments")
def test_twenty_first_attachment_is_rejected(owner_client, incident):
    result = push_mutation(owner_client, build_attachment_mutation(incident["id"], b"content"))

    assert result["errorCode"] == "too_many_attachments"


def test_restored_attachment_cannot_exceed_the_limit(owner_client, incident, twenty_attachments):
    delete_record(owner_client, "attachment", twenty_attachments[0]["id"])
    create_pending_attachment(owner_client, incident["id"])

    result = push_mutation(owner_client, build_mutation("attachment", twenty_attachments[0]["id"], "restore"))

    assert result["errorCode"] == "too_many_attachments"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("sha256", "0" * 64), ("sizeBytes", 1), ("fileName", "other.jpg"), ("mime", "image/png"), ("ownerType", "child")],
)
def test_attachment_description_is_immutable(owner_client, incident, field_name, value):
    attachment = create_pending_attachment(owner_client, incident["id"])
    mutation = build_mutation("attachment", attachment["id"], **{field_name: value})

    assert push_and_get_error(owner_client, mutation) == ("invalid_fields", [field_name])


def test_future_birth_date_is_rejected(owner_client):
    mutation = build_mutation("child", name="Ava", birthDate=datetime.now(UTC).date() + timedelta(days=2))

    assert push_and_get_error(owner_client, mutation) == ("invalid_fields", ["birthDate"])


def test_event_cannot_end_before_its_stored_start(owner_client):
    mutation = build_mutation("calendar_event", create_event(owner_client)["id"], endsAt="2020-01-01T00:00:00Z")

    assert push_and_get_error(owner_client, mutation) == ("invalid_fields", ["startsAt", "endsAt"])


@pytest.mark.parametrize(
    ("repeat_until", "expected_status"),
    [("2024-02-28", "rejected"), ("2024-02-29", "applied"), ("2026-02-28", "applied"), ("2026-03-01", "rejected")],
)
def test_series_ends_within_two_years_of_its_local_start_date(owner_client, repeat_until, expected_status):
    start = "2024-02-29T22:00:00-05:00"
    event = create_event(owner_client, startsAt=start, endsAt=start, timeZone="America/New_York")

    result = push_mutation(owner_client, build_mutation("calendar_event", event["id"], repeatUntil=repeat_until))

    assert result["status"] == expected_status


def test_outcome_keeps_its_receipt_time_through_other_edits(owner_client):
    event = create_event(owner_client, outcome="missed")

    edited_event = update_record(owner_client, "calendar_event", event["id"], title="Renamed")

    assert edited_event["outcomeReceivedAt"] == event["outcomeReceivedAt"] is not None


@pytest.mark.parametrize("changes", [{"responsibleParent": "coparent"}, {"startsAt": "2020-01-01T00:00:00Z"}])
def test_changed_outcome_details_get_a_new_receipt_time(owner_client, runtime, changes):
    event = create_event(owner_client, outcome="late", responsibleParent="owner")
    runtime.clock.advance_time(timedelta(days=1))

    edited_event = update_record(owner_client, "calendar_event", event["id"], **changes)

    assert edited_event["outcomeReceivedAt"] > event["outcomeReceivedAt"]


def test_cleared_outcome_has_no_receipt_time(owner_client):
    event = create_event(owner_client, outcome="missed")

    assert update_record(owner_client, "calendar_event", event["id"], outcome=None)["outcomeReceivedAt"] is None
