import type { Page } from "@playwright/test";
import { readFile } from "node:fs/promises";

import { pullChanges } from "@/services/api/generated";

import { type Account, pushIncident, pushRecord } from "./support/account";
import {
  enterText,
  getVisibleText,
  openTab,
  pickDateTime,
  pressButton,
} from "./support/controls";
import { expect, test } from "./support/fixtures";
import {
  attachFiles,
  computeSha256,
  createPhoto,
  getIncidentCards,
  openNewestIncident,
  saveIncident,
  startIncident,
} from "./support/incidents";

// 5:40 PM in the default zone, America/New_York.
const FIXED_TIME = "2025-06-10T21:40:00Z";

async function editNotes(page: Page, notes: string) {
  await pressButton(page, "Edit incident");
  await enterText(page, "Notes", notes);
  await saveIncident(page);
}

async function listServerRevisions({ client }: Account) {
  const { data } = await pullChanges({ client });
  return data.changes.flatMap((change) =>
    change.entityType === "incident_revision" ? [change.record.snapshot] : [],
  );
}

test("acceptance 1: a new account's Timeline shows the empty state", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);

  await openTab(page, "Timeline");

  await expect(page.getByRole("heading", { name: "Timeline" })).toBeVisible();
  await expect(getVisibleText(page, "No incidents yet")).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Log incident" }),
  ).toBeVisible();
});

test("acceptance 2: a saved incident is first in Timeline with its time and color", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "School", { occurredAt: "2025-06-09T12:00:00Z" });
  await pushRecord(account, "contact", { name: "Daniel Reyes" });
  const page = await openDevice(account);
  await page.clock.setSystemTime(FIXED_TIME);
  await startIncident(page);
  await page.getByRole("checkbox", { name: "Daniel Reyes" }).click();

  await saveIncident(page);
  await pressButton(page, "Back");

  const firstCard = getIncidentCards(page).first();
  await expect(firstCard).toContainText(/5:40PMLate handover.*3 Moderate/);
  await expect(firstCard.getByTestId("severity-pill")).toHaveCSS(
    "background-color",
    "rgb(150, 89, 10)",
  );
});

test("acceptance 3: a time one hour ahead is rejected and nothing is saved", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  await page.clock.setSystemTime(FIXED_TIME);
  await startIncident(page);
  await pickDateTime(page, "Time", "18:40");

  await pressButton(page, "Save");

  await expect(getVisibleText(page, "That's in the future")).toBeInViewport();
  await pressButton(page, "Close");
  await pressButton(page, "Discard");
  await expect(getVisibleText(page, "No incidents yet")).toBeVisible();
});

test("acceptance 4: a photo attached offline is pending, then done with its SHA-256", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  await startIncident(page);
  const photo = await createPhoto(page);
  await page.context().setOffline(true);
  await attachFiles(page, [photo]);
  await saveIncident(page);
  await expect(getVisibleText(page, "Pending")).toBeVisible();

  await page.context().setOffline(false);

  await expect(getVisibleText(page, "Done")).toBeVisible();
  await pressButton(page, "Open photo.jpg");
  await expect(getVisibleText(page, computeSha256(photo.buffer))).toBeVisible();
});

test("acceptance 5: an edit shows one revision and the original text", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "Late handover", { notes: "Arrived at 5:30" });
  const page = await openDevice(account);
  await openNewestIncident(page);

  await editNotes(page, "Arrived at 5:40");

  await expect(getVisibleText(page, "1 revision")).toBeVisible();
  await pressButton(page, "View original");
  await expect(getVisibleText(page, "Arrived at 5:30").first()).toBeVisible();
});

test("two offline edits are still two revisions after they sync", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "Late handover", { notes: "First" });
  const page = await openDevice(account);
  await openNewestIncident(page);
  await page.context().setOffline(true);
  await editNotes(page, "Second");
  await editNotes(page, "Third");

  await page.context().setOffline(false);

  await expect(getVisibleText(page, /^Received /)).toHaveCount(3);
  expect(await listServerRevisions(account)).toMatchObject([
    { notes: "First" },
    { notes: "Second" },
  ]);
});

test("a second device downloads a removed file from the earlier version, byte-identical", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  await startIncident(page);
  const photo = await createPhoto(page, 'Café "été".JPG');
  await page.context().setOffline(true);
  await attachFiles(page, [photo]);
  await saveIncident(page);
  await pressButton(page, "Edit incident");
  await pressButton(page, `Remove ${photo.name}`);
  await pressButton(page, "Remove file");
  await saveIncident(page);
  await pressButton(page, "View original");
  await page.context().setOffline(false);
  await getVisibleText(page, "Done").waitFor();

  const secondPage = await openDevice(account);
  await openNewestIncident(secondPage);
  await pressButton(secondPage, "View original");
  await pressButton(secondPage, `Open ${photo.name}`);
  await pressButton(secondPage, "Share");
  const download = secondPage.waitForEvent("download");
  await pressButton(secondPage, "Share original");

  expect(await readFile(await (await download).path())).toEqual(photo.buffer);
});

test("an unsaved form is restored after a restart", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  await startIncident(page);
  await enterText(page, "Notes", "Due at 5:00");
  await attachFiles(page, [await createPhoto(page)]);
  await page.getByTestId("thumbnail").waitFor();
  // The browser adapter holds a lock while it writes the database to disk.
  await expect
    .poll(() => page.evaluate(async () => (await navigator.locks.query()).held))
    .toEqual([]);

  await page.reload();

  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue(
    "Due at 5:00",
  );
  await expect(
    page.getByRole("button", { name: "Open photo.jpg" }),
  ).toBeVisible();
});

test("an edit in another zone keeps an instant in the repeated DST hour", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "Health", { occurredAt: "2025-11-02T06:30:00Z" });
  const page = await openDevice(account, { timezoneId: "America/Los_Angeles" });
  await openNewestIncident(page);

  await editNotes(page, "Fever overnight");

  await expect(
    getVisibleText(
      page,
      /11:30\sPM PDT\s+Local time: Nov 2, 2025, 1:30\sAM EST/,
    ),
  ).toBeVisible();
});

test("a stated month viewed from a zone to the west shows that month only", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "School", {
    occurredAt: "2025-08-01T04:00:00Z",
    occurredAtPrecision: "month",
  });
  const page = await openDevice(account, { timezoneId: "Pacific/Honolulu" });

  await openTab(page, "Timeline");

  await expect(
    page.getByRole("heading", { name: "August 2025" }),
  ).toBeVisible();
  await expect(getIncidentCards(page)).toHaveText("Aug2025School3 Moderate");
});

test("scrolling loads incidents beyond the first page", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "School", {
    occurredAt: FIXED_TIME,
    notes: "Oldest entry",
  });
  for (let index = 0; index < 30; index++) await pushIncident(account, "Other");
  const page = await openDevice(account);
  await openTab(page, "Timeline");
  await getIncidentCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getVisibleText(page, "Oldest entry").count()).toBe(1);
  }).toPass();
});
