import type { FileJob } from "@/domain/reports/fileJobs";
import { AppError } from "@/services/api/errors";
import { getStoredFileUri } from "@/services/files/resolveFileUri";
import { downloadFile, type TransferOptions } from "@/services/files/transfers";
import type { Workspace } from "@/services/workspace";

type GeneratedFileType = "pdf" | "zip";

export type GeneratedFile = { uri: string; fileName: string; mime: string };

function getCacheDirectory(fileType: GeneratedFileType): string {
  return `cache/generated/${fileType}`;
}

export function deleteGeneratedFiles(
  { files }: Workspace,
  fileType: GeneratedFileType,
): Promise<void> {
  return files.deletePath(getCacheDirectory(fileType));
}

/** These files are large and unencrypted, so the cache holds only the latest one of each type. */
export async function downloadGeneratedFile(
  workspace: Workspace,
  { fileRemoteId, fileName, sizeBytes }: FileJob,
  fileType: GeneratedFileType,
  options: TransferOptions,
): Promise<GeneratedFile> {
  const { files } = workspace;
  const path = `${getCacheDirectory(fileType)}/${fileRemoteId}/${fileName}`;
  if (!(await files.findUri(path))) {
    await deleteGeneratedFiles(workspace, fileType);
    await downloadFile(workspace, {
      ...options,
      urlPath: `/files/${fileRemoteId}`,
      path,
    });
  }
  // Hashing would load the whole file, and an export can exceed the device's memory.
  if ((await files.getSizeBytes(path)) !== sizeBytes) {
    await files.deletePath(path);
    throw new AppError(
      "hash_mismatch",
      `download does not have sizeBytes=${sizeBytes}`,
    );
  }
  return {
    uri: await getStoredFileUri(workspace, path),
    fileName,
    mime: `application/${fileType}`,
  };
}
