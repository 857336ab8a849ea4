import { addDays, parseISO } from "date-fns";

import { toCalendarDate } from "@/domain/dates";

import type { EventTimes } from "./recurrence";

/** An event that ends exactly at midnight is not on the day that then begins. */
export function isEventOnDate(
  { startsAt, endsAt }: EventTimes,
  date: string,
): boolean {
  const dayStart = parseISO(date);
  const start = new Date(startsAt);
  return (
    start < addDays(dayStart, 1) &&
    (start >= dayStart || new Date(endsAt) > dayStart)
  );
}

/** Puts each day's "yyyy-MM-dd" before its events. `events` are in ascending order. */
export function insertDayHeaders<Event extends EventTimes>(
  events: Event[],
): (string | Event)[] {
  const dates = events.map(({ startsAt }) => toCalendarDate(startsAt));
  return events.flatMap((event, index) =>
    dates[index] === dates[index - 1] ? [event] : [dates[index], event],
  );
}
