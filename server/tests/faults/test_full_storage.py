"""Fills a small tmpfs volume that is mounted as STORAGE_DIRECTORY."""

import shutil
import subprocess

import pytest
from PIL import Image

from tests.account.owner_data import VOICE_UPLOAD
from tests.conversations.builders import upload_conversation_file
from tests.conversations.media import build_located_video
from tests.pdf.builders import encode_image
from tests.sync.builders import (
    create_attachment,
    create_incident,
    create_pending_attachment,
    list_stored_files,
    pull_records,
    upload_file,
)

FILE_CONTENT = b"evidence" * 20_000


@pytest.fixture
def settings(settings):
    directory = settings.storage_directory
    directory.mkdir()
    if subprocess.run(["mount", "-t", "tmpfs", "-o", "size=8m", "tmpfs", directory]).returncode != 0:
        pytest.skip("mounting a tmpfs volume requires root on Linux")
    yield settings
    subprocess.run(["umount", "--lazy", directory], check=True)


@pytest.fixture
def fill_storage(settings):
    """Return a function that writes a file over all but `free_bytes` of the volume, and returns its path."""

    def write_filler(free_bytes=0):
        path = settings.storage_directory / "filler"
        path.write_bytes(bytes(shutil.disk_usage(path.parent).free - free_bytes))
        return path

    return write_filler


@pytest.fixture
def attachment_id(owner_client):
    return create_pending_attachment(owner_client, create_incident(owner_client)["id"], FILE_CONTENT)["id"]


def test_upload_is_rejected(owner_client, attachment_id, fill_storage):
    fill_storage()

    assert upload_file(owner_client, attachment_id, FILE_CONTENT).json()["code"] == "storage_full"


def test_rejected_upload_leaves_no_partial_file(owner_client, attachment_id, fill_storage, settings):
    filler_path = fill_storage(free_bytes=len(FILE_CONTENT) // 2)

    upload_file(owner_client, attachment_id, FILE_CONTENT)

    assert list_stored_files(settings) == [filler_path]


def test_rejected_upload_succeeds_once_there_is_space(owner_client, attachment_id, fill_storage):
    filler_path = fill_storage()
    upload_file(owner_client, attachment_id, FILE_CONTENT)
    filler_path.unlink()

    upload_file(owner_client, attachment_id, FILE_CONTENT)

    assert owner_client.get(f"/files/{attachment_id}").content == FILE_CONTENT


def test_records_still_sync(owner_client, fill_storage):
    fill_storage()

    create_incident(owner_client, notes="Arrived at 18:40")

    assert [incident["notes"] for incident in pull_records(owner_client, "incident")] == ["Arrived at 18:40"]


@pytest.mark.parametrize("free_bytes", [0, 4096])
@pytest.mark.parametrize("content", [encode_image(), build_located_video("mp4")], ids=["photo", "video"])
def test_conversation_upload_is_rejected(owner_client, conversation_id, fill_storage, content, free_bytes):
    fill_storage(free_bytes)

    response = upload_conversation_file(owner_client, conversation_id, content)

    assert response.json()["code"] == "storage_full"


def test_voice_upload_is_rejected(owner_client, fill_storage):
    fill_storage()

    assert owner_client.post("/voice", **VOICE_UPLOAD).json()["code"] == "storage_full"


@pytest.mark.parametrize("free_bytes", [0, 16_384, 65_536])
@pytest.mark.parametrize(("path", "options"), [("/reports", {"includeExhibits": True}), ("/exports", {})])
def test_job_fails_with_the_cause(owner_client, fill_storage, run_pending_jobs, path, options, free_bytes):
    photo = encode_image(Image.effect_noise((600, 600), 100))
    create_attachment(owner_client, create_incident(owner_client)["id"], photo)
    fill_storage(free_bytes)
    job_id = owner_client.post(path, json=options).json()["id"]

    run_pending_jobs()

    assert owner_client.get(f"{path}/{job_id}").json()["errorCode"] == "storage_full"
