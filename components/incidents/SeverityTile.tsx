import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SEVERITY_STYLES } from "@/constants/severity";
import { FIXED_COLORS, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

// Below this window width a fifth of the row cannot hold the longest label, so tiles fit their text and wrap.
const EQUAL_TILES_MIN_WIDTH_DP = 375;

type SeverityTileProps = {
  severity: number;
  /** The large number above the severity's label. */
  value: number;
  role: "radio" | "button";
  isSelected?: boolean;
  accessibilityLabel: string;
  onPress: () => void;
};

export function SeverityTile({
  severity,
  value,
  role,
  isSelected,
  accessibilityLabel,
  onPress,
}: SeverityTileProps): ReactNode {
  const colors = useColors();
  // The severity colors lack contrast as text on a dark surface.
  const isDark = useTheme().dark;
  const { width, fontScale } = useWindowDimensions();
  const hasEqualWidth = width / fontScale >= EQUAL_TILES_MIN_WIDTH_DP;
  const { label, color } = SEVERITY_STYLES[severity];
  const tileColors = isSelected
    ? { backgroundColor: color, borderColor: color }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      style={[styles.tile, hasEqualWidth && styles.equalWidth, tileColors]}
      onPress={() => onPress()}
    >
      <Text
        variant="title"
        style={[!isDark && { color }, isSelected && styles.selectedText]}
      >
        {value.toLocaleString()}
      </Text>
      <Text
        variant="captionStrong"
        color="textSecondary"
        style={isSelected && styles.selectedText}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function SeverityTileRow({
  role,
  children,
}: PropsWithChildren<{ role?: "radiogroup" }>): ReactNode {
  return (
    <View role={role} style={styles.row}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.badge,
  },
  equalWidth: { flexBasis: 0, paddingHorizontal: 0 },
  selectedText: { color: FIXED_COLORS.white },
});
