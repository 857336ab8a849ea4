from datetime import UTC, datetime


class Clock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)
