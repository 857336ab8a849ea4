import {
  buildReportRequest,
  createReportFormValues,
  summarizeReport,
} from "./reportForm";

const DEFAULT_VALUES = createReportFormValues(new Date(2026, 2, 30));
const CONVERSATIONS = [{ id: "first" }, { id: "second" }];

test("the default period is the last 30 days", () => {
  expect(buildReportRequest(DEFAULT_VALUES, [])).toMatchObject({
    from: "2026-03-01",
    to: "2026-03-30",
  });
});

test("the only conversation is selected without a choice", () => {
  const values = { ...DEFAULT_VALUES, includeCalls: true };

  expect(buildReportRequest(values, [{ id: "only" }]).conversationIds).toEqual([
    "only",
  ]);
});

test("of several conversations, only the chosen one is sent", () => {
  const values = {
    ...DEFAULT_VALUES,
    includeMessages: true,
    conversationIds: ["second"],
  };

  expect(buildReportRequest(values, CONVERSATIONS).conversationIds).toEqual([
    "second",
  ]);
});

test("a report with messages is blocked until a conversation is chosen", () => {
  const values = { ...DEFAULT_VALUES, includeMessages: true };

  expect(summarizeReport(values, [], { incident: 3 }).canCreate).toBe(false);
});

test("options that the form hides are sent as false", () => {
  const values = {
    ...DEFAULT_VALUES,
    includeAttachments: false,
    includeExhibits: true,
    includeLocations: false,
    includeCoordinates: true,
  };

  expect(buildReportRequest(values, [])).toMatchObject({
    includeExhibits: false,
    includeCoordinates: false,
  });
});

test("a schedule report needs no incident", () => {
  const values = { ...DEFAULT_VALUES, includeSchedule: true };

  expect(summarizeReport(values, [], { incident: 0 }).canCreate).toBe(true);
});
