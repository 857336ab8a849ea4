import fc from "fast-check";

import type { TimePrecision } from "@/types/api";

import {
  getOccurrenceError,
  resolveOccurredAt,
  setOccurrenceDate,
  setOccurrenceMonth,
  toOccurrenceInput,
} from "./occurrenceInput";
import { getDisplayDate } from "./occurrenceText";

const CURRENT_TIME = new Date("2026-08-14T16:00:00Z");
const timeZones = fc.constantFrom(
  "America/New_York",
  "America/Santiago",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);
const instants = fc
  .date({
    min: new Date("2015-01-01"),
    max: new Date("2030-01-01"),
    noInvalidDate: true,
  })
  .map((date) => date.toISOString());

function createInput(
  occurredAt: string,
  occurredAtPrecision: TimePrecision = "minute",
  timeZone = "America/New_York",
) {
  return toOccurrenceInput({ occurredAt, occurredAtPrecision, timeZone });
}

test("an untouched exact time keeps its instant in any zone", () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      expect(resolveOccurredAt(createInput(instant, "minute", timeZone))).toBe(
        instant,
      );
    }),
  );
});

test.each(["2025-11-02T05:30:00.000Z", "2025-11-02T06:30:00.000Z"])(
  "%s in the repeated DST hour keeps its instant",
  (instant) => {
    const input = createInput(instant);

    expect(resolveOccurredAt({ ...input, time: "01:30" })).toBe(instant);
  },
);

test("a changed time is read in the incident's zone", () => {
  const input = createInput("2026-08-01T03:00:00Z", "minute", "Asia/Tokyo");

  expect(resolveOccurredAt({ ...input, time: "18:40" })).toBe(
    "2026-08-01T09:40:00.000Z",
  );
});

test("a stated day displays as the same date in any zone", () => {
  fc.assert(
    fc.property(instants, timeZones, (instant, timeZone) => {
      const date = instant.slice(0, 10);
      const occurredAt = resolveOccurredAt(
        setOccurrenceDate(createInput(instant, "day", timeZone), date),
      )!;

      expect(
        getDisplayDate({ occurredAt, occurredAtPrecision: "day", timeZone }),
      ).toBe(date);
    }),
    // DST starts at midnight in Santiago, so this date has no 00:00.
    { examples: [["2024-09-08T12:00:00Z", "America/Santiago"]] },
  );
});

test.each([
  ["day", "2026-08-14T04:00:00.000Z"],
  ["month", "2026-08-01T04:00:00.000Z"],
] as const)(
  "%s precision stores the start of the period",
  (precision, expectedInstant) => {
    expect(
      resolveOccurredAt({ ...createInput("2026-08-14T15:42:00Z"), precision }),
    ).toBe(expectedInstant);
  },
);

test.each([
  ["month", "day"],
  ["day", "minute"],
] as const)(
  "changing %s to %s precision invents no value",
  (storedPrecision, precision) => {
    expect(
      resolveOccurredAt({
        ...createInput("2026-08-01T04:00:00Z", storedPrecision),
        precision,
      }),
    ).toBeNull();
  },
);

test("choosing another month clears the date", () => {
  expect(
    setOccurrenceMonth(createInput("2026-08-14T15:42:00Z"), "2026-05").date,
  ).toBeNull();
});

test("a time 5 minutes ahead is accepted", () => {
  expect(
    getOccurrenceError(createInput("2026-08-14T16:05:00Z"), CURRENT_TIME),
  ).toBeUndefined();
});

test("a time more than 5 minutes ahead is rejected", () => {
  expect(
    getOccurrenceError(createInput("2026-08-14T16:05:01Z"), CURRENT_TIME),
  ).toMatch(/future/);
});

test("a year that the server does not accept is rejected", () => {
  expect(
    getOccurrenceError(createInput("1899-06-01T12:00:00Z"), CURRENT_TIME),
  ).toBe("Check the year.");
});
