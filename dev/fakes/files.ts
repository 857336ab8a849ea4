import type {
  DownloadRequest,
  FileStore,
  UploadRequest,
  UploadResponse,
} from "@/services/device/files/types";
import { createHash } from "node:crypto";

type FileServer = {
  handleRequest(
    method: string,
    url: string,
    body: unknown,
    headers: Record<string, string>,
  ): Promise<{ status: number; data: unknown }>;
};

const URI_PREFIX = "memory://";

/** Returns a URI that `FakeFileStore.copyFromUri` can read. */
export function createDataUri(content: Uint8Array | string): string {
  return `data:;base64,${Buffer.from(content).toString("base64")}`;
}

export class FakeFileStore implements FileStore {
  readonly contentsByPath = new Map<string, Buffer>();

  constructor(private readonly api: FileServer) {}

  async copyFromUri(sourceUri: string, path: string): Promise<void> {
    const content = sourceUri.startsWith(URI_PREFIX)
      ? this.readFile(sourceUri.slice(URI_PREFIX.length))
      : Buffer.from(sourceUri.split(",")[1], "base64");
    this.contentsByPath.set(path, content);
  }

  async writeText(path: string, text: string): Promise<void> {
    this.contentsByPath.set(path, Buffer.from(text));
  }

  async findUri(path: string): Promise<string | null> {
    return this.contentsByPath.has(path) ? URI_PREFIX + path : null;
  }

  async getSizeBytes(path: string): Promise<number> {
    return this.readFile(path).length;
  }

  async readHeader(path: string, byteCount: number): Promise<Uint8Array> {
    return new Uint8Array(this.readFile(path).subarray(0, byteCount));
  }

  async computeSha256(path: string): Promise<string> {
    return createHash("sha256").update(this.readFile(path)).digest("hex");
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.contentsByPath.set(destinationPath, this.readFile(sourcePath));
    this.contentsByPath.delete(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    for (const storedPath of this.contentsByPath.keys()) {
      if (`${storedPath}/`.startsWith(`${path}/`))
        this.contentsByPath.delete(storedPath);
    }
  }

  async deleteAllFiles(): Promise<void> {
    this.contentsByPath.clear();
  }

  async uploadFile(
    path: string,
    { method, url, headers, multipart }: UploadRequest,
  ): Promise<UploadResponse> {
    const content = this.readFile(path);
    const body = multipart
      ? { ...multipart.fields, [multipart.fieldName]: content }
      : content;
    const { status, data } = await this.api.handleRequest(
      method,
      url,
      body,
      headers,
    );
    return { status, body: JSON.stringify(data) };
  }

  async downloadFile(
    path: string,
    { url, headers }: DownloadRequest,
  ): Promise<void> {
    const { status, data } = await this.api.handleRequest(
      "GET",
      url,
      undefined,
      headers,
    );
    if (status !== 200)
      throw new Error(`download failed with status=${status}`);
    this.contentsByPath.set(path, Buffer.from(data as Uint8Array));
  }

  private readFile(path: string): Buffer {
    const content = this.contentsByPath.get(path);
    if (!content) throw new Error(`path=${path} not found`);
    return content;
  }
}
