"""Runs tasks in the API process, in place of the Celery worker and beat."""

import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from queue import Empty, Queue
from threading import Event, Thread
from uuid import UUID

from kinlog.runtime import Runtime
from kinlog.task_definitions import PeriodicTask
from kinlog.task_registry import PERIODIC_TASKS, QUEUED_TASKS

WORKER_THREAD_COUNT = 3
POLL_INTERVAL_SECONDS = 0.2
SHUTDOWN_TIMEOUT_SECONDS = 3

logger = logging.getLogger(__name__)


class InProcessJobQueue:
    def __init__(self) -> None:
        self._jobs: Queue[tuple[str, UUID]] = Queue()
        self._stop_event = Event()

    def enqueue_task(self, task_name: str, record_id: UUID) -> None:
        self._jobs.put((task_name, record_id))

    def run_pending_jobs(self, runtime: Runtime) -> None:
        while not self._jobs.empty():
            self._run_next_job(runtime)

    @contextmanager
    def run_threads(self, runtime: Runtime) -> Iterator[None]:
        """Wait on exit for the running tasks, so that the caller can then drop their database."""
        threads = [
            *(Thread(target=self._run_worker_loop, args=[runtime], daemon=True) for _ in range(WORKER_THREAD_COUNT)),
            *(Thread(target=self._run_periodic_loop, args=[runtime, task], daemon=True) for task in PERIODIC_TASKS),
        ]
        for thread in threads:
            thread.start()
        try:
            yield
        finally:
            self._stop_event.set()
            deadline = time.monotonic() + SHUTDOWN_TIMEOUT_SECONDS
            for thread in threads:
                thread.join(deadline - time.monotonic())

    def _run_next_job(self, runtime: Runtime) -> None:
        task_name, record_id = self._jobs.get(timeout=POLL_INTERVAL_SECONDS)
        QUEUED_TASKS[task_name].function(runtime, record_id)

    def _run_worker_loop(self, runtime: Runtime) -> None:
        while not self._stop_event.is_set():
            try:
                self._run_next_job(runtime)
            except Empty:
                continue
            except Exception:
                logger.exception("Queued task failed")

    def _run_periodic_loop(self, runtime: Runtime, task: PeriodicTask) -> None:
        while not self._stop_event.wait(task.interval.total_seconds()):
            try:
                task.function(runtime)
            except Exception:
                logger.exception("Periodic task name=%s failed", task.name)
