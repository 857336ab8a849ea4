import shutil
from threading import BoundedSemaphore
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from kinlog.adapters.storage import compute_file_digest
from kinlog.auth.sessions import AuthenticatedUser
from kinlog.conversations.metadata import copy_without_metadata
from kinlog.core.coordinates import remove_coordinates
from kinlog.files.file_names import add_content_extension, sanitize_file_name
from kinlog.files.quota import check_storage_quota
from kinlog.files.service import check_content_length
from kinlog.models.conversations import ConversationFile
from kinlog.runtime import Runtime

# Decoding one large photo takes hundreds of megabytes.
CONVERSION_SEMAPHORE = BoundedSemaphore(2)


def build_file_name(uploaded_name: str, mime: str) -> str:
    # Apple's Voice Memos names each M4A file after the street address at which it was recorded.
    if mime == "audio/mp4":
        return "Recording.m4a"
    # GPS camera apps put the position in the name.
    return add_content_extension(sanitize_file_name(remove_coordinates(uploaded_name)), mime)


def store_upload(
    runtime: Runtime,
    session: Session,
    user: AuthenticatedUser,
    conversation_id: UUID,
    file_name: str,
    content: BinaryIO,
) -> ConversationFile:
    """Store the copy without metadata and discard the original. The caller commits."""
    storage = runtime.storage
    with storage.reserve_temporary_path() as source_path, storage.reserve_temporary_path() as output_path:
        with source_path.open("wb") as source_file:
            shutil.copyfileobj(content, source_file)
        with CONVERSION_SEMAPHORE:
            mime = copy_without_metadata(source_path, output_path)
        digest = compute_file_digest(output_path)
        check_content_length(digest.size_bytes)
        check_storage_quota(session, runtime.settings, user.workspace_id, digest.size_bytes)

        file = ConversationFile(
            id=uuid4(),
            conversation_id=conversation_id,
            uploader_id=user.id,
            file_name=build_file_name(file_name, mime),
            mime=mime,
            size_bytes=digest.size_bytes,
            sha256=digest.sha256,
            uploaded_at=runtime.clock.get_current_time(),
        )
        storage.commit_file(output_path, file.storage_key)
    session.add(file)
    return file
