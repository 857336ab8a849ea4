import { tz, tzOffset } from "@date-fns/tz";
import { addDays, format, parseISO } from "date-fns";

/** Inclusive calendar dates, as "yyyy-MM-dd". */
export type DateRange = { from: string; to: string };

const FORMER_TIME_ZONE_NAMES: Partial<Record<string, string>> = {
  "Asia/Kolkata": "Asia/Calcutta",
  "Europe/Kyiv": "Europe/Kiev",
};

const supportedTimeZoneCache = new Map<string, string>();

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function isTimeZoneSupported(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

/** A stored zone can be missing from this device's zone data, where Intl would throw. */
export function getSupportedTimeZone(timeZone: string): string {
  const supportedTimeZone =
    supportedTimeZoneCache.get(timeZone) ??
    [timeZone, FORMER_TIME_ZONE_NAMES[timeZone] ?? timeZone].find(
      isTimeZoneSupported,
    ) ??
    getDeviceTimeZone();
  supportedTimeZoneCache.set(timeZone, supportedTimeZone);
  return supportedTimeZone;
}

/** Returns "yyyy-MM-dd" in `timeZone`, which defaults to the device's zone. */
export function toCalendarDate(
  instant: Date | string,
  timeZone?: string,
): string {
  return format(instant, "yyyy-MM-dd", {
    in: timeZone ? tz(getSupportedTimeZone(timeZone)) : undefined,
  });
}

/** Adds `dayCount` days to a "yyyy-MM-dd" date. */
export function shiftCalendarDate(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}
