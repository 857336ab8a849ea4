import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Text } from "@/components/Text";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

const MAX_HEIGHT_DP = 96;
const MIN_HEIGHT_DP = 2;
const CORNER_RADIUS_DP = 6;

type WeekBarProps = { count: number; maxCount: number; isCurrentWeek: boolean };

export function WeekBar({
  count,
  maxCount,
  isCurrentWeek,
}: WeekBarProps): ReactNode {
  const colors = useColors();
  const height = MIN_HEIGHT_DP + Math.round((MAX_HEIGHT_DP * count) / maxCount);
  return (
    <>
      <Text
        variant={isCurrentWeek ? "captionStrong" : "caption"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {count}
      </Text>
      <View style={styles.bar}>
        <Svg width="100%" height={height}>
          {/* The rectangle extends past the viewport, so only its top corners are round. */}
          <Rect
            width="100%"
            height={height + 2 * CORNER_RADIUS_DP}
            rx={count === 0 ? 0 : CORNER_RADIUS_DP}
            fill={isCurrentWeek ? colors.primary : colors.accent}
          />
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  count: { textAlign: "center" },
  bar: { width: "78%", alignSelf: "center", overflow: "hidden" },
});
