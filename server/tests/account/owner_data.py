"""Gives the owner a row in every private table, with PRIVATE_MARKER in its text."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from kinlog.models.accounts import Workspace
from kinlog.models.base import Base
from kinlog.models.sync import EntityType, Tombstone
from tests.conversations.builders import create_invite, start_conversation, upload_conversation_file
from tests.sync.builders import (
    create_attachment,
    create_document,
    create_incident,
    create_pending_attachment,
    create_record,
    update_record,
)

PRIVATE_MARKER = "owneronly"
PRIVATE_BYTES = PRIVATE_MARKER.encode()
NEW_EMAIL = f"{PRIVATE_MARKER}@example.com"
VOICE_UPLOAD = {
    "files": {"audio": ("note.m4a", PRIVATE_BYTES)},
    "data": {"recordedAt": "2026-08-01T12:00:00Z", "timeZone": "UTC"},
}
WORKSPACE_TABLES = [table for table in Base.metadata.sorted_tables if "workspace_id" in table.columns]


@dataclass(frozen=True)
class OwnerData:
    workspace_id: str
    session_id: str
    notice_id: str
    incident_id: str
    attachment_id: str
    pending_attachment_id: str
    report_id: str
    verification_code: str
    export_id: str
    voice_job_id: str
    invite_id: str
    invite_code: str
    shared_conversation_id: str
    # The owner's conversation with a third user.
    private_conversation_id: str
    private_conversation_file_id: str


def create_synced_records(client):
    """Return the incident."""
    for entity_type, fields in {
        "contact": {"name": PRIVATE_MARKER, "relation": "lawyer"},
        "child": {"name": PRIVATE_MARKER},
        "key_info": {"label": PRIVATE_MARKER, "value": PRIVATE_MARKER},
        "calendar_event": {
            "title": PRIVATE_MARKER,
            "type": "court",
            "startsAt": datetime(2026, 8, 1, 9, tzinfo=UTC),
            "endsAt": datetime(2026, 8, 1, 10, tzinfo=UTC),
        },
    }.items():
        create_record(client, entity_type, **fields)
    create_document(client, PRIVATE_MARKER, PRIVATE_BYTES)
    incident = create_incident(client, notes=PRIVATE_MARKER)
    return update_record(client, "incident", incident["id"], location=PRIVATE_MARKER)


def create_owner_data(runtime, client, third_user_client, shared_conversation_id):
    incident_id = create_synced_records(client)["id"]
    attachment = create_attachment(client, incident_id, PRIVATE_BYTES)
    with runtime.session_factory.begin() as session:
        workspace_id = session.scalar(select(Workspace.id).filter_by(owner_id=UUID(client.user_id)))
        session.add(Tombstone(workspace_id=workspace_id, id=uuid4(), entity_type=EntityType.INCIDENT, sync_version=0))
    report_id = client.post("/reports", json={}).json()["id"]
    export_id = client.post("/exports", json={}).json()["id"]
    runtime.job_queue.run_pending_jobs(runtime)
    private_conversation_id = start_conversation(client, third_user_client)
    conversation_file = upload_conversation_file(client, private_conversation_id, PRIVATE_BYTES).json()
    invite = create_invite(client, f"{PRIVATE_MARKER}-invitee@example.com")
    return OwnerData(
        workspace_id=str(workspace_id),
        session_id=client.get("/account/sessions").json()[0]["id"],
        notice_id=client.get("/account/notices").json()[0]["id"],
        incident_id=incident_id,
        attachment_id=attachment["id"],
        pending_attachment_id=create_pending_attachment(client, incident_id, PRIVATE_BYTES)["id"],
        report_id=report_id,
        verification_code=client.get(f"/reports/{report_id}").json()["verificationCode"],
        export_id=export_id,
        voice_job_id=client.post("/voice", **VOICE_UPLOAD).json()["id"],
        invite_id=invite["id"],
        invite_code=invite["code"],
        shared_conversation_id=shared_conversation_id,
        private_conversation_id=private_conversation_id,
        private_conversation_file_id=conversation_file["id"],
    )


def find_rows(runtime, *values):
    """Return, by table name, every row of any table that has one of `values` in any column."""
    rows_by_table = {}
    with runtime.session_factory() as session:
        for table in Base.metadata.sorted_tables:
            row_texts = [" ".join(map(str, row)) for row in session.execute(select(table))]
            if matching_rows := {text for text in row_texts if any(value in text for value in values)}:
                rows_by_table[table.name] = matching_rows
    return rows_by_table


def find_files(runtime, *ids):
    """Return the content of every stored file that has one of `ids` in its path."""
    paths = runtime.settings.storage_directory.rglob("*")
    return {path: path.read_bytes() for path in paths if path.is_file() and set(ids) & set(path.parts)}
