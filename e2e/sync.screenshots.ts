import { openTab, pressButton } from "./support/controls";
import { test } from "./support/fixtures";
import {
  attachFiles,
  createPhoto,
  saveIncident,
  startIncident,
} from "./support/incidents";
import { captureScreen } from "./support/screenshots";

test("backup screens", async ({ openDevice, account }) => {
  const page = await openDevice(account);
  await pressButton(page, "Saved records are backed up");
  await captureScreen(page, "sync-done");
  await pressButton(page, "Back");

  await startIncident(page);
  await page.context().setOffline(true);
  await attachFiles(page, [
    await createPhoto(
      page,
      "Screenshot of the messages about the Friday handover time.jpg",
    ),
  ]);
  await saveIncident(page);
  await pressButton(page, "Back");
  await openTab(page, "Home");
  await captureScreen(page, "sync-indicator");
  await pressButton(page, "2 items waiting to back up");
  await captureScreen(page, "sync-offline");

  await page.route("**/files/*", (route) =>
    route.fulfill({
      status: 413,
      json: { code: "storage_quota_exceeded", detail: "" },
    }),
  );
  await page.context().setOffline(false);
  await page.getByText("File · Not backed up").waitFor();
  await captureScreen(page, "sync-failed");
});
