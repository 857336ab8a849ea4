"""The content of a PDF. `templates/document.typ` has one layout function for each `Block` type."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class LabelledValue:
    label: str
    value: str
    is_monospace: bool = False


@dataclass(frozen=True)
class FileCitation:
    name: str
    details: str
    sha256: str
    exhibit_number: int | None = None
    warning: str | None = None


@dataclass(frozen=True)
class IncidentVersion:
    notes: str
    fields: list[LabelledValue]
    files: list[FileCitation]
    provenance: str


@dataclass(frozen=True)
class Sender:
    # Identifies the account. It prints as a badge, which a self-chosen name cannot imitate.
    letter: str
    name: str


@dataclass(frozen=True)
class TitleBlock:
    title: str
    subtitle: str


@dataclass(frozen=True)
class HeadingBlock:
    """Also a bookmark."""

    title: str
    starts_page: bool = False


@dataclass(frozen=True)
class FieldsBlock:
    fields: list[LabelledValue]


@dataclass(frozen=True)
class TableBlock:
    caption: str
    column_titles: list[str]
    rows: list[list[str]]
    # Relative widths.
    column_widths: list[float]
    # Right-aligns every column except the first.
    is_numeric: bool = False
    bold_row_indexes: list[int] = field(default_factory=list)


@dataclass(frozen=True)
class NotesBlock:
    caption: str
    paragraphs: list[str]


@dataclass(frozen=True)
class IncidentBlock:
    number: int
    occurred_at: str
    category: str
    severity: int
    severity_label: str
    current_version: IncidentVersion
    documents: list[FileCitation]
    earlier_versions: list[IncidentVersion]


@dataclass(frozen=True)
class MessageBlock:
    number: int
    sender: Sender
    is_call: bool
    sent_at: str
    body: str
    files: list[FileCitation]
    status: str


@dataclass(frozen=True)
class SystemEventBlock:
    sender: Sender
    description: str
    occurred_at: str


@dataclass(frozen=True)
class IndexBlock:
    """A table that gets a last column of page numbers."""

    caption: str
    column_titles: list[str]
    # The first cell of a row is its anchor: the title of a HeadingBlock, or the name of an exhibit.
    rows: list[list[str]]
    column_widths: list[float]


@dataclass(frozen=True)
class ExhibitPageBlock:
    exhibit_number: int
    title: str
    details: str
    sha256: str
    # A JPEG or a PDF in the work directory.
    source_name: str
    source_page_number: int
    is_first_page: bool
    warning: str | None = None


Block = (
    TitleBlock
    | HeadingBlock
    | FieldsBlock
    | TableBlock
    | NotesBlock
    | IncidentBlock
    | MessageBlock
    | SystemEventBlock
    | IndexBlock
    | ExhibitPageBlock
)


@dataclass(frozen=True)
class PageSetup:
    paper: str
    title: str
    running_header: str
    generated_at: str
    verification_url: str
