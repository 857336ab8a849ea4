import { TZDate } from "@date-fns/tz";
import type { Page } from "@playwright/test";
import { addDays, format } from "date-fns";

import { pickDateTime, pressButton } from "./controls";

/** Returns the "yyyy-MM-dd" that is `dayOffset` days from today, in the browser's zone. */
export function getRelativeDate(dayOffset: number) {
  return format(
    addDays(TZDate.tz("America/New_York"), dayOffset),
    "yyyy-MM-dd",
  );
}

/** Fills in a 2-2-3 schedule with 17:00 handovers, starting from Home, and leaves it unsaved. */
export async function fillSchedule(
  page: Page,
  firstDate: string,
  lastDate: string,
) {
  await pressButton(page, "Calendar");
  await pressButton(page, /Set up a parenting schedule/);
  await page.getByRole("radio", { name: "2-2-3" }).click();
  await pickDateTime(page, "First handover date", firstDate);
  await pickDateTime(page, "Repeat until", lastDate);
}

/** Opens the outcome form of the latest unanswered event from Home, and leaves it unsaved. */
export async function fillOutcome(page: Page, outcome: "Late" | "Missed") {
  await page
    .getByRole("button", { name: /^Not as planned/ })
    .first()
    .click();
  await page.getByRole("radio", { name: outcome }).click();
  await page.getByRole("radio", { name: "Co-parent" }).click();
  if (outcome === "Late") await pickDateTime(page, "Arrival time", "17:35");
}
