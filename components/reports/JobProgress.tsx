import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";

import { Text } from "@/components/Text";
import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

type JobProgressProps = {
  label: string;
  /** From 0 to 1. */
  progress: number;
};

export function JobProgress({ label, progress }: JobProgressProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color="textSecondary">
          {Math.round(progress * 100)}%
        </Text>
      </View>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={label}
          progress={progress}
          color={colors.primary}
          style={[styles.bar, { backgroundColor: colors.divider }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: "stretch",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
  bar: { height: SPACING.sm, borderRadius: RADII.full },
});
