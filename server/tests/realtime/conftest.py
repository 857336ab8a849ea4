"""Runs the production app in separate processes that share PostgreSQL and a Redis server."""

import json
import sys
from contextlib import ExitStack
from dataclasses import dataclass
from subprocess import Popen

import pytest
from websockets.sync.client import connect

from dev.processes import build_redis_command, find_free_port, is_port_open, run_process, wait_until
from tests.realtime.frames import receive_frame


@dataclass(frozen=True)
class ApiProcess:
    port: int
    process: Popen


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def start_redis(require_program, exit_stack, redis_port):
    require_program("redis-server")
    return lambda: exit_stack.enter_context(run_process(build_redis_command(redis_port), redis_port))


@pytest.fixture
def redis_process(start_redis):
    return start_redis()


@pytest.fixture
def api_processes(exit_stack, production_environment, redis_port, redis_process):
    environment = {**production_environment, "REDIS_URL": f"redis://127.0.0.1:{redis_port}"}
    command = [sys.executable, "-m", "uvicorn", "--factory", "kinlog.main:create_production_app", "--port"]
    processes = [
        ApiProcess(port, exit_stack.enter_context(run_process([*command, str(port)], environment=environment)))
        for port in (find_free_port(), find_free_port())
    ]
    wait_until(lambda: all(is_port_open(api_process.port) for api_process in processes))
    return processes


@pytest.fixture
def connect_to_process(exit_stack, api_processes):
    def open_websocket(api_process, client):
        websocket = exit_stack.enter_context(
            connect(f"ws://127.0.0.1:{api_process.port}/ws", proxy=None, max_queue=None)
        )
        websocket.send(json.dumps({"type": "auth", "token": client.token}))
        assert receive_frame(websocket) == {"type": "auth.ok"}
        return websocket

    return open_websocket


@pytest.fixture
def sender(connect_to_process, api_processes, owner_client):
    return connect_to_process(api_processes[0], owner_client)


@pytest.fixture
def recipient(connect_to_process, api_processes, coparent_client):
    return connect_to_process(api_processes[1], coparent_client)
