import { subHours } from "date-fns";

import { pushIncident, pushRecord } from "./support/account";
import {
  enterText,
  getVisibleText,
  openTab,
  pressButton,
} from "./support/controls";
import { test } from "./support/fixtures";
import {
  attachFiles,
  createPhoto,
  getIncidentCards,
  saveIncident,
  startIncident,
} from "./support/incidents";
import { captureScreen } from "./support/screenshots";

test("incident screens", async ({ openDevice, account }) => {
  const getPastInstant = (hours: number) =>
    subHours(new Date(), hours).toISOString();
  await pushRecord(account, "contact", { name: "Daniel Reyes" });
  await pushRecord(account, "contact", {
    name: "Alexandria Montgomery-Featherstonehaugh of Oak Street School",
  });
  await pushRecord(account, "child", { name: "Olivia" });
  await pushIncident(account, "School", {
    severity: 1,
    notes: "Reading folder was left behind again.",
  });
  await pushIncident(account, "Missed visit", {
    severity: 4,
    occurredAt: getPastInstant(70),
    notes: "We waited at the library for two hours.",
  });
  await pushIncident(account, "Safety concern", {
    severity: 5,
    occurredAt: getPastInstant(140),
    occurredAtPrecision: "day",
    notes: "Noah came home with no booster seat in the car.",
  });
  await pushIncident(account, "Communication", {
    severity: 2,
    occurredAt: getPastInstant(3000),
    occurredAtPrecision: "month",
  });
  const page = await openDevice(account, {
    permissions: ["geolocation", "camera", "microphone"],
    geolocation: { latitude: 40.7128, longitude: -74.006 },
  });
  await openTab(page, "Timeline");
  await getIncidentCards(page).first().waitFor();
  await captureScreen(page, "incidents-01-timeline");
  const photo = await createPhoto(page);

  await startIncident(page);
  await enterText(page, "Notes", "Due at 5:00. Daniel arrived at 5:30.");
  await captureScreen(page, "incidents-02-editor");
  await page.getByRole("checkbox", { name: "Daniel Reyes" }).click();
  await page.getByRole("checkbox", { name: "Olivia" }).click();
  await pressButton(page, "Add a person");
  await enterText(page, "Name", "Ms Patel");
  await captureScreen(page, "incidents-03-person");
  await pressButton(page, "Add to contacts");
  await pressButton(page, "Use current location");
  await attachFiles(page, [
    photo,
    {
      name: "chat.txt",
      mimeType: "text/plain",
      buffer: Buffer.from("Running late"),
    },
  ]);
  await pressButton(page, "Add evidence");
  await pressButton(page, "Record a video");
  await pressButton(page, "Start recording");
  await captureScreen(page, "incidents-04-video");
  await pressButton(page, "Stop recording");
  await getVisibleText(page, "3 of 20 files").waitFor();
  await getVisibleText(page, "to cite it here").scrollIntoViewIfNeeded();
  await captureScreen(page, "incidents-05-evidence");
  await saveIncident(page);
  await captureScreen(page, "incidents-06-detail");

  await pressButton(page, "Open chat.txt");
  await captureScreen(page, "incidents-07-viewer-text");
  await pressButton(page, "Previous file");
  await captureScreen(page, "incidents-08-viewer-photo");
  await pressButton(page, "Close");

  await pressButton(page, "Edit incident");
  await enterText(
    page,
    "Notes",
    "Due at 5:00. Daniel arrived at 5:40 and did not call ahead.",
  );
  await pressButton(page, "Precision: Exact time");
  await pressButton(page, "Month only");
  await captureScreen(page, "incidents-09-month");
  await saveIncident(page);
  await getVisibleText(page, /^Logged/).scrollIntoViewIfNeeded();
  await captureScreen(page, "incidents-10-history");
  await pressButton(page, "View original");
  await getVisibleText(page, "What changed").scrollIntoViewIfNeeded();
  await captureScreen(page, "incidents-11-original");
  await pressButton(page, "Back");

  await pressButton(page, "Delete incident");
  await pressButton(page, "Delete");
  await pressButton(page, "Search");
  await enterText(page, "Search incidents", "the");
  await pressButton(page, "Dates");
  await page.getByRole("radio", { name: "Last 30 days" }).click();
  await captureScreen(page, "incidents-12-dates");
  await pressButton(page, "Show incidents");
  await captureScreen(page, "incidents-13-search");
  await pressButton(page, "Recently deleted");
  await captureScreen(page, "incidents-14-deleted");
});

test("incident states", async ({ openDevice, account }) => {
  const page = await openDevice(account);
  await openTab(page, "Timeline");
  await getVisibleText(page, "appears here by day").waitFor();
  await captureScreen(page, "incidents-15-empty");

  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(["Running late"], "chat.txt"));
    document.body.dispatchEvent(
      new DragEvent("drop", { dataTransfer, bubbles: true }),
    );
  });
  await pressButton(page, "Save");
  await captureScreen(page, "incidents-16-shared-invalid");
  await pressButton(page, "Add evidence");
  await captureScreen(page, "incidents-17-sources");
});
