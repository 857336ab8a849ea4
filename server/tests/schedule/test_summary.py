from datetime import UTC, date, datetime, timedelta
from uuid import UUID

import pytest
from sqlalchemy import select

from kinlog.models.accounts import Workspace
from kinlog.models.calendar import Parent
from kinlog.schedule.overnights import OvernightTotals
from kinlog.schedule.service import OutcomeTotals, summarize_schedule
from tests.sync.builders import create_record, delete_record


def create_handover(client, day, minutes_late=None, **fields):
    """01:00 UTC is the evening of the previous day in New York."""
    starts_at = datetime(2026, 3, day + 1, 1, tzinfo=UTC)
    if minutes_late:
        fields |= {"outcome": "late", "actualAt": starts_at + timedelta(minutes=minutes_late)}
    default_fields = {"title": "Handover", "type": "handover", "timeZone": "America/New_York"}
    return create_record(client, "calendar_event", startsAt=starts_at, endsAt=starts_at, **default_fields | fields)


@pytest.fixture
def summarize_march(session, owner_client):
    workspace_id = session.scalar(select(Workspace.id).filter_by(owner_id=UUID(owner_client.user_id)))
    return lambda child_ids=(): summarize_schedule(
        session,
        workspace_id,
        from_date=date(2026, 3, 5),
        to_date=date(2026, 3, 25),
        time_zone="America/New_York",
        child_ids=child_ids,
        current_time=datetime(2026, 3, 20, tzinfo=UTC),
    )


def test_each_started_handover_counts_under_its_outcome(owner_client, summarize_march):
    for day, outcome in enumerate(["as_planned", "missed", "changed_by_agreement", None], start=5):
        create_handover(owner_client, day, outcome=outcome)
    create_handover(owner_client, 10, minutes_late=35)

    assert summarize_march().totals == OutcomeTotals(
        planned_count=5,
        as_planned_count=1,
        late_count=1,
        missed_count=1,
        changed_count=1,
        not_recorded_count=1,
        average_lateness_minutes=35,
    )


@pytest.mark.parametrize(
    ("day", "fields"), [(4, {}), (22, {}), (10, {"type": "school"})], ids=["earlier", "future", "school"]
)
def test_other_events_are_not_counted(owner_client, summarize_march, day, fields):
    create_handover(owner_client, day, **fields)

    assert summarize_march().totals.planned_count == 0


def test_deleted_handover_is_not_counted(owner_client, summarize_march):
    delete_record(owner_client, "calendar_event", create_handover(owner_client, 10)["id"])

    assert summarize_march().totals.planned_count == 0


def test_lateness_is_averaged_per_parent(owner_client, summarize_march):
    create_handover(owner_client, 6, minutes_late=5, responsibleParent="owner")
    create_handover(owner_client, 7, minutes_late=30, responsibleParent="coparent")
    create_handover(owner_client, 8, minutes_late=39, responsibleParent="coparent")

    assert summarize_march().totals_by_parent[Parent.COPARENT].average_lateness_minutes == 35


def test_overnights_run_from_the_range_start_to_the_schedule_end(owner_client, summarize_march):
    for day, parent in [(1, "owner"), (8, "coparent"), (15, "owner")]:
        create_handover(owner_client, day, receivingParent=parent, repeatUntil="2026-03-16")

    [overnights] = summarize_march().overnights

    assert (overnights.owner_night_count, overnights.coparent_night_count) == (5, 7)


def test_child_filter_excludes_other_events(owner_client, summarize_march):
    child = create_record(owner_client, "child", name="Olivia")
    create_handover(owner_client, 6, childIds=[child["id"]])
    create_handover(owner_client, 7)

    assert summarize_march([UUID(child["id"])]).totals.planned_count == 1


@pytest.fixture
def sibling_ids(owner_client):
    """Both are with the owner from 5 March to 14 March, but the first goes to the co-parent on 12 March."""
    child_ids = [create_record(owner_client, "child", name=name)["id"] for name in ("Olivia", "Noah")]
    create_handover(owner_client, 5, receivingParent="owner", repeatUntil="2026-03-14", childIds=child_ids)
    create_handover(owner_client, 12, receivingParent="coparent", repeatUntil="2026-03-14", childIds=child_ids[:1])
    return [UUID(child_id) for child_id in child_ids]


def test_each_night_of_a_child_in_two_schedules_counts_once(sibling_ids, summarize_march):
    assert set(summarize_march().overnights) == {
        OvernightTotals(frozenset(sibling_ids[:1]), owner_night_count=7, coparent_night_count=3),
        OvernightTotals(frozenset(sibling_ids[1:]), owner_night_count=10, coparent_night_count=0),
    }


def test_child_filter_excludes_the_overnights_of_a_sibling(sibling_ids, summarize_march):
    [overnights] = summarize_march(sibling_ids[1:]).overnights

    assert overnights.child_ids == {sibling_ids[1]}
