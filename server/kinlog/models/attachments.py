from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from kinlog.models.sync import EditableRow, create_sync_index

MAX_FILE_SIZE_BYTES = 25 * 1024 * 1024


class AttachmentOwnerType(StrEnum):
    INCIDENT = auto()
    DOCUMENT = auto()
    CHILD = auto()


class AttachmentKind(StrEnum):
    PHOTO = auto()
    DOCUMENT = auto()
    SCREENSHOT = auto()
    AUDIO = auto()
    OTHER = auto()


def build_attachment_storage_key(workspace_id: UUID, attachment_id: UUID) -> str:
    return f"workspaces/{workspace_id}/attachments/{attachment_id}"


class Attachment(EditableRow):
    __tablename__ = "attachment"
    __table_args__ = (create_sync_index(), Index(None, "workspace_id", "owner_id"))

    owner_type: Mapped[AttachmentOwnerType]
    owner_id: Mapped[UUID]
    kind: Mapped[AttachmentKind]
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    uploaded_at: Mapped[datetime | None]

    @property
    def storage_key(self) -> str:
        return build_attachment_storage_key(self.workspace_id, self.id)

    @property
    def remote_id(self) -> UUID | None:
        return self.id if self.uploaded_at else None

    @property
    def upload_state(self) -> str:
        return "done" if self.uploaded_at else "pending"
