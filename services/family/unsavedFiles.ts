import { eq } from "drizzle-orm";

import { attachments } from "@/services/database/schema/attachments";
import type { Workspace } from "@/services/workspace";
import type { ImportedFile } from "@/types/files";

/** Deletes the copy of each of `importedFiles` that has no attachment row. */
export async function deleteUnsavedFiles(
  { database, files }: Workspace,
  importedFiles: ImportedFile[],
): Promise<void> {
  for (const { id, localPath } of importedFiles) {
    const attachment = database
      .select()
      .from(attachments)
      .where(eq(attachments.id, id))
      .get();
    if (!attachment) await files.deletePath(localPath);
  }
}
