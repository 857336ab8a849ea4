import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/Text";
import { MAX_COMPACT_FONT_SCALE, SHADOWS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

/** Keeps a screen's main action in view under its scrolling content. */
export function ActionBar({
  status,
  children,
}: PropsWithChildren<{ status?: string }>): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.section,
          paddingBottom: insets.bottom + SPACING.md,
        },
      ]}
    >
      {status !== undefined && (
        <Text
          aria-live="polite"
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.status}
        >
          {status}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    boxShadow: SHADOWS.header,
  },
  status: { textAlign: "center" },
});
