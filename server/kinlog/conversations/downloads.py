from uuid import UUID

from sqlalchemy.orm import Session

from kinlog.adapters.storage import StoredFile
from kinlog.auth.sessions import AuthenticatedUser


def find_conversation_file(session: Session, user: AuthenticatedUser, file_id: UUID) -> StoredFile | None:
    return None  # SCAFFOLD
