import io

import pytest
from pypdf import PdfReader
from sqlalchemy import update

from kinlog.models.accounts import User
from tests.conversations.builders import build_read_frame, upload_conversation_file
from tests.exports.builders import list_paths, read_all_entries, read_json
from tests.sync.builders import create_incident

DIRECTORY = "conversations/1 Daniel Reyes"


def extract_pdf_text(archive):
    readers = [PdfReader(io.BytesIO(archive.read(path))) for path in archive.namelist() if path.endswith(".pdf")]
    return "".join(page.extract_text() for reader in readers for page in reader.pages)


def test_transcript_holds_the_messages(owner_client, coparent_client, conversation_id, store_message, export_data):
    store_message(conversation_id, coparent_client, "Stuck at work")

    assert "Stuck at work" in extract_pdf_text(export_data(owner_client))


def test_sha256sum_accepts_the_transcript(owner_client, conversation_id, export_data, list_verified_paths):
    assert f"{DIRECTORY}/transcript.pdf" in list_verified_paths(export_data(owner_client))


def test_only_a_read_message_has_a_read_time(owner_client, owner_socket, coparent_socket, conversation_id, export_data):
    owner_socket.send_message(conversation_id, "First")
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 1))
    owner_socket.send_message(conversation_id, "Second")

    messages = read_json(export_data(owner_client), f"{DIRECTORY}/messages.json")

    assert [(message["body"], message["readAt"] is not None) for message in messages] == [
        ("First", True),
        ("Second", False),
    ]


def test_sent_file_is_at_its_recorded_path(
    owner_client, coparent_client, coparent_socket, conversation_id, export_data
):
    file = upload_conversation_file(coparent_client, conversation_id, b"Swim at 4").json()
    coparent_socket.send_message(conversation_id, attachmentId=file["id"])

    archive = export_data(owner_client)

    [message] = read_json(archive, f"{DIRECTORY}/messages.json")
    assert archive.read(message["attachmentPath"]) == b"Swim at 4"


def test_file_that_the_coparent_never_sent_is_excluded(owner_client, coparent_client, conversation_id, export_data):
    upload_conversation_file(coparent_client, conversation_id, b"unsent draft", "unsent.txt").raise_for_status()

    assert b"unsent" not in read_all_entries(export_data(owner_client))


def test_private_records_of_the_other_member_are_excluded(owner_client, coparent_client, conversation_id, export_data):
    create_incident(owner_client, notes="Private note")

    assert b"Private note" not in read_all_entries(export_data(coparent_client))


@pytest.mark.parametrize(
    ("exporter", "other_member"), [("owner_client", "coparent_client"), ("coparent_client", "owner_client")]
)
def test_current_email_of_the_other_member_is_excluded(
    request, conversation_id, session, export_data, exporter, other_member
):
    other_member_id = request.getfixturevalue(other_member).user_id
    session.execute(update(User).filter_by(id=other_member_id).values(email="changed@example.com"))
    session.commit()

    archive = export_data(request.getfixturevalue(exporter))

    assert b"changed@" not in read_all_entries(archive) + extract_pdf_text(archive).encode()


def test_display_name_cannot_move_entries_out_of_their_directory(
    owner_client, coparent_client, conversation_id, export_data
):
    coparent_client.patch("/me", json={"displayName": "/../../records"}).raise_for_status()

    assert "conversations/1 _.._.._records/messages.json" in export_data(owner_client).namelist()


def test_non_member_exports_no_conversation(conversation_id, non_member_client, export_data):
    assert list_paths(export_data(non_member_client), "conversations") == []
