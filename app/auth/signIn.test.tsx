import { screen } from "@testing-library/react-native";

import { AppError } from "@/services/api/errors";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import {
  enterText,
  pressButton,
  renderApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

async function submitEmail(email: string, handleCodeRequest = jest.fn()) {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("POST /auth/request-code", handleCodeRequest);
  await renderApp(adapters);
  await enterText("Email", email);
  await pressButton("Email me a code");
  return adapters.server;
}

test("an unreachable server shows an error and keeps the typed email", async () => {
  await submitEmail(
    "name@example.com",
    jest.fn().mockRejectedValue(new AppError("network_error", "offline")),
  );

  expect(await screen.findByText(/couldn't connect/)).toBeVisible();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("name@example.com");
});

test("a malformed email is rejected at the field", async () => {
  await submitEmail("name@");

  expect(await screen.findByText(/Enter an email address/)).toBeVisible();
});

test("the email and a pasted code are sent in normalized form", async () => {
  const server = await submitEmail(" Name@Example.COM ");
  const handleVerification = jest.fn().mockReturnValue(TEST_SESSION);
  server.setHandler("POST /auth/verify", handleVerification);

  await enterText("Code", "1234 5678");
  await pressButton("Sign in");
  await screen.findByRole("tab", { name: "Home" });

  expect(handleVerification.mock.calls[0][0].body).toMatchObject({
    email: "name@example.com",
    code: "12345678",
  });
});

test("an account without a display name is asked for one", async () => {
  const server = await submitEmail("name@example.com");
  server.setHandler("POST /auth/verify", () => ({
    ...TEST_SESSION,
    user: { ...TEST_SESSION.user, displayName: "" },
  }));

  await enterText("Code", "12345678");
  await pressButton("Sign in");

  expect(await screen.findByLabelText("Your name")).toBeVisible();
});
