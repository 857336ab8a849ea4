"""The optional section that compares the parenting schedule with what the author recorded."""

from kinlog.models.calendar import CalendarEvent, EventOutcome, Parent
from kinlog.pdf.blocks import Block, HeadingBlock, NotesBlock, TableBlock
from kinlog.reports.formatting import DateFormatter, format_count
from kinlog.reports.sources import ReportSources
from kinlog.schedule.overnights import OvernightTotals
from kinlog.schedule.service import OutcomeTotals, ScheduleSummary

PARENT_LABELS = {Parent.OWNER: "Author", Parent.COPARENT: "Other parent"}
OUTCOME_LABELS = {
    EventOutcome.AS_PLANNED: "As planned",
    EventOutcome.LATE: "Late",
    EventOutcome.MISSED: "Missed",
    EventOutcome.CHANGED_BY_AGREEMENT: "Changed by agreement",
    None: "Not recorded",
}
EXPLANATIONS = [
    "The schedule and its outcomes were entered by the author. Only handovers and visits that were due are counted.",
    "An event with no outcome counts as not recorded, never as kept or missed.",
]


def build_schedule_blocks(schedule: ScheduleSummary, sources: ReportSources, dates: DateFormatter) -> list[Block]:
    tables = [
        TableBlock(
            "Late and missed, by parent",
            ["Parent", "Late", "Missed", "Average lateness"],
            [
                [PARENT_LABELS[parent], str(totals.late_count), str(totals.missed_count), format_lateness(totals)]
                for parent, totals in schedule.totals_by_parent.items()
            ],
            column_widths=[2, 1, 1, 1],
            is_numeric=True,
        ),
        TableBlock(
            "Planned overnights per parent",
            ["Children", *PARENT_LABELS.values()],
            [build_overnight_row(overnights, sources) for overnights in schedule.overnights],
            column_widths=[3, 1, 1],
            is_numeric=True,
        ),
        TableBlock(
            "Each handover and visit",
            ["Due", "Event", "Outcome", "Outcome received"],
            [build_event_row(event, sources, dates) for event in schedule.events],
            column_widths=[3.3, 2.2, 3.3, 3.3],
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


def build_overnight_row(overnights: OvernightTotals, sources: ReportSources) -> list[str]:
    names = sorted(sources.redactor.redact_label(sources.names_by_id[child_id]) for child_id in overnights.child_ids)
    return [
        ", ".join(names) or "Not specified",
        str(overnights.owner_night_count),
        str(overnights.coparent_night_count),
    ]


def build_event_row(event: CalendarEvent, sources: ReportSources, dates: DateFormatter) -> list[str]:
    outcome = OUTCOME_LABELS[event.outcome]
    if event.responsible_parent and event.outcome in (EventOutcome.LATE, EventOutcome.MISSED):
        outcome += f" ({PARENT_LABELS[event.responsible_parent].lower()})"
    if event.actual_at and event.outcome is EventOutcome.LATE:
        outcome += f", took place {dates.format_timestamp(event.actual_at)}"
    return [
        dates.format_timestamp(event.starts_at),
        sources.redactor.redact_text(event.title),
        outcome,
        dates.format_timestamp(event.outcome_received_at) if event.outcome and event.outcome_received_at else "",
    ]
