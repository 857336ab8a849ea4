import ICAL from "ical.js";

import type { CalendarEvent } from "@/types/records";

function toUtcTime(instant: string): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(instant), true);
}

/** Holds titles and times only: the file may go to a shared calendar, and notes and outcomes are private. */
export function buildICalendar(events: CalendarEvent[]): string {
  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Kinlog//Calendar//EN");
  for (const event of events) {
    const component = calendar.addSubcomponent(new ICAL.Component("vevent"));
    component.addPropertyWithValue("uid", event.id);
    // updatedAt would reveal when an outcome was recorded.
    component.addPropertyWithValue("dtstamp", toUtcTime(event.createdAt));
    component.addPropertyWithValue("dtstart", toUtcTime(event.startsAt));
    if (event.endsAt > event.startsAt)
      component.addPropertyWithValue("dtend", toUtcTime(event.endsAt));
    // ical.js escapes a line feed but not a carriage return.
    component.addPropertyWithValue(
      "summary",
      event.title.replace(/\r\n?/g, "\n"),
    );
  }
  return `${calendar.toString()}\r\n`;
}
