import type { ReactNode } from "react";
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import {
  type ColorName,
  MAX_COMPACT_FONT_SCALE,
  RADII,
  SHADOWS,
  SPACING,
} from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: "filled" | "outlined" | "text";
  icon?: IconName;
  /** 44 dp high, for a header or a row. */
  isCompact?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isCompact,
  isDestructive,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const tintColor: ColorName = isDestructive ? "error" : "primary";
  const contentColor = variant === "filled" ? "onPrimary" : tintColor;
  const containerStyle = variant !== "text" && [
    styles.raised,
    !isCompact && styles.tall,
    {
      borderColor: colors[tintColor],
      backgroundColor: colors[variant === "filled" ? tintColor : "section"],
    },
  ];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, containerStyle, style]}
      onPress={() => onPress()}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[contentColor]} />
      ) : (
        icon && <Icon name={icon} size={20} color={contentColor} />
      )}
      <Text
        variant={variant === "text" ? "label" : "bodyStrong"}
        color={contentColor}
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  raised: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.card,
  },
  tall: { minHeight: 52 },
  label: { flexShrink: 1, textAlign: "center" },
});
