/** What the user has written and the server has not stored: a draft, then a pending message. */
import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { getConversation } from "@/services/database/queries/conversations";
import {
  conversations,
  pendingMessages,
} from "@/services/database/schema/messages";
import { logError } from "@/services/logger";
import type { Workspace } from "@/services/workspace";
import type { ImportedFile } from "@/types/files";
import type { MessageDraft, PendingMessage } from "@/types/messages";

export const EMPTY_DRAFT: MessageDraft = { body: "", file: null };

export function loadDraft(
  database: Database,
  conversationId: string,
): MessageDraft {
  const { draftBody, draftFile } = getConversation(database, conversationId);
  return { body: draftBody, file: draftFile };
}

/** Emits no change, because it runs on each keystroke. */
export function saveDraft(
  database: Database,
  conversationId: string,
  { body, file }: MessageDraft,
): void {
  database
    .update(conversations)
    .set({ draftBody: body, draftFile: file })
    .where(eq(conversations.id, conversationId))
    .run();
}

export function deleteLocalFile(
  { files }: Workspace,
  file: ImportedFile | null,
): void {
  if (file)
    files
      .deletePath(file.localPath)
      .catch((error) => logError("deleteLocalFile", error));
}

/** Replaces the stored draft with a pending message. */
export function enqueueDraft(
  { database, databaseChanges, createId }: Workspace,
  conversationId: string,
  { body, file }: MessageDraft,
): void {
  database.transaction((transaction) => {
    transaction
      .insert(pendingMessages)
      .values({
        clientMessageId: createId(),
        conversationId,
        body: body.trim(),
        file,
      })
      .run();
    saveDraft(transaction, conversationId, EMPTY_DRAFT);
  });
  databaseChanges.emit("remote");
}

export function updatePendingMessage(
  { database, databaseChanges }: Workspace,
  clientMessageId: string,
  fields: Partial<Pick<PendingMessage, "attachmentId" | "errorCode">>,
): void {
  database
    .update(pendingMessages)
    .set(fields)
    .where(eq(pendingMessages.clientMessageId, clientMessageId))
    .run();
  databaseChanges.emit("remote");
}

/** Also deletes the picked file, since both parents see the server's copy. */
export function deletePendingMessage(
  workspace: Workspace,
  { clientMessageId, file }: PendingMessage,
): void {
  workspace.database
    .delete(pendingMessages)
    .where(eq(pendingMessages.clientMessageId, clientMessageId))
    .run();
  deleteLocalFile(workspace, file);
  workspace.databaseChanges.emit("remote");
}
