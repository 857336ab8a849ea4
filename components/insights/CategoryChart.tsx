import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { formatCount } from "@/domain/formatting";
import type { CategoryGroup } from "@/domain/insights/types";
import { useColors } from "@/hooks/ui/useColors";

const BAR_HEIGHT_DP = 14;
const DOT_DIAMETER_DP = 10;
const NAME_WIDTH_DP = 108;
const MIN_TRACK_WIDTH_DP = 112;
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
  const { fontScale } = useWindowDimensions();
  const maxCount = Math.max(...groups.map(({ count }) => count));
  return (
    <View>
      {groups.map((group) => (
        <Touchable
          key={group.name}
          aria-label={`${group.name}: ${formatCount(group.count, "incident")}`}
          style={[styles.row, styles.wrappingRow]}
          onPress={() => onGroupPress(group)}
        >
          <View
            style={[
              styles.dot,
              { backgroundColor: group.colour ?? colors.outline },
            ]}
          />
          <Text
            variant="detail"
            style={[styles.name, { width: NAME_WIDTH_DP * fontScale }]}
          >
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
  // With large text, the bar moves below its name.
  wrappingRow: { flexWrap: "wrap", alignContent: "center", rowGap: 0 },
  dot: {
    width: DOT_DIAMETER_DP,
    height: DOT_DIAMETER_DP,
    borderRadius: RADII.full,
  },
  name: { maxWidth: "90%" },
  track: { flexGrow: 1, flexBasis: MIN_TRACK_WIDTH_DP },
});
