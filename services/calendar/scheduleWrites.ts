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

type ResumedStay = Stay & { childIds: string[] };

/** The stored stays of a new schedule's children that it affects. */
type AffectedStays = {
  /** Include the night before the new schedule. */
  precedingStays: Stay[];
  /** Begin within the new schedule. */
  replacedStays: Stay[];
  /** The remainders of those that outlast the new schedule. */
  resumedStays: ResumedStay[];
};

/** Leaves out each child that another stay takes over by the first night after `schedule`. */
function findResumedStay(
  stay: Stay,
  storedStays: Stay[],
  schedule: Schedule,
): ResumedStay | undefined {
  if (stay.lastNight <= schedule.repeatUntil) return undefined;
  const firstNight = shiftCalendarDate(schedule.repeatUntil, 1);
  const laterHandovers = storedStays
    .filter((other) => other.firstNight <= firstNight)
    .map(({ handover }) => handover)
    .filter(({ startsAt }) => startsAt > stay.handover.startsAt);
  const childIds = stay.handover.childIds.filter(
    (childId) =>
      hasSharedChild([childId], schedule.childIds) &&
      !laterHandovers.some((later) =>
        hasSharedChild([childId], later.childIds),
      ),
  );
  if (childIds.length === 0 && laterHandovers.length > 0) return undefined;
  return { ...stay, firstNight, childIds };
}

export function findAffectedStays(
  database: Database,
  schedule: Schedule,
): AffectedStays {
  const { firstHandoverAt, timeZone, repeatUntil, childIds } = schedule;
  const previousNight = shiftCalendarDate(
    toCalendarDate(firstHandoverAt, timeZone),
    -1,
  );
  const handovers = listScheduleHandoversFrom(
    database,
    subYears(firstHandoverAt, MAX_SPAN_YEARS),
  );
  const storedStays = listStays(handovers).filter(({ handover }) =>
    hasSharedChild(handover.childIds, childIds),
  );
  const stays = storedStays.filter(
    ({ firstNight, lastNight }) =>
      firstNight <= repeatUntil && lastNight >= previousNight,
  );
  return {
    precedingStays: stays.filter((stay) => stay.firstNight <= previousNight),
    replacedStays: stays.filter((stay) => stay.firstNight > previousNight),
    resumedStays: stays.flatMap(
      (stay) => findResumedStay(stay, storedStays, schedule) ?? [],
    ),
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

/** The event is a handover only if the children are with the other parent, `lastParent`, until then. */
function resumeStay(
  context: WriteContext,
  { handover, firstNight, lastNight, childIds }: ResumedStay,
  lastParent: Parent,
): void {
  const { receivingParent, timeZone } = handover;
  createRecord(context, "calendar_event", {
    ...moveEventToDate(handover, firstNight, timeZone),
    title: "Usual schedule resumes",
    type: receivingParent === lastParent ? "other" : "handover",
    childIds,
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
  for (const stay of resumedStays) resumeStay(context, stay, lastParent);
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
