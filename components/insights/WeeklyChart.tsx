import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import {
  MAX_COMPACT_FONT_SCALE,
  SPACING,
  TOUCH_TARGET_DP,
} from "@/constants/theme";
import { formatCount, formatDate } from "@/domain/formatting";
import type { WeekCount } from "@/domain/insights/types";

import { WeekBar } from "./WeekBar";

const MAX_FITTING_WEEK_COUNT = 12;

type WeeklyChartProps<Bar> = {
  /** Oldest first. The last one is the current week. */
  bars: Bar[];
  /** The singular name of what is counted. */
  unit: string;
  caption: string;
  onBarPress?: (bar: Bar) => void;
};

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={styles.axisLabel}
    >
      {children}
    </Text>
  );
}

/** A long period scrolls sideways, and has a date under every bar. */
export function WeeklyChart<Bar extends WeekCount>({
  bars,
  unit,
  caption,
  onBarPress,
}: WeeklyChartProps<Bar>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isScrollable = bars.length > MAX_FITTING_WEEK_COUNT;
  const currentBar = bars[bars.length - 1];
  const maxCount = Math.max(1, ...bars.map(({ count }) => count));
  const Column = onBarPress ? Touchable : View;

  const columns = bars.map((bar) => {
    const { from } = bar.week;
    const weekName =
      bar === currentBar ? "This week" : `Week of ${formatDate(from, "date")}`;
    return (
      <Column
        key={from}
        accessible
        role={onBarPress ? "button" : "img"}
        aria-label={`${weekName}: ${formatCount(bar.count, unit)}`}
        style={[
          styles.column,
          isScrollable ? styles.fixedColumn : styles.flexibleColumn,
        ]}
        onPress={onBarPress && (() => onBarPress(bar))}
      >
        <WeekBar
          count={bar.count}
          maxCount={maxCount}
          isCurrentWeek={bar === currentBar}
        />
        {isScrollable && (
          <AxisLabel>{`${formatDate(from, "day")}\n${formatDate(from, "shortMonth")}`}</AxisLabel>
        )}
      </Column>
    );
  });

  if (isScrollable) {
    return (
      <View style={styles.chart}>
        <ScrollView
          ref={scrollRef}
          horizontal
          onContentSizeChange={() =>
            scrollRef.current?.scrollToEnd({ animated: false })
          }
        >
          {columns}
        </ScrollView>
        <AxisLabel>{`${caption} · Swipe for earlier weeks`}</AxisLabel>
      </View>
    );
  }
  return (
    <View style={styles.chart}>
      <View style={styles.row}>{columns}</View>
      <View style={styles.row}>
        <AxisLabel>{formatDate(bars[0].week.from, "dayAndMonth")}</AxisLabel>
        <View style={styles.caption}>
          <AxisLabel>{caption}</AxisLabel>
        </View>
        <AxisLabel>{formatDate(currentBar.week.from, "dayAndMonth")}</AxisLabel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  row: { flexDirection: "row" },
  column: { justifyContent: "flex-end" },
  fixedColumn: { width: TOUCH_TARGET_DP },
  flexibleColumn: { flex: 1, minWidth: 0 },
  caption: { flex: 1, paddingHorizontal: SPACING.xs },
  axisLabel: { textAlign: "center" },
});
