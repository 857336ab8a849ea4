"""Server processes that a test can kill and restart."""

import os
import subprocess
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, field

import psutil

from dev.processes import wait_until


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


@dataclass
class Service:
    command: list
    is_ready: Callable[[], bool] = lambda: True
    environment: dict = field(default_factory=dict)
    user: str | None = None

    def start_process(self):
        self.process = psutil.Popen(
            self.command, env=os.environ | self.environment, user=self.user, stdout=subprocess.DEVNULL
        )
        wait_until(self.is_ready)

    def kill_process_tree(self):
        # A suspended parent cannot fork between the listing and the kill.
        self.process.suspend()
        processes = [self.process, *self.process.children(recursive=True)]
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()
        wait_until(lambda: all(map(has_exited, processes)))

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *_exception_info):
        self.kill_process_tree()
