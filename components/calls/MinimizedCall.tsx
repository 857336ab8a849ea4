import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import {
  FIXED_COLORS,
  MAX_COMPACT_FONT_SCALE,
  RADII,
  SHADOWS,
  SPACING,
} from "@/constants/theme";
import type { CallMode } from "@/types/api";

import { CallText } from "./CallText";

type MinimizedCallProps = {
  mode: CallMode;
  statusText: string;
  onPress: () => void;
};

export function MinimizedCall({
  mode,
  statusText,
  onPress,
}: MinimizedCallProps): ReactNode {
  return (
    <Touchable
      aria-label="Return to call"
      style={styles.button}
      onPress={onPress}
    >
      <Icon
        name={mode === "video" ? "video" : "phone"}
        size={20}
        fixedColor={FIXED_COLORS.white}
      />
      <CallText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {statusText}
      </CallText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // At mid-height it covers only content that scrolls, never a header, tab bar or composer.
  button: {
    position: "absolute",
    top: "40%",
    right: 0,
    alignItems: "center",
    padding: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderBottomLeftRadius: RADII.card,
    backgroundColor: FIXED_COLORS.positive,
    boxShadow: SHADOWS.header,
  },
});
