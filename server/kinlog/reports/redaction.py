from dataclasses import dataclass, field

from kinlog.core.coordinates import remove_coordinates
from kinlog.reports.initials import NameRedactor


@dataclass(frozen=True)
class Redactor:
    """Applies a report's privacy options to any text that a user wrote. By default it changes nothing."""

    names: NameRedactor = field(default_factory=NameRedactor)
    shows_coordinates: bool = True

    def redact_text(self, text: str) -> str:
        return self._redact_coordinates(self.names.redact_text(text))

    def redact_label(self, label: str) -> str:
        return self._redact_coordinates(self.names.redact_label(label))

    def _redact_coordinates(self, text: str) -> str:
        return text if self.shows_coordinates else remove_coordinates(text)
