"""A token is a signed reference to a session row, so deleting the row revokes it."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from kinlog.core.errors import ErrorCode, NotFoundError, UnauthenticatedError
from kinlog.core.settings import Settings
from kinlog.models.accounts import User, UserSession, Workspace

# Built once, because it runs for every request and socket frame.
SELECT_SESSION_WORKSPACE_ID = (
    select(Workspace.id)
    .join(UserSession, UserSession.user_id == Workspace.owner_id)
    .where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    workspace_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    user_id: UUID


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


def parse_token(settings: Settings, token: str) -> TokenClaims | None:
    """Return None when the signature of `token` is invalid."""
    try:
        payload = create_token_serializer(settings).loads(token)
    except BadData:
        return None
    return TokenClaims(session_id=UUID(payload["session_id"]), user_id=UUID(payload["user_id"]))


def authenticate_token(session: Session, settings: Settings, token: str) -> AuthenticatedUser:
    claims = parse_token(settings, token)
    if claims is None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "token signature is invalid")
    return authenticate_claims(session, claims)


def authenticate_claims(session: Session, claims: TokenClaims) -> AuthenticatedUser:
    workspace_id = session.connection().scalar(SELECT_SESSION_WORKSPACE_ID, {"session_id": claims.session_id})
    if workspace_id is not None:
        return AuthenticatedUser(id=claims.user_id, workspace_id=workspace_id, session_id=claims.session_id)
    if session.scalar(select(User.erased_at).filter_by(id=claims.user_id)):
        raise UnauthenticatedError(ErrorCode.ACCOUNT_ERASED, f"user_id={claims.user_id} is erased")
    raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, f"session_id={claims.session_id} is revoked")


def list_user_sessions(session: Session, user_id: UUID) -> list[UserSession]:
    return list(session.scalars(select(UserSession).filter_by(user_id=user_id).order_by(UserSession.created_at.desc())))


def revoke_session(session: Session, user_id: UUID, session_id: UUID) -> None:
    statement = delete(UserSession).filter_by(id=session_id, user_id=user_id).returning(UserSession.id)
    if session.scalar(statement) is None:
        raise NotFoundError(f"session_id={session_id} not found")


def revoke_user_sessions(session: Session, user_id: UUID, *, kept_session_id: UUID | None = None) -> None:
    session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id.is_distinct_from(kept_session_id))
    )
