import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SHADOWS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

type ShortcutTileProps = { icon: IconName; label: string; onPress: () => void };

export function ShortcutTile({
  icon,
  label,
  onPress,
}: ShortcutTileProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, { backgroundColor: colors.section }]}
      onPress={onPress}
    >
      <Icon name={icon} size={24} color="primary" />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
});
