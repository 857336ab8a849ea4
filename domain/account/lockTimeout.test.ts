import { isLockRequired } from "./lockTimeout";

test.each([
  ["just under 2 minutes", 119_999, 119_999, false],
  ["2 minutes", 120_000, 120_000, true],
  ["a short sleep that stops the monotonic clock", 60_000, 1000, false],
  ["a long sleep that stops the monotonic clock", 3_600_000, 1000, true],
  ["the wall clock is set to before the app was left", -60_000, 1000, true],
  ["the wall clock is set back into the 2 minutes", 10_000, 40_000, true],
])("after %s", (_name, wallTimeMs, monotonicTimeMs, expected) => {
  const backgroundedAt = { wallTimeMs: 0, monotonicTimeMs: 0 };

  expect(isLockRequired(backgroundedAt, { wallTimeMs, monotonicTimeMs })).toBe(
    expected,
  );
});
