const LOCK_TIMEOUT_MS = 2 * 60 * 1000;
const CLOCK_DRIFT_TOLERANCE_MS = 2000;

export type ClockReading = { wallTimeMs: number; monotonicTimeMs: number };

/** Needs both clocks: anyone can set the wall clock, and the monotonic clock stops while the device sleeps. */
export function isLockRequired(
  backgroundedAt: ClockReading,
  currentTime: ClockReading,
): boolean {
  const wallElapsedMs = currentTime.wallTimeMs - backgroundedAt.wallTimeMs;
  const monotonicElapsedMs =
    currentTime.monotonicTimeMs - backgroundedAt.monotonicTimeMs;
  const wasClockSetBack =
    wallElapsedMs < monotonicElapsedMs - CLOCK_DRIFT_TOLERANCE_MS;
  return (
    wasClockSetBack ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
  );
}
