import { createUniqueEmail, readEmailedCode } from "./support/account";
import { enterText, getVisibleText, pressButton } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("a new email signs in with its emailed code and a name", async ({
  openDevice,
  apiUrl,
}) => {
  const page = await openDevice(null);
  const email = createUniqueEmail();

  await enterText(page, "Email", email);
  await pressButton(page, "Email me a code");
  await getVisibleText(page, "Check your email").waitFor();
  await enterText(page, "Code", await readEmailedCode(apiUrl, email));
  await pressButton(page, "Sign in");
  await enterText(page, "Your name", "Maya Reyes");
  await pressButton(page, "Continue");

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("the sign-in screen shows the legal notice", async ({ openDevice }) => {
  const page = await openDevice(null);

  await expect(getVisibleText(page, "not a law firm")).toBeVisible();
});
