import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";

import { encodeHex } from "@/domain/hex";
import { createTaskQueue } from "@/services/taskQueue";

import type { FileStore } from "./types";

/** `totalBytes` is -1 for a response without Content-Length. */
function getFraction(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}

// Hashing holds a whole file in memory, and a gallery downloads up to 20 files at once.
const enqueueHashing = createTaskQueue();

async function hashFile(file: File): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, await file.bytes());
  return encodeHex(new Uint8Array(hash));
}

export function openNativeFileStore(userId: string): FileStore {
  const permanentDirectory = new Directory(Paths.document, "users", userId);
  const cacheDirectory = new Directory(Paths.cache, "users", userId);

  function getRootDirectory(path: string): Directory {
    return path.startsWith("cache/") ? cacheDirectory : permanentDirectory;
  }

  function getFile(path: string): File {
    return new File(getRootDirectory(path), path);
  }

  function prepareFile(path: string): File {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
  }

  return {
    copyFromUri: async (sourceUri, path) =>
      new File(sourceUri).copy(prepareFile(path), { overwrite: true }),
    writeText: async (path, text) => prepareFile(path).write(text),
    async findUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    getSizeBytes: async (path) => getFile(path).size,
    async readHeader(path, byteCount) {
      const handle = getFile(path).open();
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    computeSha256: (path) => enqueueHashing(() => hashFile(getFile(path))),
    moveFile: async (sourcePath, destinationPath) =>
      getFile(sourcePath).move(prepareFile(destinationPath), {
        overwrite: true,
      }),
    async deletePath(path) {
      const file = getFile(path);
      const entry = file.exists
        ? file
        : new Directory(getRootDirectory(path), path);
      if (entry.exists) entry.delete();
    },
    async deleteAllFiles() {
      for (const directory of [permanentDirectory, cacheDirectory]) {
        if (directory.exists) directory.delete();
      }
    },
    uploadFile: async (
      path,
      { url, method, headers, multipart, onProgress, signal },
    ) =>
      getFile(path).upload(url, {
        httpMethod: method,
        headers,
        signal,
        // A background session waits for connectivity indefinitely instead of failing.
        sessionType: "foreground",
        uploadType: multipart
          ? UploadType.MULTIPART
          : UploadType.BINARY_CONTENT,
        fieldName: multipart?.fieldName,
        mimeType: multipart?.mime,
        parameters: multipart?.fields,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress?.(getFraction(bytesSent, totalBytes)),
      }),
    async downloadFile(path, { url, headers, onProgress, signal }) {
      await File.downloadFileAsync(url, prepareFile(path), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.(getFraction(bytesWritten, totalBytes)),
      });
    },
  };
}
