"""Tables that two users share. They belong to no workspace, so neither member can erase the other's copy."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, exists
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from kinlog.models.accounts import User
from kinlog.models.base import Base
from kinlog.models.calls import CallEndReason, CallMode


class MessageType(StrEnum):
    TEXT = auto()
    FILE = auto()
    CALL_LOG = auto()
    SYSTEM = auto()


class SystemEvent(StrEnum):
    CLOSED = auto()
    REOPENED = auto()
    CALLS_DISABLED = auto()
    CALLS_ENABLED = auto()


class ConversationMember(Base):
    __tablename__ = "conversation_member"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversation.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    # Copied from the invite. The other member must never see User.email, which can change later.
    email: Mapped[str]
    initial_display_name: Mapped[str]
    calls_enabled: Mapped[bool] = mapped_column(default=True)
    last_read_sequence_number: Mapped[int] = mapped_column(default=0)
    notified_sequence_number: Mapped[int] = mapped_column(default=0)
    notified_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def display_name(self) -> str:
        """Erasure blanks User.display_name."""
        return self.user.display_name or self.initial_display_name


class Conversation(Base):
    __tablename__ = "conversation"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The inviter and the invitee. They have equal rights.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    coparent_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    # Both members can close, so that one cannot reopen, write and close again to prevent being blocked.
    closed_by_ids: Mapped[list[UUID]] = mapped_column(default=list)
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    last_chain_hash: Mapped[str | None]
    last_sent_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    is_read_only: Mapped[bool] = column_property(
        exists().where(User.id.in_([owner_id, coparent_id]), User.erased_at.is_not(None)).correlate_except(User),
        expire_on_flush=False,
    )
    members: Mapped[list[ConversationMember]] = relationship(order_by=ConversationMember.user_id)

    @property
    def member_ids(self) -> list[UUID]:
        return [self.owner_id, self.coparent_id]

    @property
    def is_open(self) -> bool:
        return not self.closed_by_ids and not self.is_read_only

    def get_other_member_id(self, user_id: UUID) -> UUID:
        return self.coparent_id if user_id == self.owner_id else self.owner_id

    def get_member(self, user_id: UUID) -> ConversationMember:
        return next(member for member in self.members if member.user_id == user_id)


class ConversationFile(Base):
    """A trigger rejects updates."""

    __tablename__ = "conversation_file"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey(Conversation.id), index=True)
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    uploaded_at: Mapped[datetime]

    @property
    def storage_key(self) -> str:
        return f"conversations/{self.conversation_id}/{self.id}"


class Message(Base):
    """A trigger rejects updates, and rejects deletes until both members are erased."""

    __tablename__ = "message"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        UniqueConstraint("conversation_id", "sender_id", "client_message_id"),
        UniqueConstraint("conversation_id", "call_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey(Conversation.id))
    sequence_number: Mapped[int]
    type: Mapped[MessageType]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    sender_name: Mapped[str]
    client_message_id: Mapped[UUID | None]
    body: Mapped[str]
    attachment_id: Mapped[UUID | None] = mapped_column(ForeignKey(ConversationFile.id), index=True)
    system_event: Mapped[SystemEvent | None]
    call_id: Mapped[UUID | None]
    call_mode: Mapped[CallMode | None]
    call_end_reason: Mapped[CallEndReason | None]
    call_started_at: Mapped[datetime | None]
    call_duration_seconds: Mapped[int | None]
    sent_at: Mapped[datetime]
    chain_hash: Mapped[str]

    attachment: Mapped[ConversationFile | None] = relationship(lazy="joined")


class MessageRead(Base):
    """`reader_id` had read every message up to `sequence_number` at `read_at`. It has the trigger of `message`."""

    __tablename__ = "message_read"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey(Conversation.id), primary_key=True)
    reader_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True)
    sequence_number: Mapped[int] = mapped_column(primary_key=True)
    read_at: Mapped[datetime]
