import type { IncidentPrefill } from "@/types/navigation/incidents";

import {
  createNewDraft,
  getEditedFields,
  incidentFormSchema,
  toIncidentFields,
} from "./incidentForm";
import { insertCoordinates } from "./location";

const COORDINATES = { lat: 40.7128, lng: -74.006 };

function createValues(prefill: IncidentPrefill = {}) {
  const { values } = createNewDraft(
    "incident",
    prefill,
    new Date("2026-03-10T17:40:00Z"),
    "UTC",
  );
  return { ...values, categoryId: "category", severity: 3 };
}

test.each([
  [10_000, true],
  [10_001, false],
])(
  "notes of %i characters have success=%s",
  (characterCount, expectedSuccess) => {
    const values = { ...createValues(), notes: "x".repeat(characterCount) };

    expect(incidentFormSchema.safeParse(values).success).toBe(expectedSuccess);
  },
);

test("a stated time without a date leaves the date empty", () => {
  expect(
    createValues({ isDateUnknown: true, statedTime: "17:15" }).occurrence,
  ).toMatchObject({ date: null, time: "17:15" });
});

test("an edit contains only the changed field", () => {
  const values = createValues();

  expect(getEditedFields(values, { ...values, notes: "Edited" })).toEqual({
    notes: "Edited",
  });
});

test("a changed time is sent with its precision and zone", () => {
  const values = createValues();

  expect(
    getEditedFields(values, {
      ...values,
      occurrence: { ...values.occurrence, time: "09:00" },
    }),
  ).toEqual({
    occurredAt: "2026-03-10T09:00:00.000Z",
    occurredAtPrecision: "minute",
    timeZone: "UTC",
  });
});

test("selecting the same contacts in another order is not an edit", () => {
  const values = createValues({ fields: { contactIds: ["first", "second"] } });

  expect(
    getEditedFields(values, { ...values, contactIds: ["second", "first"] }),
  ).toEqual({});
});

test("deleting the coordinates from the location text clears lat and lng", () => {
  const values = {
    ...createValues(),
    coordinates: COORDINATES,
    location: "Library",
  };

  expect(toIncidentFields(values)).toMatchObject({
    location: "Library",
    lat: null,
    lng: null,
  });
});

test("new coordinates replace the previous ones and keep typed text", () => {
  expect(
    insertCoordinates(
      "Library 40.71280, -74.00600",
      { lat: 51.5, lng: 0.1 },
      COORDINATES,
    ),
  ).toBe("Library 51.50000, 0.10000");
});
