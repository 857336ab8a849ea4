import type { Page } from "@playwright/test";

import {
  createInvite,
  listConversations,
  listMessages,
} from "@/services/api/generated";

import {
  type Account,
  createUniqueEmail,
  readEmailedCode,
  signInThroughApi,
} from "./support/account";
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
  sendMessagesThroughApi,
  startConversation,
} from "./support/conversations";
import { expect, test as base } from "./support/fixtures";
import { saveIncident } from "./support/incidents";

type Thread = {
  page: Page;
  coparent: Account;
  conversationId: string;
  receiveMessages: (bodies: string[]) => Promise<void>;
};

const test = base.extend<{ thread: Thread }>({
  thread: async ({ account, openDevice, page: socketPage }, provide) => {
    const { coparent, conversationId } = await startConversation(account);
    const page = await openDevice(account);
    await openThread(page);
    await provide({
      page,
      coparent,
      conversationId,
      receiveMessages: (bodies) =>
        sendMessagesThroughApi(socketPage, coparent, conversationId, bodies),
    });
  },
});

function getBubble(page: Page, body: string) {
  return page
    .getByTestId("message")
    .filter({ has: page.getByText(body, { exact: true }) });
}

function buildBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
}

test("acceptance 8: an invited co-parent accepts, and messages arrive both ways", async ({
  account,
  apiUrl,
  openDevice,
}) => {
  const coparent = await signInThroughApi(apiUrl, "Daniel Reyes");
  const inviterPage = await openDevice(account);
  const inviteePage = await openDevice(coparent);
  await openTab(inviterPage, "Messages");
  await pressButton(inviterPage, "Invite a co-parent");
  await enterText(inviterPage, "Co-parent's email", coparent.user.email);
  await pressButton(inviterPage, "Create invite");

  await openTab(inviteePage, "Messages");
  await pressButton(inviteePage, "Enter an invite code");
  await enterText(
    inviteePage,
    "Invite code",
    await inviterPage.getByTestId("invite-code").innerText(),
  );
  await pressButton(inviteePage, "Continue");
  await pressButton(inviteePage, "Accept invite");
  await pressButton(inviterPage, "Open conversation");
  await sendMessage(inviterPage, "Pickup is at 5");
  await sendMessage(inviteePage, "See you then");

  await expect(getBubble(inviteePage, "Pickup is at 5")).toBeVisible();
  await expect(getBubble(inviterPage, "See you then")).toBeVisible();
});

test("an invite link survives a restart and sign-in", async ({
  account,
  apiUrl,
  openDevice,
}) => {
  const email = createUniqueEmail();
  const { data: invite } = await createInvite({
    client: account.client,
    body: { email },
  });
  const page = await openDevice(null);
  await page.goto(`/#/invite/${invite.code}`);
  await page.waitForURL((url) => url.hash === "");
  await page.reload();

  await enterText(page, "Email", email);
  await pressButton(page, "Email me a code");
  await page.getByRole("textbox", { name: "Code" }).waitFor();
  await enterText(page, "Code", await readEmailedCode(apiUrl, email));
  await pressButton(page, "Sign in");
  await enterText(page, "Your name", "Daniel Reyes");
  await pressButton(page, "Continue");

  await expect(page.getByRole("textbox", { name: "Invite code" })).toHaveValue(
    invite.code,
  );
});

test("messages sent during a disconnect appear after it", async ({
  thread: { page, receiveMessages },
}) => {
  await page.context().setOffline(true);
  await getVisibleText(page, "You're offline").waitFor();
  await receiveMessages(buildBodies(20));

  await page.context().setOffline(false);

  await expect(getBubble(page, "Message 20")).toBeInViewport();
});

test("a read while the sender is offline shows after reconnecting", async ({
  thread: { page, coparent },
  openDevice,
}) => {
  await sendMessage(page, "Pickup is at 5");
  await getVisibleText(page, /· Sent$/).waitFor();
  await page.context().setOffline(true);
  await getVisibleText(page, "You're offline").waitFor();
  const coparentPage = await openDevice(coparent);
  await openThread(coparentPage);
  await expect
    .poll(async () =>
      (
        await listConversations({ client: coparent.client })
      ).data[0].members.some((member) => member.lastReadSequenceNumber === 1),
    )
    .toBe(true);

  await page.context().setOffline(false);

  await expect(getBubble(page, "Pickup is at 5")).toContainText("Read");
});

test("a file reaches the co-parent under its name", async ({
  thread: { page, coparent },
  openDevice,
}) => {
  await attachFile(page, "Swim schedule.png", await page.screenshot());
  await pressButton(page, "Send");

  const coparentPage = await openDevice(coparent);
  await openThread(coparentPage);

  await expect(
    coparentPage
      .getByRole("button", { name: /Maya Reyes: Swim schedule.png/ })
      .getByTestId("thumbnail"),
  ).toBeVisible();
});

test("logging a message as an incident leaves the conversation unchanged", async ({
  thread: { page, coparent, conversationId, receiveMessages },
}) => {
  await receiveMessages(["I am not bringing them back today"]);
  const request = { client: coparent.client, path: { id: conversationId } };
  const { data: expectedPage } = await listMessages(request);

  await getBubble(page, "I am not bringing them back today").click();
  await pressButton(page, "Log as incident");
  await page.getByRole("radio", { name: /Serious/ }).click();
  await saveIncident(page);

  await expect(getVisibleText(page, /Message from Daniel Reyes/)).toBeVisible();
  expect((await listMessages(request)).data).toEqual(expectedPage);
});

test("the co-parent sees that the conversation was closed and reopened", async ({
  thread: { page, coparent },
  openDevice,
}) => {
  const coparentPage = await openDevice(coparent);
  await openThread(coparentPage);

  await pressButton(page, "More options");
  await pressButton(page, "Close conversation");
  await pressButton(page, "Yes, close it");
  await pressButton(page, "Reopen conversation");

  await expect(
    getVisibleText(coparentPage, /Maya Reyes closed the conversation/),
  ).toBeVisible();
  await expect(
    getVisibleText(coparentPage, /Maya Reyes reopened the conversation/),
  ).toBeVisible();
});

test.describe("a thread of 130 messages", () => {
  test.beforeEach(async ({ thread: { page, receiveMessages } }) => {
    await pressButton(page, "Back");
    await receiveMessages(buildBodies(130));
    await pressButton(page, /Message 130/);
  });

  test("opens at the first unread message", async ({ thread: { page } }) => {
    await expect(getBubble(page, "Message 1")).toBeInViewport();
  });

  test("marks only the messages on screen as read", async ({
    thread: { page },
  }) => {
    await expect(getBubble(page, "Message 1")).toBeInViewport();

    await expect(
      page.getByRole("tab", { name: /1[12]\d unread/, includeHidden: true }),
    ).toBeAttached();
  });

  test("loads earlier pages while scrolling up from the latest message", async ({
    thread: { page },
  }) => {
    await pressButton(page, "Go to latest message");
    await getBubble(page, "Message 130").hover();

    await expect(async () => {
      await page.mouse.wheel(0, -1000);
      expect(await getBubble(page, "Message 1").count()).toBe(1);
    }).toPass({ intervals: [100] });
  });

  test("shows a search result in its context", async ({ thread: { page } }) => {
    await pressButton(page, "More options");
    await pressButton(page, "Search messages");
    await enterText(page, "Search messages", "77");
    await pressButton(page, /Message 77/);

    await expect(getBubble(page, "Message 77")).toBeInViewport();
    await expect(getBubble(page, "Message 78")).toBeInViewport();
  });

  test("scrolls to a message that the user sends", async ({
    thread: { page },
  }) => {
    await sendMessage(page, "Noted");

    await expect(getBubble(page, "Noted")).toBeInViewport();
  });
});
