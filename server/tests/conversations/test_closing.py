import pytest

from tests.conversations.builders import build_send_frame, list_messages, upload_conversation_file


def close_conversation(client, conversation_id):
    return client.post(f"/conversations/{conversation_id}/close")


def reopen_conversation(client, conversation_id):
    return client.post(f"/conversations/{conversation_id}/reopen")


def list_system_events(client, conversation_id):
    return [(message["senderName"], message["systemEvent"]) for message in list_messages(client, conversation_id)]


def test_closing_and_reopening_are_both_recorded(owner_client, coparent_client, conversation_id):
    close_conversation(owner_client, conversation_id)
    reopen_conversation(owner_client, conversation_id)

    assert list_system_events(coparent_client, conversation_id) == [
        ("Maya Reyes", "closed"),
        ("Maya Reyes", "reopened"),
    ]


def test_repeated_close_is_recorded_once(owner_client, conversation_id):
    close_conversation(owner_client, conversation_id)
    close_conversation(owner_client, conversation_id)

    assert list_system_events(owner_client, conversation_id) == [("Maya Reyes", "closed")]


def test_close_is_published(owner_client, coparent_socket, conversation_id):
    close_conversation(owner_client, conversation_id)

    assert [frame["message"]["systemEvent"] for frame in coparent_socket.drain_frames()] == ["closed"]


@pytest.mark.parametrize("socket_fixture", ["owner_socket", "coparent_socket"])
def test_closed_conversation_rejects_messages(owner_client, conversation_id, request, socket_fixture):
    close_conversation(owner_client, conversation_id)

    [error] = request.getfixturevalue(socket_fixture).exchange_frame(build_send_frame(conversation_id))

    assert error["code"] == "conversation_closed"


def test_closed_conversation_rejects_uploads(owner_client, conversation_id):
    close_conversation(owner_client, conversation_id)

    assert upload_conversation_file(owner_client, conversation_id).json()["code"] == "conversation_closed"


def test_resend_after_a_close_is_acknowledged(owner_socket, coparent_client, conversation_id):
    frame = build_send_frame(conversation_id)
    [acknowledgement] = owner_socket.exchange_frame(frame)
    close_conversation(coparent_client, conversation_id)

    assert owner_socket.exchange_frame(frame)[-1] == acknowledgement


def test_other_member_cannot_reopen(owner_client, coparent_client, conversation_id):
    close_conversation(owner_client, conversation_id)

    assert reopen_conversation(coparent_client, conversation_id).json()["code"] == "closed_by_other_member"


def test_reopening_does_not_undo_the_other_members_close(owner_client, coparent_client, conversation_id):
    close_conversation(coparent_client, conversation_id)
    close_conversation(owner_client, conversation_id)

    assert reopen_conversation(coparent_client, conversation_id).json()["closedByIds"] == [owner_client.user_id]


def test_closed_conversation_does_not_count_towards_the_limit(owner_client, conversation_id, start_other_conversations):
    close_conversation(owner_client, conversation_id)

    start_other_conversations(owner_client, 3)

    assert len(owner_client.get("/conversations").json()) == 4


def test_reopening_cannot_exceed_the_limit(owner_client, conversation_id, start_other_conversations):
    close_conversation(owner_client, conversation_id)
    start_other_conversations(owner_client, 3)

    assert reopen_conversation(owner_client, conversation_id).json()["code"] == "conversation_limit"


def test_each_change_of_the_call_setting_is_recorded(owner_client, conversation_id):
    for calls_enabled in (False, False, True):
        owner_client.put(f"/conversations/{conversation_id}/calls", json={"callsEnabled": calls_enabled})

    assert [event for _, event in list_system_events(owner_client, conversation_id)] == [
        "calls_disabled",
        "calls_enabled",
    ]
