"""Walks every route as an anonymous caller, a non-member and the co-parent."""

import re
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest
from fastapi.routing import iter_route_contexts
from pypdf import PdfReader

from kinlog.task_registry import PERIODIC_TASKS
from tests.account.owner_data import PRIVATE_MARKER, WORKSPACE_TABLES, find_files, find_rows
from tests.account.route_cases import OWNER_ONLY, build_route_cases


@pytest.fixture(params=["anonymous", "non_member", "coparent"])
def caller_name(request):
    return request.param


@pytest.fixture
def caller_client(request, caller_name):
    return request.getfixturevalue(f"{caller_name}_client")


def send_request(client, case):
    method, path_template = case.route.split()
    return client.request(method, re.sub(r"\{\w+\}", case.path_parameter, path_template), **case.request_options)


def extract_text(content):
    if content.startswith(b"PK"):
        with ZipFile(BytesIO(content)) as archive:
            return "".join(name + extract_text(archive.read(name)) for name in archive.namelist())
    if content.startswith(b"%PDF"):
        return "".join(page.extract_text() for page in PdfReader(BytesIO(content)).pages)
    return content.decode(errors="replace")


def test_every_route_has_a_case(api, owner_data):
    # This includes the routes that openapi.json omits. The socket route has no methods.
    routes = {f"{method} {route.path}" for route in iter_route_contexts(api.routes) for method in route.methods or []}

    assert {case.route for case in build_route_cases(owner_data)} == routes


def test_owner_data_has_a_row_in_every_workspace_table(runtime, owner_data):
    assert set(find_rows(runtime, owner_data.workspace_id)) == {
        "workspace",
        *(table.name for table in WORKSPACE_TABLES),
    }


def test_owner_only_requests_succeed_for_the_owner(owner_client, owner_data):
    cases = [case for case in build_route_cases(owner_data) if case.statuses == OWNER_ONLY]

    assert [case.route for case in cases if not send_request(owner_client, case).is_success] == []


def test_every_route_returns_its_expected_status(caller_name, caller_client, owner_data):
    cases = build_route_cases(owner_data)

    statuses = [(case.route, send_request(caller_client, case).status_code) for case in cases]

    assert statuses == [(case.route, getattr(case.statuses, caller_name)) for case in cases]


def test_no_route_returns_a_private_record_or_the_new_email(caller_client, owner_data):
    cases = build_route_cases(owner_data)

    assert [case.route for case in cases if PRIVATE_MARKER in send_request(caller_client, case).text] == []


def test_no_route_changes_a_private_row_or_file(caller_client, owner_data, runtime):
    ids = (
        owner_data.workspace_id,
        owner_data.private_conversation_id,
        owner_data.session_id,
        owner_data.notice_id,
    )
    expected_rows, expected_files = find_rows(runtime, *ids), find_files(runtime, *ids)

    for case in build_route_cases(owner_data):
        send_request(caller_client, case)

    assert (find_rows(runtime, *ids), find_files(runtime, *ids)) == (expected_rows, expected_files)


def test_files_that_the_coparent_generates_hold_nothing_private(coparent_client, owner_data, run_pending_jobs):
    job_routes = {"POST /transcripts", "POST /reports", "POST /exports"}
    cases = [case for case in build_route_cases(owner_data) if case.route in job_routes and case.statuses != OWNER_ONLY]
    job_ids = [send_request(coparent_client, case).json()["id"] for case in cases]
    run_pending_jobs()

    texts = [extract_text(coparent_client.get(f"/files/{job_id}").content) for job_id in job_ids]

    assert ["Pickup is at 5" in text for text in texts] == [True, True, True]
    assert PRIVATE_MARKER not in re.sub(r"\s", "", "".join(texts))


def test_unread_message_email_does_not_hold_the_new_address(owner_data, runtime):
    runtime.clock.advance_time(timedelta(minutes=11))
    for task in PERIODIC_TASKS:
        task.function(runtime)

    _sign_in_email, unread_email = runtime.mailer.list_emails("coparent@example.com")

    assert PRIVATE_MARKER not in str(unread_email)


def test_invite_does_not_confirm_a_guess_of_the_new_address(coparent_client, changed_email):
    assert coparent_client.post("/invites", json={"email": changed_email}).status_code == 200
