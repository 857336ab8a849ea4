import logging
from datetime import timedelta
from uuid import UUID

from kinlog.conversations import files, notifications
from kinlog.core.errors import UnavailableError
from kinlog.runtime import Runtime
from kinlog.task_definitions import PeriodicTask, QueuedTask, TaskDefinition

logger = logging.getLogger(__name__)


def send_unread_email(runtime: Runtime, user_id: UUID) -> None:
    """The claim commits only after delivery, so `send_unread_emails` retries a failed one."""
    try:
        with runtime.session_factory.begin() as session:
            if email := notifications.claim_unread_email(session, user_id, runtime.clock.get_current_time()):
                runtime.mailer.send_email(email)
    except UnavailableError as error:
        logger.warning("Unread email to user_id=%s failed: %s", user_id, error.detail)


def send_unread_emails(runtime: Runtime) -> None:
    with runtime.session_factory() as session:
        user_ids = notifications.list_user_ids_to_notify(session, runtime.clock.get_current_time())
    for user_id in user_ids:
        send_unread_email(runtime, user_id)


def purge_unsent_files(runtime: Runtime) -> None:
    # The rows go first, because the foreign key is what protects a file that is being sent at this moment.
    with runtime.session_factory.begin() as session:
        unsent_files = files.delete_unsent_file_rows(session, runtime.clock.get_current_time())
    for file in unsent_files:
        runtime.storage.delete_file(file.storage_key)


UNREAD_EMAIL_TASK = QueuedTask("send_unread_email", send_unread_email)

TASKS: list[TaskDefinition] = [
    UNREAD_EMAIL_TASK,
    PeriodicTask("send_unread_emails", send_unread_emails, timedelta(minutes=1)),
    PeriodicTask("purge_unsent_files", purge_unsent_files, timedelta(hours=1)),
]
