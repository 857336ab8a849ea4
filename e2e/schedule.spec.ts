import type { Page } from "@playwright/test";
import { readFileSync } from "node:fs";

import { getVisibleText, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { saveIncident } from "./support/incidents";
import { pressShareButton, readSharedPdfText } from "./support/pdf";
import { fillOutcome, fillSchedule, getRelativeDate } from "./support/schedule";

/** Saves 12 past nights: six handovers, with 7 nights for the co-parent and 5 for the owner. */
async function createPastSchedule(page: Page) {
  await fillSchedule(page, getRelativeDate(-13), getRelativeDate(-2));
  await pressButton(page, "Save");
}

test("Insights and the PDF show the same totals for outcomes recorded offline", async ({
  openDevice,
  account,
}) => {
  const expectedTotals = [
    "Planned: 6",
    "As planned: 1",
    "Late: 1",
    "Missed: 1",
    "Changed by agreement: 0",
    "Not recorded: 3",
    "Average lateness: 35 minutes",
  ];
  const page = await openDevice(account);
  await getVisibleText(page, "Saved records are backed up").waitFor();
  await page.context().setOffline(true);
  await createPastSchedule(page);
  await pressButton(page, "Back");
  for (const outcome of ["Late", "Missed"] as const) {
    await fillOutcome(page, outcome);
    await pressButton(page, "Save");
    await pressButton(page, "Not now");
  }
  await page
    .getByRole("button", { name: /^As planned/ })
    .first()
    .click();

  await pressButton(page, /Insights/);
  for (const name of [...expectedTotals, "With you: 5", "With co-parent: 7"]) {
    await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
  }

  await page.context().setOffline(false);
  await pressButton(page, "Back");
  await pressButton(page, /Reports/);
  await page
    .getByRole("switch", { name: "Include parenting schedule" })
    .click();
  await pressButton(page, "Preview report");
  const pdfText = await readSharedPdfText(page);
  expect(pdfText).toContain(expectedTotals.join(" ").replaceAll(":", ""));
  expect(pdfText).toContain("Author Other parent Not specified 5 7");
});

test("a late outcome offers a prefilled incident", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  await createPastSchedule(page);
  await pressButton(page, "Back");
  await fillOutcome(page, "Late");
  await pressButton(page, "Save");

  await pressButton(page, "Log as incident");
  await page.getByRole("radio", { name: "3 Moderate" }).click();
  await saveIncident(page);

  await expect(
    getVisibleText(page, /The co-parent arrived on .*5:35/),
  ).toBeVisible();
});

test("the exported calendar has one entry per handover", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  await createPastSchedule(page);

  const download = await pressShareButton(
    page,
    "Export calendar Titles and times only, as an .ics file",
  );

  expect(
    readFileSync(await download.path(), "utf8").match(/BEGIN:VEVENT/g),
  ).toHaveLength(6);
});
