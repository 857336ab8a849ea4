"""Walks every socket frame as an anonymous caller, a non-member and the co-parent."""

import json
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.conversations.builders import build_read_frame, build_send_frame, start_conversation

# These concern only the connection that sends or receives them, and name no record.
CONNECTION_FRAME_TYPES = {"auth", "auth.ok", "ping", "pong", "resync", "error"}


def build_exchange(conversation_id):
    """Return (sender, frame) pairs for a message and a call that use every client frame type."""
    call = {"callId": str(uuid4())}
    description = {"type": "offer", "sdp": "v=0\r\n"}
    return [
        ("owner", build_send_frame(conversation_id)),
        ("peer", build_read_frame(conversation_id, 1)),
        ("owner", {"type": "call.invite", **call, "conversationId": conversation_id, "mode": "voice"}),
        ("peer", {"type": "call.ringing", **call}),
        ("peer", {"type": "call.accept", **call}),
        ("owner", {"type": "call.signal", **call, "description": description}),
        ("owner", {"type": "call.media", **call, "isMuted": True, "isCameraOn": False}),
        ("peer", {"type": "call.resume", **call}),
        ("owner", {"type": "call.end", **call}),
    ]


def list_frame_types(api, union_name):
    schemas = api.openapi()["components"]["schemas"]
    frame_schemas = [schemas[member["$ref"].rpartition("/")[2]] for member in schemas[union_name]["anyOf"]]
    return {schema["properties"]["type"]["const"] for schema in frame_schemas} - CONNECTION_FRAME_TYPES


def run_exchange(conversation_id, sockets):
    """Return the frames that `sockets` receive."""
    frames = []
    for sender, frame in build_exchange(conversation_id):
        frames += sockets[sender].exchange_frame(frame)
    return frames + [frame for socket in sockets.values() for frame in socket.drain_frames()]


@pytest.fixture(params=["non_member", "coparent"])
def caller_socket(request, open_socket, conversation_id):
    return open_socket(request.getfixturevalue(f"{request.param}_client"))


@pytest.fixture
def member_sockets(owner_socket, third_user_client, open_socket):
    return {
        "owner": owner_socket,
        "peer": open_socket(third_user_client),
        "second_peer_device": open_socket(third_user_client),
    }


def test_every_client_frame_has_a_case(api):
    assert {frame["type"] for _, frame in build_exchange(str(uuid4()))} == list_frame_types(api, "ClientFrame")


def test_every_frame_closes_an_anonymous_socket(anonymous_client, conversation_id):
    for _, frame in build_exchange(conversation_id):
        with anonymous_client.websocket_connect("/ws") as websocket:
            websocket.send_json(frame)

            assert websocket.receive_json()["type"] == "error"
            with pytest.raises(WebSocketDisconnect):
                websocket.receive_json()


def test_every_frame_for_another_conversation_is_rejected(
    caller_socket, member_sockets, owner_client, third_user_client
):
    exchange = build_exchange(start_conversation(owner_client, third_user_client))

    error_codes = {}
    for sender, frame in exchange:
        error_codes[frame["type"]] = [reply.get("code") for reply in caller_socket.exchange_frame(frame)]
        member_sockets[sender].exchange_frame(frame)

    assert error_codes == {frame["type"]: ["not_found"] for _, frame in exchange}


def test_every_server_frame_reaches_only_its_members(
    api, caller_socket, member_sockets, owner_client, third_user_client, create_signed_in_client
):
    create_signed_in_client("owner@example.com")
    member_frames = run_exchange(start_conversation(owner_client, third_user_client), member_sockets)

    assert {frame["type"] for frame in member_frames} == list_frame_types(api, "ServerFrame")
    assert caller_socket.drain_frames() == []


def test_pong_names_no_other_conversation(caller_socket, owner_client, third_user_client):
    private_conversation_id = start_conversation(owner_client, third_user_client)

    caller_socket.send_frame({"type": "ping"})

    assert private_conversation_id not in caller_socket.receive_frame()["lastSequenceNumbers"]


def test_no_frame_of_the_shared_conversation_holds_the_new_email(
    owner_socket, coparent_socket, conversation_id, changed_email
):
    frames = run_exchange(conversation_id, {"owner": owner_socket, "peer": coparent_socket})

    assert "Pickup is at 5" in json.dumps(frames)
    assert changed_email not in json.dumps(frames)
