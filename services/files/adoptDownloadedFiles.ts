import { and, eq, isNull, type SQL } from "drizzle-orm";

import { attachments } from "@/services/database/schema/attachments";
import { runWrite, type Workspace } from "@/services/workspace";

import { getDownloadPath, getOriginalPath } from "./paths";

/**
 * For attachments that match `condition` and that another device added, turns a cached download
 * into this device's original, so that this device can upload a file that the server lacks.
 */
export async function adoptDownloadedFiles(
  workspace: Workspace,
  condition: SQL,
): Promise<void> {
  const { database, files } = workspace;
  const remoteAttachments = database
    .select()
    .from(attachments)
    .where(and(condition, isNull(attachments.localPath)))
    .all();
  for (const attachment of remoteAttachments) {
    const downloadPath = getDownloadPath(attachment);
    if (!(await files.findUri(downloadPath))) continue;
    const localPath = getOriginalPath(attachment);
    await files.moveFile(downloadPath, localPath);
    runWrite(workspace, "remote", ({ transaction }) =>
      transaction
        .update(attachments)
        .set({ localPath })
        .where(eq(attachments.id, attachment.id))
        .run(),
    );
  }
}
