import { createUniqueEmail, readEmailedCode } from "./support/account";
import { enterText, getVisibleText, pressButton } from "./support/controls";
import { test } from "./support/fixtures";
import { captureScreen } from "./support/screenshots";

test("sign-in screens", async ({ openDevice, apiUrl }) => {
  const page = await openDevice(null);
  const email = createUniqueEmail();
  await enterText(page, "Email", email);
  await captureScreen(page, "sign-in-email");

  await pressButton(page, "Email me a code");
  await enterText(page, "Code", "00000000");
  await pressButton(page, "Sign in");
  await getVisibleText(page, "That code is wrong").waitFor();
  await captureScreen(page, "sign-in-code-error");

  await enterText(page, "Code", await readEmailedCode(apiUrl, email));
  await pressButton(page, "Sign in");
  await getVisibleText(page, "What's your name?").waitFor();
  await captureScreen(page, "sign-in-name");
});
