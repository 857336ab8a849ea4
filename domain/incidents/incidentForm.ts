import { z } from "zod";

import { MAX_ATTACHMENT_COUNT } from "@/constants/limits";
import { getChangedFields } from "@/domain/changedFields";
import { longTextSchema, shortTextSchema } from "@/domain/fieldSchemas";
import type { IncidentFields, IncidentSource } from "@/types/api";
import type { FileReference, ImportedFile } from "@/types/files";
import type { IncidentPrefill } from "@/types/navigation/incidents";
import type { Incident } from "@/types/records";

import { containsCoordinates, type Coordinates } from "./location";
import {
  getOccurrenceError,
  type OccurrenceInput,
  resolveOccurredAt,
  toOccurrenceInput,
} from "./occurrenceInput";

/** Sync merges per field, so the fields of one value are sent together or not at all. */
const FIELD_GROUPS = [
  ["occurredAt", "occurredAtPrecision", "timeZone"],
  ["location", "lat", "lng"],
] as const;

export const incidentFormSchema = z.object({
  categoryId: z.string().nullable().refine(Boolean, "Choose a category."),
  notes: longTextSchema,
  occurrence: z.custom<OccurrenceInput>().superRefine((occurrence, context) => {
    const message = getOccurrenceError(occurrence, new Date());
    if (message) context.addIssue({ code: "custom", message });
  }),
  severity: z.number().nullable().refine(Boolean, "Choose a severity."),
  contactIds: z.array(z.string()),
  childIds: z.array(z.string()),
  documentIds: z.array(z.string()),
  location: shortTextSchema,
  coordinates: z.custom<Coordinates | null>(),
  source: z.custom<IncidentSource>(),
  storedFiles: z.custom<FileReference[]>(),
  addedFiles: z.custom<ImportedFile[]>(),
});

export type IncidentFormValues = z.input<typeof incidentFormSchema>;

/** Everything that the editor needs to open again after the process ends. */
export type IncidentDraft = Pick<
  IncidentPrefill,
  "isAiDraft" | "errorMessage" | "calendarEventId"
> & {
  incidentId: string;
  /** The saved incident when editing began, or null for a new incident. */
  initialValues: IncidentFormValues | null;
  values: IncidentFormValues;
};

function toFormValues(
  fields: IncidentFields,
  occurrence: OccurrenceInput,
): IncidentFormValues {
  const { lat = null, lng = null } = fields;
  return {
    occurrence,
    categoryId: fields.categoryId ?? null,
    notes: fields.notes ?? "",
    severity: fields.severity ?? null,
    contactIds: fields.contactIds ?? [],
    childIds: fields.childIds ?? [],
    documentIds: fields.documentIds ?? [],
    location: fields.location ?? "",
    coordinates: lat === null || lng === null ? null : { lat, lng },
    source: fields.source ?? "manual",
    storedFiles: [],
    addedFiles: [],
  };
}

function getPrefilledOccurrence(
  { fields, isDateUnknown, statedTime }: IncidentPrefill,
  currentTime: Date,
  deviceTimeZone: string,
): OccurrenceInput {
  const precision = fields?.occurredAtPrecision ?? "minute";
  const timeZone = fields?.timeZone ?? deviceTimeZone;
  if (isDateUnknown || statedTime) {
    return {
      precision,
      timeZone,
      month: null,
      date: null,
      time: statedTime ?? null,
      initialInstant: null,
    };
  }
  return toOccurrenceInput({
    occurredAt: fields?.occurredAt ?? currentTime.toISOString(),
    occurredAtPrecision: precision,
    timeZone,
  });
}

export function createNewDraft(
  incidentId: string,
  prefill: IncidentPrefill,
  currentTime: Date,
  deviceTimeZone: string,
): IncidentDraft {
  const {
    fields = {},
    files = [],
    isAiDraft,
    errorMessage,
    calendarEventId,
  } = prefill;
  const occurrence = getPrefilledOccurrence(
    prefill,
    currentTime,
    deviceTimeZone,
  );
  const values = { ...toFormValues(fields, occurrence), addedFiles: files };
  return {
    incidentId,
    initialValues: null,
    values,
    isAiDraft,
    errorMessage,
    calendarEventId,
  };
}

export function createEditDraft(
  incident: Incident,
  storedFiles: FileReference[],
): IncidentDraft {
  const values = {
    ...toFormValues(incident, toOccurrenceInput(incident)),
    storedFiles,
  };
  return { incidentId: incident.id, initialValues: values, values };
}

export function toIncidentFields(values: IncidentFormValues): IncidentFields {
  const {
    occurrence,
    location,
    notes,
    contactIds,
    childIds,
    documentIds,
    source,
  } = values;
  const coordinates =
    values.coordinates && containsCoordinates(location, values.coordinates)
      ? values.coordinates
      : null;
  return {
    occurredAt: resolveOccurredAt(occurrence) ?? undefined,
    occurredAtPrecision: occurrence.precision,
    timeZone: occurrence.timeZone,
    categoryId: values.categoryId ?? undefined,
    severity: values.severity ?? undefined,
    // Sorted, so that deselecting and selecting the same record is not a change.
    contactIds: [...contactIds].sort(),
    childIds: [...childIds].sort(),
    documentIds: [...documentIds].sort(),
    location: location.trim() || null,
    lat: coordinates?.lat ?? null,
    lng: coordinates?.lng ?? null,
    notes,
    source,
  };
}

export function getEditedFields(
  initialValues: IncidentFormValues,
  values: IncidentFormValues,
): IncidentFields {
  const fields = toIncidentFields(values);
  const changedFields = getChangedFields(
    toIncidentFields(initialValues),
    fields,
  );
  const groupedNames = FIELD_GROUPS.filter((names) =>
    names.some((name) => name in changedFields),
  ).flat();
  return {
    ...changedFields,
    ...Object.fromEntries(groupedNames.map((name) => [name, fields[name]])),
  };
}

export function getRemainingFileCount({
  storedFiles,
  addedFiles,
}: Pick<IncidentFormValues, "storedFiles" | "addedFiles">): number {
  return MAX_ATTACHMENT_COUNT - storedFiles.length - addedFiles.length;
}
