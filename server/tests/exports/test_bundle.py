import pytest
from sqlalchemy import select

from kinlog.exports.tasks import delete_old_exports
from kinlog.models.attachments import Attachment
from tests.exports.builders import encode_gps_image, list_paths, read_all_entries
from tests.pdf.builders import encode_image
from tests.reports.builders import request_report
from tests.sync.builders import (
    create_attachment,
    create_document,
    create_incident,
    create_pending_attachment,
    create_record,
    delete_record,
    get_category_id,
    list_stored_files,
)


@pytest.fixture
def incident_id(owner_client):
    return create_incident(owner_client)["id"]


@pytest.fixture
def create_report(owner_client, run_pending_jobs):
    def generate_report(**options):
        report = request_report(owner_client, **options)
        run_pending_jobs()
        return report

    return generate_report


@pytest.fixture
def download_bundle(owner_client, download_archive):
    return lambda report, **options: download_archive(
        owner_client, owner_client.post(f"/reports/{report['id']}/bundle", json=options)
    )


@pytest.fixture
def gps_photo(owner_client, incident_id):
    return create_attachment(owner_client, incident_id, encode_gps_image(), fileName="porch.jpg")


def list_originals(client, report):
    return client.get(f"/reports/{report['id']}/originals").raise_for_status().json()


def test_bundle_has_only_the_pdf_and_the_cited_files(
    owner_client, incident_id, create_report, download_bundle, list_verified_paths
):
    create_attachment(owner_client, incident_id, encode_image(), fileName="gate.jpg")
    uncited_incident = create_incident(owner_client, categoryId=get_category_id(owner_client, "Health"))
    create_attachment(owner_client, uncited_incident["id"], fileName="uncited.jpg")
    create_document(owner_client)
    report = create_report(categoryIds=[get_category_id(owner_client)])

    archive = download_bundle(report)

    assert archive.namelist() == [report["fileName"], "originals/Entry 1 - gate.jpg", "SHA256SUMS"]
    assert list_verified_paths(archive) == archive.namelist()[:-1]


def test_pdf_is_the_generated_file(owner_client, incident_id, create_report, download_bundle):
    report = create_report()

    assert download_bundle(report).read(report["fileName"]) == owner_client.get(f"/files/{report['id']}").content


def test_file_added_after_the_report_is_excluded(owner_client, incident_id, create_report, download_bundle):
    report = create_report()
    create_attachment(owner_client, incident_id)

    assert list_paths(download_bundle(report), "originals") == []


def test_deleted_document_cited_twice_is_one_exhibit(owner_client, create_report, download_bundle):
    document = create_document(owner_client, content=encode_image(image_format="PDF"))
    for _ in range(2):
        create_incident(owner_client, documentIds=[document["id"]])
    delete_record(owner_client, "document", document["id"])

    archive = download_bundle(create_report())

    assert list_paths(archive, "originals") == ["originals/Exhibit 1 - order.pdf"]


def test_files_with_a_gps_position_are_listed_first(owner_client, incident_id, create_report):
    create_attachment(owner_client, incident_id, encode_image(), fileName="gate.jpg")
    create_attachment(owner_client, incident_id, encode_gps_image(), fileName="porch.jpg")

    originals = list_originals(owner_client, create_report())

    assert [(file["fileName"], file["hasGpsPosition"]) for file in originals] == [
        ("porch.jpg", True),
        ("gate.jpg", False),
    ]


def test_gps_file_is_omitted_by_default(gps_photo, create_report, download_bundle):
    assert list_paths(download_bundle(create_report()), "originals") == []


def test_omitted_gps_file_is_named_with_its_hash(gps_photo, create_report, download_bundle):
    omissions = download_bundle(create_report()).read("FILES_LEFT_OUT.txt").decode()

    assert f"Entry 1 - porch.jpg\nSHA-256: {gps_photo['sha256']}" in omissions


def test_selected_gps_file_is_included_unchanged(gps_photo, create_report, download_bundle):
    archive = download_bundle(create_report(), includedGpsFileIds=[gps_photo["id"]])

    assert archive.read("originals/Entry 1 - porch.jpg") == encode_gps_image()


def test_repeated_request_resumes_the_same_job(owner_client, incident_id, create_report):
    path = f"/reports/{create_report()['id']}/bundle"
    bundle = owner_client.post(path, json={}).json()

    assert owner_client.post(path, json={}).json()["id"] == bundle["id"]


def test_bundle_of_another_selection_is_not_reused(gps_photo, create_report, download_bundle):
    report = create_report()
    download_bundle(report, includedGpsFileIds=[gps_photo["id"]])

    assert list_paths(download_bundle(report), "originals") == []


def test_selecting_an_uncited_file_is_rejected(owner_client, incident_id, create_report):
    report = create_report()
    uncited_photo = create_attachment(owner_client, incident_id)

    response = owner_client.post(f"/reports/{report['id']}/bundle", json={"includedGpsFileIds": [uncited_photo["id"]]})

    assert response.status_code == 404


def test_file_that_is_not_uploaded_is_unavailable(owner_client, incident_id, create_report):
    create_pending_attachment(owner_client, incident_id)

    assert [file["isAvailable"] for file in list_originals(owner_client, create_report())] == [False]


def test_file_purged_after_the_report_is_named_as_omitted(
    owner_client, incident_id, create_report, download_bundle, runtime, session
):
    create_attachment(owner_client, incident_id)
    report = create_report()
    runtime.storage.delete_file(session.scalars(select(Attachment)).one().storage_key)

    assert b"no longer stored" in download_bundle(report).read("FILES_LEFT_OUT.txt")


def test_file_names_use_initials_when_the_report_does(owner_client, incident_id, create_report, download_bundle):
    create_record(owner_client, "child", name="Olivia")
    create_attachment(owner_client, incident_id, encode_image(), fileName="Olivia at the gate.jpg")
    create_attachment(owner_client, incident_id, encode_gps_image(), fileName="Olivia at home.jpg")

    assert b"Olivia" not in read_all_entries(download_bundle(create_report(useChildInitials=True)))


def test_cleanup_deletes_the_bundle_of_a_deleted_report(
    owner_client, incident_id, create_report, download_bundle, runtime, settings
):
    report = create_report()
    download_bundle(report)
    owner_client.delete(f"/reports/{report['id']}")

    delete_old_exports(runtime)

    assert list_stored_files(settings) == []


def test_unfinished_report_has_no_bundle(owner_client, incident_id):
    report = request_report(owner_client)

    assert owner_client.post(f"/reports/{report['id']}/bundle", json={}).status_code == 404


@pytest.mark.parametrize(("method", "route"), [("GET", "originals"), ("POST", "bundle")])
def test_coparent_cannot_use_the_report(coparent_client, conversation_id, incident_id, create_report, method, route):
    report = create_report()

    assert coparent_client.request(method, f"/reports/{report['id']}/{route}", json={}).status_code == 404
