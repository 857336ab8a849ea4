import type { Page } from "@playwright/test";

import { pushRecord } from "./support/account";
import { getVisibleText, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { startApiServer } from "./support/processes";
import { MICROPHONE_GRANTED, recordAudio } from "./support/voice";

const RECOGNITION_TIMEOUT_MS = 120_000;

const testWithFailingRecognizer = test.extend({
  // A separate server, so that tests in parallel keep the real recognizer.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
  apiUrl: async ({}, provide) => {
    const { apiUrl, stopServer } = await startApiServer({
      DEV_SPEECH_RECOGNIZER: "failing",
    });
    await provide(apiUrl);
    await stopServer();
  },
});

function getAudioAttachment(page: Page) {
  return page.getByRole("button", { name: /^Open Voice log / });
}

function getNotesField(page: Page) {
  return page.getByRole("textbox", { name: "Notes" });
}

test("acceptance 6: a 20-second note about a missed visit opens a prefilled AI draft", async ({
  account,
  openDevice,
}) => {
  test.slow();
  await pushRecord(account, "contact", {
    name: "Daniel Reyes",
    relation: "coparent",
  });
  await pushRecord(account, "child", { name: "Olivia" });
  const page = await openDevice(account, MICROPHONE_GRANTED);

  await recordAudio(page, 20);
  await pressButton(page, "Stop recording");

  await expect(getVisibleText(page, "AI draft")).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await expect(page.getByRole("radio", { name: "Missed visit" })).toBeChecked();
  await expect(getNotesField(page)).toHaveValue(
    /Daniel was supposed to pick up Olivia.*did not show up/,
  );
  await expect(
    page.getByRole("checkbox", { name: "Daniel Reyes" }),
  ).toBeChecked();
  await expect(page.getByRole("checkbox", { name: "Olivia" })).toBeChecked();
  await expect(
    page.getByRole("button", { name: /^Time: 4:00\sPM/ }),
  ).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Location" })).toHaveValue(
    "the library",
  );
});

testWithFailingRecognizer(
  "acceptance 7: a failing recognizer opens a blank editor with the audio and the error",
  async ({ account, openDevice }) => {
    const page = await openDevice(account, MICROPHONE_GRANTED);

    await recordAudio(page, 1);
    await pressButton(page, "Stop recording");

    await expect(
      getVisibleText(page, "We couldn't make a draft from your recording."),
    ).toBeVisible();
    await expect(getAudioAttachment(page)).toBeVisible();
    await expect(getNotesField(page)).toHaveValue("");
    await expect(getVisibleText(page, "AI draft")).toBeHidden();
  },
);

test("acceptance 12: a denied microphone shows an explanation and disables recording", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, { permissions: [] });

  await pressButton(page, "Voice log");

  await expect(
    getVisibleText(page, "Kinlog needs the microphone"),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Open Settings" }),
  ).toBeVisible();
  await expect(
    page.getByRole("button", { name: "Start recording" }),
  ).toBeDisabled();
});

test("an offline recording opens the editor with the audio, under the offline banner", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, MICROPHONE_GRANTED);
  await recordAudio(page, 1);
  await page.context().setOffline(true);
  await getVisibleText(page, "You're offline").waitFor();

  await pressButton(page, "Stop recording");

  await expect(getAudioAttachment(page)).toBeVisible();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
});

test("a recording survives a restart during its upload", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account, MICROPHONE_GRANTED);
  await page.route("**/voice", () => {}, { times: 1 });
  await recordAudio(page, 3);
  const uploadRequest = page.waitForRequest("**/voice");
  await pressButton(page, "Stop recording");
  await uploadRequest;

  await page.reload();
  await pressButton(page, "Finish now");
  await pressButton(page, "Make draft");

  await expect(getNotesField(page)).toHaveValue(/Yesterday/, {
    timeout: RECOGNITION_TIMEOUT_MS,
  });
});
