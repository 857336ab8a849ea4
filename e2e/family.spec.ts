import { tz } from "@date-fns/tz";
import type { Page } from "@playwright/test";
import { startOfISOWeek, subMinutes } from "date-fns";

import { pushIncident, pushRecord } from "./support/account";
import {
  enterText,
  getVisibleText,
  openTab,
  pickDateTime,
  pressButton,
} from "./support/controls";
import { openFamilyList, pickImage } from "./support/family";
import { expect, test as base } from "./support/fixtures";

type RecordFlow = {
  openList: (page: Page) => Promise<void>;
  fillForm: (page: Page) => Promise<void>;
};

const test = base.extend<{
  /** Saves a record on an offline device, reconnects it, and returns a second device that shows the list. */
  createOfflineAndSync: (flow: RecordFlow) => Promise<Page>;
}>({
  createOfflineAndSync: ({ openDevice, account }, provide) =>
    provide(async ({ openList, fillForm }) => {
      const firstDevice = await openDevice(account);
      await openList(firstDevice);
      await firstDevice.context().setOffline(true);
      await fillForm(firstDevice);
      await saveForm(firstDevice);
      await firstDevice.context().setOffline(false);
      await returnToHome(firstDevice);
      await getVisibleText(
        firstDevice,
        "Saved records are backed up",
      ).waitFor();

      const secondDevice = await openDevice(account);
      await openList(secondDevice);
      return secondDevice;
    }),
});

async function saveForm(page: Page) {
  await pressButton(page, "Save");
  await page.getByRole("button", { name: "Back", exact: true }).waitFor();
}

async function returnToHome(page: Page) {
  while (!(await page.getByRole("tablist").isVisible()))
    await pressButton(page, "Back");
  await openTab(page, "Home");
}

async function openCategories(page: Page) {
  await pressButton(page, "Settings");
  await pressButton(page, "Categories");
}

test("acceptance 11: this week's bar shows 4, and opens Timeline on those 4", async ({
  openDevice,
  account,
}) => {
  const weekStart = startOfISOWeek(new Date(), { in: tz("America/New_York") });
  await pushIncident(account, "Health", {
    occurredAt: subMinutes(weekStart, 1).toISOString(),
    notes: "Entry of last week",
  });
  for (const occurredAt of [weekStart, new Date(), new Date(), new Date()])
    await pushIncident(account, "Late handover", {
      occurredAt: occurredAt.toISOString(),
      notes: "Entry of this week",
    });
  const page = await openDevice(account);
  await pressButton(page, "Insights");
  const currentBar = page.getByRole("button", { name: /^This week:/ });
  await expect(currentBar).toHaveText("4");

  await currentBar.click();

  await expect(page.getByRole("heading", { name: "Timeline" })).toBeVisible();
  await expect(getVisibleText(page, /^Entry of/)).toHaveText(
    Array(4).fill("Entry of this week"),
  );
});

test("a child created offline appears on a second device, with the photo", async ({
  createOfflineAndSync,
}) => {
  const secondDevice = await createOfflineAndSync({
    openList: (page) => openFamilyList(page, "Children"),
    async fillForm(page) {
      await pressButton(page, "Add a child");
      await pickImage(page, "Add a photo", "olivia.png");
      await enterText(page, "Name", "Olivia");
      await pickDateTime(page, "Birth date", "2018-03-01");
    },
  });

  const card = secondDevice.getByRole("button", {
    name: /Olivia.*Born Mar 1, 2018/,
  });
  await expect(card.locator("img")).toBeVisible();
});

test("a contact created offline appears on a second device", async ({
  createOfflineAndSync,
}) => {
  const secondDevice = await createOfflineAndSync({
    openList: (page) => openFamilyList(page, "Contacts"),
    async fillForm(page) {
      await pressButton(page, "Add a contact");
      await enterText(page, "Name", "Ms Patel");
      await enterText(page, "Phone", "(555) 010-0199 ext. 4");
    },
  });

  await expect(
    secondDevice.getByRole("button", { name: "Call Ms Patel" }),
  ).toBeVisible();
});

test("a document created offline appears on a second device, with its file", async ({
  createOfflineAndSync,
}) => {
  const secondDevice = await createOfflineAndSync({
    openList: (page) => openFamilyList(page, "Documents"),
    async fillForm(page) {
      await pressButton(page, "Add a document");
      await pickImage(page, "Add a file or photo", "Court order.png");
    },
  });

  await pressButton(secondDevice, /^Court order/);

  await expect(
    secondDevice
      .getByRole("button", { name: "Open Court order.png" })
      .locator("img"),
  ).toBeVisible();
});

test("an event created offline appears on a second device", async ({
  createOfflineAndSync,
}) => {
  const secondDevice = await createOfflineAndSync({
    openList: (page) => openFamilyList(page, "Calendar"),
    async fillForm(page) {
      await page.getByRole("button", { name: "Add event" }).first().click();
      await enterText(page, "Title", "Dentist");
    },
  });

  await expect(getVisibleText(secondDevice, "Dentist")).toBeVisible();
});

test("key info created offline appears on a second device", async ({
  createOfflineAndSync,
}) => {
  const secondDevice = await createOfflineAndSync({
    openList: (page) => openFamilyList(page, "Key info"),
    async fillForm(page) {
      await pressButton(page, "Add key info");
      await enterText(page, "Label", "Allergies");
      await enterText(page, "Details", "Peanuts");
    },
  });

  await expect(getVisibleText(secondDevice, "Peanuts")).toBeVisible();
});

test("a category created offline appears on a second device", async ({
  createOfflineAndSync,
}) => {
  const secondDevice = await createOfflineAndSync({
    openList: openCategories,
    async fillForm(page) {
      await pressButton(page, "Add");
      await enterText(page, "Name", "Expenses");
    },
  });

  await expect(getVisibleText(secondDevice, "Expenses")).toBeVisible();
});

test("a deleted contact's name stays on a past incident on a new device", async ({
  openDevice,
  account,
}) => {
  const contactId = await pushRecord(account, "contact", { name: "Ms Patel" });
  await pushIncident(account, "School", {
    contactIds: [contactId],
    notes: "Late pickup",
  });
  const firstDevice = await openDevice(account);
  await openFamilyList(firstDevice, "Contacts");
  await pressButton(firstDevice, /^Ms Patel/);
  await pressButton(firstDevice, "Delete");
  const pushResponse = firstDevice.waitForResponse("**/sync/push");
  await pressButton(firstDevice, "Delete contact");
  await pushResponse;

  const secondDevice = await openDevice(account);
  await pressButton(secondDevice, /Late pickup/);

  await expect(getVisibleText(secondDevice, "Ms Patel")).toBeVisible();
});

test("an archived category's name stays on a past incident", async ({
  openDevice,
  account,
}) => {
  await pushIncident(account, "School", { notes: "Late pickup" });
  const page = await openDevice(account);
  await openCategories(page);

  await pressButton(page, "School");
  await page.getByRole("switch", { name: "Archived" }).click();
  await saveForm(page);

  await returnToHome(page);
  await expect(
    page.getByRole("button", { name: /School.*Late pickup/ }),
  ).toBeVisible();
});
