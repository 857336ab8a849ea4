import hashlib
from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from kinlog.conversations.tasks import purge_unsent_files
from kinlog.models.attachments import MAX_FILE_SIZE_BYTES
from tests.conversations.builders import build_send_frame, start_conversation, upload_conversation_file
from tests.conversations.media import build_located_audio, build_located_photo
from tests.sync.builders import create_attachment, create_incident, list_stored_files


@pytest.fixture
def send_file(owner_client, owner_socket, conversation_id):
    def upload_and_send(content, file_name):
        attachment_id = upload_conversation_file(owner_client, conversation_id, content, file_name).json()["id"]
        return owner_socket.send_message(conversation_id, "", attachmentId=attachment_id)["attachment"]

    return upload_and_send


@pytest.fixture
def unsent_file_id(owner_client, conversation_id):
    return upload_conversation_file(owner_client, conversation_id).json()["id"]


@pytest.mark.parametrize("file_name", ["photo.jpg", "notes.pdf", "no-extension"])
def test_recipient_gets_no_location_under_any_file_name(send_file, coparent_client, file_name):
    attachment = send_file(build_located_photo("JPEG"), file_name)

    content = coparent_client.get(f"/files/{attachment['id']}").content

    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo) == {}


def test_both_members_download_the_hashed_file(send_file, owner_client, coparent_client):
    attachment = send_file(build_located_photo("JPEG"), "photo.jpg")

    for client in (owner_client, coparent_client):
        assert hashlib.sha256(client.get(f"/files/{attachment['id']}").content).hexdigest() == attachment["sha256"]


def test_original_is_not_stored(send_file, settings):
    attachment = send_file(build_located_photo("JPEG"), "photo.jpg")

    assert [path.name for path in list_stored_files(settings)] == [attachment["id"]]


def test_file_name_field_replaces_the_name_of_the_part(owner_client, conversation_id):
    response = owner_client.post(
        f"/conversations/{conversation_id}/files", files={"file": ("1.txt", b"a")}, data={"fileName": "Zoë\u202e.txt"}
    )

    assert response.json()["fileName"] == "Zoë_.txt"


def test_voice_memo_loses_the_address_in_its_name(send_file):
    attachment = send_file(build_located_audio("ipod", "aac"), "12 Oak Street.m4a")

    assert attachment["fileName"] == "Recording.m4a"


def test_photo_loses_the_coordinates_in_its_name(send_file):
    attachment = send_file(build_located_photo("JPEG"), "GPS_40.71280_-74.00600.jpg")

    assert attachment["fileName"] == "GPS_[coordinates not shown].jpg"


def test_oversized_file_is_rejected(owner_client, conversation_id):
    response = upload_conversation_file(owner_client, conversation_id, bytes(MAX_FILE_SIZE_BYTES + 1))

    assert response.json()["code"] == "file_too_large"


def test_uploads_count_towards_the_storage_quota(owner_client, conversation_id, settings):
    settings.storage_quota_bytes = 10
    upload_conversation_file(owner_client, conversation_id, b"123456").raise_for_status()

    assert upload_conversation_file(owner_client, conversation_id, b"123456").json()["code"] == "storage_quota_exceeded"


def test_earlier_upload_counts_once_towards_the_storage_quota(owner_client, conversation_id, settings):
    settings.storage_quota_bytes = 12
    upload_conversation_file(owner_client, conversation_id, b"123456").raise_for_status()

    assert upload_conversation_file(owner_client, conversation_id, b"123456").status_code == 200


def test_unsent_file_is_hidden_from_the_other_member(coparent_client, unsent_file_id):
    assert coparent_client.get(f"/files/{unsent_file_id}").status_code == 404


def test_sent_file_is_hidden_from_a_non_member(send_file, non_member_client):
    assert non_member_client.get(f"/files/{send_file(b'a', 'a.txt')['id']}").status_code == 404


def test_private_attachment_cannot_be_sent(owner_client, owner_socket, conversation_id):
    attachment_id = create_attachment(owner_client, create_incident(owner_client)["id"])["id"]

    [error] = owner_socket.exchange_frame(build_send_frame(conversation_id, attachmentId=attachment_id))

    assert error["code"] == "not_found"


def test_other_members_unsent_file_cannot_be_sent(coparent_socket, conversation_id, unsent_file_id):
    [error] = coparent_socket.exchange_frame(build_send_frame(conversation_id, attachmentId=unsent_file_id))

    assert error["code"] == "not_found"


def test_file_of_another_conversation_cannot_be_sent(open_socket, owner_client, non_member_client, unsent_file_id):
    other_conversation_id = start_conversation(owner_client, non_member_client)

    [error] = open_socket(owner_client).exchange_frame(
        build_send_frame(other_conversation_id, attachmentId=unsent_file_id)
    )

    assert error["code"] == "not_found"


@pytest.mark.usefixtures("unsent_file_id")
def test_purge_deletes_only_old_unsent_files(send_file, owner_client, conversation_id, runtime):
    sent_file_id = send_file(b"a", "a.txt")["id"]
    runtime.clock.advance_time(timedelta(days=8))
    recent_file_id = upload_conversation_file(owner_client, conversation_id).json()["id"]

    purge_unsent_files(runtime)

    directory = runtime.storage.get_path(f"conversations/{conversation_id}")
    assert {path.name for path in directory.iterdir()} == {sent_file_id, recent_file_id}
