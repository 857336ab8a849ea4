import { index, sqliteTable, text } from "drizzle-orm/sqlite-core";

import {
  editableColumns,
  idList,
  timestamp,
} from "@/services/database/columns";
import type { EventOutcome, EventType, Parent, Recurrence } from "@/types/api";

export const calendarEvents = sqliteTable(
  "calendar_event",
  {
    ...editableColumns,
    title: text().notNull(),
    type: text().$type<EventType>().notNull().default("other"),
    startsAt: timestamp().notNull(),
    endsAt: timestamp().notNull(),
    timeZone: text().notNull(),
    childIds: idList().notNull().default([]),
    notes: text().notNull().default(""),
    seriesId: text(),
    recurrence: text().$type<Recurrence>(),
    repeatUntil: text(),
    receivingParent: text().$type<Parent>(),
    outcome: text().$type<EventOutcome>(),
    actualAt: timestamp(),
    responsibleParent: text().$type<Parent>(),
    incidentId: text(),
    outcomeReceivedAt: timestamp(),
  },
  (table) => [index("calendar_event_starts_at").on(table.startsAt)],
);
