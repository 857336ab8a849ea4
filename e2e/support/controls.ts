import type { Page } from "@playwright/test";

/** Ignores the hidden screens that the navigator keeps mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(":not([aria-hidden=true] *)"))
    .filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).click();
}

export function enterText(page: Page, label: string, text: string) {
  return page.getByRole("textbox", { name: label, exact: true }).fill(text);
}

/** `value` is "yyyy-MM-dd" or "HH:mm". */
export async function pickDateTime(
  page: Page,
  fieldLabel: string,
  value: string,
) {
  await pressButton(page, new RegExp(`^${fieldLabel}:`));
  await page.getByLabel("Picker value").fill(value);
  await page.getByRole("button", { name: "Done", exact: true }).last().click();
}

export type TestFile = { name: string; mimeType: string; buffer: Buffer };

/** `buttonName` opens the menu of file sources. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: TestFile[],
) {
  await pressButton(page, buttonName);
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (await fileChooser).setFiles(files);
}
