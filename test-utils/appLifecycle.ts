import { act } from "@testing-library/react-native";

import type { createFakeAdapters } from "./fakeAdapters";

/** Backgrounds the app, moves the wall clock by `elapsedMs` and returns to the foreground. */
export async function resumeAppAfter(
  { security }: ReturnType<typeof createFakeAdapters>,
  elapsedMs: number,
) {
  await act(async () => security.setForeground(false));
  jest.setSystemTime(Date.now() + elapsedMs);
  await act(async () => security.setForeground(true));
}
