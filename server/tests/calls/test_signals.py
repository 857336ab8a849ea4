import json

import pytest

from dev.ice_policy import DirectConnectionPolicy
from tests.calls.builders import list_error_codes, place_call, send_call_frame

DEVICE_ADDRESS = "203.0.113.5"
RELAY_ADDRESS = "198.51.100.7"
HOST_CANDIDATE = f"candidate:1 1 udp 2122260223 {DEVICE_ADDRESS} 61234 typ host"
RELAY_CANDIDATE = f"candidate:2 1 udp 41885439 {RELAY_ADDRESS} 50000 typ relay raddr {DEVICE_ADDRESS} rport 61234"
OFFER = {"type": "offer", "sdp": "v=0\r\n"}


def build_candidate(candidate, **fields):
    return {"candidate": candidate, "sdpMid": "0", "sdpMLineIndex": 0, **fields}


@pytest.mark.parametrize(
    ("frame_name", "fields"),
    [
        ("signal", {"description": OFFER}),
        ("signal", {"candidate": build_candidate("")}),
        ("media", {"isMuted": True, "isCameraOn": False}),
    ],
)
def test_frame_without_an_address_is_relayed_unchanged(
    owner_socket, coparent_socket, active_call_id, frame_name, fields
):
    send_call_frame(coparent_socket, frame_name, active_call_id, **fields)

    assert owner_socket.drain_frames() == [{"type": f"call.{frame_name}", "callId": active_call_id, **fields}]


def test_host_candidate_is_dropped(owner_socket, coparent_socket, active_call_id):
    send_call_frame(owner_socket, "signal", active_call_id, candidate=build_candidate(HOST_CANDIDATE))

    assert coparent_socket.drain_frames() == []


@pytest.mark.parametrize(
    "fields",
    [
        {"candidate": build_candidate(RELAY_CANDIDATE, relatedAddress=DEVICE_ADDRESS)},
        {
            "description": {
                "type": "offer",
                "sdp": f"c=IN IP4 {DEVICE_ADDRESS}\r\na={HOST_CANDIDATE}\r\na={RELAY_CANDIDATE}",
            }
        },
    ],
)
def test_peer_learns_only_the_relay_address(owner_socket, coparent_socket, active_call_id, fields):
    send_call_frame(owner_socket, "signal", active_call_id, **fields)

    received_json = json.dumps(coparent_socket.drain_frames())
    assert RELAY_ADDRESS in received_json
    assert DEVICE_ADDRESS not in received_json


def test_direct_policy_relays_host_candidates(
    set_ice_policy, open_socket, owner_client, coparent_client, conversation_id
):
    set_ice_policy(DirectConnectionPolicy())
    caller_socket, callee_socket = open_socket(owner_client), open_socket(coparent_client)
    call_id = place_call(caller_socket, conversation_id)
    send_call_frame(callee_socket, "accept", call_id)

    send_call_frame(caller_socket, "signal", call_id, candidate=build_candidate(HOST_CANDIDATE))

    assert callee_socket.drain_frames()[0]["candidate"] == build_candidate(HOST_CANDIDATE)


def test_signal_before_accept_is_rejected(owner_socket, coparent_socket, ringing_call_id):
    frames = send_call_frame(owner_socket, "signal", ringing_call_id, description=OFFER)

    assert list_error_codes(frames) == ["call_state_conflict"]
    assert coparent_socket.drain_frames() == []


def test_signal_after_the_end_is_dropped(owner_socket, coparent_socket, active_call_id):
    send_call_frame(coparent_socket, "end", active_call_id)

    send_call_frame(owner_socket, "signal", active_call_id, description=OFFER)

    assert coparent_socket.drain_frames() == []


def test_signal_does_not_reach_the_other_device(owner_socket, active_call_id, second_coparent_socket):
    send_call_frame(owner_socket, "signal", active_call_id, description=OFFER)

    assert second_coparent_socket.drain_frames() == []


def test_other_device_cannot_signal(active_call_id, second_coparent_socket):
    frames = send_call_frame(second_coparent_socket, "signal", active_call_id, description=OFFER)

    assert list_error_codes(frames) == ["call_state_conflict"]


@pytest.mark.parametrize("frame_name", ["ringing", "accept", "resume", "end", "signal", "media"])
def test_call_does_not_exist_for_a_non_member(owner_socket, non_member_socket, active_call_id, frame_name):
    frames = send_call_frame(
        non_member_socket, frame_name, active_call_id, description=OFFER, isMuted=True, isCameraOn=True
    )

    assert list_error_codes(frames) == ["not_found"]
    assert owner_socket.drain_frames() == []
