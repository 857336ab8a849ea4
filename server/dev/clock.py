from datetime import datetime, timedelta

from kinlog.core.clock import Clock


class AdjustableClock(Clock):
    def __init__(self) -> None:
        self._offset = timedelta()

    def get_current_time(self) -> datetime:
        return super().get_current_time() + self._offset

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration
