import { eq } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { listConversations } from "@/services/database/queries/conversations";
import { listDrafts } from "@/services/database/queries/drafts";
import { listPendingMessages } from "@/services/database/queries/messages";
import { messages } from "@/services/database/schema/messages";
import { listUnsyncedRecords } from "@/services/sync/unsyncedRecords";
import { listPendingRecordings } from "@/services/voice/pendingRecordings";

/** Counts everything that the server lacks, which a sign-out would delete permanently. */
export function countLocalOnlyItems(database: Database): number {
  const messagesLostInRestore = database
    .select({ id: messages.id })
    .from(messages)
    .where(eq(messages.isOnServer, false))
    .all();
  const conversationsWithDraft = listConversations(database).filter(
    ({ draftBody, draftFile }) => draftBody.trim() !== "" || draftFile !== null,
  );
  return (
    listUnsyncedRecords(database).length +
    listDrafts(database).length +
    listPendingRecordings(database).length +
    listPendingMessages(database).length +
    conversationsWithDraft.length +
    messagesLostInRestore.length
  );
}
