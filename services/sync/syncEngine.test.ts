import { InMemoryApi } from "@/dev/fakes/inMemoryApi";
import { createFakeWorkspace } from "@/dev/fakes/workspace";
import { AppError, type AppErrorCode } from "@/services/api/errors";
import { findRecord } from "@/services/database/recordTables";
import { importFile } from "@/services/files/importFile";
import { runLocalWrite, type Workspace } from "@/services/workspace";
import {
  createIncident,
  createPickedPhoto,
} from "@/test-utils/incidentRecords";

import { createAttachment } from "./localWrites";
import { SyncEngine } from "./syncEngine";

const MINUTE_MS = 60_000;

async function createDeviceWithPendingFile() {
  const server = new InMemoryApi();
  const workspace = await createFakeWorkspace(server);
  const file = await importFile(workspace, createPickedPhoto());
  runLocalWrite(workspace, (context) =>
    createAttachment(context, file, {
      ownerType: "incident",
      ownerId: createIncident(context),
    }),
  );
  jest.useFakeTimers();
  return {
    server,
    workspace,
    engine: new SyncEngine(workspace),
    readAttachment: () =>
      findRecord(workspace.database, "attachment", file.id)!,
  };
}

function failRequests(
  server: InMemoryApi,
  methodName: "storeFile" | "pullChanges",
  code: AppErrorCode,
) {
  return jest.spyOn(server.syncStore, methodName).mockImplementation(() => {
    throw new AppError(code, "injected failure");
  });
}

function stallUploads({ files }: Workspace) {
  jest
    .spyOn(files, "uploadFile")
    .mockImplementation((_path, { onProgress, signal }) => {
      onProgress?.(0.5);
      return new Promise((_resolve, reject) =>
        signal?.addEventListener("abort", reject),
      );
    });
}

async function startAndAdvance(engine: SyncEngine, durationMs = 0) {
  const stopSyncing = engine.startSyncing();
  await jest.advanceTimersByTimeAsync(durationMs);
  return stopSyncing;
}

afterEach(() => jest.useRealTimers());

test("a pending file uploads and gets the server's upload time", async () => {
  const { engine, readAttachment } = await createDeviceWithPendingFile();

  await startAndAdvance(engine);

  expect(readAttachment()).toMatchObject({
    uploadState: "done",
    uploadedAt: expect.any(String),
  });
});

test("an upload reports its progress", async () => {
  const { workspace, engine, readAttachment } =
    await createDeviceWithPendingFile();
  stallUploads(workspace);

  await startAndAdvance(engine);

  expect(readAttachment().uploadState).toBe("uploading");
  expect(engine.uploads.getProgress()).toEqual({ [readAttachment().id]: 0.5 });
});

test("a slow upload delays no record", async () => {
  const { server, workspace, engine } = await createDeviceWithPendingFile();
  stallUploads(workspace);
  await startAndAdvance(engine);

  const incidentId = runLocalWrite(workspace, createIncident);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.syncStore.findRecord(incidentId)).toBeDefined();
});

test("a failed attempt is not repeated at once", async () => {
  const { server, engine } = await createDeviceWithPendingFile();
  const uploadSpy = failRequests(server, "storeFile", "service_unavailable");

  await startAndAdvance(engine, 400);

  expect(uploadSpy).toHaveBeenCalledTimes(1);
});

test("an upload becomes failed after six attempts", async () => {
  const { server, engine, readAttachment } =
    await createDeviceWithPendingFile();
  const uploadSpy = failRequests(server, "storeFile", "storage_full");

  await startAndAdvance(engine, 5 * MINUTE_MS);

  expect(uploadSpy).toHaveBeenCalledTimes(6);
  expect(readAttachment()).toMatchObject({
    uploadState: "failed",
    uploadErrorCode: "storage_full",
  });
});

test("a manual retry uploads a failed file", async () => {
  const { server, engine, readAttachment } =
    await createDeviceWithPendingFile();
  const uploadSpy = failRequests(server, "storeFile", "storage_quota_exceeded");
  await startAndAdvance(engine);
  uploadSpy.mockRestore();

  engine.retryUpload(readAttachment().id);
  await jest.advanceTimersByTimeAsync(0);

  expect(readAttachment().uploadState).toBe("done");
});

test("a file uploads by itself after the server was unreachable for ten minutes", async () => {
  const { server, engine, readAttachment } =
    await createDeviceWithPendingFile();
  const spies = [
    failRequests(server, "storeFile", "network_error"),
    failRequests(server, "pullChanges", "network_error"),
  ];
  await startAndAdvance(engine, 10 * MINUTE_MS);

  spies.forEach((spy) => spy.mockRestore());
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(readAttachment().uploadState).toBe("done");
});

test("going offline during an upload costs no attempt", async () => {
  const { workspace, engine, readAttachment } =
    await createDeviceWithPendingFile();
  stallUploads(workspace);

  for (let index = 0; index < 10; index++) {
    const stopSyncing = await startAndAdvance(engine, MINUTE_MS);
    stopSyncing();
  }
  await jest.advanceTimersByTimeAsync(0);

  expect(readAttachment().uploadState).toBe("pending");
});

test("an upload that was running when the app was terminated is pending after a restart", async () => {
  const { workspace, engine, readAttachment } =
    await createDeviceWithPendingFile();
  stallUploads(workspace);
  await startAndAdvance(engine);

  new SyncEngine(workspace).uploads.recoverInterruptedUpload();

  expect(readAttachment().uploadState).toBe("pending");
});

test("another device's record arrives within a minute", async () => {
  const { server, workspace, engine } = await createDeviceWithPendingFile();
  await startAndAdvance(engine);

  server.syncStore.putRecord("contact", "remote-contact", { name: "Sam" });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(
    findRecord(workspace.database, "contact", "remote-contact")?.name,
  ).toBe("Sam");
});
