import {
  listConversations,
  listMessageReads,
  listMessages,
} from "@/services/api/generated";
import { getConversation } from "@/services/database/queries/conversations";
import type { Workspace } from "@/services/workspace";

import {
  markOtherConversationsReadOnly,
  resetConversationCursors,
  splitMembers,
  storeConversation,
  storeFetchedReads,
  storeMessages,
} from "./archive";

/** Returns whether another page follows. */
async function fetchMessagePage(
  workspace: Workspace,
  id: string,
  signal: AbortSignal,
): Promise<boolean> {
  const { syncedSequenceNumber, syncedChainHash } = getConversation(
    workspace.database,
    id,
  );
  // The page repeats the last stored message, whose hash shows whether the server still has this history.
  const since = Math.max(syncedSequenceNumber - 1, 0);
  const { data } = await listMessages({
    client: workspace.api.client,
    path: { id },
    query: { since },
    signal,
  });
  if (syncedChainHash && data.messages.at(0)?.chainHash !== syncedChainHash) {
    resetConversationCursors(workspace, id);
    return true;
  }
  storeMessages(workspace, data.messages);
  return data.hasMore;
}

/** Returns whether another page follows. */
async function fetchReadPage(
  workspace: Workspace,
  id: string,
  signal: AbortSignal,
): Promise<boolean> {
  const { syncedSequenceNumber, syncedReadSequenceNumber } = getConversation(
    workspace.database,
    id,
  );
  const { data } = await listMessageReads({
    client: workspace.api.client,
    path: { id },
    query: { since: syncedReadSequenceNumber },
    signal,
  });
  // A read of a message that is not stored yet is left for the next fetch.
  const reads = data.reads.filter(
    ({ sequenceNumber }) => sequenceNumber <= syncedSequenceNumber,
  );
  storeFetchedReads(workspace, id, reads);
  return data.hasMore && reads.length > 0;
}

/** Fetches the conversations, and the messages and reads that this device lacks. */
export async function fetchHistory(
  workspace: Workspace,
  signal: AbortSignal,
): Promise<void> {
  const { database, api, userId } = workspace;
  const { data: conversations } = await listConversations({
    client: api.client,
    signal,
  });
  markOtherConversationsReadOnly(
    workspace,
    conversations.map(({ id }) => id),
  );
  for (const conversation of conversations)
    storeConversation(workspace, conversation);

  for (const conversation of conversations) {
    const { id, lastChainHash } = conversation;
    let hasMoreMessages =
      lastChainHash !== getConversation(database, id).syncedChainHash;
    while (hasMoreMessages)
      hasMoreMessages = await fetchMessagePage(workspace, id, signal);

    const { peer } = splitMembers(conversation, userId);
    let hasMoreReads =
      peer.lastReadSequenceNumber >
      getConversation(database, id).syncedReadSequenceNumber;
    while (hasMoreReads)
      hasMoreReads = await fetchReadPage(workspace, id, signal);
  }
}
