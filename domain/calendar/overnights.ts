import { eachDayOfInterval, parseISO } from "date-fns";

import { type DateRange, toCalendarDate } from "@/domain/dates";
import { groupBy } from "@/domain/groupBy";
import type { Parent } from "@/types/api";
import type { CalendarEvent } from "@/types/records";

type Handover = Pick<
  CalendarEvent,
  "startsAt" | "timeZone" | "repeatUntil" | "receivingParent" | "childIds"
>;

/** The planned nights that `childIds` have in common. Siblings can have separate schedules. */
export type OvernightPlan = {
  childIds: string[];
  parentsByDate: Record<string, Parent>;
};

/** An empty list stands for every child. */
export function hasSharedChild(
  firstChildIds: string[],
  secondChildIds: string[],
): boolean {
  return (
    firstChildIds.length === 0 ||
    secondChildIds.length === 0 ||
    firstChildIds.some((childId) => secondChildIds.includes(childId))
  );
}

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

function listScheduledChildIds(
  handovers: Handover[],
  { from, to }: DateRange,
): string[] {
  const currentHandovers = handovers.filter(
    ({ startsAt, timeZone, repeatUntil }) => {
      const date = toCalendarDate(startsAt, timeZone);
      return date <= to && (repeatUntil ?? date) >= from;
    },
  );
  return [...new Set(currentHandovers.flatMap(({ childIds }) => childIds))];
}

function mergeEqualPlans(plans: OvernightPlan[]): OvernightPlan[] {
  const groups = groupBy(plans, ({ parentsByDate }) =>
    JSON.stringify(parentsByDate),
  );
  return [...groups.values()].map((group) => ({
    childIds: group.flatMap(({ childIds }) => childIds),
    parentsByDate: group[0].parentsByDate,
  }));
}

/**
 * A child's night belongs to the parent who received that child at the latest handover on or before
 * its date, until the schedule ends. A handover that names no child applies to every child.
 * `handovers` are in ascending order.
 */
export function listOvernightPlans(
  handovers: Handover[],
  dateRange: DateRange,
): OvernightPlan[] {
  const childPlans = listScheduledChildIds(handovers, dateRange).map(
    (childId) => ({
      childIds: [childId],
      parentsByDate: assignNights(
        handovers.filter(({ childIds }) => hasSharedChild(childIds, [childId])),
        dateRange,
      ),
    }),
  );
  const plans =
    childPlans.length > 0
      ? mergeEqualPlans(childPlans)
      : [{ childIds: [], parentsByDate: assignNights(handovers, dateRange) }];
  return plans.filter(
    ({ parentsByDate }) => Object.keys(parentsByDate).length > 0,
  );
}

export function countNights(
  { parentsByDate }: OvernightPlan,
  parent: Parent,
): number {
  return Object.values(parentsByDate).filter(
    (nightParent) => nightParent === parent,
  ).length;
}
