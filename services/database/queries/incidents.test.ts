import { createFakeWorkspace } from "@/dev/fakes/workspace";
import type { IncidentFilter } from "@/domain/incidents/filter";
import { buildTimelineRows } from "@/domain/incidents/timelineRows";
import { outbox } from "@/services/database/schema/sync";
import { importFile } from "@/services/files/importFile";
import {
  createAttachment,
  createRecord,
  deleteRecord,
} from "@/services/sync/localWrites";
import { runLocalWrite, type Workspace } from "@/services/workspace";
import {
  createCategory,
  createIncident,
  createPickedPhoto,
} from "@/test-utils/incidentRecords";
import type { IncidentFields } from "@/types/api";

import { countIncidents, listIncidents } from "./incidents";

let workspace: Workspace;

beforeEach(async () => {
  workspace = await createFakeWorkspace();
});

function addIncident(fields?: IncidentFields) {
  return runLocalWrite(workspace, (context) => createIncident(context, fields));
}

async function attachPhoto(ownerId: string) {
  const file = await importFile(workspace, createPickedPhoto());
  runLocalWrite(workspace, (context) =>
    createAttachment(context, file, { ownerType: "incident", ownerId }),
  );
}

function listIds(filter?: IncidentFilter) {
  return listIncidents(workspace.database, filter).map(({ id }) => id);
}

function toInstant(localTime: string) {
  return new Date(localTime).toISOString();
}

test("incidents are listed newest first", () => {
  const newerId = addIncident({ occurredAt: "2026-03-02T00:00:00Z" });
  const olderId = addIncident({ occurredAt: "2026-03-01T00:00:00Z" });

  expect(listIds()).toEqual([newerId, olderId]);
});

test("a page boundary between equal instants skips and repeats nothing", () => {
  for (let index = 0; index < 5; index++) addIncident();

  const firstPage = listIncidents(workspace.database, {}, { limit: 2 });
  const remainder = listIncidents(
    workspace.database,
    {},
    { cursor: firstPage[1] },
  );

  expect([...firstPage, ...remainder].map(({ id }) => id)).toEqual(listIds());
});

test("a deleted incident is not counted", () => {
  const incidentId = addIncident();

  runLocalWrite(workspace, (context) =>
    deleteRecord(context, "incident", incidentId),
  );

  expect(countIncidents(workspace.database)).toBe(0);
});

test.each<[IncidentFilter, IncidentFields]>([
  [{ categoryIds: ["health"] }, { categoryId: "health" }],
  [{ severities: [4, 5] }, { severity: 5 }],
  [{ childIds: ["noah"] }, { childIds: ["olivia", "noah"] }],
  [{ contactIds: ["daniel", "priya"] }, { contactIds: ["priya"] }],
  [{ documentIds: ["order"] }, { documentIds: ["order"] }],
])("the filter %j selects only its match", (filter, fields) => {
  addIncident();
  const matchId = addIncident(fields);

  expect(listIds(filter)).toEqual([matchId]);
});

test("hasEvidence selects incidents with an attachment", async () => {
  addIncident();
  const incidentId = addIncident();
  await attachPhoto(incidentId);

  expect(listIds({ hasEvidence: true })).toEqual([incidentId]);
});

test("Sunday 23:59 is inside the week and Monday 00:00 is outside", () => {
  const sundayId = addIncident({
    occurredAt: toInstant("2026-03-08T23:59:59"),
  });
  addIncident({ occurredAt: toInstant("2026-03-09T00:00:00") });

  expect(
    listIds({ dateRange: { from: "2026-03-02", to: "2026-03-08" } }),
  ).toEqual([sundayId]);
});

test("a stated day from another zone matches its own date", () => {
  const incidentId = addIncident({
    occurredAt: "2026-07-31T10:00:00Z",
    occurredAtPrecision: "day",
    timeZone: "Pacific/Kiritimati",
  });

  expect(
    listIds({ dateRange: { from: "2026-08-01", to: "2026-08-01" } }),
  ).toEqual([incidentId]);
});

test.each([
  ["2026-08-31", 1],
  ["2026-09-01", 0],
])(
  "a range from %s has %i match for a stated August",
  (from, expectedCount) => {
    addIncident({
      occurredAt: "2026-08-01T00:00:00Z",
      occurredAtPrecision: "month",
    });

    expect(
      countIncidents(workspace.database, {
        dateRange: { from, to: "2026-09-10" },
      }),
    ).toBe(expectedCount);
  },
);

test("a stated month is grouped below the days of that month", () => {
  addIncident({ occurredAt: toInstant("2026-07-31T23:30:00") });
  addIncident({
    occurredAt: "2026-07-31T15:00:00Z",
    occurredAtPrecision: "month",
    timeZone: "Asia/Tokyo",
  });
  addIncident({ occurredAt: toInstant("2026-08-01T08:00:00") });
  addIncident({ occurredAt: toInstant("2026-08-01T18:00:00") });

  const headings = buildTimelineRows(listIncidents(workspace.database)).filter(
    ({ type }) => type === "heading",
  );

  expect(headings.map(({ key }) => key)).toEqual([
    "2026-08-01",
    "2026-08",
    "2026-07-31",
  ]);
});

test.each(["CAFE", "didn't", "waited rouge", "100%", "jose", "médical"])(
  "a search for %j finds the incident",
  (searchText) => {
    addIncident({ notes: "Waited 100 minutes" });
    const matchId = runLocalWrite(workspace, (context) =>
      createIncident(context, {
        notes: "We waited. He didn’t come, 100% sure.",
        location: "Café Rouge",
        categoryId: createCategory(context, "Medical"),
        contactIds: [createRecord(context, "contact", { name: "José" })],
      }),
    );

    expect(listIds({ searchText })).toEqual([matchId]);
  },
);

test("a pasted search of 2,000 words does not exceed SQLite's expression depth", () => {
  const notes = Array.from({ length: 2000 }, (_, index) => index).join(" ");
  const incidentId = addIncident({ notes });

  expect(listIds({ searchText: notes })).toEqual([incidentId]);
});

test.each([
  ["pending", "pending"],
  ["failed", "failed"],
  ["acknowledged", "done"],
] as const)("a %s mutation gives syncState=%s", (state, expectedSyncState) => {
  addIncident();

  workspace.database.update(outbox).set({ state }).run();

  expect(listIncidents(workspace.database)[0].syncState).toBe(
    expectedSyncState,
  );
});

test("an acknowledged incident stays pending until its file is uploaded", async () => {
  await attachPhoto(addIncident());

  workspace.database.update(outbox).set({ state: "acknowledged" }).run();

  expect(listIncidents(workspace.database)[0].syncState).toBe("pending");
});
