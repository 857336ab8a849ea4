from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.accounts import User
from kinlog.models.base import Base


class CallMode(StrEnum):
    VOICE = auto()
    VIDEO = auto()


class CallState(StrEnum):
    RINGING = auto()
    ACTIVE = auto()
    ENDED = auto()
    MISSED = auto()
    FAILED = auto()


class CallEndReason(StrEnum):
    COMPLETED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    # A device of the callee confirmed that it rang.
    NOT_ANSWERED = auto()
    # No device of the callee rang.
    UNREACHABLE = auto()
    CONNECTION_FAILED = auto()
    CONNECTION_LOST = auto()


class Call(Base):
    """A call is live until `ended_at` is set. Every write needs the row lock of its conversation."""

    __tablename__ = "call"
    __table_args__ = (
        Index(
            "uq_call_live_conversation_id", "conversation_id", unique=True, postgresql_where=text("ended_at IS NULL")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversation.id", ondelete="CASCADE"), index=True)
    caller_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    callee_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    # A session identifies a device across reconnects. There is no foreign key, because signing out deletes it.
    caller_session_id: Mapped[UUID]
    callee_session_id: Mapped[UUID | None]
    # When an API process last held that device's socket.
    caller_seen_at: Mapped[datetime]
    callee_seen_at: Mapped[datetime | None]
    mode: Mapped[CallMode]
    state: Mapped[CallState]
    started_at: Mapped[datetime]
    has_rung: Mapped[bool] = mapped_column(default=False)
    answered_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[CallEndReason | None]

    @property
    def user_ids(self) -> list[UUID]:
        return [self.caller_id, self.callee_id]

    @property
    def earliest_seen_at(self) -> datetime:
        return min(self.caller_seen_at, self.callee_seen_at or self.caller_seen_at)

    def has_session(self, session_id: UUID) -> bool:
        return session_id in (self.caller_session_id, self.callee_session_id)
