import { and, asc, eq, sql } from "drizzle-orm";

import type { IncidentVersion } from "@/domain/incidents/history";
import { listNames } from "@/domain/incidents/references";
import { UNKNOWN_CATEGORY_NAME } from "@/domain/incidents/summary";
import type { Database } from "@/services/database/database";
import { incidentRevisions } from "@/services/database/schema/incidents";
import { outbox } from "@/services/database/schema/sync";
import type { Incident, IncidentRevision } from "@/types/records";

import { listAttachments } from "./attachments";
import { getIncidentReferences } from "./incidentReferences";

/** Returns the oldest first: the server's revisions in its order, then this device's unsent ones. */
export function listRevisions(
  database: Database,
  incidentId: string,
): IncidentRevision[] {
  return database
    .select()
    .from(incidentRevisions)
    .where(eq(incidentRevisions.incidentId, incidentId))
    .orderBy(
      eq(incidentRevisions.syncVersion, 0),
      asc(incidentRevisions.syncVersion),
      sql`rowid`,
    )
    .all();
}

export function insertRevision(
  database: Database,
  revision: Omit<IncidentRevision, "syncVersion">,
): void {
  database.insert(incidentRevisions).values(revision).run();
}

export function listUnsentMutations(
  database: Database,
  incidentId: string,
): (typeof outbox.$inferSelect)[] {
  return database
    .select()
    .from(outbox)
    .where(eq(outbox.entityId, incidentId))
    .all()
    .filter(({ state }) => state !== "acknowledged");
}

/** Builds the snapshot that the server stores when an edit replaces `incident`. */
export function buildCurrentVersion(
  database: Database,
  incident: Incident,
): IncidentVersion {
  const {
    id,
    syncVersion,
    createdAt,
    deletedAt,
    firstReceivedAt,
    status,
    searchText,
    statedDate,
    ...content
  } = incident;
  const references = getIncidentReferences(database);

  return {
    ...content,
    categoryName:
      listNames(references.categories, [incident.categoryId]).at(0) ??
      UNKNOWN_CATEGORY_NAME,
    contactNames: listNames(references.contacts, incident.contactIds),
    childNames: listNames(references.children, incident.childIds),
    documentTitles: listNames(references.documents, incident.documentIds),
    attachments: listAttachments(database, id).map(
      ({ id, fileName, mime, sizeBytes, sha256 }) => ({
        id,
        fileName,
        mime,
        sizeBytes,
        sha256,
      }),
    ),
  };
}

/** Relies on the outbox keeping acknowledged mutations. */
export function hasSavedIncidentOnDevice(database: Database): boolean {
  const mutation = database
    .select({ mutationId: outbox.mutationId })
    .from(outbox)
    .where(
      and(eq(outbox.entityType, "incident"), eq(outbox.operation, "upsert")),
    )
    .limit(1)
    .get();
  return mutation !== undefined;
}
