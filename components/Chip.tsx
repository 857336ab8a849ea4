import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  role = "button",
  isSelected = false,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const colors = useColors();
  const contentColor = isSelected ? "onPrimary" : "text";
  const pillColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      style={styles.target}
      onPress={() => onPress()}
    >
      <View style={[styles.pill, pillColors]}>
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={18} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.section,
  },
  label: { flexShrink: 1 },
});
