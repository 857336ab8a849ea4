"""The ZIP of one report: its PDF and the original files that it cites."""

from kinlog.adapters.storage import FileStorage
from kinlog.core.errors import NotFoundError
from kinlog.exports.archive import OmissionReason, SourceFile, open_archive
from kinlog.exports.schemas import BundleRequest, ReportOriginal
from kinlog.files.gps_detection import has_gps_position
from kinlog.jobs.progress import iterate_with_progress
from kinlog.jobs.service import JobContext
from kinlog.models.reports import Report
from kinlog.reports.cited_files import CitedFile, list_cited_files


def list_originals(storage: FileStorage, report: Report) -> list[ReportOriginal]:
    """Return the files with a GPS position first, and each group in the report's order."""
    originals = [inspect_cited_file(storage, cited_file) for cited_file in list_cited_files(report)]
    return sorted(originals, key=lambda original: not original.has_gps_position)


def inspect_cited_file(storage: FileStorage, cited_file: CitedFile) -> ReportOriginal:
    original = ReportOriginal(**dict(cited_file), is_available=False, has_gps_position=False)
    if cited_file.storage_key is not None:
        path = storage.get_path(cited_file.storage_key)
        original.is_available = path.exists()
        original.has_gps_position = original.is_available and has_gps_position(path.read_bytes())
    return original


def write_bundle(context: JobContext, report: Report, request: BundleRequest) -> None:
    with open_archive(context) as archive:
        if archive.add_file(describe_report_file(report, directory="")) is None:
            raise NotFoundError(f"file of report_id={report.id} not found")
        for cited_file in iterate_with_progress(context, list_cited_files(report)):
            source_file = describe_cited_file(cited_file)
            is_selected = cited_file.id in request.included_gps_file_ids
            if not is_selected and inspect_cited_file(context.runtime.storage, cited_file).has_gps_position:
                archive.omit_file(source_file, OmissionReason.GPS_POSITION)
            else:
                archive.add_file(source_file)


def describe_report_file(report: Report, directory: str) -> SourceFile:
    return SourceFile(directory, report.file_name, "application/pdf", report.sha256 or "", report.storage_key)


def describe_cited_file(cited_file: CitedFile) -> SourceFile:
    if cited_file.exhibit_number is None:
        label = f"Entry {cited_file.entry_number}"
    else:
        label = f"Exhibit {cited_file.exhibit_number}"
    display_name = f"{label} - {cited_file.file_name}"
    return SourceFile("originals", display_name, cited_file.mime, cited_file.sha256, cited_file.storage_key)
