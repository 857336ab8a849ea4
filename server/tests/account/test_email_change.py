import re
from datetime import timedelta

import pytest

from tests.conversations.builders import create_invite
from tests.sync.builders import create_incident, pull_records

OLD_EMAIL = "owner@example.com"
NEW_EMAIL = "private@example.com"


def request_change_code(client, email=NEW_EMAIL):
    return client.post("/account/email/request-code", json={"email": email})


def confirm_change(client, code, email=NEW_EMAIL):
    return client.put("/account/email", json={"email": email, "code": code})


@pytest.fixture
def code(owner_client, read_emailed_code):
    request_change_code(owner_client).raise_for_status()
    return read_emailed_code(NEW_EMAIL)


def test_new_address_opens_the_same_account(owner_client, code, create_signed_in_client):
    confirm_change(owner_client, code)

    assert create_signed_in_client(NEW_EMAIL).user_id == owner_client.user_id


def test_old_address_opens_a_new_empty_account(owner_client, code, create_signed_in_client):
    create_incident(owner_client)
    confirm_change(owner_client, code)

    old_address_client = create_signed_in_client(OLD_EMAIL)

    assert old_address_client.user_id != owner_client.user_id
    assert pull_records(old_address_client, "incident") == []


def test_incorrect_code_keeps_the_old_address(owner_client, code):
    response = confirm_change(owner_client, "incorrect")

    assert response.json()["code"] == "code_invalid"
    assert owner_client.get("/me").json()["email"] == OLD_EMAIL


def test_code_is_valid_only_for_the_account_that_requested_it(code, non_member_client):
    assert confirm_change(non_member_client, code).json()["code"] == "code_invalid"


def test_change_revokes_only_the_other_sessions(owner_client, second_device_client, code):
    confirm_change(owner_client, code)

    assert owner_client.get("/me").status_code == 200
    assert second_device_client.get("/me").status_code == 401


def test_change_closes_the_sockets_of_other_sessions(owner_client, second_device_client, code, open_socket):
    socket = open_socket(second_device_client)

    confirm_change(owner_client, code)

    assert socket.receive_frame()["code"] == "unauthenticated"


def test_change_revokes_a_sign_in_code_in_the_old_inbox(owner_client, code, anonymous_client, read_emailed_code):
    anonymous_client.post("/auth/request-code", json={"email": OLD_EMAIL})
    confirm_change(owner_client, code)

    response = anonymous_client.post("/auth/verify", json={"email": OLD_EMAIL, "code": read_emailed_code(OLD_EMAIL)})

    assert response.json()["code"] == "code_invalid"


def test_change_revokes_a_code_for_another_new_address(owner_client, code, read_emailed_code):
    request_change_code(owner_client, "other@example.com")
    confirm_change(owner_client, code)

    response = confirm_change(owner_client, read_emailed_code("other@example.com"), "other@example.com")

    assert response.json()["code"] == "code_invalid"


def test_old_inbox_receives_only_its_sign_in_email(owner_client, code, runtime):
    confirm_change(owner_client, code).raise_for_status()

    assert len(runtime.mailer.list_emails(OLD_EMAIL)) == 1


@pytest.mark.parametrize(
    ("session_age", "expected_status"), [(timedelta(days=6, hours=23), 403), (timedelta(days=7, seconds=1), 204)]
)
def test_later_session_must_be_over_seven_days_old(second_device_client, runtime, session_age, expected_status):
    runtime.clock.advance_time(session_age)

    assert request_change_code(second_device_client).status_code == expected_status


def test_recent_session_cannot_confirm_a_code_that_another_session_requested(second_device_client, code):
    assert confirm_change(second_device_client, code).json()["code"] == "session_too_new"


def test_only_remaining_session_does_not_become_the_first(owner_client, second_device_client):
    owner_client.post("/auth/sign-out")

    assert request_change_code(second_device_client).json()["code"] == "session_too_new"


def test_registered_address_gets_the_same_response(owner_client, coparent_client):
    registered_response = request_change_code(owner_client, "coparent@example.com")
    unregistered_response = request_change_code(owner_client)

    assert registered_response.status_code == unregistered_response.status_code == 204
    assert registered_response.headers == unregistered_response.headers


def test_registered_address_gets_no_code(owner_client, coparent_client, runtime):
    request_change_code(owner_client, "coparent@example.com")

    assert re.search(r"\d", runtime.mailer.list_emails("coparent@example.com")[-1].body) is None


def test_address_that_was_registered_after_its_code_was_sent_is_rejected(owner_client, code, create_signed_in_client):
    create_signed_in_client(NEW_EMAIL)

    assert confirm_change(owner_client, code).json()["code"] == "code_invalid"


def test_code_requests_are_limited_per_user(owner_client):
    statuses = [request_change_code(owner_client, f"user{index}@example.com").status_code for index in range(6)]

    assert statuses == [204] * 5 + [429]


@pytest.mark.parametrize("path", ["/invites/preview", "/invites/accept"])
def test_invite_that_is_sent_after_the_change_hides_the_new_address(owner_client, code, coparent_client, path):
    confirm_change(owner_client, code).raise_for_status()
    invite = create_invite(owner_client, "coparent@example.com")

    response = coparent_client.post(path, json={"code": invite["code"]}).raise_for_status()

    assert NEW_EMAIL not in response.text
