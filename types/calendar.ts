import type { CalendarEvent } from "./records";

export type EventWithChildNames = CalendarEvent & { childNames: string[] };
