import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { FIXED_COLORS, RADII } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

const DIAMETER_DP = 36;

export function ColorSwatch({
  color,
  isSelected,
}: {
  color: string;
  isSelected?: boolean;
}): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.swatch,
        { backgroundColor: color, borderColor: colors.outline },
      ]}
    >
      {isSelected && <Icon name="check" fixedColor={FIXED_COLORS.white} />}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: DIAMETER_DP,
    height: DIAMETER_DP,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADII.full,
  },
});
