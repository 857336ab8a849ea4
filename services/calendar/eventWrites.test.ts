import { randomUUID } from "node:crypto";

import { createFakeWorkspace } from "@/dev/fakes/workspace";
import type { Schedule } from "@/domain/calendar/scheduleTemplates";
import {
  listAllEvents,
  listOvernights,
} from "@/services/database/queries/calendar";
import type { WriteContext } from "@/services/sync/localWrites";

import {
  createEvents,
  deleteEvents,
  type SeriesScope,
  updateEvents,
} from "./eventWrites";
import { createSchedule } from "./scheduleWrites";

const SCHEDULE: Schedule = {
  templateName: "Alternate weeks",
  firstHandoverAt: "2027-03-01T17:00:00.000Z",
  firstParent: "owner",
  repeatUntil: "2027-03-28",
  timeZone: "America/New_York",
  childIds: ["first-child"],
};

let context: WriteContext;

beforeEach(async () => {
  const { database } = await createFakeWorkspace();
  context = {
    transaction: database,
    createId: randomUUID,
    currentTime: new Date("2027-03-03T00:00:00Z"),
  };
});

const listEvents = () => listAllEvents(context.transaction);

/** Returns one letter per planned night: "o" for the owner and "c" for the co-parent. */
function formatNights(from = "2027-03-01") {
  return listOvernights(context.transaction, { from, to: "2027-04-30" }).map(
    ({ parentsByDate }) =>
      Object.values(parentsByDate)
        .map((parent) => parent[0])
        .join(""),
  );
}

function editEvent(index: number, changes: object, scope: SeriesScope) {
  const event = listEvents()[index];
  const { title, type, childIds, notes, startsAt, endsAt } = event;
  updateEvents(
    context,
    event,
    { title, type, childIds, notes, startsAt, endsAt, ...changes },
    scope,
  );
}

describe("a weekly series", () => {
  beforeEach(() => {
    const details = {
      title: "Swim",
      type: "visit" as const,
      childIds: [],
      notes: "",
      startsAt: "2027-03-01T17:00:00.000Z",
      endsAt: "2027-03-01T18:00:00.000Z",
    };
    createEvents(
      context,
      {
        details,
        repetition: { recurrence: "weekly", repeatUntil: "2027-03-22" },
      },
      "America/New_York",
    );
  });

  test("editing one event leaves the others", () => {
    editEvent(1, { title: "Gym" }, "single");

    expect(listEvents().map(({ title }) => title)).toEqual([
      "Swim",
      "Gym",
      "Swim",
      "Swim",
    ]);
  });

  test("moving the following events gives each the new wall-clock time", () => {
    editEvent(
      1,
      {
        startsAt: "2027-03-09T20:00:00.000Z",
        endsAt: "2027-03-09T21:00:00.000Z",
      },
      "following",
    );

    expect(listEvents().map(({ startsAt }) => startsAt.slice(5, 13))).toEqual([
      "03-01T17",
      "03-09T20",
      "03-16T19",
      "03-23T19",
    ]);
  });

  test("a past event does not change with its series", () => {
    context.currentTime = new Date("2027-03-10T00:00:00Z");

    editEvent(0, { title: "Gym" }, "following");

    expect(listEvents()[1].title).toBe("Swim");
  });

  test("deleting the following events keeps the earlier ones", () => {
    const events = listEvents();

    deleteEvents(context, events[2], "following");

    expect(listEvents()).toEqual(events.slice(0, 2));
  });
});

describe("a schedule", () => {
  beforeEach(() => createSchedule(context, SCHEDULE));

  test("a range that starts during a stay includes that stay's nights", () => {
    expect(formatNights("2027-03-20")).toEqual(["ooccccccc"]);
  });

  test("deleting one handover leaves its nights with the previous parent", () => {
    deleteEvents(context, listEvents()[1], "single");

    expect(formatNights()).toEqual(["o".repeat(21) + "c".repeat(7)]);
  });

  test("deleting the following handovers ends the planned nights", () => {
    deleteEvents(context, listEvents()[2], "following");

    expect(formatNights()).toEqual(["oooooooccccccc"]);
  });

  test("a new schedule for the same child replaces the overlapping handovers", () => {
    createSchedule(context, {
      ...SCHEDULE,
      templateName: "2-2-3",
      firstHandoverAt: "2027-03-15T16:00:00.000Z",
    });

    expect(formatNights("2027-03-15")).toEqual(["ooccoooccooccc"]);
  });

  test("the earlier schedule resumes after a temporary one", () => {
    createSchedule(context, {
      ...SCHEDULE,
      firstParent: "coparent",
      firstHandoverAt: "2027-03-12T17:00:00.000Z",
      repeatUntil: "2027-03-17",
    });

    expect(formatNights("2027-03-15")).toEqual(["cccooooccccccc"]);
  });

  test("resuming with the same parent adds no handover", () => {
    createSchedule(context, {
      ...SCHEDULE,
      firstHandoverAt: "2027-03-12T17:00:00.000Z",
      repeatUntil: "2027-03-17",
    });

    expect(
      listEvents().find(({ startsAt }) => startsAt.startsWith("2027-03-18")),
    ).toMatchObject({ type: "other" });
  });

  test("a new schedule that adds a sibling leaves one plan", () => {
    createSchedule(context, {
      ...SCHEDULE,
      firstHandoverAt: "2027-03-20T16:00:00.000Z",
      firstParent: "coparent",
      childIds: ["first-child", "second-child"],
    });

    expect(formatNights("2027-03-20")).toEqual(["cccccccoo"]);
  });

  test("deleting a new schedule does not extend the last stay of the one that it replaced", () => {
    createSchedule(context, {
      ...SCHEDULE,
      firstHandoverAt: "2027-03-15T16:00:00.000Z",
    });

    deleteEvents(context, listEvents()[2], "following");

    expect(formatNights()).toEqual(["oooooooccccccc"]);
  });

  test("a sibling's schedule has its own nights", () => {
    createSchedule(context, {
      ...SCHEDULE,
      firstParent: "coparent",
      childIds: ["second-child"],
    });

    expect(formatNights("2027-03-22").sort()).toEqual(["ccccccc", "ooooooo"]);
  });
});

test("a new schedule for one child keeps the sibling's nights", () => {
  createSchedule(context, {
    ...SCHEDULE,
    childIds: ["first-child", "second-child"],
  });

  createSchedule(context, {
    ...SCHEDULE,
    templateName: "2-2-3",
    firstHandoverAt: "2027-03-15T16:00:00.000Z",
  });

  expect(formatNights("2027-03-15").sort()).toEqual([
    "ooccoooccooccc",
    "oooooooccccccc",
  ]);
});

test("a schedule that names a child replaces one that names none", () => {
  createSchedule(context, { ...SCHEDULE, childIds: [] });

  createSchedule(context, {
    ...SCHEDULE,
    firstParent: "coparent",
    firstHandoverAt: "2027-03-20T16:00:00.000Z",
  });

  expect(formatNights("2027-03-15")).toEqual(["ooooocccccccoo"]);
});
