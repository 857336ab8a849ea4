"""Routes with which a test applies a purge, or a restore from backup, to its own workspace only."""

from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import delete, select, true

from kinlog.dependencies import CurrentTime, CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.models.attachments import Attachment
from kinlog.models.sync import AppliedMutation, WorkspaceRow
from kinlog.sync.purge import RETENTION_PERIOD, purge_workspace
from kinlog.sync.rows import RECORD_SCHEMAS, Row, copy_rows, load_rows
from kinlog.sync.versions import lock_workspace

BACKED_UP_MODELS: list[type[WorkspaceRow]] = [*RECORD_SCHEMAS, AppliedMutation]


@dataclass(frozen=True)
class WorkspaceBackup:
    sync_version: int
    rows_by_model: dict[type[WorkspaceRow], list[Row]]


backups_by_workspace_id: dict[UUID, WorkspaceBackup] = {}
router = APIRouter(prefix="/dev/workspace")


@router.post("/purge")
def purge_deleted_records(user: CurrentUser, session: DatabaseSession, current_time: CurrentTime) -> None:
    purge_workspace(session, user.workspace_id, current_time + RETENTION_PERIOD)
    session.commit()


@router.post("/backup")
def back_up_workspace(user: CurrentUser, session: DatabaseSession) -> None:
    workspace = lock_workspace(session, user.workspace_id)
    rows_by_model = {model: load_rows(session, model, workspace.id, true()) for model in BACKED_UP_MODELS}
    backups_by_workspace_id[workspace.id] = WorkspaceBackup(workspace.sync_version, rows_by_model)


@router.post("/restore")
def restore_workspace(user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency) -> None:
    workspace = lock_workspace(session, user.workspace_id)
    backup = backups_by_workspace_id[workspace.id]
    backed_up_file_ids = {row["id"] for row in backup.rows_by_model[Attachment] if row["uploaded_at"]}
    for attachment in session.scalars(select(Attachment).filter_by(workspace_id=workspace.id)):
        if attachment.id not in backed_up_file_ids:
            runtime.storage.delete_file(attachment.storage_key)
    for model, rows in backup.rows_by_model.items():
        session.execute(delete(model).filter_by(workspace_id=workspace.id))
        copy_rows(session, model, rows)
    workspace.sync_version, workspace.sync_epoch = backup.sync_version, uuid4()
    session.commit()
