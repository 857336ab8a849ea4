import type { Page } from "@playwright/test";

const ANIMATION_DURATION_MS = 400;
const VARIANTS = [
  {
    suffix: "dark-320",
    colorScheme: "dark",
    viewport: { width: 320, height: 640 },
  },
  {
    suffix: "light-390",
    colorScheme: "light",
    viewport: { width: 390, height: 844 },
  },
] as const;

/** Writes screenshots-output/<name>-<variant>.png for each variant. */
export async function captureScreen(page: Page, name: string) {
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots-output/${name}-${suffix}.png` });
  }
}
