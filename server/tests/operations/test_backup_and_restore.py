"""Runs the commands in docs/operations.md, outside their containers."""

import os
import subprocess
import sys
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import update

from dev.databases import SERVER_DIRECTORY, create_temporary_database
from dev.mutations import build_mutation
from kinlog.account.journal import get_journal_directory
from kinlog.account.restore import finalize_restore
from kinlog.account.tasks import erase_due_accounts
from kinlog.adapters.storage import FileStorage
from kinlog.core.clock import Clock
from kinlog.core.database import create_database_engine, create_session_factory
from kinlog.models.accounts import User
from tests.account.builders import change_email, request_deletion
from tests.account.owner_data import NEW_EMAIL, find_files, find_rows
from tests.conversations.builders import list_messages
from tests.sync.builders import (
    build_incident_fields,
    create_attachment,
    create_incident,
    pull_changes,
    pull_page,
    pull_records,
    push_mutation,
)

DEPLOY_DIRECTORY = SERVER_DIRECTORY.parent / "deploy"
EMAIL = "owner@example.com"


def run_command(environment, *command):
    subprocess.run(command, cwd=SERVER_DIRECTORY, env=os.environ | environment, check=True)


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


@pytest.fixture
def create_backup(require_program, production_environment, backup_directory):
    require_program("pg_dump")
    return lambda: run_command(production_environment, DEPLOY_DIRECTORY / "backup.sh", backup_directory)


@pytest.fixture
def restore_backup(api, runtime, production_environment, backup_directory, tmp_path):
    """Return a function that restores on a new host with only the account journal, and points the API at it."""
    with create_temporary_database() as database_url:
        settings = runtime.settings.model_copy(
            update={"database_url": database_url, "storage_directory": tmp_path / "restored"}
        )
        environment = production_environment | {
            "DATABASE_URL": database_url,
            "STORAGE_DIRECTORY": str(settings.storage_directory),
        }
        storage = FileStorage(settings.storage_directory)
        engine = create_database_engine(database_url)

        def run_restore_commands():
            get_journal_directory(settings).symlink_to(get_journal_directory(runtime.settings))
            run_command(environment, DEPLOY_DIRECTORY / "restore.sh", backup_directory)
            run_command(environment, sys.executable, "-m", "alembic", "upgrade", "head")
            run_command(environment, sys.executable, "-m", "kinlog.account.restore")
            api.state.runtime = replace(runtime, session_factory=create_session_factory(engine), storage=storage)

        yield run_restore_commands
        engine.dispose()


@pytest.fixture
def finalize_current_database(runtime):
    def run_finalization():
        with runtime.session_factory.begin() as session:
            finalize_restore(session, runtime.settings, runtime.clock.get_current_time())

    return run_finalization


def test_restored_server_returns_the_same_records_files_and_messages(
    owner_client, conversation_id, store_message, create_backup, restore_backup, create_signed_in_client
):
    attachment = create_attachment(owner_client, create_incident(owner_client)["id"], b"photo bytes")
    store_message(conversation_id, owner_client, "Pickup is at 5")
    expected_changes, expected_messages = pull_changes(owner_client), list_messages(owner_client, conversation_id)
    create_backup()

    restore_backup()

    client = create_signed_in_client(EMAIL)
    assert pull_changes(client) == expected_changes
    assert client.get(f"/files/{attachment['id']}").content == b"photo bytes"
    assert list_messages(client, conversation_id) == expected_messages


def test_account_created_after_the_backup_accepts_records_from_its_device(
    create_backup, restore_backup, create_signed_in_client, read_emailed_code
):
    create_backup()
    client = create_signed_in_client(EMAIL)
    mutation = build_mutation("incident", **build_incident_fields(client))
    restore_backup()

    client.post("/auth/request-code", json={"email": EMAIL})
    request = {"email": EMAIL, "code": read_emailed_code(EMAIL), "previousToken": client.token}
    sign_in = client.post("/auth/verify", json=request).json()
    client.headers["Authorization"] = f"Bearer {sign_in['token']}"

    assert sign_in["user"]["id"] == client.user_id
    assert push_mutation(client, mutation)["status"] == "applied"


def test_old_address_opens_a_new_account_after_a_restore(
    owner_client, create_backup, restore_backup, create_signed_in_client, read_emailed_code
):
    create_backup()
    change_email(owner_client, NEW_EMAIL, read_emailed_code)

    restore_backup()

    assert create_signed_in_client(EMAIL).user_id != owner_client.user_id


def test_changed_addresses_open_their_accounts_after_a_restore(
    owner_client, create_backup, restore_backup, create_signed_in_client, read_emailed_code
):
    create_backup()
    later_client = create_signed_in_client("later@example.com")
    change_email(owner_client, NEW_EMAIL, read_emailed_code)
    change_email(later_client, EMAIL, read_emailed_code)

    restore_backup()

    assert create_signed_in_client(NEW_EMAIL).user_id == owner_client.user_id
    assert create_signed_in_client(EMAIL).user_id == later_client.user_id


def test_erased_account_is_erased_again_after_a_restore(
    api, owner_client, create_backup, restore_backup, read_emailed_code, runtime
):
    attachment = create_attachment(owner_client, create_incident(owner_client)["id"], b"photo bytes")
    create_backup()
    request_deletion(owner_client, read_emailed_code)
    runtime.clock.advance_time(timedelta(days=30))
    erase_due_accounts(runtime)

    restore_backup()
    erase_due_accounts(replace(api.state.runtime, clock=Clock()))

    assert find_rows(api.state.runtime, EMAIL, attachment["id"]) == {}
    assert find_files(api.state.runtime, attachment["id"]) == {}


def test_cancelled_deletion_stays_cancelled_after_a_restore(
    api, owner_client, create_backup, restore_backup, create_signed_in_client, read_emailed_code, runtime
):
    request_deletion(owner_client, read_emailed_code)
    create_backup()
    create_signed_in_client(EMAIL)

    restore_backup()
    runtime.clock.advance_time(timedelta(days=31))
    erase_due_accounts(api.state.runtime)

    assert create_signed_in_client(EMAIL).user_id == owner_client.user_id


def test_previous_token_of_an_existing_account_gives_no_access_to_it(owner_client, anonymous_client, read_emailed_code):
    email = "other@example.com"
    anonymous_client.post("/auth/request-code", json={"email": email})

    request = {"email": email, "code": read_emailed_code(email), "previousToken": owner_client.token}
    response = anonymous_client.post("/auth/verify", json=request)

    assert response.json()["user"]["id"] != owner_client.user_id


def test_restore_leaves_a_database_with_tables_unchanged(
    owner_client, create_backup, production_environment, backup_directory
):
    create_backup()
    incident = create_incident(owner_client)

    with pytest.raises(subprocess.CalledProcessError):
        run_command(production_environment, DEPLOY_DIRECTORY / "restore.sh", backup_directory)

    assert pull_records(owner_client, "incident") == [incident]


def test_finalization_revokes_every_session(owner_client, finalize_current_database):
    finalize_current_database()

    assert owner_client.get("/me").json()["code"] == "unauthenticated"


def test_finalization_changes_the_sync_epoch(owner_client, finalize_current_database, create_signed_in_client):
    previous_epoch = pull_page(owner_client)["syncEpoch"]

    finalize_current_database()

    assert pull_page(create_signed_in_client(EMAIL))["syncEpoch"] != previous_epoch


def test_finalization_marks_missing_files_as_pending(
    owner_client, finalize_current_database, create_signed_in_client, settings
):
    incident = create_incident(owner_client)
    for content in (b"first", b"second"):
        attachment = create_attachment(owner_client, incident["id"], content)
        next(settings.storage_directory.rglob(attachment["id"])).unlink()

    finalize_current_database()

    attachments = pull_records(create_signed_in_client(EMAIL), "attachment")
    assert [attachment["uploadState"] for attachment in attachments] == ["pending", "pending"]


def test_finalization_restarts_the_grace_period_of_a_deletion(
    owner_client, finalize_current_database, create_signed_in_client, runtime, session
):
    session.execute(update(User).values(deletion_requested_at=runtime.clock.get_current_time() - timedelta(days=31)))
    session.commit()

    finalize_current_database()
    erase_due_accounts(runtime)

    assert create_signed_in_client(EMAIL).user_id == owner_client.user_id
