import { insertSampleIncidents } from "@/benchmarks/sampleIncidents";
import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { toCalendarDate } from "@/domain/dates";
import { listWeeks } from "@/domain/insights/weeks";
import {
  deleteRecord,
  updateRecord,
  type WriteContext,
} from "@/services/sync/localWrites";
import { runLocalWrite } from "@/services/workspace";
import { createCategory, createIncident } from "@/test-utils/incidentRecords";

import { listIncidents } from "./incidents";
import { getIncidentStatistics } from "./insights";

/** The period is the 4 weeks that end with the week of `createIncident`'s default date. */
async function getStatistics(seedRecords: (context: WriteContext) => void) {
  const workspace = await createFakeWorkspace();
  runLocalWrite(workspace, seedRecords);
  return getIncidentStatistics(workspace.database, listWeeks("2026-03-12", 4));
}

test("empty weeks have a bar", async () => {
  const { weeks } = await getStatistics(createIncident);

  expect(weeks.map(({ count }) => count)).toEqual([0, 0, 0, 1]);
});

test("a month-precision incident is in the total and in no week", async () => {
  const statistics = await getStatistics((context) =>
    createIncident(context, { occurredAtPrecision: "month" }),
  );

  expect(statistics).toMatchObject({ totalCount: 1, monthPrecisionCount: 1 });
  expect(statistics.weeks.map(({ count }) => count)).toEqual([0, 0, 0, 0]);
});

test("deleted, draft and earlier incidents are not counted", async () => {
  const statistics = await getStatistics((context) => {
    deleteRecord(context, "incident", createIncident(context));
    createIncident(context, { status: "draft" });
    createIncident(context, { occurredAt: "2026-02-10T12:00:00Z" });
  });

  expect(statistics).toMatchObject({ totalCount: 0, categories: [] });
});

test("categories with the same name share a bar, and the largest is first", async () => {
  const { categories } = await getStatistics((context) => {
    for (const name of ["Health", "School", "School"])
      createIncident(context, { categoryId: createCategory(context, name) });
  });

  expect(categories).toMatchObject([
    { name: "School", count: 2 },
    { name: "Health", count: 1 },
  ]);
});

test("an archived category keeps its bar", async () => {
  const { categories } = await getStatistics((context) => {
    const categoryId = createCategory(context, "Court");
    createIncident(context, { categoryId });
    updateRecord(context, "category", categoryId, { archived: true });
  });

  expect(categories).toMatchObject([{ name: "Court", count: 1 }]);
});

test("the filter of every bar lists as many incidents as the bar counts", async () => {
  const workspace = await createFakeWorkspace();
  insertSampleIncidents(workspace, 120);

  const { weeks, categories, severities, withEvidence } = getIncidentStatistics(
    workspace.database,
    listWeeks(toCalendarDate(new Date()), 12),
  );

  const groups = [...weeks, ...categories, ...severities, withEvidence];
  expect(
    groups.map(
      ({ filter }) => listIncidents(workspace.database, filter).length,
    ),
  ).toEqual(groups.map(({ count }) => count));
});
