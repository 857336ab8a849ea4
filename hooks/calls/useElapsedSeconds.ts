import { useEffect, useState } from "react";

// Polling faster than once a second keeps timer drift from skipping a value.
const POLL_INTERVAL_MS = 250;

export function useElapsedSeconds(startTimeMs: number | null): number {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    if (startTimeMs === null) return;
    const timer = setInterval(
      () =>
        setElapsedSeconds(
          Math.max(0, Math.floor((Date.now() - startTimeMs) / 1000)),
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startTimeMs]);

  return elapsedSeconds;
}
