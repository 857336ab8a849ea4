import hashlib
from pathlib import PurePosixPath

import pytest
from sqlalchemy import select

from kinlog.exports.workspace_entries import RECORD_FILES
from kinlog.models.attachments import Attachment
from kinlog.models.sync import EntityType
from tests.exports.builders import encode_gps_image, list_paths, read_all_entries, read_json
from tests.reports.builders import request_report
from tests.sync.builders import (
    create_attachment,
    create_document,
    create_incident,
    create_pending_attachment,
    create_record,
    delete_record,
    update_record,
)

UNSAFE_FILE_NAMES = [
    "../../escape.jpg",
    "/absolute.jpg",
    "C:\\Windows\\photo.jpg",
    "line\nbreak.jpg",
    'say "hi".jpg',
    "CON.jpg",
    "..",
    "",
    "photo\u202egpj.exe",
    "é" * 490 + ".jpg",
    "SHA256SUMS",
]


@pytest.fixture
def incident_id(owner_client):
    return create_incident(owner_client, notes="Arrived at 17:40")["id"]


def test_every_synced_entity_type_has_a_record_file():
    exported_types = {model.__tablename__ for model, _schema in RECORD_FILES.values()}

    assert exported_types | {"attachment"} == set(EntityType)


@pytest.mark.parametrize(
    ("entity_type", "path", "fields"),
    [
        ("child", "children", {"name": "Olivia", "birthDate": "2018-03-01"}),
        ("contact", "contacts", {"name": "Ms Patel", "phone": "555 0100"}),
        ("key_info", "key_info", {"label": "Allergies", "value": "Peanuts 🥜"}),
        ("category", "categories", {"name": "Court", "colour": "#256A99"}),
        (
            "calendar_event",
            "calendar_events",
            {"title": "Hearing", "startsAt": "2026-05-01T09:00:00Z", "endsAt": "2026-05-01T10:00:00Z"},
        ),
    ],
)
def test_record_file_holds_the_fields_of_a_record(owner_client, export_data, entity_type, path, fields):
    create_record(owner_client, entity_type, **fields)

    record = read_json(export_data(owner_client), f"records/{path}.json")[-1]

    assert {name: record[name] for name in fields} == fields


def test_revision_keeps_the_replaced_notes(owner_client, incident_id, export_data):
    update_record(owner_client, "incident", incident_id, notes="Arrived at 18:40")

    [revision] = read_json(export_data(owner_client), "records/incident_revisions.json")

    assert revision["snapshot"]["notes"] == "Arrived at 17:40"


def test_soft_deleted_incident_is_exported_with_its_deletion_time(owner_client, incident_id, export_data):
    delete_record(owner_client, "incident", incident_id)

    [incident] = read_json(export_data(owner_client), "records/incidents.json")

    assert incident["deletedAt"] is not None


@pytest.mark.parametrize(
    ("precision", "expected"), [("month", "2025-08"), ("day", "2025-08-01"), ("minute", "2025-08-01T00:30+12:00")]
)
def test_json_has_no_more_precision_than_stated(owner_client, export_data, precision, expected):
    incident = create_incident(
        owner_client, occurredAt="2025-07-31T12:30:45Z", timeZone="Pacific/Auckland", occurredAtPrecision=precision
    )
    update_record(owner_client, "incident", incident["id"], notes="Edited")

    archive = export_data(owner_client)

    assert read_json(archive, "records/incidents.json")[0]["occurredAt"] == expected
    assert read_json(archive, "records/incident_revisions.json")[0]["snapshot"]["occurredAt"] == expected


def test_original_file_is_unchanged_at_its_recorded_path(owner_client, incident_id, export_data):
    content = encode_gps_image()
    create_attachment(owner_client, incident_id, content)

    archive = export_data(owner_client)

    [attachment] = read_json(archive, "records/attachments.json")
    assert archive.read(attachment["path"]) == content


def test_document_file_keeps_its_name(owner_client, export_data):
    create_document(owner_client, content=b"%PDF-1.7 order", fileName="Décision finale.pdf")

    assert export_data(owner_client).read("files/documents/Décision finale.pdf") == b"%PDF-1.7 order"


def test_earlier_report_is_included(owner_client, incident_id, export_data, run_pending_jobs):
    report = request_report(owner_client)
    run_pending_jobs()

    archive = export_data(owner_client)

    assert archive.read(f"reports/{report['fileName']}") == owner_client.get(f"/files/{report['id']}").content


def test_sha256sum_accepts_every_entry_despite_unsafe_names(
    owner_client, incident_id, export_data, list_verified_paths
):
    for file_name in UNSAFE_FILE_NAMES:
        create_attachment(owner_client, incident_id, file_name.encode(), fileName=file_name)

    archive = export_data(owner_client)

    assert len(list_paths(archive, "files/incidents")) == len(UNSAFE_FILE_NAMES)
    assert len(list_verified_paths(archive)) == len(archive.namelist()) - 1


def test_names_that_differ_only_in_case_get_distinct_paths(owner_client, incident_id, export_data):
    for file_name in ("photo.jpg", "PHOTO.jpg", "photo.jpg"):
        create_attachment(owner_client, incident_id, fileName=file_name)

    paths = list_paths(export_data(owner_client), "files")

    assert [PurePosixPath(path).name for path in paths] == ["photo.jpg", "PHOTO (2).jpg", "photo (3).jpg"]


def test_file_that_is_not_uploaded_is_listed_with_its_hash(owner_client, incident_id, export_data):
    create_pending_attachment(owner_client, incident_id, b"pending", fileName="later.jpg")

    omissions = export_data(owner_client).read("FILES_LEFT_OUT.txt").decode()

    assert f"later.jpg\nSHA-256: {hashlib.sha256(b'pending').hexdigest()}\nIt had not been uploaded" in omissions


def test_corrupted_stored_file_is_listed_as_omitted(owner_client, incident_id, export_data, runtime, session):
    create_attachment(owner_client, incident_id)
    runtime.storage.get_path(session.scalars(select(Attachment)).one().storage_key).write_bytes(b"corrupted")

    archive = export_data(owner_client)

    assert list_paths(archive, "files") == []
    assert b"does not match its SHA-256" in archive.read("FILES_LEFT_OUT.txt")


def test_export_holds_nothing_from_another_workspace(owner_client, incident_id, non_member_client, export_data):
    create_attachment(owner_client, incident_id, b"private photo")

    content = read_all_entries(export_data(non_member_client))

    assert [text for text in (b"Arrived at", b"private photo", b"owner@example.com") if text in content] == []
