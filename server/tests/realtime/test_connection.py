import json
from datetime import timedelta
from uuid import UUID

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import delete, select

from kinlog.models.accounts import UserSession
from kinlog.rate_limits.service import RateLimit
from kinlog.realtime import connection, router
from kinlog.realtime.events import close_revoked_sockets, publish_frame
from kinlog.realtime.frames import ResyncFrame
from kinlog.realtime.parsing import MAX_FRAME_SIZE_BYTES
from tests.conversations.builders import build_send_frame, list_messages

MALFORMED_FRAMES = {
    "empty": "",
    "invalid_json": "{",
    "array": "[]",
    "deep_nesting": "[" * 100_000,
    "huge_number": "9" * 10_000,
    "no_type": "{}",
    "unknown_type": '{"type": "message.delete"}',
    "object_as_type": '{"type": {}}',
    "surrogate_as_type": '{"type": "\\ud800"}',
    "missing_fields": '{"type": "message.send"}',
    "surrogate_as_id": '{"type": "message.send", "clientMessageId": "\\ud800"}',
}


def receive_closing_error_code(websocket):
    error = websocket.receive_json()
    with pytest.raises(WebSocketDisconnect):
        websocket.receive_json()
    return error["code"]


@pytest.fixture
def revoke_owner_sessions(session_factory, owner_client):
    def delete_session_rows():
        with session_factory.begin() as session:
            session.execute(delete(UserSession).filter_by(user_id=owner_client.user_id))

    return delete_session_rows


@pytest.mark.parametrize(
    ("first_frame", "expected_code"),
    [({"type": "auth", "token": "forged"}, "unauthenticated"), ({"type": "ping"}, "invalid_frame")],
)
def test_socket_closes_unless_its_first_frame_authenticates(anonymous_client, first_frame, expected_code):
    with anonymous_client.websocket_connect("/ws") as websocket:
        websocket.send_json(first_frame)

        assert receive_closing_error_code(websocket) == expected_code


def test_socket_without_an_auth_frame_times_out(anonymous_client, monkeypatch):
    monkeypatch.setattr(router, "AUTH_FRAME_TIMEOUT_SECONDS", 0)

    with anonymous_client.websocket_connect("/ws") as websocket:
        assert receive_closing_error_code(websocket) == "invalid_frame"


@pytest.mark.parametrize("text", MALFORMED_FRAMES.values(), ids=MALFORMED_FRAMES.keys())
def test_malformed_frame_gets_an_error_and_leaves_the_socket_open(owner_socket, text):
    owner_socket.websocket.send_text(text)

    assert [frame["code"] for frame in owner_socket.drain_frames()] == ["invalid_frame"]


def test_binary_frame_gets_an_error(owner_socket):
    owner_socket.websocket.send_bytes(b'{"type": "ping"}')

    assert [frame["code"] for frame in owner_socket.drain_frames()] == ["invalid_frame"]


def test_oversized_frame_stores_nothing(owner_socket, owner_client, conversation_id):
    [error] = owner_socket.exchange_frame(build_send_frame(conversation_id, padding="a" * MAX_FRAME_SIZE_BYTES))

    assert error["code"] == "request_too_large"
    assert list_messages(owner_client, conversation_id) == []


def test_error_frame_repeats_no_content(owner_socket):
    assert "secret" not in json.dumps(owner_socket.exchange_frame({"type": "secret", "body": "secret"}))


def test_frames_above_the_rate_limit_are_rejected(owner_socket, monkeypatch):
    monkeypatch.setattr(connection, "FRAMES_PER_CONNECTION", RateLimit("frames", 1, timedelta(minutes=1)))
    owner_socket.drain_frames()

    owner_socket.send_frame({"type": "ping"})

    assert owner_socket.receive_frame()["code"] == "rate_limited"


def test_pong_reports_the_last_sequence_number(owner_socket, store_message, coparent_client, conversation_id):
    store_message(conversation_id, coparent_client, "Not published")

    owner_socket.send_frame({"type": "ping"})

    assert owner_socket.receive_frame() == {"type": "pong", "lastSequenceNumbers": {conversation_id: 1}}


def test_connecting_sends_nothing_to_the_other_member(coparent_socket, open_socket, owner_client):
    owner_socket = open_socket(owner_client)
    owner_socket.drain_frames()
    owner_socket.websocket.close()

    assert coparent_socket.drain_frames() == []


def test_revocation_event_closes_the_socket_before_later_frames(
    owner_socket, owner_client, coparent_socket, conversation_id, revoke_owner_sessions, runtime
):
    revoke_owner_sessions()

    close_revoked_sockets(runtime.event_bus, UUID(owner_client.user_id))
    coparent_socket.send_message(conversation_id)

    assert receive_closing_error_code(owner_socket.websocket) == "unauthenticated"


def test_revocation_event_leaves_a_valid_socket_open(owner_socket, owner_client, runtime):
    close_revoked_sockets(runtime.event_bus, UUID(owner_client.user_id))

    assert owner_socket.drain_frames() == []


def test_revoked_session_cannot_send(owner_socket, coparent_client, conversation_id, revoke_owner_sessions):
    revoke_owner_sessions()

    owner_socket.send_frame(build_send_frame(conversation_id))

    assert receive_closing_error_code(owner_socket.websocket) == "unauthenticated"
    assert list_messages(coparent_client, conversation_id) == []


def test_idle_socket_of_a_revoked_session_closes(open_socket, owner_client, revoke_owner_sessions, monkeypatch):
    monkeypatch.setattr(connection, "IDLE_AUTHENTICATION_INTERVAL_SECONDS", 0.05)
    socket = open_socket(owner_client)

    revoke_owner_sessions()

    assert receive_closing_error_code(socket.websocket) == "unauthenticated"


@pytest.mark.parametrize(("parameter_name", "expected_counts"), [("only_id", [1, 0]), ("except_id", [0, 1])])
def test_frame_can_be_addressed_by_session(
    open_socket, owner_client, create_signed_in_client, session, runtime, parameter_name, expected_counts
):
    first_session_id = session.scalars(select(UserSession.id)).one()
    sockets = [open_socket(client) for client in (owner_client, create_signed_in_client("owner@example.com"))]

    publish_frame(runtime.event_bus, [UUID(owner_client.user_id)], ResyncFrame(), **{parameter_name: first_session_id})

    assert [len(socket.drain_frames()) for socket in sockets] == expected_counts
