import errno
from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest

from dev.job_queue import InProcessJobQueue
from kinlog.jobs.service import CLAIM_TIMEOUT, HEARTBEAT_TIMEOUT, MAX_ATTEMPT_COUNT, claim_job, run_file_job
from kinlog.models.reports import Report
from kinlog.reports.tasks import requeue_stalled_reports
from tests.reports.builders import get_report, request_report
from tests.sync.builders import create_incident, list_stored_files


@pytest.fixture
def job_id(owner_client):
    create_incident(owner_client)
    return UUID(request_report(owner_client)["id"])


@pytest.fixture
def run_job(runtime, job_id):
    """Return a function that runs the job with a generator that calls `during_job`, then writes `content`."""

    def run_generator(during_job=lambda _context: None, content=b"content"):
        def generate_file(context, _job):
            during_job(context)
            context.output_path.write_bytes(content)

        run_file_job(runtime, Report, job_id, generate_file)

    return run_generator


def requeue_after_timeout(runtime):
    runtime.clock.advance_time(HEARTBEAT_TIMEOUT + timedelta(seconds=1))
    requeue_stalled_reports(runtime)


def build_raiser(error):
    def raise_error(_context):
        raise error

    return raise_error


def test_progress_is_visible_while_the_job_runs(owner_client, job_id, run_job):
    responses = []

    def report_and_poll(context):
        context.report_progress(0.4)
        responses.append(get_report(owner_client, job_id))

    run_job(report_and_poll)

    assert (responses[0]["state"], responses[0]["progress"]) == ("processing", 0.4)


def test_redelivered_task_does_not_replace_the_file(owner_client, job_id, run_job):
    run_job(content=b"first")

    run_job(content=b"second")

    assert owner_client.get(f"/files/{job_id}").content == b"first"


@pytest.mark.parametrize(
    ("error", "expected_code"), [(ValueError(), "job_failed"), (OSError(errno.ENOSPC, "full"), "storage_full")]
)
def test_error_fails_the_job(owner_client, job_id, run_job, error, expected_code):
    run_job(build_raiser(error))

    report = get_report(owner_client, job_id)
    assert (report["state"], report["errorCode"]) == ("failed", expected_code)


def test_error_is_logged_without_its_message(run_job, caplog):
    run_job(build_raiser(ValueError("private note")))

    assert "ValueError" in caplog.text
    assert "private note" not in caplog.text


def test_job_of_a_crashed_worker_is_requeued(owner_client, runtime, job_id, run_pending_jobs):
    claim_job(runtime, Report, job_id)
    run_pending_jobs()

    requeue_after_timeout(runtime)
    run_pending_jobs()

    assert get_report(owner_client, job_id)["state"] == "done"


def test_job_whose_queue_message_was_lost_is_requeued(owner_client, runtime, job_id):
    restarted_runtime = replace(runtime, job_queue=InProcessJobQueue())

    runtime.clock.advance_time(CLAIM_TIMEOUT + timedelta(seconds=1))
    requeue_stalled_reports(restarted_runtime)
    restarted_runtime.job_queue.run_pending_jobs(restarted_runtime)

    assert get_report(owner_client, job_id)["state"] == "done"


def test_job_with_a_recent_heartbeat_is_not_requeued(owner_client, runtime, job_id):
    claim_job(runtime, Report, job_id)

    requeue_stalled_reports(runtime)

    assert get_report(owner_client, job_id)["state"] == "processing"


def test_job_that_keeps_crashing_fails(owner_client, runtime, job_id):
    for _ in range(MAX_ATTEMPT_COUNT):
        claim_job(runtime, Report, job_id)
        requeue_after_timeout(runtime)

    assert get_report(owner_client, job_id)["state"] == "failed"


def test_superseded_attempt_does_not_replace_the_file(owner_client, runtime, job_id, run_job):
    def run_second_attempt(_context):
        requeue_after_timeout(runtime)
        run_job(content=b"second attempt")

    run_job(run_second_attempt, content=b"first attempt")

    assert owner_client.get(f"/files/{job_id}").content == b"second attempt"


def test_job_deleted_while_running_leaves_no_file(owner_client, job_id, run_job, settings):
    run_job(lambda _context: owner_client.delete(f"/reports/{job_id}"))

    assert list_stored_files(settings) == []
