import { createInMemoryDatabase } from "@/dev/fakes/databases";
import { applyMigrations } from "@/dev/fakes/workspace";
import { listUnacknowledgedMutations } from "@/services/sync/outbox";

import { findRecord } from "./recordTables";
import { incidentRevisions } from "./schema/incidents";

const STORED_AT = "2026-01-09T22:40:00.000Z";
const STORED_AT_MS = Date.parse(STORED_AT);

async function migrateAfterInsert(firstSchemaInsert: string) {
  const database = await createInMemoryDatabase();
  await applyMigrations(database, 1);
  database.run(firstSchemaInsert);
  await applyMigrations(database);
  return database;
}

test("an incident from the first schema opens unchanged", async () => {
  const database = await migrateAfterInsert(`
    insert into incident (id, created_at, updated_at, occurred_at, time_zone, severity, category_id, contact_ids, notes, search_text)
    values ('incident', 0, 0, ${STORED_AT_MS}, 'America/New_York', 3, 'category', '["contact"]', 'Late', 'late')`);

  expect(findRecord(database, "incident", "incident")).toMatchObject({
    occurredAt: STORED_AT,
    occurredAtPrecision: "minute",
    timeZone: "America/New_York",
    severity: 3,
    contactIds: ["contact"],
    documentIds: [],
    notes: "Late",
    statedDate: null,
  });
});

test("a revision from the first schema gains the later fields' defaults", async () => {
  const database = await migrateAfterInsert(`
    insert into incident_revision (id, incident_id, snapshot, edited_at)
    values ('revision', 'incident', '{"notes":"Original","location":null}', 0)`);

  expect(database.select().from(incidentRevisions).get()?.snapshot).toEqual({
    notes: "Original",
    location: null,
    occurredAtPrecision: "minute",
    documentIds: [],
    documentTitles: [],
  });
});

test("an unsent mutation from the first schema is still unsent", async () => {
  const database = await migrateAfterInsert(`
    insert into outbox (mutation_id, entity_type, entity_id, operation, fields, edited_at)
    values ('mutation', 'incident', 'incident', 'upsert', '{"notes":"Unsent"}', ${STORED_AT_MS})`);

  expect(listUnacknowledgedMutations(database)).toMatchObject([
    { fields: { notes: "Unsent" }, editedAt: STORED_AT, appliedAt: null },
  ]);
});
