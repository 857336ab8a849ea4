from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from kinlog.conversations.events import publish_new_conversation
from kinlog.conversations.schemas import ConversationResponse
from kinlog.dependencies import ClientAddress, CurrentTime, CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.invites import service
from kinlog.invites.schemas import InviteCodeRequest, InvitePreview, InviteRequest, InviteResponse
from kinlog.models.invites import Invite
from kinlog.pages.rendering import render_page
from kinlog.rate_limits.service import RateLimit
from kinlog.runtime import Runtime

INVITES_PER_USER = RateLimit("invites_per_user", max_count=20, window=timedelta(hours=1))
CODE_ATTEMPTS_PER_USER = RateLimit("invite_attempts_per_user", max_count=10, window=timedelta(minutes=15))
CODE_ATTEMPTS_PER_ADDRESS = RateLimit("invite_attempts_per_address", max_count=60, window=timedelta(minutes=15))

router = APIRouter(tags=["invites"])


def limit_code_attempts(
    user: CurrentUser,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> None:
    runtime.rate_limiter.enforce_limit(session, CODE_ATTEMPTS_PER_ADDRESS, client_address, current_time)
    runtime.rate_limiter.enforce_limit(session, CODE_ATTEMPTS_PER_USER, user.id, current_time)


def build_invite_response(runtime: Runtime, invite: Invite) -> InviteResponse:
    return InviteResponse(
        id=invite.id,
        email=invite.email,
        code=invite.code,
        status=invite.get_status(runtime.clock.get_current_time()),
        expires_at=invite.expires_at,
        page_url=f"{runtime.settings.public_url.rstrip('/')}/invite",
    )


@router.post("/invites")
def create_invite(
    body: InviteRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> InviteResponse:
    runtime.rate_limiter.enforce_limit(session, INVITES_PER_USER, user.id, current_time)
    invite = service.create_invite(session, user, body.email, current_time)
    session.commit()
    return build_invite_response(runtime, invite)


@router.get("/invites")
def list_invites(user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency) -> list[InviteResponse]:
    """List the caller's pending and expired invites."""
    invites = service.list_unanswered_invites(session, user.workspace_id)
    return [build_invite_response(runtime, invite) for invite in invites]


@router.delete("/invites/{id}", status_code=204)
def revoke_invite(id: UUID, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime) -> None:
    service.revoke_invite(session, user.workspace_id, id, current_time)
    session.commit()


@router.post("/invites/preview", dependencies=[Depends(limit_code_attempts)])
def preview_invite(
    body: InviteCodeRequest, user: CurrentUser, session: DatabaseSession, current_time: CurrentTime
) -> InvitePreview:
    """Apply the checks of `accept_invite` and name the inviter. The inviter is not told."""
    invite, inviter = service.get_acceptable_invite(session, user.id, body.code, current_time)
    return InvitePreview(inviter_name=inviter.display_name, inviter_email=invite.inviter_email)


@router.post("/invites/accept", dependencies=[Depends(limit_code_attempts)])
def accept_invite(
    body: InviteCodeRequest,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    current_time: CurrentTime,
) -> ConversationResponse:
    conversation = service.accept_invite(session, user.id, body.code, current_time)
    session.commit()
    publish_new_conversation(runtime.event_bus, conversation)
    return ConversationResponse.model_validate(conversation)


@router.get("/invite", response_class=HTMLResponse)
def get_invite_page(runtime: RuntimeDependency) -> HTMLResponse:
    """The page is the same for every invite, so it reveals nothing about one."""
    settings = runtime.settings
    return render_page(
        "invite.html", ios_install_url=settings.ios_install_url, android_install_url=settings.android_install_url
    )
