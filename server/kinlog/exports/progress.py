from collections.abc import Iterator, Sequence
from typing import TypeVar

from kinlog.jobs.service import JobContext

MAX_REPORT_COUNT = 100

Item = TypeVar("Item")


def iterate_with_progress(context: JobContext, items: Sequence[Item], start: float, end: float) -> Iterator[Item]:
    """Yield `items` while the job's progress moves from the fraction `start` towards `end`."""
    report_interval = len(items) // MAX_REPORT_COUNT + 1
    for index, item in enumerate(items):
        if index % report_interval == 0:
            context.report_progress(start + (end - start) * index / len(items))
        yield item
