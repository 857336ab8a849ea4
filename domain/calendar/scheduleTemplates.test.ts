import { tz, TZDate } from "@date-fns/tz";
import { addDays, format } from "date-fns";
import fc from "fast-check";

import { toCalendarDate } from "@/domain/dates";

import { listOvernightPlans } from "./overnights";
import {
  listScheduleHandovers,
  type Schedule,
  TEMPLATE_NAMES,
  type TemplateName,
} from "./scheduleTemplates";

// Longer than a year, so that every schedule crosses both DST changes.
const NIGHT_COUNT = 392;
const PROPERTY_OPTIONS = { numRuns: 25 };

function generateSchedules(templateNames: TemplateName[], minHour = 0) {
  return fc
    .record({
      templateName: fc.constantFrom(...templateNames),
      timeZone: fc.constantFrom(
        "America/New_York",
        "Europe/London",
        "Australia/Lord_Howe",
        "America/Santiago",
        "Asia/Kolkata",
      ),
      firstParent: fc.constantFrom("owner", "coparent"),
      dayOfYear: fc.integer({ min: 1, max: 365 }),
      hour: fc.integer({ min: minHour, max: 23 }),
    })
    .map(({ dayOfYear, hour, ...fields }): Schedule => {
      const start = new TZDate(2027, 0, dayOfYear, hour, 30, fields.timeZone);
      return {
        ...fields,
        firstHandoverAt: start.toISOString(),
        repeatUntil: toCalendarDate(
          addDays(start, NIGHT_COUNT - 1),
          fields.timeZone,
        ),
        childIds: [],
      };
    });
}

function listNightParents(schedule: Schedule) {
  const [plan] = listOvernightPlans(listScheduleHandovers(schedule), {
    from: "2026-12-01",
    to: "2029-03-01",
  });
  return Object.values(plan.parentsByDate);
}

function countNightsPerFortnight(schedule: Schedule) {
  const parents = listNightParents(schedule);
  const counts = parents
    .slice(13)
    .map(
      (_, index) =>
        parents
          .slice(index, index + 14)
          .filter((parent) => parent === schedule.firstParent).length,
    );
  return new Set(counts);
}

test("every night of a schedule, and no other night, belongs to exactly one parent", () => {
  fc.assert(
    fc.property(generateSchedules(TEMPLATE_NAMES), (schedule) => {
      expect(listNightParents(schedule)).toHaveLength(NIGHT_COUNT);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each(["Alternate weeks", "2-2-3", "2-2-5-5", "3-4-4-3"] as const)(
  "%s gives each parent 7 of every 14 nights",
  (templateName) => {
    fc.assert(
      fc.property(generateSchedules([templateName]), (schedule) => {
        expect(countNightsPerFortnight(schedule)).toEqual(new Set([7]));
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test("alternate weekends gives the first parent 2 of every 14 nights", () => {
  fc.assert(
    fc.property(generateSchedules(["Alternate weekends"]), (schedule) => {
      expect(countNightsPerFortnight(schedule)).toEqual(new Set([2]));
    }),
    PROPERTY_OPTIONS,
  );
});

test("handovers outside the skipped hour keep their wall-clock time across DST changes", () => {
  fc.assert(
    fc.property(generateSchedules(TEMPLATE_NAMES, 3), (schedule) => {
      const formatTime = (instant: string) =>
        format(instant, "HH:mm", { in: tz(schedule.timeZone) });

      const times = listScheduleHandovers(schedule).map(({ startsAt }) =>
        formatTime(startsAt),
      );

      expect(new Set(times)).toEqual(
        new Set([formatTime(schedule.firstHandoverAt)]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
