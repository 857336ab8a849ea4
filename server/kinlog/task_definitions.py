from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from kinlog.runtime import Runtime


@dataclass(frozen=True)
class QueuedTask:
    """An idempotent function that `JobQueue.enqueue_task(name, record_id)` schedules."""

    name: str
    function: Callable[[Runtime, UUID], None]


@dataclass(frozen=True)
class PeriodicTask:
    name: str
    function: Callable[[Runtime], None]
    interval: timedelta


TaskDefinition = QueuedTask | PeriodicTask
