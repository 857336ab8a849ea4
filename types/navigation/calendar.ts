import type { CalendarEvent } from "@/types/records";

export type CalendarParamList = {
  Calendar: undefined;
  EventDetail: { eventId: string };
  /** `date` is the "yyyy-MM-dd" of a new event. */
  EventEditor:
    | { event: CalendarEvent; date?: undefined }
    | { event?: undefined; date: string };
  OutcomeEditor: { event: CalendarEvent };
  ScheduleEditor: { childIds: string[] };
};
