export type CalendarParamList = {
  Calendar: undefined;
  EventDetail: { eventId: string };
};
