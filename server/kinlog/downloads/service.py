from uuid import UUID

from sqlalchemy.orm import Session

from kinlog.adapters.storage import StoredFile
from kinlog.auth.sessions import AuthenticatedUser
from kinlog.conversations.downloads import find_conversation_file
from kinlog.core.errors import NotFoundError
from kinlog.exports.downloads import find_export_file
from kinlog.files.downloads import find_attachment_file
from kinlog.reports.downloads import find_report_file


def get_readable_file(session: Session, user: AuthenticatedUser, file_id: UUID) -> StoredFile:
    """Each finder returns only files that `user` may read."""
    for find_file in (find_conversation_file, find_attachment_file, find_report_file, find_export_file):
        if stored_file := find_file(session, user, file_id):
            return stored_file
    raise NotFoundError(f"file_id={file_id} not found")
