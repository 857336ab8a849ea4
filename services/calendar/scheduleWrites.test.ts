import fc from "fast-check";

import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { listOvernightPlans } from "@/domain/calendar/overnights";
import {
  listScheduleHandovers,
  type Schedule,
  TEMPLATE_NAMES,
} from "@/domain/calendar/scheduleTemplates";
import { shiftCalendarDate } from "@/domain/dates";
import { listOvernights } from "@/services/database/queries/calendar";
import { runLocalWrite } from "@/services/workspace";

import { createSchedule } from "./scheduleWrites";

const CHILD_ID = "first-child";
const DATE_RANGE = { from: "2027-03-10", to: "2027-05-31" };

const scheduleArbitrary = fc
  .record({
    templateName: fc.constantFrom(...TEMPLATE_NAMES),
    firstParent: fc.constantFrom("owner", "coparent"),
    childIds: fc.subarray([CHILD_ID, "second-child"], { minLength: 1 }),
    dayOffset: fc.nat(10),
    dayCount: fc.nat(20),
    utcHour: fc.integer({ min: 13, max: 23 }),
  })
  .map(({ dayOffset, dayCount, utcHour, ...fields }): Schedule => {
    const firstNight = shiftCalendarDate("2027-03-01", dayOffset);
    return {
      ...fields,
      firstHandoverAt: `${firstNight}T${utcHour}:00:00.000Z`,
      repeatUntil: shiftCalendarDate(firstNight, dayCount),
      timeZone: "America/New_York",
    };
  });

function listExpectedNights(schedules: Schedule[]) {
  const plans = schedules
    .filter(({ childIds }) => childIds.includes(CHILD_ID))
    .flatMap((schedule) =>
      listOvernightPlans(listScheduleHandovers(schedule), DATE_RANGE),
    );
  return Object.assign({}, ...plans.map(({ parentsByDate }) => parentsByDate));
}

test("each night of a child follows the last saved schedule that covers it", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(scheduleArbitrary, { minLength: 2, maxLength: 4 }),
      async (schedules) => {
        const workspace = await createFakeWorkspace();

        for (const schedule of schedules)
          runLocalWrite(workspace, (context) =>
            createSchedule(context, schedule),
          );

        const plan = listOvernights(workspace.database, DATE_RANGE).find(
          ({ childIds }) => childIds.includes(CHILD_ID),
        );
        expect(plan?.parentsByDate ?? {}).toEqual(
          listExpectedNights(schedules),
        );
      },
    ),
    { numRuns: 200 },
  );
});
