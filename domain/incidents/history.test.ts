import { describeChanges, describeLoggingDelay } from "./history";

test.each([
  [["Notes"], "Notes edited"],
  [["Notes", "Time", "Severity"], "Notes, time and severity edited"],
])("changes to %j have the title %j", (labels, expectedTitle) => {
  expect(
    describeChanges(
      labels.map((label) => ({ label, previousText: "", nextText: "" })),
    ),
  ).toBe(expectedTitle);
});

test.each([
  ["minute", "2026-03-10T17:46:00Z", "Logged 6 minutes after it happened"],
  ["minute", "2026-03-10T17:40:20Z", "Logged when it happened"],
  ["minute", "2026-03-09T17:40:00Z", "Logged"],
  ["day", "2026-03-12T17:46:00Z", "Logged"],
] as const)(
  "precision=%s createdAt=%s is described as %j",
  (occurredAtPrecision, createdAt, expectedText) => {
    expect(
      describeLoggingDelay({
        occurredAt: "2026-03-10T17:40:00Z",
        occurredAtPrecision,
        createdAt,
      }),
    ).toBe(expectedText);
  },
);
