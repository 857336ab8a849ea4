import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import {
  type ColorName,
  MAX_COMPACT_FONT_SCALE,
  TYPOGRAPHY,
} from "@/constants/theme";

type IconLabelProps = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  variant?: "caption" | "detail";
  color?: ColorName;
};

export function IconLabel({
  icon,
  label,
  accessibilityLabel,
  variant = "detail",
  color = "textSecondary",
}: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={TYPOGRAPHY[variant].fontSize + 2} color={color} />
      <Text
        aria-label={accessibilityLabel}
        variant={variant}
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 2,
  },
});
