"""Planned against actual, for reports. The app computes the same totals offline in domain/calendar/."""

import math
import statistics
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from kinlog.models.calendar import CalendarEvent, EventOutcome, EventType, Parent
from kinlog.schedule.overnights import OvernightTotals, count_overnights


@dataclass(frozen=True)
class OutcomeTotals:
    planned_count: int
    as_planned_count: int
    late_count: int
    missed_count: int
    changed_count: int
    not_recorded_count: int
    average_lateness_minutes: int | None


@dataclass(frozen=True)
class ScheduleSummary:
    # The handovers and visits of the period that have started, in ascending order.
    events: Sequence[CalendarEvent]
    totals: OutcomeTotals
    # Totals of the late and missed events that name each parent as responsible.
    totals_by_parent: dict[Parent, OutcomeTotals]
    overnights: list[OvernightTotals]


def count_outcomes(events: Sequence[CalendarEvent]) -> OutcomeTotals:
    outcome_counts = Counter(event.outcome for event in events)
    lateness_minutes = [
        max((event.actual_at - event.starts_at) // timedelta(minutes=1), 0)
        for event in events
        if event.outcome == EventOutcome.LATE and event.actual_at is not None
    ]
    return OutcomeTotals(
        planned_count=len(events),
        as_planned_count=outcome_counts[EventOutcome.AS_PLANNED],
        late_count=outcome_counts[EventOutcome.LATE],
        missed_count=outcome_counts[EventOutcome.MISSED],
        changed_count=outcome_counts[EventOutcome.CHANGED_BY_AGREEMENT],
        not_recorded_count=outcome_counts[None],
        # Rounds half up like the app's Math.round; round() rounds half to even.
        average_lateness_minutes=math.floor(statistics.mean(lateness_minutes) + 0.5) if lateness_minutes else None,
    )


def summarize_schedule(
    session: Session,
    workspace_id: UUID,
    *,
    from_date: date,
    to_date: date,
    time_zone: str,
    child_ids: Sequence[UUID],
    current_time: datetime,
) -> ScheduleSummary:
    """An empty `child_ids` selects every event."""
    range_start = datetime.combine(from_date, time.min, ZoneInfo(time_zone))
    range_end = datetime.combine(to_date + timedelta(days=1), time.min, ZoneInfo(time_zone))
    event_query = (
        select(CalendarEvent).filter_by(workspace_id=workspace_id, deleted_at=None).order_by(CalendarEvent.starts_at)
    )
    handovers = session.scalars(event_query.where(CalendarEvent.receiving_parent.is_not(None))).all()
    overnights = count_overnights(handovers, from_date, to_date)
    if child_ids:
        overnights = [
            replace(totals, child_ids=selected_ids)
            for totals in overnights
            if (selected_ids := totals.child_ids.intersection(child_ids))
        ]
        event_query = event_query.where(CalendarEvent.child_ids.overlap(list(child_ids)))
    events = session.scalars(
        event_query.where(
            CalendarEvent.type.in_([EventType.HANDOVER, EventType.VISIT]),
            CalendarEvent.starts_at >= range_start,
            CalendarEvent.starts_at < range_end,
            CalendarEvent.starts_at <= current_time,
        )
    ).all()
    return ScheduleSummary(
        events=events,
        totals=count_outcomes(events),
        totals_by_parent={
            parent: count_outcomes([event for event in events if event.responsible_parent == parent])
            for parent in Parent
        },
        overnights=overnights,
    )
