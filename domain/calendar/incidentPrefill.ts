import { formatDate } from "@/domain/formatting";
import type { IncidentPrefill } from "@/types/navigation/incidents";
import type { CalendarEvent, Category, Contact } from "@/types/records";

function describeEvent(
  { title, startsAt, actualAt, responsibleParent }: CalendarEvent,
  coparentName = "The co-parent",
): string {
  const subject = responsibleParent === "owner" ? "I" : coparentName;
  const result = actualAt
    ? `${subject} arrived on ${formatDate(actualAt, "dateTime")}`
    : `${subject} missed it`;
  return `${title} was planned for ${formatDate(startsAt, "dateTime")}. ${result}.`;
}

/** Builds the incident for a late or missed `event`. */
export function buildEventIncidentPrefill(
  event: CalendarEvent,
  categories: Category[],
  contacts: Contact[],
): IncidentPrefill {
  const categoryName =
    event.outcome === "late" ? "Late handover" : "Missed visit";
  const coparents = contacts.filter(({ relation }) => relation === "coparent");
  // With several co-parents, the event does not say which one it concerns.
  const coparent = coparents.length === 1 ? coparents[0] : undefined;
  return {
    calendarEventId: event.id,
    fields: {
      occurredAt: event.actualAt ?? event.startsAt,
      categoryId: categories.find(
        ({ name, archived }) => name === categoryName && !archived,
      )?.id,
      childIds: event.childIds,
      contactIds: coparent ? [coparent.id] : [],
      notes: describeEvent(event, coparent?.name),
    },
  };
}
