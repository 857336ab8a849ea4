"""Assembles the incident report: summary, schedule, entries in time order, exhibits."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from kinlog.jobs.progress import scale_progress
from kinlog.jobs.service import JobContext
from kinlog.pdf.blocks import Block
from kinlog.pdf.exhibits import ConvertedFile
from kinlog.pdf.renderer import create_work_directory
from kinlog.reports.citations import CitableFile, CitationIndex, build_exhibit_blocks, convert_exhibit_files
from kinlog.reports.documents import Document, build_contents_blocks, insert_month_headings, write_document
from kinlog.reports.formatting import DateFormatter
from kinlog.reports.incident_blocks import IncidentBlockBuilder
from kinlog.reports.incident_queries import IncidentEntry
from kinlog.reports.message_blocks import MessageBlockBuilder
from kinlog.reports.message_queries import MessageEntry
from kinlog.reports.periods import get_sort_time
from kinlog.reports.schedule_blocks import build_schedule_blocks
from kinlog.reports.schemas import ReportRequest
from kinlog.reports.sources import ReportSources, load_sources
from kinlog.reports.summary import build_summary_blocks

CONVERTED_PROGRESS = 0.6


def write_report(context: JobContext, workspace_id: UUID, request: ReportRequest) -> dict[str, object]:
    runtime = context.runtime
    sources = load_sources(context.session, workspace_id, request, runtime.clock.get_current_time())
    exhibit_files = list_exhibit_files(request, sources)
    converted_progress = CONVERTED_PROGRESS if exhibit_files else 0
    with create_work_directory(context.output_path.parent) as work_directory:
        report_conversion = scale_progress(context, 0, converted_progress).report_progress
        converted_files = convert_exhibit_files(runtime.storage, exhibit_files, work_directory, report_conversion)
        document = build_report(request, sources, converted_files)
        context = scale_progress(context, converted_progress, 1)
        return write_document(context, workspace_id, request, document, work_directory)


def list_exhibit_files(request: ReportRequest, sources: ReportSources) -> list[CitableFile]:
    files: list[CitableFile | None] = []
    if request.include_cited_documents:
        files += [document.attachment for entry in sources.incidents for document in entry.documents]
    if request.include_exhibits:
        files += [attachment for entry in sources.incidents for attachment in entry.attachments]
        files += [entry.message.attachment for entry in sources.messages]
    return [file for file in files if file is not None]


def sort_entries(sources: ReportSources, time_zone: ZoneInfo) -> list[tuple[datetime, IncidentEntry | MessageEntry]]:
    timed_entries: list[tuple[datetime, IncidentEntry | MessageEntry]] = [
        *((get_sort_time(entry.incident, time_zone), entry) for entry in sources.incidents),
        *((entry.message.sent_at, entry) for entry in sources.messages),
    ]
    return sorted(timed_entries, key=lambda timed_entry: timed_entry[0])


def build_report(request: ReportRequest, sources: ReportSources, converted_files: dict[str, ConvertedFile]) -> Document:
    dates = DateFormatter(request)
    citations = CitationIndex(dates, sources.redactor, converted_files)
    incident_builder = IncidentBlockBuilder(request, dates, sources.redactor, citations)
    message_builder = MessageBlockBuilder(
        sources.conversations, dates, sources.redactor, citations, request.lists_attachments
    )
    entry_count = 0
    entry_numbers_by_incident_id = {}
    timed_blocks: list[tuple[datetime, Block]] = []
    for sort_time, entry in sort_entries(sources, ZoneInfo(request.time_zone)):
        if isinstance(entry, IncidentEntry):
            entry_count += 1
            entry_numbers_by_incident_id[entry.incident.id] = entry_count
            timed_blocks.append((sort_time, incident_builder.build_block(entry, entry_count)))
        elif entry.message.system_event:
            timed_blocks.append((sort_time, message_builder.build_event_block(entry, entry.message.system_event)))
        else:
            entry_count += 1
            timed_blocks.append((sort_time, message_builder.build_block(entry, entry_count)))

    exhibits = list(citations.exhibits.values())
    summary_blocks = build_summary_blocks(request, sources, message_builder.describe_participants(), len(exhibits))
    section_blocks = [
        *build_schedule_blocks(sources, dates, entry_numbers_by_incident_id),
        *insert_month_headings(timed_blocks, dates, starts_page=True),
        *build_exhibit_blocks(exhibits),
    ]
    return Document(
        title="Incident report",
        blocks=[*summary_blocks, *build_contents_blocks(section_blocks), *section_blocks],
        entry_count=entry_count,
        cited_files=list(citations.cited_files.values()),
        author_name=sources.redactor.redact_text(sources.author_name),
    )
