"""Runs the Dockerfile's command with real Redis and SMTP, outside a container."""

import json
import re
import sys
from contextlib import contextmanager

import httpx2
import pytest
from websockets.sync.client import connect

from dev.databases import SERVER_DIRECTORY
from dev.processes import find_free_port, run_process

EMAIL = "name@example.com"
TIMEOUT_SECONDS = 60


@pytest.fixture
def run_production_api(production_environment, session_factory, redis_url, smtp_server):
    port = find_free_port()
    image_command = json.loads((SERVER_DIRECTORY / "Dockerfile").read_text().partition("\nCMD ")[2])
    command = [sys.executable, "-m", *image_command, "--host", "127.0.0.1", "--port", str(port)]
    environment = production_environment | {"REDIS_URL": redis_url, "SMTP_URL": f"smtp://127.0.0.1:{smtp_server.port}"}

    @contextmanager
    def run_with_client():
        client = httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=TIMEOUT_SECONDS, trust_env=False)
        with run_process(command, port, environment), client:
            yield client

    return run_with_client


def test_code_from_the_smtp_server_signs_in(run_production_api, smtp_server):
    with run_production_api() as client:
        client.post("/auth/request-code", json={"email": EMAIL})
        code = re.search(r"code is (\d{8})", smtp_server.handler.envelopes[0].content.decode())[1]

        response = client.post("/auth/verify", json={"email": EMAIL, "code": code})

    assert response.json()["user"]["email"] == EMAIL


def test_log_has_only_json_entries_without_urls(run_production_api, capfd):
    with run_production_api() as client:
        socket_url = f"ws://127.0.0.1:{client.base_url.port}/ws"
        with connect(socket_url, proxy=None, open_timeout=TIMEOUT_SECONDS):
            client.get("/health?code=12345678")

    entries = [json.loads(line) for line in capfd.readouterr().err.splitlines()]

    assert [entry["route"] for entry in entries] == ["/health"]
