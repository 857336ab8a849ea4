import { act, screen, waitFor } from "@testing-library/react-native";

import {
  loadLockSetting,
  type LockSetting,
  saveLockSetting,
} from "@/services/account/lockSetting";
import { resumeAppAfter } from "@/test-utils/appLifecycle";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import {
  createIncident,
  createPickedPhoto,
} from "@/test-utils/incidentRecords";
import {
  enterText,
  pressButton,
  pressControl,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";

const MINUTE_MS = 60_000;
const USER_ID = TEST_SESSION.user.id;

let adapters: ReturnType<typeof createFakeAdapters>;
let authenticateUser: jest.SpyInstance;

beforeEach(() => {
  adapters = createFakeAdapters();
  authenticateUser = jest
    .spyOn(adapters.security, "authenticateUser")
    .mockResolvedValue("rejected");
});

async function renderWithSetting(setting: LockSetting) {
  await saveLockSetting(adapters.keychain, USER_ID, setting);
  await renderSignedInApp({ adapters });
  await screen.findAllByText("Timeline", { includeHiddenElements: true });
}

async function renderUnlockedApp() {
  authenticateUser.mockResolvedValueOnce("authenticated");
  await renderWithSetting("enabled");
  await screen.findByRole("tab", { name: "Home" });
}

function expectOnlyLockScreen() {
  expect(screen.getAllByRole("button")).toHaveLength(1);
  expect(screen.getByRole("heading")).toHaveTextContent("Kinlog is locked");
}

test("a cold start is locked", async () => {
  await renderWithSetting("enabled");

  expectOnlyLockScreen();
});

test("cancelling the prompt and reopening the app leaves it locked", async () => {
  await renderWithSetting("enabled");

  await resumeAppAfter(adapters, 1000);

  expectOnlyLockScreen();
});

test("a deep link opens underneath the lock", async () => {
  await renderWithSetting("enabled");

  await act(async () => adapters.links.openUrl("kinlog://invite/ABCD2345"));

  await screen.findByDisplayValue(/ABCD/, { includeHiddenElements: true });
  expectOnlyLockScreen();
});

test("a shared file opens underneath the lock", async () => {
  await renderWithSetting("enabled");

  await act(async () =>
    adapters.media.shareContent({ files: [createPickedPhoto()], text: "Late" }),
  );

  await screen.findByDisplayValue("Late", { includeHiddenElements: true });
  expectOnlyLockScreen();
});

test("a prompt that throws leaves the app locked", async () => {
  authenticateUser.mockRejectedValue(new Error("activity is missing"));

  await renderWithSetting("enabled");

  expect(screen.getByText("Kinlog is locked")).toBeVisible();
});

test("one minute in the background does not lock", async () => {
  await renderUnlockedApp();

  await resumeAppAfter(adapters, MINUTE_MS);

  expect(screen.getByRole("tab", { name: "Home" })).toBeVisible();
});

test.each([
  ["two minutes in the background", 2 * MINUTE_MS],
  ["setting the clock back", -60 * MINUTE_MS],
])("%s locks the app", async (_name, elapsedMs) => {
  await renderUnlockedApp();

  await resumeAppAfter(adapters, elapsedMs);

  expectOnlyLockScreen();
});

test("the lock covers an open sheet", async () => {
  await renderUnlockedApp();
  await pressButton("Settings");
  await pressButton(/Sign out/);
  await screen.findByText("Sign out?");

  await resumeAppAfter(adapters, 2 * MINUTE_MS);

  expectOnlyLockScreen();
});

test("an open form keeps its text through a lock", async () => {
  await renderUnlockedApp();
  await pressButton("Settings");
  await pressButton(/Change email/);
  await enterText("New email", "private@exam");
  await resumeAppAfter(adapters, 2 * MINUTE_MS);

  authenticateUser.mockResolvedValueOnce("authenticated");
  await pressButton("Unlock");

  expect(await screen.findByDisplayValue("private@exam")).toBeVisible();
});

test("the app is covered in the background with the lock off", async () => {
  await renderWithSetting("disabled");

  await act(async () => adapters.security.setForeground(false));

  expect(screen.getByTestId("privacy-cover")).toBeVisible();
});

test.each([
  ["rejected", "enabled"],
  ["authenticated", "disabled"],
])(
  "turning the lock off with a %s prompt leaves it %s",
  async (result, expectedSetting) => {
    await renderUnlockedApp();
    await pressButton("Settings");
    authenticateUser.mockResolvedValueOnce(result);

    await pressControl("switch", "App lock");
    await waitFor(() => expect(authenticateUser).toHaveBeenCalledTimes(2));

    expect(await loadLockSetting(adapters.keychain, USER_ID)).toBe(
      expectedSetting,
    );
  },
);

test("a device without a passcode cannot turn the lock on", async () => {
  authenticateUser.mockResolvedValue("no_credential");
  await renderWithSetting("disabled");
  await pressButton("Settings");

  await pressControl("switch", "App lock");

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "App lock" })).not.toBeChecked();
});

test("the lock is not offered before the first incident", async () => {
  await renderWithSetting("unset");
  await screen.findByRole("button", { name: "Settings" });

  expect(screen.queryByText("Keep Kinlog private")).toBeNull();
});

test.each([
  ["Turn on app lock", "enabled"],
  ["No thanks", "disabled"],
])(
  "answering the offer with %s stores %s and ends it",
  async (label, expectedSetting) => {
    authenticateUser.mockResolvedValue("authenticated");
    await renderSignedInApp({ adapters, seedRecords: createIncident });

    await pressButton(label);

    await waitFor(() =>
      expect(screen.queryByText("Keep Kinlog private")).toBeNull(),
    );
    expect(await loadLockSetting(adapters.keychain, USER_ID)).toBe(
      expectedSetting,
    );
  },
);
