import type { attachments } from "@/services/database/schema/attachments";
import type { calendarEvents } from "@/services/database/schema/calendar";
import type {
  children,
  contacts,
  documents,
  keyInfoEntries,
} from "@/services/database/schema/family";
import type {
  categories,
  incidentRevisions,
  incidents,
} from "@/services/database/schema/incidents";

export type Attachment = typeof attachments.$inferSelect;
export type CalendarEvent = typeof calendarEvents.$inferSelect;
export type Category = typeof categories.$inferSelect;
export type Child = typeof children.$inferSelect;
export type Contact = typeof contacts.$inferSelect;
export type FamilyDocument = typeof documents.$inferSelect;
export type Incident = typeof incidents.$inferSelect;
export type IncidentRevision = typeof incidentRevisions.$inferSelect;
export type KeyInfo = typeof keyInfoEntries.$inferSelect;
