"""One or more requests for each route, aimed at the owner's data."""

import hashlib
from dataclasses import dataclass, field

from dev.mutations import build_mutation
from tests.account.owner_data import NEW_EMAIL, PRIVATE_BYTES, VOICE_UPLOAD


@dataclass(frozen=True)
class ExpectedStatuses:
    non_member: int
    coparent: int
    anonymous: int = 401


@dataclass(frozen=True)
class RouteCase:
    route: str
    statuses: ExpectedStatuses
    path_parameter: str = ""
    request_options: dict = field(default_factory=dict)


def expect_for_anyone(status):
    return ExpectedStatuses(non_member=status, coparent=status, anonymous=status)


def expect_for_users(status):
    return ExpectedStatuses(non_member=status, coparent=status)


def expect_for_members(status):
    return ExpectedStatuses(non_member=404, coparent=status)


OWNER_ONLY = ExpectedStatuses(non_member=404, coparent=404)


def build_workspace_cases(data):
    upload = {"content": PRIVATE_BYTES, "headers": {"X-Content-SHA256": hashlib.sha256(PRIVATE_BYTES).hexdigest()}}
    mutations = [
        build_mutation("incident", data.incident_id, notes="Overwritten"),
        build_mutation("incident", data.incident_id, "delete"),
        build_mutation("attachment", data.attachment_id, "delete"),
    ]
    return [
        RouteCase("POST /sync/push", expect_for_users(200), request_options={"json": {"mutations": mutations}}),
        RouteCase("GET /sync/pull", expect_for_users(200)),
        RouteCase("PUT /files/{id}", OWNER_ONLY, data.pending_attachment_id, upload),
        RouteCase("GET /files/{id}", OWNER_ONLY, data.attachment_id),
        RouteCase("GET /files/{id}", OWNER_ONLY, data.report_id),
        RouteCase("GET /files/{id}", OWNER_ONLY, data.export_id),
        RouteCase("GET /files/{id}", OWNER_ONLY, data.private_conversation_file_id),
        RouteCase("POST /voice", expect_for_users(202), request_options=VOICE_UPLOAD),
        RouteCase("GET /voice/{job_id}", OWNER_ONLY, data.voice_job_id),
        RouteCase("GET /exports", expect_for_users(200)),
        RouteCase("GET /exports/{id}", OWNER_ONLY, data.export_id),
        RouteCase("POST /exports", expect_for_users(202), request_options={"json": {}}),
        RouteCase("GET /reports", expect_for_users(200)),
        RouteCase("GET /reports/{id}", OWNER_ONLY, data.report_id),
        RouteCase("GET /reports/{id}/originals", OWNER_ONLY, data.report_id),
        RouteCase("POST /reports/{id}/bundle", OWNER_ONLY, data.report_id, {"json": {}}),
        RouteCase("DELETE /reports/{id}", OWNER_ONLY, data.report_id),
        RouteCase("GET /verify/{code}", expect_for_anyone(200), data.verification_code),
    ]


def build_conversation_cases(conversation_id, statuses, job_statuses):
    report_request = {"includeMessages": True, "includeCalls": True, "conversationIds": [conversation_id]}
    return [
        RouteCase("GET /conversations/{id}/messages", statuses, conversation_id),
        RouteCase("GET /conversations/{id}/reads", statuses, conversation_id),
        RouteCase("POST /conversations/{id}/files", statuses, conversation_id, {"files": {"file": ("a.txt", b"a")}}),
        RouteCase("PUT /conversations/{id}/calls", statuses, conversation_id, {"json": {"callsEnabled": False}}),
        RouteCase("POST /conversations/{id}/close", statuses, conversation_id),
        RouteCase("POST /conversations/{id}/reopen", statuses, conversation_id),
        RouteCase("POST /transcripts", job_statuses, request_options={"json": {"conversationId": conversation_id}}),
        RouteCase("POST /reports", job_statuses, request_options={"json": report_request}),
    ]


def build_invite_cases(data):
    code_request = {"json": {"code": data.invite_code}}
    return [
        RouteCase("GET /invite", expect_for_anyone(200)),
        RouteCase("GET /invites", expect_for_users(200)),
        RouteCase("POST /invites", expect_for_users(200), request_options={"json": {"email": "invitee@example.com"}}),
        RouteCase("POST /invites/preview", expect_for_users(403), request_options=code_request),
        RouteCase("POST /invites/accept", expect_for_users(403), request_options=code_request),
        RouteCase("DELETE /invites/{id}", OWNER_ONLY, data.invite_id),
    ]


def build_account_cases(data):
    guess = {"json": {"email": NEW_EMAIL, "code": "incorrect"}}
    return [
        RouteCase("GET /me", expect_for_users(200)),
        RouteCase("PATCH /me", expect_for_users(200), request_options={"json": {"displayName": "Alex"}}),
        RouteCase("GET /account/sessions", expect_for_users(200)),
        RouteCase("DELETE /account/sessions/{id}", OWNER_ONLY, data.session_id),
        RouteCase("GET /account/notices", expect_for_users(200)),
        RouteCase("DELETE /account/notices/{id}", expect_for_users(204), data.notice_id),
        RouteCase("POST /account/email/request-code", expect_for_users(204), request_options=guess),
        RouteCase("PUT /account/email", expect_for_users(400), request_options=guess),
        RouteCase("POST /account/deletion/request-code", expect_for_users(204)),
        RouteCase("POST /account/deletion", expect_for_users(400), request_options=guess),
        RouteCase("POST /auth/request-code", expect_for_anyone(204), request_options=guess),
        RouteCase("POST /auth/verify", expect_for_anyone(400), request_options=guess),
        RouteCase("POST /auth/sign-out", expect_for_users(204)),
    ]


def build_route_cases(data):
    """The cases run in this order, which ends with the caller's sign-out."""
    return [
        RouteCase("GET /openapi.json", expect_for_anyone(200)),
        RouteCase("GET /health", expect_for_anyone(200)),
        RouteCase("GET /conversations", expect_for_users(200)),
        *build_conversation_cases(data.private_conversation_id, OWNER_ONLY, OWNER_ONLY),
        *build_conversation_cases(data.shared_conversation_id, expect_for_members(200), expect_for_members(202)),
        *build_workspace_cases(data),
        *build_invite_cases(data),
        *build_account_cases(data),
    ]
