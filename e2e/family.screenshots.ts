import { addDays, subDays } from "date-fns";

import { type Account, pushIncident, pushRecord } from "./support/account";
import {
  enterText,
  getVisibleText,
  openTab,
  pressButton,
} from "./support/controls";
import { openFamilyList, pickImage } from "./support/family";
import { test } from "./support/fixtures";
import { captureScreen } from "./support/screenshots";

const CATEGORY_NAMES = [
  "Late handover",
  "Missed visit",
  "Late handover",
  "Communication",
  "School",
  "Late handover",
  "Safety concern",
];
const INCIDENT_AGES_DAYS = [
  0, 1, 3, 6, 9, 15, 20, 22, 27, 30, 43, 47, 49, 52, 57, 62, 65, 78,
];

async function pushSampleFamily(account: Account) {
  const childId = await pushRecord(account, "child", {
    name: "Olivia",
    birthDate: "2018-03-01",
    notes: "Year 4 at Oak Street Primary.",
  });
  await pushRecord(account, "child", { name: "Noah", birthDate: "2021-07-19" });
  const contactId = await pushRecord(account, "contact", {
    name: "Daniel Reyes",
    relation: "coparent",
    phone: "(555) 010-0199",
    email: "daniel@example.com",
  });
  await pushRecord(account, "contact", {
    name: "Alexandra Featherstonehaugh-Montgomery of Oak Street Chambers",
    relation: "lawyer",
    email: "law@example.com",
  });
  await pushRecord(account, "key_info", {
    label: "Allergies",
    value: "Peanuts. The EpiPen is in her school bag.",
    childId,
  });
  const startsAt = addDays(new Date(), 2).toISOString();
  await pushRecord(account, "calendar_event", {
    title: "Handover",
    type: "handover",
    startsAt,
    endsAt: startsAt,
    timeZone: "America/New_York",
    childIds: [childId],
  });
  for (const [index, ageDays] of INCIDENT_AGES_DAYS.entries()) {
    await pushIncident(account, CATEGORY_NAMES[index % CATEGORY_NAMES.length], {
      occurredAt: subDays(new Date(), ageDays).toISOString(),
      occurredAtPrecision: ageDays === 57 ? "month" : "minute",
      severity: 1 + ((index + 2) % 5),
      notes: "Due at 5:00. Daniel arrived at 5:40 and did not call ahead.",
      childIds: [childId],
      contactIds: [contactId],
    });
  }
}

test("new account screens", async ({ openDevice, account }) => {
  const page = await openDevice(account);
  await getVisibleText(page, "Saved records are backed up").waitFor();
  await captureScreen(page, "home-empty");

  await openFamilyList(page, "Documents");
  await captureScreen(page, "documents-empty");
  await pressButton(page, "Add a document");
  await pickImage(page, "Add a file or photo", "Court order.png");
  await captureScreen(page, "document-editor");
  await pressButton(page, "Save");
  await pressButton(page, /^Court order/);
  await captureScreen(page, "document-detail");
});

test("home, insights and settings screens", async ({ openDevice, account }) => {
  await pushSampleFamily(account);
  const page = await openDevice(account);
  await getVisibleText(page, "Recent incidents").waitFor();
  await captureScreen(page, "home");

  await pressButton(page, "Insights");
  await captureScreen(page, "insights");
  await pressButton(page, /^Period/);
  await pressButton(page, "1 year");
  await captureScreen(page, "insights-year");
  await getVisibleText(page, "Sent and received").scrollIntoViewIfNeeded();
  await captureScreen(page, "insights-messages");

  await pressButton(page, "Back");
  await pressButton(page, "Settings");
  await captureScreen(page, "settings");
  await pressButton(page, "Categories");
  await captureScreen(page, "categories");
  await pressButton(page, "Health");
  await enterText(page, "Name", "school");
  await pressButton(page, "Save");
  await captureScreen(page, "category-editor");
});

test("family screens", async ({ openDevice, account }) => {
  await pushSampleFamily(account);
  const page = await openDevice(account);
  await openTab(page, "Family");
  await captureScreen(page, "family");

  for (const [listName, recordName] of [
    ["Children", "Olivia"],
    ["Contacts", "Daniel"],
  ]) {
    const filePrefix = listName.toLowerCase();
    await openFamilyList(page, listName);
    await captureScreen(page, `${filePrefix}-list`);
    await pressButton(page, new RegExp(`^${recordName}`));
    await captureScreen(page, `${filePrefix}-detail`);
    await pressButton(page, "Edit");
    await captureScreen(page, `${filePrefix}-editor`);
    for (const buttonName of ["Close", "Back", "Back"])
      await pressButton(page, buttonName);
  }

  await openFamilyList(page, "Key info");
  await pressButton(page, /^Allergies/);
  await captureScreen(page, "key-info-editor");
});
