import { addMilliseconds } from "date-fns";

import {
  getEditedFields,
  type IncidentDraft,
  type IncidentFormValues,
  toIncidentFields,
} from "@/domain/incidents/incidentForm";
import type { Database } from "@/services/database/database";
import { listAttachments } from "@/services/database/queries/attachments";
import { deleteDraft } from "@/services/database/queries/drafts";
import { findIncident } from "@/services/database/queries/incidents";
import {
  buildCurrentVersion,
  insertRevision,
} from "@/services/database/queries/revisions";
import { findRecord } from "@/services/database/recordTables";
import {
  createAttachment,
  createRecord,
  deleteRecord,
  updateRecord,
  type WriteContext,
} from "@/services/sync/localWrites";
import type { ImportedFile } from "@/types/files";
import type { Incident } from "@/types/records";

/** Writes one mutation and one revision with the same ID, or nothing when the form is unchanged. */
function editIncident(
  context: WriteContext,
  incident: Incident,
  initialValues: IncidentFormValues,
  values: IncidentFormValues,
): void {
  const { transaction, currentTime } = context;
  const editedFields = getEditedFields(initialValues, values);
  const hasFile = (
    { storedFiles }: IncidentFormValues,
    fileId: string,
  ): boolean => storedFiles.some(({ id }) => id === fileId);
  // An attachment that another device added while the form was open is in neither list.
  const removedAttachments = listAttachments(transaction, incident.id).filter(
    ({ id }) => hasFile(initialValues, id) && !hasFile(values, id),
  );
  const changeCount =
    Object.keys(editedFields).length +
    removedAttachments.length +
    values.addedFiles.length;
  if (changeCount === 0) return;

  const snapshot = buildCurrentVersion(transaction, incident);
  // This mutation precedes the attachment mutations, so the server's snapshot lists the same files.
  const mutationId = updateRecord(
    context,
    "incident",
    incident.id,
    editedFields,
  );
  insertRevision(transaction, {
    id: mutationId,
    incidentId: incident.id,
    snapshot,
    editedAt: currentTime.toISOString(),
  });
  for (const { id } of removedAttachments)
    deleteRecord(context, "attachment", id);
}

/**
 * The server rejects a reference to a record that was purged while the draft existed, and the
 * form has no chip to deselect it. A reference of the stored incident may only be not pulled yet.
 */
function omitPurgedReferences(
  database: Database,
  values: IncidentFormValues,
  incident: Incident | undefined,
): IncidentFormValues {
  const listValidIds = (
    entityType: "contact" | "child" | "document",
  ): string[] =>
    values[`${entityType}Ids`].filter(
      (id) =>
        incident?.[`${entityType}Ids`].includes(id) ||
        findRecord(database, entityType, id),
    );
  return {
    ...values,
    contactIds: listValidIds("contact"),
    childIds: listValidIds("child"),
    documentIds: listValidIds("document"),
  };
}

function writeIncident(context: WriteContext, draft: IncidentDraft): string {
  const { incidentId, initialValues } = draft;
  const incident = findIncident(context.transaction, incidentId);
  const values = omitPurgedReferences(
    context.transaction,
    draft.values,
    incident,
  );
  if (!initialValues)
    return createRecord(
      context,
      "incident",
      toIncidentFields(values),
      incidentId,
    );
  // The incident was purged while the draft existed, and a purged ID cannot be used again.
  if (!incident)
    return createRecord(context, "incident", toIncidentFields(values));
  editIncident(context, incident, initialValues, values);
  return incidentId;
}

function attachFiles(
  context: WriteContext,
  ownerId: string,
  files: ImportedFile[],
): void {
  for (const [index, file] of files.entries()) {
    // Distinct createdAt values keep a series of screenshots in order on other devices.
    const currentTime = addMilliseconds(context.currentTime, index);
    createAttachment({ ...context, currentTime }, file, {
      ownerType: "incident",
      ownerId,
    });
  }
}

function linkCalendarEvent(
  context: WriteContext,
  eventId: string,
  incidentId: string,
): void {
  const event = findRecord(context.transaction, "calendar_event", eventId);
  if (event && !event.deletedAt)
    updateRecord(context, "calendar_event", eventId, { incidentId });
}

/** Saves a validated draft, deletes its stored copy and returns the incident's ID. */
export function saveIncident(
  context: WriteContext,
  draft: IncidentDraft,
): string {
  const incidentId = writeIncident(context, draft);
  attachFiles(context, incidentId, draft.values.addedFiles);
  if (draft.calendarEventId)
    linkCalendarEvent(context, draft.calendarEventId, incidentId);
  deleteDraft(context.transaction, draft.incidentId);
  return incidentId;
}
