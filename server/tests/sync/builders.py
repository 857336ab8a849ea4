"""Arranges synced records through the API. Field names are camelCase; values may be datetimes or UUIDs."""

import hashlib
from datetime import UTC, datetime, timedelta

from dev.mutations import build_attachment_mutation, build_mutation


def push_mutations(client, mutations):
    return client.post("/sync/push", json={"mutations": mutations}).raise_for_status().json()["results"]


def push_mutation(client, mutation):
    return push_mutations(client, [mutation])[0]


def apply_mutations(client, mutations):
    """Push `mutations`, which must all apply, and return their records."""
    results = push_mutations(client, mutations)
    assert [result for result in results if result["status"] != "applied"] == []
    return [result["record"] for result in results]


def pull_page(client, since=0):
    return client.get("/sync/pull", params={"since": since}).raise_for_status().json()


def pull_changes(client, since=0):
    page = pull_page(client, since)
    return page["changes"] + (pull_changes(client, page["nextCursor"]) if page["hasMore"] else [])


def pull_records(client, entity_type, since=0):
    return [change["record"] for change in pull_changes(client, since) if change["entityType"] == entity_type]


def get_category_id(client, name="Late handover"):
    return next(category["id"] for category in pull_records(client, "category") if category["name"] == name)


def create_record(client, entity_type, **fields):
    return update_record(client, entity_type, None, **fields)


def update_record(client, entity_type, entity_id, **fields):
    return apply_mutations(client, [build_mutation(entity_type, entity_id, **fields)])[0]


def delete_record(client, entity_type, entity_id):
    return apply_mutations(client, [build_mutation(entity_type, entity_id, "delete")])[0]


def build_incident_fields(client, **fields):
    return {
        "occurredAt": datetime.now(UTC) - timedelta(hours=1),
        "severity": 3,
        "categoryId": fields.get("categoryId") or get_category_id(client),
        **fields,
    }


def create_incident(client, **fields):
    return create_record(client, "incident", **build_incident_fields(client, **fields))


def create_event(client, **fields):
    default_fields = {"title": "Handover", "startsAt": "2026-03-06T22:00:00Z", "endsAt": "2026-03-06T22:30:00Z"}
    return create_record(client, "calendar_event", **default_fields | fields)


def upload_file(client, attachment_id, content):
    headers = {"X-Content-SHA256": hashlib.sha256(content).hexdigest()}
    return client.put(f"/files/{attachment_id}", content=content, headers=headers)


def create_pending_attachment(client, owner_id, content=b"photo bytes", **fields):
    return apply_mutations(client, [build_attachment_mutation(owner_id, content, **fields)])[0]


def create_attachment(client, owner_id, content=b"photo bytes", **fields):
    attachment = create_pending_attachment(client, owner_id, content, **fields)
    return upload_file(client, attachment["id"], content).raise_for_status().json()


def create_document(client, title="Court order", content=b"%PDF-1.7", **attachment_fields):
    document = build_mutation("document", title=title)
    default_fields = {"ownerType": "document", "kind": "document", "fileName": "order.pdf", "mime": "application/pdf"}
    attachment = build_attachment_mutation(document["entityId"], content, **default_fields | attachment_fields)
    document["fields"]["attachmentId"] = attachment["entityId"]
    _, document_record = apply_mutations(client, [attachment, document])
    upload_file(client, attachment["entityId"], content).raise_for_status()
    return document_record


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]
