import { createHash } from "node:crypto";

import { MAX_FILE_SIZE_BYTES } from "@/constants/limits";
import { createDataUri, type FakeFileStore } from "@/dev/fakes/files";
import { InMemoryApi } from "@/dev/fakes/inMemoryApi";
import { createFakeSystemAdapter } from "@/dev/fakes/system";
import { createFakeWorkspace } from "@/dev/fakes/workspace";

import { importFile } from "./importFile";
import { getStoredFileUri, resolveFileUri } from "./resolveFileUri";
import { shareFile } from "./shareFile";
import { uploadFile } from "./transfers";

const CONTENT = Buffer.from("%PDF-1.7");
const REMOTE_FILE = {
  id: "remote-file",
  fileName: "Court order.pdf",
  mime: "application/pdf",
  sizeBytes: CONTENT.length,
  sha256: createHash("sha256").update(CONTENT).digest("hex"),
};

async function createDevice(remoteContent = CONTENT) {
  const server = new InMemoryApi();
  server.syncStore.storeFile(REMOTE_FILE.id, remoteContent);
  const workspace = await createFakeWorkspace(server);
  return { server, workspace, files: workspace.files as FakeFileStore };
}

test("an imported file uploads after the picker's copy is deleted", async () => {
  const { server, workspace, files } = await createDevice();
  await files.writeText("cache/picker/order.pdf", CONTENT.toString());
  const uri = await getStoredFileUri(workspace, "cache/picker/order.pdf");
  const { id, localPath } = await importFile(workspace, {
    uri,
    fileName: "order.pdf",
  });
  await files.deletePath("cache");

  await uploadFile(workspace, {
    method: "PUT",
    urlPath: `/files/${id}`,
    path: localPath,
  });

  expect(server.syncStore.readFile(id)).toEqual(CONTENT);
});

test("a file over the size limit is rejected and leaves no copy", async () => {
  const { workspace, files } = await createDevice();
  const uri = createDataUri(new Uint8Array(MAX_FILE_SIZE_BYTES + 1));

  await expect(
    importFile(workspace, { uri, fileName: "video.mp4" }),
  ).rejects.toMatchObject({ code: "file_too_large" });

  expect(files.contentsByPath.size).toBe(0);
});

test("a remote file is downloaded once", async () => {
  const { workspace, files } = await createDevice();
  const downloadSpy = jest.spyOn(files, "downloadFile");

  await resolveFileUri(workspace, REMOTE_FILE);
  await resolveFileUri(workspace, REMOTE_FILE);

  expect(downloadSpy).toHaveBeenCalledTimes(1);
});

test("a download with the wrong hash is rejected and not cached", async () => {
  const { workspace, files } = await createDevice(Buffer.from("altered"));

  await expect(resolveFileUri(workspace, REMOTE_FILE)).rejects.toMatchObject({
    code: "hash_mismatch",
  });

  expect(files.contentsByPath.size).toBe(0);
});

test.each([
  ["Unable to download a file: response has status 404", "not_found"],
  [
    "Unable to download a file: response has status: 503",
    "service_unavailable",
  ],
  ["Failed to connect to kinlog.example:443", "network_error"],
])("the download error %j is reported as %s", async (message, code) => {
  const { workspace, files } = await createDevice();
  jest.spyOn(files, "downloadFile").mockRejectedValue(new Error(message));

  await expect(resolveFileUri(workspace, REMOTE_FILE)).rejects.toMatchObject({
    code,
  });
});

test("a captive portal's page does not count as a finished upload", async () => {
  const { workspace, files } = await createDevice();
  await files.writeText("note.txt", "text");
  jest
    .spyOn(files, "uploadFile")
    .mockResolvedValue({ status: 200, body: "<html>" });

  const upload = uploadFile(workspace, {
    method: "PUT",
    urlPath: "/files/1",
    path: "note.txt",
  });

  await expect(upload).rejects.toMatchObject({ code: "service_unavailable" });
});

test("a shared file's path ends with its display name", async () => {
  const { workspace } = await createDevice();
  const system = { ...createFakeSystemAdapter(), shareFile: jest.fn() };

  await shareFile(workspace, system, REMOTE_FILE);

  expect(system.shareFile.mock.calls[0][0].uri).toMatch(/\/Court order\.pdf$/);
});
