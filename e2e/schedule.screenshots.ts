import { pushRecord } from "./support/account";
import { pressButton } from "./support/controls";
import { test } from "./support/fixtures";
import { fillOutcome, fillSchedule, getRelativeDate } from "./support/schedule";
import { captureScreen } from "./support/screenshots";

test("schedule screens", async ({ openDevice, account }) => {
  await pushRecord(account, "child", { name: "Olivia" });
  const page = await openDevice(account);
  await fillSchedule(page, getRelativeDate(-6), getRelativeDate(90));
  await captureScreen(page, "schedule-editor");
  await page.getByText("Your night").scrollIntoViewIfNeeded();
  await captureScreen(page, "schedule-preview");

  await pressButton(page, "Save");
  await captureScreen(page, "schedule-month");
  await page.getByRole("radio", { name: "Agenda" }).click();
  await captureScreen(page, "schedule-agenda");
  await page
    .getByRole("button", { name: /Handover/ })
    .first()
    .click();
  await captureScreen(page, "schedule-event");
  await pressButton(page, "Back");
  await pressButton(page, "Add event");
  await pressButton(page, "Save");
  await captureScreen(page, "schedule-event-editor");

  await pressButton(page, "Close");
  await pressButton(page, "Back");
  await captureScreen(page, "schedule-home");
  await fillOutcome(page, "Late");
  await captureScreen(page, "schedule-outcome");
  await pressButton(page, "Save");
  await pressButton(page, "Not now");
  await page
    .getByRole("button", { name: /^As planned/ })
    .first()
    .click();
  await captureScreen(page, "schedule-undo");
  await pressButton(page, /Insights/);
  await page.getByText("With co-parent").scrollIntoViewIfNeeded();
  await captureScreen(page, "schedule-insights");
});
