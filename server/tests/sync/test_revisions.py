from datetime import datetime, timedelta

from dev.mutations import build_attachment_mutation, build_mutation
from tests.sync.builders import (
    apply_mutations,
    create_incident,
    create_pending_attachment,
    create_record,
    delete_record,
    pull_records,
    push_mutation,
    update_record,
)


def pull_snapshots(client):
    return [revision["snapshot"] for revision in pull_records(client, "incident_revision")]


def test_retried_edit_creates_one_revision_with_the_mutation_id(owner_client, incident):
    mutation = build_mutation("incident", incident["id"], notes="Arrived at 18:40")
    push_mutation(owner_client, mutation)

    push_mutation(owner_client, mutation)

    assert [revision["id"] for revision in pull_records(owner_client, "incident_revision")] == [mutation["mutationId"]]


def test_each_edit_in_a_batch_keeps_the_text_that_it_replaced(owner_client, incident):
    apply_mutations(
        owner_client, [build_mutation("incident", incident["id"], notes=text) for text in ("Second", "Third")]
    )

    assert [snapshot["notes"] for snapshot in pull_snapshots(owner_client)] == ["Original text", "Second"]


def test_delete_creates_no_revision(owner_client, incident):
    delete_record(owner_client, "incident", incident["id"])

    assert pull_snapshots(owner_client) == []


def test_each_version_has_its_own_receipt_time(owner_client, incident, runtime):
    runtime.clock.advance_time(timedelta(days=150))

    rewritten_incident = update_record(owner_client, "incident", incident["id"], notes="Rewritten")

    first_received_at = datetime.fromisoformat(incident["receivedAt"])
    assert (datetime.fromisoformat(rewritten_incident["receivedAt"]) - first_received_at).days == 150
    assert datetime.fromisoformat(rewritten_incident["firstReceivedAt"]) == first_received_at
    assert datetime.fromisoformat(pull_snapshots(owner_client)[0]["receivedAt"]) == first_received_at


def test_each_version_keeps_the_names_from_when_it_was_received(owner_client):
    contact = create_record(owner_client, "contact", name="Old name")
    incident = create_incident(owner_client, contactIds=[contact["id"]])
    update_record(owner_client, "contact", contact["id"], name="New name")

    update_record(owner_client, "incident", incident["id"], notes="Second")
    update_record(owner_client, "incident", incident["id"], notes="Third")

    assert [snapshot["contactNames"] for snapshot in pull_snapshots(owner_client)] == [["Old name"], ["New name"]]


def test_revision_lists_the_files_from_before_the_edit(owner_client, incident):
    attachment = create_pending_attachment(owner_client, incident["id"], fileName="removed.jpg")

    apply_mutations(
        owner_client,
        [
            build_mutation("incident", incident["id"]),
            build_mutation("attachment", attachment["id"], "delete"),
            build_attachment_mutation(incident["id"], b"content", fileName="added.jpg"),
            build_mutation("incident", incident["id"]),
        ],
    )

    file_names = [[file["fileName"] for file in snapshot["attachments"]] for snapshot in pull_snapshots(owner_client)]
    assert file_names == [["removed.jpg"], ["added.jpg"]]


def test_client_cannot_delete_a_revision(owner_client, incident):
    update_record(owner_client, "incident", incident["id"], notes="Second")
    [revision] = pull_records(owner_client, "incident_revision")

    result = push_mutation(owner_client, build_mutation("incident_revision", revision["id"], "delete"))

    assert result["status"] == "rejected"
    assert pull_records(owner_client, "incident_revision") == [revision]
