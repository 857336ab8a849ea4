import { differenceInMinutes, formatDistanceStrict } from "date-fns";

import { formatDate } from "@/domain/formatting";
import type { Incident, IncidentRevision } from "@/types/records";

import { formatOccurrence } from "./occurrenceText";
import { formatNames } from "./references";
import { formatSeverity } from "./summary";

export type IncidentVersion = IncidentRevision["snapshot"];
export type FieldChange = {
  label: string;
  previousText: string;
  nextText: string;
};

export type IncidentEdit = {
  revisionId: string;
  editedAt: string;
  /** When the server received the edit; null until then. */
  receivedAt: string | null;
  replacedVersion: IncidentVersion;
  replacesOriginal: boolean;
  changes: FieldChange[];
};

type ComparedField = {
  label: string;
  getText: (version: IncidentVersion) => string;
  /** References compare by ID, so that renaming a contact is not shown as an edit. */
  getIds?: (version: IncidentVersion) => string[];
};

const COMPARED_FIELDS: ComparedField[] = [
  {
    label: "Category",
    getText: ({ categoryName }) => categoryName,
    getIds: ({ categoryId }) => [categoryId],
  },
  { label: "Notes", getText: ({ notes }) => notes },
  { label: "Time", getText: formatOccurrence },
  { label: "Severity", getText: ({ severity }) => formatSeverity(severity) },
  {
    label: "People",
    getText: ({ contactNames }) => formatNames(contactNames),
    getIds: ({ contactIds }) => contactIds,
  },
  {
    label: "Children",
    getText: ({ childNames }) => formatNames(childNames),
    getIds: ({ childIds }) => childIds,
  },
  { label: "Location", getText: ({ location }) => location ?? "" },
  {
    label: "Evidence",
    getText: ({ attachments }) =>
      attachments.map(({ fileName }) => fileName).join(", "),
    getIds: ({ attachments }) => attachments.map(({ id }) => id),
  },
  {
    label: "Cited documents",
    getText: ({ documentTitles }) => formatNames(documentTitles),
    getIds: ({ documentIds }) => documentIds,
  },
];

function getComparisonKey(
  { getText, getIds }: ComparedField,
  version: IncidentVersion,
): string {
  return getIds ? [...getIds(version)].sort().join() : getText(version);
}

function compareVersions(
  previous: IncidentVersion,
  next: IncidentVersion,
): FieldChange[] {
  return COMPARED_FIELDS.filter(
    (field) =>
      getComparisonKey(field, previous) !== getComparisonKey(field, next),
  ).map(({ label, getText }) => ({
    label,
    previousText: getText(previous),
    nextText: getText(next),
  }));
}

/** Takes `revisions` oldest first, and returns the edits newest first. */
export function listEdits(
  revisions: IncidentRevision[],
  currentVersion: IncidentVersion,
): IncidentEdit[] {
  return revisions
    .map(({ id, editedAt, snapshot }, index) => {
      const nextVersion = revisions.at(index + 1)?.snapshot ?? currentVersion;
      return {
        revisionId: id,
        editedAt,
        receivedAt: nextVersion.receivedAt,
        replacedVersion: snapshot,
        replacesOriginal: index === 0,
        changes: compareVersions(snapshot, nextVersion),
      };
    })
    .reverse();
}

/** Returns a title such as "Notes, time and severity edited". */
export function describeChanges(changes: FieldChange[]): string {
  if (changes.length === 0) return "Saved with no changes";
  const labels = changes.map(({ label }, index) =>
    index === 0 ? label : label.toLowerCase(),
  );
  const lastLabel = labels.pop();
  return labels.length === 0
    ? `${lastLabel} edited`
    : `${labels.join(", ")} and ${lastLabel} edited`;
}

export function describeLoggingDelay({
  occurredAt,
  occurredAtPrecision,
  createdAt,
}: Pick<Incident, "occurredAt" | "occurredAtPrecision" | "createdAt">): string {
  const delayMinutes = differenceInMinutes(createdAt, occurredAt);
  if (occurredAtPrecision !== "minute" || delayMinutes < 0) return "Logged";
  if (delayMinutes === 0) return "Logged when it happened";
  return `Logged ${formatDistanceStrict(createdAt, occurredAt)} after it happened`;
}

export function describeReceipt(receivedAt: string | null): string {
  return receivedAt
    ? `Received ${formatDate(receivedAt, "dateTime")}`
    : "Not backed up yet";
}
