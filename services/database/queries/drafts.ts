import { asc, eq } from "drizzle-orm";

import type { IncidentDraft } from "@/domain/incidents/incidentForm";
import type { Database } from "@/services/database/database";
import { incidentDrafts } from "@/services/database/schema/drafts";

/** Returns the most recently changed last. */
export function listDrafts(database: Database): IncidentDraft[] {
  return database
    .select()
    .from(incidentDrafts)
    .orderBy(asc(incidentDrafts.updatedAt))
    .all()
    .map(({ draft }) => draft);
}

export function storeDraft(database: Database, draft: IncidentDraft): void {
  const row = {
    incidentId: draft.incidentId,
    draft,
    updatedAt: new Date().toISOString(),
  };
  database
    .insert(incidentDrafts)
    .values(row)
    .onConflictDoUpdate({ target: incidentDrafts.incidentId, set: row })
    .run();
}

export function deleteDraft(database: Database, incidentId: string): void {
  database
    .delete(incidentDrafts)
    .where(eq(incidentDrafts.incidentId, incidentId))
    .run();
}
