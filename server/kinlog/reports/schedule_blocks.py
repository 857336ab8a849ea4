"""The optional section that compares the parenting schedule with what the author recorded."""

from collections.abc import Mapping
from uuid import UUID

from kinlog.models.calendar import CalendarEvent, EventOutcome, Parent
from kinlog.pdf.blocks import Block, HeadingBlock, NotesBlock, TableBlock
from kinlog.reports.formatting import DateFormatter, format_count
from kinlog.reports.sources import ReportSources
from kinlog.schedule.overnights import OvernightTotals
from kinlog.schedule.service import OutcomeTotals, ScheduleSummary, count_outcomes

PARENT_LABELS = {Parent.OWNER: "Author", Parent.COPARENT: "Other parent"}
OUTCOME_LABELS = {
    EventOutcome.AS_PLANNED: "As planned",
    EventOutcome.LATE: "Late",
    EventOutcome.MISSED: "Missed",
    EventOutcome.CHANGED_BY_AGREEMENT: "Changed by agreement",
    None: "Not recorded",
}
LATE_OR_MISSED = {EventOutcome.LATE, EventOutcome.MISSED}
EXPLANATIONS = [
    "The schedule and its outcomes were entered by the author. Only handovers and visits that were due are counted.",
    "An event with no outcome counts as not recorded, never as kept or missed.",
]


def build_schedule_blocks(
    sources: ReportSources, dates: DateFormatter, entry_numbers_by_incident_id: Mapping[UUID, int]
) -> list[Block]:
    schedule = sources.schedule
    if schedule is None:
        return []
    event_rows = [
        [
            dates.format_timestamp(event.starts_at, with_weekday=True),
            sources.redactor.redact_text(event.title),
            describe_outcome(event, entry_numbers_by_incident_id),
            dates.format_timestamp(event.outcome_received_at) if event.outcome and event.outcome_received_at else "",
        ]
        for event in schedule.events
    ]
    tables = [
        TableBlock(
            "Late and missed, by parent",
            ["Parent", "Late", "Missed", "Average lateness"],
            list_parent_rows(schedule),
            column_widths=[2, 1, 1, 1],
            is_numeric=True,
        ),
        TableBlock(
            "Planned overnights per parent",
            ["Children", *PARENT_LABELS.values()],
            [row for overnights in schedule.overnights for row in list_overnight_rows(overnights, sources)],
            column_widths=[3, 1, 1],
            is_numeric=True,
        ),
        TableBlock(
            "Each handover and visit",
            ["Due", "Event", "Outcome", "Outcome received"],
            event_rows,
            column_widths=[3.4, 1.8, 3.7, 2.9],
            bold_row_indexes=[index for index, event in enumerate(schedule.events) if event.outcome in LATE_OR_MISSED],
        ),
    ]
    return [
        HeadingBlock("Parenting schedule", starts_page=True),
        TableBlock("", ["Handovers and visits", "Total"], list_totals(schedule.totals), [3, 1], is_numeric=True),
        NotesBlock("How these are counted", EXPLANATIONS),
        *(table for table in tables if table.rows),
    ]


def list_totals(totals: OutcomeTotals) -> list[list[str]]:
    counts_by_outcome = {
        EventOutcome.AS_PLANNED: totals.as_planned_count,
        EventOutcome.LATE: totals.late_count,
        EventOutcome.MISSED: totals.missed_count,
        EventOutcome.CHANGED_BY_AGREEMENT: totals.changed_count,
        None: totals.not_recorded_count,
    }
    return [
        ["Planned", str(totals.planned_count)],
        *([OUTCOME_LABELS[outcome], str(count)] for outcome, count in counts_by_outcome.items()),
        ["Average lateness", format_lateness(totals)],
    ]


def format_lateness(totals: OutcomeTotals) -> str:
    minutes = totals.average_lateness_minutes
    return "None" if minutes is None else format_count(minutes, "minute")


def list_parent_rows(schedule: ScheduleSummary) -> list[list[str]]:
    totals_by_label = {PARENT_LABELS[parent]: totals for parent, totals in schedule.totals_by_parent.items()}
    unattributed_totals = count_outcomes([event for event in schedule.events if event.responsible_parent is None])
    if unattributed_totals.late_count or unattributed_totals.missed_count:
        totals_by_label["Not stated"] = unattributed_totals
    return [
        [label, str(totals.late_count), str(totals.missed_count), format_lateness(totals)]
        for label, totals in totals_by_label.items()
    ]


def list_overnight_rows(overnights: OvernightTotals, sources: ReportSources) -> list[list[str]]:
    names = sorted(sources.redactor.redact_label(sources.names_by_id[child_id]) for child_id in overnights.child_ids)
    night_counts = [overnights.owner_night_count, overnights.coparent_night_count]
    return [
        [", ".join(names) or "Not specified", *map(str, night_counts)],
        ["Share of these nights", *(f"{night_count / sum(night_counts):.1%}" for night_count in night_counts)],
    ]


def describe_outcome(event: CalendarEvent, entry_numbers_by_incident_id: Mapping[UUID, int]) -> str:
    description = OUTCOME_LABELS[event.outcome]
    if event.actual_at and event.outcome is EventOutcome.LATE:
        description += f" by {format_lateness(count_outcomes([event]))}"
    if event.responsible_parent and event.outcome in LATE_OR_MISSED:
        description += f" ({PARENT_LABELS[event.responsible_parent].lower()})"
    if event.incident_id and event.incident_id in entry_numbers_by_incident_id:
        description += f", see entry {entry_numbers_by_incident_id[event.incident_id]}"
    return description
