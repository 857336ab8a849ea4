from kinlog.account import tasks as account_tasks
from kinlog.calls import tasks as call_tasks
from kinlog.conversations import tasks as conversation_tasks
from kinlog.exports import tasks as export_tasks
from kinlog.reports import tasks as report_tasks
from kinlog.sync import tasks as sync_tasks
from kinlog.task_definitions import PeriodicTask, QueuedTask
from kinlog.voice import tasks as voice_tasks

ALL_TASKS = [
    *account_tasks.TASKS,
    *call_tasks.TASKS,
    *conversation_tasks.TASKS,
    *export_tasks.TASKS,
    *report_tasks.TASKS,
    *sync_tasks.TASKS,
    *voice_tasks.TASKS,
]
QUEUED_TASKS = {task.name: task for task in ALL_TASKS if isinstance(task, QueuedTask)}
PERIODIC_TASKS = [task for task in ALL_TASKS if isinstance(task, PeriodicTask)]
