import { TZDate } from "@date-fns/tz";
import {
  addDays,
  addMonths,
  addWeeks,
  addYears,
  differenceInCalendarDays,
  parseISO,
} from "date-fns";

import { getSupportedTimeZone, toCalendarDate } from "@/domain/dates";
import type { Recurrence } from "@/types/api";

export const MAX_SPAN_YEARS = 2;

export type EventTimes = { startsAt: string; endsAt: string };

/** Returns the user-facing error for an end date, or undefined if it is valid. */
export function validateEndDate(
  startsAt: Date,
  endDate: Date | null,
): string | undefined {
  if (!endDate) return "Choose an end date.";
  if (differenceInCalendarDays(endDate, startsAt) < 0)
    return "The end can't be before the start.";
  if (
    differenceInCalendarDays(endDate, addYears(startsAt, MAX_SPAN_YEARS)) > 0
  ) {
    return "The end can be at most two years after the start.";
  }
  return undefined;
}

function toZonedDate(instant: string, timeZone: string): TZDate {
  return new TZDate(instant, getSupportedTimeZone(timeZone));
}

/** Moves `instant` by whole days, keeping its wall-clock time in `timeZone` across DST changes. */
function shiftInstant(
  instant: string,
  dayCount: number,
  timeZone: string,
): string {
  return new Date(
    addDays(toZonedDate(instant, timeZone), dayCount).getTime(),
  ).toISOString();
}

export function shiftEventTimes(
  { startsAt, endsAt }: EventTimes,
  dayCount: number,
  timeZone: string,
): EventTimes {
  const shiftedStart = shiftInstant(startsAt, dayCount, timeZone);
  const shiftedEnd = shiftInstant(endsAt, dayCount, timeZone);
  // A start inside the hour that DST skips moves forward, possibly past its end.
  return {
    startsAt: shiftedStart,
    endsAt: shiftedEnd < shiftedStart ? shiftedStart : shiftedEnd,
  };
}

/** `date` is "yyyy-MM-dd" in `timeZone`. */
export function moveEventToDate(
  times: EventTimes,
  date: string,
  timeZone: string,
): EventTimes {
  const dayCount = differenceInCalendarDays(
    parseISO(date),
    parseISO(toCalendarDate(times.startsAt, timeZone)),
  );
  return shiftEventTimes(times, dayCount, timeZone);
}

export function countDaysBetween(
  earlierInstant: string,
  laterInstant: string,
  timeZone: string,
): number {
  return differenceInCalendarDays(
    toZonedDate(laterInstant, timeZone),
    toZonedDate(earlierInstant, timeZone),
  );
}

/** A monthly event on a day that a month lacks falls on that month's last day. */
export function listOccurrences(
  firstTimes: EventTimes,
  recurrence: Recurrence,
  repeatUntil: string,
  timeZone: string,
): EventTimes[] {
  const firstStart = toZonedDate(firstTimes.startsAt, timeZone);
  const occurrences: EventTimes[] = [];
  for (let index = 0; ; index++) {
    const start =
      recurrence === "monthly"
        ? addMonths(firstStart, index)
        : addWeeks(firstStart, recurrence === "weekly" ? index : 2 * index);
    if (toCalendarDate(start, timeZone) > repeatUntil) return occurrences;
    occurrences.push(
      shiftEventTimes(
        firstTimes,
        differenceInCalendarDays(start, firstStart),
        timeZone,
      ),
    );
  }
}
