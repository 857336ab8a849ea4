import { eq } from "drizzle-orm";

import { getChangedFields } from "@/domain/changedFields";
import type { Database } from "@/services/database/database";
import { findRecord } from "@/services/database/recordTables";
import { outbox } from "@/services/database/schema/sync";

import type { Mutation } from "./mutations";
import {
  deleteEntityMutations,
  listUnacknowledgedMutations,
  updateMutation,
} from "./outbox";

/** An attachment has no editable field: the user corrects a rejected one by removing it. */
function isWithdrawnAttachment(
  database: Database,
  { entityType, entityId }: Mutation,
): boolean {
  if (entityType !== "attachment") return false;
  const attachment = findRecord(database, entityType, entityId);
  return attachment?.syncVersion === 0 && attachment.deletedAt !== null;
}

/**
 * Replaces the rejected fields of `mutation` with the user's later corrections. Its other fields
 * stay, so their text still becomes a revision. Returns whether the outbox changed.
 */
export function amendRejectedMutation(
  transaction: Database,
  mutation: Mutation,
  rejectedFieldNames: string[],
): boolean {
  if (isWithdrawnAttachment(transaction, mutation)) {
    deleteEntityMutations(transaction, mutation.entityId);
    return true;
  }
  const latestEntries = listUnacknowledgedMutations(
    transaction,
    eq(outbox.entityId, mutation.entityId),
  )
    .flatMap(({ fields }) => Object.entries(fields))
    .filter(([name]) => rejectedFieldNames.includes(name));
  const corrections = getChangedFields(
    mutation.fields,
    Object.fromEntries(latestEntries),
  );
  if (Object.keys(corrections).length === 0) return false;
  updateMutation(transaction, mutation.mutationId, {
    fields: { ...mutation.fields, ...corrections },
  });
  return true;
}
