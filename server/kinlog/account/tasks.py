import logging
from datetime import timedelta

from kinlog.account import erasure
from kinlog.auth.codes import delete_expired_codes
from kinlog.rate_limits.service import delete_expired_counters
from kinlog.runtime import Runtime
from kinlog.task_definitions import PeriodicTask, TaskDefinition

logger = logging.getLogger(__name__)


def erase_due_accounts(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        erasure.anonymize_due_users(session, runtime.settings, runtime.clock.get_current_time())
        workspaces = erasure.list_erasable_workspaces(session)
    for workspace in workspaces:
        try:
            with runtime.session_factory.begin() as session:
                erasure.erase_workspace(session, runtime.storage, workspace)
        except OSError:
            logger.exception("Erasure failed for user_id=%s; the next run retries it", workspace.owner_id)
        else:
            logger.info("Erased user_id=%s", workspace.owner_id)


def delete_expired_codes_and_counters(runtime: Runtime) -> None:
    current_time = runtime.clock.get_current_time()
    with runtime.session_factory.begin() as session:
        delete_expired_codes(session, current_time)
        delete_expired_counters(session, current_time)


TASKS: list[TaskDefinition] = [
    PeriodicTask("erase_due_accounts", erase_due_accounts, timedelta(hours=1)),
    PeriodicTask("delete_expired_codes_and_counters", delete_expired_codes_and_counters, timedelta(minutes=10)),
]
