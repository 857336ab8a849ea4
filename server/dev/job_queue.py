"""Runs tasks in the API process, in place of the Celery worker and beat."""

import logging
import time
from queue import Queue
from threading import Thread
from uuid import UUID

from kinlog.runtime import Runtime
from kinlog.task_definitions import PeriodicTask
from kinlog.task_registry import PERIODIC_TASKS, QUEUED_TASKS

WORKER_THREAD_COUNT = 3

logger = logging.getLogger(__name__)


class InProcessJobQueue:
    def __init__(self) -> None:
        self._jobs: Queue[tuple[str, UUID]] = Queue()

    def enqueue_task(self, task_name: str, record_id: UUID) -> None:
        self._jobs.put((task_name, record_id))

    def run_pending_jobs(self, runtime: Runtime) -> None:
        while not self._jobs.empty():
            self._run_next_job(runtime)

    def start_threads(self, runtime: Runtime) -> None:
        for _ in range(WORKER_THREAD_COUNT):
            Thread(target=self._run_worker_loop, args=[runtime], daemon=True).start()
        for task in PERIODIC_TASKS:
            Thread(target=run_periodic_loop, args=[runtime, task], daemon=True).start()

    def _run_next_job(self, runtime: Runtime) -> None:
        task_name, record_id = self._jobs.get()
        QUEUED_TASKS[task_name].function(runtime, record_id)

    def _run_worker_loop(self, runtime: Runtime) -> None:
        while True:
            try:
                self._run_next_job(runtime)
            except Exception:
                logger.exception("Queued task failed")


def run_periodic_loop(runtime: Runtime, task: PeriodicTask) -> None:
    while True:
        time.sleep(task.interval.total_seconds())
        try:
            task.function(runtime)
        except Exception:
            logger.exception("Periodic task name=%s failed", task.name)
