import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADII, SHADOWS } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: "raised" | "filled" | "plain";
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "raised",
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const backgroundColor =
    variant === "filled" ? colors.primary : colors.surface;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        variant !== "plain" && { backgroundColor, boxShadow: SHADOWS.card },
      ]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={variant === "filled" ? "onPrimary" : "text"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
});
