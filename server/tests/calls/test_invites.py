import pytest

from kinlog.adapters.ice_policy import RelayOnlyPolicy
from tests.calls.builders import build_invite_frame, list_error_codes, place_call, send_call_frame


def disable_calls(client, conversation_id):
    client.put(f"/conversations/{conversation_id}/calls", json={"callsEnabled": False}).raise_for_status()


def test_caller_gets_no_sign_that_the_callee_rings(owner_socket, coparent_socket, conversation_id):
    invite_frame = build_invite_frame(conversation_id)

    frames = owner_socket.exchange_frame(invite_frame)
    send_call_frame(coparent_socket, "ringing", invite_frame["callId"])

    assert frames + owner_socket.drain_frames() == []


def test_caller_gets_no_sign_that_the_callee_is_offline(owner_socket, conversation_id):
    assert owner_socket.exchange_frame(build_invite_frame(conversation_id)) == []


def test_caller_gets_no_sign_that_the_callee_is_busy(other_conversation_id, non_member_socket, active_call_id):
    assert non_member_socket.exchange_frame(build_invite_frame(other_conversation_id)) == []


def test_calls_are_unavailable_without_turn(set_ice_policy, settings, open_socket, owner_client, conversation_id):
    set_ice_policy(RelayOnlyPolicy(settings.model_copy(update={"turn_url": None})))

    frames = open_socket(owner_client).exchange_frame(build_invite_frame(conversation_id))

    assert list_error_codes(frames) == ["calls_unavailable"]


@pytest.mark.parametrize("client_fixture", ["owner_client", "coparent_client"])
def test_either_member_can_disable_calls(request, owner_socket, conversation_id, client_fixture):
    disable_calls(request.getfixturevalue(client_fixture), conversation_id)

    assert list_error_codes(owner_socket.exchange_frame(build_invite_frame(conversation_id))) == ["calls_disabled"]


def test_closed_conversation_rejects_an_invite(coparent_client, owner_socket, conversation_id):
    coparent_client.post(f"/conversations/{conversation_id}/close").raise_for_status()

    assert list_error_codes(owner_socket.exchange_frame(build_invite_frame(conversation_id))) == ["conversation_closed"]


def test_non_member_cannot_invite(non_member_socket, conversation_id):
    assert list_error_codes(non_member_socket.exchange_frame(build_invite_frame(conversation_id))) == ["not_found"]


def test_call_id_cannot_be_reused(owner_socket, conversation_id, ringing_call_id):
    send_call_frame(owner_socket, "end", ringing_call_id)

    frames = owner_socket.exchange_frame(build_invite_frame(conversation_id, callId=ringing_call_id))

    assert list_error_codes(frames) == ["call_in_progress"]


def test_seventh_attempt_is_rate_limited(owner_socket, conversation_id):
    for _ in range(6):
        send_call_frame(owner_socket, "end", place_call(owner_socket, conversation_id))

    assert list_error_codes(owner_socket.exchange_frame(build_invite_frame(conversation_id))) == ["rate_limited"]
