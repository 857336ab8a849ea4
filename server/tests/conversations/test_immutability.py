import hashlib
from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import IntegrityError

from kinlog.conversations.chain import compute_chain_hash
from kinlog.conversations.erasure import erase_abandoned_conversations
from kinlog.conversations.messages import CallLog
from kinlog.models.calls import CallEndReason, CallMode
from kinlog.models.conversations import Conversation, Message
from tests.conversations.builders import build_read_frame, build_send_frame, list_messages, upload_conversation_file

SENT_AT = datetime(2027, 1, 8, 17, 1, tzinfo=UTC)


@pytest.fixture
def read_file_message(owner_client, owner_socket, coparent_socket, conversation_id):
    attachment = upload_conversation_file(owner_client, conversation_id).json()
    message = owner_socket.send_message(conversation_id, attachmentId=attachment["id"])
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 1))
    return message


@pytest.fixture
def erase_member(runtime, mark_user_erased):
    def erase_user(client):
        mark_user_erased(client)
        with runtime.session_factory.begin() as session:
            erase_abandoned_conversations(session, runtime.storage, UUID(client.user_id))

    return erase_user


@pytest.mark.usefixtures("read_file_message")
@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE message SET body = 'changed'",
        "DELETE FROM message",
        "TRUNCATE message",
        "UPDATE message_read SET read_at = now()",
        "DELETE FROM message_read",
        "TRUNCATE message_read",
        "UPDATE conversation_file SET sha256 = ''",
        "UPDATE conversation SET owner_id = coparent_id",
        "UPDATE conversation_member SET email = 'other@example.com'",
    ],
)
def test_trigger_rejects_the_statement(session, statement):
    with pytest.raises(IntegrityError, match="is not allowed"):
        session.execute(text(statement))


@pytest.mark.usefixtures("read_file_message")
def test_trigger_rejects_a_delete_while_one_member_remains(session, mark_user_erased, owner_client):
    mark_user_erased(owner_client)

    with pytest.raises(IntegrityError, match="until both members are erased"):
        session.execute(text("DELETE FROM message"))


def test_first_chain_hash_follows_the_documented_formula(store_message, owner_client, conversation_id):
    message = store_message(conversation_id, owner_client, 'Café "at" 5\n', SENT_AT)

    expected_input = (
        f'[null,"{conversation_id}",1,"text","{owner_client.user_id}","Maya Reyes","2027-01-08T17:01:00.000000Z",'
        r'"Café \"at\" 5\n",null,null,null,null,null,null,null]'
    )
    assert message.chain_hash == hashlib.sha256(expected_input.encode()).hexdigest()


def test_call_log_hash_covers_the_call_and_its_predecessor(store_message, owner_client, conversation_id):
    first_message = store_message(conversation_id, owner_client, "First", SENT_AT)
    call_log = CallLog(uuid4(), CallMode.VIDEO, CallEndReason.COMPLETED, SENT_AT, 720)

    message = store_message(conversation_id, owner_client, call_log, SENT_AT)

    expected_input = (
        f'["{first_message.chain_hash}","{conversation_id}",2,"call_log","{owner_client.user_id}","Maya Reyes",'
        '"2027-01-08T17:01:00.000000Z","",null,null,null,"video","completed","2027-01-08T17:01:00.000000Z",720]'
    )
    assert message.chain_hash == hashlib.sha256(expected_input.encode()).hexdigest()


def test_stored_row_reproduces_its_chain_hash(session, read_file_message):
    assert compute_chain_hash(None, session.scalars(select(Message)).one()) == read_file_message["chainHash"]


def test_chain_hash_covers_the_file(session, read_file_message):
    message = session.scalars(select(Message)).one()

    message.attachment.sha256 = "0" * 64

    assert compute_chain_hash(None, message) != read_file_message["chainHash"]


def test_remaining_member_keeps_the_messages(
    read_file_message, erase_member, owner_client, coparent_client, conversation_id
):
    erase_member(owner_client)

    assert list_messages(coparent_client, conversation_id) == [read_file_message]


def test_remaining_member_keeps_the_files(read_file_message, erase_member, owner_client, coparent_client):
    erase_member(owner_client)

    assert coparent_client.get(f"/files/{read_file_message['attachment']['id']}").content == b"Swim at 4"


def test_erased_member_keeps_a_name_in_the_conversation(erase_member, owner_client, coparent_client, conversation_id):
    erase_member(owner_client)

    [conversation] = coparent_client.get("/conversations").json()
    assert {member["displayName"] for member in conversation["members"]} == {"Maya Reyes", "Daniel Reyes"}


def test_conversation_with_an_erased_member_rejects_messages(
    erase_member, owner_client, coparent_socket, conversation_id
):
    erase_member(owner_client)

    [error] = coparent_socket.exchange_frame(build_send_frame(conversation_id))

    assert error["code"] == "conversation_closed"


def test_conversation_with_an_erased_member_rejects_changes(
    erase_member, owner_client, coparent_client, conversation_id
):
    erase_member(owner_client)

    assert coparent_client.post(f"/conversations/{conversation_id}/close").json()["code"] == "conversation_closed"


@pytest.mark.usefixtures("read_file_message")
def test_erasing_both_members_erases_rows_and_files(erase_member, owner_client, coparent_client, session, settings):
    erase_member(owner_client)
    erase_member(coparent_client)

    assert session.scalar(select(func.count(Conversation.id))) == 0
    assert list((settings.storage_directory / "conversations").iterdir()) == []
