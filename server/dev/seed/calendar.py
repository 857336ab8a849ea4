"""An alternate-weekend schedule and a weekly visit, with outcomes that match the sample incidents."""

from calendar import FRIDAY
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.mutations import build_mutation
from dev.seed.records import TIME_ZONE, get_occurred_at, lock_owner_workspace, push_seed_mutations
from dev.seed.sample_incidents import SAMPLE_INCIDENTS
from kinlog.models.accounts import User
from kinlog.models.family import Child
from kinlog.runtime import Runtime

PAST_WEEK_COUNT = 15
TOTAL_WEEK_COUNT = 40
# Newer events have no outcome, so that Home asks about them.
OUTCOME_MIN_AGE = timedelta(days=7)

EventFields = dict[str, object]


def list_planned_events(first_friday: datetime) -> dict[datetime, EventFields]:
    repeat_until = (first_friday + timedelta(weeks=TOTAL_WEEK_COUNT, days=-1)).date()
    handover: EventFields = {"title": "Handover", "type": "handover", "seriesId": uuid4(), "repeatUntil": repeat_until}
    visit: EventFields = {"title": "Wednesday visit", "type": "visit", "seriesId": uuid4(), "repeatUntil": repeat_until}
    events = {}
    for week_index in range(TOTAL_WEEK_COUNT):
        friday = first_friday + timedelta(weeks=week_index)
        wednesday = friday + timedelta(days=5, hours=-1)
        events[wednesday] = visit | {"recurrence": "weekly", "endsAt": wednesday + timedelta(hours=3)}
        if week_index % 2 == 0:
            events[friday] = handover | {"receivingParent": "coparent"}
            events[friday + timedelta(days=2)] = handover | {"receivingParent": "owner"}
    return events


def get_outcome_fields(starts_at: datetime, current_time: datetime) -> EventFields:
    for sample in SAMPLE_INCIDENTS:
        occurred_at = get_occurred_at(sample, current_time)
        if occurred_at.date() == starts_at.date() and sample.category == "Late handover":
            return {"outcome": "late", "responsibleParent": "coparent", "actualAt": occurred_at}
        if occurred_at.date() == starts_at.date() and sample.category == "Missed visit":
            return {"outcome": "missed", "responsibleParent": "coparent"}
    return {"outcome": "as_planned"} if starts_at < current_time - OUTCOME_MIN_AGE else {}


def seed_calendar(runtime: Runtime, owner: User) -> None:
    current_time = runtime.clock.get_current_time()
    yesterday = current_time.astimezone(TIME_ZONE).replace(hour=17, minute=0, second=0, microsecond=0) - timedelta(1)
    first_friday = yesterday - timedelta(weeks=PAST_WEEK_COUNT, days=(yesterday.weekday() - FRIDAY) % 7)
    with runtime.session_factory() as session:
        workspace_id = lock_owner_workspace(session, owner).id
        child_ids = session.scalars(select(Child.id).filter_by(workspace_id=workspace_id)).all()
    for starts_at, planned_fields in list_planned_events(first_friday).items():
        fields: EventFields = {
            "startsAt": starts_at,
            "endsAt": starts_at,
            "timeZone": TIME_ZONE.key,
            "childIds": child_ids,
        }
        fields |= planned_fields | get_outcome_fields(starts_at, current_time)
        mutation = build_mutation("calendar_event", None, "upsert", **fields)
        push_seed_mutations(runtime, owner, [mutation], min(starts_at + timedelta(hours=4), current_time))
