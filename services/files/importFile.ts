import { MAX_FILE_SIZE_BYTES, MAX_SHORT_TEXT_LENGTH } from "@/constants/limits";
import {
  detectFileType,
  FILE_HEADER_BYTE_COUNT,
} from "@/domain/files/fileType";
import { AppError } from "@/services/api/errors";
import type { Workspace } from "@/services/workspace";
import type { ImportedFile, PickedFile } from "@/types/files";

import { getOriginalPath } from "./paths";

/** Copies the original bytes into permanent storage. That copy is the one that is hashed and uploaded. */
export async function importFile(
  { files, createId }: Workspace,
  pickedFile: PickedFile,
): Promise<ImportedFile> {
  const id = createId();
  const temporaryPath = `cache/imports/${id}`;
  try {
    await files.copyFromUri(pickedFile.uri, temporaryPath);
    const sizeBytes = await files.getSizeBytes(temporaryPath);
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new AppError(
        "file_too_large",
        `sizeBytes=${sizeBytes} exceeds ${MAX_FILE_SIZE_BYTES}`,
      );
    }
    const fileName = pickedFile.fileName.slice(0, MAX_SHORT_TEXT_LENGTH);
    const { mime, kind } = detectFileType(
      await files.readHeader(temporaryPath, FILE_HEADER_BYTE_COUNT),
      fileName,
    );
    const sha256 = await files.computeSha256(temporaryPath);
    const localPath = getOriginalPath({ id, mime });
    await files.moveFile(temporaryPath, localPath);
    return { id, fileName, mime, kind, sizeBytes, sha256, localPath };
  } finally {
    await files.deletePath(temporaryPath);
  }
}
