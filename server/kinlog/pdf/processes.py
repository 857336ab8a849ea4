import os
import subprocess
import sys
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from types import ModuleType
from typing import TypeVar

PACKAGE_PARENT_DIRECTORY = Path(__file__).parents[2]
PROCESS_TIMEOUT_SECONDS = 180
MAX_CONCURRENCY = min(4, os.cpu_count() or 1)

Item = TypeVar("Item")
Result = TypeVar("Result")


def run_module(module: ModuleType, *arguments: str | Path) -> str:
    """Run `module` in a new process and return its output. Its stderr can quote user content and is not logged.

    Celery's workers are daemonic, so they cannot use `multiprocessing`.
    """
    return subprocess.run(
        [sys.executable, "-m", module.__name__, *arguments],
        cwd=PACKAGE_PARENT_DIRECTORY,
        capture_output=True,
        text=True,
        check=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
    ).stdout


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
