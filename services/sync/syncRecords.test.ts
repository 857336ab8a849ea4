import { InMemoryApi } from "@/dev/fakes/inMemoryApi";
import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { findRecord } from "@/services/database/recordTables";
import { runLocalWrite } from "@/services/workspace";
import type { PushRequest } from "@/types/api";

import { findCursor } from "./cursor";
import { createRecord, deleteRecord, updateRecord } from "./localWrites";
import { syncRecords } from "./syncRecords";
import { listUnsyncedRecords } from "./unsyncedRecords";

async function createDeviceWithKeyInfo() {
  const server = new InMemoryApi();
  const workspace = await createFakeWorkspace(server);
  const id = runLocalWrite(workspace, (context) =>
    createRecord(context, "key_info", { label: "Allergies", value: "Peanuts" }),
  );
  return {
    server,
    workspace,
    id,
    readKeyInfo: () => findRecord(workspace.database, "key_info", id),
  };
}

function recordBatchSizes(server: InMemoryApi) {
  const batchSizes: number[] = [];
  server.setHandler("POST /sync/push", ({ body }) => {
    batchSizes.push((body as PushRequest).mutations.length);
    return server.syncStore.pushMutations(body as PushRequest);
  });
  return batchSizes;
}

test("a local record reaches the server and stops counting as unsynced", async () => {
  const { server, workspace, id } = await createDeviceWithKeyInfo();

  await syncRecords(workspace);

  expect(server.syncStore.findRecord(id)).toMatchObject({ value: "Peanuts" });
  expect(listUnsyncedRecords(workspace.database)).toEqual([]);
});

test("a record with several pending mutations counts as unsynced once", async () => {
  const { workspace, id } = await createDeviceWithKeyInfo();

  runLocalWrite(workspace, (context) =>
    updateRecord(context, "key_info", id, { value: "Eggs" }),
  );

  expect(listUnsyncedRecords(workspace.database)).toEqual([
    { entityType: "key_info", id, errorCode: null },
  ]);
});

test("an edit made during a pull stays on top of the pulled record", async () => {
  const { server, workspace, id, readKeyInfo } =
    await createDeviceWithKeyInfo();
  server.setHandler("GET /sync/pull", () => {
    server.syncStore.putRecord("key_info", id, {
      label: "Remote label",
      value: "Remote value",
    });
    runLocalWrite(workspace, (context) =>
      updateRecord(context, "key_info", id, { value: "Local value" }),
    );
    return server.syncStore.pullChanges(0);
  });

  await syncRecords(workspace);

  expect(readKeyInfo()).toMatchObject({
    label: "Remote label",
    value: "Local value",
  });
});

test("a delete made during a pull is not undone by the pulled record", async () => {
  const { server, workspace, id, readKeyInfo } =
    await createDeviceWithKeyInfo();
  server.setHandler("GET /sync/pull", () => {
    runLocalWrite(workspace, (context) =>
      deleteRecord(context, "key_info", id),
    );
    return server.syncStore.pullChanges(0);
  });

  await syncRecords(workspace);

  expect(readKeyInfo()?.deletedAt).toEqual(expect.any(String));
});

test("a page that cannot be stored changes neither records nor cursor", async () => {
  const { server, workspace } = await createDeviceWithKeyInfo();
  server.syncStore.putRecord("contact", "valid", { name: "Sam" });
  server.syncStore.putRecord("child", "invalid", { name: null });

  await expect(syncRecords(workspace)).rejects.toThrow("NOT NULL");

  expect(findRecord(workspace.database, "contact", "valid")).toBeUndefined();
  expect(findCursor(workspace.database)?.syncVersion).toBe(0);
});

test("an incident from a zone that this device lacks does not block the pull", async () => {
  const server = new InMemoryApi();
  const workspace = await createFakeWorkspace(server);
  server.syncStore.putRecord("incident", "incident", {
    occurredAt: "2026-08-15T12:00:00Z",
    occurredAtPrecision: "month",
    timeZone: "America/Future_City",
    severity: 3,
    categoryId: "category",
  });

  await syncRecords(workspace);

  expect(findRecord(workspace.database, "incident", "incident")).toMatchObject({
    statedDate: "2026-08-01",
  });
});

test("a push holds at most 500 mutations", async () => {
  const { server, workspace } = await createDeviceWithKeyInfo();
  const batchSizes = recordBatchSizes(server);
  runLocalWrite(workspace, (context) => {
    for (let index = 0; index < 500; index++)
      createRecord(context, "contact", { name: "Sam" });
  });

  await syncRecords(workspace);

  expect(batchSizes).toEqual([500, 1]);
});

test("long texts are split across pushes", async () => {
  const { server, workspace, id } = await createDeviceWithKeyInfo();
  const batchSizes = recordBatchSizes(server);
  runLocalWrite(workspace, (context) => {
    for (let index = 0; index < 30; index++)
      updateRecord(context, "key_info", id, { value: "x".repeat(10_000) });
  });

  await syncRecords(workspace);

  expect(batchSizes).toEqual([26, 5]);
});

test("a sync that finds no change makes no screen query again", async () => {
  const { workspace } = await createDeviceWithKeyInfo();
  await syncRecords(workspace);
  const handleChange = jest.fn();
  workspace.databaseChanges.subscribe(handleChange);

  await syncRecords(workspace);

  expect(handleChange).not.toHaveBeenCalled();
});
