"""Runs the production beat and worker processes. Beat sends its first task after 15 seconds."""

import sys
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from dev.processes import run_process, wait_until
from kinlog.auth.sessions import authenticate_token
from kinlog.calls.frames import CallInviteFrame
from kinlog.calls.service import create_call
from tests.calls.builders import list_end_reasons

CELERY_COMMAND = [sys.executable, "-m", "celery", "--app=kinlog.worker"]


@pytest.fixture
def expired_call(runtime, owner_client, conversation_id):
    invite = CallInviteFrame(call_id=uuid4(), conversation_id=UUID(conversation_id), mode="voice")
    with runtime.session_factory.begin() as session:
        caller = authenticate_token(session, runtime.settings, owner_client.token)
        create_call(session, caller, invite, runtime.clock.get_current_time() - timedelta(hours=1))


@pytest.mark.usefixtures("expired_call")
def test_beat_makes_the_worker_end_an_expired_call(
    owner_client, conversation_id, production_environment, redis_url, tmp_path
):
    environment = production_environment | {"REDIS_URL": redis_url}

    with (
        run_process([*CELERY_COMMAND, "beat", f"--schedule={tmp_path / 'schedule'}"], environment=environment),
        run_process([*CELERY_COMMAND, "worker", "--concurrency=1"], environment=environment),
    ):
        wait_until(lambda: list_end_reasons(owner_client, conversation_id))

    assert list_end_reasons(owner_client, conversation_id) == ["connection_failed"]
