import fc from "fast-check";

import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { getRangeBounds } from "@/domain/dateRanges";
import { toCalendarDate } from "@/domain/dates";
import { listWeeks } from "@/domain/insights/weeks";
import { incidents } from "@/services/database/schema/incidents";
import { runLocalWrite, type Workspace } from "@/services/workspace";
import { createIncident } from "@/test-utils/incidentRecords";
import { setDeviceTimeZone } from "@/test-utils/timeZone";
import type { IncidentFields } from "@/types/api";

import { getIncidentStatistics } from "./insights";

const QUARTER_HOUR_MS = 15 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_MONDAY_MS = Date.parse("2015-01-05T00:00:00Z");
const PROPERTY_OPTIONS = { numRuns: 300 };

// Santiago, Havana, Beirut and Tehran change DST at midnight; Lord Howe changes by 30 minutes.
const timeZones = fc.constantFrom(
  "America/New_York",
  "America/Santiago",
  "America/Havana",
  "Europe/London",
  "Asia/Beirut",
  "Asia/Tehran",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);

/** Instants on, or 1 ms before, a quarter hour that is midnight on a Monday somewhere. */
const boundaryInstants = fc
  .tuple(fc.nat(700), fc.integer({ min: -56, max: 48 }), fc.nat(1))
  .map(
    ([weekIndex, quarterHourCount, earlyMs]) =>
      new Date(
        FIRST_MONDAY_MS +
          weekIndex * 7 * DAY_MS +
          quarterHourCount * QUARTER_HOUR_MS -
          earlyMs,
      ),
  );

/** Uses Intl and UTC arithmetic, so it shares no logic with the code under test. */
function getExpectedMonday(instant: Date, timeZone: string) {
  const localDate = new Date(instant.toLocaleDateString("sv-SE", { timeZone }));
  const daysSinceMonday = (localDate.getUTCDay() + 6) % 7;
  return new Date(localDate.getTime() - daysSinceMonday * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

let workspace: Workspace;

beforeAll(async () => {
  workspace = await createFakeWorkspace();
});

/** Returns the Monday of each week that counts the workspace's only incident. */
function listCountingWeeks(instant: Date, fields: IncidentFields = {}) {
  workspace.database.delete(incidents).run();
  runLocalWrite(workspace, (context) =>
    createIncident(context, { occurredAt: instant.toISOString(), ...fields }),
  );
  const weeks = listWeeks(
    toCalendarDate(new Date(instant.getTime() + 14 * DAY_MS)),
    5,
  );
  return getIncidentStatistics(workspace.database, weeks)
    .weeks.filter(({ count }) => count > 0)
    .map(({ week }) => week.from);
}

test("an incident counts once, in the week of its date in the device's zone", () => {
  fc.assert(
    fc.property(timeZones, boundaryInstants, (timeZone, instant) => {
      setDeviceTimeZone(timeZone);

      expect(listCountingWeeks(instant)).toEqual([
        getExpectedMonday(instant, timeZone),
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});

test("a day-precision incident stays in the week of its stated date in any zone", () => {
  fc.assert(
    fc.property(
      timeZones,
      timeZones,
      boundaryInstants,
      (deviceTimeZone, timeZone, instant) => {
        setDeviceTimeZone(deviceTimeZone);

        expect(
          listCountingWeeks(instant, { occurredAtPrecision: "day", timeZone }),
        ).toEqual([getExpectedMonday(instant, timeZone)]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("through a year of DST changes, each week's bounds are its first and last instants", () => {
  fc.assert(
    fc.property(timeZones, boundaryInstants, (timeZone, instant) => {
      setDeviceTimeZone(timeZone);

      for (const week of listWeeks(toCalendarDate(instant), 53)) {
        const [startMs, endMs] = getRangeBounds(week).map(Number);
        const memberships = [startMs - 1, startMs, endMs - 1, endMs].map(
          (timeMs) =>
            getExpectedMonday(new Date(timeMs), timeZone) === week.from,
        );
        expect(memberships).toEqual([false, true, true, false]);
      }
    }),
    { numRuns: 60 },
  );
});

test.each([
  [
    "Sunday 23:59",
    "America/New_York",
    "2026-01-11T23:59:59.999-05:00",
    "2026-01-05",
  ],
  [
    "Monday 00:00",
    "America/New_York",
    "2026-01-12T00:00:00-05:00",
    "2026-01-12",
  ],
  [
    "the repeated DST hour",
    "America/New_York",
    "2026-11-01T01:30:00-05:00",
    "2026-10-26",
  ],
  [
    "the end of a 25-hour Sunday",
    "America/New_York",
    "2026-11-01T23:59:00-05:00",
    "2026-10-26",
  ],
  [
    "the Monday after a 23-hour Sunday",
    "America/New_York",
    "2026-03-09T00:00:00-04:00",
    "2026-03-09",
  ],
  [
    "a Monday with no midnight",
    "Asia/Tehran",
    "2021-03-22T01:00:00+04:30",
    "2021-03-22",
  ],
])(
  "an incident at %s in %s is in the right week",
  (_name, timeZone, instant, expectedMonday) => {
    setDeviceTimeZone(timeZone);

    expect(listCountingWeeks(new Date(instant))).toEqual([expectedMonday]);
  },
);
