from dataclasses import replace
from datetime import UTC, datetime

import pytest
from sqlalchemy import update

from kinlog.core.clock import Clock
from kinlog.models.calls import Call
from kinlog.realtime import connection
from tests.calls.builders import place_call, send_call_frame
from tests.conversations.builders import start_conversation


@pytest.fixture(autouse=True)
def freeze_clock(monkeypatch):
    """Only `advance_time` changes the time, so that logged durations are exact."""
    start_time = datetime.now(UTC)
    monkeypatch.setattr(Clock, "get_current_time", lambda _clock: start_time)


@pytest.fixture
def tick_seconds():
    """Disables the sockets' call ticks, except in the modules that override it."""
    return 3600


@pytest.fixture(autouse=True)
def set_tick_interval(monkeypatch, tick_seconds):
    monkeypatch.setattr(connection, "CALL_TICK_SECONDS", tick_seconds)


@pytest.fixture
def advance_connected_time(runtime):
    """Return a function that advances the clock as if both devices kept their sockets."""

    def advance_time(duration):
        with runtime.session_factory.begin() as session:
            session.execute(
                update(Call).values(
                    caller_seen_at=Call.caller_seen_at + duration, callee_seen_at=Call.callee_seen_at + duration
                )
            )
        runtime.clock.advance_time(duration)

    return advance_time


@pytest.fixture
def set_ice_policy(api, runtime, conversation_id):
    """Return a function that replaces the ICE policy of the sockets that are opened afterwards."""

    def replace_policy(ice_policy):
        api.state.runtime = replace(runtime, ice_policy=ice_policy)

    return replace_policy


@pytest.fixture
def ringing_call_id(owner_socket, coparent_socket, conversation_id):
    """A call from the owner to the co-parent."""
    call_id = place_call(owner_socket, conversation_id)
    send_call_frame(coparent_socket, "ringing", call_id)
    return call_id


@pytest.fixture
def active_call_id(owner_socket, coparent_socket, ringing_call_id):
    send_call_frame(coparent_socket, "accept", ringing_call_id)
    owner_socket.drain_frames()
    return ringing_call_id


@pytest.fixture
def second_coparent_socket(create_signed_in_client, open_socket, coparent_socket):
    socket = open_socket(create_signed_in_client("coparent@example.com"))
    socket.drain_frames()
    coparent_socket.drain_frames()
    return socket


@pytest.fixture
def other_conversation_id(coparent_client, non_member_client, coparent_socket):
    """The co-parent's conversation with a third user."""
    other_conversation_id = start_conversation(non_member_client, coparent_client)
    coparent_socket.drain_frames()
    return other_conversation_id


@pytest.fixture
def non_member_socket(open_socket, non_member_client):
    return open_socket(non_member_client)
