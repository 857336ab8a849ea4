"""Entry point of `celery --app kinlog.worker worker` and `celery --app kinlog.worker beat`."""

from functools import cache
from uuid import UUID

from celery import Celery, signals

from kinlog.core.logging import configure_logging
from kinlog.core.settings import ProductionSettings
from kinlog.runtime import Runtime, create_production_runtime
from kinlog.task_definitions import PeriodicTask, QueuedTask
from kinlog.task_registry import PERIODIC_TASKS, QUEUED_TASKS

settings = ProductionSettings()
app = Celery("kinlog", broker=settings.redis_url)
app.conf.update(worker_prefetch_multiplier=1, broker_connection_max_retries=None)


@signals.setup_logging.connect
def configure_worker_logging(**_signal_arguments: object) -> None:
    configure_logging()


@cache
def get_runtime() -> Runtime:
    """Create the runtime on first use, so that forked worker processes share no connection."""
    return create_production_runtime(settings)


def register_queued_task(task: QueuedTask) -> None:
    @app.task(name=task.name)
    def run_task(record_id: str) -> None:
        task.function(get_runtime(), UUID(record_id))


def register_periodic_task(task: PeriodicTask) -> None:
    @app.task(name=task.name)
    def run_task() -> None:
        task.function(get_runtime())

    app.add_periodic_task(task.interval.total_seconds(), run_task.s(), name=task.name)


for queued_task in QUEUED_TASKS.values():
    register_queued_task(queued_task)
for periodic_task in PERIODIC_TASKS:
    register_periodic_task(periodic_task)
