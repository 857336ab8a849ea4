"""The ZIP writer that exports and bundles share. It streams every entry to disk."""

import hashlib
import logging
import shutil
import stat
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from pathlib import Path, PurePosixPath
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from pydantic_core import to_json

from kinlog.adapters.storage import FileDigest, FileStorage, compute_file_digest
from kinlog.files.file_names import (
    add_content_extension,
    replace_unprintable_characters,
    sanitize_file_name,
    split_extension,
)
from kinlog.jobs.service import JobContext

CHECKSUMS_PATH = "SHA256SUMS"
OMISSIONS_PATH = "FILES_LEFT_OUT.txt"
COPY_BUFFER_BYTES = 1024 * 1024
ENTRY_MODE = stat.S_IFREG | 0o644

logger = logging.getLogger(__name__)


class OmissionReason(StrEnum):
    GPS_POSITION = "It holds a GPS position, and was not selected."
    UNAVAILABLE = "It had not been uploaded from the phone, or had been removed."
    PURGED = "It is no longer stored."
    HASH_MISMATCH = "The stored copy does not match its SHA-256."


@dataclass(frozen=True)
class SourceFile:
    directory: str
    display_name: str
    mime: str
    sha256: str
    # None when the file has not been uploaded.
    storage_key: str | None


class ArchiveWriter:
    def __init__(self, zip_file: ZipFile, storage: FileStorage, modified_at: datetime) -> None:
        self._zip_file = zip_file
        self._storage = storage
        self._modified_at = modified_at
        self._checksum_lines: list[str] = []
        self._omission_notes: list[str] = []
        self._casefolded_paths: set[str] = set()

    def add_text(self, path: str, chunks: Iterable[str]) -> None:
        content_hash = hashlib.sha256()
        with self._zip_file.open(self._create_entry(path, ZIP_DEFLATED), "w") as entry:
            for chunk in chunks:
                content = chunk.encode()
                content_hash.update(content)
                entry.write(content)
        self._checksum_lines.append(f"{content_hash.hexdigest()}  {path}\n")

    def add_json_object(self, path: str, value: object) -> None:
        self.add_text(path, [serialize_json(value), "\n"])

    def add_json_array(self, path: str, items: Iterable[object]) -> None:
        self.add_text(path, serialize_json_array(items))

    def add_file(self, file: SourceFile) -> str | None:
        """Return the path of `file` in the archive, or None if it is listed as omitted."""
        if file.storage_key is None:
            self.omit_file(file, OmissionReason.UNAVAILABLE)
            return None
        source_path = self._storage.get_path(file.storage_key)
        if not source_path.exists():
            self.omit_file(file, OmissionReason.PURGED)
            return None
        digest = compute_file_digest(source_path)
        if digest.sha256 != file.sha256:
            logger.error("storage_key=%s does not match its recorded sha256", file.storage_key)
            self.omit_file(file, OmissionReason.HASH_MISMATCH)
            return None
        path = self._find_unused_path(file)
        self.copy_file(path, source_path, digest)
        return path

    def copy_file(self, path: str, source_path: Path, digest: FileDigest) -> None:
        # Photos, videos and PDFs are compressed already.
        entry_info = self._create_entry(path, ZIP_STORED)
        entry_info.file_size = digest.size_bytes
        with source_path.open("rb") as source, self._zip_file.open(entry_info, "w") as entry:
            shutil.copyfileobj(source, entry, COPY_BUFFER_BYTES)
        self._checksum_lines.append(f"{digest.sha256}  {path}\n")

    def omit_file(self, file: SourceFile, reason: OmissionReason) -> None:
        name = replace_unprintable_characters(file.display_name)
        self._omission_notes.append(f"{name}\nSHA-256: {file.sha256}\n{reason}\n\n")

    def add_manifests(self) -> None:
        if self._omission_notes:
            self.add_text(OMISSIONS_PATH, ["These files are not in this ZIP.\n\n", *self._omission_notes])
        self.add_text(CHECKSUMS_PATH, self._checksum_lines)

    def _find_unused_path(self, file: SourceFile) -> str:
        """Ignore case, because Windows and macOS would extract "a.jpg" over "A.jpg"."""
        file_name = sanitize_file_name(add_content_extension(file.display_name, file.mime))
        path = str(PurePosixPath(file.directory, file_name))
        stem, extension = split_extension(path)
        copy_number = 1
        while path.casefold() in self._casefolded_paths:
            copy_number += 1
            path = f"{stem} ({copy_number}){extension}"
        return path

    def _create_entry(self, path: str, compress_type: int) -> ZipInfo:
        self._casefolded_paths.add(path.casefold())
        entry_info = ZipInfo(path, self._modified_at.timetuple()[:6])
        entry_info.compress_type = compress_type
        entry_info.external_attr = ENTRY_MODE << 16
        return entry_info


@contextmanager
def open_archive(context: JobContext) -> Iterator[ArchiveWriter]:
    with ZipFile(context.output_path, "w") as zip_file:
        archive = ArchiveWriter(zip_file, context.runtime.storage, context.runtime.clock.get_current_time())
        yield archive
        archive.add_manifests()


def serialize_json(value: object) -> str:
    return to_json(value, indent=2).decode()


def serialize_json_array(items: Iterable[object]) -> Iterator[str]:
    yield "["
    for index, item in enumerate(items):
        yield (",\n" if index > 0 else "\n") + serialize_json(item)
    yield "\n]\n"
