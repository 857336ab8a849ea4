import { addDays, type Duration, parseISO, sub } from "date-fns";

import { type DateRange, toCalendarDate } from "./dates";
import { formatDate } from "./formatting";

const PRESET_DURATIONS = {
  "Last 7 days": { days: 7 },
  "Last 30 days": { days: 30 },
  "Last 90 days": { days: 90 },
  "Last 6 months": { months: 6 },
  "Last 12 months": { months: 12 },
} satisfies Record<string, Duration>;

export type DateRangePreset = keyof typeof PRESET_DURATIONS;

export const DATE_RANGE_PRESETS = Object.keys(
  PRESET_DURATIONS,
) as DateRangePreset[];

/** The range ends on, and includes, the device's date at `currentTime`. */
export function getPresetDateRange(
  preset: DateRangePreset,
  currentTime: Date,
): DateRange {
  return {
    from: toCalendarDate(
      addDays(sub(currentTime, PRESET_DURATIONS[preset]), 1),
    ),
    to: toCalendarDate(currentTime),
  };
}

export function findDateRangePreset(
  { from, to }: DateRange,
  currentTime: Date,
): DateRangePreset | undefined {
  return DATE_RANGE_PRESETS.find((preset) => {
    const presetRange = getPresetDateRange(preset, currentTime);
    return presetRange.from === from && presetRange.to === to;
  });
}

/** Returns the name of the matching preset, or else the dates. */
export function describeDateRange(
  dateRange: DateRange,
  currentTime: Date,
): string {
  const preset = findDateRangePreset(dateRange, currentTime);
  if (preset) return preset;
  const from = formatDate(dateRange.from, "date");
  const to = formatDate(dateRange.to, "date");
  return from === to ? from : `${from} – ${to}`;
}

export function isDateRangeValid({ from, to }: DateRange): boolean {
  return from <= to;
}

/** Returns the first instant of `dateRange` and the first instant after it, in the device's zone. */
export function getRangeBounds({
  from,
  to,
}: DateRange): [startTime: Date, endTime: Date] {
  return [parseISO(from), parseISO(`${to}T24:00`)];
}
