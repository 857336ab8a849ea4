"""Single-use codes that prove access to an inbox."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinlog.core.errors import ApiError, ErrorCode
from kinlog.core.settings import Settings
from kinlog.models.accounts import CodePurpose, EmailCode, User

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


@dataclass(frozen=True)
class CodeScope:
    """Each scope has its own code, so no other requester can replace it or use up its attempts."""

    email: str
    purpose: CodePurpose
    requester_id: UUID


def hash_code(settings: Settings, email: str, code: str) -> str:
    # The hash is keyed because an unkeyed hash of 8 digits is trivial to invert.
    return hmac.new(settings.secret_key.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def create_code(session: Session, settings: Settings, scope: CodeScope, current_time: datetime) -> str:
    """Return a new code, which replaces any earlier one for `scope`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(settings, scope.email, code),
        "attempt_count": 0,
        "expires_at": current_time + CODE_LIFETIME,
    }
    session.execute(
        insert(EmailCode)
        .values(email=scope.email, purpose=scope.purpose, requester_id=scope.requester_id, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose, EmailCode.requester_id], set_=values)
    )
    return code


def consume_code(session: Session, settings: Settings, scope: CodeScope, code: str, current_time: datetime) -> None:
    """Delete the matching code, or commit the failed attempt and raise."""
    invalid_code_error = ApiError(ErrorCode.CODE_INVALID, "code is incorrect, expired, used or out of attempts")
    email_code = session.get(EmailCode, (scope.email, scope.purpose, scope.requester_id), with_for_update=True)
    if email_code is None or email_code.expires_at <= current_time or email_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise invalid_code_error
    if not hmac.compare_digest(email_code.code_hash, hash_code(settings, scope.email, code)):
        email_code.attempt_count += 1
        session.commit()
        raise invalid_code_error
    session.delete(email_code)


def delete_user_codes(session: Session, user: User) -> None:
    """Delete the codes that were sent to `user.email` or that `user` requested."""
    session.execute(delete(EmailCode).where(or_(EmailCode.email == user.email, EmailCode.requester_id == user.id)))


def delete_expired_codes(session: Session, current_time: datetime) -> None:
    session.execute(delete(EmailCode).where(EmailCode.expires_at <= current_time))
