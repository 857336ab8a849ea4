import { enterText, openTab, pressButton } from "./support/controls";
import { test } from "./support/fixtures";
import { captureScreen } from "./support/screenshots";

test("key info screens", async ({ openDevice, account }) => {
  const page = await openDevice(account);
  await openTab(page, "Family");
  await captureScreen(page, "family");
  await pressButton(page, /Key info/);
  await captureScreen(page, "key-info-empty");

  await pressButton(page, "Add key info");
  await enterText(page, "Label", "Allergies");
  await pressButton(page, "Save");
  await pressButton(page, "Close");
  await captureScreen(page, "key-info-discard");

  await pressButton(page, "Keep editing");
  await enterText(page, "Details", "Peanuts");
  await pressButton(page, "Save");
  await captureScreen(page, "key-info-list");
});
