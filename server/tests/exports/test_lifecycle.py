import errno
import hashlib

import pytest
from sqlalchemy import select

from kinlog.exports import tasks
from kinlog.exports.archive import ArchiveWriter
from kinlog.exports.router import EXPORTS_PER_USER
from kinlog.exports.service import EXPORT_LIFETIME, MAX_STORED_EXPORT_COUNT
from kinlog.jobs.service import HEARTBEAT_TIMEOUT, claim_job
from kinlog.models.exports import Export
from tests.sync.builders import list_stored_files


def request_export(client):
    return client.post("/exports", json={}).raise_for_status().json()["id"]


def list_export_ids(client):
    return [export["id"] for export in client.get("/exports").json()]


@pytest.fixture
def export_id(owner_client, run_pending_jobs):
    export_id = request_export(owner_client)
    run_pending_jobs()
    return export_id


@pytest.fixture
def full_disk(monkeypatch):
    def raise_disk_full(_archive):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(ArchiveWriter, "add_manifests", raise_disk_full)


def test_download_matches_the_reported_hash(owner_client, export_id):
    export = owner_client.get(f"/exports/{export_id}").json()

    assert hashlib.sha256(owner_client.get(f"/files/{export_id}").content).hexdigest() == export["sha256"]


def test_pending_export_has_no_file(owner_client):
    assert owner_client.get(f"/files/{request_export(owner_client)}").status_code == 404


@pytest.mark.parametrize("route", ["/exports/{}", "/files/{}"])
def test_coparent_cannot_read_the_export(coparent_client, conversation_id, export_id, route):
    assert coparent_client.get(route.format(export_id)).status_code == 404


def test_list_has_only_the_users_own_exports(coparent_client, export_id):
    assert list_export_ids(coparent_client) == []


def test_expired_export_is_not_offered(owner_client, export_id, runtime):
    runtime.clock.advance_time(EXPORT_LIFETIME)

    assert list_export_ids(owner_client) == []
    assert owner_client.get(f"/exports/{export_id}").status_code == 404


def test_cleanup_deletes_an_expired_export_and_its_file(owner_client, export_id, runtime, settings):
    runtime.clock.advance_time(EXPORT_LIFETIME)

    tasks.delete_old_exports(runtime)

    assert owner_client.get(f"/files/{export_id}").status_code == 404
    assert list_stored_files(settings) == []


def test_only_the_newest_exports_are_stored(owner_client, run_pending_jobs):
    export_ids = [request_export(owner_client) for _ in range(MAX_STORED_EXPORT_COUNT + 1)]

    run_pending_jobs()

    assert list_export_ids(owner_client) == list(reversed(export_ids[1:]))


def test_exports_of_another_user_do_not_evict_an_export(owner_client, coparent_client, export_id, run_pending_jobs):
    for _ in range(MAX_STORED_EXPORT_COUNT):
        request_export(coparent_client)

    run_pending_jobs()

    assert list_export_ids(owner_client) == [export_id]


def test_requests_are_rate_limited(owner_client):
    for _ in range(EXPORTS_PER_USER.max_count):
        request_export(owner_client)

    assert owner_client.post("/exports", json={}).json()["code"] == "rate_limited"


def test_unknown_time_zone_is_rejected(owner_client):
    assert owner_client.post("/exports", json={"timeZone": "Mars/Olympus"}).status_code == 422


def test_export_is_requeued_after_its_worker_crashes(owner_client, runtime, session, run_pending_jobs):
    export_id = request_export(owner_client)
    claim_job(runtime, Export, session.scalars(select(Export.id)).one())
    run_pending_jobs()
    runtime.clock.advance_time(HEARTBEAT_TIMEOUT)

    tasks.requeue_stalled_exports(runtime)
    run_pending_jobs()

    assert owner_client.get(f"/exports/{export_id}").json()["state"] == "done"


def test_full_disk_fails_the_export_with_its_error_code(full_disk, owner_client, export_id):
    export = owner_client.get(f"/exports/{export_id}").json()

    assert (export["state"], export["errorCode"]) == ("failed", "storage_full")


def test_failed_export_leaves_no_partial_file(full_disk, export_id, settings):
    assert list_stored_files(settings) == []
