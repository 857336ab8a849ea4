/** Authenticated file transfers. They stream to and from disk, and throw AppError. */
import { AppError, createResponseError } from "@/services/api/errors";
import type {
  DownloadRequest,
  UploadRequest,
} from "@/services/device/files/types";
import type { Workspace } from "@/services/workspace";

export type TransferOptions = Pick<DownloadRequest, "onProgress" | "signal">;

type Transfer = TransferOptions & {
  /** Relative to the API's address, such as "/files/{id}". */
  urlPath: string;
  /** Relative to the user's file store. */
  path: string;
  headers?: Record<string, string>;
};

// Every platform reports the status of a failed download only in the error's message.
const HTTP_STATUS_PATTERN = /(?:status|HTTP)\D{0,7}([45]\d\d)\b/;

function buildRequest(
  { api }: Workspace,
  { urlPath, headers, onProgress, signal }: Transfer,
): DownloadRequest {
  return {
    url: api.url + urlPath,
    headers: { ...headers, Authorization: `Bearer ${api.token}` },
    onProgress,
    signal,
  };
}

function parseResponseBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

function createDownloadError(error: unknown): AppError {
  const status = String(error).match(HTTP_STATUS_PATTERN)?.[1];
  if (!status)
    return new AppError("network_error", "download did not complete");
  return new AppError(
    status === "404" ? "not_found" : "service_unavailable",
    `download failed with status=${status}`,
  );
}

/** Returns the response's JSON body. */
export async function uploadFile<ResponseBody>(
  workspace: Workspace,
  transfer: Transfer & Pick<UploadRequest, "method" | "multipart">,
): Promise<ResponseBody> {
  const { path, method, multipart } = transfer;
  if (!(await workspace.files.findUri(path)))
    throw new AppError("file_unreadable", `path=${path} not found`);
  const { status, body } = await workspace.files
    .uploadFile(path, {
      ...buildRequest(workspace, transfer),
      method,
      multipart,
    })
    .catch(() => {
      throw new AppError("network_error", "upload did not complete");
    });
  const parsedBody = parseResponseBody(body);
  if (status >= 300 || parsedBody === null)
    throw createResponseError(status, parsedBody);
  return parsedBody as ResponseBody;
}

/** The file appears at `path` only when it is complete and, if `sha256` is given, has that hash. */
export async function downloadFile(
  workspace: Workspace,
  transfer: Transfer & { sha256?: string },
): Promise<void> {
  const { files, createId } = workspace;
  const temporaryPath = `cache/transfers/${createId()}`;
  try {
    await files
      .downloadFile(temporaryPath, buildRequest(workspace, transfer))
      .catch((error) => {
        throw createDownloadError(error);
      });
    if (
      transfer.sha256 &&
      (await files.computeSha256(temporaryPath)) !== transfer.sha256
    ) {
      throw new AppError(
        "hash_mismatch",
        `download does not have sha256=${transfer.sha256}`,
      );
    }
    await files.moveFile(temporaryPath, transfer.path);
  } finally {
    await files.deletePath(temporaryPath);
  }
}
