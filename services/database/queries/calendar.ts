import { addDays, parseISO, subDays, subYears } from "date-fns";
import {
  and,
  asc,
  between,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  lte,
  type SQL,
  sql,
} from "drizzle-orm";

import { OUTCOME_EVENT_TYPES } from "@/domain/calendar/outcomes";
import {
  listOvernightPlans,
  type OvernightPlan,
} from "@/domain/calendar/overnights";
import { MAX_SPAN_YEARS } from "@/domain/calendar/recurrence";
import type { DateRange } from "@/domain/dates";
import type { Database } from "@/services/database/database";
import { calendarEvents } from "@/services/database/schema/calendar";
import { children } from "@/services/database/schema/family";
import type { EventWithChildNames } from "@/types/calendar";
import type { CalendarEvent } from "@/types/records";

import { buildTimestampCondition } from "./conditions";

// A handover's date in its own zone can differ from its date on this device.
const TIME_ZONE_MARGIN_DAYS = 2;

const isLive = isNull(calendarEvents.deletedAt);
const isScheduleHandover = isNotNull(calendarEvents.receivingParent);

function buildStartCondition(from: Date, to: Date): SQL {
  return between(calendarEvents.startsAt, from.toISOString(), to.toISOString());
}

function selectEvents(
  database: Database,
  ...conditions: (SQL | undefined)[]
): CalendarEvent[] {
  return database
    .select()
    .from(calendarEvents)
    .where(and(isLive, ...conditions))
    .orderBy(asc(calendarEvents.startsAt))
    .all();
}

/** Deleted children keep their names. */
function addChildNames<Row extends { childIds: string[] }>(
  database: Database,
  rows: Row[],
): (Row & { childNames: string[] })[] {
  const allChildren = database
    .select({ id: children.id, name: children.name })
    .from(children)
    .orderBy(asc(children.createdAt))
    .all();
  return rows.map((row) => ({
    ...row,
    childNames: allChildren
      .filter(({ id }) => row.childIds.includes(id))
      .map(({ name }) => name),
  }));
}

export function listAllEvents(database: Database): CalendarEvent[] {
  return selectEvents(database);
}

export function findEvent(
  database: Database,
  eventId: string,
): EventWithChildNames | null {
  return (
    addChildNames(
      database,
      selectEvents(database, eq(calendarEvents.id, eventId)),
    ).at(0) ?? null
  );
}

export function listSeriesEvents(
  database: Database,
  seriesId: string,
): CalendarEvent[] {
  return selectEvents(database, eq(calendarEvents.seriesId, seriesId));
}

/** Lists the events that overlap the interval. */
export function listEventsBetween(
  database: Database,
  from: Date,
  to: Date,
): EventWithChildNames[] {
  const events = selectEvents(
    database,
    buildStartCondition(subYears(from, MAX_SPAN_YEARS), to),
    gte(calendarEvents.endsAt, from.toISOString()),
  );
  return addChildNames(database, events);
}

export function listChildEvents(
  database: Database,
  childId: string,
): EventWithChildNames[] {
  return addChildNames(
    database,
    selectEvents(
      database,
      sql`${childId} in (select value from json_each(${calendarEvents.childIds}))`,
    ),
  );
}

/** Lists the handovers and visits that have started, which are the events that take an outcome. */
export function listDueEvents(
  database: Database,
  dateRange: DateRange,
  currentTime: Date,
): CalendarEvent[] {
  return selectEvents(
    database,
    inArray(calendarEvents.type, OUTCOME_EVENT_TYPES),
    buildTimestampCondition(calendarEvents.startsAt, dateRange),
    lte(calendarEvents.startsAt, currentTime.toISOString()),
  );
}

export function listScheduleHandoversFrom(
  database: Database,
  from: Date,
): CalendarEvent[] {
  return selectEvents(
    database,
    isScheduleHandover,
    gte(calendarEvents.startsAt, from.toISOString()),
  );
}

/** Lists each schedule's latest handover at or before `instant`. */
function listLatestHandovers(
  database: Database,
  instant: Date,
): CalendarEvent[] {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  return database
    .select({
      event: calendarEvents,
      latestStart: sql`max(${calendarEvents.startsAt})`,
    })
    .from(calendarEvents)
    .where(
      and(
        isLive,
        isScheduleHandover,
        buildStartCondition(subYears(instant, MAX_SPAN_YEARS), instant),
      ),
    )
    .groupBy(calendarEvents.seriesId)
    .orderBy(asc(calendarEvents.startsAt))
    .all()
    .map(({ event }) => event);
}

export function listOvernights(
  database: Database,
  dateRange: DateRange,
): (OvernightPlan & { childNames: string[] })[] {
  const from = subDays(parseISO(dateRange.from), TIME_ZONE_MARGIN_DAYS);
  const to = addDays(parseISO(dateRange.to), TIME_ZONE_MARGIN_DAYS);
  const handovers = [
    ...listLatestHandovers(database, from),
    ...selectEvents(
      database,
      isScheduleHandover,
      buildStartCondition(from, to),
    ),
  ];
  return addChildNames(database, listOvernightPlans(handovers, dateRange));
}
