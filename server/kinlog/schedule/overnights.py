from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import zip_longest
from uuid import UUID
from zoneinfo import ZoneInfo

from kinlog.models.calendar import CalendarEvent, Parent


@dataclass(frozen=True)
class OvernightTotals:
    """Planned nights of one set of children. Siblings with separate schedules have separate totals."""

    child_ids: frozenset[UUID]
    owner_night_count: int
    coparent_night_count: int


def get_local_date(handover: CalendarEvent) -> date:
    return handover.starts_at.astimezone(ZoneInfo(handover.time_zone)).date()


def count_nights(handovers: Sequence[CalendarEvent], from_date: date, to_date: date) -> Counter[Parent | None]:
    night_counts: Counter[Parent | None] = Counter()
    for handover, next_handover in zip_longest(handovers, handovers[1:]):
        first_night = max(get_local_date(handover), from_date)
        last_night = min(handover.repeat_until or get_local_date(handover), to_date)
        if next_handover is not None:
            last_night = min(last_night, get_local_date(next_handover) - timedelta(days=1))
        night_counts[handover.receiving_parent] += max((last_night - first_night).days + 1, 0)
    return night_counts


def count_overnights(handovers: Sequence[CalendarEvent], from_date: date, to_date: date) -> list[OvernightTotals]:
    """`handovers` have a receiving_parent and are in ascending starts_at order."""
    handovers_by_children: defaultdict[frozenset[UUID], list[CalendarEvent]] = defaultdict(list)
    for handover in handovers:
        handovers_by_children[frozenset(handover.child_ids)].append(handover)
    totals = []
    for child_ids, child_handovers in handovers_by_children.items():
        night_counts = count_nights(child_handovers, from_date, to_date)
        if night_counts.total():
            totals.append(OvernightTotals(child_ids, night_counts[Parent.OWNER], night_counts[Parent.COPARENT]))
    return totals
