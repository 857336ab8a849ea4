import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FIXED_COLORS, RADII } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const DIAMETER_DP = 72;

type RoundButtonProps = {
  icon: IconName;
  label: string;
  backgroundColor: string;
  iconColor?: string;
  isDisabled?: boolean;
  onPress: () => void;
};

/** The large control of the recorder and the call screen. */
export function RoundButton({
  icon,
  label,
  backgroundColor,
  iconColor = FIXED_COLORS.white,
  isDisabled,
  onPress,
}: RoundButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor }]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={32} fixedColor={iconColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: DIAMETER_DP,
    height: DIAMETER_DP,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
});
