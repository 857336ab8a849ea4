from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from kinlog.adapters.storage import StoredFile
from kinlog.auth.sessions import AuthenticatedUser
from kinlog.conversations.files import IS_FILE_SENT
from kinlog.conversations.service import build_membership_condition
from kinlog.models.conversations import Conversation, ConversationFile


def find_conversation_file(session: Session, user: AuthenticatedUser, file_id: UUID) -> StoredFile | None:
    """A file is private to its uploader until a message refers to it."""
    file = session.scalar(
        select(ConversationFile)
        .join(Conversation)
        .where(
            ConversationFile.id == file_id,
            build_membership_condition(user.id),
            or_(ConversationFile.uploader_id == user.id, IS_FILE_SENT),
        )
    )
    return StoredFile(file.storage_key, file.file_name, file.mime) if file else None
