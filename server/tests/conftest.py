import os
import re
import shutil
from contextlib import ExitStack

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.app import DEV_SECRET_KEY
from dev.clock import AdjustableClock
from dev.databases import create_temporary_database, migrate_database
from dev.event_bus import InProcessEventBus
from dev.job_queue import InProcessJobQueue
from dev.mail import RecordingMailer
from dev.processes import build_redis_command, find_free_port, run_process
from kinlog.adapters.ice_policy import RelayOnlyPolicy
from kinlog.adapters.speech import MoonshineRecognizer
from kinlog.adapters.storage import FileStorage
from kinlog.core.database import create_database_engine, create_session_factory
from kinlog.core.settings import Settings
from kinlog.main import create_api
from kinlog.models.base import Base
from kinlog.runtime import Runtime

pytest_plugins = ["tests.conversations.fixtures"]

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=50,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def require_program():
    """Return a function that skips the test when a program is absent, or fails it in CI."""

    def check_program(name):
        if shutil.which(name) is None:
            report_absence = pytest.fail if os.environ.get("CI") else pytest.skip
            report_absence(f"{name} is not on PATH")

    return check_program


@pytest.fixture
def redis_url(require_program):
    require_program("redis-server")
    port = find_free_port()
    with run_process(build_redis_command(port), port):
        yield f"redis://127.0.0.1:{port}"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Empty every table before the test. User triggers are disabled because they reject message deletion."""
    statements = [
        f'ALTER TABLE "{table.name}" DISABLE TRIGGER USER; DELETE FROM "{table.name}";'
        f'ALTER TABLE "{table.name}" ENABLE TRIGGER USER;'
        for table in reversed(Base.metadata.sorted_tables)
    ]
    with engine.begin() as connection:
        connection.execute(text("".join(statements)))
    return create_session_factory(engine)


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        secret_key=DEV_SECRET_KEY,
        storage_directory=tmp_path / "storage",
        public_url="https://kinlog.example",
        turn_url="turn:turn.kinlog.example:3478",
        turn_secret="test-turn-secret",
    )


@pytest.fixture
def production_environment(settings):
    """Every variable of a production process except REDIS_URL. Nothing listens at SMTP_URL."""
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": DEV_SECRET_KEY,
        "STORAGE_DIRECTORY": str(settings.storage_directory),
        "PUBLIC_URL": settings.public_url,
        "SMTP_URL": f"smtp://127.0.0.1:{find_free_port()}",
        "MAIL_FROM": "codes@kinlog.example",
    }


@pytest.fixture
def speech_recognizer():
    return MoonshineRecognizer(None)


@pytest.fixture
def runtime(settings, session_factory, speech_recognizer):
    return Runtime(
        settings=settings,
        session_factory=session_factory,
        storage=FileStorage(settings.storage_directory),
        mailer=RecordingMailer(),
        event_bus=InProcessEventBus(),
        job_queue=InProcessJobQueue(),
        speech_recognizer=speech_recognizer,
        ice_policy=RelayOnlyPolicy(settings),
        clock=AdjustableClock(),
    )


@pytest.fixture
def run_pending_jobs(runtime):
    return lambda: runtime.job_queue.run_pending_jobs(runtime)


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def create_client(api, runtime):
    api.state.runtime = runtime
    with ExitStack() as exit_stack:
        yield lambda **options: exit_stack.enter_context(TestClient(api, **options))


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def read_emailed_code(runtime):
    return lambda email: re.search(r"\d{8}", runtime.mailer.list_emails(email)[-1].body).group()


@pytest.fixture
def create_signed_in_client(create_client, read_emailed_code):
    """Return a function that signs `email` in. Its client also has `token` and `user_id` attributes."""

    def sign_in_user(email, display_name="Alex Morgan"):
        client = create_client()
        client.post("/auth/request-code", json={"email": email}).raise_for_status()
        body = client.post("/auth/verify", json={"email": email, "code": read_emailed_code(email)}).json()
        client.token, client.user_id = body["token"], body["user"]["id"]
        client.headers["Authorization"] = f"Bearer {client.token}"
        if not body["user"]["displayName"]:
            client.patch("/me", json={"displayName": display_name}).raise_for_status()
        return client

    return sign_in_user


@pytest.fixture
def owner_client(create_signed_in_client):
    return create_signed_in_client("owner@example.com", "Maya Reyes")


@pytest.fixture
def coparent_client(create_signed_in_client):
    return create_signed_in_client("coparent@example.com", "Daniel Reyes")


@pytest.fixture
def non_member_client(create_signed_in_client):
    return create_signed_in_client("non-member@example.com")
