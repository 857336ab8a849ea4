from datetime import timedelta

from fastapi import APIRouter

from kinlog.auth import codes, emails, service, sessions
from kinlog.auth.schemas import ProfileUpdate, SignInCodeRequest, SignInResponse, UserResponse, VerifyRequest
from kinlog.dependencies import ClientAddress, CurrentTime, CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.models.accounts import CodePurpose, User
from kinlog.rate_limits.service import RateLimit
from kinlog.realtime.events import close_revoked_sockets, publish_frame
from kinlog.realtime.frames import SessionNewFrame

CODES_PER_EMAIL_AND_ADDRESS = RateLimit("codes_per_email_and_address", max_count=5, window=timedelta(minutes=15))
# Bounds guessing from many addresses. One address cannot reach it, so one client cannot block a user's sign-in.
CODES_PER_EMAIL = RateLimit("codes_per_email", max_count=25, window=timedelta(minutes=15))
CODES_PER_ADDRESS = RateLimit("codes_per_address", max_count=30, window=timedelta(minutes=15))
VERIFICATIONS_PER_ADDRESS = RateLimit("verifications_per_address", max_count=60, window=timedelta(minutes=15))

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code", status_code=204)
def request_code(
    body: SignInCodeRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> None:
    runtime.rate_limiter.enforce_limit(session, CODES_PER_ADDRESS, client_address, current_time)
    runtime.rate_limiter.enforce_limit(session, CODES_PER_EMAIL_AND_ADDRESS, (body.email, client_address), current_time)
    runtime.rate_limiter.enforce_limit(session, CODES_PER_EMAIL, body.email, current_time)
    scope = codes.CodeScope(body.email, CodePurpose.SIGN_IN, body.requester_id)
    code = codes.create_code(session, runtime.settings, scope, current_time)
    session.commit()
    runtime.mailer.send_email(emails.build_code_email(scope, code))


@router.post("/auth/verify")
def verify_code(
    body: VerifyRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> SignInResponse:
    runtime.rate_limiter.enforce_limit(session, VERIFICATIONS_PER_ADDRESS, client_address, current_time)
    scope = codes.CodeScope(body.email, CodePurpose.SIGN_IN, body.requester_id)
    codes.consume_code(session, runtime.settings, scope, body.code, current_time)
    user, user_session = service.start_session(session, runtime.settings, body, current_time)
    session.commit()
    publish_frame(runtime.event_bus, [user.id], SessionNewFrame(), except_id=user_session.id)
    return SignInResponse(
        token=sessions.sign_token(runtime.settings, user_session), user=UserResponse.model_validate(user)
    )


@router.post("/auth/sign-out", status_code=204)
def end_session(user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency) -> None:
    sessions.revoke_session(session, user.id, user.session_id)
    session.commit()
    close_revoked_sockets(runtime.event_bus, user.id)


@router.get("/me")
def get_profile(user: CurrentUser, session: DatabaseSession) -> UserResponse:
    return UserResponse.model_validate(session.get_one(User, user.id))


@router.patch("/me")
def update_profile(body: ProfileUpdate, user: CurrentUser, session: DatabaseSession) -> UserResponse:
    profile = session.get_one(User, user.id)
    if body.display_name is not None:
        profile.display_name = body.display_name
    if body.email_notifications_enabled is not None:
        profile.email_notifications_enabled = body.email_notifications_enabled
    session.commit()
    return UserResponse.model_validate(profile)
