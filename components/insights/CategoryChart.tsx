import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { formatCount } from "@/domain/formatting";
import type { CategoryGroup } from "@/domain/insights/types";
import { useColors } from "@/hooks/ui/useColors";

const BAR_HEIGHT_DP = 14;
// The rest of the track is for the count.
const MAX_BAR_WIDTH_PERCENT = 76;

type CategoryChartProps = {
  groups: CategoryGroup[];
  onGroupPress: (group: CategoryGroup) => void;
};

export function CategoryChart({
  groups,
  onGroupPress,
}: CategoryChartProps): ReactNode {
  const colors = useColors();
  const maxCount = Math.max(...groups.map(({ count }) => count));
  return (
    <View>
      {groups.map((group) => (
        <Touchable
          key={group.name}
          aria-label={`${group.name}: ${formatCount(group.count, "incident")}`}
          style={styles.row}
          onPress={() => onGroupPress(group)}
        >
          <Text variant="detail" style={styles.name}>
            {group.name}
          </Text>
          <View style={[styles.row, styles.track]}>
            <View
              style={{
                width: `${(MAX_BAR_WIDTH_PERCENT * group.count) / maxCount}%`,
              }}
            >
              <Svg width="100%" height={BAR_HEIGHT_DP}>
                <Rect
                  width="100%"
                  height={BAR_HEIGHT_DP}
                  rx={BAR_HEIGHT_DP / 2}
                  fill={colors.accent}
                />
              </Svg>
            </View>
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {group.count}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  name: { width: "40%" },
  track: { flex: 1 },
});
