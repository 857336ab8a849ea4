from datetime import timedelta

import pytest

from kinlog.calls.outcomes import DELIVERY_TIMEOUT, RING_TIMEOUT
from kinlog.calls.tasks import end_expired_calls
from tests.calls.builders import (
    list_call_logs,
    list_end_reasons,
    list_error_codes,
    list_types,
    load_call,
    place_call,
    send_call_frame,
)


@pytest.fixture
def get_outcome(runtime, owner_client, conversation_id):
    return lambda call_id: (load_call(runtime, call_id).state, list_end_reasons(owner_client, conversation_id))


def test_invite_reaches_the_callee(owner_socket, coparent_socket, conversation_id):
    call_id = place_call(owner_socket, conversation_id, mode="video")

    assert coparent_socket.drain_frames() == [
        {
            "type": "call.invite",
            "callId": call_id,
            "conversationId": conversation_id,
            "mode": "video",
            "callerName": "Maya Reyes",
        }
    ]


def test_new_call_is_ringing(ringing_call_id, get_outcome):
    assert get_outcome(ringing_call_id) == ("ringing", [])


def test_accepted_call_is_active(active_call_id, get_outcome):
    assert get_outcome(active_call_id) == ("active", [])


def test_accept_gives_both_parties_a_relay_only_configuration(owner_socket, coparent_socket, ringing_call_id):
    [callee_frame] = send_call_frame(coparent_socket, "accept", ringing_call_id)

    assert callee_frame["iceConfiguration"]["iceTransportPolicy"] == "relay"
    assert owner_socket.drain_frames() == [callee_frame]


def test_caller_cannot_accept(owner_socket, ringing_call_id):
    assert list_error_codes(send_call_frame(owner_socket, "accept", ringing_call_id)) == ["call_state_conflict"]


@pytest.mark.parametrize(
    ("call_fixture", "socket_fixture", "failure", "expected_state", "expected_reason"),
    [
        ("ringing_call_id", "owner_socket", None, "missed", "cancelled"),
        ("ringing_call_id", "coparent_socket", None, "missed", "declined"),
        ("ringing_call_id", "coparent_socket", "connection_failed", "failed", "connection_failed"),
        ("ringing_call_id", "owner_socket", "connection_lost", "failed", "connection_failed"),
        ("active_call_id", "owner_socket", None, "ended", "completed"),
        ("active_call_id", "coparent_socket", None, "ended", "completed"),
        ("active_call_id", "owner_socket", "connection_failed", "failed", "connection_failed"),
        ("active_call_id", "coparent_socket", "connection_lost", "failed", "connection_lost"),
    ],
)
def test_end_frame_sets_the_outcome(
    request, get_outcome, call_fixture, socket_fixture, failure, expected_state, expected_reason
):
    call_id = request.getfixturevalue(call_fixture)

    send_call_frame(request.getfixturevalue(socket_fixture), "end", call_id, failure=failure)

    assert get_outcome(call_id) == (expected_state, [expected_reason])


def test_end_reaches_the_peer_with_the_call_log(owner_socket, coparent_socket, active_call_id):
    send_call_frame(owner_socket, "end", active_call_id)

    assert list_types(coparent_socket.drain_frames()) == ["call.end", "message.new"]


def test_call_log_has_caller_mode_and_duration(
    owner_client, owner_socket, coparent_socket, conversation_id, advance_connected_time
):
    call_id = place_call(owner_socket, conversation_id, mode="video")
    advance_connected_time(timedelta(seconds=20))
    send_call_frame(coparent_socket, "accept", call_id)
    advance_connected_time(timedelta(minutes=12))

    send_call_frame(coparent_socket, "end", call_id)

    [call_log] = list_call_logs(owner_client, conversation_id)
    assert (call_log["senderId"], call_log["callMode"], call_log["callDurationSeconds"]) == (
        owner_client.user_id,
        "video",
        720,
    )


def test_caller_cannot_report_a_decline(owner_socket, ringing_call_id):
    frames = send_call_frame(owner_socket, "end", ringing_call_id, failure="declined")

    assert list_error_codes(frames) == ["invalid_frame"]


def test_late_failure_report_keeps_the_duration(
    owner_client, owner_socket, conversation_id, active_call_id, advance_connected_time
):
    advance_connected_time(timedelta(minutes=5))

    send_call_frame(owner_socket, "end", active_call_id, failure="connection_failed")

    assert list_call_logs(owner_client, conversation_id)[0]["callDurationSeconds"] == 300


def test_call_that_rang_times_out_as_not_answered(runtime, ringing_call_id, advance_connected_time, get_outcome):
    advance_connected_time(RING_TIMEOUT)

    end_expired_calls(runtime)

    assert get_outcome(ringing_call_id) == ("missed", ["not_answered"])


def test_call_that_never_rang_times_out_as_unreachable(
    runtime, owner_socket, conversation_id, advance_connected_time, get_outcome
):
    call_id = place_call(owner_socket, conversation_id)
    advance_connected_time(RING_TIMEOUT)

    end_expired_calls(runtime)

    assert get_outcome(call_id) == ("missed", ["unreachable"])


def test_call_that_never_rang_is_unreachable_when_the_caller_ends_it(
    owner_socket, conversation_id, advance_connected_time, get_outcome
):
    call_id = place_call(owner_socket, conversation_id)
    advance_connected_time(DELIVERY_TIMEOUT)

    send_call_frame(owner_socket, "end", call_id)

    assert get_outcome(call_id) == ("missed", ["unreachable"])


def test_caller_cannot_report_that_the_callee_rang(runtime, owner_socket, conversation_id):
    call_id = place_call(owner_socket, conversation_id)

    send_call_frame(owner_socket, "ringing", call_id)

    assert not load_call(runtime, call_id).has_rung


def test_accept_after_the_ring_timeout_ends_the_call(
    coparent_socket, ringing_call_id, advance_connected_time, get_outcome
):
    advance_connected_time(RING_TIMEOUT)

    send_call_frame(coparent_socket, "accept", ringing_call_id)

    assert get_outcome(ringing_call_id) == ("missed", ["not_answered"])


@pytest.mark.parametrize("frame_name", ["ringing", "accept", "resume", "end"])
def test_ended_call_does_not_change(owner_socket, coparent_socket, ringing_call_id, get_outcome, frame_name):
    send_call_frame(owner_socket, "end", ringing_call_id)

    send_call_frame(coparent_socket, frame_name, ringing_call_id)

    assert get_outcome(ringing_call_id) == ("missed", ["cancelled"])


def test_unreachable_callee_gets_a_content_free_email(
    runtime, owner_socket, conversation_id, advance_connected_time, run_pending_jobs
):
    place_call(owner_socket, conversation_id)
    advance_connected_time(RING_TIMEOUT)
    end_expired_calls(runtime)

    run_pending_jobs()

    assert runtime.mailer.list_emails("coparent@example.com")[-1].subject == "Something new in Kinlog"
