import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { runLocalWrite } from "@/services/workspace";
import { createIncident } from "@/test-utils/incidentRecords";
import { setDeviceTimeZone } from "@/test-utils/timeZone";
import type { IncidentFields } from "@/types/api";

import { getHomeSummary } from "./home";

async function getMarchSummary(incidents: IncidentFields[]) {
  const workspace = await createFakeWorkspace();
  runLocalWrite(workspace, (context) =>
    incidents.forEach((fields) => createIncident(context, fields)),
  );
  return getHomeSummary(workspace.database, "2026-03-20");
}

test("the month starts at midnight in the device's zone", async () => {
  setDeviceTimeZone("America/Los_Angeles");

  const summary = await getMarchSummary([
    { occurredAt: "2026-02-28T23:59:00-08:00" },
    { occurredAt: "2026-03-01T00:00:00-08:00" },
  ]);

  expect(summary.monthIncidentCount).toBe(1);
});

test("a month stated in another zone counts in that month", async () => {
  setDeviceTimeZone("America/Los_Angeles");

  const summary = await getMarchSummary([
    {
      occurredAt: "2026-03-01T00:00:00+09:00",
      timeZone: "Asia/Tokyo",
      occurredAtPrecision: "month",
    },
  ]);

  expect(summary.monthIncidentCount).toBe(1);
});

test("the recent incidents are the newest five", async () => {
  const incidents = [3, 1, 6, 2, 5, 4].map((day) => ({
    occurredAt: `2026-03-0${day}T12:00:00Z`,
    notes: String(day),
  }));

  const { recentIncidents } = await getMarchSummary(incidents);

  expect(recentIncidents.map(({ notes }) => notes)).toEqual([
    "6",
    "5",
    "4",
    "3",
    "2",
  ]);
});
