import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { acceptInvite, createInvite } from "@/services/api/generated";

import { type Account, signInThroughApi } from "./account";
import { chooseFiles, enterText, openTab, pressButton } from "./controls";

/** Creates a co-parent's account and its conversation with `inviter`. */
export async function startConversation(
  inviter: Account,
  displayName = "Daniel Reyes",
) {
  const coparent = await signInThroughApi(inviter.apiUrl, displayName);
  const { data: invite } = await createInvite({
    client: inviter.client,
    body: { email: coparent.user.email },
  });
  const { data: conversation } = await acceptInvite({
    client: coparent.client,
    body: { code: invite.code },
  });
  return { coparent, conversationId: conversation.id };
}

/** Sends as `sender` and waits for the last acknowledgement. Any online `page` supplies the WebSocket client. */
export function sendMessagesThroughApi(
  page: Page,
  sender: Account,
  conversationId: string,
  bodies: string[],
) {
  const url = `${sender.apiUrl.replace("http", "ws")}/ws`;
  const frames = bodies.map((body) => ({
    type: "message.send",
    conversationId,
    clientMessageId: randomUUID(),
    body,
  }));
  return page.evaluate(
    ({ url, token, frames }) =>
      new Promise<void>((resolve, reject) => {
        const socket = new WebSocket(url);
        socket.onopen = () => {
          for (const frame of [{ type: "auth", token }, ...frames])
            socket.send(JSON.stringify(frame));
        };
        socket.onclose = () =>
          reject(new Error("socket closed before the last acknowledgement"));
        socket.onmessage = ({ data }) => {
          const frame = JSON.parse(data);
          if (frame.type === "error") reject(new Error(frame.detail));
          if (
            frame.message?.clientMessageId === frames.at(-1)?.clientMessageId
          ) {
            resolve();
            socket.close();
          }
        };
      }),
    { url, token: sender.token, frames },
  );
}

export async function openThread(page: Page, peerName = "") {
  await openTab(page, "Messages");
  await page
    .getByTestId("conversation-card")
    .filter({ hasText: peerName })
    .click();
}

export async function sendMessage(page: Page, body: string) {
  await enterText(page, "Message", body);
  await pressButton(page, "Send");
}

export async function attachFile(page: Page, name: string, buffer: Buffer) {
  await chooseFiles(page, "Attach a file", [
    { name, mimeType: "application/octet-stream", buffer },
  ]);
}
