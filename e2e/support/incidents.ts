import type { Page } from "@playwright/test";
import { createHash } from "node:crypto";

import {
  chooseFiles,
  getVisibleText,
  openTab,
  pressButton,
  type TestFile,
} from "./controls";

export function computeSha256(content: Buffer) {
  return createHash("sha256").update(content).digest("hex");
}

export async function createPhoto(
  page: Page,
  name = "photo.jpg",
): Promise<TestFile> {
  return {
    name,
    mimeType: "image/jpeg",
    buffer: await page.screenshot({ type: "jpeg" }),
  };
}

export function getIncidentCards(page: Page) {
  return page.getByRole("button").and(page.getByTestId("incident-card"));
}

export async function openNewestIncident(page: Page) {
  await openTab(page, "Timeline");
  await page.getByRole("heading", { name: "Timeline" }).waitFor();
  await getIncidentCards(page).first().click();
}

/** Opens the editor and selects the required fields. */
export async function startIncident(page: Page) {
  await openTab(page, "Timeline");
  await pressButton(page, "New incident");
  await page.getByRole("radio", { name: "Late handover" }).click();
  await page.getByRole("radio", { name: "3 Moderate" }).click();
}

export async function attachFiles(page: Page, files: TestFile[]) {
  await chooseFiles(page, "Add evidence", files);
  await page.getByRole("button", { name: `Open ${files[0].name}` }).waitFor();
}

export async function saveIncident(page: Page) {
  await pressButton(page, "Save");
  await getVisibleText(page, /^History$/).waitFor();
}
