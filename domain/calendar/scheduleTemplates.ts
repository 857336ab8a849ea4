import { toCalendarDate } from "@/domain/dates";
import type { Parent } from "@/types/api";

import { type EventTimes, shiftEventTimes } from "./recurrence";

/** `nightCounts` are the lengths of consecutive stays, which alternate between the parents. */
export const SCHEDULE_TEMPLATES = {
  "Alternate weekends": {
    nightCounts: [2, 12],
    description:
      "Two nights every other week with the parent who starts. For weekends, start on a Friday.",
  },
  "Alternate weeks": {
    nightCounts: [7, 7],
    description: "Seven nights with each parent in turn.",
  },
  "2-2-3": {
    nightCounts: [2, 2, 3, 2, 2, 3],
    description: "Two nights each, then three. The parents swap the next week.",
  },
  "2-2-5-5": {
    nightCounts: [2, 2, 5, 5],
    description: "Two nights with each parent, then five with each.",
  },
  "3-4-4-3": {
    nightCounts: [3, 4, 4, 3],
    description: "Three nights and four, then four nights and three.",
  },
};

export type TemplateName = keyof typeof SCHEDULE_TEMPLATES;

export const TEMPLATE_NAMES = Object.keys(SCHEDULE_TEMPLATES) as TemplateName[];

export type Schedule = {
  templateName: TemplateName;
  firstHandoverAt: string;
  firstParent: Parent;
  repeatUntil: string;
  timeZone: string;
  childIds: string[];
};

type PlannedHandover = EventTimes &
  Pick<Schedule, "repeatUntil" | "timeZone" | "childIds"> & {
    receivingParent: Parent;
  };

export function listScheduleHandovers({
  templateName,
  firstHandoverAt,
  firstParent,
  ...sharedFields
}: Schedule): PlannedHandover[] {
  const { nightCounts } = SCHEDULE_TEMPLATES[templateName];
  const { timeZone, repeatUntil } = sharedFields;
  const secondParent = firstParent === "owner" ? "coparent" : "owner";
  const handovers: PlannedHandover[] = [];
  let dayOffset = 0;
  for (let index = 0; ; index++) {
    const times = shiftEventTimes(
      { startsAt: firstHandoverAt, endsAt: firstHandoverAt },
      dayOffset,
      timeZone,
    );
    if (toCalendarDate(times.startsAt, timeZone) > repeatUntil)
      return handovers;
    handovers.push({
      ...sharedFields,
      ...times,
      receivingParent: index % 2 === 0 ? firstParent : secondParent,
    });
    dayOffset += nightCounts[index % nightCounts.length];
  }
}
