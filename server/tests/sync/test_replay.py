from datetime import timedelta
from uuid import uuid4

import pytest

from dev.mutations import build_mutation
from tests.sync.builders import build_incident_fields, delete_record, pull_records, push_mutation, update_record


@pytest.fixture
def build_replay(runtime):
    """Return a builder of mutations that applied at the time of the call, but that the server's backup lacks."""
    return lambda *arguments, **fields: (
        build_mutation(*arguments, **fields) | {"appliedAt": runtime.clock.get_current_time().isoformat()}
    )


def test_push_for_another_epoch_applies_nothing(owner_client):
    body = {"syncEpoch": str(uuid4()), "mutations": [build_mutation("contact", name="Sam")]}

    response = owner_client.post("/sync/push", json=body)

    assert response.json()["results"] == []
    assert pull_records(owner_client, "contact") == []


def test_replay_sets_only_the_fields_that_no_newer_edit_set(owner_client, incident, build_replay):
    replay = build_replay("incident", incident["id"], notes="Older text", severity=5)
    update_record(owner_client, "incident", incident["id"], notes="Newer text")

    record = push_mutation(owner_client, replay)["record"]

    assert (record["notes"], record["severity"]) == ("Newer text", 5)


def test_superseded_text_becomes_a_revision(owner_client, incident, build_replay):
    older_replay = build_replay("incident", incident["id"], notes="Older text")
    push_mutation(owner_client, build_replay("incident", incident["id"], notes="Newer text"))

    push_mutation(owner_client, older_replay)

    revisions = pull_records(owner_client, "incident_revision")
    assert [revision["snapshot"]["notes"] for revision in revisions] == ["Original text", "Older text"]


def test_replayed_delete_does_not_undo_a_newer_edit(owner_client, incident, build_replay):
    replay = build_replay("incident", incident["id"], "delete")
    update_record(owner_client, "incident", incident["id"], notes="Newer text")

    assert push_mutation(owner_client, replay)["record"]["deletedAt"] is None


def test_replayed_edit_does_not_undo_a_newer_delete(owner_client, incident, build_replay):
    replay = build_replay("incident", incident["id"], notes="Older text")
    deleted_at = delete_record(owner_client, "incident", incident["id"])["deletedAt"]

    assert push_mutation(owner_client, replay)["record"]["deletedAt"] == deleted_at


def test_replayed_creation_of_an_existing_record_changes_nothing(owner_client, incident, build_replay):
    replay = build_replay("incident", incident["id"], notes="Rebuilt text") | {"mutationId": incident["id"]}

    result = push_mutation(owner_client, replay)

    assert (result["status"], result["record"]) == ("duplicate", incident)


def test_replay_cannot_backdate_the_receipt_time(owner_client, runtime, build_replay):
    replay = build_replay("incident", **build_incident_fields(owner_client))
    runtime.clock.advance_time(timedelta(days=2))

    record = push_mutation(owner_client, replay)["record"]

    assert record["firstReceivedAt"][:10] > replay["appliedAt"][:10]
