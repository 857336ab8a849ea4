import { addDays, parseISO, startOfISOWeek, subWeeks } from "date-fns";

import { type DateRange, toCalendarDate } from "@/domain/dates";

/** Returns `weekCount` weeks from Monday to Sunday, oldest first. The last one contains `currentDate`. */
export function listWeeks(currentDate: string, weekCount: number): DateRange[] {
  const currentMonday = startOfISOWeek(parseISO(currentDate));
  return Array.from({ length: weekCount }, (_, index) => {
    const monday = subWeeks(currentMonday, weekCount - 1 - index);
    return {
      from: toCalendarDate(monday),
      to: toCalendarDate(addDays(monday, 6)),
    };
  });
}

export function getWeeksRange(weeks: DateRange[]): DateRange {
  return { from: weeks[0].from, to: weeks[weeks.length - 1].to };
}
