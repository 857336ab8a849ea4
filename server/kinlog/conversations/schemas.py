"""What both members see. No schema here may expose a workspace ID, a sync version or User.email."""

from datetime import datetime
from uuid import UUID

from kinlog.core.schemas import ApiModel
from kinlog.models.calls import CallEndReason, CallMode
from kinlog.models.conversations import MessageType, SystemEvent

MAX_SEQUENCE_NUMBER = 2**31 - 1


class MemberResponse(ApiModel):
    user_id: UUID
    display_name: str
    email: str
    calls_enabled: bool
    last_read_sequence_number: int


class ConversationResponse(ApiModel):
    id: UUID
    owner_id: UUID
    coparent_id: UUID
    members: list[MemberResponse]
    closed_by_ids: list[UUID]
    is_read_only: bool
    last_sequence_number: int
    last_chain_hash: str | None
    created_at: datetime


class ConversationFileResponse(ApiModel):
    id: UUID
    file_name: str
    mime: str
    size_bytes: int
    sha256: str


class MessageResponse(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence_number: int
    type: MessageType
    sender_id: UUID
    sender_name: str
    client_message_id: UUID | None
    body: str
    attachment: ConversationFileResponse | None
    system_event: SystemEvent | None
    call_mode: CallMode | None
    call_end_reason: CallEndReason | None
    call_started_at: datetime | None
    call_duration_seconds: int | None
    sent_at: datetime
    chain_hash: str


class MessagePage(ApiModel):
    messages: list[MessageResponse]
    has_more: bool


class MessageReadResponse(ApiModel):
    conversation_id: UUID
    reader_id: UUID
    sequence_number: int
    read_at: datetime


class MessageReadPage(ApiModel):
    reads: list[MessageReadResponse]
    has_more: bool


class CallSettingUpdate(ApiModel):
    calls_enabled: bool
