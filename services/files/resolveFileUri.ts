import { AppError } from "@/services/api/errors";
import type { Workspace } from "@/services/workspace";
import type { FileReference } from "@/types/files";

import { getDownloadPath } from "./paths";
import { downloadFile, type TransferOptions } from "./transfers";

export async function getStoredFileUri(
  { files }: Workspace,
  path: string,
): Promise<string> {
  const uri = await files.findUri(path);
  if (!uri) throw new AppError("file_unreadable", `path=${path} not found`);
  return uri;
}

/** Returns a local URI. A file that is not on this device is downloaded to the cache and checked against its hash. */
export async function resolveFileUri(
  workspace: Workspace,
  file: FileReference,
  options?: TransferOptions,
): Promise<string> {
  const { files } = workspace;
  const { id, sha256, localPath } = file;
  const path = getDownloadPath(file);
  const existingUri =
    (localPath && (await files.findUri(localPath))) ||
    (await files.findUri(path));
  if (existingUri) return existingUri;
  await downloadFile(workspace, {
    ...options,
    urlPath: `/files/${id}`,
    path,
    sha256,
  });
  return getStoredFileUri(workspace, path);
}
