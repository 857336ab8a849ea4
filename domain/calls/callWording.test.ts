import { describeCall } from "./callWording";

test.each([
  ["completed", 750, "Video call, 12 min"],
  ["completed", 0, "Video call, 0 sec"],
  ["connection_lost", 59, "Video call, 59 sec, connection lost"],
  ["not_answered", null, "Video call, not answered"],
  ["unreachable", null, "Video call, could not be reached"],
] as const)(
  "%s after %s seconds reads %j",
  (endReason, durationSeconds, expectedText) => {
    expect(describeCall({ mode: "video", endReason, durationSeconds })).toBe(
      expectedText,
    );
  },
);
