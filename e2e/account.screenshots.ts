import { endSession } from "@/services/api/generated";

import { pushIncident, signInThroughApi } from "./support/account";
import { getVisibleText, pressButton } from "./support/controls";
import { test } from "./support/fixtures";
import { captureScreen } from "./support/screenshots";

test("account screens", async ({ openDevice, account, apiUrl }) => {
  await pushIncident(account, "Late handover");
  const page = await openDevice(account);
  await getVisibleText(page, "Keep Kinlog private").waitFor();
  await captureScreen(page, "account-lock-offer");
  page.once("dialog", (dialog) => dialog.accept());
  await pressButton(page, "Turn on app lock");

  await signInThroughApi(apiUrl, account.user.displayName, account.user.email);
  await getVisibleText(page, "Was this you?").waitFor();
  await captureScreen(page, "account-notice");
  await pressButton(page, "Review devices");
  await captureScreen(page, "account-devices");
  await pressButton(page, "Change email");
  await captureScreen(page, "account-change-email");
  await pressButton(page, "Back");
  await pressButton(page, "Back");

  await pressButton(page, "Settings");
  await captureScreen(page, "account-settings");
  await pressButton(page, /Delete account/);
  await captureScreen(page, "account-delete");

  await page.reload();
  await getVisibleText(page, "Kinlog is locked").waitFor();
  await captureScreen(page, "account-locked");

  await endSession({ client: account.client });
  await getVisibleText(page, "This phone was signed out").waitFor();
  await captureScreen(page, "account-revoked");
});
