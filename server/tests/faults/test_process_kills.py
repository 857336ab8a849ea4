"""Kills the production processes, and a PostgreSQL and a Redis server that each test starts for itself."""

import os
import shutil
import subprocess
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx2
import pytest
from celery import Celery
from psycopg import pq
from sqlalchemy import update

from dev.databases import migrate_database
from dev.processes import build_redis_command, find_free_port, is_port_open, wait_until
from kinlog.core.database import create_database_engine
from kinlog.models.reports import Report
from tests.conversations.builders import list_messages
from tests.faults.services import Service
from tests.faults.workload import Workload
from tests.sync.builders import pull_records

# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None
REQUEST_TIMEOUT_SECONDS = 60


@pytest.fixture
def database_url():
    return f"postgresql://kinlog@127.0.0.1:{find_free_port()}/postgres"


@pytest.fixture
def postgres(require_program, database_url):
    require_program("pg_config")
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    require_program(binary_directory / "initdb")
    with TemporaryDirectory() as data_directory:
        if POSTGRES_USER:
            shutil.chown(data_directory, POSTGRES_USER)
        initdb_options = ["--username=kinlog", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync"]
        subprocess.run([binary_directory / "initdb", *initdb_options, data_directory], user=POSTGRES_USER, check=True)
        port = httpx2.URL(database_url).port
        command = [binary_directory / "postgres", "-D", data_directory, "-p", str(port), "-k", data_directory]
        with Service(
            command, lambda: pq.PGconn.ping(database_url.encode()) == pq.Ping.OK, user=POSTGRES_USER
        ) as service:
            yield service


@pytest.fixture
def engine(postgres, database_url):
    migrate_database(database_url)
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def redis_url():
    return f"redis://127.0.0.1:{find_free_port()}"


@pytest.fixture
def redis(require_program, redis_url):
    require_program("redis-server")
    port = httpx2.URL(redis_url).port
    with Service(build_redis_command(port), lambda: is_port_open(port)) as service:
        yield service


@pytest.fixture
def celery(redis, redis_url):
    with Celery(broker=redis_url, set_as_current=False) as celery:
        yield celery


@pytest.fixture
def worker(production_environment, celery, redis_url):
    command = [sys.executable, "-m", "celery", "--app=kinlog.worker", "worker", "--concurrency=1"]
    with Service(command, celery.control.ping, production_environment | {"REDIS_URL": redis_url}) as service:
        yield service


@pytest.fixture
def api_port():
    return find_free_port()


@pytest.fixture
def api_server(production_environment, redis, redis_url, api_port):
    command = [sys.executable, "-m", "uvicorn", "--factory", "kinlog.main:create_production_app", f"--port={api_port}"]
    with Service(command, lambda: is_port_open(api_port), production_environment | {"REDIS_URL": redis_url}) as service:
        yield service


@pytest.fixture
def workload(owner_client, conversation_id, api_server, worker, api_port):
    options = {"headers": owner_client.headers, "timeout": REQUEST_TIMEOUT_SECONDS, "trust_env": False}
    with httpx2.Client(base_url=f"http://127.0.0.1:{api_port}", **options) as client:
        yield Workload(client, owner_client.token, conversation_id)


@pytest.fixture
def requeue_stalled_reports(session_factory, celery):
    """Return a function that expires every heartbeat and sends the task that beat sends each minute."""

    def send_periodic_task():
        with session_factory.begin() as session:
            session.execute(update(Report).values(heartbeat_at=datetime.now(UTC) - timedelta(hours=1)))
        celery.send_task("reports.requeue_stalled_reports")

    return send_periodic_task


def get_report_ids(client, *states):
    return {report["id"] for report in client.get("/reports").json() if report["state"] in states}


@pytest.mark.parametrize("service_name", ["api_server", "worker", "redis", "postgres"])
def test_every_acknowledged_write_survives_a_kill_once(
    request, service_name, workload, requeue_stalled_reports, owner_client, conversation_id
):
    service = request.getfixturevalue(service_name)

    with workload.run_writers():
        service.kill_process_tree()
        service.start_process()
    requeue_stalled_reports()
    wait_until(lambda: not get_report_ids(owner_client, "pending", "processing"))

    assert {incident["id"] for incident in pull_records(owner_client, "incident")} == set(workload.incident_ids)
    # A mutation that applied twice would have created a revision.
    assert pull_records(owner_client, "incident_revision") == []
    messages = list_messages(owner_client, conversation_id)
    assert [message["clientMessageId"] for message in messages] == workload.message_ids
    for file_id, content in workload.file_contents_by_id.items():
        assert owner_client.get(f"/files/{file_id}").content == content
    # A report that loses its database connection fails, and the user requests it again.
    expected_states = ["done", "failed"] if service_name == "postgres" else ["done"]
    assert get_report_ids(owner_client, *expected_states) >= set(workload.report_ids)
