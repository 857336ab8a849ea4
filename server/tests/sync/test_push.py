import json
from unittest.mock import Mock
from uuid import uuid4

import psycopg
import pytest
from sqlalchemy import event

from dev.mutations import build_mutation
from kinlog.sync.schemas import PushResponse
from tests.sync.builders import (
    build_incident_fields,
    create_document,
    create_record,
    delete_record,
    pull_records,
    push_mutation,
    push_mutations,
    update_record,
)


def list_statuses(results):
    return [result["status"] for result in results]


def test_pushed_record_is_pulled_unchanged(owner_client, incident):
    assert pull_records(owner_client, "incident") == [incident]


def test_response_matches_its_schema(owner_client, incident):
    edit = build_mutation("incident", incident["id"], severity=4)

    response = owner_client.post("/sync/push", json={"mutations": [edit, edit, "not a mutation"]})

    results = PushResponse.model_validate_json(response.content, extra="forbid").results
    assert [result.status for result in results] == ["applied", "duplicate", "rejected"]


def test_omitted_field_is_unchanged(owner_client, incident):
    record = update_record(owner_client, "incident", incident["id"], severity=5)

    assert (record["severity"], record["notes"]) == (5, "Original text")


def test_null_clears_a_field(owner_client):
    contact = create_record(owner_client, "contact", name="Sam", phone="555 0100")

    assert update_record(owner_client, "contact", contact["id"], phone=None)["phone"] is None


def test_last_mutation_to_arrive_wins_despite_an_older_edit_time(owner_client, incident):
    update_record(owner_client, "incident", incident["id"], notes="Edited today")
    offline_edit = build_mutation("incident", incident["id"], notes="Edited weeks ago")

    result = push_mutation(owner_client, offline_edit | {"editedAt": "2020-01-01T00:00:00Z"})

    assert result["record"]["notes"] == "Edited weeks ago"


def test_retried_mutation_does_not_overwrite_a_later_edit(owner_client, incident):
    mutation = build_mutation("incident", incident["id"], notes="First edit")
    push_mutation(owner_client, mutation)
    update_record(owner_client, "incident", incident["id"], notes="Second edit")

    result = push_mutation(owner_client, mutation)

    assert (result["status"], result["record"]["notes"]) == ("duplicate", "Second edit")


@pytest.mark.parametrize("invalid_fields", [{"severity": 6}, {"unknownField": 1}, {"categoryId": str(uuid4())}])
def test_one_invalid_mutation_does_not_stop_499_valid_ones(owner_client, invalid_fields):
    fields = build_incident_fields(owner_client)
    mutations = [build_mutation("incident", **fields) for _ in range(500)]
    mutations[250]["fields"] |= invalid_fields

    results = push_mutations(owner_client, mutations)

    assert list_statuses(results) == ["applied"] * 250 + ["rejected"] + ["applied"] * 249
    assert len(pull_records(owner_client, "incident")) == 499


@pytest.mark.parametrize(
    "malformed_mutation",
    [
        None,
        [],
        {},
        {"mutationId": 7, "entityType": [], "entityId": {}},
        {"entityType": "\ud800"},
        build_mutation("contact") | {"fields": None},
        build_mutation("contact") | {"fields": {"\ud800": 1}},
        build_mutation("contact", name="Sam") | {"editedAt": "0001-01-01T00:00:00+14:00"},
        build_mutation("incident") | {"fields": {"lat": float("nan")}},
    ],
)
def test_malformed_mutation_is_rejected_alone(owner_client, malformed_mutation):
    body = json.dumps({"mutations": [malformed_mutation, build_mutation("contact", name="Sam")]})

    response = owner_client.post("/sync/push", content=body, headers={"Content-Type": "application/json"})

    assert list_statuses(response.json()["results"]) == ["rejected", "applied"]


def test_text_with_unstorable_characters_is_kept(owner_client, incident):
    mutation = build_mutation("incident", incident["id"]) | {"fields": {"notes": 'a\x00b\ud83d "c" \\u0000 👩🏽'}}

    response = owner_client.post(
        "/sync/push", content=json.dumps({"mutations": [mutation]}), headers={"Content-Type": "application/json"}
    )

    assert response.json()["results"][0]["record"]["notes"] == 'a\ufffdb\ufffd "c" \\u0000 👩🏽'


def test_rejected_result_carries_the_unchanged_record(owner_client, incident):
    result = push_mutation(owner_client, build_mutation("incident", incident["id"], notes="New", severity=0))

    assert (result["status"], result["record"]) == ("rejected", incident)


def test_rejected_mutation_applies_after_it_is_amended(owner_client, incident):
    mutation = build_mutation("incident", incident["id"], severity=0)
    push_mutation(owner_client, mutation)

    assert push_mutation(owner_client, mutation | {"fields": {"severity": 1}})["status"] == "applied"


def test_mutation_is_rejected_while_its_dependency_is(owner_client, incident):
    invalid_edit = build_mutation("incident", incident["id"], severity=0)
    later_edit = build_mutation("incident", incident["id"], notes="Later") | {"dependsOn": [invalid_edit["mutationId"]]}

    assert list_statuses(push_mutations(owner_client, [invalid_edit, later_edit])) == ["rejected", "rejected"]


def test_incidents_in_two_categories_with_one_name_both_arrive(owner_client):
    for _ in range(2):
        category = build_mutation("category", name="Court", colour="#256A99")
        fields = build_incident_fields(owner_client, categoryId=category["entityId"])
        push_mutations(owner_client, [category, build_mutation("incident", **fields)])

    assert len(pull_records(owner_client, "incident")) == 2


def test_document_and_its_attachment_can_reference_each_other(owner_client):
    document = create_document(owner_client)

    [attachment] = pull_records(owner_client, "attachment")
    assert (attachment["id"], attachment["ownerId"]) == (document["attachmentId"], document["id"])


@pytest.mark.parametrize("operation", ["upsert", "restore"])
def test_deleted_record_is_restored(owner_client, incident, operation):
    delete_record(owner_client, "incident", incident["id"])

    result = push_mutation(owner_client, build_mutation("incident", incident["id"], operation))

    assert result["record"]["deletedAt"] is None


def test_second_delete_keeps_the_first_deletion_time(owner_client, incident):
    deleted_at = delete_record(owner_client, "incident", incident["id"])["deletedAt"]

    assert delete_record(owner_client, "incident", incident["id"])["deletedAt"] == deleted_at


@pytest.mark.parametrize("operation", ["upsert", "delete", "restore"])
def test_record_of_another_workspace_is_neither_changed_nor_returned(
    owner_client, coparent_client, incident, operation
):
    result = push_mutation(coparent_client, build_mutation("incident", incident["id"], operation, notes="Altered"))

    assert (result["status"], result["record"]) == ("rejected", None)
    assert pull_records(owner_client, "incident") == [incident]


def test_batch_over_500_mutations_is_rejected(owner_client):
    mutations = [build_mutation("contact", name="Sam") for _ in range(501)]

    assert owner_client.post("/sync/push", json={"mutations": mutations}).status_code == 422


def test_database_outage_during_the_copy_is_reported_as_unavailable(owner_client, monkeypatch):
    monkeypatch.setattr(psycopg.Cursor, "copy", Mock(side_effect=psycopg.OperationalError))

    response = owner_client.post("/sync/push", json={"mutations": [build_mutation("contact", name="Sam")]})

    assert response.status_code == 503


def test_query_count_does_not_depend_on_batch_size(owner_client, engine):
    fields = build_incident_fields(owner_client)

    def count_queries(mutation_count):
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        push_mutations(owner_client, [build_mutation("incident", **fields) for _ in range(mutation_count)])
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert count_queries(200) == count_queries(1)
