import errno
import random
from datetime import timedelta
from urllib.parse import unquote

import pytest

from kinlog.models.attachments import MAX_FILE_SIZE_BYTES
from kinlog.sync.tasks import delete_stale_temporary_files
from tests.sync.builders import (
    create_attachment,
    create_incident,
    create_pending_attachment,
    list_stored_files,
    pull_page,
    pull_records,
    upload_file,
)

CONTENT = b"evidence bytes"


@pytest.fixture
def incident_id(owner_client):
    return create_incident(owner_client)["id"]


@pytest.fixture
def attachment(owner_client, incident_id):
    return create_pending_attachment(owner_client, incident_id, CONTENT)


def put_with_declared_hash(client, attachment, content):
    return client.put(f"/files/{attachment['id']}", content=content, headers={"X-Content-SHA256": attachment["sha256"]})


@pytest.mark.parametrize("size_bytes", [0, MAX_FILE_SIZE_BYTES])
def test_download_is_identical_to_the_upload(owner_client, incident_id, size_bytes):
    content = random.Random(0).randbytes(size_bytes)

    attachment = create_attachment(owner_client, incident_id, content)

    assert owner_client.get(f"/files/{attachment['remoteId']}").content == content


def test_another_device_learns_of_the_upload(owner_client, attachment):
    cursor = pull_page(owner_client)["nextCursor"]

    upload_file(owner_client, attachment["id"], CONTENT)

    assert [record["uploadState"] for record in pull_records(owner_client, "attachment", cursor)] == ["done"]


def test_repeated_upload_keeps_the_first_upload_time(owner_client, attachment):
    first_response = upload_file(owner_client, attachment["id"], CONTENT).raise_for_status()

    assert upload_file(owner_client, attachment["id"], CONTENT).json() == first_response.json()


@pytest.mark.parametrize("damaged_content", [CONTENT[:-1], CONTENT.upper(), CONTENT + b"!"])
def test_damaged_upload_is_rejected_and_not_stored(owner_client, attachment, settings, damaged_content):
    response = put_with_declared_hash(owner_client, attachment, damaged_content)

    assert response.json()["code"] == "hash_mismatch"
    assert list_stored_files(settings) == []


def test_stored_file_cannot_be_replaced(owner_client, attachment):
    upload_file(owner_client, attachment["id"], CONTENT)

    response = upload_file(owner_client, attachment["id"], CONTENT.upper())

    assert response.json()["code"] == "hash_mismatch"
    assert owner_client.get(f"/files/{attachment['id']}").content == CONTENT


def test_oversized_content_length_is_rejected_from_the_header_alone(owner_client, attachment):
    headers = {"X-Content-SHA256": attachment["sha256"], "Content-Length": str(MAX_FILE_SIZE_BYTES + 1)}

    response = owner_client.put(f"/files/{attachment['id']}", content=CONTENT, headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_oversized_chunked_upload_is_rejected_and_not_stored(owner_client, attachment, settings):
    response = put_with_declared_hash(owner_client, attachment, iter([bytes(MAX_FILE_SIZE_BYTES), b"!"]))

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
    assert list_stored_files(settings) == []


def test_upload_over_the_quota_is_rejected(owner_client, incident_id, attachment, settings):
    settings.storage_quota_bytes = len(CONTENT)
    create_attachment(owner_client, incident_id, b"x")

    assert upload_file(owner_client, attachment["id"], CONTENT).json()["code"] == "storage_quota_exceeded"


def test_full_disk_leaves_the_attachment_pending(owner_client, attachment, monkeypatch):
    def raise_no_space(_file_descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("os.fsync", raise_no_space)

    assert upload_file(owner_client, attachment["id"], CONTENT).json()["code"] == "storage_full"
    assert pull_records(owner_client, "attachment") == [attachment]


def test_pending_file_is_not_found(owner_client, attachment):
    assert owner_client.get(f"/files/{attachment['id']}").status_code == 404


def test_file_missing_from_storage_is_not_found(owner_client, incident_id, settings):
    attachment = create_attachment(owner_client, incident_id)
    list_stored_files(settings)[0].unlink()

    assert owner_client.get(f"/files/{attachment['id']}").status_code == 404


def test_coparent_cannot_upload_to_a_private_attachment(coparent_client, attachment):
    assert upload_file(coparent_client, attachment["id"], CONTENT).status_code == 404


def test_coparent_cannot_download_a_private_file(owner_client, coparent_client, incident_id):
    attachment = create_attachment(owner_client, incident_id)

    assert coparent_client.get(f"/files/{attachment['id']}").status_code == 404


@pytest.mark.parametrize(
    "file_name", ["reçu d'école.jpg", 'a "quoted" name.jpg', "a\r\nX-Injected: 1", "../../up one.jpg"]
)
def test_display_name_is_encoded_in_the_download_header(owner_client, incident_id, file_name):
    attachment = create_attachment(owner_client, incident_id, fileName=file_name)

    disposition = owner_client.get(f"/files/{attachment['id']}").headers["Content-Disposition"]

    encoded_name = disposition.removeprefix("attachment; filename*=utf-8''")
    assert unquote(encoded_name) == file_name
    assert not set(encoded_name) & set('\r\n"/ ')


@pytest.mark.parametrize("storage_key", ["workspaces/../secret", "/etc/passwd", "workspaces", "workspaces/a\n"])
def test_storage_key_cannot_leave_its_directory(runtime, storage_key):
    with pytest.raises(ValueError, match="storage_key"):
        runtime.storage.get_path(storage_key)


@pytest.mark.parametrize(("age_hours", "is_kept"), [(23, True), (25, False)])
def test_temporary_file_is_deleted_after_a_day(runtime, age_hours, is_kept):
    with runtime.storage.reserve_temporary_path() as temporary_path:
        temporary_path.write_bytes(CONTENT)
        runtime.clock.advance_time(timedelta(hours=age_hours))

        delete_stale_temporary_files(runtime)

        assert temporary_path.exists() == is_kept
