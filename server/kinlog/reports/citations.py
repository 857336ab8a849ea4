"""Numbers the files that entries cite, and builds the exhibit section."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from pathlib import Path

from kinlog.adapters.storage import FileStorage
from kinlog.core.errors import ContentTooLargeError, ErrorCode
from kinlog.models.attachments import Attachment
from kinlog.models.conversations import ConversationFile
from kinlog.pdf.blocks import Block, ExhibitPageBlock, FileCitation, HeadingBlock, IndexBlock
from kinlog.pdf.exhibits import ConvertedFile, convert_file
from kinlog.pdf.processes import map_concurrently
from kinlog.reports.cited_files import CitedFile
from kinlog.reports.formatting import DateFormatter, format_file_size
from kinlog.reports.redaction import Redactor
from kinlog.sync.records import AttachmentSummary

# Merging holds every exhibit in memory.
MAX_EXHIBIT_BYTES = 400 * 1024**2
MAX_EXHIBIT_PAGE_COUNT = 5000
MAX_LISTED_ENTRY_COUNT = 12
NOT_UPLOADED_WARNING = "Not yet uploaded: Kinlog has this file's name and hash, but not the file."
REMOVED_WARNING = "Removed from the entry in a later version."

CitableFile = Attachment | ConversationFile


@dataclass(frozen=True)
class Exhibit:
    number: int
    title: str
    sha256: str
    content: ConvertedFile
    entry_numbers: set[int] = field(default_factory=set)

    def describe_entries(self) -> str:
        numbers = ", ".join(map(str, sorted(self.entry_numbers)[:MAX_LISTED_ENTRY_COUNT]))
        unlisted_count = len(self.entry_numbers) - MAX_LISTED_ENTRY_COUNT
        if unlisted_count > 0:
            return f"entries {numbers} and {unlisted_count} more"
        return f"entry {numbers}" if len(self.entry_numbers) == 1 else f"entries {numbers}"


def convert_exhibit_files(
    storage: FileStorage, files: Sequence[CitableFile], work_directory: Path, report_progress: Callable[[float], None]
) -> dict[str, ConvertedFile]:
    """The result is keyed by SHA-256, so that a file attached to several entries is one exhibit."""
    files_by_sha256 = {file.sha256: file for file in files if file.uploaded_at is not None}
    converted_files = map_concurrently(
        lambda file: convert_file(storage.get_path(file.storage_key), file.mime, work_directory),
        list(files_by_sha256.values()),
        report_progress,
    )
    pages = [page for converted_file in converted_files for page in converted_file.pages]
    size_bytes = sum(path.stat().st_size for path in {page.path for page in pages})
    if size_bytes > MAX_EXHIBIT_BYTES or len(pages) > MAX_EXHIBIT_PAGE_COUNT:
        detail = f"exhibits with size_bytes={size_bytes} and page_count={len(pages)} exceed the limit"
        raise ContentTooLargeError(ErrorCode.REPORT_TOO_LARGE, detail)
    return dict(zip(files_by_sha256, converted_files, strict=True))


@dataclass(frozen=True)
class CitationIndex:
    """Exhibit numbers follow the order of the `cite_file` calls."""

    dates: DateFormatter
    redactor: Redactor
    converted_files: dict[str, ConvertedFile]
    exhibits: dict[str, Exhibit] = field(default_factory=dict)
    cited_files: dict[str, CitedFile] = field(default_factory=dict)

    def cite_file(self, file: CitableFile, entry_number: int, document_title: str | None = None) -> FileCitation:
        name = self.redactor.redact_label(file.file_name)
        if document_title is not None:
            name = f"{self.redactor.redact_text(document_title)} ({name})"
        details = format_file_size(file.size_bytes)
        if file.uploaded_at is None:
            self._record_file(file, None, entry_number, None)
            return FileCitation(name, details, file.sha256, warning=NOT_UPLOADED_WARNING)
        converted_file = self.converted_files.get(file.sha256, ConvertedFile())
        exhibit_number = None
        if converted_file.pages:
            new_exhibit = Exhibit(len(self.exhibits) + 1, name, file.sha256, converted_file)
            exhibit = self.exhibits.setdefault(file.sha256, new_exhibit)
            exhibit.entry_numbers.add(entry_number)
            exhibit_number = exhibit.number
        self._record_file(file, file.storage_key, entry_number, exhibit_number)
        # A message's file is dated by its message. Its upload time would show when the sender began a draft.
        if isinstance(file, Attachment):
            details += f" · uploaded {self.dates.format_timestamp(file.uploaded_at)}"
        return FileCitation(name, details, file.sha256, exhibit_number, converted_file.warning)

    def cite_removed_file(self, file: AttachmentSummary, entry_number: int) -> FileCitation:
        """The author may have attached the file by mistake, so it is neither appended nor offered as an original."""
        self._record_file(file, None, entry_number, None)
        name = self.redactor.redact_label(file.file_name)
        return FileCitation(name, format_file_size(file.size_bytes), file.sha256, warning=REMOVED_WARNING)

    def _record_file(
        self,
        file: CitableFile | AttachmentSummary,
        storage_key: str | None,
        entry_number: int,
        exhibit_number: int | None,
    ) -> None:
        cited_file = CitedFile(
            id=file.id,
            file_name=self.redactor.redact_label(file.file_name),
            mime=file.mime,
            size_bytes=file.size_bytes,
            sha256=file.sha256,
            storage_key=storage_key,
            entry_number=entry_number,
            exhibit_number=exhibit_number,
        )
        self.cited_files.setdefault(storage_key or str(file.id), cited_file)


def build_exhibit_blocks(exhibits: Sequence[Exhibit]) -> list[Block]:
    if not exhibits:
        return []
    index_rows = [
        [f"Exhibit {exhibit.number}", exhibit.title, exhibit.describe_entries().capitalize()] for exhibit in exhibits
    ]
    page_blocks = [
        ExhibitPageBlock(
            exhibit_number=exhibit.number,
            title=exhibit.title,
            details=f"Cited in {exhibit.describe_entries()} · Sheet {index + 1} of {len(exhibit.content.pages)}",
            sha256=exhibit.sha256,
            source_name=page.path.name,
            source_page_number=page.page_number,
            is_first_page=index == 0,
            warning=exhibit.content.warning,
        )
        for exhibit in exhibits
        for index, page in enumerate(exhibit.content.pages)
    ]
    return [
        HeadingBlock("Index of exhibits", starts_page=True),
        IndexBlock("", ["Exhibit", "File", "Cited in"], index_rows, column_widths=[1.2, 5, 2.4]),
        *page_blocks,
    ]
