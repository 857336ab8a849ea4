from datetime import timedelta

from kinlog.calls.outcomes import find_timeout_reason
from kinlog.calls.service import list_live_calls
from kinlog.calls.termination import lock_or_expire_call
from kinlog.runtime import Runtime
from kinlog.task_definitions import PeriodicTask, TaskDefinition


def end_expired_calls(runtime: Runtime) -> None:
    """End the calls that have no socket left to do it, such as after a server crash."""
    with runtime.session_factory() as session:
        live_calls = list_live_calls(session)
    for call in live_calls:
        if find_timeout_reason(call, runtime.clock.get_current_time()):
            with runtime.session_factory() as session:
                lock_or_expire_call(runtime, session, call.caller_id, call.id)


TASKS: list[TaskDefinition] = [PeriodicTask("end_expired_calls", end_expired_calls, timedelta(seconds=15))]
