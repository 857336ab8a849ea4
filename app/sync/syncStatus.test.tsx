import { act, screen } from "@testing-library/react-native";

import { AppError } from "@/services/api/errors";
import { saveSession } from "@/services/session/storedSession";
import { createRecord, updateRecord } from "@/services/sync/localWrites";
import { createFakeAdapters } from "@/test-utils/fakeAdapters";
import {
  pressButton,
  renderApp,
  renderSignedInApp,
  TEST_SESSION,
} from "@/test-utils/renderApp";
import type { PushRequest } from "@/types/api";

const KEY_INFO_ID = "key-info";

function createOfflineAdapters() {
  const adapters = createFakeAdapters();
  const pushSpy = jest
    .spyOn(adapters.server.syncStore, "pushMutations")
    .mockImplementation(() => {
      throw new AppError("network_error", "device is offline");
    });
  adapters.system.setOnline(false);
  async function reconnectDevice() {
    pushSpy.mockRestore();
    await act(async () => adapters.system.setOnline(true));
  }
  return { adapters, reconnectDevice };
}

function renderWithEditedKeyInfo(
  adapters: ReturnType<typeof createFakeAdapters>,
) {
  return renderSignedInApp({
    adapters,
    seedRecords(context) {
      createRecord(
        context,
        "key_info",
        { label: "Allergies", value: "Peanuts" },
        KEY_INFO_ID,
      );
      updateRecord(context, "key_info", KEY_INFO_ID, {
        value: "Peanuts and eggs",
      });
    },
  });
}

test("the indicator leads to what is not backed up", async () => {
  await renderWithEditedKeyInfo(createOfflineAdapters().adapters);

  await pressButton("1 item waiting to back up");

  expect(await screen.findByText("Allergies")).toBeVisible();
  expect(screen.getByText("You're offline")).toBeVisible();
});

test("reconnecting backs everything up", async () => {
  const { adapters, reconnectDevice } = createOfflineAdapters();
  await renderWithEditedKeyInfo(adapters);
  await screen.findByText("1 item waiting to back up");

  await reconnectDevice();

  expect(await screen.findByText("Saved records are backed up")).toBeVisible();
});

test("a record created and edited offline reaches the server after a restart", async () => {
  const { adapters, reconnectDevice } = createOfflineAdapters();
  await renderWithEditedKeyInfo(adapters);
  await screen.findByText("1 item waiting to back up");
  await screen.unmountAsync();
  await reconnectDevice();

  await renderApp(adapters);
  await screen.findByText("Saved records are backed up");

  expect(adapters.server.syncStore.findRecord(KEY_INFO_ID)).toMatchObject({
    label: "Allergies",
    value: "Peanuts and eggs",
  });
});

test("another user on the device neither sees nor sends pending records", async () => {
  const { adapters, reconnectDevice } = createOfflineAdapters();
  await renderWithEditedKeyInfo(adapters);
  await screen.unmountAsync();
  await reconnectDevice();
  await saveSession(adapters, {
    token: "other-token",
    user: { ...TEST_SESSION.user, id: "other-user" },
  });

  await renderApp(adapters);
  await screen.findByText("Saved records are backed up");

  expect(adapters.server.syncStore.findRecord(KEY_INFO_ID)).toBeUndefined();
});

test("a rejected record shows the reason and opens for correction", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("POST /sync/push", ({ body }) => ({
    syncEpoch: adapters.server.syncStore.syncEpoch,
    results: (body as PushRequest).mutations.map(() => ({
      status: "rejected",
      errorCode: "invalid_fields",
      errorFields: [],
    })),
  }));
  await renderWithEditedKeyInfo(adapters);
  await pressButton("1 item not backed up");

  await pressButton(/Some details weren't accepted/);

  expect(await screen.findByDisplayValue("Peanuts and eggs")).toBeVisible();
});

test("a server outage is explained on the backup screen", async () => {
  const adapters = createFakeAdapters();
  adapters.server.setHandler("POST /sync/push", () => {
    throw new AppError("service_unavailable", "database is unavailable");
  });
  await renderWithEditedKeyInfo(adapters);

  await pressButton("1 item waiting to back up");

  expect(
    await screen.findByText(/Kinlog isn't available right now/),
  ).toBeVisible();
});

test("a database that fails to open is opened again on request", async () => {
  const adapters = createFakeAdapters();
  jest
    .spyOn(adapters.databases, "openDatabase")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await saveSession(adapters, TEST_SESSION);
  await renderApp(adapters);

  await pressButton("Try again");

  expect(
    await screen.findByText("Saved records are backed up"),
  ).toBeOnTheScreen();
});

test("a failed migration shows an error and leaves the database unchanged", async () => {
  const adapters = createFakeAdapters();
  const database = await adapters.databases.openDatabase(TEST_SESSION.user.id);
  database.run("create table outbox (conflicting_column text)");
  await saveSession(adapters, TEST_SESSION);

  await renderApp(adapters);

  expect(
    await screen.findByText("Your records couldn't be opened"),
  ).toBeVisible();
  expect(
    database.all(
      "select name from sqlite_master where name in ('outbox', 'incident')",
    ),
  ).toEqual([{ name: "outbox" }]);
});
