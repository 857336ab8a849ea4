from datetime import datetime
from uuid import UUID

import pytest
from sqlalchemy import select

from kinlog.conversations.reads import build_read_at_column
from kinlog.models.conversations import Conversation, Message
from tests.conversations.builders import build_read_frame


def list_reads(client, conversation_id, since=0):
    return client.get(f"/conversations/{conversation_id}/reads", params={"since": since}).json()["reads"]


@pytest.fixture(autouse=True)
def three_owner_messages(store_message, owner_client, conversation_id):
    for body in "abc":
        store_message(conversation_id, owner_client, body)


def test_sender_receives_the_read(owner_socket, coparent_socket, owner_client, conversation_id):
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 2))

    [stored_read] = list_reads(owner_client, conversation_id)
    assert owner_socket.drain_frames() == [{"type": "message.read", **stored_read}]


def test_reads_are_listed_after_since(coparent_socket, owner_client, conversation_id):
    for sequence_number in (1, 2, 3):
        coparent_socket.exchange_frame(build_read_frame(conversation_id, sequence_number))

    assert [read["sequenceNumber"] for read in list_reads(owner_client, conversation_id, since=1)] == [2, 3]


@pytest.mark.parametrize("sequence_number", [1, 2])
def test_later_read_keeps_the_first_read_time(coparent_socket, owner_client, conversation_id, sequence_number):
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 2))
    expected_reads = list_reads(owner_client, conversation_id)

    coparent_socket.exchange_frame(build_read_frame(conversation_id, sequence_number))

    assert list_reads(owner_client, conversation_id) == expected_reads


def test_repeated_read_is_not_published(owner_socket, coparent_socket, conversation_id):
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 3))
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 3))

    assert len(owner_socket.drain_frames()) == 1


@pytest.mark.parametrize("sequence_number", [4, 10**30])
def test_read_of_a_future_message_is_rejected(coparent_socket, conversation_id, sequence_number):
    [error] = coparent_socket.exchange_frame(build_read_frame(conversation_id, sequence_number))

    assert error["code"] == "not_found"


def test_each_message_gets_the_time_of_the_first_read_that_covers_it(
    owner_socket, coparent_socket, owner_client, conversation_id, session
):
    owner_socket.exchange_frame(build_read_frame(conversation_id, 3))
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 2))
    read_at_column = build_read_at_column(session.get_one(Conversation, UUID(conversation_id)))

    rows = session.execute(select(Message.body, read_at_column).order_by(Message.sequence_number)).all()

    read_at = datetime.fromisoformat(list_reads(owner_client, conversation_id)[0]["readAt"])
    assert rows == [("a", read_at), ("b", read_at), ("c", None)]
