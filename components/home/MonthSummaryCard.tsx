import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

const BADGE_SIZE_DP = 72;

export function MonthSummaryCard({
  incidentCount,
  children,
}: PropsWithChildren<{ incidentCount: number }>): ReactNode {
  const colors = useColors();
  const caption =
    incidentCount === 1 ? "incident this month" : "incidents this month";
  const badge = (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: colors.primary }]}
    >
      <Text
        variant="displayLarge"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {incidentCount}
      </Text>
    </View>
  );
  return (
    <Card badge={badge}>
      <Text variant="bodyStrong" aria-label={`${incidentCount} ${caption}`}>
        {caption}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: BADGE_SIZE_DP,
    minHeight: BADGE_SIZE_DP,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.badge,
  },
});
