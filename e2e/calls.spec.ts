import { connectCall, openCallDevices } from "./support/calls";
import { getVisibleText, pressButton } from "./support/controls";
import { sendMessagesThroughApi } from "./support/conversations";
import { expect, test } from "./support/fixtures";
import { readSharedPdfText } from "./support/pdf";

test("acceptance 9: the transcript lists 5 messages and 1 call in time order", async ({
  openDevice,
  account,
}) => {
  const { caller, callee, coparent, conversationId } = await openCallDevices(
    openDevice,
    account,
  );
  await sendMessagesThroughApi(caller, account, conversationId, [
    "Text A",
    "Text B",
    "Text C",
  ]);
  await connectCall(caller, callee, "voice");
  await pressButton(caller, "Hang up");
  await getVisibleText(caller, /Voice call, \d+ sec/).waitFor();
  await sendMessagesThroughApi(callee, coparent, conversationId, [
    "Text D",
    "Text E",
  ]);

  await pressButton(caller, "Download transcript");
  await pressButton(caller, "Preview transcript");

  const text = await readSharedPdfText(caller);
  expect(text).toContain("entries 1 to 6 of 6");
  expect(text.match(/Text [A-E]|Voice call, answered/g)).toEqual([
    "Text A",
    "Text B",
    "Text C",
    "Voice call, answered",
    "Text D",
    "Text E",
  ]);
});

test("a call is logged once in both threads", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);
  await connectCall(caller, callee, "voice");

  await pressButton(callee, "Hang up");

  await expect(getVisibleText(caller, /Voice call, \d+ sec/)).toHaveCount(1);
  await expect(getVisibleText(callee, /Voice call, \d+ sec/)).toHaveCount(1);
});

test("hanging up stops the camera and microphone of both parties", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);
  await connectCall(caller, callee, "video");

  await pressButton(caller, "Hang up");

  for (const page of [caller, callee]) {
    await expect
      .poll(() =>
        page.evaluate(() =>
          window.capturedTracks.map(({ readyState }) => readyState),
        ),
      )
      .toEqual(["ended", "ended"]);
  }
});

test("the caller sees that the call was declined", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);
  await pressButton(caller, "Start voice call");

  await pressButton(callee, "Decline");

  await expect(getVisibleText(caller, "Call declined")).toBeVisible();
});

test("the ringing stops when the caller's app terminates", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);
  await pressButton(caller, "Start voice call");
  await expect(getVisibleText(callee, "Incoming call")).toBeVisible();

  await caller.close();

  await expect(
    getVisibleText(callee, /Voice call, could not connect/),
  ).toHaveCount(1);
  await expect(getVisibleText(callee, "Incoming call")).toBeHidden();
});

test("a call ends when the caller's app restarts", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);
  await connectCall(caller, callee, "voice");

  await caller.reload();

  await pressButton(callee, "Close call");
  await expect(getVisibleText(callee, /connection lost/)).toHaveCount(1);
});

test("a denied microphone is explained", async ({ openDevice, account }) => {
  const { caller } = await openCallDevices(openDevice, account, []);

  await pressButton(caller, "Start voice call");

  await expect(
    getVisibleText(caller, "Calls need the microphone"),
  ).toBeVisible();
});

test("turning calls off disables the other parent's call buttons", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);

  await pressButton(callee, "More options");
  await pressButton(callee, "Turn off calls");
  await pressButton(callee, "Turn off");

  await expect(
    caller.getByRole("button", { name: "Start voice call" }),
  ).toBeDisabled();
});
