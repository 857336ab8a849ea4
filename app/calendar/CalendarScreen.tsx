import { parseISO } from "date-fns";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EventCard } from "@/components/calendar/EventCard";
import { MonthGrid } from "@/components/calendar/MonthGrid";
import { ChipSelect } from "@/components/ChipSelect";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { SectionHeading } from "@/components/SectionHeading";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { isEventOnDate } from "@/domain/calendar/agenda";
import { toCalendarDate } from "@/domain/dates";
import { formatDate } from "@/domain/formatting";
import { listOptions } from "@/domain/listOptions";
import { type CalendarState, useCalendar } from "@/hooks/calendar/useCalendar";
import type { MonthView } from "@/services/calendar/monthView";

import { AgendaList } from "./AgendaList";

const VIEW_MODE_OPTIONS = listOptions({ month: "Month", agenda: "Agenda" });

function MonthContent({
  calendar,
  events,
  overnightPlans,
}: MonthView & { calendar: CalendarState }): ReactNode {
  const { selectedDate, handleDateSelect, handlePlanSelect, handleEventPress } =
    calendar;
  const planIndex = Math.min(calendar.planIndex, overnightPlans.length - 1);
  const selectedDateEvents = events.filter((event) =>
    isEventOnDate(event, selectedDate),
  );
  return (
    <>
      {overnightPlans.length > 1 && (
        <ChipSelect
          label="Show nights for"
          options={overnightPlans.map(({ childNames }, index) => ({
            id: index,
            name: childNames.join(", ") || "The children",
          }))}
          value={planIndex}
          onChange={handlePlanSelect}
        />
      )}
      <MonthGrid
        month={parseISO(selectedDate)}
        events={events}
        parentsByDate={overnightPlans.at(planIndex)?.parentsByDate}
        selectedDate={selectedDate}
        onMonthChange={(month) => handleDateSelect(toCalendarDate(month))}
        onDatePress={handleDateSelect}
      />
      <SectionHeading title={formatDate(selectedDate, "fullDate")} />
      {selectedDateEvents.map((event) => (
        <EventCard key={event.id} event={event} onPress={handleEventPress} />
      ))}
      {selectedDateEvents.length === 0 && (
        <Text color="textSecondary">No events on this day.</Text>
      )}
    </>
  );
}

export function CalendarScreen(): ReactNode {
  const calendar = useCalendar();
  return (
    <Screen
      title="Calendar"
      onBack={calendar.handleBack}
      actions={
        <IconButton
          icon="plus"
          label="Add event"
          onPress={calendar.handleEventAdd}
        />
      }
    >
      <View style={styles.viewModes}>
        <ChipSelect
          options={VIEW_MODE_OPTIONS}
          value={calendar.viewMode}
          onChange={calendar.handleViewModeChange}
        />
      </View>
      {calendar.viewMode === "agenda" ? (
        <AgendaList
          onEventPress={calendar.handleEventPress}
          onEventAdd={calendar.handleEventAdd}
        />
      ) : (
        <ScrollContent style={styles.month}>
          <QueryContent query={calendar.monthQuery}>
            {(monthView) => <MonthContent calendar={calendar} {...monthView} />}
          </QueryContent>
          <Section>
            <ListRow
              icon="calendar-sync-outline"
              title="Set up a parenting schedule"
              description="Plan handovers from a pattern"
              onPress={calendar.handleScheduleAdd}
            />
            <ListRow
              icon="export-variant"
              title="Export calendar"
              description="Titles and times only, as an .ics file"
              onPress={calendar.handleExport}
            />
          </Section>
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewModes: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  month: { paddingTop: SPACING.sm },
});
