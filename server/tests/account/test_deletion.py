from datetime import timedelta
from unittest.mock import patch

from sqlalchemy import select

from kinlog.account.tasks import erase_due_accounts
from kinlog.models.accounts import Workspace
from tests.account.owner_data import PRIVATE_MARKER, find_files, find_rows
from tests.conversations.builders import build_send_frame, list_messages
from tests.sync.builders import create_incident, pull_records

EMAIL = "owner@example.com"


def run_erasure_after(runtime, duration):
    runtime.clock.advance_time(duration)
    erase_due_accounts(runtime)


def test_sign_in_code_does_not_confirm_a_deletion(owner_client, read_emailed_code):
    owner_client.post("/auth/request-code", json={"email": EMAIL})

    response = owner_client.post("/account/deletion", json={"code": read_emailed_code(EMAIL)})

    assert response.json()["code"] == "code_invalid"


def test_deletion_revokes_every_session(owner_client, second_device_client, request_deletion):
    request_deletion(owner_client)

    assert owner_client.get("/me").json()["code"] == "unauthenticated"
    assert second_device_client.get("/me").json()["code"] == "unauthenticated"


def test_deletion_closes_sockets(owner_client, second_device_client, open_socket, request_deletion):
    socket = open_socket(second_device_client)

    request_deletion(owner_client)

    assert socket.receive_frame()["code"] == "unauthenticated"


def test_sign_in_within_30_days_cancels_the_deletion(owner_client, request_deletion, runtime, create_signed_in_client):
    incident = create_incident(owner_client)
    request_deletion(owner_client)
    run_erasure_after(runtime, timedelta(days=29, hours=23))

    returning_client = create_signed_in_client(EMAIL)
    run_erasure_after(runtime, timedelta(days=30))

    assert pull_records(returning_client, "incident") == [incident]


def test_cancelling_session_gets_a_notice(owner_client, request_deletion, create_signed_in_client):
    request_deletion(owner_client)

    notices = create_signed_in_client(EMAIL).get("/account/notices").json()

    assert [notice["kind"] for notice in notices] == ["deletion_cancelled"]


def test_token_of_an_erased_account_reports_the_erasure(owner_client, request_deletion, runtime):
    request_deletion(owner_client)

    run_erasure_after(runtime, timedelta(days=30))

    assert owner_client.post("/auth/sign-out").json()["code"] == "account_erased"


def test_erased_address_opens_a_new_account(owner_client, request_deletion, runtime, create_signed_in_client):
    request_deletion(owner_client)

    run_erasure_after(runtime, timedelta(days=30))

    assert create_signed_in_client(EMAIL).user_id != owner_client.user_id


def test_erasure_removes_the_addresses_and_name_from_the_user_row(
    owner_client, changed_email, request_deletion, runtime
):
    request_deletion(owner_client)

    run_erasure_after(runtime, timedelta(days=30))

    assert "user_account" not in find_rows(runtime, EMAIL, changed_email, "Maya Reyes")


def test_failed_file_deletion_is_retried_by_the_next_run(owner_client, request_deletion, runtime, session):
    request_deletion(owner_client)
    with patch.object(runtime.storage, "delete_directory", side_effect=OSError):
        run_erasure_after(runtime, timedelta(days=30))
    assert session.scalar(select(Workspace.id)) is not None

    erase_due_accounts(runtime)

    assert session.scalar(select(Workspace.id)) is None


def test_other_member_keeps_the_messages(
    owner_client, coparent_client, conversation_id, store_message, request_deletion, runtime
):
    store_message(conversation_id, owner_client, "Pickup is at 5")
    expected_messages = list_messages(coparent_client, conversation_id)
    request_deletion(owner_client)

    run_erasure_after(runtime, timedelta(days=30))

    assert list_messages(coparent_client, conversation_id) == expected_messages


def test_conversation_is_read_only_after_erasure(
    owner_client, coparent_socket, conversation_id, request_deletion, runtime
):
    request_deletion(owner_client)
    run_erasure_after(runtime, timedelta(days=30))

    frames = coparent_socket.exchange_frame(build_send_frame(conversation_id))

    assert [frame["code"] for frame in frames] == ["conversation_closed"]


def test_erasure_leaves_no_row_or_file_of_the_workspace(owner_client, owner_data, request_deletion, runtime):
    request_deletion(owner_client)

    run_erasure_after(runtime, timedelta(days=30))

    assert find_rows(runtime, owner_data.workspace_id) == {}
    assert find_files(runtime, owner_data.workspace_id) == {}


def test_conversation_is_erased_once_both_members_are(
    owner_client, third_user_client, owner_data, request_deletion, runtime
):
    request_deletion(owner_client)
    run_erasure_after(runtime, timedelta(days=30))
    request_deletion(third_user_client)

    run_erasure_after(runtime, timedelta(days=30))

    assert find_rows(runtime, owner_data.private_conversation_id, PRIVATE_MARKER) == {}
    assert find_files(runtime, owner_data.private_conversation_id) == {}


def test_erasure_keeps_the_rows_and_files_of_the_other_member(third_user_client, owner_data, request_deletion, runtime):
    ids = (owner_data.workspace_id, owner_data.private_conversation_id)
    expected_rows, expected_files = find_rows(runtime, *ids), find_files(runtime, *ids)
    request_deletion(third_user_client)

    run_erasure_after(runtime, timedelta(days=30))

    assert (find_rows(runtime, *ids), find_files(runtime, *ids)) == (expected_rows, expected_files)
