import type { EventInput, OutcomeFields } from "@/domain/calendar/formSchemas";
import { hasStarted } from "@/domain/calendar/outcomes";
import {
  countDaysBetween,
  listOccurrences,
  shiftEventTimes,
} from "@/domain/calendar/recurrence";
import { getChangedFields } from "@/domain/changedFields";
import { shiftCalendarDate, toCalendarDate } from "@/domain/dates";
import { listSeriesEvents } from "@/services/database/queries/calendar";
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
}

/** The last remaining handover's repeatUntil is the last night of its schedule. */
function updatePreviousHandover(
  context: WriteContext,
  deletedHandover: CalendarEvent,
  scope: SeriesScope,
): void {
  const { startsAt, timeZone, repeatUntil } = deletedHandover;
  const previousHandover = listSiblingEvents(context, deletedHandover).findLast(
    (sibling) => sibling.startsAt < startsAt,
  );
  if (!previousHandover || !repeatUntil) return;
  const firstNight = toCalendarDate(previousHandover.startsAt, timeZone);
  const lastNight =
    scope === "following"
      ? shiftCalendarDate(toCalendarDate(startsAt, timeZone), -1)
      : repeatUntil;
  if (previousHandover.repeatUntil === lastNight) return;
  updateRecord(context, "calendar_event", previousHandover.id, {
    // Two handovers can share a date, and the server rejects an end before the start.
    repeatUntil: lastNight < firstNight ? firstNight : lastNight,
  });
}

export function deleteEvents(
  context: WriteContext,
  event: CalendarEvent,
  scope: SeriesScope,
): void {
  for (const { id } of listEventsInScope(context, event, scope))
    deleteRecord(context, "calendar_event", id);
  if (event.receivingParent) updatePreviousHandover(context, event, scope);
}
