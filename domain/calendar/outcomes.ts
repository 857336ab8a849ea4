import { differenceInMinutes } from "date-fns";

import { formatCount } from "@/domain/formatting";
import type { EventOutcome, EventType } from "@/types/api";
import type { CalendarEvent } from "@/types/records";

import { OUTCOME_LABELS } from "./labels";

export const OUTCOME_EVENT_TYPES: EventType[] = ["handover", "visit"];

type RecordedOutcome = Pick<
  CalendarEvent,
  "startsAt" | "outcome" | "actualAt" | "responsibleParent"
>;

export type OutcomeTotals = {
  plannedCount: number;
  outcomeCounts: Record<EventOutcome, number>;
  notRecordedCount: number;
  averageLatenessMinutes: number | null;
};

export function hasStarted(event: CalendarEvent, currentTime: Date): boolean {
  return new Date(event.startsAt) <= currentTime;
}

export function canRecordOutcome(
  event: CalendarEvent,
  currentTime: Date,
): boolean {
  return (
    OUTCOME_EVENT_TYPES.includes(event.type) && hasStarted(event, currentTime)
  );
}

function getLatenessMinutes({
  outcome,
  actualAt,
  startsAt,
}: RecordedOutcome): number | null {
  return outcome === "late" && actualAt
    ? Math.max(differenceInMinutes(actualAt, startsAt), 0)
    : null;
}

export function describeOutcome(event: RecordedOutcome): string {
  if (!event.outcome) return "Not recorded";
  if (!event.responsibleParent) return OUTCOME_LABELS[event.outcome];
  const isOwnerResponsible = event.responsibleParent === "owner";
  const latenessMinutes = getLatenessMinutes(event);
  if (latenessMinutes !== null)
    return `${isOwnerResponsible ? "You were" : "Co-parent was"} ${formatCount(latenessMinutes, "minute")} late`;
  return `${OUTCOME_LABELS[event.outcome]} by ${isOwnerResponsible ? "you" : "co-parent"}`;
}

export function countOutcomes(events: RecordedOutcome[]): OutcomeTotals {
  const outcomeCounts = {
    as_planned: 0,
    late: 0,
    missed: 0,
    changed_by_agreement: 0,
  };
  for (const { outcome } of events) {
    if (outcome) outcomeCounts[outcome]++;
  }
  const latenessMinutes = events.flatMap(
    (event) => getLatenessMinutes(event) ?? [],
  );
  const totalLatenessMinutes = latenessMinutes.reduce(
    (sum, minutes) => sum + minutes,
    0,
  );
  return {
    plannedCount: events.length,
    outcomeCounts,
    notRecordedCount: events.filter(({ outcome }) => outcome === null).length,
    averageLatenessMinutes:
      latenessMinutes.length > 0
        ? Math.round(totalLatenessMinutes / latenessMinutes.length)
        : null,
  };
}
