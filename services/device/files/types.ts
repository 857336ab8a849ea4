export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
};

export type UploadRequest = DownloadRequest & {
  method: "PUT" | "POST";
  /** Sends the file as a multipart field instead of as the whole body. */
  multipart?: {
    fieldName: string;
    mime: string;
    fields: Record<string, string>;
  };
};

export type UploadResponse = { status: number; body: string };

/**
 * One user's files. Paths are relative, because the app's container can move in an update.
 * The OS may evict a path that starts with "cache/"; any other path is permanent.
 */
export type FileStore = {
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns null when the file does not exist. */
  findUri(path: string): Promise<string | null>;
  getSizeBytes(path: string): Promise<number>;
  readHeader(path: string, byteCount: number): Promise<Uint8Array>;
  computeSha256(path: string): Promise<string>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
  /** Resolves for any HTTP status and rejects on a network failure. */
  uploadFile(path: string, request: UploadRequest): Promise<UploadResponse>;
  /** Streams to disk. Rejects on a network failure or a non-2xx status. */
  downloadFile(path: string, request: DownloadRequest): Promise<void>;
};
