import type { Page } from "@playwright/test";

import { pressButton } from "./controls";
import { expect } from "./fixtures";

export const MICROPHONE_GRANTED = { permissions: ["microphone"] };
const RECORDING_TIMEOUT_MS = 60_000;

/** Opens Voice Log and resolves when the timer reaches `durationSeconds`. The recording continues. */
export async function recordAudio(page: Page, durationSeconds: number) {
  await pressButton(page, "Voice log");
  await pressButton(page, "Start recording");
  const readTimerSeconds = async () =>
    Number((await page.getByRole("timer").innerText()).split(":")[1]);
  await expect
    .poll(readTimerSeconds, { intervals: [100], timeout: RECORDING_TIMEOUT_MS })
    .toBeGreaterThanOrEqual(durationSeconds);
}
