import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

const BAR_WIDTH_DP = 4;
const MAX_BAR_HEIGHT_DP = 56;

type LevelMeterProps = { levels: number[]; isActive: boolean };

export function LevelMeter({ levels, isActive }: LevelMeterProps): ReactNode {
  const colors = useColors();
  const backgroundColor = isActive ? colors.primary : colors.outline;
  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          testID="level-bar"
          style={[
            styles.bar,
            {
              backgroundColor,
              height: Math.max(BAR_WIDTH_DP, level * MAX_BAR_HEIGHT_DP),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: MAX_BAR_HEIGHT_DP,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  bar: { width: BAR_WIDTH_DP, borderRadius: RADII.full },
});
