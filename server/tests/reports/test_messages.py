"""Messages and calls, in transcripts and in reports."""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest

from kinlog.conversations.messages import CallLog
from kinlog.models.accounts import User
from kinlog.models.calls import CallEndReason, CallMode
from kinlog.models.conversations import SystemEvent
from tests.conversations.builders import build_read_frame, start_conversation, upload_conversation_file
from tests.reports.builders import build_period
from tests.sync.builders import create_incident


def get_march_time(day):
    return datetime(2026, 3, day, 12, tzinfo=UTC)


@pytest.fixture
def messages(owner_client, coparent_client, conversation_id, store_message):
    """One row a day from 1 March 2026."""
    call = CallLog(uuid4(), CallMode.VIDEO, CallEndReason.COMPLETED, get_march_time(5), duration_seconds=65)
    rows = [
        (owner_client, "text-first"),
        (coparent_client, SystemEvent.CLOSED),
        (coparent_client, SystemEvent.REOPENED),
        (coparent_client, "text-second"),
        (owner_client, call),
        (owner_client, "text-third"),
    ]
    return [store_message(conversation_id, *row, get_march_time(index + 1)) for index, row in enumerate(rows)]


@pytest.fixture
def second_conversation_id(owner_client, non_member_client, store_message):
    conversation_id = start_conversation(owner_client, non_member_client)
    store_message(conversation_id, non_member_client, "text-unrelated")
    return conversation_id


def list_entries(pdf):
    return re.findall(r"text-\w+|Video call", pdf.text)


def test_either_parent_gets_every_entry_in_order(messages, coparent_client, generate_transcript):
    assert list_entries(generate_transcript(coparent_client)) == [
        "text-first",
        "text-second",
        "Video call",
        "text-third",
    ]


def test_call_entry_has_its_caller_outcome_and_duration(messages, generate_transcript):
    expected_text = "3. A Maya Reyes Thu, Mar 5, 2026, 12:00 PM UTC Video call, answered, 1 min 5 sec"

    assert expected_text in generate_transcript().text


def test_excerpt_states_its_position_in_the_conversation(messages, generate_transcript):
    assert "entries 2 to 3 of 4" in generate_transcript(**build_period("2026-03-04", "2026-03-05")).text


def test_excerpt_has_the_chain_hash_of_its_last_entry(messages, generate_transcript):
    assert messages[4].chain_hash in generate_transcript(**build_period("2026-03-04", "2026-03-05")).text


def test_system_events_print_without_a_number(messages, generate_transcript):
    events = re.findall(r"(\d\. )?B Daniel Reyes (\w+) the conversation", generate_transcript().text)

    assert events == [("", "closed"), ("", "reopened")]


def test_message_shows_its_first_read_time(messages, conversation_id, coparent_socket, runtime, generate_transcript):
    first_read = coparent_socket.exchange_frame(build_read_frame(conversation_id, 1))[-1]
    runtime.clock.advance_time(timedelta(days=2))
    coparent_socket.exchange_frame(build_read_frame(conversation_id, 6))

    read_at = datetime.fromisoformat(first_read["readAt"])
    assert f"text-first First read {read_at:%b} {read_at.day}," in generate_transcript().text


def test_file_message_shows_its_hash(owner_client, conversation_id, owner_socket, generate_transcript):
    file = upload_conversation_file(owner_client, conversation_id).json()
    owner_socket.send_message(conversation_id, attachmentId=file["id"])

    assert file["sha256"] in generate_transcript().text


def test_impersonating_name_is_traced_to_the_invite_address(
    coparent_client, conversation_id, store_message, generate_transcript
):
    coparent_client.patch("/me", json={"displayName": "Maya Reyes"})
    store_message(conversation_id, coparent_client, "I agree to everything")

    text = generate_transcript().text

    assert "Names are self-chosen" in text
    assert "1. B Maya Reyes" in text
    assert "Parent B Maya Reyes, who accepted the invite as coparent@example.com" in text


def test_changed_email_is_not_in_the_transcript(messages, coparent_client, session, generate_transcript):
    session.get_one(User, UUID(coparent_client.user_id)).email = "secret@example.com"
    session.commit()

    assert "secret@" not in generate_transcript().text


def test_other_parent_cannot_tell_that_a_transcript_was_made(
    messages, coparent_client, coparent_socket, generate_transcript
):
    generate_transcript()

    assert (coparent_socket.drain_frames(), coparent_client.get("/reports").json()) == ([], [])


def test_non_member_cannot_request_a_transcript(messages, conversation_id, non_member_client):
    assert non_member_client.post("/transcripts", json={"conversationId": conversation_id}).status_code == 404


def test_transcript_of_an_empty_period_is_rejected(messages, owner_client, conversation_id):
    body = {"conversationId": conversation_id, **build_period("2025-01-01", "2025-01-31")}

    assert owner_client.post("/transcripts", json=body).json()["code"] == "no_matching_records"


@pytest.mark.parametrize(
    ("options", "expected_entries"),
    [
        ({}, ["text-incident"]),
        ({"includeCalls": True}, ["text-incident", "Video call"]),
        ({"includeMessages": True}, ["text-first", "text-incident", "text-second", "text-third"]),
    ],
)
def test_report_interleaves_the_requested_entries(messages, owner_client, generate_report, options, expected_entries):
    create_incident(owner_client, occurredAt=get_march_time(2), notes="text-incident")

    assert list_entries(generate_report(**options)) == expected_entries


def test_report_has_only_the_chosen_conversation(messages, second_conversation_id, generate_report):
    pdf = generate_report(includeMessages=True, conversationIds=[second_conversation_id])

    assert list_entries(pdf) == ["text-unrelated"]
    assert "Daniel" not in pdf.text


def test_report_of_two_conversations_names_each_recipient(
    messages, conversation_id, second_conversation_id, generate_report
):
    pdf = generate_report(includeMessages=True, conversationIds=[conversation_id, second_conversation_id])

    assert "text-first To Parent B" in pdf.text


def test_report_requires_a_choice_between_conversations(messages, second_conversation_id, owner_client):
    assert owner_client.post("/reports", json={"includeMessages": True}).json()["code"] == "invalid_request"


def test_non_member_cannot_include_a_conversation(messages, conversation_id, non_member_client):
    body = {"includeMessages": True, "conversationIds": [conversation_id]}

    assert non_member_client.post("/reports", json=body).status_code == 404
