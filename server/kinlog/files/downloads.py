from uuid import UUID

from sqlalchemy.orm import Session

from kinlog.adapters.storage import StoredFile
from kinlog.auth.sessions import AuthenticatedUser
from kinlog.models.attachments import Attachment


def find_attachment_file(session: Session, user: AuthenticatedUser, file_id: UUID) -> StoredFile | None:
    attachment = session.get(Attachment, (user.workspace_id, file_id))
    if attachment is None or attachment.uploaded_at is None:
        return None
    return StoredFile(attachment.storage_key, attachment.file_name, attachment.mime)
