import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import {
  FIXED_COLORS,
  MAX_COMPACT_FONT_SCALE,
  RADII,
  SPACING,
  TOUCH_TARGET_DP,
} from "@/constants/theme";
import { CALL_MODE_LABELS } from "@/domain/calls/callWording";
import type { CallMode } from "@/types/api";

import { CallText } from "./CallText";

type CallLayoutProps = PropsWithChildren<{
  mode: CallMode;
  /** Covers `children`. */
  video?: ReactNode;
  footer: ReactNode;
  onMinimize?: () => void;
}>;

export function CallLayout({
  mode,
  video,
  footer,
  onMinimize,
  children,
}: CallLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + SPACING.md,
    paddingBottom: insets.bottom + SPACING.xl,
  };
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={CALL_MODE_LABELS[mode]}
      style={[StyleSheet.absoluteFill, styles.screen, padding]}
    >
      <StatusBar style="light" />
      <View style={styles.header}>
        {onMinimize && (
          <Touchable
            aria-label="Minimise call"
            style={styles.minimizeButton}
            onPress={onMinimize}
          >
            <Icon
              name="chevron-down"
              size={28}
              fixedColor={FIXED_COLORS.white}
            />
          </Touchable>
        )}
        <CallText
          variant="label"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {CALL_MODE_LABELS[mode]}
        </CallText>
        <CallText
          variant="caption"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Kinlog does not record calls
        </CallText>
      </View>
      <View style={styles.body}>
        <ScrollView contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {video}
      </View>
      <View style={styles.footer}>{footer}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: SPACING.md, backgroundColor: FIXED_COLORS.viewerBackground },
  header: {
    minHeight: TOUCH_TARGET_DP,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg + TOUCH_TARGET_DP,
  },
  minimizeButton: {
    position: "absolute",
    left: SPACING.lg,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.viewerControl,
  },
  body: { flex: 1, marginHorizontal: SPACING.sm },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  footer: { gap: SPACING.md },
});
