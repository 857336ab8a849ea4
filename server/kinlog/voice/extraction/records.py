from dataclasses import dataclass
from uuid import UUID

from kinlog.models.family import ContactRelation


@dataclass(frozen=True)
class NamedRecord:
    id: UUID
    name: str
    relation: ContactRelation | None = None


@dataclass(frozen=True)
class WorkspaceRecords:
    """The records that a draft can reference."""

    categories: list[NamedRecord]
    contacts: list[NamedRecord]
    children: list[NamedRecord]
