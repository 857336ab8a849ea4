import { startOfMinute } from "date-fns";
import { useSyncExternalStore } from "react";

const POLL_INTERVAL_MS = 5000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the start of the current minute, so that a screen that stays mounted follows the clock. */
export function useCurrentTime(): Date {
  return new Date(
    useSyncExternalStore(subscribeToClock, () =>
      startOfMinute(Date.now()).getTime(),
    ),
  );
}
