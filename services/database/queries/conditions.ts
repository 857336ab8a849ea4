import { and, type Column, gte, lt, type SQL } from "drizzle-orm";

import { getRangeBounds } from "@/domain/dateRanges";
import type { DateRange } from "@/domain/dates";

/** Matches the instants whose date in the device's zone is in `dateRange`. */
export function buildTimestampCondition(
  timestampColumn: Column,
  dateRange: DateRange,
): SQL | undefined {
  const [startTime, endTime] = getRangeBounds(dateRange);
  return and(
    gte(timestampColumn, startTime.toISOString()),
    lt(timestampColumn, endTime.toISOString()),
  );
}
