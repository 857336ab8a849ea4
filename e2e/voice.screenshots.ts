import { getVisibleText, pressButton } from "./support/controls";
import { test } from "./support/fixtures";
import { captureScreen } from "./support/screenshots";
import { MICROPHONE_GRANTED, recordAudio } from "./support/voice";

test("voice log screens", async ({ openDevice, account }) => {
  const page = await openDevice(account, MICROPHONE_GRANTED);
  await recordAudio(page, 10);
  await captureScreen(page, "voice-recording");

  await pressButton(page, "Back");
  await getVisibleText(page, "1 unfinished voice log").waitFor();
  await captureScreen(page, "voice-home-notice");

  await pressButton(page, "Finish now");
  await captureScreen(page, "voice-pending");

  await page.route("**/voice/*", () => {}, { times: 1 });
  await pressButton(page, "Make draft");
  await getVisibleText(page, "Structuring…").waitFor();
  await captureScreen(page, "voice-structuring");

  await pressButton(page, "Back");
  await pressButton(page, "Finish now");
  await pressButton(page, "Make draft");
  await getVisibleText(page, "AI draft").waitFor();
  await captureScreen(page, "voice-draft");
});

test("voice log without the microphone", async ({ openDevice, account }) => {
  const page = await openDevice(account, { permissions: [] });
  await pressButton(page, "Voice log");
  await captureScreen(page, "voice-denied");
});
