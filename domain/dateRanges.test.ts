import {
  DATE_RANGE_PRESETS,
  describeDateRange,
  getPresetDateRange,
} from "./dateRanges";
import { formatDate } from "./formatting";

const CURRENT_TIME = new Date(2026, 2, 31, 23, 59);

test.each([
  ["Last 7 days", "2026-03-25"],
  ["Last 30 days", "2026-03-02"],
  ["Last 12 months", "2025-04-01"],
] as const)("%s counts today as its last day", (preset, from) => {
  expect(getPresetDateRange(preset, CURRENT_TIME)).toEqual({
    from,
    to: "2026-03-31",
  });
});

test.each(DATE_RANGE_PRESETS)(
  "the range of %s is described by its name",
  (preset) => {
    expect(
      describeDateRange(getPresetDateRange(preset, CURRENT_TIME), CURRENT_TIME),
    ).toBe(preset);
  },
);

test("a one-day range is described by one date", () => {
  expect(
    describeDateRange({ from: "2026-01-05", to: "2026-01-05" }, CURRENT_TIME),
  ).toBe(formatDate("2026-01-05", "date"));
});
