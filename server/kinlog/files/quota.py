from uuid import UUID

from sqlalchemy import func, select, union_all
from sqlalchemy.orm import Session

from kinlog.core.errors import ContentTooLargeError, ErrorCode
from kinlog.core.settings import Settings
from kinlog.models.accounts import Workspace
from kinlog.models.attachments import Attachment
from kinlog.models.conversations import ConversationFile


def get_used_bytes(session: Session, workspace_id: UUID) -> int:
    """Count the workspace's files and those that its owner sent in conversations."""
    sizes = union_all(
        select(Attachment.size_bytes).where(
            Attachment.workspace_id == workspace_id, Attachment.uploaded_at.is_not(None)
        ),
        select(ConversationFile.size_bytes)
        .join(Workspace, Workspace.owner_id == ConversationFile.uploader_id)
        .where(Workspace.id == workspace_id),
    ).subquery()
    return session.scalar(select(func.sum(sizes.c.size_bytes))) or 0


def check_storage_quota(session: Session, settings: Settings, workspace_id: UUID, added_bytes: int) -> None:
    used_bytes = get_used_bytes(session, workspace_id)
    if used_bytes + added_bytes > settings.storage_quota_bytes:
        raise ContentTooLargeError(
            ErrorCode.STORAGE_QUOTA_EXCEEDED,
            f"used_bytes={used_bytes} plus added_bytes={added_bytes} "
            f"exceeds storage_quota_bytes={settings.storage_quota_bytes}",
        )
