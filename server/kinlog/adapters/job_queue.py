import logging
from typing import Protocol
from uuid import UUID

from celery import Celery
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


class JobQueue(Protocol):
    def enqueue_task(self, task_name: str, record_id: UUID) -> None: ...


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = Celery(broker=redis_url, set_as_current=False)

    def enqueue_task(self, task_name: str, record_id: UUID) -> None:
        try:
            self._celery.send_task(task_name, args=[str(record_id)], retry=False)
        except OperationalError:
            # The job's row is committed, and a periodic task requeues it.
            logger.warning("Broker unavailable for task_name=%s record_id=%s", task_name, record_id)
