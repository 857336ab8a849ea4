import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { SEVERITY_STYLES } from "@/constants/severity";
import { FIXED_COLORS, RADII, SPACING } from "@/constants/theme";
import { formatSeverity } from "@/domain/incidents/summary";

export function SeverityPill({ severity }: { severity: number }): ReactNode {
  return (
    <View
      testID="severity-pill"
      style={[
        styles.pill,
        { backgroundColor: SEVERITY_STYLES[severity].color },
      ]}
    >
      <Text variant="captionStrong" style={styles.label}>
        {formatSeverity(severity)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "flex-start",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.full,
  },
  label: { color: FIXED_COLORS.white },
});
