"""What a report and a transcript share: month headings, contents, the page setup and the verification record."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import datetime
from itertools import groupby
from pathlib import Path
from uuid import UUID

from kinlog.adapters.storage import compute_file_digest
from kinlog.jobs.progress import scale_progress
from kinlog.jobs.service import JobContext
from kinlog.models.reports import PdfVerification
from kinlog.pdf.blocks import Block, HeadingBlock, IncidentBlock, IndexBlock, MessageBlock, PageSetup, TitleBlock
from kinlog.pdf.renderer import render_pdf
from kinlog.reports.cited_files import CitedFile
from kinlog.reports.formatting import DateFormatter, get_paper
from kinlog.reports.schemas import PdfRequest
from kinlog.reports.verification import create_verification_code

VERIFICATION_EXPLANATION = (
    "A SHA-256 hash changes if its file changes. The address at the foot of each page shows the hash of this PDF."
)
# Merging and storing the file take the rest.
RENDERED_PROGRESS = 0.9
MIN_CONTENTS_SECTION_COUNT = 3


@dataclass(frozen=True)
class Document:
    title: str
    blocks: list[Block]
    entry_count: int
    cited_files: list[CitedFile] = field(default_factory=list)
    author_name: str | None = None


def insert_month_headings(
    timed_blocks: Iterable[tuple[datetime, Block]], dates: DateFormatter, *, starts_page: bool
) -> list[Block]:
    blocks: list[Block] = []
    for month, group in groupby(timed_blocks, key=lambda timed_block: dates.format_month(timed_block[0])):
        blocks += [HeadingBlock(month, starts_page=starts_page and not blocks), *(block for _, block in group)]
    return blocks


def build_contents_blocks(blocks: Iterable[Block]) -> list[Block]:
    """`blocks` starts with a heading. A short document gets no table of contents."""
    entry_numbers_by_title: dict[str, list[int]] = {}
    for block in blocks:
        if isinstance(block, HeadingBlock):
            entry_numbers = entry_numbers_by_title.setdefault(block.title, [])
        elif isinstance(block, IncidentBlock | MessageBlock):
            entry_numbers.append(block.number)
    if len(entry_numbers_by_title) < MIN_CONTENTS_SECTION_COUNT:
        return []
    rows = [[title, format_number_range(numbers)] for title, numbers in entry_numbers_by_title.items()]
    return [IndexBlock("Contents", ["Section", "Entries"], rows, column_widths=[3, 1])]


def format_number_range(numbers: list[int]) -> str:
    if len(numbers) > 1:
        return f"{numbers[0]} to {numbers[-1]}"
    return str(numbers[0]) if numbers else ""


def write_document(
    context: JobContext, workspace_id: UUID, request: PdfRequest, document: Document, work_directory: Path
) -> dict[str, object]:
    """Render `document` to `context.output_path`, make it verifiable, and return the column values of its report."""
    runtime = context.runtime
    dates = DateFormatter(request)
    code = create_verification_code()
    generated_at = runtime.clock.get_current_time()
    page_setup = PageSetup(
        paper=get_paper(request.locale),
        title=document.title,
        running_header=" · ".join(filter(None, [document.author_name, dates.format_period()])),
        generated_at=dates.format_timestamp(generated_at),
        verification_url=f"{runtime.settings.public_url.rstrip('/')}/verify/{code}",
    )
    blocks = [TitleBlock(document.title, dates.format_period()), *document.blocks]
    report_progress = scale_progress(context, 0, RENDERED_PROGRESS).report_progress
    page_count = render_pdf(page_setup, blocks, work_directory, context.output_path, report_progress)
    sha256 = compute_file_digest(context.output_path).sha256
    with runtime.session_factory.begin() as session:
        session.add(PdfVerification(code=code, workspace_id=workspace_id, generated_at=generated_at, sha256=sha256))
    return {
        "verification_code": code,
        "page_count": page_count,
        "entry_count": document.entry_count,
        "cited_files": [cited_file.model_dump(mode="json") for cited_file in document.cited_files],
    }
