import {
  and,
  getTableColumns,
  inArray,
  isNotNull,
  type SQL,
  sql,
} from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { groupBy } from "@/domain/groupBy";
import type { Database } from "@/services/database/database";
import {
  addDerivedColumns,
  RECORD_TABLES,
} from "@/services/database/recordTables";
import { attachments } from "@/services/database/schema/attachments";
import { outbox } from "@/services/database/schema/sync";

import { applyMutation } from "./mutations";
import { listUnacknowledgedMutations } from "./outbox";

type EntityType = keyof typeof RECORD_TABLES;
type ServerChange = { entityType: EntityType; record: { id: string } };

const DEVICE_COLUMNS = ["uploadState", "uploadErrorCode", "localPath"];

function buildConflictUpdate(entityType: EntityType): Record<string, SQL> {
  const entries = Object.keys(getTableColumns(RECORD_TABLES[entityType]))
    .filter((name) => !DEVICE_COLUMNS.includes(name))
    .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]);
  return Object.fromEntries(entries);
}

/** Stores up to 500 of the server's records, each with its unacknowledged mutations applied on top. */
export function storeServerRecords(
  transaction: Database,
  changes: ServerChange[],
): void {
  const ids = changes.map(({ record }) => record.id);
  const mutationsByEntityId = groupBy(
    listUnacknowledgedMutations(transaction, inArray(outbox.entityId, ids)),
    ({ entityId }) => entityId,
  );
  for (const [entityType, tableChanges] of groupBy(
    changes,
    (change) => change.entityType,
  )) {
    const table = RECORD_TABLES[entityType];
    const rows = tableChanges.map(({ record }) =>
      addDerivedColumns(
        entityType,
        (mutationsByEntityId.get(record.id) ?? []).reduce(
          applyMutation,
          record,
        ),
      ),
    );
    transaction
      .insert(table)
      .values(rows as (typeof table.$inferInsert)[])
      .onConflictDoUpdate({
        target: table.id,
        set: buildConflictUpdate(entityType),
      })
      .run();
  }
  transaction
    .update(attachments)
    .set({ uploadState: "done", uploadErrorCode: null })
    .where(and(inArray(attachments.id, ids), isNotNull(attachments.uploadedAt)))
    .run();
}
