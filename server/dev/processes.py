"""Starts loopback server processes for tests and benchmarks."""

import os
import socket
import subprocess
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager

from dev.databases import SERVER_DIRECTORY

POLL_INTERVAL_SECONDS = 0.02
SHUTDOWN_TIMEOUT_SECONDS = 20


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition: Callable[[], object], timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was false for timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_process(
    command: Sequence[str], port: int | None = None, environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command`, wait until it listens on `port`, and stop it on exit."""
    process = subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env={**os.environ, **(environment or {})}, stdout=subprocess.DEVNULL
    )
    try:
        if port is not None:
            wait_until(lambda: is_port_open(port))
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()


def build_redis_command(port: int) -> list[str]:
    return ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
