"""The only module that maps storage keys to paths."""

import hashlib
import os
import re
import shutil
from collections.abc import AsyncIterable, Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from uuid import uuid4

import aiofiles

from kinlog.core.errors import ContentTooLargeError, ErrorCode

STORAGE_KEY_PATTERN = re.compile(r"[a-z0-9-]+(/[a-z0-9-]+)+")


@dataclass(frozen=True)
class StoredFile:
    storage_key: str
    file_name: str
    mime: str


@dataclass(frozen=True)
class FileDigest:
    size_bytes: int
    sha256: str


class FileStorage:
    """Immutable files under `workspaces/<workspace_id>/` and `conversations/<conversation_id>/`."""

    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory
        self._temporary_directory = root_directory / "temporary"
        self._temporary_directory.mkdir(parents=True, exist_ok=True)

    def get_path(self, storage_key: str) -> Path:
        if not STORAGE_KEY_PATTERN.fullmatch(storage_key):
            raise ValueError(f"storage_key={storage_key!r} does not match {STORAGE_KEY_PATTERN.pattern}")
        return self._root_directory / storage_key

    @contextmanager
    def reserve_temporary_path(self) -> Iterator[Path]:
        """Yield an unused path on the storage volume. A file left there is deleted on exit."""
        temporary_path = self._temporary_directory / str(uuid4())
        try:
            yield temporary_path
        finally:
            temporary_path.unlink(missing_ok=True)

    def commit_file(self, temporary_path: Path, storage_key: str) -> None:
        """Move `temporary_path` to `storage_key` so that the file survives a power loss."""
        path = self.get_path(storage_key)
        path.parent.mkdir(parents=True, exist_ok=True)
        flush_to_disk(temporary_path)
        temporary_path.replace(path)
        for relative_directory in Path(storage_key).parents:
            flush_to_disk(self._root_directory / relative_directory)

    def delete_file(self, storage_key: str) -> None:
        self.get_path(storage_key).unlink(missing_ok=True)

    def delete_stale_temporary_files(self, modified_before: datetime) -> None:
        """Delete what a killed process left in the temporary directory."""
        for path in self._temporary_directory.iterdir():
            # Another process can commit or delete the file at any time.
            with suppress(FileNotFoundError):
                if path.stat().st_mtime >= modified_before.timestamp():
                    continue
                if path.is_dir():
                    shutil.rmtree(path)
                else:
                    path.unlink()

    def delete_directory(self, storage_key: str) -> None:
        directory = self.get_path(storage_key)
        if directory.exists():
            shutil.rmtree(directory)


def flush_to_disk(path: Path) -> None:
    file_descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(file_descriptor)
    finally:
        os.close(file_descriptor)


def compute_file_digest(path: Path) -> FileDigest:
    with path.open("rb") as file:
        return FileDigest(path.stat().st_size, hashlib.file_digest(file, "sha256").hexdigest())


async def write_stream(chunks: AsyncIterable[bytes], path: Path, max_size_bytes: int) -> FileDigest:
    content_hash = hashlib.sha256()
    size_bytes = 0
    async with aiofiles.open(path, "wb") as file:
        async for chunk in chunks:
            size_bytes += len(chunk)
            if size_bytes > max_size_bytes:
                raise ContentTooLargeError(ErrorCode.FILE_TOO_LARGE, f"file exceeds max_size_bytes={max_size_bytes}")
            content_hash.update(chunk)
            await file.write(chunk)
    return FileDigest(size_bytes, content_hash.hexdigest())
