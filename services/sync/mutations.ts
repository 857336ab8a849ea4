import { getTableColumns } from "drizzle-orm";

import { RECORD_TABLES } from "@/services/database/recordTables";
import type {
  MutableEntityType,
  outbox,
} from "@/services/database/schema/sync";

export type NewMutation = typeof outbox.$inferInsert;
export type Mutation = typeof outbox.$inferSelect;

/** The columns that the server or the device derives, and that no mutation may set. */
const READ_ONLY_COLUMNS = new Set([
  "id",
  "syncVersion",
  "createdAt",
  "updatedAt",
  "deletedAt",
  "firstReceivedAt",
  "receivedAt",
  "outcomeReceivedAt",
  "searchText",
  "statedDate",
  "uploadedAt",
  "uploadState",
  "uploadErrorCode",
  "localPath",
]);

/** The server gives an outcome a new receipt time when one of these changes. */
const OUTCOME_FIELDS = ["outcome", "startsAt", "actualAt", "responsibleParent"];

/** A creation has its record's ID, so the server recognizes it when another device replays it. */
export function buildCreation(
  entityType: MutableEntityType,
  entityId: string,
  fields: Mutation["fields"],
  editedAt: string,
): NewMutation {
  return {
    mutationId: entityId,
    entityType,
    entityId,
    operation: "upsert",
    fields,
    editedAt,
  };
}

/** Returns `row` as it is shown until the server acknowledges the mutation. */
export function applyMutation<Row extends object>(
  row: Row,
  { entityType, operation, fields, editedAt }: NewMutation,
): Row {
  if (operation !== "upsert")
    return { ...row, deletedAt: operation === "delete" ? editedAt : null };
  return {
    ...row,
    ...fields,
    updatedAt: editedAt,
    deletedAt: null,
    ...(entityType === "incident" && { receivedAt: null }),
    ...(OUTCOME_FIELDS.some((name) => name in fields) && {
      outcomeReceivedAt: null,
    }),
  };
}

/** Returns the mutation fields that would create `row`. */
export function extractFields(
  entityType: MutableEntityType,
  row: object,
): Mutation["fields"] {
  const columns = getTableColumns(RECORD_TABLES[entityType]);
  return Object.fromEntries(
    Object.entries(row).filter(
      ([name]) => name in columns && !READ_ONLY_COLUMNS.has(name),
    ),
  );
}
