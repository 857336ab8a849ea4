import { shiftCalendarDate, toCalendarDate } from "@/domain/dates";
import { groupBy } from "@/domain/groupBy";
import type { CalendarEvent } from "@/types/records";

/** The nights from `handover` until the next handover of its series, as inclusive "yyyy-MM-dd" dates. */
export type Stay = {
  handover: CalendarEvent;
  firstNight: string;
  lastNight: string;
};

function listSeriesStays(handovers: CalendarEvent[]): Stay[] {
  const dates = handovers.map(({ startsAt, timeZone }) =>
    toCalendarDate(startsAt, timeZone),
  );
  return handovers.map((handover, index) => {
    const endDate = handover.repeatUntil ?? dates[index];
    const nextDate = dates.at(index + 1);
    return {
      handover,
      firstNight: dates[index],
      lastNight:
        nextDate && nextDate <= endDate
          ? shiftCalendarDate(nextDate, -1)
          : endDate,
    };
  });
}

/** `handovers` are in ascending order. */
export function listStays(handovers: CalendarEvent[]): Stay[] {
  const handoversBySeries = groupBy(handovers, ({ seriesId }) => seriesId);
  return [...handoversBySeries.values()].flatMap(listSeriesStays);
}
