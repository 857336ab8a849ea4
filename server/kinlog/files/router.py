from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Request
from fastapi.concurrency import run_in_threadpool

from kinlog.adapters.storage import FileDigest, flush_to_disk, write_stream
from kinlog.core.schemas import Sha256
from kinlog.dependencies import CurrentUser, RuntimeDependency
from kinlog.files import service
from kinlog.models.attachments import MAX_FILE_SIZE_BYTES, Attachment
from kinlog.runtime import Runtime
from kinlog.sync.records import AttachmentRecord
from kinlog.sync.versions import lock_workspace

BINARY_REQUEST_BODY = {"content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}}}

router = APIRouter(tags=["files"])


@router.put("/files/{id}", openapi_extra={"requestBody": BINARY_REQUEST_BODY})
async def upload_file(
    id: UUID,
    request: Request,
    user: CurrentUser,
    runtime: RuntimeDependency,
    declared_sha256: Annotated[Sha256, Header(alias="X-Content-SHA256")],
    content_length: Annotated[int, Header(include_in_schema=False)] = 0,
) -> AttachmentRecord:
    service.check_content_length(content_length)
    # Each step opens its own session, so that a slow upload holds no database connection.
    attachment = await run_in_threadpool(load_attachment, runtime, user.workspace_id, id)
    service.check_digest(attachment, FileDigest(attachment.size_bytes, declared_sha256))
    with runtime.storage.reserve_temporary_path() as temporary_path:
        service.check_digest(attachment, await write_stream(request.stream(), temporary_path, MAX_FILE_SIZE_BYTES))
        return await run_in_threadpool(commit_upload, runtime, user.workspace_id, id, temporary_path)


def load_attachment(runtime: Runtime, workspace_id: UUID, attachment_id: UUID) -> Attachment:
    with runtime.session_factory() as session:
        return service.get_uploadable_attachment(session, runtime.settings, workspace_id, attachment_id)


def commit_upload(runtime: Runtime, workspace_id: UUID, attachment_id: UUID, temporary_path: Path) -> AttachmentRecord:
    # The slow flush precedes the lock, so that it delays no push.
    flush_to_disk(temporary_path)
    with runtime.session_factory() as session:
        workspace = lock_workspace(session, workspace_id)
        # A purge or another upload may have committed while the body was streaming.
        attachment = service.get_uploadable_attachment(session, runtime.settings, workspace_id, attachment_id)
        runtime.storage.commit_file(temporary_path, attachment.storage_key)
        service.mark_uploaded(workspace, attachment, runtime.clock.get_current_time())
        session.commit()
        return AttachmentRecord.model_validate(attachment)
