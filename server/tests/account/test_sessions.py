import pytest
from starlette.websockets import WebSocketDisconnect


def revoke_other_session(client):
    session_id = next(entry["id"] for entry in client.get("/account/sessions").json() if not entry["isCurrent"])
    client.delete(f"/account/sessions/{session_id}").raise_for_status()


def list_notices(client):
    return client.get("/account/notices").raise_for_status().json()


def test_sessions_are_listed_newest_first_with_the_current_one_marked(owner_client, second_device_client):
    sessions = owner_client.get("/account/sessions").json()

    assert [entry["isCurrent"] for entry in sessions] == [False, True]


def test_revoked_session_is_rejected(owner_client, second_device_client):
    revoke_other_session(owner_client)

    assert second_device_client.get("/me").json()["code"] == "unauthenticated"


def test_revocation_closes_the_socket_of_that_session(owner_client, second_device_client, open_socket):
    socket = open_socket(second_device_client)

    revoke_other_session(owner_client)

    assert socket.receive_frame()["code"] == "unauthenticated"
    with pytest.raises(WebSocketDisconnect):
        socket.receive_frame()


def test_revocation_keeps_other_sockets_open(owner_client, second_device_client, open_socket):
    socket = open_socket(owner_client)

    revoke_other_session(owner_client)

    assert socket.drain_frames() == []


def test_sign_out_closes_the_socket(owner_client, open_socket):
    socket = open_socket(owner_client)

    owner_client.post("/auth/sign-out")

    assert socket.receive_frame()["code"] == "unauthenticated"


def test_new_sign_in_is_published_to_connected_devices(owner_client, open_socket, create_signed_in_client):
    socket = open_socket(owner_client)

    create_signed_in_client("owner@example.com")

    assert socket.drain_frames() == [{"type": "session.new"}]


def test_new_sign_in_creates_a_notice_only_for_other_devices(owner_client, second_device_client):
    assert [notice["kind"] for notice in list_notices(owner_client)] == ["new_sign_in"]
    assert list_notices(second_device_client) == []


def test_notice_outlives_the_session_that_caused_it(owner_client, second_device_client):
    second_device_client.post("/auth/sign-out")

    assert len(list_notices(owner_client)) == 1


def test_new_session_cannot_dismiss_the_notice_about_itself(owner_client, second_device_client):
    second_device_client.delete(f"/account/notices/{list_notices(owner_client)[0]['id']}")

    assert len(list_notices(owner_client)) == 1


def test_dismissed_notice_is_not_listed_again(owner_client, second_device_client):
    owner_client.delete(f"/account/notices/{list_notices(owner_client)[0]['id']}")

    assert list_notices(owner_client) == []
