import { parseISO } from "date-fns";

import { getSupportedTimeZone } from "./dates";

const DATE_FORMATS = {
  time: { hour: "numeric", minute: "2-digit" },
  timeWithZone: { hour: "numeric", minute: "2-digit", timeZoneName: "short" },
  day: { day: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  shortMonth: { month: "short" },
  year: { year: "numeric" },
  dayAndMonth: { day: "numeric", month: "short" },
  monthAndYear: { month: "long", year: "numeric" },
  date: { day: "numeric", month: "short", year: "numeric" },
  fullDate: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  dateTime: {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "numeric",
    minute: "2-digit",
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormatName = keyof typeof DATE_FORMATS;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(
  formatName: DateFormatName,
  date: Date,
  timeZone?: string,
): Intl.DateTimeFormat {
  // The device's offset is part of the key, since the device can change zone while the app runs.
  const cacheKey = `${formatName} ${timeZone ?? date.getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(undefined, {
      ...DATE_FORMATS[formatName],
      timeZone: timeZone && getSupportedTimeZone(timeZone),
    });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** Formats an instant or a "yyyy-MM-dd" date in the device's locale. `timeZone` applies to instants only. */
export function formatDate(
  value: Date | string,
  formatName: DateFormatName,
  timeZone?: string,
): string {
  const date =
    typeof value === "string" ? parseISO(value) : new Date(value.getTime());
  return getFormatter(formatName, date, timeZone).format(date);
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatFileSize(sizeBytes: number): string {
  const sizeKilobytes = Math.ceil(sizeBytes / 1024);
  return sizeKilobytes < 1024
    ? `${sizeKilobytes} KB`
    : `${(sizeKilobytes / 1024).toFixed(1)} MB`;
}

/** Returns "m:ss". */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.floor(totalSeconds) % 60;
  return `${Math.floor(totalSeconds / 60)}:${String(seconds).padStart(2, "0")}`;
}
