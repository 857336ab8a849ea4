import json
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import text
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database, migrate_database
from kinlog.core.database import create_database_engine
from kinlog.sync.schemas import PullResponse
from kinlog.sync.service import pull_changes

ROW_ID = uuid4()
STORED_AT = datetime(2026, 1, 9, 22, 40, tzinfo=UTC)
STORED_CONTENT = {
    "occurredAt": "2026-01-09T22:40:00Z",
    "receivedAt": "2026-01-09T22:40:00Z",
    "updatedAt": "2026-01-09T22:40:00Z",
    "timeZone": "America/New_York",
    "severity": 3,
    "categoryId": str(ROW_ID),
    "contactIds": [],
    "childIds": [],
    "location": None,
    "lat": None,
    "lng": None,
    "notes": "Arrived at 5:40",
    "source": "manual",
}
STORED_SNAPSHOT = STORED_CONTENT | {"categoryName": "Other", "contactNames": [], "childNames": [], "attachments": []}
ADDED_DEFAULTS = {"occurredAtPrecision": "minute", "documentIds": []}
FIRST_SCHEMA_INSERTS = [
    """INSERT INTO user_account (id, display_name, role, email_notifications_enabled, created_at)
       VALUES (:id, 'Maya', 'owner', true, :time)""",
    "INSERT INTO workspace (id, owner_id, name, sync_version, sync_epoch) VALUES (:id, :id, '', 2, :id)",
    """INSERT INTO incident_revision (workspace_id, id, sync_version, incident_id, snapshot, edited_at)
       VALUES (:id, :id, 1, :id, :snapshot, :time)""",
    """INSERT INTO incident (workspace_id, id, sync_version, created_at, updated_at, occurred_at, first_received_at,
           received_at, time_zone, severity, category_id, contact_ids, child_ids, notes, source, status,
           reference_names)
       VALUES (:id, :id, 2, :time, :time, :time, :time, :time, 'America/New_York', 3, :id, '{}', '{}',
           'Arrived at 5:40', 'manual', 'saved', '{}')""",
]


@pytest.fixture(scope="module")
def migrated_records():
    """Store rows under migration 0001, migrate to head, and return the pulled records by entity type."""
    with create_temporary_database() as database_url:
        migrate_database(database_url, "0001")
        engine = create_database_engine(database_url)
        with engine.begin() as connection:
            for statement in FIRST_SCHEMA_INSERTS:
                connection.execute(
                    text(statement), {"id": ROW_ID, "time": STORED_AT, "snapshot": json.dumps(STORED_SNAPSHOT)}
                )
        migrate_database(database_url)
        with Session(engine) as session:
            page = PullResponse.model_validate(pull_changes(session, ROW_ID, 0))
        engine.dispose()
    return {change.entity_type: change.record.model_dump(mode="json") for change in page.changes}


def test_incident_from_the_first_schema_is_unchanged(migrated_records):
    assert migrated_records["incident"].items() >= (STORED_CONTENT | ADDED_DEFAULTS).items()


def test_revision_from_the_first_schema_is_unchanged(migrated_records):
    assert migrated_records["incident_revision"]["snapshot"] == STORED_SNAPSHOT | ADDED_DEFAULTS | {
        "documentTitles": []
    }
