import { buildMessageIncidentFields } from "@/domain/messages/incidentFields";
import { getErrorMessage } from "@/services/api/errorMessages";
import { listCategories } from "@/services/database/queries/categories";
import { getConversation } from "@/services/database/queries/conversations";
import { listContacts } from "@/services/database/queries/family";
import { importFile } from "@/services/files/importFile";
import { resolveFileUri } from "@/services/files/resolveFileUri";
import type { Workspace } from "@/services/workspace";
import type { Message } from "@/types/messages";
import type { IncidentPrefill } from "@/types/navigation/incidents";

/** The incident gets its own copy of the text and the file, so nothing in the conversation refers to it. */
export async function buildMessageIncidentPrefill(
  workspace: Workspace,
  message: Message,
): Promise<IncidentPrefill> {
  const { database } = workspace;
  const fields = buildMessageIncidentFields(
    message,
    getConversation(database, message.conversationId),
    {
      categories: listCategories(database),
      contacts: listContacts(database),
    },
  );
  if (!message.attachment) return { fields };
  try {
    const uri = await resolveFileUri(workspace, message.attachment);
    return {
      fields,
      files: [
        await importFile(workspace, {
          uri,
          fileName: message.attachment.fileName,
        }),
      ],
    };
  } catch (error) {
    return {
      fields,
      errorMessage: `The message's file couldn't be attached. ${getErrorMessage(error)}`,
    };
  }
}
