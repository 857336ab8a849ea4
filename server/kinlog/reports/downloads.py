from uuid import UUID

from sqlalchemy.orm import Session

from kinlog.adapters.storage import StoredFile
from kinlog.auth.sessions import AuthenticatedUser
from kinlog.models.reports import Report


def find_report_file(session: Session, user: AuthenticatedUser, file_id: UUID) -> StoredFile | None:
    report = session.get(Report, file_id)
    if report is None or report.workspace_id != user.workspace_id or report.file_remote_id is None:
        return None
    return StoredFile(report.storage_key, report.file_name, "application/pdf")
