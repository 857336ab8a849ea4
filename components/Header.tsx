import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  MAX_COMPACT_FONT_SCALE,
  RADII,
  SHADOWS,
  SPACING,
  TOUCH_TARGET_DP,
} from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const LARGE_TITLE_MIN_WIDTH_DP = 360;

export type HeaderProps = {
  title: string;
  onBack?: () => void;
  /** Forms show a close button in place of the back button. */
  onClose?: () => void;
  actions?: ReactNode;
};

export function Header({
  title,
  onBack,
  onClose,
  actions,
}: HeaderProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View
      style={[
        styles.band,
        { backgroundColor: colors.card, paddingTop: insets.top + SPACING.md },
      ]}
    >
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <View style={[styles.title, { backgroundColor: colors.surface }]}>
        <Text
          role="heading"
          variant={width < LARGE_TITLE_MIN_WIDTH_DP ? "heading" : "title"}
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: SHADOWS.header,
  },
  title: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET_DP,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
  },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginLeft: "auto",
  },
});
