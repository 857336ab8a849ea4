import hashlib
from datetime import timedelta
from io import BytesIO

import av
import pytest
from PIL import ExifTags, Image

from kinlog.conversations import metadata
from kinlog.conversations.tasks import purge_unsent_files
from kinlog.core.errors import InvalidRequestError
from kinlog.models.attachments import MAX_FILE_SIZE_BYTES
from tests.conversations.builders import build_send_frame, start_conversation, upload_conversation_file
from tests.conversations.media import LOCATION_MARKER, build_located_animation, build_located_photo, build_located_video
from tests.sync.builders import create_attachment, create_incident


@pytest.fixture
def remove_metadata(tmp_path):
    def convert_content(content):
        (tmp_path / "source").write_bytes(content)
        metadata.copy_without_metadata(tmp_path / "source", tmp_path / "output")
        return (tmp_path / "output").read_bytes()

    return convert_content


@pytest.fixture
def send_file(owner_client, owner_socket, conversation_id):
    def upload_and_send(content, file_name):
        attachment_id = upload_conversation_file(owner_client, conversation_id, content, file_name).json()["id"]
        return owner_socket.send_message(conversation_id, "", attachmentId=attachment_id)["attachment"]

    return upload_and_send


@pytest.fixture
def unsent_file_id(owner_client, conversation_id):
    return upload_conversation_file(owner_client, conversation_id).json()["id"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "AVIF", "WEBP", "TIFF", "GIF"])
def test_photo_loses_its_location(remove_metadata, image_format):
    original = build_located_photo(image_format)
    assert LOCATION_MARKER.encode() in original

    copy = remove_metadata(original)

    assert LOCATION_MARKER.encode() not in copy
    assert dict(Image.open(BytesIO(copy)).getexif()) == {}


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
@pytest.mark.parametrize(
    ("orientation", "white_pixel"),
    [(1, (4, 4)), (2, (60, 4)), (3, (60, 28)), (4, (4, 28)), (5, (4, 4)), (6, (28, 4)), (7, (28, 60)), (8, (4, 60))],
)
def test_photo_is_upright(remove_metadata, image_format, orientation, white_pixel):
    image = Image.open(BytesIO(remove_metadata(build_located_photo(image_format, orientation))))

    assert image.size == ((64, 32) if orientation <= 4 else (32, 64))
    assert image.convert("L").getpixel(white_pixel) > 200


def test_heif_with_an_uncommon_brand_loses_its_location(remove_metadata):
    original = build_located_photo("HEIF").replace(b"heic", b"heix")

    assert LOCATION_MARKER.encode() not in remove_metadata(original)


def test_motion_photo_loses_its_appended_video(remove_metadata):
    assert b"ftyp" not in remove_metadata(build_located_photo("JPEG") + build_located_video("mp4"))


def test_transparency_is_kept(remove_metadata):
    assert Image.open(BytesIO(remove_metadata(build_located_photo("PNG", mode="RGBA")))).mode == "RGBA"


def test_animation_keeps_only_its_frames(remove_metadata):
    copy = remove_metadata(build_located_animation())

    assert Image.open(BytesIO(copy)).n_frames == 3
    assert LOCATION_MARKER.encode() not in copy


@pytest.mark.parametrize("container_format", ["mp4", "mov", "3gp", "matroska", "avi"])
def test_video_loses_its_location(remove_metadata, container_format):
    original = build_located_video(container_format)
    assert LOCATION_MARKER.encode() in original

    copy = remove_metadata(original)

    assert LOCATION_MARKER.encode() not in copy
    assert "location" not in av.open(BytesIO(copy)).metadata


@pytest.mark.parametrize("container_format", ["mp4", "mov"])
def test_video_keeps_its_frames_and_rotation(remove_metadata, container_format):
    with av.open(BytesIO(remove_metadata(build_located_video(container_format)))) as video:
        assert [frame.rotation for frame in video.decode(video=0)] == [90] * 5


@pytest.mark.parametrize("original", [build_located_photo("JPEG"), build_located_video("mp4")], ids=["photo", "video"])
def test_truncated_media_is_rejected(remove_metadata, original):
    with pytest.raises(InvalidRequestError):
        remove_metadata(original[:300])


def test_image_above_the_pixel_limit_is_rejected(remove_metadata, monkeypatch):
    monkeypatch.setattr(metadata, "MAX_PIXEL_COUNT", 64 * 32 - 1)

    with pytest.raises(InvalidRequestError, match="DecompressionBombError"):
        remove_metadata(build_located_photo("PNG"))


@pytest.mark.parametrize("content", [b"%PDF-1.7\n", b"BMW service is due", b"\x00\x01\x02", b""])
def test_other_file_is_unchanged(remove_metadata, content):
    assert remove_metadata(content) == content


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

    assert [path.name for path in settings.storage_directory.rglob("*") if path.is_file()] == [attachment["id"]]


def test_file_name_field_replaces_the_name_of_the_part(owner_client, conversation_id):
    response = owner_client.post(
        f"/conversations/{conversation_id}/files", files={"file": ("1.txt", b"a")}, data={"fileName": "Zoë\u202e.txt"}
    )

    assert response.json()["fileName"] == "Zoë_.txt"


def test_oversized_file_is_rejected(owner_client, conversation_id):
    response = upload_conversation_file(owner_client, conversation_id, bytes(MAX_FILE_SIZE_BYTES + 1))

    assert response.json()["code"] == "file_too_large"


def test_uploads_count_towards_the_storage_quota(owner_client, conversation_id, settings):
    settings.storage_quota_bytes = 10
    upload_conversation_file(owner_client, conversation_id, b"123456").raise_for_status()

    assert upload_conversation_file(owner_client, conversation_id, b"123456").json()["code"] == "storage_quota_exceeded"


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
