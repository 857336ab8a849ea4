import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kinlog.core.errors import ErrorCode, RateLimitedError
from kinlog.models.rate_limits import RateLimitCounter

# Built once, because it runs for every message.
IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("current_time")
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key_hash=bindparam("key"), request_count=1, expires_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_hash],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case((IS_EXPIRED, bindparam("window_end")), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.request_count)
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimiter:
    """Fixed-window counters in PostgreSQL, shared by all API processes."""

    limit_multiplier: int = 1

    def enforce_limit(self, session: Session, limit: RateLimit, subject: object, current_time: datetime) -> None:
        """Count one request by `subject`. Commits `session`, so that a request that then fails still counts."""
        request_count = increment_counter(session, limit, subject, current_time)
        session.commit()
        self.check_count(limit, request_count)

    def check_count(self, limit: RateLimit, request_count: int) -> None:
        if request_count > limit.max_count * self.limit_multiplier:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED, f"limit={limit.name} allows {limit.max_count} requests per {limit.window}"
            )


def increment_counter(session: Session, limit: RateLimit, subject: object, current_time: datetime) -> int:
    key_hash = hashlib.sha256(f"{limit.name}:{subject}".encode()).hexdigest()
    parameters = {"key": key_hash, "current_time": current_time, "window_end": current_time + limit.window}
    return session.connection().execute(INCREMENT_COUNTER, parameters).scalar_one()


def delete_expired_counters(session: Session, current_time: datetime) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= current_time))
