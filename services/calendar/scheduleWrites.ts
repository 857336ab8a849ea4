import { subYears } from "date-fns";

import { hasSharedChild } from "@/domain/calendar/overnights";
import { MAX_SPAN_YEARS, moveEventToDate } from "@/domain/calendar/recurrence";
import {
  listScheduleHandovers,
  type Schedule,
} from "@/domain/calendar/scheduleTemplates";
import { listStays, type Stay } from "@/domain/calendar/stays";
import { shiftCalendarDate, toCalendarDate } from "@/domain/dates";
import type { Database } from "@/services/database/database";
import { listScheduleHandoversFrom } from "@/services/database/queries/calendar";
import {
  createRecord,
  deleteRecord,
  updateRecord,
  type WriteContext,
} from "@/services/sync/localWrites";
import type { Parent } from "@/types/api";
import type { CalendarEvent } from "@/types/records";

/** The stored stays of a new schedule's children that it affects. */
type AffectedStays = {
  /** Include the night before the new schedule. */
  precedingStays: Stay[];
  /** Begin within the new schedule. */
  replacedStays: Stay[];
  /** Begin before the new schedule ends, and end after it. */
  resumedStays: Stay[];
};

export function findAffectedStays(
  database: Database,
  { firstHandoverAt, timeZone, repeatUntil, childIds }: Schedule,
): AffectedStays {
  const previousNight = shiftCalendarDate(
    toCalendarDate(firstHandoverAt, timeZone),
    -1,
  );
  const handovers = listScheduleHandoversFrom(
    database,
    subYears(firstHandoverAt, MAX_SPAN_YEARS),
  );
  const stays = listStays(handovers).filter(
    ({ handover, firstNight, lastNight }) =>
      hasSharedChild(handover.childIds, childIds) &&
      firstNight <= repeatUntil &&
      lastNight >= previousNight,
  );
  return {
    precedingStays: stays.filter((stay) => stay.firstNight <= previousNight),
    replacedStays: stays.filter((stay) => stay.firstNight > previousNight),
    resumedStays: stays.filter((stay) => stay.lastNight > repeatUntil),
  };
}

/** Keeps `handover` for the siblings that `schedule` does not cover. */
function removeScheduledChildren(
  context: WriteContext,
  handover: CalendarEvent,
  schedule: Schedule,
): void {
  const childIds = handover.childIds.filter(
    (childId) => !hasSharedChild([childId], schedule.childIds),
  );
  if (childIds.length > 0)
    updateRecord(context, "calendar_event", handover.id, { childIds });
  else deleteRecord(context, "calendar_event", handover.id);
}

/** Gives the nights of a stay that follow `schedule` back to that stay's parent. */
function resumeStay(
  context: WriteContext,
  { handover, lastNight }: Stay,
  schedule: Schedule,
  lastParent: Parent,
): void {
  const { receivingParent, timeZone } = handover;
  const date = shiftCalendarDate(schedule.repeatUntil, 1);
  createRecord(context, "calendar_event", {
    ...moveEventToDate(handover, date, timeZone),
    title: "Usual schedule resumes",
    type: receivingParent === lastParent ? "other" : "handover",
    childIds: handover.childIds.filter((childId) =>
      hasSharedChild([childId], schedule.childIds),
    ),
    receivingParent,
    timeZone,
    repeatUntil: lastNight,
    seriesId: context.createId(),
  });
}

export function createSchedule(
  context: WriteContext,
  schedule: Schedule,
): void {
  const { precedingStays, replacedStays, resumedStays } = findAffectedStays(
    context.transaction,
    schedule,
  );
  const handovers = listScheduleHandovers(schedule);
  const lastParent = handovers[handovers.length - 1].receivingParent;
  // Without its next handover, a stay would otherwise last until the end of its schedule.
  for (const { handover, lastNight } of precedingStays)
    updateRecord(context, "calendar_event", handover.id, {
      repeatUntil: lastNight,
    });
  for (const { handover } of replacedStays)
    removeScheduledChildren(context, handover, schedule);
  for (const stay of resumedStays)
    resumeStay(context, stay, schedule, lastParent);
  const seriesId = context.createId();
  for (const handover of handovers) {
    createRecord(context, "calendar_event", {
      ...handover,
      title: "Handover",
      type: "handover",
      seriesId,
    });
  }
}
