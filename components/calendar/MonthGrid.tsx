import {
  addDays,
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  startOfISOWeek,
  startOfMonth,
} from "date-fns";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { IconButton } from "@/components/IconButton";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import {
  type ColorName,
  MAX_COMPACT_FONT_SCALE,
  SPACING,
} from "@/constants/theme";
import { isEventOnDate } from "@/domain/calendar/agenda";
import { NIGHT_LABELS } from "@/domain/calendar/labels";
import type { EventTimes } from "@/domain/calendar/recurrence";
import { toCalendarDate } from "@/domain/dates";
import { formatCount, formatDate } from "@/domain/formatting";
import { listOptions } from "@/domain/listOptions";
import { useColors } from "@/hooks/ui/useColors";
import type { Parent } from "@/types/api";

import { DayCell } from "./DayCell";

const NIGHT_COLORS: Record<Parent, ColorName> = {
  owner: "card",
  coparent: "notesBackground",
};
const CALENDAR_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 0,
};

type MonthGridProps = {
  /** Any day of the month to show. */
  month: Date;
  events: EventTimes[];
  parentsByDate?: Record<string, Parent>;
  selectedDate?: string;
  onMonthChange: (month: Date) => void;
  onDatePress?: (date: string) => void;
};

function WeekdayRow(): ReactNode {
  const monday = startOfISOWeek(0);
  return (
    <View aria-hidden style={styles.row}>
      {eachDayOfInterval({ start: monday, end: addDays(monday, 6) }).map(
        (day) => (
          <Text
            key={day.getDay()}
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.centeredText}
          >
            {formatDate(day, "shortWeekday")}
          </Text>
        ),
      )}
    </View>
  );
}

function NightLegend(): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {listOptions(NIGHT_LABELS).map(({ id, name }) => (
        <View key={id} style={styles.row}>
          <View
            style={[
              styles.swatch,
              {
                backgroundColor: colors[NIGHT_COLORS[id]],
                borderColor: colors.outline,
              },
            ]}
          />
          <Text variant="detail">{name}</Text>
        </View>
      ))}
    </View>
  );
}

export function MonthGrid({
  month,
  events,
  parentsByDate,
  selectedDate,
  onMonthChange,
  onDatePress,
}: MonthGridProps): ReactNode {
  const colors = useColors();
  const firstDay = startOfMonth(month);
  const markings = eachDayOfInterval({
    start: firstDay,
    end: endOfMonth(month),
  }).map((day) => {
    const date = toCalendarDate(day);
    const parent = parentsByDate?.[date];
    const eventCount = events.filter((event) =>
      isEventOnDate(event, date),
    ).length;
    const descriptions = [
      formatDate(day, "fullDate"),
      formatCount(eventCount, "event"),
      parent && NIGHT_LABELS[parent],
    ];
    const marking = {
      accessibilityLabel: descriptions.filter(Boolean).join(", "),
      color: parent && colors[NIGHT_COLORS[parent]],
      marked: eventCount > 0,
      selected: date === selectedDate,
      disableTouchEvent: !onDatePress,
    };
    return [date, marking];
  });

  return (
    <Section>
      <View style={[styles.row, styles.navigation]}>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label="Previous month"
          onPress={() => onMonthChange(addMonths(firstDay, -1))}
        />
        <Text
          role="heading"
          variant="heading"
          color="heading"
          style={styles.centeredText}
        >
          {formatDate(firstDay, "monthAndYear")}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-right"
          label="Next month"
          onPress={() => onMonthChange(addMonths(firstDay, 1))}
        />
      </View>
      <Calendar
        key={toCalendarDate(firstDay)}
        current={toCalendarDate(firstDay)}
        firstDay={1}
        hideExtraDays
        markedDates={Object.fromEntries(markings)}
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={styles.calendar}
        onDayPress={({ dateString }) => onDatePress?.(dateString)}
      />
      {parentsByDate && <NightLegend />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  navigation: { margin: -SPACING.sm },
  centeredText: { flex: 1, paddingVertical: SPACING.xs, textAlign: "center" },
  calendar: { marginHorizontal: -SPACING.md },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.lg,
  },
  swatch: {
    width: 16,
    height: 16,
    marginRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: 4,
  },
});
