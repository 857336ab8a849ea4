import { tz } from "@date-fns/tz";
import { format } from "date-fns";

/** Inclusive calendar dates, as "yyyy-MM-dd". */
export type DateRange = { from: string; to: string };

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "yyyy-MM-dd" in `timeZone`, which defaults to the device's zone. */
export function toCalendarDate(
  instant: Date | string,
  timeZone?: string,
): string {
  return format(instant, "yyyy-MM-dd", {
    in: timeZone ? tz(timeZone) : undefined,
  });
}
