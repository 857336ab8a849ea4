import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { RoundButton } from "@/components/RoundButton";
import {
  FIXED_COLORS,
  MAX_COMPACT_FONT_SCALE,
  SPACING,
} from "@/constants/theme";

import { CallText } from "./CallText";

const VARIANT_COLORS = {
  neutral: { backgroundColor: FIXED_COLORS.viewerControl },
  selected: {
    backgroundColor: FIXED_COLORS.white,
    iconColor: FIXED_COLORS.viewerBackground,
  },
  positive: { backgroundColor: FIXED_COLORS.positive },
  negative: { backgroundColor: FIXED_COLORS.negative },
};

type CallControlProps = {
  icon: IconName;
  caption: string;
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  onPress: () => void;
};

export function CallControl({
  caption,
  accessibilityLabel = caption,
  variant = "neutral",
  ...buttonProps
}: CallControlProps): ReactNode {
  return (
    <View style={styles.control}>
      <RoundButton
        label={accessibilityLabel}
        {...VARIANT_COLORS[variant]}
        {...buttonProps}
      />
      <CallText
        aria-hidden
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {caption}
      </CallText>
    </View>
  );
}

export function CallControlRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  control: { alignItems: "center", gap: SPACING.xs },
  row: { flexDirection: "row", justifyContent: "space-evenly" },
});
