import codecs
import csv
import io

import pytest

from kinlog.exports.incident_csv import neutralize_formula
from tests.sync.builders import create_attachment, create_incident, create_record, delete_record, update_record


@pytest.fixture
def export_rows(owner_client, export_data):
    def read_rows():
        text = export_data(owner_client).read("incidents.csv").decode("utf-8-sig")
        return list(csv.DictReader(io.StringIO(text, newline="")))

    return read_rows


def test_csv_starts_with_a_byte_order_mark(owner_client, export_data):
    assert export_data(owner_client).read("incidents.csv").startswith(codecs.BOM_UTF8)


def test_notes_with_separators_and_emoji_round_trip(owner_client, export_rows):
    notes = 'He said "later", then left;\r\nZoë cried 😢\n'
    create_incident(owner_client, notes=notes)

    assert export_rows()[0]["Notes"] == notes


def test_rows_are_in_ascending_time_order(owner_client, export_rows):
    for day in (3, 1, 2):
        create_incident(owner_client, occurredAt=f"2025-08-0{day}T12:00:00Z")

    assert [row["Day"] for row in export_rows()] == ["1", "2", "3"]


@pytest.mark.parametrize(
    ("precision", "expected"),
    [
        ("month", ["2025", "8", "", "", ""]),
        ("day", ["2025", "8", "1", "", ""]),
        ("minute", ["2025", "8", "1", "00:30", "Pacific/Auckland (UTC+1200)"]),
    ],
)
def test_row_has_no_more_precision_than_stated(owner_client, export_rows, precision, expected):
    create_incident(
        owner_client, occurredAt="2025-07-31T12:30:45Z", timeZone="Pacific/Auckland", occurredAtPrecision=precision
    )

    [row] = export_rows()

    assert [row[column] for column in ("Year", "Month", "Day", "Time", "Time zone")] == expected


@pytest.mark.parametrize("cell", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", "\r\n =1+1", "\uff1d1+1"])
def test_formula_gets_an_apostrophe(cell):
    assert neutralize_formula(cell) == f"'{cell}"


@pytest.mark.parametrize("cell", ["", "1+1=2", "Late - again"])
def test_plain_text_is_unchanged(cell):
    assert neutralize_formula(cell) == cell


def test_formulas_are_neutralized_in_names_as_well_as_notes(owner_client, export_rows):
    contact = create_record(owner_client, "contact", name="=A1")
    create_incident(owner_client, contactIds=[contact["id"]], location="@B2", notes="+C3")

    [row] = export_rows()

    assert (row["People"], row["Location"], row["Notes"]) == ("'=A1", "'@B2", "'+C3")


def test_deleted_child_keeps_its_name(owner_client, export_rows):
    child = create_record(owner_client, "child", name="Olivia")
    create_incident(owner_client, childIds=[child["id"]])
    delete_record(owner_client, "child", child["id"])

    assert export_rows()[0]["Children"] == "Olivia"


def test_deleted_incident_has_no_row(owner_client, export_rows):
    delete_record(owner_client, "incident", create_incident(owner_client)["id"])

    assert export_rows() == []


def test_draft_incident_has_no_row(owner_client, export_rows):
    create_incident(owner_client, status="draft")

    assert export_rows() == []


def test_row_lists_the_hash_of_each_file(owner_client, export_rows):
    incident = create_incident(owner_client)
    hashes = [create_attachment(owner_client, incident["id"], content)["sha256"] for content in (b"one", b"two")]

    assert export_rows()[0]["File SHA-256"].splitlines() == hashes


def test_row_counts_earlier_versions(owner_client, export_rows):
    update_record(owner_client, "incident", create_incident(owner_client)["id"], notes="Edited")

    assert export_rows()[0]["Earlier versions"] == "1"
