import { readFileSync } from "node:fs";

import { createInvite } from "@/services/api/generated";

import { signInThroughApi } from "./support/account";
import {
  enterText,
  getVisibleText,
  openTab,
  pressButton,
} from "./support/controls";
import {
  attachFile,
  openThread,
  sendMessage,
  startConversation,
} from "./support/conversations";
import { test } from "./support/fixtures";
import { captureScreen } from "./support/screenshots";

test("invite screens", async ({ openDevice, account, apiUrl }) => {
  const page = await openDevice(account);
  await openTab(page, "Messages");
  await captureScreen(page, "messages-empty");
  await pressButton(page, "Invite a co-parent");
  await enterText(page, "Co-parent's email", "daniel.reyes@example.com");
  await captureScreen(page, "messages-invite");
  await pressButton(page, "Create invite");
  await page.getByTestId("invite-code").waitFor();
  await captureScreen(page, "messages-invite-code");

  const inviter = await signInThroughApi(apiUrl, "Daniel Reyes");
  const { data: invite } = await createInvite({
    client: inviter.client,
    body: { email: account.user.email },
  });
  await page.goto(`/#/invite/${invite.code}`);
  await pressButton(page, "Continue");
  await getVisibleText(page, "Invited by").waitFor();
  await captureScreen(page, "messages-accept");

  await page.goto(invite.pageUrl);
  await captureScreen(page, "messages-invite-page");
});

test("thread screens", async ({ openDevice, account }) => {
  const { coparent } = await startConversation(account);
  await createInvite({
    client: account.client,
    body: { email: "sam@example.com" },
  });
  const page = await openDevice(account);
  const coparentPage = await openDevice(coparent);
  await openThread(page);
  await openThread(coparentPage);
  await captureScreen(page, "messages-thread-empty");
  await sendMessage(page, "We're at the library entrance.");
  await sendMessage(coparentPage, "Stuck at work. Be there in 15.");
  await sendMessage(
    page,
    "OK. Olivia's inhaler is in the front pocket of her bag.",
  );
  await attachFile(
    coparentPage,
    "Swim schedule.pdf",
    Buffer.from("%PDF-1.7\n".padEnd(86_000)),
  );
  await pressButton(coparentPage, "Send");
  await getVisibleText(page, "Swim schedule.pdf").waitFor();
  await sendMessage(page, "Thanks, got it.");
  await captureScreen(page, "messages-thread");

  await pressButton(page, "More options");
  await pressButton(page, "Search messages");
  await enterText(page, "Search messages", "at");
  await captureScreen(page, "messages-search");
  await pressButton(page, /Stuck at work/);
  await pressButton(page, "Back");
  await sendMessage(
    coparentPage,
    "Could we swap my next weekend? My mother is visiting.",
  );
  await captureScreen(page, "messages-list");

  await openThread(page);
  await attachFile(
    page,
    "Damaged.png",
    readFileSync("assets/icon.png").subarray(0, 100),
  );
  await pressButton(page, "Send");
  await getVisibleText(page, /Not sent/).waitFor();
  await captureScreen(page, "messages-not-sent");
  await pressButton(page, /Not sent/);
  await pressButton(page, "Discard message");
  await pressButton(page, "Discard");

  await attachFile(page, "Drawing.png", readFileSync("assets/icon.png"));
  await page.context().setOffline(true);
  await captureScreen(page, "messages-offline");
  await page.context().setOffline(false);
  await sendMessage(page, "Noah made this");
  await getVisibleText(coparentPage, "Noah made this").waitFor();
  await pressButton(page, "More options");
  await pressButton(page, "Close conversation");
  await pressButton(page, "Yes, close it");
  await captureScreen(page, "messages-closed");
});
