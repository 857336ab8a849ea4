import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

export function LoadingState(): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.primary}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xl },
});
