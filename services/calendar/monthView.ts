import { endOfMonth, startOfMonth } from "date-fns";

import { toCalendarDate } from "@/domain/dates";
import type { Database } from "@/services/database/database";
import {
  listEventsBetween,
  listOvernights,
} from "@/services/database/queries/calendar";
import type { EventWithChildNames } from "@/types/calendar";

export type MonthView = {
  events: EventWithChildNames[];
  overnightPlans: ReturnType<typeof listOvernights>;
};

export function readMonthView(database: Database, dayInMonth: Date): MonthView {
  const from = startOfMonth(dayInMonth);
  const to = endOfMonth(dayInMonth);
  return {
    events: listEventsBetween(database, from, to),
    overnightPlans: listOvernights(database, {
      from: toCalendarDate(from),
      to: toCalendarDate(to),
    }),
  };
}
