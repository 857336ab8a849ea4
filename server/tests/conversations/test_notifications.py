from datetime import timedelta
from unittest.mock import patch

import pytest

from kinlog.conversations.tasks import send_unread_emails
from kinlog.core.errors import ErrorCode, UnavailableError
from tests.conversations.builders import build_read_frame, start_conversation


@pytest.fixture
def collect_emails_after(runtime):
    """Return a function that advances the clock, runs the task and returns the new emails of `recipient`."""

    def collect_emails(minutes, recipient="coparent@example.com"):
        initial_count = len(runtime.mailer.list_emails(recipient))
        runtime.clock.advance_time(timedelta(minutes=minutes))
        send_unread_emails(runtime)
        return runtime.mailer.list_emails(recipient)[initial_count:]

    return collect_emails


@pytest.fixture(autouse=True)
def unread_message(store_message, owner_client, conversation_id):
    store_message(conversation_id, owner_client, "Olivia has a fever")


def test_no_email_is_sent_before_ten_minutes(collect_emails_after):
    assert collect_emails_after(9) == []


def test_email_names_neither_sender_nor_content(collect_emails_after):
    [email] = collect_emails_after(10)

    assert not any(word in email.subject + email.body for word in ("Maya", "owner@", "Olivia", "fever"))


def test_sender_gets_no_email(collect_emails_after):
    assert collect_emails_after(10, "owner@example.com") == []


def test_one_message_causes_one_email(collect_emails_after):
    collect_emails_after(10)

    assert collect_emails_after(120) == []


def test_read_message_causes_no_email(collect_emails_after, coparent_socket, conversation_id):
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 1))

    assert collect_emails_after(10) == []


def test_system_entry_causes_no_email(collect_emails_after, coparent_client, conversation_id):
    coparent_client.post(f"/conversations/{conversation_id}/close")

    assert collect_emails_after(10, "owner@example.com") == []


def test_message_in_another_conversation_waits_for_the_hour(
    collect_emails_after, store_message, non_member_client, coparent_client
):
    collect_emails_after(10)
    store_message(start_conversation(non_member_client, coparent_client), non_member_client, "Hello")

    assert [len(collect_emails_after(minutes)) for minutes in (30, 30)] == [0, 1]


def test_user_can_turn_the_email_off(collect_emails_after, coparent_client):
    coparent_client.patch("/me", json={"emailNotificationsEnabled": False})

    assert collect_emails_after(10) == []


def test_failed_delivery_is_retried(collect_emails_after, runtime):
    with patch.object(runtime.mailer, "send_email", side_effect=UnavailableError(ErrorCode.MAIL_UNAVAILABLE, "down")):
        collect_emails_after(10)

    assert len(collect_emails_after(1)) == 1
