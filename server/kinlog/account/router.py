import logging
from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from kinlog.account import service
from kinlog.account.erasure import DELETION_GRACE_PERIOD
from kinlog.account.schemas import (
    AccountDeletionRequest,
    AccountDeletionResponse,
    AccountNoticeResponse,
    EmailChangeRequest,
    SessionResponse,
)
from kinlog.auth import codes, emails, sessions
from kinlog.auth.schemas import CodeRequest, UserResponse
from kinlog.dependencies import CurrentTime, CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.models.accounts import CodePurpose
from kinlog.rate_limits.service import RateLimit
from kinlog.realtime.events import close_revoked_sockets

EMAIL_CHANGE_CODES_PER_USER = RateLimit("email_change_codes_per_user", max_count=5, window=timedelta(minutes=15))
DELETION_CODES_PER_USER = RateLimit("deletion_codes_per_user", max_count=5, window=timedelta(minutes=15))

logger = logging.getLogger(__name__)
router = APIRouter(prefix="/account", tags=["account"])


@router.get("/sessions")
def list_sessions(user: CurrentUser, session: DatabaseSession) -> list[SessionResponse]:
    return [
        SessionResponse(
            id=user_session.id,
            device_name=user_session.device_name,
            created_at=user_session.created_at,
            is_current=user_session.id == user.session_id,
        )
        for user_session in sessions.list_user_sessions(session, user.id)
    ]


@router.delete("/sessions/{id}", status_code=204)
def revoke_session(id: UUID, user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency) -> None:
    sessions.revoke_session(session, user.id, id)
    session.commit()
    close_revoked_sockets(runtime.event_bus, user.id)


@router.get("/notices")
def list_account_notices(user: CurrentUser, session: DatabaseSession) -> list[AccountNoticeResponse]:
    return [AccountNoticeResponse.model_validate(notice) for notice in service.list_notices(session, user.session_id)]


@router.delete("/notices/{id}", status_code=204)
def dismiss_account_notice(id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    service.delete_notice(session, user.session_id, id)
    session.commit()


@router.post("/email/request-code", status_code=204)
def request_email_change_code(
    body: CodeRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> None:
    service.check_email_change_allowed(session, user, current_time)
    runtime.rate_limiter.enforce_limit(session, EMAIL_CHANGE_CODES_PER_USER, user.id, current_time)
    if service.is_email_registered(session, body.email):
        # Both branches send an email, so the response time does not reveal the account.
        email = emails.build_address_in_use_email(body.email)
    else:
        scope = codes.CodeScope(body.email, CodePurpose.CHANGE_EMAIL, user.id)
        email = emails.build_code_email(scope, codes.create_code(session, runtime.settings, scope, current_time))
    session.commit()
    runtime.mailer.send_email(email)


@router.put("/email")
def change_email(
    body: EmailChangeRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> UserResponse:
    service.check_email_change_allowed(session, user, current_time)
    scope = codes.CodeScope(body.email, CodePurpose.CHANGE_EMAIL, user.id)
    codes.consume_code(session, runtime.settings, scope, body.code, current_time)
    profile = service.replace_email(session, runtime.settings, user.id, body.email)
    sessions.revoke_user_sessions(session, user.id, kept_session_id=user.session_id)
    session.commit()
    logger.info("Email changed for user_id=%s", user.id)
    close_revoked_sockets(runtime.event_bus, user.id)
    return UserResponse.model_validate(profile)


@router.post("/deletion/request-code", status_code=204)
def request_deletion_code(
    user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency, current_time: CurrentTime
) -> None:
    runtime.rate_limiter.enforce_limit(session, DELETION_CODES_PER_USER, user.id, current_time)
    scope = service.get_deletion_scope(session, user.id)
    code = codes.create_code(session, runtime.settings, scope, current_time)
    session.commit()
    runtime.mailer.send_email(emails.build_code_email(scope, code))


@router.post("/deletion")
def delete_account(
    body: AccountDeletionRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> AccountDeletionResponse:
    scope = service.get_deletion_scope(session, user.id)
    codes.consume_code(session, runtime.settings, scope, body.code, current_time)
    service.schedule_erasure(session, runtime.settings, user.id, current_time)
    sessions.revoke_user_sessions(session, user.id)
    session.commit()
    logger.info("Deletion requested for user_id=%s", user.id)
    close_revoked_sockets(runtime.event_bus, user.id)
    return AccountDeletionResponse(erases_at=current_time + DELETION_GRACE_PERIOD)
