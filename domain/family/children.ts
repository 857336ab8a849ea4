import { differenceInMonths, parseISO } from "date-fns";

import { formatCount } from "@/domain/formatting";

const MONTHS_PER_YEAR = 12;
const MIN_MONTH_COUNT_SHOWN_AS_YEARS = 24;

/** Noon exists on every date, while a DST change can skip midnight. */
function parseAtNoon(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

/** Both parameters are "yyyy-MM-dd". */
export function formatAge(birthDate: string, currentDate: string): string {
  const monthCount = differenceInMonths(
    parseAtNoon(currentDate),
    parseAtNoon(birthDate),
  );
  if (monthCount < 1) return "Under 1 month old";
  if (monthCount < MIN_MONTH_COUNT_SHOWN_AS_YEARS)
    return `${formatCount(monthCount, "month")} old`;
  return `${Math.floor(monthCount / MONTHS_PER_YEAR)} years old`;
}
