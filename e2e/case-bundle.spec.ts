import type { Page } from "@playwright/test";
import { readdirSync, readFileSync } from "node:fs";

import { pushIncident } from "./support/account";
import { openTab, pressButton } from "./support/controls";
import { openFamilyList, pickImage } from "./support/family";
import { test as base, expect } from "./support/fixtures";
import {
  attachFiles,
  computeSha256,
  createPhoto,
  saveIncident,
  startIncident,
} from "./support/incidents";
import { readSharedPdfText } from "./support/pdf";
import {
  addGpsPosition,
  previewCategoryReport,
  pushPhoto,
} from "./support/reports";
import { checkHashes, extractSharedZip } from "./support/zip";

const STATED_MONTH = `August ${new Date().getFullYear() - 1}`;

async function addCourtOrder(page: Page) {
  await openFamilyList(page, "Documents");
  await pressButton(page, "Add a document");
  await pickImage(page, "Add a file or photo", "Court order.png");
  await page.getByRole("button", { name: "Open Court order.png" }).waitFor();
  await pressButton(page, "Save");
  await pressButton(page, "Back");
}

async function logCitingIncident(page: Page) {
  await startIncident(page);
  await pressButton(page, "Precision: Exact time");
  await pressButton(page, "Month only");
  await pressButton(page, "Previous year");
  await page.getByRole("radio", { name: "Aug" }).click();
  await page.getByRole("checkbox", { name: "Court order" }).click();
  await attachFiles(page, [await createPhoto(page, "door.jpg")]);
  await saveIncident(page);
  await pressButton(page, "Back");
}

const test = base.extend<{
  casePreview: Page;
  gpsOriginals: { page: Page; photo: Buffer };
}>({
  casePreview: async ({ openDevice, account }, provide) => {
    const page = await openDevice(account);
    const { buffer } = await createPhoto(page);
    await pushPhoto(
      account,
      await pushIncident(account, "Health"),
      "unrelated.jpg",
      buffer,
    );
    await addCourtOrder(page);
    await logCitingIncident(page);
    await openTab(page, "Home");
    await previewCategoryReport(page, "All dates", "Late handover");
    await provide(page);
  },
  gpsOriginals: async ({ openDevice, account }, provide) => {
    const incidentId = await pushIncident(account, "Health");
    const page = await openDevice(account);
    const photo = addGpsPosition((await createPhoto(page)).buffer);
    await pushPhoto(account, incidentId, "home.jpg", photo);
    await previewCategoryReport(page, "All dates", "Health");
    await pressButton(page, "Originals");
    await provide({ page, photo });
  },
});

test("the report prints only the stated month and appends the cited document", async ({
  casePreview,
}) => {
  const text = await readSharedPdfText(casePreview);

  expect(text).toContain(
    `1. ${STATED_MONTH} 3 Moderate Late handover Cites Exhibit 1 · Court order`,
  );
  expect(text).toContain("Cited in entry 1 · Sheet 1 of 1");
});

test("the bundle verifies and holds no file from outside the report", async ({
  casePreview,
}) => {
  await pressButton(casePreview, "Originals");

  const directory = await extractSharedZip(casePreview);

  expect(readdirSync(directory, { recursive: true }).sort()).toEqual([
    expect.stringMatching(/^Kinlog report .*\.pdf$/),
    "SHA256SUMS",
    "originals",
    "originals/Entry 1 - door.jpg",
    "originals/Exhibit 1 - Court order.png",
  ]);
  expect(checkHashes(directory).match(/: OK/g)).toHaveLength(3);
});

test("a file with a GPS position is omitted and named with its hash", async ({
  gpsOriginals: { page, photo },
}) => {
  const directory = await extractSharedZip(page);

  expect(readdirSync(directory)).not.toContain("originals");
  expect(readFileSync(`${directory}/FILES_LEFT_OUT.txt`, "utf8")).toContain(
    computeSha256(photo),
  );
});

test("a file with a GPS position is included unchanged when checked", async ({
  gpsOriginals: { page, photo },
}) => {
  await page.getByRole("checkbox", { name: "home.jpg" }).click();

  const directory = await extractSharedZip(page);

  expect(readFileSync(`${directory}/originals/Entry 1 - home.jpg`)).toEqual(
    photo,
  );
});
