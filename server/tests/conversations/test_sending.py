from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from kinlog.conversations import router, socket_handlers
from kinlog.rate_limits.service import RateLimit
from tests.conversations.builders import build_send_frame, list_messages


@pytest.fixture
def limit_of_two_messages(monkeypatch):
    monkeypatch.setattr(socket_handlers, "MESSAGES_PER_USER", RateLimit("messages", 2, timedelta(minutes=1)))


def test_message_reaches_the_other_member(owner_socket, coparent_socket, conversation_id):
    message = owner_socket.send_message(conversation_id)

    assert coparent_socket.drain_frames() == [{"type": "message.new", "message": message}]


def test_message_reaches_the_senders_other_socket(owner_socket, open_socket, owner_client, conversation_id):
    second_socket = open_socket(owner_client)

    message = owner_socket.send_message(conversation_id)

    assert second_socket.drain_frames() == [{"type": "message.new", "message": message}]


def test_message_does_not_reach_a_non_member(owner_socket, open_socket, non_member_client, conversation_id):
    non_member_socket = open_socket(non_member_client)

    owner_socket.send_message(conversation_id)

    assert non_member_socket.drain_frames() == []


def test_stored_message_equals_the_acknowledged_message(owner_socket, coparent_client, conversation_id):
    message = owner_socket.send_message(conversation_id)

    assert list_messages(coparent_client, conversation_id) == [message]


def test_message_is_committed_before_it_is_published(
    owner_socket, coparent_client, conversation_id, runtime, monkeypatch
):
    stored_counts = []
    monkeypatch.setattr(
        runtime.event_bus,
        "publish_event",
        lambda *_: stored_counts.append(len(list_messages(coparent_client, conversation_id))),
    )

    owner_socket.send_message(conversation_id)

    assert stored_counts == [1]


def test_resend_on_a_new_socket_stores_one_message(owner_socket, open_socket, owner_client, conversation_id):
    frame = build_send_frame(conversation_id)
    owner_socket.exchange_frame(frame)

    [acknowledgement] = open_socket(owner_client).exchange_frame(frame)

    assert list_messages(owner_client, conversation_id) == [acknowledgement["message"]]


def test_other_member_cannot_claim_a_client_message_id(owner_socket, coparent_socket, conversation_id):
    client_message_id = str(uuid4())
    coparent_socket.send_message(conversation_id, "First", clientMessageId=client_message_id)

    message = owner_socket.send_message(conversation_id, "Second", clientMessageId=client_message_id)

    assert message["body"] == "Second"


def test_client_cannot_set_sender_or_time(owner_socket, owner_client, coparent_client, conversation_id):
    message = owner_socket.send_message(
        conversation_id, senderId=coparent_client.user_id, sentAt="2001-01-01T00:00:00Z"
    )

    assert message["senderId"] == owner_client.user_id
    assert not message["sentAt"].startswith("2001")


def test_renaming_the_sender_leaves_earlier_messages_unchanged(owner_socket, owner_client, conversation_id):
    owner_socket.send_message(conversation_id)

    owner_client.patch("/me", json={"displayName": "Someone Else"})

    assert list_messages(owner_client, conversation_id)[0]["senderName"] == "Maya Reyes"


def test_concurrent_senders_get_consecutive_sequence_numbers(
    owner_socket, coparent_socket, owner_client, conversation_id
):
    for _ in range(15):
        owner_socket.send_frame(build_send_frame(conversation_id))
        coparent_socket.send_frame(build_send_frame(conversation_id))
    owner_socket.drain_frames()
    coparent_socket.drain_frames()

    assert [message["sequenceNumber"] for message in list_messages(owner_client, conversation_id)] == list(range(1, 31))


def test_sent_at_does_not_decrease_when_the_clock_does(store_message, owner_client, conversation_id):
    first_message = store_message(conversation_id, owner_client, "First", datetime(2027, 1, 8, 12, tzinfo=UTC))

    second_message = store_message(conversation_id, owner_client, "Second", datetime(2027, 1, 8, 11, tzinfo=UTC))

    assert second_message.sent_at == first_message.sent_at


def test_body_of_10000_emoji_is_accepted(owner_socket, conversation_id):
    assert owner_socket.send_message(conversation_id, "👍" * 10_000)["body"] == "👍" * 10_000


def test_unstorable_characters_are_replaced(owner_socket, conversation_id):
    assert owner_socket.send_message(conversation_id, "a\x00b\ud83d")["body"] == "a\ufffdb\ufffd"


@pytest.mark.parametrize("body", ["", " \n", "a" * 10_001], ids=["empty", "blank", "too_long"])
def test_invalid_body_is_rejected_with_its_client_message_id(owner_socket, conversation_id, body):
    frame = build_send_frame(conversation_id, body)

    [error] = owner_socket.exchange_frame(frame)

    assert (error["code"], error["clientMessageId"]) == ("invalid_frame", frame["clientMessageId"])


def test_non_member_cannot_send(open_socket, non_member_client, owner_client, conversation_id):
    [error] = open_socket(non_member_client).exchange_frame(build_send_frame(conversation_id))

    assert error["code"] == "not_found"
    assert list_messages(owner_client, conversation_id) == []


@pytest.mark.usefixtures("limit_of_two_messages")
def test_message_limit_covers_all_sockets_of_the_sender(owner_socket, open_socket, owner_client, conversation_id):
    owner_socket.send_message(conversation_id)
    owner_socket.send_message(conversation_id)

    [error] = open_socket(owner_client).exchange_frame(build_send_frame(conversation_id))

    assert error["code"] == "rate_limited"


@pytest.mark.usefixtures("limit_of_two_messages")
def test_message_limit_does_not_affect_the_other_member(owner_socket, coparent_socket, conversation_id):
    owner_socket.send_message(conversation_id)
    owner_socket.send_message(conversation_id)

    assert coparent_socket.send_message(conversation_id)["sequenceNumber"] == 3


@pytest.mark.usefixtures("limit_of_two_messages")
def test_message_limit_resets_after_its_window(owner_socket, conversation_id, runtime):
    owner_socket.send_message(conversation_id)
    owner_socket.send_message(conversation_id)

    runtime.clock.advance_time(timedelta(minutes=1))

    assert owner_socket.send_message(conversation_id)["sequenceNumber"] == 3


@pytest.mark.parametrize(("since", "expected_bodies", "expected_has_more"), [(0, "ab", True), (1, "bc", False)])
def test_messages_are_paged_by_since(
    store_message, owner_client, conversation_id, monkeypatch, since, expected_bodies, expected_has_more
):
    monkeypatch.setattr(router, "PAGE_SIZE", 2)
    for body in "abc":
        store_message(conversation_id, owner_client, body)

    page = owner_client.get(f"/conversations/{conversation_id}/messages", params={"since": since}).json()

    assert "".join(message["body"] for message in page["messages"]) == expected_bodies
    assert page["hasMore"] is expected_has_more
