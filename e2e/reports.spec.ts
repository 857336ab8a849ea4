import { subDays } from "date-fns";
import { readFileSync } from "node:fs";

import { listReports } from "@/services/api/generated";

import { pushIncident } from "./support/account";
import {
  enterText,
  getVisibleText,
  openTab,
  pickDateTime,
  pressButton,
} from "./support/controls";
import {
  openThread,
  sendMessagesThroughApi,
  startConversation,
} from "./support/conversations";
import { expect, test } from "./support/fixtures";
import {
  computeSha256,
  saveIncident,
  startIncident,
} from "./support/incidents";
import { pressShareButton, readSharedPdfText } from "./support/pdf";
import { previewCategoryReport } from "./support/reports";
import { checkHashes, extractSharedZip } from "./support/zip";

test("acceptance 10: a report has only the matching incidents, in ascending order, and the notice", async ({
  openDevice,
  account,
}) => {
  for (const [categoryName, ageDays] of [
    ["Health", 2],
    ["School", 5],
    ["Missed visit", 9],
    ["Health", 20],
    ["Health", 40],
  ] as const) {
    await pushIncident(account, categoryName, {
      occurredAt: subDays(new Date(), ageDays).toISOString(),
      notes: `note-${ageDays}`,
    });
  }
  const page = await openDevice(account);

  await previewCategoryReport(page, "Last 30 days", "Health");

  const text = await readSharedPdfText(page);
  expect(text.match(/note-\d+/g)).toEqual(["note-20", "note-2"]);
  expect(text).toContain("Kinlog is not a law firm and gives no legal advice.");
});

test("a report includes an incident that was logged offline", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  await startIncident(page);
  await page.context().setOffline(true);
  await enterText(page, "Notes", "Logged with no signal");
  await saveIncident(page);
  await pressButton(page, "Back");
  await openTab(page, "Home");
  await pressButton(page, "Reports");

  await page.context().setOffline(false);
  await pressButton(page, "Preview report");

  expect(await readSharedPdfText(page)).toContain("Logged with no signal");
});

test("a period that ends before it starts is rejected at the field", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "Health");
  const page = await openDevice(account);
  await pressButton(page, "Reports");

  await pickDateTime(page, "To", "2020-01-01");

  await expect(
    getVisibleText(page, "The end date can't be before the start date."),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Preview report" }),
  ).toBeDisabled();
});

test("a report that was left can be shared after a restart", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "Health", { notes: "Inhaler missing" });
  const page = await openDevice(account);
  await previewCategoryReport(page, "Last 7 days", "Health");
  await page.getByRole("button", { name: "Delete PDF" }).waitFor();

  await page.reload();
  await pressButton(page, "Reports");
  await pressButton(page, "Earlier reports");
  await pressButton(page, /Report made/);

  expect(await readSharedPdfText(page)).toContain("Inhaler missing");
});

test("the verification page shows the hash of the shared file", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "Health");
  const page = await openDevice(account);
  await previewCategoryReport(page, "Last 7 days", "Health");
  const download = await pressShareButton(page, "Share PDF");
  const sha256 = computeSha256(readFileSync(await download.path()));
  const { data: reports } = await listReports({ client: account.client });

  await page.goto(`${account.apiUrl}/verify/${reports[0].verificationCode}`);

  await expect(page.getByText(sha256)).toBeVisible();
});

test("the invited parent can download the transcript", async ({
  openDevice,
  account,
}) => {
  const { coparent, conversationId } = await startConversation(account);
  const page = await openDevice(coparent);
  await sendMessagesThroughApi(page, account, conversationId, [
    "Pickup is at 5",
    "Bring her coat",
  ]);
  await openThread(page, "Maya Reyes");

  await pressButton(page, "Download transcript");
  await pressButton(page, "Preview transcript");

  expect(await readSharedPdfText(page)).toMatch(
    /entries 1 to 2 of 2.*Pickup is at 5.*Bring her coat/,
  );
});

test("the data export is a ZIP whose hashes verify", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "Health");
  const page = await openDevice(account);
  await pressButton(page, "Settings");
  await pressButton(page, /^Export all data/);

  const directory = await extractSharedZip(page);

  expect(checkHashes(directory)).toContain("incidents.csv: OK");
});
