import { parseISO, startOfDay, subDays } from "date-fns";

import type { EventInput, OutcomeFields } from "@/domain/calendar/formSchemas";
import { hasStarted } from "@/domain/calendar/outcomes";
import {
  countDaysBetween,
  listOccurrences,
  shiftEventTimes,
} from "@/domain/calendar/recurrence";
import {
  listScheduleHandovers,
  type Schedule,
} from "@/domain/calendar/scheduleTemplates";
import { getChangedFields } from "@/domain/changedFields";
import { toCalendarDate } from "@/domain/dates";
import type { Database } from "@/services/database/database";
import {
  clearOutcomeReceipt,
  listScheduleHandoversFrom,
  listSeriesEvents,
} from "@/services/database/queries/calendar";
import {
  createRecord,
  deleteRecord,
  updateRecord,
  type WriteContext,
} from "@/services/sync/localWrites";
import type { CalendarEvent } from "@/types/records";

export type SeriesScope = "single" | "following";

export function createEvents(
  context: WriteContext,
  { details, repetition }: EventInput,
  timeZone: string,
): void {
  if (!repetition) {
    createRecord(context, "calendar_event", { ...details, timeZone });
    return;
  }
  const seriesId = context.createId();
  for (const times of listOccurrences(
    details,
    repetition.recurrence,
    repetition.repeatUntil,
    timeZone,
  )) {
    createRecord(context, "calendar_event", {
      ...details,
      ...repetition,
      ...times,
      timeZone,
      seriesId,
    });
  }
}

function listSiblingEvents(
  { transaction }: WriteContext,
  event: CalendarEvent,
): CalendarEvent[] {
  return event.seriesId
    ? listSeriesEvents(transaction, event.seriesId).filter(
        ({ id }) => id !== event.id,
      )
    : [];
}

/** An occurrence that has started never changes with its series. */
function listEventsInScope(
  context: WriteContext,
  event: CalendarEvent,
  scope: SeriesScope,
): CalendarEvent[] {
  if (scope === "single") return [event];
  const followingEvents = listSiblingEvents(context, event).filter(
    (sibling) =>
      sibling.startsAt > event.startsAt &&
      !hasStarted(sibling, context.currentTime),
  );
  return [event, ...followingEvents];
}

export function updateEvents(
  context: WriteContext,
  event: CalendarEvent,
  details: EventInput["details"],
  scope: SeriesScope,
): void {
  const changedFields = getChangedFields(event, details);
  if (Object.keys(changedFields).length === 0) return;
  const hasNewTimes = "startsAt" in changedFields || "endsAt" in changedFields;
  for (const { id, startsAt } of listEventsInScope(context, event, scope)) {
    const dayOffset = countDaysBetween(
      event.startsAt,
      startsAt,
      event.timeZone,
    );
    const times = hasNewTimes
      ? shiftEventTimes(details, dayOffset, event.timeZone)
      : {};
    updateRecord(context, "calendar_event", id, { ...changedFields, ...times });
  }
}

export function recordOutcome(
  context: WriteContext,
  eventId: string,
  fields: OutcomeFields,
): void {
  updateRecord(context, "calendar_event", eventId, fields);
  clearOutcomeReceipt(context.transaction, eventId);
}

/** The last remaining handover's repeatUntil is the last night of its schedule. */
function updatePreviousHandover(
  context: WriteContext,
  deletedHandover: CalendarEvent,
  repeatUntil: string | null,
): void {
  const previousHandover = listSiblingEvents(context, deletedHandover).findLast(
    ({ startsAt }) => startsAt < deletedHandover.startsAt,
  );
  if (previousHandover && previousHandover.repeatUntil !== repeatUntil) {
    updateRecord(context, "calendar_event", previousHandover.id, {
      repeatUntil,
    });
  }
}

export function deleteEvents(
  context: WriteContext,
  event: CalendarEvent,
  scope: SeriesScope,
): void {
  for (const { id } of listEventsInScope(context, event, scope))
    deleteRecord(context, "calendar_event", id);
  if (event.receivingParent) {
    const previousDate = toCalendarDate(
      subDays(parseISO(toCalendarDate(event.startsAt, event.timeZone)), 1),
    );
    updatePreviousHandover(
      context,
      event,
      scope === "following" ? previousDate : event.repeatUntil,
    );
  }
}

/** Lists the handovers of other schedules for the same children, within the dates of `schedule`. */
export function listReplacedHandovers(
  database: Database,
  schedule: Schedule,
): CalendarEvent[] {
  const handovers = listScheduleHandoversFrom(
    database,
    startOfDay(schedule.firstHandoverAt),
  ).filter(
    ({ childIds }) =>
      childIds.length === 0 ||
      schedule.childIds.length === 0 ||
      childIds.some((childId) => schedule.childIds.includes(childId)),
  );
  return handovers.filter(
    ({ startsAt }) =>
      toCalendarDate(startsAt, schedule.timeZone) <= schedule.repeatUntil,
  );
}

export function createSchedule(
  context: WriteContext,
  schedule: Schedule,
): void {
  for (const { id } of listReplacedHandovers(context.transaction, schedule))
    deleteRecord(context, "calendar_event", id);
  const seriesId = context.createId();
  for (const handover of listScheduleHandovers(schedule)) {
    createRecord(context, "calendar_event", {
      ...handover,
      title: "Handover",
      type: "handover",
      seriesId,
    });
  }
}
