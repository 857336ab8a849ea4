from collections.abc import Callable
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, UploadFile
from sqlalchemy.orm import Session

from kinlog.conversations import events, messages, reads, service, uploads
from kinlog.conversations.schemas import (
    MAX_SEQUENCE_NUMBER,
    CallSettingUpdate,
    ConversationFileResponse,
    ConversationResponse,
    MessagePage,
    MessageReadPage,
)
from kinlog.core.errors import ConflictError, ErrorCode
from kinlog.dependencies import CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.files.service import check_content_length
from kinlog.models.conversations import Conversation, SystemEvent
from kinlog.rate_limits.service import RateLimit
from kinlog.runtime import Runtime

PAGE_SIZE = 500
CHANGES_PER_USER = RateLimit("conversation_changes_per_user", max_count=30, window=timedelta(hours=1))
UPLOADS_PER_USER = RateLimit("conversation_uploads_per_user", max_count=60, window=timedelta(minutes=15))

Since = Annotated[int, Query(ge=0, le=MAX_SEQUENCE_NUMBER, description="An exclusive sequence number")]

router = APIRouter(prefix="/conversations", tags=["conversations"])


@router.get("")
def list_conversations(user: CurrentUser, session: DatabaseSession) -> list[ConversationResponse]:
    return [ConversationResponse.model_validate(row) for row in service.list_conversations(session, user.id)]


@router.get("/{id}/messages")
def list_messages(id: UUID, user: CurrentUser, session: DatabaseSession, since: Since = 0) -> MessagePage:
    conversation = service.get_conversation(session, user.id, id)
    rows = messages.list_messages(session, conversation, since, PAGE_SIZE + 1)
    return MessagePage.model_validate({"messages": rows[:PAGE_SIZE], "has_more": len(rows) > PAGE_SIZE})


@router.get("/{id}/reads")
def list_message_reads(id: UUID, user: CurrentUser, session: DatabaseSession, since: Since = 0) -> MessageReadPage:
    """List the other member's reads."""
    conversation = service.get_conversation(session, user.id, id)
    rows = reads.list_reads(session, conversation, conversation.get_other_member_id(user.id), since, PAGE_SIZE + 1)
    return MessageReadPage.model_validate({"reads": rows[:PAGE_SIZE], "has_more": len(rows) > PAGE_SIZE})


@router.post("/{id}/files")
def upload_conversation_file(
    id: UUID,
    file: UploadFile,
    user: CurrentUser,
    session: DatabaseSession,
    runtime: RuntimeDependency,
    file_name: Annotated[str, Form(alias="fileName", description="Replaces the file name of the part")] = "",
) -> ConversationFileResponse:
    service.check_conversation_open(service.get_conversation(session, user.id, id))
    check_content_length(file.size or 0)
    # This commit also returns the database connection before the slow conversion.
    runtime.rate_limiter.enforce_limit(session, UPLOADS_PER_USER, user.id, runtime.clock.get_current_time())
    stored_file = uploads.store_upload(runtime, session, user, id, file_name or file.filename or "", file.file)
    session.commit()
    return ConversationFileResponse.model_validate(stored_file)


@router.post("/{id}/close")
def close_conversation(
    id: UUID, user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency
) -> ConversationResponse:
    return apply_change(runtime, session, user.id, id, lambda row: service.close_conversation(row, user.id))


@router.post("/{id}/reopen")
def reopen_conversation(
    id: UUID, user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency
) -> ConversationResponse:
    return apply_change(runtime, session, user.id, id, lambda row: service.reopen_conversation(session, row, user.id))


@router.put("/{id}/calls")
def update_call_setting(
    id: UUID, body: CallSettingUpdate, user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency
) -> ConversationResponse:
    return apply_change(
        runtime, session, user.id, id, lambda row: service.set_calls_enabled(row, user.id, body.calls_enabled)
    )


def apply_change(
    runtime: Runtime,
    session: Session,
    user_id: UUID,
    conversation_id: UUID,
    change_conversation: Callable[[Conversation], SystemEvent | None],
) -> ConversationResponse:
    """Commit a change together with the system message that records it. That message makes clients refetch."""
    current_time = runtime.clock.get_current_time()
    runtime.rate_limiter.enforce_limit(session, CHANGES_PER_USER, user_id, current_time)
    conversation = service.get_conversation(session, user_id, conversation_id, lock=True)
    if conversation.is_read_only:
        raise ConflictError(ErrorCode.CONVERSATION_CLOSED, f"conversation_id={conversation_id} is read-only")
    if system_event := change_conversation(conversation):
        message = messages.append_message(session, conversation, user_id, system_event, current_time)
        session.commit()
        events.publish_message(runtime.event_bus, conversation, message)
    return ConversationResponse.model_validate(conversation)
