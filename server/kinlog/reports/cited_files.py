from kinlog.models.reports import Report
from kinlog.sync.records import AttachmentSummary


class CitedFile(AttachmentSummary):
    """A file that a report lists. `file_name` is as printed, so it has initials when the report does."""

    # None when the file had not been uploaded, or only an earlier version of its incident lists it.
    storage_key: str | None
    # The first entry that lists the file.
    entry_number: int
    exhibit_number: int | None


def list_cited_files(report: Report) -> list[CitedFile]:
    return [CitedFile.model_validate(cited_file) for cited_file in report.cited_files]
