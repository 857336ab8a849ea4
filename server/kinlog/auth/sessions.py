"""A token is a signed reference to a session row, so deleting the row revokes it."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from kinlog.core.errors import ErrorCode, UnauthenticatedError
from kinlog.core.settings import Settings
from kinlog.models.accounts import UserSession, Workspace


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    workspace_id: UUID
    session_id: UUID


def create_token_serializer(settings: Settings) -> URLSafeSerializer:
    return URLSafeSerializer(
        settings.secret_key.get_secret_value(), salt="session", signer_kwargs={"digest_method": hashlib.sha256}
    )


def create_user_session(
    session: Session, user_id: UUID, device_name: str, current_time: datetime, *, is_first_session: bool
) -> UserSession:
    user_session = UserSession(
        user_id=user_id, device_name=device_name, is_first_session=is_first_session, created_at=current_time
    )
    session.add(user_session)
    session.flush()
    return user_session


def sign_token(settings: Settings, user_session: UserSession) -> str:
    return create_token_serializer(settings).dumps(
        {"session_id": str(user_session.id), "user_id": str(user_session.user_id)}
    )


def authenticate_token(session: Session, settings: Settings, token: str) -> AuthenticatedUser:
    try:
        claims = create_token_serializer(settings).loads(token)
    except BadData:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "token signature is invalid") from None
    session_id, user_id = UUID(claims["session_id"]), UUID(claims["user_id"])
    workspace_id = session.scalar(
        select(Workspace.id)
        .join(UserSession, UserSession.user_id == Workspace.owner_id)
        .where(UserSession.id == session_id)
    )
    if workspace_id is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, f"session_id={session_id} is revoked")
    return AuthenticatedUser(id=user_id, workspace_id=workspace_id, session_id=session_id)


def revoke_session(session: Session, user_id: UUID, session_id: UUID) -> None:
    session.execute(delete(UserSession).filter_by(id=session_id, user_id=user_id))
