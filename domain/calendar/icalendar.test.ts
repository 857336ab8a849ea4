import ICAL from "ical.js";

import type { CalendarEvent } from "@/types/records";

import { buildICalendar } from "./icalendar";

const EVENT = {
  id: "event-id",
  title: "Handover",
  notes: "Private note",
  outcome: "missed",
  createdAt: "2027-01-01T00:00:00.000Z",
  startsAt: "2027-01-08T22:00:00.000Z",
  endsAt: "2027-01-08T23:00:00.000Z",
} as CalendarEvent;

function exportAndParse(event: CalendarEvent) {
  return new ICAL.Event(
    ICAL.Component.fromString(buildICalendar([event])).getFirstSubcomponent(
      "vevent",
    )!,
  );
}

test("an exported event keeps its times", () => {
  const { startDate, endDate } = exportAndParse(EVENT);

  expect([startDate.toJSDate(), endDate.toJSDate()]).toEqual([
    new Date(EVENT.startsAt),
    new Date(EVENT.endsAt),
  ]);
});

test("a title that contains iCalendar syntax stays text", () => {
  const title = "Zoë; swim, 5:00\nEND:VEVENT";

  expect(exportAndParse({ ...EVENT, title }).summary).toBe(title);
});

test("notes and outcomes are not exported", () => {
  expect(buildICalendar([EVENT])).not.toMatch(/Private note|missed/i);
});
