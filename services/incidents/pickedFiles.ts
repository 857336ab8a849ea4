import { formatCount } from "@/domain/formatting";
import { getErrorMessage } from "@/services/api/errorMessages";
import { AppError } from "@/services/api/errors";
import { listAttachmentsByIds } from "@/services/database/queries/attachments";
import type { MediaAdapter } from "@/services/device/media/types";
import { importFile } from "@/services/files/importFile";
import { listCachePaths } from "@/services/files/paths";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";
import type { ImportedFile, PickedFile } from "@/types/files";

type ImportResult = {
  files: ImportedFile[];
  /** Tells the user about every file that was left out. */
  errorMessage?: string;
};

function describeImportError({ fileName }: PickedFile, error: unknown): string {
  const reason =
    error instanceof AppError
      ? getErrorMessage(error)
      : "Check that this phone has free space, then try again.";
  return `“${fileName}” wasn't added. ${reason}`;
}

/** Imports the first `maxCount` valid files. A failure affects only its file. */
export async function importPickedFiles(
  workspace: Workspace,
  media: MediaAdapter,
  pickedFiles: PickedFile[],
  maxCount: number,
): Promise<ImportResult> {
  const files: ImportedFile[] = [];
  const errorMessages: string[] = [];
  for (const pickedFile of pickedFiles) {
    if (files.length >= maxCount) break;
    try {
      files.push(await importFile(workspace, pickedFile));
    } catch (error) {
      errorMessages.push(describeImportError(pickedFile, error));
    }
  }

  const excessCount = pickedFiles.length - files.length - errorMessages.length;
  if (excessCount > 0)
    errorMessages.push(
      `There was no room for the last ${formatCount(excessCount, "file")}.`,
    );

  for (const { uri } of pickedFiles)
    await media
      .deleteTemporaryFile(uri)
      .catch((error) => logError("deleteTemporaryFile", error));
  return { files, errorMessage: errorMessages.join("\n") || undefined };
}

/** Deletes the original and the cached copies of each file that has no attachment row. */
export async function deleteUnsavedFiles(
  { database, files }: Workspace,
  importedFiles: ImportedFile[],
): Promise<void> {
  for (const { id, localPath } of importedFiles) {
    if (listAttachmentsByIds(database, [id]).length > 0) continue;
    for (const path of [localPath, ...listCachePaths(id)])
      await files.deletePath(path);
  }
}
