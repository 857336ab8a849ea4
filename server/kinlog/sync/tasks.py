from datetime import timedelta

from kinlog.runtime import Runtime
from kinlog.sync import purge
from kinlog.task_definitions import PeriodicTask, TaskDefinition

TEMPORARY_FILE_LIFETIME = timedelta(days=1)


def purge_deleted_records(runtime: Runtime) -> None:
    current_time = runtime.clock.get_current_time()
    with runtime.session_factory() as session:
        for workspace_id in purge.list_workspaces_with_expired_rows(session, current_time):
            purge.purge_workspace(session, workspace_id, current_time)
            session.commit()
        # Every tombstone, not only the new ones, in case an earlier run was killed after its commit.
        for storage_key in purge.list_purged_storage_keys(session):
            runtime.storage.delete_file(storage_key)


def delete_stale_temporary_files(runtime: Runtime) -> None:
    runtime.storage.delete_stale_temporary_files(runtime.clock.get_current_time() - TEMPORARY_FILE_LIFETIME)


TASKS: list[TaskDefinition] = [
    PeriodicTask("purge_deleted_records", purge_deleted_records, timedelta(hours=1)),
    PeriodicTask("delete_stale_temporary_files", delete_stale_temporary_files, timedelta(hours=1)),
]
