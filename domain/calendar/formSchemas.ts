import { z } from "zod";

import { getDeviceTimeZone, toCalendarDate } from "@/domain/dates";
import { createNameSchema, longTextSchema } from "@/domain/fieldSchemas";
import type { EventOutcome, EventType, Parent, Recurrence } from "@/types/api";

import { validateEndDate } from "./recurrence";
import { type Schedule, TEMPLATE_NAMES } from "./scheduleTemplates";

function addFieldError(
  context: z.RefinementCtx,
  fieldName: string,
  message: string | undefined,
): void {
  if (message) context.addIssue({ code: "custom", path: [fieldName], message });
}

export const eventSchema = z
  .object({
    title: createNameSchema("Enter a title."),
    type: z.custom<EventType>(),
    startsAt: z.date(),
    endsAt: z.date(),
    childIds: z.array(z.string()),
    notes: longTextSchema,
    recurrence: z.custom<Recurrence | null>(),
    repeatUntil: z.date().nullable(),
  })
  .superRefine(({ startsAt, endsAt, recurrence, repeatUntil }, context) => {
    addFieldError(
      context,
      "endsAt",
      endsAt < startsAt
        ? "The end can't be before the start."
        : validateEndDate(startsAt, endsAt),
    );
    if (recurrence)
      addFieldError(
        context,
        "repeatUntil",
        validateEndDate(startsAt, repeatUntil),
      );
  })
  .transform(({ startsAt, endsAt, recurrence, repeatUntil, ...details }) => ({
    details: {
      ...details,
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
    },
    repetition:
      recurrence && repeatUntil
        ? { recurrence, repeatUntil: toCalendarDate(repeatUntil) }
        : null,
  }));

export type EventValues = z.input<typeof eventSchema>;
export type EventInput = z.output<typeof eventSchema>;

export const scheduleSchema = z
  .object({
    templateName: z.enum(TEMPLATE_NAMES),
    firstHandoverAt: z.date(),
    firstParent: z.custom<Parent>(),
    repeatUntil: z.date(),
    childIds: z.array(z.string()),
  })
  .superRefine(({ firstHandoverAt, repeatUntil }, context) =>
    addFieldError(
      context,
      "repeatUntil",
      validateEndDate(firstHandoverAt, repeatUntil),
    ),
  )
  .transform((values): Schedule => ({
    ...values,
    firstHandoverAt: values.firstHandoverAt.toISOString(),
    repeatUntil: toCalendarDate(values.repeatUntil),
    timeZone: getDeviceTimeZone(),
  }));

export type ScheduleValues = z.input<typeof scheduleSchema>;

export function needsResponsibleParent(outcome: EventOutcome | null): boolean {
  return outcome === "late" || outcome === "missed";
}

export const outcomeSchema = z
  .object({
    plannedAt: z.date(),
    outcome: z.custom<EventOutcome | null>(),
    actualAt: z.date(),
    responsibleParent: z.custom<Parent | null>(),
  })
  .superRefine(
    ({ plannedAt, outcome, actualAt, responsibleParent }, context) => {
      if (!outcome) addFieldError(context, "outcome", "Choose what happened.");
      if (needsResponsibleParent(outcome) && !responsibleParent)
        addFieldError(context, "responsibleParent", "Choose a parent.");
      if (outcome === "late" && actualAt <= plannedAt)
        addFieldError(
          context,
          "actualAt",
          "Choose a time after the planned one.",
        );
      if (outcome === "late" && actualAt > new Date())
        addFieldError(context, "actualAt", "The time can't be in the future.");
    },
  )
  .transform(({ outcome, actualAt, responsibleParent }) => ({
    outcome,
    actualAt: outcome === "late" ? actualAt.toISOString() : null,
    responsibleParent: needsResponsibleParent(outcome)
      ? responsibleParent
      : null,
  }));

export type OutcomeValues = z.input<typeof outcomeSchema>;
export type OutcomeFields = z.output<typeof outcomeSchema>;
