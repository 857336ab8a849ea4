from collections.abc import Iterator, Sequence
from dataclasses import replace
from typing import TypeVar

from kinlog.jobs.service import JobContext

MAX_UPDATE_COUNT = 100

Item = TypeVar("Item")


def scale_progress(context: JobContext, start: float, end: float) -> JobContext:
    """Return a context for one step, whose progress from 0 to 1 is the job's from `start` to `end`."""
    return replace(context, report_progress=lambda fraction: context.report_progress(start + (end - start) * fraction))


def iterate_with_progress(context: JobContext, items: Sequence[Item]) -> Iterator[Item]:
    update_interval = len(items) // MAX_UPDATE_COUNT + 1
    for index, item in enumerate(items):
        if index % update_interval == 0:
            context.report_progress(index / len(items))
        yield item
