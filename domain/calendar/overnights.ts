import { eachDayOfInterval, parseISO } from "date-fns";

import { type DateRange, toCalendarDate } from "@/domain/dates";
import { groupBy } from "@/domain/groupBy";
import type { Parent } from "@/types/api";
import type { CalendarEvent } from "@/types/records";

type Handover = Pick<
  CalendarEvent,
  "startsAt" | "timeZone" | "repeatUntil" | "receivingParent" | "childIds"
>;

/** The planned nights of one set of children. Siblings can have separate schedules. */
export type OvernightPlan = {
  childIds: string[];
  parentsByDate: Record<string, Parent>;
};

function assignNights(
  handovers: Handover[],
  dateRange: DateRange,
): Record<string, Parent> {
  const handoverDates = handovers.map(({ startsAt, timeZone }) =>
    toCalendarDate(startsAt, timeZone),
  );
  const parentsByDate: Record<string, Parent> = {};
  let handoverIndex = -1;
  for (const day of eachDayOfInterval({
    start: parseISO(dateRange.from),
    end: parseISO(dateRange.to),
  })) {
    const date = toCalendarDate(day);
    while (
      handoverIndex + 1 < handovers.length &&
      handoverDates[handoverIndex + 1] <= date
    )
      handoverIndex++;
    if (handoverIndex < 0) continue;
    const { receivingParent, repeatUntil } = handovers[handoverIndex];
    if (
      receivingParent &&
      date <= (repeatUntil ?? handoverDates[handoverIndex])
    )
      parentsByDate[date] = receivingParent;
  }
  return parentsByDate;
}

/**
 * A night belongs to the parent who received the children at the latest handover on or before
 * its date, until the schedule ends. `handovers` are in ascending order.
 */
export function listOvernightPlans(
  handovers: Handover[],
  dateRange: DateRange,
): OvernightPlan[] {
  const handoversByChildren = groupBy(handovers, ({ childIds }) =>
    [...childIds].sort().join(),
  );
  return [...handoversByChildren.values()]
    .map((childHandovers) => ({
      childIds: childHandovers[0].childIds,
      parentsByDate: assignNights(childHandovers, dateRange),
    }))
    .filter(({ parentsByDate }) => Object.keys(parentsByDate).length > 0);
}

export function countNights(
  { parentsByDate }: OvernightPlan,
  parent: Parent,
): number {
  return Object.values(parentsByDate).filter(
    (nightParent) => nightParent === parent,
  ).length;
}
