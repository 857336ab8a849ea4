import errno
import os
import subprocess
import sys
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from types import ModuleType
from typing import TypeVar

from kinlog.core.errors import is_storage_full_error

PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]
PROCESS_TIMEOUT_SECONDS = 180
MAX_CONCURRENCY = min(4, os.cpu_count() or 1)

Item = TypeVar("Item")
Result = TypeVar("Result")


def run_module(module: ModuleType, *arguments: str | Path) -> str:
    """Run `module` in a new process and return its output. Its stderr can quote user content and is not logged.

    Celery's workers are daemonic, so they cannot use `multiprocessing`.
    """
    process = subprocess.run(
        [sys.executable, "-m", module.__name__, *arguments],
        cwd=PACKAGE_PARENT_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
    )
    if process.returncode == errno.ENOSPC:
        raise OSError(errno.ENOSPC, f"module={module.__name__} ran out of disk space")
    process.check_returncode()
    return process.stdout


@contextmanager
def exit_on_full_disk() -> Iterator[None]:
    """In a child process, lets `run_module` tell a full disk from an invalid input file."""
    try:
        yield
    except OSError as error:
        if is_storage_full_error(error):
            sys.exit(errno.ENOSPC)
        raise


def map_concurrently(
    function: Callable[[Item], Result], items: Sequence[Item], report_progress: Callable[[float], None]
) -> list[Result]:
    results = []
    executor = ThreadPoolExecutor(MAX_CONCURRENCY)
    try:
        for result in executor.map(function, items):
            results.append(result)
            report_progress(len(results) / len(items))
    finally:
        executor.shutdown(cancel_futures=True)
    return results
