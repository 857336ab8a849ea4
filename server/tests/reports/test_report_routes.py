import hashlib

import pytest

from kinlog.reports.router import REPORTS_PER_USER
from tests.reports.builders import build_period, download_pdf, get_report, request_report
from tests.sync.builders import create_incident, get_category_id, list_stored_files


@pytest.fixture
def pending_report(owner_client):
    create_incident(owner_client, notes="Private note")
    return request_report(owner_client)


@pytest.fixture
def report(owner_client, pending_report, run_pending_jobs):
    run_pending_jobs()
    return get_report(owner_client, pending_report["id"])


def test_reversed_period_is_rejected(owner_client):
    response = owner_client.post("/reports", json=build_period("2026-03-02", "2026-03-01"))

    assert response.json()["code"] == "invalid_request"


def test_report_without_matches_is_rejected(owner_client):
    assert owner_client.post("/reports", json={}).json()["code"] == "no_matching_records"


def test_category_of_another_workspace_is_not_found(owner_client, coparent_client):
    assert owner_client.post("/reports", json={"categoryIds": [get_category_id(coparent_client)]}).status_code == 404


def test_requests_are_rate_limited(owner_client):
    for _ in range(REPORTS_PER_USER.max_count):
        owner_client.post("/reports", json={})

    assert owner_client.post("/reports", json={}).status_code == 429


def test_stored_reports_are_limited_by_the_quota(owner_client, report, settings):
    settings.storage_quota_bytes = report["sizeBytes"] - 1

    assert owner_client.post("/reports", json={}).json()["code"] == "storage_quota_exceeded"


def test_pending_report_has_no_file(owner_client, pending_report):
    assert owner_client.get(f"/files/{pending_report['id']}").status_code == 404


def test_reports_are_listed_newest_first(owner_client, pending_report):
    newer_report = request_report(owner_client)

    assert [report["id"] for report in owner_client.get("/reports").json()] == [
        newer_report["id"],
        pending_report["id"],
    ]


def test_stored_request_can_be_sent_again(owner_client, pending_report):
    assert request_report(owner_client, **pending_report["request"])["request"] == pending_report["request"]


@pytest.mark.parametrize(("method", "collection"), [("GET", "reports"), ("DELETE", "reports"), ("GET", "files")])
def test_coparent_cannot_access_a_report(report, conversation_id, coparent_client, method, collection):
    assert coparent_client.request(method, f"/{collection}/{report['id']}").status_code == 404


def test_deleted_report_leaves_no_file(owner_client, report, settings):
    owner_client.delete(f"/reports/{report['id']}").raise_for_status()

    assert list_stored_files(settings) == []


def test_pdf_prints_its_verification_address(owner_client, report):
    assert (
        f"https://kinlog.example/verify/{report['verificationCode']}" in download_pdf(owner_client, report["id"]).text
    )


def test_verification_page_shows_the_hash_of_the_file(owner_client, anonymous_client, report):
    sha256 = hashlib.sha256(download_pdf(owner_client, report["id"]).content).hexdigest()

    assert sha256 in anonymous_client.get(f"/verify/{report['verificationCode']}").text


def test_verification_page_shows_no_content_or_names(anonymous_client, report):
    page = anonymous_client.get(f"/verify/{report['verificationCode']}").raise_for_status().text

    assert [value for value in ("Maya", "owner@", "Private note", "ncident", report["id"]) if value in page] == []


def test_verification_accepts_a_code_typed_loosely(anonymous_client, report):
    typed_code = report["verificationCode"].lower().replace("-", "").replace("0", "o")

    assert anonymous_client.get(f"/verify/{typed_code}").status_code == 200


def test_partial_verification_code_is_not_found(anonymous_client, report):
    assert anonymous_client.get(f"/verify/{report['verificationCode'][:-1]}").status_code == 404


def test_deleted_report_stays_verifiable(owner_client, anonymous_client, report):
    owner_client.delete(f"/reports/{report['id']}").raise_for_status()

    assert report["sha256"] in anonymous_client.get(f"/verify/{report['verificationCode']}").text
