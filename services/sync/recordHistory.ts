/** Reads what a device needs to create a record on the server again. */
import { eq } from "drizzle-orm";

import { getChangedFields } from "@/domain/changedFields";
import type { Database } from "@/services/database/database";
import { listRevisions } from "@/services/database/queries/revisions";
import { attachments } from "@/services/database/schema/attachments";
import type { Attachment, Incident } from "@/types/records";

import { extractFields, type Mutation } from "./mutations";

type ReplayableVersion = {
  /** The mutation that produced this version. Null if the device lacks the preceding version. */
  mutationId: string | null;
  /** What differs from the preceding version in the list. */
  fields: Mutation["fields"];
  editedAt: string;
  receivedAt: string | null;
  /** Undefined for the current version. */
  attachmentIds?: string[];
};

/** Oldest first. */
export function listIncidentVersions(
  database: Database,
  incident: Incident,
): ReplayableVersion[] {
  const revisions = listRevisions(database, incident.id);
  const edits = [
    { id: incident.id, editedAt: incident.createdAt },
    ...revisions,
  ];
  const contents = [...revisions.map(({ snapshot }) => snapshot), incident];
  // A snapshot keeps the server's spelling of each instant.
  const fieldSets = contents.map((content) =>
    extractFields("incident", {
      ...content,
      occurredAt: new Date(content.occurredAt).toISOString(),
    }),
  );
  const versions = contents.map(({ updatedAt, receivedAt }, index) => ({
    mutationId:
      Date.parse(edits[index].editedAt) === Date.parse(updatedAt)
        ? edits[index].id
        : null,
    fields: getChangedFields(fieldSets[index - 1] ?? {}, fieldSets[index]),
    editedAt: updatedAt,
    receivedAt,
    attachmentIds: revisions
      .at(index)
      ?.snapshot.attachments.map(({ id }) => id),
  }));
  // A local revision can repeat a snapshot that another device's edit has also produced.
  return versions.filter(
    ({ mutationId, fields }) => mutationId || Object.keys(fields).length > 0,
  );
}

/** Includes removed attachments. */
export function listOwnedAttachments(
  database: Database,
  ownerId: string,
): Attachment[] {
  return database
    .select()
    .from(attachments)
    .where(eq(attachments.ownerId, ownerId))
    .orderBy(attachments.createdAt)
    .all();
}
