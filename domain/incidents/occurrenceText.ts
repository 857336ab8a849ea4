import { tzOffset } from "@date-fns/tz";

import {
  getDeviceTimeZone,
  getSupportedTimeZone,
  toCalendarDate,
} from "@/domain/dates";
import { formatDate } from "@/domain/formatting";
import type { Incident } from "@/types/records";

export type Occurrence = Pick<
  Incident,
  "occurredAt" | "occurredAtPrecision" | "timeZone"
>;

/** Returns "yyyy-MM-dd". An exact time follows the device's zone; a stated day or month does not. */
export function getDisplayDate({
  occurredAt,
  occurredAtPrecision,
  timeZone,
}: Occurrence): string {
  return toCalendarDate(
    occurredAt,
    occurredAtPrecision === "minute" ? undefined : timeZone,
  );
}

export function differsFromDeviceOffset(
  timeZone: string,
  instant: Date,
): boolean {
  return (
    tzOffset(getSupportedTimeZone(timeZone), instant) !==
    tzOffset(getDeviceTimeZone(), instant)
  );
}

/** Formats no more than the user stated, in the zone where the incident was logged. */
export function formatOccurrence({
  occurredAt,
  occurredAtPrecision,
  timeZone,
}: Occurrence): string {
  if (occurredAtPrecision === "month")
    return formatDate(occurredAt, "monthAndYear", timeZone);
  const date = formatDate(occurredAt, "date", timeZone);
  if (occurredAtPrecision === "day") return date;
  return `${date}, ${formatDate(occurredAt, "timeWithZone", timeZone)}`;
}
