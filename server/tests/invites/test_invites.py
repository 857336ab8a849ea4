import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.conversations.builders import create_invite

COPARENT_EMAIL = "coparent@example.com"
NEW_EMAIL = "new-address@example.com"


def accept_invite(client, invite):
    return client.post("/invites/accept", json={"code": invite["code"]})


def accept_concurrently(clients, invites):
    """Return the sorted outcomes: "accepted" or an error code."""
    with ThreadPoolExecutor(len(clients)) as executor:
        responses = executor.map(accept_invite, clients, invites)
    return sorted(response.json().get("code", "accepted") for response in responses)


@pytest.fixture
def invite(owner_client):
    return create_invite(owner_client, COPARENT_EMAIL)


def test_code_has_eight_unambiguous_characters(owner_client):
    codes = [create_invite(owner_client, f"user{index}@example.com")["code"] for index in range(20)]

    assert all(re.fullmatch(r"[^01OILa-z\W]{8}", code) for code in codes)


def test_accepting_gives_both_users_the_conversation(owner_client, coparent_client, invite):
    conversation_id = accept_invite(coparent_client, invite).json()["id"]

    for client in (owner_client, coparent_client):
        assert [conversation["id"] for conversation in client.get("/conversations").json()] == [conversation_id]


def test_inviter_socket_learns_of_the_acceptance(open_socket, owner_client, coparent_client, invite):
    socket = open_socket(owner_client)

    conversation_id = accept_invite(coparent_client, invite).json()["id"]

    assert socket.drain_frames() == [{"type": "conversation.new", "conversationId": conversation_id}]


def test_code_case_and_separators_are_ignored(coparent_client, invite):
    typed_code = f" {invite['code'][:4]}-{invite['code'][4:]}".lower()

    assert accept_invite(coparent_client, {"code": typed_code}).status_code == 200


def test_invited_email_case_is_ignored(owner_client, coparent_client):
    invite = create_invite(owner_client, " CoParent@Example.COM ")

    assert accept_invite(coparent_client, invite).status_code == 200


def test_repeated_request_returns_the_pending_invite(owner_client, invite):
    assert create_invite(owner_client, COPARENT_EMAIL)["id"] == invite["id"]


def test_preview_names_the_inviter(coparent_client, invite):
    response = coparent_client.post("/invites/preview", json={"code": invite["code"]})

    assert response.json() == {"inviterName": "Maya Reyes", "inviterEmail": "owner@example.com"}


def test_preview_leaves_the_invite_unchanged(owner_client, coparent_client, invite):
    coparent_client.post("/invites/preview", json={"code": invite["code"]})

    assert owner_client.get("/invites").json() == [invite]


@pytest.mark.parametrize("path", ["/invites/preview", "/invites/accept"])
def test_different_email_is_rejected(non_member_client, invite, path):
    assert non_member_client.post(path, json={"code": invite["code"]}).json()["code"] == "invite_email_mismatch"


def test_unknown_code_is_rejected(coparent_client):
    assert accept_invite(coparent_client, {"code": "00000000"}).json()["code"] == "invite_not_found"


def test_invite_is_valid_on_its_seventh_day(coparent_client, invite, runtime):
    runtime.clock.advance_time(timedelta(days=6, hours=23))

    assert accept_invite(coparent_client, invite).status_code == 200


def test_expired_invite_is_rejected(coparent_client, invite, runtime):
    runtime.clock.advance_time(timedelta(days=7))

    assert accept_invite(coparent_client, invite).json()["code"] == "invite_expired"


def test_revoked_invite_is_rejected(owner_client, coparent_client, invite):
    owner_client.delete(f"/invites/{invite['id']}")

    assert accept_invite(coparent_client, invite).json()["code"] == "invite_revoked"


def test_only_the_inviter_can_revoke(coparent_client, invite):
    assert coparent_client.delete(f"/invites/{invite['id']}").status_code == 404


def test_inviting_the_own_address_is_rejected(owner_client):
    assert owner_client.post("/invites", json={"email": "owner@example.com"}).json()["code"] == "invite_self"


def test_accepting_the_own_invite_is_rejected(owner_client, invite):
    assert accept_invite(owner_client, invite).json()["code"] == "invite_self"


def test_inviting_an_existing_coparent_is_rejected(owner_client, conversation_id):
    assert owner_client.post("/invites", json={"email": COPARENT_EMAIL}).json()["code"] == "conversation_exists"


def test_invite_for_a_fourth_conversation_is_rejected(owner_client, start_other_conversations):
    start_other_conversations(owner_client, 3)

    assert owner_client.post("/invites", json={"email": COPARENT_EMAIL}).json()["code"] == "conversation_limit"


def test_invitee_cannot_join_a_fourth_conversation(coparent_client, invite, start_other_conversations):
    start_other_conversations(coparent_client, 3)

    assert accept_invite(coparent_client, invite).json()["code"] == "conversation_limit"


def test_concurrent_accepts_use_a_code_once(coparent_client, invite):
    assert accept_concurrently([coparent_client] * 4, [invite] * 4) == ["accepted"] + ["invite_used"] * 3


def test_concurrent_mutual_invites_create_one_conversation(owner_client, coparent_client, invite):
    reverse_invite = create_invite(coparent_client, "owner@example.com")

    outcomes = accept_concurrently([coparent_client, owner_client], [invite, reverse_invite])

    assert outcomes == ["accepted", "conversation_exists"]


def test_concurrent_accepts_respect_the_conversation_limit(owner_client, create_signed_in_client):
    emails = [f"user{index}@example.com" for index in range(6)]
    invites = [create_invite(owner_client, email) for email in emails]

    outcomes = accept_concurrently([create_signed_in_client(email) for email in emails], invites)

    assert outcomes == ["accepted"] * 3 + ["conversation_limit"] * 3


@pytest.mark.parametrize("path", ["/invites/preview", "/invites/accept"])
def test_ten_wrong_codes_block_the_right_one(coparent_client, invite, path):
    for _ in range(10):
        coparent_client.post(path, json={"code": "00000000"})

    assert accept_invite(coparent_client, invite).json()["code"] == "rate_limited"


def test_account_created_with_a_pending_invite_has_the_coparent_role(invite, create_signed_in_client):
    assert create_signed_in_client(COPARENT_EMAIL).get("/me").json()["role"] == "coparent"


def test_existing_account_keeps_its_role_after_accepting(coparent_client, conversation_id):
    assert coparent_client.get("/me").json()["role"] == "owner"


def test_email_changed_after_acceptance_stays_hidden(owner_client, coparent_client, conversation_id, set_user_email):
    set_user_email(owner_client, NEW_EMAIL)

    [conversation] = coparent_client.get("/conversations").json()

    assert {member["email"] for member in conversation["members"]} == {"owner@example.com", COPARENT_EMAIL}


@pytest.mark.parametrize("path", ["/invites/preview", "/invites/accept"])
def test_email_changed_before_acceptance_stays_hidden(owner_client, coparent_client, invite, set_user_email, path):
    set_user_email(owner_client, NEW_EMAIL)

    response = coparent_client.post(path, json={"code": invite["code"]}).raise_for_status()

    assert NEW_EMAIL not in response.text


def test_invite_does_not_confirm_a_guessed_new_email(owner_client, coparent_client, conversation_id, set_user_email):
    set_user_email(owner_client, NEW_EMAIL)

    assert coparent_client.post("/invites", json={"email": NEW_EMAIL}).status_code == 200


def test_page_url_identifies_no_invite(invite):
    assert invite["pageUrl"] == "https://kinlog.example/invite"


def test_page_ignores_a_code_in_its_url(anonymous_client, invite):
    response = anonymous_client.get("/invite", params={"code": invite["code"]}).raise_for_status()

    assert response.text == anonymous_client.get("/invite").text


def test_page_links_only_to_configured_install_urls(anonymous_client, settings):
    settings.ios_install_url = "https://apps.example/kinlog"

    assert re.findall(r'href="(.*?)"', anonymous_client.get("/invite").text) == ["https://apps.example/kinlog"]
