import { encodeHex } from "@/domain/hex";
import type { FileStore, UploadRequest } from "@/services/device/files/types";
import axios from "axios";

import {
  deleteOpfsPath,
  findOpfsFile,
  readOpfsFile,
  writeOpfsFile,
} from "./opfs";

function buildRequestBody(
  file: File,
  multipart: UploadRequest["multipart"],
): File | FormData {
  if (!multipart) return file;
  const form = new FormData();
  for (const [name, value] of Object.entries(multipart.fields))
    form.append(name, value);
  form.append(
    multipart.fieldName,
    new File([file], file.name, { type: multipart.mime }),
  );
  return form;
}

export function openBrowserFileStore(userId: string): FileStore {
  const rootPath = `users/${userId}`;
  const readFile = (path: string): Promise<File> =>
    readOpfsFile(`${rootPath}/${path}`);
  const writeFile = (path: string, content: Blob | string): Promise<void> =>
    writeOpfsFile(`${rootPath}/${path}`, content);
  const deletePath = (path: string): Promise<void> =>
    deleteOpfsPath(`${rootPath}/${path}`);

  return {
    copyFromUri: async (sourceUri, path) =>
      writeFile(path, await (await fetch(sourceUri)).blob()),
    writeText: writeFile,
    async findUri(path) {
      const file = await findOpfsFile(`${rootPath}/${path}`);
      return file && URL.createObjectURL(file);
    },
    getSizeBytes: async (path) => (await readFile(path)).size,
    readHeader: async (path, byteCount) =>
      new Uint8Array(
        await (await readFile(path)).slice(0, byteCount).arrayBuffer(),
      ),
    async computeSha256(path) {
      const content = await (await readFile(path)).arrayBuffer();
      return encodeHex(
        new Uint8Array(await crypto.subtle.digest("SHA-256", content)),
      );
    },
    async moveFile(sourcePath, destinationPath) {
      await writeFile(destinationPath, await readFile(sourcePath));
      await deletePath(sourcePath);
    },
    deletePath,
    deleteAllFiles: () => deleteOpfsPath(rootPath),
    async uploadFile(path, { multipart, onProgress, ...request }) {
      const response = await axios.request<string>({
        ...request,
        data: buildRequestBody(await readFile(path), multipart),
        responseType: "text",
        validateStatus: () => true,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      return { status: response.status, body: response.data };
    },
    async downloadFile(path, { onProgress, ...request }) {
      const response = await axios.request<Blob>({
        ...request,
        responseType: "blob",
        onDownloadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      await writeFile(path, response.data);
    },
  };
}
