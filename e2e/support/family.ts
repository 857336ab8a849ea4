import type { Page } from "@playwright/test";

import { chooseFiles, openTab, pressButton } from "./controls";

export async function openFamilyList(page: Page, listName: string) {
  await openTab(page, "Family");
  // The name continues with the row's description, unlike that of Home's Calendar link.
  await pressButton(page, new RegExp(`^${listName} .`));
}

/** Picks a PNG screenshot of the page, so that no image file is committed. */
export async function pickImage(
  page: Page,
  buttonName: string,
  fileName: string,
) {
  const buffer = await page.screenshot();
  await chooseFiles(page, buttonName, [
    { name: fileName, mimeType: "image/png", buffer },
  ]);
}
