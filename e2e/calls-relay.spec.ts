import type { Page } from "@playwright/test";

import { connectCall, getCallTimer, openCallDevices } from "./support/calls";
import { getVisibleText, pressButton } from "./support/controls";
import { openThread, startConversation } from "./support/conversations";
import { expect } from "./support/fixtures";
import { test } from "./support/relayServer";

// One worker runs this file, so the servers start once.
test.describe.configure({ mode: "default" });

async function listStatistics(page: Page, type: RTCStatsType) {
  await page.waitForFunction(() => window.peerConnections.length > 0);
  return page.evaluate(async (type) => {
    const report = await window.peerConnections[0].getStats();
    return [...report.values()].filter((entry) => entry.type === type);
  }, type);
}

function expectReceivedMedia(page: Page, kind: "audio" | "video") {
  return expect
    .poll(async () => {
      const entries = await listStatistics(page, "inbound-rtp");
      const entry = entries.find((candidate) => candidate.kind === kind);
      return (
        (kind === "audio" ? entry?.bytesReceived : entry?.framesDecoded) ?? 0
      );
    })
    .toBeGreaterThan(0);
}

test("both parties of a voice call receive audio", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);

  await connectCall(caller, callee, "voice");

  await expectReceivedMedia(caller, "audio");
  await expectReceivedMedia(callee, "audio");
});

test("both parties of a video call receive audio and decode frames", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);

  await connectCall(caller, callee, "video");

  for (const page of [caller, callee]) {
    await expectReceivedMedia(page, "audio");
    await expectReceivedMedia(page, "video");
  }
});

test("each party knows only relay candidates of the other", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);

  await connectCall(caller, callee, "voice");

  for (const page of [caller, callee]) {
    await expect
      .poll(
        async () =>
          new Set(
            (await listStatistics(page, "remote-candidate")).map(
              ({ candidateType }) => candidateType,
            ),
          ),
      )
      .toEqual(new Set(["relay"]));
  }
});

test("a video call answered with voice only shows the caller's video", async ({
  openDevice,
  account,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);
  await pressButton(caller, "Start video call");

  await pressButton(callee, "Answer with voice only");

  await expectReceivedMedia(callee, "video");
  await expect(getVisibleText(caller, "Their camera is off")).toBeVisible();
});

test("a call reconnects after coturn restarts", async ({
  openDevice,
  account,
  relayServer,
}) => {
  const { caller, callee } = await openCallDevices(openDevice, account);
  await connectCall(caller, callee, "voice");
  await relayServer.stopCoturn();
  await expect(getVisibleText(caller, "Reconnecting…")).toBeVisible();

  relayServer.startCoturn();

  await expect(getCallTimer(caller)).toBeVisible({ timeout: 30_000 });
  await expect(getCallTimer(callee)).toBeVisible();
});

test("a client that sends only invite, signal and end completes a call", async ({
  openDevice,
  account,
  apiUrl,
}) => {
  const { coparent, conversationId } = await startConversation(account);
  const callee = await openDevice(coparent, { permissions: ["microphone"] });
  const caller = await openDevice(null, { permissions: ["microphone"] });
  await openThread(callee, "Maya Reyes");

  const client = await caller.evaluateHandle(
    async ({ url, token, conversationId }) => {
      const callId = crypto.randomUUID();
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const connection = new RTCPeerConnection();
      window.peerConnections = [connection];
      const socket = new WebSocket(url);
      const sendFrame = (frame: object) =>
        socket.send(JSON.stringify({ callId, ...frame }));
      connection.addTrack(stream.getTracks()[0], stream);
      connection.onicecandidate = ({ candidate }) =>
        candidate && sendFrame({ type: "call.signal", candidate });
      socket.onopen = () => sendFrame({ type: "auth", token });
      socket.onmessage = async ({ data }) => {
        const frame = JSON.parse(data);
        if (frame.type === "auth.ok")
          sendFrame({ type: "call.invite", conversationId, mode: "voice" });
        if (frame.description)
          await connection.setRemoteDescription(frame.description);
        if (frame.candidate) await connection.addIceCandidate(frame.candidate);
        if (frame.type === "call.accept") {
          connection.setConfiguration(frame.iceConfiguration);
          await connection.setLocalDescription();
          sendFrame({
            type: "call.signal",
            description: connection.localDescription,
          });
        }
      };
      return { sendFrame };
    },
    {
      url: `${apiUrl.replace("http", "ws")}/ws`,
      token: account.token,
      conversationId,
    },
  );
  await pressButton(callee, "Accept");
  await expectReceivedMedia(caller, "audio");
  await client.evaluate(({ sendFrame }) => sendFrame({ type: "call.end" }));

  await expect(getVisibleText(callee, /Voice call, \d+ sec/)).toBeVisible();
});
