from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinlog.models.accounts import Workspace
from kinlog.models.base import Base


class InviteStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    EXPIRED = auto()
    REVOKED = auto()


class Invite(Base):
    __tablename__ = "invite"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey(Workspace.id, ondelete="CASCADE"), index=True)
    # Copied at creation, so that an email change while the invite is pending does not reach the invitee.
    inviter_email: Mapped[str]
    email: Mapped[str] = mapped_column(index=True)
    code: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    def get_status(self, current_time: datetime) -> InviteStatus:
        if self.accepted_at:
            return InviteStatus.ACCEPTED
        if self.revoked_at:
            return InviteStatus.REVOKED
        return InviteStatus.EXPIRED if self.expires_at <= current_time else InviteStatus.PENDING
