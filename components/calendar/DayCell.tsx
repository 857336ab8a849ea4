import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CalendarProps, DateData } from "react-native-calendars";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import {
  MAX_COMPACT_FONT_SCALE,
  RADII,
  TOUCH_TARGET_DP,
} from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

type DayCellProps = {
  date?: DateData;
  state?: string;
  marking?: NonNullable<CalendarProps["markedDates"]>[string];
  onPress?: (date?: DateData) => void;
};

export function DayCell({
  date,
  state,
  marking,
  onPress,
}: DayCellProps): ReactNode {
  const colors = useColors();
  const Container = marking?.disableTouchEvent ? View : Touchable;
  return (
    <Container
      accessible
      aria-label={marking?.accessibilityLabel}
      aria-selected={marking?.selected}
      style={styles.target}
      onPress={marking?.disableTouchEvent ? undefined : () => onPress?.(date)}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: marking?.color },
          marking?.selected && { borderColor: colors.primary },
        ]}
      >
        <Text
          variant={state === "today" ? "heading" : "body"}
          color={state === "today" ? "heading" : "text"}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {date?.day}
        </Text>
        <View
          style={[
            styles.eventMarker,
            marking?.marked && { backgroundColor: colors.primary },
          ]}
        />
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  target: {
    alignSelf: "stretch",
    minWidth: 0,
    minHeight: TOUCH_TARGET_DP,
    padding: 1,
  },
  cell: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADII.input,
  },
  eventMarker: { width: 6, height: 6, borderRadius: 3 },
});
