import { getFileExtension } from "@/domain/files/fileType";
import { AppError } from "@/services/api/errors";
import type { Workspace } from "@/services/workspace";
import type { FileReference } from "@/types/files";

import { getDownloadDirectory } from "./paths";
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
  { id, mime, sha256, localPath }: FileReference,
  options?: TransferOptions,
): Promise<string> {
  const { files } = workspace;
  const path = `${getDownloadDirectory(id)}/${sha256}.${getFileExtension(mime)}`;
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
