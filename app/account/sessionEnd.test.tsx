import { act, screen, waitFor } from "@testing-library/react-native";

import { applyMigrations } from "@/dev/fakes/workspace";
import { AppError, type AppErrorCode } from "@/services/api/errors";
import { outbox } from "@/services/database/schema/sync";
import { createRecord } from "@/services/sync/localWrites";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import {
  enterText,
  pressButton,
  renderApp,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

const USER_ID = TEST_SESSION.user.id;

let adapters: ReturnType<typeof createFakeAdapters>;

beforeEach(() => {
  adapters = createFakeAdapters();
});

function rejectRoute(route: string, code: AppErrorCode) {
  const handler = jest.fn().mockRejectedValue(new AppError(code, "rejected"));
  adapters.server.setHandler(route, handler);
  return handler;
}

async function renderWithUnsyncedData() {
  await adapters.openFileStore(USER_ID).writeText("files/photo", "bytes");
  await renderSignedInApp({
    adapters,
    seedRecords: (context) =>
      createRecord(context, "key_info", { label: "Allergies", value: "Nuts" }),
  });
}

async function countLocalData() {
  const database = await adapters.databases.openDatabase(USER_ID);
  await applyMigrations(database);
  return {
    mutationCount: database.select().from(outbox).all().length,
    fileCount: adapters.openFileStore(USER_ID).contentsByPath.size,
  };
}

function findSignInScreen() {
  return screen.findByText("Sign in or create an account");
}

async function startSignOut() {
  await pressButton("Settings");
  await pressButton(/Sign out/);
}

async function signInAgain() {
  const verifyCode = jest.fn().mockReturnValue({
    token: "new-token",
    user: TEST_SESSION.user,
  });
  adapters.server.setHandler("POST /auth/request-code", () => {});
  adapters.server.setHandler("POST /auth/verify", verifyCode);
  await enterText("Email", TEST_SESSION.user.email);
  await pressButton("Email me a code");
  await enterText("Code", "12345678");
  await pressButton("Sign in");
  await screen.findByRole("tab", { name: "Home" });
  return verifyCode.mock.calls[0][0].body;
}

async function renderRevokedApp() {
  rejectRoute("POST /sync/push", "unauthenticated");
  await renderWithUnsyncedData();
  await findSignInScreen();
  return rejectRoute("POST /sync/push", "network_error");
}

test("sign-out warns about records that are not backed up", async () => {
  adapters.system.setOnline(false);
  await renderWithUnsyncedData();

  await startSignOut();

  expect(await screen.findByText(/deletes 1 item that only/)).toBeOnTheScreen();
});

test("an offline sign-out removes local records and files", async () => {
  adapters.system.setOnline(false);
  await renderWithUnsyncedData();

  await startSignOut();
  await pressButton("Delete and sign out");
  await findSignInScreen();

  expect(await countLocalData()).toEqual({ mutationCount: 0, fileCount: 0 });
});

test("an offline sign-out reaches the server when the device reconnects", async () => {
  const endSession = jest.fn();
  adapters.system.setOnline(false);
  await renderSignedInApp({ adapters });
  await startSignOut();
  await pressButton("Sign out of this phone");
  await findSignInScreen();

  adapters.server.setHandler("POST /auth/sign-out", endSession);
  await act(async () => adapters.system.setOnline(true));

  await waitFor(() => expect(endSession).toHaveBeenCalledTimes(1));
});

test("a revoked session shows only sign-in and keeps its data", async () => {
  await renderRevokedApp();

  expect(screen.queryByRole("tab", { includeHiddenElements: true })).toBeNull();
  expect(await countLocalData()).toEqual({ mutationCount: 1, fileCount: 1 });
});

test("the sign-in screen explains a revocation", async () => {
  await renderRevokedApp();

  expect(await screen.findByText("This phone was signed out")).toBeVisible();
});

test("a revoked session's records upload when the same user returns", async () => {
  const pushMutations = await renderRevokedApp();

  await signInAgain();

  await waitFor(() => expect(pushMutations).toHaveBeenCalled());
  expect(pushMutations.mock.calls[0][0].body.mutations).toMatchObject([
    { fields: { label: "Allergies" } },
  ]);
});

test("a sign-in after a revocation sends the previous token", async () => {
  await renderRevokedApp();

  const verifyRequest = await signInAgain();

  expect(verifyRequest.previousToken).toBe(TEST_SESSION.token);
});

test("a revoked session's data is removed once the account is erased", async () => {
  await renderRevokedApp();
  await screen.unmountAsync();
  rejectRoute("POST /auth/sign-out", "account_erased");

  await renderApp(adapters);

  await waitFor(async () =>
    expect(await countLocalData()).toEqual({ mutationCount: 0, fileCount: 0 }),
  );
});

test("an account_erased response removes local data", async () => {
  rejectRoute("POST /sync/push", "account_erased");

  await renderWithUnsyncedData();
  await findSignInScreen();

  expect(await countLocalData()).toEqual({ mutationCount: 0, fileCount: 0 });
});

test("a keychain token from an earlier install is discarded", async () => {
  await adapters.keychain.setItem("session", JSON.stringify(TEST_SESSION));

  await renderApp(adapters);
  await findSignInScreen();

  expect(await adapters.keychain.getItem("session")).toBeNull();
});
