from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from itertools import zip_longest
from uuid import UUID
from zoneinfo import ZoneInfo

from kinlog.models.calendar import CalendarEvent, Parent

Night = tuple[date, Parent | None]


@dataclass(frozen=True)
class OvernightTotals:
    """Planned nights that `child_ids` have in common. Siblings with different nights have separate totals."""

    child_ids: frozenset[UUID]
    owner_night_count: int
    coparent_night_count: int


def get_local_date(handover: CalendarEvent) -> date:
    return handover.starts_at.astimezone(ZoneInfo(handover.time_zone)).date()


def get_end_date(handover: CalendarEvent) -> date:
    return handover.repeat_until or get_local_date(handover)


def iterate_nights(handovers: Sequence[CalendarEvent], from_date: date, to_date: date) -> Iterator[Night]:
    for handover, next_handover in zip_longest(handovers, handovers[1:]):
        first_night = max(get_local_date(handover), from_date)
        last_night = min(get_end_date(handover), to_date)
        if next_handover is not None:
            last_night = min(last_night, get_local_date(next_handover) - timedelta(days=1))
        for day_offset in range((last_night - first_night).days + 1):
            yield first_night + timedelta(days=day_offset), handover.receiving_parent


def build_totals(child_ids: Sequence[UUID], nights: Sequence[Night]) -> OvernightTotals:
    night_counts = Counter(parent for _, parent in nights)
    return OvernightTotals(frozenset(child_ids), night_counts[Parent.OWNER], night_counts[Parent.COPARENT])


def count_overnights(handovers: Sequence[CalendarEvent], from_date: date, to_date: date) -> list[OvernightTotals]:
    """`handovers` have a receiving_parent and are in ascending order. One that names no child applies to all."""
    scheduled_child_ids = dict.fromkeys(
        child_id
        for handover in handovers
        if get_local_date(handover) <= to_date and get_end_date(handover) >= from_date
        for child_id in handover.child_ids
    )
    child_ids_by_nights: defaultdict[tuple[Night, ...], list[UUID]] = defaultdict(list)
    for child_id in scheduled_child_ids:
        child_handovers = [event for event in handovers if child_id in event.child_ids or not event.child_ids]
        child_ids_by_nights[tuple(iterate_nights(child_handovers, from_date, to_date))].append(child_id)
    if not scheduled_child_ids:
        child_ids_by_nights[tuple(iterate_nights(handovers, from_date, to_date))] = []
    return [build_totals(child_ids, nights) for nights, child_ids in child_ids_by_nights.items() if nights]
