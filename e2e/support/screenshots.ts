import type { Page } from "@playwright/test";

const ANIMATION_DURATION_MS = 400;
const SMALL_VIEWPORT = { width: 320, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
// The last variant is the configuration in which the test continues.
const VARIANTS = [
  { colorScheme: "dark", viewport: SMALL_VIEWPORT, fontScale: 1 },
  { colorScheme: "light", viewport: DEFAULT_VIEWPORT, fontScale: 2 },
  { colorScheme: "light", viewport: DEFAULT_VIEWPORT, fontScale: 1 },
] as const;

/**
 * Runs in the page. react-native-web has no font scale, so this multiplies the size of each text element.
 * Layouts that read `fontScale` still get 1, so they wrap less than on a device.
 */
function applyFontScale(fontScale: number) {
  // react-native-web drops these props, so only React's fiber tree has them.
  function getMaxFontScale(element: HTMLElement): number {
    const [, elementFiber] = Object.entries(element).find(([key]) =>
      key.startsWith("__reactFiber"),
    )!;
    for (let fiber = elementFiber; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  }

  for (const element of document.querySelectorAll<HTMLElement>("[dir=auto]")) {
    // An animation overrides the sizes without changing the inline styles that React owns.
    element.getAnimations().forEach((animation) => animation.cancel());
    if (fontScale === 1) continue;
    const scale = Math.min(fontScale, getMaxFontScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.animate(
      {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      },
      { fill: "forwards" },
    );
  }
}

/** Writes screenshots-output/<name>-<color scheme>-<width>-<font scale>x.png for each variant. */
export async function captureScreen(page: Page, name: string) {
  for (const { colorScheme, viewport, fontScale } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(applyFontScale, fontScale);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: `screenshots-output/${name}-${colorScheme}-${viewport.width}-${fontScale}x.png`,
    });
  }
}
