import type { Page } from "@playwright/test";

import { acceptInvite, createInvite } from "@/services/api/generated";

import { type Account, signInThroughApi } from "./account";
import { enterText, openTab, pressButton } from "./controls";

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

/** Sends as `sender` and waits for each acknowledgement. Any online `page` supplies the WebSocket client. */
export function sendMessagesThroughApi(
  page: Page,
  sender: Account,
  conversationId: string,
  bodies: string[],
) {
  const url = `${sender.apiUrl.replace("http", "ws")}/ws`;
  return page.evaluate(
    ({ url, token, conversationId, bodies }) =>
      new Promise<void>((resolve, reject) => {
        const socket = new WebSocket(url);
        let clientMessageId: string;
        socket.onopen = () =>
          socket.send(JSON.stringify({ type: "auth", token }));
        socket.onclose = () =>
          bodies.length === 0
            ? resolve()
            : reject(new Error("socket closed early"));
        socket.onmessage = ({ data }) => {
          const frame = JSON.parse(data);
          if (frame.type === "error") return reject(new Error(frame.detail));
          const isAcknowledgement =
            frame.type === "message.new" &&
            frame.message.clientMessageId === clientMessageId;
          if (frame.type !== "auth.ok" && !isAcknowledgement) return;
          if (bodies.length === 0) return socket.close();
          clientMessageId = crypto.randomUUID();
          socket.send(
            JSON.stringify({
              type: "message.send",
              conversationId,
              clientMessageId,
              body: bodies.shift(),
            }),
          );
        };
      }),
    { url, token: sender.token, conversationId, bodies },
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
  await pressButton(page, "Attach a file");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose a file");
  await (
    await fileChooser
  ).setFiles({ name, buffer, mimeType: "application/octet-stream" });
}
