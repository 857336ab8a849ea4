from dataclasses import dataclass

from kinlog.models.incidents import IncidentSource
from kinlog.pdf.blocks import IncidentBlock, IncidentVersion, LabelledValue
from kinlog.reports.citations import CitationIndex
from kinlog.reports.formatting import DateFormatter
from kinlog.reports.incident_queries import IncidentEntry
from kinlog.reports.locations import format_location
from kinlog.reports.redaction import Redactor
from kinlog.reports.schemas import ReportRequest
from kinlog.reports.severity import SEVERITY_LABELS
from kinlog.sync.records import IncidentSnapshot

EMPTY_VALUE = "(none)"
# The other values of the current version have their own place in the layout.
DETAIL_LABELS = ["Local time", "People", "Children", "Location"]


@dataclass(frozen=True)
class IncidentBlockBuilder:
    request: ReportRequest
    dates: DateFormatter
    redactor: Redactor
    citations: CitationIndex

    def build_block(self, entry: IncidentEntry, number: int) -> IncidentBlock:
        values = self._format_values(entry.current_version)
        documents = [
            self.citations.cite_file(document.attachment, number, document.title)
            for document in entry.documents
            if document.attachment and self.request.include_cited_documents
        ]
        attachments = entry.attachments if self.request.lists_attachments else []
        labels = DETAIL_LABELS if len(documents) == len(entry.documents) else [*DETAIL_LABELS, "Cites"]
        return IncidentBlock(
            number=number,
            occurred_at=values["When"],
            category=values["Category"],
            severity=entry.incident.severity,
            severity_label=values["Severity"],
            documents=documents,
            current_version=IncidentVersion(
                notes=values["Notes"],
                fields=[LabelledValue(label, values[label]) for label in labels if values[label]],
                files=[self.citations.cite_file(attachment, number) for attachment in attachments],
                provenance=self._describe_provenance(entry),
            ),
            earlier_versions=[
                self._build_earlier_version(entry, version, number) for version in entry.earlier_versions
            ],
        )

    def _build_earlier_version(self, entry: IncidentEntry, version: IncidentSnapshot, number: int) -> IncidentVersion:
        """Hold only what differs from the current version."""
        current_values = self._format_values(entry.current_version)
        changed_values = {
            label: value for label, value in self._format_values(version).items() if value != current_values[label]
        }
        notes = changed_values.pop("Notes") if changed_values.get("Notes") else ""
        current_file_ids = {attachment.id for attachment in entry.attachments}
        return IncidentVersion(
            notes=notes,
            fields=[LabelledValue(label, value or EMPTY_VALUE) for label, value in changed_values.items()],
            files=[
                self.citations.cite_removed_file(file, number)
                for file in version.attachments
                if file.id not in current_file_ids and self.request.lists_attachments
            ],
            provenance=self._describe_version("Written", version),
        )

    def _format_values(self, version: IncidentSnapshot) -> dict[str, str]:
        redact_text = self.redactor.redact_text
        file_names = sorted(self.redactor.redact_label(file.file_name) for file in version.attachments)
        return {
            "When": self.dates.format_occurrence(version),
            "Local time": self.dates.format_other_zone_time(version),
            "Category": redact_text(version.category_name),
            "Severity": f"{version.severity} {SEVERITY_LABELS[version.severity]}",
            "People": ", ".join(map(redact_text, version.contact_names)),
            "Children": ", ".join(map(self.redactor.redact_label, version.child_names)),
            "Location": redact_text(format_location(version, self.request)),
            "Cites": ", ".join(map(redact_text, version.document_titles)),
            "Attached": ", ".join(file_names) if self.request.lists_attachments else "",
            "Notes": redact_text(version.notes.strip()),
        }

    def _describe_provenance(self, entry: IncidentEntry) -> str:
        logged_at = self.dates.format_timestamp(entry.incident.created_at)
        lines = [f"Logged {logged_at} · Received {self.dates.format_timestamp(entry.incident.first_received_at)}"]
        if entry.earlier_versions:
            lines.append(self._describe_version("Last edited", entry.current_version))
        if entry.incident.source is IncidentSource.VOICE:
            lines.append("Drafted automatically from a voice note, then confirmed by the author")
        return "\n".join(lines)

    def _describe_version(self, action: str, version: IncidentSnapshot) -> str:
        written_at = self.dates.format_timestamp(version.updated_at)
        return f"{action} {written_at} · Received {self.dates.format_timestamp(version.received_at)}"
