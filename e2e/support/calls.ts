import {
  type BrowserContextOptions,
  expect,
  type Page,
} from "@playwright/test";

import type { CallMode } from "@/types/api";

import type { Account } from "./account";
import { pressButton } from "./controls";
import { openThread, startConversation } from "./conversations";

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
    capturedTracks: MediaStreamTrack[];
  }
}

type OpenDevice = (
  account: Account,
  options: BrowserContextOptions,
) => Promise<Page>;

/** Collects the page's peer connections and captured tracks on `window`. */
function observeWebRtc(page: Page) {
  return page.evaluate(() => {
    window.peerConnections = [];
    window.capturedTracks = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.peerConnections.push(this);
      }
    };
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      window.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  });
}

/** Opens one thread on two devices. The caller is `account`. */
export async function openCallDevices(
  openDevice: OpenDevice,
  account: Account,
  permissions = ["microphone", "camera"],
) {
  async function openParticipant(participant: Account, peer: Account) {
    const page = await openDevice(participant, { permissions });
    await openThread(page, peer.user.displayName);
    await expect(
      page.getByRole("button", { name: "Start voice call" }),
    ).toBeEnabled();
    await observeWebRtc(page);
    return page;
  }

  const { coparent, conversationId } = await startConversation(account);
  const [caller, callee] = await Promise.all([
    openParticipant(account, coparent),
    openParticipant(coparent, account),
  ]);
  return { caller, callee, coparent, conversationId };
}

export function getCallTimer(page: Page) {
  return page.getByRole("dialog").getByText(/^\d+:\d\d$/);
}

export async function connectCall(caller: Page, callee: Page, mode: CallMode) {
  await pressButton(caller, `Start ${mode} call`);
  await pressButton(callee, "Accept");
  await expect(getCallTimer(caller)).toBeVisible();
  await expect(getCallTimer(callee)).toBeVisible();
}
