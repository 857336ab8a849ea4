from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.base import Base


class UserRole(StrEnum):
    """Whether the account began from an invite. It grants no access."""

    OWNER = auto()
    COPARENT = auto()


class CodePurpose(StrEnum):
    SIGN_IN = auto()
    CHANGE_EMAIL = auto()
    DELETE_ACCOUNT = auto()


class AccountNoticeKind(StrEnum):
    NEW_SIGN_IN = auto()
    DELETION_CANCELLED = auto()


class User(Base):
    __tablename__ = "user_account"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL after erasure.
    email: Mapped[str | None] = mapped_column(unique=True)
    # The address before the first email change; NULL without a change and after erasure.
    original_email: Mapped[str | None]
    display_name: Mapped[str] = mapped_column(default="")
    role: Mapped[UserRole]
    email_notifications_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    @property
    def public_email(self) -> str | None:
        """The only address of this user that an invitee may see."""
        return self.original_email or self.email


class Workspace(Base):
    __tablename__ = "workspace"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), unique=True)
    name: Mapped[str] = mapped_column(default="")
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)


class UserSession(Base):
    __tablename__ = "user_session"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    device_name: Mapped[str]
    is_first_session: Mapped[bool]
    created_at: Mapped[datetime]


class AccountNotice(Base):
    """Belongs to the session that must see it, so the session that caused it cannot remove it."""

    __tablename__ = "account_notice"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    session_id: Mapped[UUID] = mapped_column(ForeignKey(UserSession.id, ondelete="CASCADE"), index=True)
    kind: Mapped[AccountNoticeKind]
    device_name: Mapped[str]
    created_at: Mapped[datetime]


class EmailCode(Base):
    __tablename__ = "email_code"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    # The signed-in user's ID, or the random ID that a sign-in screen sent.
    requester_id: Mapped[UUID] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
