"""Single-use codes that prove access to an inbox."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinlog.core.errors import ApiError, ErrorCode
from kinlog.core.settings import Settings
from kinlog.models.accounts import CodePurpose, EmailCode

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def hash_code(settings: Settings, email: str, code: str) -> str:
    # The hash is keyed because an unkeyed hash of 8 digits is trivial to invert.
    return hmac.new(settings.secret_key.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256").hexdigest()


def create_code(session: Session, settings: Settings, email: str, purpose: CodePurpose, current_time: datetime) -> str:
    """Return a new code, which replaces any earlier one for `email` and `purpose`."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(settings, email, code),
        "attempt_count": 0,
        "expires_at": current_time + CODE_LIFETIME,
    }
    session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email, EmailCode.purpose], set_=values)
    )
    return code


def consume_code(
    session: Session, settings: Settings, email: str, purpose: CodePurpose, code: str, current_time: datetime
) -> None:
    """Delete the matching code, or commit the failed attempt and raise."""
    invalid_code_error = ApiError(ErrorCode.CODE_INVALID, "code is incorrect, expired, used or out of attempts")
    email_code = session.get(EmailCode, (email, purpose), with_for_update=True)
    if email_code is None or email_code.expires_at <= current_time or email_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise invalid_code_error
    if not hmac.compare_digest(email_code.code_hash, hash_code(settings, email, code)):
        email_code.attempt_count += 1
        session.commit()
        raise invalid_code_error
    session.delete(email_code)
