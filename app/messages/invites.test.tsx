import { act, screen } from "@testing-library/react-native";

import { FakeConversation } from "@/dev/fakes/conversation";
import { AppError } from "@/services/api/errors";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import {
  enterText,
  pressButton,
  pressControl,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";
import type { InviteResponse } from "@/types/api";

const INVITE: InviteResponse = {
  id: "invite",
  email: "daniel@example.com",
  code: "ACDE3467",
  status: "pending",
  expiresAt: "2027-01-15T12:00:00Z",
  pageUrl: "https://kinlog.example/invite",
};
const INVITE_URL = "kinlog://invite/ACDE3467";

let adapters: ReturnType<typeof createFakeAdapters>;

async function openMessagesTab() {
  await renderSignedInApp({ adapters });
  await pressControl("tab", "Messages");
}

async function createInvite() {
  await openMessagesTab();
  await pressButton("Invite a co-parent");
  await enterText("Co-parent's email", INVITE.email);
  await pressButton("Create invite");
}

async function enterInviteCode(code: string) {
  await openMessagesTab();
  await pressButton("Enter an invite code");
  await enterText("Invite code", code);
  await pressButton("Continue");
}

beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.server.setHandler("GET /conversations", () => []);
  adapters.server.setHandler("GET /invites", () => []);
  adapters.server.setHandler("POST /invites", () => INVITE);
  adapters.server.setHandler("POST /invites/preview", () => ({
    inviterName: "Daniel Reyes",
    inviterEmail: "daniel@example.com",
  }));
});

test("the shared text has the page, address, code, expiry and app link", async () => {
  const shareText = jest.spyOn(adapters.system, "shareText");
  await createInvite();

  await pressButton("Share invite");

  for (const part of [
    INVITE.pageUrl,
    INVITE.email,
    `code ${INVITE.code}`,
    "2027",
    INVITE_URL,
  ]) {
    expect(shareText).toHaveBeenCalledWith(expect.stringContaining(part));
  }
});

test("a rejected invite shows the reason at the field", async () => {
  adapters.server.setHandler("POST /invites", () =>
    Promise.reject(new AppError("conversation_limit", "")),
  );

  await createInvite();

  expect(await screen.findByText(/up to 3 open conversations/)).toBeVisible();
});

test("a revoked invite leaves the list", async () => {
  const invites = [INVITE];
  adapters.server.setHandler("GET /invites", () => [...invites]);
  adapters.server.setHandler("DELETE /invites/{id}", () => invites.pop());
  await openMessagesTab();

  await pressButton(/daniel@example.com/);
  await pressButton("Cancel invite");
  await pressButton("Yes, cancel it");

  expect(await screen.findByText("No conversations yet")).toBeVisible();
});

test("the invitee is told that messages are permanent before anything is accepted", async () => {
  const acceptInvite = jest.fn();
  adapters.server.setHandler("POST /invites/accept", acceptInvite);

  await enterInviteCode("acde-3467");

  expect(await screen.findByText("Messages are permanent")).toBeVisible();
  expect(screen.getByText("You both keep a copy")).toBeVisible();
  expect(acceptInvite).not.toHaveBeenCalled();
});

test("accepting opens the thread", async () => {
  await enterInviteCode(INVITE.code);
  const conversation = new FakeConversation(adapters, TEST_SESSION.user.id);
  adapters.server.setHandler("POST /invites/accept", () =>
    conversation.buildResponse(),
  );

  await pressButton("Accept invite");

  expect(await screen.findByRole("heading", { name: "Daniel" })).toBeVisible();
});

test("a rejected code shows the reason at the field", async () => {
  adapters.server.setHandler("POST /invites/preview", () =>
    Promise.reject(new AppError("invite_email_mismatch", "")),
  );

  await enterInviteCode(INVITE.code);

  expect(
    await screen.findByText(/for a different email address/),
  ).toBeVisible();
});

test("an invite link that launches the app fills in its code", async () => {
  adapters.links.openUrl(INVITE_URL);

  await renderSignedInApp({ adapters });

  expect(await screen.findByLabelText("Invite code")).toHaveDisplayValue(
    INVITE.code,
  );
});

test("a second invite link shows its own code", async () => {
  adapters.links.openUrl(INVITE_URL);
  await renderSignedInApp({ adapters });
  await screen.findByLabelText("Invite code");

  await act(async () => adapters.links.openUrl("kinlog://invite/hjkm9999"));

  expect(await screen.findByDisplayValue("HJKM9999")).toBeVisible();
});
