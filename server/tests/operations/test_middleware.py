import pytest

from dev.mutations import build_mutation
from kinlog.middleware import MAX_REQUEST_SIZE_BYTES
from kinlog.models.attachments import MAX_FILE_SIZE_BYTES
from tests.sync.builders import create_attachment, create_incident, push_mutations

JSON_HEADERS = {"Content-Type": "application/json"}


def test_declared_size_over_the_limit_is_rejected_without_reading_the_body(anonymous_client):
    headers = {**JSON_HEADERS, "Content-Length": str(MAX_REQUEST_SIZE_BYTES + 1)}

    response = anonymous_client.post("/auth/request-code", content=b"{}", headers=headers)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_chunked_body_over_the_limit_is_rejected(anonymous_client):
    chunks = iter([b" " * MAX_REQUEST_SIZE_BYTES, b"{}"])

    response = anonymous_client.post("/auth/request-code", content=chunks, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_largest_push_fits_the_limit(owner_client):
    # JSON encodes a control character as 6 bytes.
    mutations = [build_mutation("key_info", label="Label", value="\x01" * 10_000) for _ in range(500)]

    assert {result["status"] for result in push_mutations(owner_client, mutations)} == {"applied"}


def test_largest_file_fits_the_limit(owner_client):
    attachment = create_attachment(owner_client, create_incident(owner_client)["id"], bytes(MAX_FILE_SIZE_BYTES))

    assert attachment["uploadState"] == "done"


def test_html_download_is_an_attachment_with_nosniff(owner_client):
    attachment = create_attachment(owner_client, create_incident(owner_client)["id"], b"<html>", mime="text/html")

    headers = owner_client.get(f"/files/{attachment['id']}").headers

    assert headers["Content-Disposition"].startswith("attachment;")
    assert headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("path", ["/me", "/unknown"])
def test_responses_are_not_cacheable(owner_client, path):
    assert owner_client.get(path).headers["Cache-Control"] == "no-store"


def test_unhandled_error_is_reported_without_its_text(create_client, runtime, monkeypatch):
    def raise_error(_email):
        raise RuntimeError("private text")

    monkeypatch.setattr(runtime.mailer, "send_email", raise_error)

    response = create_client(raise_server_exceptions=False).post("/auth/request-code", json={"email": "a@example.com"})

    assert response.json() == {"code": "service_unavailable", "detail": "unhandled server error"}
