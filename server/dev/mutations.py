"""Builds push request JSON for the seed data, tests and benchmarks. Field names are camelCase, as in the API."""

import hashlib
from datetime import UTC, datetime
from typing import Any
from uuid import uuid4

from pydantic_core import to_jsonable_python

MutationJson = dict[str, Any]


def build_mutation(
    entity_type: str, entity_id: object = None, operation: str = "upsert", **fields: object
) -> MutationJson:
    return {
        "mutationId": str(uuid4()),
        "entityType": entity_type,
        "entityId": str(entity_id or uuid4()),
        "operation": operation,
        "editedAt": datetime.now(UTC).isoformat(),
        "fields": to_jsonable_python(fields),
    }


def build_attachment_mutation(owner_id: object, content: bytes, **fields: object) -> MutationJson:
    default_fields: dict[str, Any] = {
        "ownerType": "incident",
        "ownerId": owner_id,
        "kind": "photo",
        "fileName": "photo.jpg",
        "mime": "image/jpeg",
        "sizeBytes": len(content),
        "sha256": hashlib.sha256(content).hexdigest(),
    }
    default_fields.update(fields)
    return build_mutation("attachment", **default_fields)
