from datetime import UTC, datetime, timedelta

from tests.sync.builders import create_event, create_incident

START_TIME = datetime(2026, 3, 10, 17, tzinfo=UTC)
LATE_FIELDS = {"outcome": "late", "actualAt": START_TIME + timedelta(minutes=35), "responsibleParent": "coparent"}


def create_handover(client, start_time=START_TIME, **fields):
    return create_event(client, type="handover", startsAt=start_time, endsAt=start_time, **fields)


def test_totals_count_each_outcome(owner_client, generate_report):
    for outcome_fields in (LATE_FIELDS, {"outcome": "as_planned"}, {}):
        create_handover(owner_client, **outcome_fields)

    assert (
        "Planned 3 As planned 1 Late 1 Missed 0 Changed by agreement 0 Not recorded 1 Average lateness 35 minutes"
    ) in generate_report(includeSchedule=True).text


def test_late_handover_gives_the_delay_and_the_parent(owner_client, generate_report):
    create_handover(owner_client, **LATE_FIELDS)

    assert "Late by 35 minutes (other parent)" in generate_report(includeSchedule=True).text


def test_outcome_refers_to_the_entry_of_its_incident(owner_client, generate_report):
    create_handover(owner_client, outcome="missed", incidentId=create_incident(owner_client)["id"])

    assert "Missed, see entry 1" in generate_report(includeSchedule=True).text


def test_outcome_without_a_parent_is_attributed_to_neither(owner_client, generate_report):
    create_handover(owner_client, outcome="missed")

    assert "Author 0 0 None Other parent 0 0 None Not stated 0 1 None" in generate_report(includeSchedule=True).text


def test_overnights_give_the_share_of_each_parent(owner_client, generate_report):
    create_handover(owner_client, receivingParent="owner", repeatUntil="2026-03-13")
    create_handover(owner_client, START_TIME + timedelta(days=3), receivingParent="coparent")

    assert "Not specified 3 1 Share of these nights 75.0% 25.0%" in generate_report(includeSchedule=True).text
