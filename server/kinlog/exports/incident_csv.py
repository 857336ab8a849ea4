"""incidents.csv, in the dialect that Excel opens without an import step."""

import csv
import io
import unicodedata
from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from kinlog.exports.records import ExportedAttachment
from kinlog.models.incidents import Incident, TimePrecision
from kinlog.reports.severity import SEVERITY_LABELS

# Without it, Excel reads UTF-8 as the system's code page.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
# The date has three columns because Excel turns "2026-08" into 1 August 2026.
COLUMN_NAMES = [
    "Year",
    "Month",
    "Day",
    "Time",
    "Time zone",
    "Category",
    "Severity",
    "People",
    "Children",
    "Location",
    "Notes",
    "Cited documents",
    "Files",
    "File SHA-256",
    "Earlier versions",
    "Source",
    "Logged (UTC)",
    "First received (UTC)",
    "This version received (UTC)",
    "Incident ID",
]


@dataclass(frozen=True)
class IncidentReferences:
    category_names: Mapping[UUID, str]
    contact_names: Mapping[UUID, str]
    child_names: Mapping[UUID, str]
    document_titles: Mapping[UUID, str]
    attachments_by_incident_id: Mapping[UUID, list[ExportedAttachment]]
    revision_counts: Mapping[UUID, int]


def serialize_incidents(incidents: Iterable[Incident], references: IncidentReferences) -> Iterator[str]:
    yield BYTE_ORDER_MARK + serialize_row(COLUMN_NAMES)
    for incident in incidents:
        cells = build_time_cells(incident) | build_content_cells(incident, references)
        yield serialize_row(cells.get(column_name, "") for column_name in COLUMN_NAMES)


def serialize_row(cells: Iterable[str]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerow(map(neutralize_formula, cells))
    return buffer.getvalue()


def neutralize_formula(cell: str) -> str:
    # NFKC maps the full-width signs, which East Asian versions of Excel also evaluate.
    is_formula = unicodedata.normalize("NFKC", cell.lstrip()[:1]).startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell


def build_time_cells(incident: Incident) -> dict[str, str]:
    local_time = incident.occurred_at.astimezone(ZoneInfo(incident.time_zone))
    cells = {"Year": str(local_time.year), "Month": str(local_time.month)}
    if incident.occurred_at_precision is not TimePrecision.MONTH:
        cells["Day"] = str(local_time.day)
    if incident.occurred_at_precision is TimePrecision.MINUTE:
        cells["Time"] = f"{local_time:%H:%M}"
        cells["Time zone"] = f"{incident.time_zone} (UTC{local_time:%z})"
    return cells


def build_content_cells(incident: Incident, references: IncidentReferences) -> dict[str, str]:
    attachments = references.attachments_by_incident_id.get(incident.id, [])
    return {
        "Category": join_names([incident.category_id], references.category_names),
        "Severity": f"{incident.severity} {SEVERITY_LABELS[incident.severity]}",
        "People": join_names(incident.contact_ids, references.contact_names),
        "Children": join_names(incident.child_ids, references.child_names),
        "Location": incident.location or "",
        "Notes": incident.notes,
        "Cited documents": join_names(incident.document_ids, references.document_titles),
        "Files": "\n".join(attachment.path or f"{attachment.file_name} (left out)" for attachment in attachments),
        "File SHA-256": "\n".join(attachment.sha256 for attachment in attachments),
        "Earlier versions": str(references.revision_counts.get(incident.id, 0)),
        "Source": incident.source,
        "Logged (UTC)": format_timestamp(incident.created_at),
        "First received (UTC)": format_timestamp(incident.first_received_at),
        "This version received (UTC)": format_timestamp(incident.received_at),
        "Incident ID": str(incident.id),
    }


def join_names(record_ids: list[UUID], names_by_id: Mapping[UUID, str]) -> str:
    return "; ".join(names_by_id.get(record_id, str(record_id)) for record_id in record_ids)


def format_timestamp(timestamp: datetime) -> str:
    return f"{timestamp:%Y-%m-%d %H:%M:%S}"
