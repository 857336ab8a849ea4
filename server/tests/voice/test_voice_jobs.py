from datetime import timedelta
from unittest.mock import Mock

import pytest

from dev.sample_audio import create_silence, encode_audio
from dev.speech import FixedRecognizer
from kinlog.models.attachments import MAX_FILE_SIZE_BYTES
from kinlog.voice import service, tasks
from kinlog.voice.router import VOICE_JOBS_PER_USER
from tests.sync.builders import create_record, delete_record, list_stored_files

TRANSCRIPT = "Yesterday at four in the afternoon Daniel did not show up for Olivia."
AUDIO_CONTENT = encode_audio(create_silence(1))


@pytest.fixture
def speech_recognizer():
    return Mock(wraps=FixedRecognizer(TRANSCRIPT))


def post_recording(client, content=AUDIO_CONTENT, **form_fields):
    form_fields = {"recordedAt": "2027-03-10T02:00:00Z", "timeZone": "America/Los_Angeles", **form_fields}
    return client.post("/voice", files={"audio": ("note.wav", content)}, data=form_fields)


def get_job(client, job_id):
    return client.get(f"/voice/{job_id}").raise_for_status().json()


@pytest.fixture
def process_recording(owner_client, run_pending_jobs):
    def post_and_process(content=AUDIO_CONTENT):
        job_id = post_recording(owner_client, content).raise_for_status().json()["id"]
        run_pending_jobs()
        return get_job(owner_client, job_id)

    return post_and_process


@pytest.fixture
def crash_worker(runtime, speech_recognizer, run_pending_jobs):
    """Return a function that ends the worker during the queued job, and then lets its lease expire."""

    def crash_and_expire_lease():
        speech_recognizer.transcribe_samples.side_effect = SystemExit
        with pytest.raises(SystemExit):
            run_pending_jobs()
        speech_recognizer.transcribe_samples.side_effect = None
        runtime.clock.advance_time(service.LEASE_DURATION)

    return crash_and_expire_lease


def test_new_job_is_processing(owner_client):
    response = post_recording(owner_client)

    assert (response.status_code, response.json()["state"]) == (202, "processing")


def test_finished_job_has_transcript(process_recording):
    job = process_recording()

    assert (job["state"], job["transcript"], job["error"]) == ("done", TRANSCRIPT, None)


def test_spoken_date_resolves_in_request_time_zone(process_recording):
    fields = process_recording()["fields"]

    assert (fields["date"], fields["time"]) == ("2027-03-08", "16:00")


def test_names_match_workspace_records(owner_client, process_recording):
    contact_id = create_record(owner_client, "contact", name="Daniel Reyes")["id"]
    child_id = create_record(owner_client, "child", name="Olivia")["id"]

    fields = process_recording()["fields"]

    assert (fields["contactIds"], fields["childIds"]) == ([contact_id], [child_id])


def test_names_do_not_match_another_workspace(coparent_client, process_recording):
    create_record(coparent_client, "child", name="Olivia")

    assert process_recording()["fields"]["childIds"] == []


def test_deleted_contact_is_not_matched(owner_client, process_recording):
    contact_id = create_record(owner_client, "contact", name="Daniel Reyes")["id"]
    delete_record(owner_client, "contact", contact_id)

    assert process_recording()["fields"]["contactIds"] == []


def test_job_creates_no_synced_record(owner_client, process_recording):
    cursor = owner_client.get("/sync/pull").json()["nextCursor"]

    process_recording()

    assert owner_client.get("/sync/pull", params={"since": cursor}).json()["changes"] == []


def test_another_user_cannot_read_job(coparent_client, process_recording):
    assert coparent_client.get(f"/voice/{process_recording()['id']}").status_code == 404


def test_upload_requires_session(anonymous_client):
    assert post_recording(anonymous_client).status_code == 401


@pytest.mark.parametrize(
    "form_fields", [{"timeZone": "Mars/Olympus"}, {"recordedAt": "yesterday"}, {"recordedAt": "2027-03-10T02:00:00"}]
)
def test_invalid_form_field_is_rejected(owner_client, form_fields):
    assert post_recording(owner_client, **form_fields).status_code == 422


def test_file_over_size_limit_is_rejected(owner_client):
    assert post_recording(owner_client, bytes(MAX_FILE_SIZE_BYTES + 1)).json()["code"] == "file_too_large"


def test_uploads_are_rate_limited(owner_client):
    for _ in range(VOICE_JOBS_PER_USER.max_count):
        post_recording(owner_client).raise_for_status()

    assert post_recording(owner_client).status_code == 429


def test_empty_file_fails_without_transcript(process_recording):
    job = process_recording(b"")

    assert (job["state"], job["error"], job["transcript"]) == ("failed", "audio_unreadable", None)


def test_recognizer_error_fails_job(speech_recognizer, process_recording):
    speech_recognizer.transcribe_samples.side_effect = RuntimeError

    assert process_recording()["error"] == "job_failed"


def test_extraction_error_keeps_transcript(monkeypatch, process_recording):
    monkeypatch.setattr(tasks, "extract_fields", Mock(side_effect=ValueError))

    job = process_recording()

    assert (job["state"], job["transcript"], job["fields"]) == ("failed", TRANSCRIPT, None)


def test_extraction_error_logs_no_content(monkeypatch, caplog, process_recording):
    monkeypatch.setattr(tasks, "extract_fields", Mock(side_effect=ValueError(TRANSCRIPT)))

    process_recording()

    assert "ValueError" in caplog.text
    assert "Daniel" not in caplog.text


def test_job_enqueued_twice_is_transcribed_once(owner_client, runtime, speech_recognizer, run_pending_jobs):
    post_recording(owner_client)
    tasks.requeue_voice_jobs(runtime)

    run_pending_jobs()

    assert speech_recognizer.transcribe_samples.call_count == 1


def test_job_is_not_processed_before_its_audio_is_stored(monkeypatch, runtime, run_pending_jobs, process_recording):
    store_audio = service.store_audio

    def requeue_and_store_audio(*arguments):
        tasks.requeue_voice_jobs(runtime)
        run_pending_jobs()
        store_audio(*arguments)

    monkeypatch.setattr(service, "store_audio", requeue_and_store_audio)

    assert process_recording()["state"] == "done"


def test_job_is_requeued_after_worker_crash(owner_client, runtime, crash_worker, run_pending_jobs):
    job_id = post_recording(owner_client).json()["id"]
    crash_worker()

    tasks.requeue_voice_jobs(runtime)
    run_pending_jobs()

    assert get_job(owner_client, job_id)["state"] == "done"


def test_job_fails_after_repeated_worker_crashes(owner_client, runtime, crash_worker, run_pending_jobs):
    job_id = post_recording(owner_client).json()["id"]
    for _ in range(tasks.MAX_ATTEMPT_COUNT):
        crash_worker()
        tasks.requeue_voice_jobs(runtime)

    run_pending_jobs()

    assert get_job(owner_client, job_id)["error"] == "job_failed"


@pytest.mark.parametrize("content", [AUDIO_CONTENT, b"not audio"], ids=["done", "failed"])
def test_audio_is_deleted_when_job_finishes(runtime, process_recording, content):
    process_recording(content)

    assert list_stored_files(runtime.settings) == []


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(9, 200), (11, 404)])
def test_transcript_is_retained_for_ten_minutes(
    owner_client, runtime, process_recording, elapsed_minutes, expected_status
):
    job_id = process_recording()["id"]
    runtime.clock.advance_time(timedelta(minutes=elapsed_minutes))

    tasks.purge_voice_jobs(runtime)

    assert owner_client.get(f"/voice/{job_id}").status_code == expected_status


def test_audio_of_unprocessed_job_is_purged(owner_client, runtime):
    post_recording(owner_client).raise_for_status()
    runtime.clock.advance_time(service.UNFINISHED_JOB_RETENTION)

    tasks.purge_voice_jobs(runtime)

    assert list_stored_files(runtime.settings) == []
