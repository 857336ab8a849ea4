import {
  type IncidentEdit,
  type IncidentVersion,
  listEdits,
} from "@/domain/incidents/history";
import type { NamedRecord } from "@/domain/incidents/references";
import { getErrorCodeMessage } from "@/services/api/errorMessages";
import type { Database } from "@/services/database/database";
import {
  listAttachments,
  listAttachmentsByIds,
} from "@/services/database/queries/attachments";
import { getIncidentReferences } from "@/services/database/queries/incidentReferences";
import { findIncident } from "@/services/database/queries/incidents";
import {
  buildCurrentVersion,
  listRevisions,
  listUnsentMutations,
} from "@/services/database/queries/revisions";
import type { FileReference } from "@/types/files";
import type { Attachment, Incident } from "@/types/records";

export type IncidentDetail = {
  incident: Incident;
  currentVersion: IncidentVersion;
  attachments: Attachment[];
  citedDocuments: NamedRecord[];
  edits: IncidentEdit[];
  /** Explains the first rejected mutation or failed upload. */
  syncErrorMessage: string | undefined;
};

export type RevisionDetail = IncidentEdit & { files: FileReference[] };

/** Returns null for an incident that was purged or has not been pulled. */
export function findIncidentDetail(
  database: Database,
  incidentId: string,
): IncidentDetail | null {
  const incident = findIncident(database, incidentId);
  if (!incident) return null;
  const currentVersion = buildCurrentVersion(database, incident);
  const attachments = listAttachments(database, incidentId);
  const errorCode =
    listUnsentMutations(database, incidentId).find(
      ({ state }) => state === "failed",
    )?.errorCode ??
    attachments.find(({ uploadState }) => uploadState === "failed")
      ?.uploadErrorCode;
  return {
    incident,
    currentVersion,
    attachments,
    citedDocuments: getIncidentReferences(database).documents.filter(({ id }) =>
      incident.documentIds.includes(id),
    ),
    edits: listEdits(listRevisions(database, incidentId), currentVersion),
    syncErrorMessage: errorCode ? getErrorCodeMessage(errorCode) : undefined,
  };
}

export function findRevisionDetail(
  database: Database,
  incidentId: string,
  revisionId: string,
): RevisionDetail | null {
  const edit = findIncidentDetail(database, incidentId)?.edits.find(
    (candidate) => candidate.revisionId === revisionId,
  );
  if (!edit) return null;
  const summaries = edit.replacedVersion.attachments;
  const attachments = listAttachmentsByIds(
    database,
    summaries.map(({ id }) => id),
  );
  return {
    ...edit,
    files: summaries.map(
      (summary) => attachments.find(({ id }) => id === summary.id) ?? summary,
    ),
  };
}
