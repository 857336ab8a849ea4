from datetime import timedelta

import pytest

from dev.processes import wait_until
from kinlog.calls.outcomes import RING_TIMEOUT, SOCKET_TIMEOUT
from kinlog.calls.tasks import end_expired_calls
from tests.calls.builders import list_call_logs, list_end_reasons, list_types, load_call, place_call, send_call_frame

enable_ticks = pytest.mark.parametrize("tick_seconds", [0.02])


def test_caller_disconnect_ends_a_ringing_call(owner_client, owner_socket, conversation_id, ringing_call_id):
    owner_socket.websocket.close()

    wait_until(lambda: list_end_reasons(owner_client, conversation_id))

    assert list_end_reasons(owner_client, conversation_id) == ["connection_failed"]


def test_callee_who_connects_during_the_ringing_gets_the_invite(
    open_socket, coparent_client, owner_socket, conversation_id
):
    place_call(owner_socket, conversation_id)

    assert list_types(open_socket(coparent_client).drain_frames()) == ["call.invite"]


@enable_ticks
def test_caller_disconnect_ends_an_active_call_once(
    runtime, owner_client, owner_socket, conversation_id, active_call_id
):
    owner_socket.websocket.__exit__(None, None, None)
    runtime.clock.advance_time(SOCKET_TIMEOUT)

    wait_until(lambda: list_end_reasons(owner_client, conversation_id))
    end_expired_calls(runtime)

    assert list_end_reasons(owner_client, conversation_id) == ["connection_lost"]


@enable_ticks
def test_open_sockets_keep_a_call_active_without_sending_frames(runtime, active_call_id):
    for _ in range(4):
        runtime.clock.advance_time(SOCKET_TIMEOUT / 2)
        wait_until(lambda: load_call(runtime, active_call_id).earliest_seen_at == runtime.clock.get_current_time())

    assert load_call(runtime, active_call_id).state == "active"


@enable_ticks
def test_ring_timeout_needs_no_worker(owner_client, conversation_id, ringing_call_id, runtime):
    for _ in range(2):
        wait_until(lambda: load_call(runtime, ringing_call_id).caller_seen_at == runtime.clock.get_current_time())
        runtime.clock.advance_time(RING_TIMEOUT / 2)

    wait_until(lambda: list_end_reasons(owner_client, conversation_id))

    assert list_end_reasons(owner_client, conversation_id) == ["not_answered"]


@enable_ticks
def test_closing_the_conversation_ends_its_call(coparent_client, conversation_id, active_call_id):
    coparent_client.post(f"/conversations/{conversation_id}/close").raise_for_status()

    wait_until(lambda: list_end_reasons(coparent_client, conversation_id))

    assert list_end_reasons(coparent_client, conversation_id) == ["completed"]


def test_call_continues_when_both_devices_resume_on_new_sockets(
    runtime, open_socket, owner_client, coparent_client, owner_socket, coparent_socket, active_call_id
):
    owner_socket.websocket.close()
    coparent_socket.websocket.close()
    runtime.clock.advance_time(SOCKET_TIMEOUT / 2)

    for client in (owner_client, coparent_client):
        send_call_frame(open_socket(client), "resume", active_call_id)
    runtime.clock.advance_time(SOCKET_TIMEOUT / 2)
    end_expired_calls(runtime)

    assert load_call(runtime, active_call_id).state == "active"


def test_resume_reports_an_end_that_the_device_missed(open_socket, owner_client, coparent_socket, active_call_id):
    send_call_frame(coparent_socket, "end", active_call_id)

    frames = send_call_frame(open_socket(owner_client), "resume", active_call_id)

    assert frames == [{"type": "call.end", "callId": active_call_id, "endReason": "completed"}]


def test_resume_issues_new_credentials(owner_socket, active_call_id, advance_connected_time):
    [first_frame] = send_call_frame(owner_socket, "resume", active_call_id)
    advance_connected_time(timedelta(minutes=20))

    [second_frame] = send_call_frame(owner_socket, "resume", active_call_id)

    assert second_frame["iceConfiguration"] != first_frame["iceConfiguration"]


def test_resume_sends_the_credentials_to_the_peer(owner_socket, coparent_socket, active_call_id):
    [accept_frame] = send_call_frame(owner_socket, "resume", active_call_id)

    assert coparent_socket.drain_frames() == [accept_frame]


def test_server_outage_is_not_part_of_the_duration(
    runtime, owner_client, conversation_id, active_call_id, advance_connected_time
):
    advance_connected_time(timedelta(minutes=3))
    runtime.clock.advance_time(timedelta(hours=1))

    end_expired_calls(runtime)

    [call_log] = list_call_logs(owner_client, conversation_id)
    assert (call_log["callEndReason"], call_log["callDurationSeconds"]) == ("connection_lost", 180)


def test_server_outage_while_ringing_is_not_logged_as_unanswered(
    runtime, owner_client, conversation_id, ringing_call_id
):
    runtime.clock.advance_time(timedelta(hours=1))

    end_expired_calls(runtime)

    assert list_end_reasons(owner_client, conversation_id) == ["connection_failed"]


def test_expired_call_does_not_block_a_new_one(runtime, owner_socket, conversation_id, active_call_id):
    runtime.clock.advance_time(SOCKET_TIMEOUT)

    call_id = place_call(owner_socket, conversation_id)

    assert load_call(runtime, call_id).state == "ringing"
