import { File, Paths, UploadType } from "expo-file-system";

import { openNativeFileStore } from "./native";

const mockContentsByUri = new Map<string, Buffer>();
const mockUpload = jest.fn();

jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digest: (algorithm: string, bytes: Buffer) =>
    jest.requireActual("node:crypto").subtle.digest(algorithm, bytes),
}));

jest.mock("expo-file-system", () => {
  class MockEntry {
    uri: string;
    constructor(...segments: (string | MockEntry)[]) {
      this.uri = segments
        .map((segment) => (typeof segment === "string" ? segment : segment.uri))
        .join("/");
    }
  }
  class MockDirectory extends MockEntry {
    listUris = () =>
      [...mockContentsByUri.keys()].filter((uri) =>
        uri.startsWith(`${this.uri}/`),
      );
    get exists() {
      return this.listUris().length > 0;
    }
    create = () => {};
    delete = () =>
      this.listUris().forEach((uri) => mockContentsByUri.delete(uri));
  }
  class MockFile extends MockEntry {
    static downloadFileAsync = jest.fn();
    parentDirectory = new MockDirectory();
    get exists() {
      return mockContentsByUri.has(this.uri);
    }
    write = (text: string) =>
      void mockContentsByUri.set(this.uri, Buffer.from(text));
    bytes = async () => mockContentsByUri.get(this.uri);
    delete = () => mockContentsByUri.delete(this.uri);
    upload = mockUpload;
  }
  return {
    Directory: MockDirectory,
    File: MockFile,
    Paths: {},
    UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
  };
});

function openStoreInContainer(containerName: string, userId = "user") {
  Object.assign(Paths, {
    document: `file:///${containerName}/Documents`,
    cache: `file:///${containerName}/Caches`,
  });
  return openNativeFileStore(userId);
}

beforeEach(() => mockContentsByUri.clear());

test("only cache paths are stored where the OS can evict them", async () => {
  const files = openStoreInContainer("app");

  await files.writeText("originals/a.txt", "a");
  await files.writeText("cache/b.txt", "b");

  expect([...mockContentsByUri.keys()]).toEqual([
    "file:///app/Documents/users/user/originals/a.txt",
    "file:///app/Caches/users/user/cache/b.txt",
  ]);
});

test("a stored path still opens after the app's container moves", async () => {
  await openStoreInContainer("old").writeText("originals/a.txt", "a");
  const [[oldUri, content]] = mockContentsByUri;
  const movedUri = oldUri.replace("old", "new");
  mockContentsByUri.delete(oldUri);
  mockContentsByUri.set(movedUri, content);

  expect(await openStoreInContainer("new").findUri("originals/a.txt")).toBe(
    movedUri,
  );
});

test("the hash is the hexadecimal SHA-256 of the content", async () => {
  const files = openStoreInContainer("app");
  await files.writeText("a.txt", "abc");

  expect(await files.computeSha256("a.txt")).toBe(
    "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad",
  );
});

test("deleting one user's files keeps another user's", async () => {
  const files = openStoreInContainer("app");
  await files.writeText("a.txt", "a");
  await files.writeText("cache/b.txt", "b");
  await openStoreInContainer("app", "other").writeText("c.txt", "c");

  await files.deleteAllFiles();

  expect([...mockContentsByUri.keys()]).toEqual([
    "file:///app/Documents/users/other/c.txt",
  ]);
});

test("an upload sends the raw file and reports a fraction", async () => {
  const onProgress = jest.fn();
  await openStoreInContainer("app").uploadFile("a.txt", {
    url: "https://kinlog.example/files/1",
    method: "PUT",
    headers: {},
    onProgress,
  });
  const options = mockUpload.mock.lastCall[1];

  options.onProgress({ bytesSent: 1, totalBytes: 4 });

  expect(options).toMatchObject({
    httpMethod: "PUT",
    uploadType: UploadType.BINARY_CONTENT,
  });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("a download of unknown size reports no negative progress", async () => {
  const onProgress = jest.fn();
  await openStoreInContainer("app").downloadFile("cache/a", {
    url: "https://kinlog.example/files/1",
    headers: {},
    onProgress,
  });

  jest
    .mocked(File.downloadFileAsync)
    .mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 10, totalBytes: -1 });

  expect(onProgress).toHaveBeenCalledWith(0);
});
