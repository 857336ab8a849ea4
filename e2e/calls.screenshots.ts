import { connectCall, getCallTimer, openCallDevices } from "./support/calls";
import { pressButton } from "./support/controls";
import { test } from "./support/fixtures";
import { captureScreen } from "./support/screenshots";

test("call screens", async ({ openDevice, account }) => {
  const { caller, callee } = await openCallDevices(openDevice, account);
  await pressButton(caller, "Start video call");
  await captureScreen(caller, "call-outgoing");
  await captureScreen(callee, "call-incoming");

  await pressButton(callee, "Accept");
  await getCallTimer(caller).waitFor();
  await pressButton(callee, "Mute");
  await captureScreen(caller, "call-video");
  await pressButton(caller, "Hang up");

  await connectCall(caller, callee, "voice");
  await pressButton(caller, "Mute");
  await captureScreen(caller, "call-voice");
  await pressButton(caller, "Minimise call");
  await captureScreen(caller, "call-minimized");
});

test("call notices", async ({ openDevice, account }) => {
  const { caller, callee } = await openCallDevices(openDevice, account, [
    "microphone",
  ]);
  await pressButton(caller, "Start video call");
  await captureScreen(caller, "call-camera-denied");

  await pressButton(caller, "Use voice only");
  await pressButton(callee, "Decline");
  await captureScreen(caller, "call-declined");
});
