import { resolveOccurredAt } from "@/domain/incidents/occurrenceInput";
import type { DraftFields } from "@/types/api";
import type { IncidentPrefill } from "@/types/navigation/incidents";

import type { PendingRecording } from "./recording";

/** Empty when structuring was skipped. */
export type StructuringResult = {
  transcript?: string | null;
  fields?: DraftFields | null;
  errorMessage?: string;
};

export function buildVoicePrefill(
  { file, recordedAt, timeZone }: PendingRecording,
  { transcript, fields, errorMessage }: StructuringResult,
): IncidentPrefill {
  const commonFields = {
    source: "voice",
    notes: transcript ?? "",
    timeZone,
  } as const;
  if (!fields) {
    return {
      files: [file],
      errorMessage,
      fields: { ...commonFields, occurredAt: recordedAt },
    };
  }
  const { date, time, contactIds, childIds, location } = fields;
  const precision = date && !time ? "day" : "minute";
  const occurredAt = resolveOccurredAt({
    precision,
    timeZone,
    date,
    time,
    month: null,
    initialInstant: null,
  });
  return {
    files: [file],
    isAiDraft: true,
    isDateUnknown: !date,
    statedTime: !date && time ? time : undefined,
    fields: {
      ...commonFields,
      occurredAt: occurredAt ?? undefined,
      occurredAtPrecision: precision,
      categoryId: fields.categoryId ?? undefined,
      severity: fields.severity ?? undefined,
      contactIds,
      childIds,
      location,
    },
  };
}
