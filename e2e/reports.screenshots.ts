import { pushIncident, pushRecord } from "./support/account";
import { openTab, pressButton } from "./support/controls";
import {
  openThread,
  sendMessagesThroughApi,
  startConversation,
} from "./support/conversations";
import { test } from "./support/fixtures";
import { createPhoto } from "./support/incidents";
import { addGpsPosition, pushPhoto } from "./support/reports";
import { captureScreen } from "./support/screenshots";

test("report screens", async ({ openDevice, account }) => {
  const { conversationId } = await startConversation(account);
  await startConversation(account, "Chris Lee");
  const incidentId = await pushIncident(account, "Late handover", {
    notes: "Due at 5:00. Daniel arrived at 5:40 and did not call ahead.",
    childIds: [await pushRecord(account, "child", { name: "Olivia" })],
  });
  const page = await openDevice(account);
  const { buffer } = await createPhoto(page);
  await pushPhoto(account, incidentId, "Text messages.jpg", buffer);
  await pushPhoto(account, incidentId, "IMG_2041.jpg", addGpsPosition(buffer));
  await sendMessagesThroughApi(page, account, conversationId, ["We're here."]);

  await pressButton(page, "Reports");
  await captureScreen(page, "reports-1-form");
  await pressButton(page, "Earlier reports");
  await page.getByText("No reports yet").waitFor();
  await captureScreen(page, "reports-4-earlier-empty");
  await pressButton(page, "Back");
  await page.context().setOffline(true);
  await captureScreen(page, "reports-1-form-offline");
  await page.context().setOffline(false);
  await page.getByRole("switch", { name: "Include messages" }).click();
  await page.getByRole("checkbox", { name: "Daniel Reyes" }).click();
  await page.getByRole("switch", { name: "Show GPS coordinates" }).click();
  await pressButton(page, "Show coordinates");
  await captureScreen(page, "reports-2-options");

  await page.route("**/files/*", () => {});
  await pressButton(page, "Preview report");
  await page.getByText("Downloading…").waitFor();
  await captureScreen(page, "reports-3-progress");
  await pressButton(page, "Back");
  await page.unrouteAll();
  await pressButton(page, "Earlier reports");
  await captureScreen(page, "reports-4-earlier");
  await pressButton(page, /Report made/);
  await page.getByTitle("PDF preview").waitFor();
  await captureScreen(page, "reports-5-preview");
  await pressButton(page, "Originals");
  await captureScreen(page, "reports-6-originals");

  await page.reload();
  await openThread(page, "Daniel Reyes");
  await pressButton(page, "Download transcript");
  await captureScreen(page, "reports-7-transcript");

  await page.reload();
  await openTab(page, "Home");
  await pressButton(page, "Settings");
  await pressButton(page, /^Export all data/);
  await pressButton(page, "Create ZIP");
  await page.getByRole("button", { name: "Share ZIP" }).waitFor();
  await captureScreen(page, "reports-8-export");
});
