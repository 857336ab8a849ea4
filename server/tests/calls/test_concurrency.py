from kinlog.calls.outcomes import RING_TIMEOUT
from kinlog.calls.service import list_live_calls
from kinlog.calls.tasks import end_expired_calls
from tests.calls.builders import (
    build_invite_frame,
    list_end_reasons,
    list_error_codes,
    list_types,
    place_call,
    send_call_frame,
)


def exchange_concurrently(*requests):
    """Send each (socket, frame) without waiting, and return the frames that all of the sockets received."""
    for socket, frame in requests:
        socket.send_frame(frame)
    return [frame for socket, _ in requests for frame in socket.drain_frames()]


def test_simultaneous_invites_create_one_call(session, owner_socket, coparent_socket, conversation_id):
    frames = exchange_concurrently(
        (owner_socket, build_invite_frame(conversation_id)), (coparent_socket, build_invite_frame(conversation_id))
    )

    assert list_error_codes(frames) == ["call_in_progress"]
    assert len(list_live_calls(session)) == 1


def test_simultaneous_end_frames_write_one_call_log(
    owner_client, owner_socket, coparent_socket, conversation_id, active_call_id
):
    end_frame = {"type": "call.end", "callId": active_call_id}

    exchange_concurrently((owner_socket, end_frame), (coparent_socket, end_frame))

    assert list_end_reasons(owner_client, conversation_id) == ["completed"]


def test_both_devices_of_the_callee_ring(owner_socket, coparent_socket, second_coparent_socket, conversation_id):
    place_call(owner_socket, conversation_id)

    assert list_types(coparent_socket.drain_frames()) == ["call.invite"]
    assert list_types(second_coparent_socket.drain_frames()) == ["call.invite"]


def test_accept_dismisses_the_other_device(second_coparent_socket, active_call_id):
    assert list_types(second_coparent_socket.drain_frames()) == ["call.invite", "call.dismiss"]


def test_one_of_two_simultaneous_accepts_succeeds(coparent_socket, second_coparent_socket, ringing_call_id):
    accept_frame = {"type": "call.accept", "callId": ringing_call_id}

    frames = exchange_concurrently((coparent_socket, accept_frame), (second_coparent_socket, accept_frame))

    assert list_types(frames).count("call.accept") == 1
    assert list_error_codes(frames) == ["call_state_conflict"]


def test_late_decline_on_the_other_device_does_not_end_the_call(second_coparent_socket, active_call_id):
    assert list_error_codes(send_call_frame(second_coparent_socket, "end", active_call_id)) == ["call_state_conflict"]


def test_user_in_a_call_cannot_place_another(second_coparent_socket, other_conversation_id, active_call_id):
    frames = second_coparent_socket.exchange_frame(build_invite_frame(other_conversation_id))

    assert list_error_codes(frames) == ["call_in_progress"]


def test_user_cannot_accept_two_calls(
    coparent_socket, second_coparent_socket, other_conversation_id, non_member_socket, ringing_call_id
):
    other_call_id = place_call(non_member_socket, other_conversation_id)

    frames = exchange_concurrently(
        (coparent_socket, {"type": "call.accept", "callId": ringing_call_id}),
        (second_coparent_socket, {"type": "call.accept", "callId": other_call_id}),
    )

    assert list_error_codes(frames) == ["call_in_progress"]


def test_busy_callee_does_not_ring(coparent_socket, other_conversation_id, non_member_socket, active_call_id):
    place_call(non_member_socket, other_conversation_id)

    assert coparent_socket.drain_frames() == []


def test_busy_callee_is_logged_as_unreachable(
    runtime, other_conversation_id, non_member_client, non_member_socket, active_call_id, advance_connected_time
):
    place_call(non_member_socket, other_conversation_id)
    advance_connected_time(RING_TIMEOUT)

    end_expired_calls(runtime)

    assert list_end_reasons(non_member_client, other_conversation_id) == ["unreachable"]
