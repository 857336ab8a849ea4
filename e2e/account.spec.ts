import type { Page } from "@playwright/test";

import {
  type Account,
  createUniqueEmail,
  readEmailedCode,
  signInThroughApi,
} from "./support/account";
import { enterText, getVisibleText, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

const SIGN_IN_TITLE = "Sign in or create an account";

function signInAgain({ apiUrl, user }: Account, email = user.email) {
  return signInThroughApi(apiUrl, user.displayName, email);
}

async function openSettingsRow(page: Page, name: RegExp) {
  await pressButton(page, "Settings");
  await pressButton(page, name);
}

async function enterEmailedCode(page: Page, apiUrl: string, email: string) {
  await pressButton(page, "Email me a code");
  await getVisibleText(page, "Check your email").waitFor();
  await enterText(page, "Code", await readEmailedCode(apiUrl, email));
}

test("a device that is revoked from its sign-in notice returns to sign-in", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  const secondPage = await openDevice(await signInAgain(account));
  await secondPage.getByRole("tab", { name: "Home" }).waitFor();

  await pressButton(page, "Review devices");
  await pressButton(page, "Sign out Unknown device");
  await pressButton(page, "Sign out device");

  await expect(getVisibleText(secondPage, SIGN_IN_TITLE)).toBeVisible();
});

test("a restart with app lock on shows only the lock screen", async ({
  openDevice,
  account,
}) => {
  const page = await openDevice(account);
  await pressButton(page, "Settings");
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await page.getByRole("switch", { name: "App lock", checked: true }).waitFor();

  await page.reload();

  await expect(page.getByRole("heading")).toHaveText(["Kinlog is locked"]);
});

test("after an email change the new address opens the account", async ({
  openDevice,
  account,
  apiUrl,
}) => {
  const page = await openDevice(account);
  const newEmail = createUniqueEmail();
  await openSettingsRow(page, /Change email/);

  await enterText(page, "New email", newEmail);
  await enterEmailedCode(page, apiUrl, newEmail);
  await pressButton(page, "Confirm new email");
  await getVisibleText(page, "Your email has been changed.").waitFor();

  expect((await signInAgain(account, newEmail)).user.id).toBe(account.user.id);
});

test("signing in after a deletion request says that it is cancelled", async ({
  openDevice,
  account,
  apiUrl,
}) => {
  const page = await openDevice(account);
  await openSettingsRow(page, /Delete account/);
  await enterEmailedCode(page, apiUrl, account.user.email);
  await pressButton(page, "Delete my account");

  await enterText(page, "Email", account.user.email);
  await enterEmailedCode(page, apiUrl, account.user.email);
  await pressButton(page, "Sign in");

  await expect(getVisibleText(page, "won't be deleted")).toBeVisible();
});

test("sign-out works offline", async ({ openDevice, account }) => {
  const page = await openDevice(account);
  await openSettingsRow(page, /Sign out/);
  await page.context().setOffline(true);

  await pressButton(page, "Sign out of this phone");

  await expect(getVisibleText(page, SIGN_IN_TITLE)).toBeVisible();
});
