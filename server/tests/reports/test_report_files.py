import pytest

from kinlog.reports import citations
from tests.pdf.builders import encode_encrypted_pdf, encode_image, encode_pdf
from tests.reports.builders import get_report, request_report
from tests.sync.builders import (
    create_attachment,
    create_document,
    create_incident,
    create_pending_attachment,
    delete_record,
    update_record,
)


@pytest.fixture
def incident_id(owner_client):
    return create_incident(owner_client)["id"]


@pytest.fixture
def photo(owner_client, incident_id):
    return create_attachment(owner_client, incident_id, encode_image(), fileName="door.jpg")


@pytest.fixture
def cited_document_id(owner_client):
    document_id = create_document(owner_client, "Court order", encode_pdf("Clause one", "Clause two"))["id"]
    create_incident(owner_client, documentIds=[document_id])
    return document_id


def test_attachment_is_listed_with_its_hash(photo, generate_report):
    assert f"SHA-256 {photo['sha256']}" in generate_report().text


def test_attachment_list_can_be_omitted(photo, generate_report):
    assert "door.jpg" not in generate_report(includeAttachments=False).text


def test_photo_is_not_appended_by_default(photo, generate_report):
    assert "Exhibit" not in generate_report().text


def test_entry_cites_its_appended_photo(photo, generate_report):
    pdf = generate_report(includeExhibits=True)

    assert "Files Exhibit 1 · door.jpg" in pdf.text
    assert len(pdf.reader.pages[-1].images) == 1


def test_index_gives_the_page_of_each_exhibit(photo, generate_report):
    pdf = generate_report(includeExhibits=True)

    assert f"1 door.jpg Entry 1 {len(pdf.page_texts)}" in pdf.text


def test_bookmark_describes_its_exhibit(photo, generate_report):
    assert generate_report(includeExhibits=True).bookmark_titles[-1] == "Exhibit 1: door.jpg"


def test_file_attached_to_two_incidents_is_one_exhibit(owner_client, photo, generate_report):
    create_attachment(owner_client, create_incident(owner_client)["id"], encode_image(), fileName="copy.jpg")

    assert "Exhibit 1 door.jpg Cited in entries 1, 2" in generate_report(includeExhibits=True).page_texts[-1]


@pytest.mark.parametrize(
    ("build_content", "mime", "expected_label"),
    [
        (lambda: encode_image()[:200], "image/jpeg", "the file is damaged"),
        (lambda: b"", "image/jpeg", "the file is damaged"),
        (lambda: b"%PDF-1.7 truncated", "application/pdf", "the file is damaged"),
        (lambda: encode_encrypted_pdf("Sealed", "password"), "application/pdf", "the file is password-protected"),
        (lambda: b"audio bytes", "audio/mp4", "only photos and PDFs can be printed"),
    ],
    ids=["corrupt photo", "empty photo", "corrupt PDF", "password", "audio"],
)
def test_file_that_cannot_be_appended_is_labelled(
    owner_client, incident_id, generate_report, build_content, mime, expected_label
):
    create_attachment(owner_client, incident_id, build_content(), mime=mime)

    assert f"Not appended: {expected_label}" in generate_report(includeExhibits=True).text


def test_file_that_is_not_uploaded_is_labelled(owner_client, incident_id, generate_report):
    create_pending_attachment(owner_client, incident_id, fileName="door.jpg")

    assert "door.jpg · 1 KB Not yet uploaded" in generate_report(includeExhibits=True).text


def test_removed_photo_is_listed_but_not_appended(owner_client, incident_id, photo, generate_report):
    update_record(owner_client, "incident", incident_id, notes="Wrong photo")
    delete_record(owner_client, "attachment", photo["id"])

    text = generate_report(includeExhibits=True).text

    assert "door.jpg · 1 KB Removed from the entry" in text
    assert "Exhibit" not in text


def test_document_cited_twice_is_appended_once(owner_client, cited_document_id, generate_report):
    create_incident(owner_client, documentIds=[cited_document_id])

    text = generate_report().text

    assert [text.count(value) for value in ("Cites Exhibit 1 · Court order", "Clause one", "Clause two")] == [2, 1, 1]


def test_deleted_document_stays_in_the_report(owner_client, cited_document_id, generate_report):
    delete_record(owner_client, "document", cited_document_id)

    assert "Clause one" in generate_report().text


def test_cited_document_can_be_named_without_being_appended(cited_document_id, generate_report):
    text = generate_report(includeCitedDocuments=False).text

    assert "Cites Court order" in text
    assert "Clause one" not in text


def test_oversized_exhibits_fail_the_job(owner_client, photo, run_pending_jobs, monkeypatch):
    monkeypatch.setattr(citations, "MAX_EXHIBIT_BYTES", 1)
    report = request_report(owner_client, includeExhibits=True)

    run_pending_jobs()

    assert get_report(owner_client, report["id"])["errorCode"] == "report_too_large"
