import { and, eq, inArray, type SQL } from "drizzle-orm";

import type { Database } from "@/services/database/database";
import { outbox } from "@/services/database/schema/sync";

import type { Mutation, NewMutation } from "./mutations";

// SQLite allows 32,766 parameters in a statement.
const INSERT_ROW_COUNT = 500;
const NO_LIMIT = -1;

export const IS_UNACKNOWLEDGED = inArray(outbox.state, ["pending", "failed"]);

export function enqueueMutations(
  database: Database,
  mutations: NewMutation[],
): void {
  for (let index = 0; index < mutations.length; index += INSERT_ROW_COUNT) {
    database
      .insert(outbox)
      .values(mutations.slice(index, index + INSERT_ROW_COUNT))
      .run();
  }
}

/** Oldest first. */
export function listUnacknowledgedMutations(
  database: Database,
  condition?: SQL,
  limit = NO_LIMIT,
): Mutation[] {
  return database
    .select()
    .from(outbox)
    .where(and(IS_UNACKNOWLEDGED, condition))
    .orderBy(outbox.sequenceNumber)
    .limit(limit)
    .all();
}

export function updateMutation(
  database: Database,
  mutationId: string,
  values: Partial<NewMutation>,
): void {
  database
    .update(outbox)
    .set(values)
    .where(eq(outbox.mutationId, mutationId))
    .run();
}

export function deleteEntityMutations(
  database: Database,
  entityId: string,
): void {
  database.delete(outbox).where(eq(outbox.entityId, entityId)).run();
}
