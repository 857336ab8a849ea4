import { buildSafeFileName } from "@/domain/files/safeFileName";
import type { SystemAdapter } from "@/services/device/system/types";
import type { Workspace } from "@/services/workspace";
import type { FileReference } from "@/types/files";

import { SHARE_DIRECTORY } from "./paths";
import { getStoredFileUri, resolveFileUri } from "./resolveFileUri";

type NamedFile = { fileName: string; mime: string };

/** The recipient sees the last segment of the path, so this shares a copy under the display name. */
async function shareNamedCopy(
  workspace: Workspace,
  system: SystemAdapter,
  { fileName: displayName, mime }: NamedFile,
  sourceUri: string,
): Promise<void> {
  const fileName = buildSafeFileName(displayName, mime);
  // A new directory each time, so that an earlier recipient's URI never resolves to a later file.
  const path = `${SHARE_DIRECTORY}/${workspace.createId()}/${fileName}`;
  // The recipient can still be reading when the share sheet closes, so a file stays until the next share.
  await workspace.files.deletePath(SHARE_DIRECTORY);
  await workspace.files.copyFromUri(sourceUri, path);
  await system.shareFile({
    uri: await getStoredFileUri(workspace, path),
    fileName,
    mime,
  });
}

export async function shareFile(
  workspace: Workspace,
  system: SystemAdapter,
  file: FileReference,
): Promise<void> {
  const uri = await resolveFileUri(workspace, file);
  await shareNamedCopy(workspace, system, file, uri);
}

export async function shareStoredFile(
  workspace: Workspace,
  system: SystemAdapter,
  file: NamedFile & { path: string },
): Promise<void> {
  const uri = await getStoredFileUri(workspace, file.path);
  await shareNamedCopy(workspace, system, file, uri);
}
