from kinlog.task_definitions import TaskDefinition

TASKS: list[TaskDefinition] = []
