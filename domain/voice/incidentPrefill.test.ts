import { createNewDraft } from "@/domain/incidents/incidentForm";
import { PENDING_RECORDING } from "@/test-utils/voiceRecords";
import type { DraftFields } from "@/types/api";

import { buildVoicePrefill, type StructuringResult } from "./incidentPrefill";

const BLANK_FIELDS: DraftFields = {
  categoryId: null,
  date: null,
  time: null,
  contactIds: [],
  childIds: [],
  location: null,
  severity: null,
};

function buildDraft(result: StructuringResult) {
  return createNewDraft(
    "incident",
    buildVoicePrefill(PENDING_RECORDING, result),
    new Date(),
    "Asia/Tokyo",
  );
}

test("a spoken date and time are local to the recording's time zone", () => {
  const prefill = buildVoicePrefill(PENDING_RECORDING, {
    fields: { ...BLANK_FIELDS, date: "2026-03-07", time: "16:00" },
  });

  expect(prefill.fields?.occurredAt).toBe("2026-03-07T21:00:00.000Z");
});

test("a date without a time has day precision", () => {
  const { values } = buildDraft({
    fields: { ...BLANK_FIELDS, date: "2026-03-07" },
  });

  expect(values.occurrence).toMatchObject({
    precision: "day",
    date: "2026-03-07",
    time: null,
  });
});

test("a time without a date leaves the date blank", () => {
  const { values } = buildDraft({ fields: { ...BLANK_FIELDS, time: "16:00" } });

  expect(values.occurrence).toMatchObject({ date: null, time: "16:00" });
});

test("fields that were not spoken stay blank", () => {
  const { values } = buildDraft({ fields: BLANK_FIELDS });

  expect(values).toMatchObject({
    categoryId: null,
    severity: null,
    location: "",
    occurrence: { date: null, time: null },
  });
});

test("a failed extraction keeps the transcript", () => {
  const { values } = buildDraft({
    transcript: "He was late.",
    errorMessage: "Failed.",
  });

  expect(values.notes).toBe("He was late.");
});
