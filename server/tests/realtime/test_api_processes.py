"""Runs the production app in separate processes that share PostgreSQL and a Redis server."""

import json
import sys
from contextlib import ExitStack
from dataclasses import dataclass
from subprocess import Popen

import pytest
from websockets.sync.client import ClientConnection, connect

from dev.processes import build_redis_command, find_free_port, is_port_open, run_process, wait_until
from tests.conversations.builders import build_send_frame, list_messages

RECEIVE_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ApiProcess:
    port: int
    process: Popen


def receive_frame(websocket: ClientConnection):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SECONDS))


def send_until_acknowledged(websocket, frame):
    websocket.send(json.dumps(frame))
    while (message := receive_frame(websocket).get("message", {})).get("clientMessageId") != frame["clientMessageId"]:
        pass
    return message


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
def api_processes(exit_stack, settings, redis_port, redis_process):
    environment = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "PUBLIC_URL": settings.public_url,
        # These tests send no email.
        "SMTP_URL": "smtp://smtp.invalid",
        "MAIL_FROM": "kinlog@example.com",
    }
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


def test_message_crosses_processes(conversation_id, sender, recipient):
    message = send_until_acknowledged(sender, build_send_frame(conversation_id))

    assert receive_frame(recipient)["message"] == message


def test_killing_a_process_loses_and_duplicates_nothing(
    conversation_id, sender, recipient, api_processes, connect_to_process, owner_client, coparent_client
):
    bodies = [f"Message {index}" for index in range(60)]
    frames = [build_send_frame(conversation_id, body) for body in bodies]
    for frame in frames[:40]:
        sender.send(json.dumps(frame))
    receive_frame(recipient)

    api_processes[0].process.kill()
    reconnected_sender = connect_to_process(api_processes[1], owner_client)
    for frame in frames:
        send_until_acknowledged(reconnected_sender, frame)

    assert [message["body"] for message in list_messages(coparent_client, conversation_id)] == bodies


def test_heartbeat_reveals_a_message_sent_while_redis_is_down(conversation_id, sender, recipient, redis_process):
    redis_process.kill()
    redis_process.wait()
    send_until_acknowledged(sender, build_send_frame(conversation_id))

    recipient.send(json.dumps({"type": "ping"}))

    assert receive_frame(recipient)["lastSequenceNumbers"] == {conversation_id: 1}


def test_redis_restart_causes_a_resync_and_then_live_delivery(
    conversation_id, sender, recipient, redis_process, start_redis
):
    send_until_acknowledged(sender, build_send_frame(conversation_id))
    receive_frame(recipient)
    redis_process.kill()
    redis_process.wait()

    start_redis()

    assert receive_frame(recipient) == {"type": "resync"}
    message = send_until_acknowledged(sender, build_send_frame(conversation_id))
    assert receive_frame(recipient)["message"] == message
