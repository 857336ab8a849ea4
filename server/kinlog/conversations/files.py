from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from kinlog.core.errors import NotFoundError
from kinlog.models.conversations import ConversationFile, Message

UNSENT_FILE_LIFETIME = timedelta(days=7)
IS_FILE_SENT = exists().where(Message.attachment_id == ConversationFile.id)


def get_uploaded_file(session: Session, conversation_id: UUID, uploader_id: UUID, file_id: UUID) -> ConversationFile:
    file = session.scalar(
        select(ConversationFile).filter_by(id=file_id, conversation_id=conversation_id, uploader_id=uploader_id)
    )
    if file is None:
        raise NotFoundError(f"attachment_id={file_id} was not uploaded to conversation_id={conversation_id}")
    return file


def delete_unsent_file_rows(session: Session, current_time: datetime) -> Sequence[ConversationFile]:
    return session.scalars(
        delete(ConversationFile)
        .where(ConversationFile.uploaded_at < current_time - UNSENT_FILE_LIFETIME, ~IS_FILE_SENT)
        .returning(ConversationFile)
    ).all()
