import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import {
  FIXED_COLORS,
  MAX_COMPACT_FONT_SCALE,
  RADII,
  SPACING,
} from "@/constants/theme";

import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.negative,
  },
  count: { color: FIXED_COLORS.white },
});
