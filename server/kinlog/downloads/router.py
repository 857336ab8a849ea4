from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from kinlog.core.errors import NotFoundError
from kinlog.dependencies import CurrentUser, DatabaseSession, RuntimeDependency
from kinlog.downloads import service

router = APIRouter(tags=["files"])


@router.get("/files/{id}", response_class=FileResponse)
def download_file(id: UUID, user: CurrentUser, session: DatabaseSession, runtime: RuntimeDependency) -> FileResponse:
    stored_file = service.get_readable_file(session, user, id)
    path = runtime.storage.get_path(stored_file.storage_key)
    if not path.is_file():
        raise NotFoundError(f"file_id={id} is missing from storage")
    # FileResponse's own `filename` parameter leaves "/" unescaped.
    encoded_name = quote(stored_file.file_name or str(id), safe="")
    return FileResponse(
        path,
        media_type=stored_file.mime,
        headers={"Content-Disposition": f"attachment; filename*=utf-8''{encoded_name}"},
    )
