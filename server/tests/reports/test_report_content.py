import re
from datetime import datetime, timedelta

import pytest

from tests.reports.builders import build_period
from tests.sync.builders import create_incident, create_record, delete_record, get_category_id, update_record

AUGUST_IN_TOKYO = {"occurredAt": "2026-08-01T00:00:00+09:00", "timeZone": "Asia/Tokyo"}


def list_notes(pdf):
    return re.findall(r"note-\w+", pdf.text)


def test_category_filter_lists_only_matches_in_ascending_order(owner_client, generate_report):
    for day, category in [(20, "Health"), (5, "School"), (10, "Health"), (15, "Other")]:
        category_id = get_category_id(owner_client, category)
        create_incident(
            owner_client, occurredAt=f"2026-03-{day:02}T12:00Z", categoryId=category_id, notes=f"note-{day}"
        )

    assert list_notes(generate_report(categoryIds=[get_category_id(owner_client, "Health")])) == ["note-10", "note-20"]


def test_child_filter_matches_incidents_that_name_the_child(owner_client, generate_report):
    olivia_id, noah_id = (create_record(owner_client, "child", name=name)["id"] for name in ("Olivia", "Noah"))
    create_incident(owner_client, childIds=[olivia_id, noah_id], notes="note-both")
    create_incident(owner_client, childIds=[noah_id], notes="note-other")

    assert list_notes(generate_report(childIds=[olivia_id])) == ["note-both"]


def test_period_covers_whole_days_in_the_report_zone(owner_client, generate_report):
    # Clocks in New York go forward on 8 March 2026.
    times = ["07T23:59-05:00", "08T00:00-05:00", "08T23:59-04:00", "09T00:00-04:00"]
    for index, time in enumerate(times):
        create_incident(owner_client, occurredAt=f"2026-03-{time}", notes=f"note-{index}")

    pdf = generate_report(**build_period("2026-03-08", "2026-03-08", "America/New_York"))

    assert list_notes(pdf) == ["note-1", "note-2"]


def test_deleted_and_draft_incidents_are_omitted(owner_client, generate_report):
    create_incident(owner_client, notes="note-saved")
    create_incident(owner_client, notes="note-draft", status="draft")
    delete_record(owner_client, "incident", create_incident(owner_client, notes="note-deleted")["id"])

    assert list_notes(generate_report()) == ["note-saved"]


def test_incidents_of_another_workspace_are_omitted(owner_client, coparent_client, generate_report):
    create_incident(owner_client, notes="note-own")
    create_incident(coparent_client, notes="note-other")

    assert list_notes(generate_report()) == ["note-own"]


def test_first_page_states_the_author_period_and_filters(owner_client, generate_report):
    incident = create_incident(owner_client, occurredAt="2026-03-10T12:00Z")

    pdf = generate_report(**build_period("2026-03-01", "2026-03-31"), categoryIds=[incident["categoryId"]])

    expected_text = "March 1, 2026 to March 31, 2026 Author Maya Reyes Time zone UTC Categories Late handover"
    assert expected_text in pdf.page_texts[0]


def test_summary_table_counts_each_severity(owner_client, generate_report):
    for severity in (1, 2, 3, 3, 4, 5):
        create_incident(owner_client, severity=severity)

    assert "Late handover 1 1 2 1 1 6" in generate_report().page_texts[0]


def test_entry_has_every_field(owner_client, generate_report):
    create_incident(
        owner_client,
        occurredAt="2026-03-10T17:40Z",
        contactIds=[create_record(owner_client, "contact", name="Ms Patel")["id"]],
        childIds=[create_record(owner_client, "child", name="Olivia")["id"]],
        location="Oak Street library",
        notes="Forty minutes late.",
    )

    assert (
        "1. Tuesday, March 10, 2026, 5:40 PM UTC 3 Moderate Late handover Forty minutes late. "
        "People Ms Patel Children Olivia Location Oak Street library Logged"
    ) in generate_report().text


def test_entry_from_another_zone_also_shows_its_local_time(owner_client, generate_report):
    create_incident(owner_client, **AUGUST_IN_TOKYO)

    assert "Local time Aug 1, 2026, 12:00 AM JST" in generate_report().text


@pytest.mark.parametrize(
    ("precision", "expected_date"), [("month", "August 2026"), ("day", "Saturday, August 1, 2026")]
)
def test_approximate_date_prints_as_stated_in_any_zone(owner_client, generate_report, precision, expected_date):
    create_incident(owner_client, **AUGUST_IN_TOKYO, occurredAtPrecision=precision)

    pdf = generate_report(**build_period("2026-08-01", "2026-08-01", "America/Los_Angeles"))

    assert f"August 2026 1. {expected_date} 3 Moderate Late handover Logged" in pdf.text


def test_stated_month_matches_a_period_that_overlaps_it(owner_client, generate_report):
    create_incident(owner_client, **AUGUST_IN_TOKYO, occurredAtPrecision="month", notes="note-month")
    create_incident(owner_client, **AUGUST_IN_TOKYO, occurredAtPrecision="day", notes="note-day")

    assert list_notes(generate_report(**build_period("2026-08-31", "2026-09-30", "Pacific/Honolulu"))) == ["note-month"]


def test_earlier_versions_follow_the_current_one_oldest_first(owner_client, generate_report):
    incident = create_incident(owner_client, notes="note-original")
    for notes in ("note-second", "note-current"):
        update_record(owner_client, "incident", incident["id"], notes=notes)

    assert list_notes(generate_report()) == ["note-current", "note-original", "note-second"]


def test_earlier_version_shows_a_field_that_was_empty(owner_client, generate_report):
    update_record(owner_client, "incident", create_incident(owner_client)["id"], location="School")

    assert "Location (none)" in generate_report().text.partition("Original version")[2]


def test_edit_shows_its_own_receipt_date(owner_client, runtime, generate_report):
    incident = create_incident(owner_client)
    runtime.clock.advance_time(timedelta(days=5))
    received_at = datetime.fromisoformat(
        update_record(owner_client, "incident", incident["id"], notes="New")["receivedAt"]
    )

    assert re.search(f"Last edited [^·]+· Received {received_at:%b} {received_at.day},", generate_report().text)


@pytest.mark.parametrize(
    ("locale", "expected_width", "expected_time"),
    [
        ("es-Latn-US", 612, "March 10, 2026, 5:40 PM"),
        ("en-GB", 595, "10 March 2026, 17:40"),
        ("en-US@rg=gbzzzz", 595, "10 March 2026, 17:40"),
        ("zz", 595, "17:40"),
    ],
)
def test_locale_selects_paper_and_date_format(owner_client, generate_report, locale, expected_width, expected_time):
    create_incident(owner_client, occurredAt="2026-03-10T17:40Z")

    pdf = generate_report(locale=locale)

    assert round(pdf.reader.pages[0].mediabox.width) == expected_width
    assert expected_time in pdf.text


def test_contents_give_the_entries_and_page_of_each_month(owner_client, generate_report):
    for month in (1, 1, 2, 3):
        create_incident(owner_client, occurredAt=f"2026-{month:02}-10T12:00Z")

    assert "January 2026 1 to 2 2 February 2026 3 2 March 2026 4 2" in generate_report().page_texts[0]
