import { screen } from "@testing-library/react-native";

import { AppError } from "@/services/api/errors";
import { loadSession } from "@/services/session/storedSession";
import {
  enterText,
  pressButton,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

const NEW_EMAIL = "private@example.com";

async function openSettingsRow(name: RegExp) {
  const { adapters } = await renderSignedInApp();
  await pressButton("Settings");
  await pressButton(name);
  return adapters;
}

async function requestEmailChange(handleCodeRequest = jest.fn()) {
  const adapters = await openSettingsRow(/Change email/);
  adapters.server.setHandler(
    "POST /account/email/request-code",
    handleCodeRequest,
  );
  await enterText("New email", NEW_EMAIL);
  await pressButton("Email me a code");
  return adapters;
}

async function requestDeletion(handleCodeRequest = jest.fn()) {
  const adapters = await openSettingsRow(/Delete account/);
  adapters.server.setHandler(
    "POST /account/deletion/request-code",
    handleCodeRequest,
  );
  await pressButton("Email me a code");
  return adapters;
}

test("a confirmed email change updates the stored session", async () => {
  const adapters = await requestEmailChange();
  const user = { ...TEST_SESSION.user, email: NEW_EMAIL };
  adapters.server.setHandler("PUT /account/email", () => user);

  await enterText("Code", "12345678");
  await pressButton("Confirm new email");
  await screen.findByText("Your email has been changed.");

  expect(await loadSession(adapters)).toEqual({ ...TEST_SESSION, user });
});

test("a recent session is told when it can change the email", async () => {
  await requestEmailChange(
    jest.fn().mockRejectedValue(new AppError("session_too_new", "rejected")),
  );

  expect(await screen.findByText(/after 7 days signed in/)).toBeVisible();
});

test("the deletion screen says that the other parent keeps the conversation", async () => {
  await openSettingsRow(/Delete account/);

  expect(await screen.findByText(/keeps your conversation/)).toBeVisible();
});

test("a deletion code that cannot be sent shows the error", async () => {
  await requestDeletion(
    jest.fn().mockRejectedValue(new AppError("mail_unavailable", "rejected")),
  );

  expect(await screen.findByText(/couldn't send the email/)).toBeVisible();
});

test("a confirmed deletion signs out and states the erasure date", async () => {
  const { server } = await requestDeletion();
  server.setHandler("POST /account/deletion", () => ({
    erasesAt: "2027-02-07T12:00:00Z",
  }));

  await enterText("Code", "12345678");
  await pressButton("Delete my account");

  expect(await screen.findByText(/will be erased on .*2027/)).toBeOnTheScreen();
  expect(await screen.findByText("Sign in or create an account")).toBeVisible();
});
