"""The first page of a report."""

from collections import Counter, defaultdict

from kinlog.models.conversations import MessageType
from kinlog.models.incidents import TimePrecision
from kinlog.pdf.blocks import Block, FieldsBlock, LabelledValue, NotesBlock, TableBlock
from kinlog.reports.documents import VERIFICATION_EXPLANATION
from kinlog.reports.formatting import format_count
from kinlog.reports.message_blocks import MESSAGE_EXPLANATIONS
from kinlog.reports.schemas import ReportRequest
from kinlog.reports.severity import SEVERITY_LABELS
from kinlog.reports.sources import ReportSources

ZERO_COUNT = "\N{EN DASH}"
AUTHORSHIP_EXPLANATION = (
    "Incidents are the author's own account, and severity is the author's own rating. “Logged” is when an entry "
    "was written, by the phone's clock. “Received” is when Kinlog's server stored it; "
    "the author cannot change that time."
)
VERSIONS_EXPLANATION = "An edited entry is followed by its earlier versions, showing what differs from the current one."
PRECISION_EXPLANATION = "Where the author gave only a day or a month, the entry comes first in that day or month."
FILTERS_EXPLANATION = "Messages and calls are selected by date only, never by category or child."
INITIALS_EXPLANATION = "Children's names have been replaced by initials, except inside photos and documents."
EXHIBITS_EXPLANATION = "Exhibits are copies scaled to fit the page. Each hash is that of the original file."


def build_summary_blocks(
    request: ReportRequest, sources: ReportSources, participants: list[LabelledValue], exhibit_count: int
) -> list[Block]:
    redactor, names_by_id = sources.redactor, sources.names_by_id
    category_names = [redactor.redact_text(names_by_id[category_id]) for category_id in request.category_ids]
    child_names = [redactor.redact_label(names_by_id[child_id]) for child_id in request.child_ids]
    fields = [
        LabelledValue("Author", redactor.redact_text(sources.author_name)),
        LabelledValue("Time zone", request.time_zone),
        LabelledValue("Categories", ", ".join(category_names) or "All"),
        LabelledValue("Children", ", ".join(child_names) or "All"),
        *participants,
        LabelledValue("Includes", ", ".join(list_contents(request, sources, exhibit_count))),
        LabelledValue("Left out", "; ".join(list_omissions(request))),
    ]
    return [
        FieldsBlock([field for field in fields if field.value]),
        *([build_severity_table(sources)] if sources.incidents else []),
        NotesBlock("How to read this report", list_explanations(request, sources, exhibit_count)),
    ]


def list_contents(request: ReportRequest, sources: ReportSources, exhibit_count: int) -> list[str]:
    type_counts = Counter(entry.message.type for entry in sources.messages)
    return select_applicable(
        {
            format_count(len(sources.incidents), "incident"): True,
            format_count(
                type_counts[MessageType.TEXT] + type_counts[MessageType.FILE], "message"
            ): request.include_messages,
            format_count(type_counts[MessageType.CALL_LOG], "call"): request.include_calls,
            format_count(exhibit_count, "exhibit"): exhibit_count > 0,
            "parenting schedule": request.include_schedule,
        }
    )


def list_omissions(request: ReportRequest) -> list[str]:
    return select_applicable(
        {
            "Attachment lists": not request.lists_attachments,
            "Messages": not request.include_messages,
            "Calls": not request.include_calls,
            "Copies of cited documents": not request.include_cited_documents,
            "Locations": not request.include_locations,
            "GPS coordinates": request.include_locations and not request.include_coordinates,
        }
    )


def list_explanations(request: ReportRequest, sources: ReportSources, exhibit_count: int) -> list[str]:
    has_edits = any(entry.earlier_versions for entry in sources.incidents)
    precisions = {entry.incident.occurred_at_precision for entry in sources.incidents}
    return select_applicable(
        {
            AUTHORSHIP_EXPLANATION: True,
            VERSIONS_EXPLANATION: has_edits,
            PRECISION_EXPLANATION: bool(precisions - {TimePrecision.MINUTE}),
            **dict.fromkeys(MESSAGE_EXPLANATIONS, bool(sources.conversations)),
            FILTERS_EXPLANATION: bool(sources.conversations and (request.category_ids or request.child_ids)),
            INITIALS_EXPLANATION: request.use_child_initials,
            EXHIBITS_EXPLANATION: exhibit_count > 0,
            VERIFICATION_EXPLANATION: True,
        }
    )


def select_applicable(conditions_by_text: dict[str, bool]) -> list[str]:
    return [text for text, is_applicable in conditions_by_text.items() if is_applicable]


def build_severity_table(sources: ReportSources) -> TableBlock:
    counts_by_category: dict[str, Counter[int]] = defaultdict(Counter)
    for entry in sources.incidents:
        counts_by_category[entry.current_version.category_name][entry.incident.severity] += 1
    categories = sorted(counts_by_category, key=lambda name: (-counts_by_category[name].total(), name))
    rows = [build_count_row(sources.redactor.redact_text(name), counts_by_category[name]) for name in categories]
    return TableBlock(
        caption="Incidents by category and severity",
        column_titles=["Category", *(f"{level} {label}" for level, label in SEVERITY_LABELS.items()), "Total"],
        rows=[*rows, build_count_row("All incidents", sum(counts_by_category.values(), Counter()))],
        column_widths=[2.4, 1, 1, 1.2, 1, 1, 0.9],
        is_numeric=True,
        bold_row_indexes=[len(rows)],
    )


def build_count_row(label: str, counts: Counter[int]) -> list[str]:
    return [
        label,
        *(f"{counts[level]:,}" if counts[level] else ZERO_COUNT for level in SEVERITY_LABELS),
        f"{counts.total():,}",
    ]
