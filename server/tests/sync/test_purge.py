from datetime import timedelta

import pytest

from dev.mutations import build_mutation
from kinlog.sync.tasks import purge_deleted_records
from tests.sync.builders import (
    create_attachment,
    create_document,
    create_event,
    create_incident,
    create_record,
    delete_record,
    list_stored_files,
    pull_changes,
    pull_page,
    pull_records,
    push_mutation,
    update_record,
)


@pytest.fixture
def purge_after_days(runtime):
    def advance_and_purge(day_count):
        runtime.clock.advance_time(timedelta(days=day_count))
        purge_deleted_records(runtime)

    return advance_and_purge


def test_purge_erases_content_revisions_and_files(owner_client, incident, settings, purge_after_days):
    create_attachment(owner_client, incident["id"])
    update_record(owner_client, "incident", incident["id"], notes="Edited")
    delete_record(owner_client, "incident", incident["id"])

    purge_after_days(31)

    assert {change["entityType"] for change in pull_changes(owner_client)} == {"category", "tombstone"}
    assert list_stored_files(settings) == []


def test_another_device_pulls_the_tombstones_owner_first(owner_client, incident, purge_after_days):
    attachment = create_attachment(owner_client, incident["id"])
    delete_record(owner_client, "incident", incident["id"])
    cursor = pull_page(owner_client)["nextCursor"]

    purge_after_days(31)

    tombstones = [(record["entityType"], record["id"]) for record in pull_records(owner_client, "tombstone", cursor)]
    assert tombstones == [("incident", incident["id"]), ("attachment", attachment["id"])]


def test_retention_starts_when_the_server_receives_the_delete(owner_client, incident, purge_after_days):
    push_mutation(
        owner_client, build_mutation("incident", incident["id"], "delete") | {"editedAt": "2020-01-01T00:00:00Z"}
    )

    purge_after_days(29)

    assert pull_records(owner_client, "tombstone") == []


def test_edit_29_days_after_a_delete_restores_the_incident(owner_client, incident, purge_after_days):
    delete_record(owner_client, "incident", incident["id"])
    purge_after_days(29)

    update_record(owner_client, "incident", incident["id"], notes="Offline edit")
    purge_after_days(2)

    assert [record["notes"] for record in pull_records(owner_client, "incident")] == ["Offline edit"]


def test_edit_of_a_purged_incident_is_rejected(owner_client, incident, purge_after_days):
    delete_record(owner_client, "incident", incident["id"])
    purge_after_days(31)

    result = push_mutation(owner_client, build_mutation("incident", incident["id"], notes="Offline edit"))

    assert result["errorCode"] == "record_purged"


def test_removed_file_stays_while_a_revision_lists_it(owner_client, incident, purge_after_days):
    attachment = create_attachment(owner_client, incident["id"], b"evidence")
    update_record(owner_client, "incident", incident["id"])
    delete_record(owner_client, "attachment", attachment["id"])

    purge_after_days(31)

    assert owner_client.get(f"/files/{attachment['id']}").content == b"evidence"


def test_replaced_child_photo_is_purged(owner_client, settings, purge_after_days):
    child = create_record(owner_client, "child", name="Ava")
    delete_record(owner_client, "attachment", create_attachment(owner_client, child["id"], ownerType="child")["id"])

    purge_after_days(31)

    assert list_stored_files(settings) == []


@pytest.mark.parametrize(("entity_type", "field_name"), [("contact", "contactIds"), ("child", "childIds")])
def test_person_stays_while_an_incident_names_them(owner_client, purge_after_days, entity_type, field_name):
    person = create_record(owner_client, entity_type, name="Sam")
    create_incident(owner_client, **{field_name: [person["id"]]})
    delete_record(owner_client, entity_type, person["id"])

    purge_after_days(31)

    assert [record["name"] for record in pull_records(owner_client, entity_type)] == ["Sam"]


def test_child_stays_while_an_event_names_them(owner_client, purge_after_days):
    child = create_record(owner_client, "child", name="Ava")
    create_event(owner_client, childIds=[child["id"]])
    delete_record(owner_client, "child", child["id"])

    purge_after_days(31)

    assert pull_records(owner_client, "tombstone") == []


def test_document_keeps_its_file_while_a_revision_cites_it(owner_client, purge_after_days):
    document = create_document(owner_client, content=b"court order")
    incident = create_incident(owner_client, documentIds=[document["id"]])
    update_record(owner_client, "incident", incident["id"], documentIds=[])
    delete_record(owner_client, "document", document["id"])
    delete_record(owner_client, "attachment", document["attachmentId"])

    purge_after_days(31)

    assert owner_client.get(f"/files/{document['attachmentId']}").content == b"court order"


def test_contact_is_purged_with_the_last_incident_that_names_them(owner_client, purge_after_days):
    contact = create_record(owner_client, "contact", name="Sam")
    delete_record(owner_client, "incident", create_incident(owner_client, contactIds=[contact["id"]])["id"])
    delete_record(owner_client, "contact", contact["id"])

    purge_after_days(31)

    assert pull_records(owner_client, "contact") == []


def test_event_loses_its_link_to_a_purged_incident(owner_client, incident, purge_after_days):
    create_event(owner_client, incidentId=incident["id"])
    delete_record(owner_client, "incident", incident["id"])
    cursor = pull_page(owner_client)["nextCursor"]

    purge_after_days(31)

    assert [event["incidentId"] for event in pull_records(owner_client, "calendar_event", cursor)] == [None]
