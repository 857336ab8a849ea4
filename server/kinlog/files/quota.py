from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from kinlog.core.errors import ContentTooLargeError, ErrorCode
from kinlog.core.settings import Settings
from kinlog.models.attachments import Attachment


def check_storage_quota(session: Session, settings: Settings, workspace_id: UUID, added_bytes: int) -> None:
    used_bytes = session.execute(
        select(func.coalesce(func.sum(Attachment.size_bytes), 0)).where(
            Attachment.workspace_id == workspace_id, Attachment.uploaded_at.is_not(None)
        )
    ).scalar_one()
    if used_bytes + added_bytes > settings.storage_quota_bytes:
        raise ContentTooLargeError(
            ErrorCode.STORAGE_QUOTA_EXCEEDED,
            f"used_bytes={used_bytes} plus added_bytes={added_bytes} "
            f"exceeds storage_quota_bytes={settings.storage_quota_bytes}",
        )
