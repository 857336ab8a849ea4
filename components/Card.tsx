import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SHADOWS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { Touchable } from "./Touchable";

type CardProps = PropsWithChildren<{
  badge?: ReactNode;
  trailing?: ReactNode;
  testID?: string;
  onPress?: () => void;
}>;

export function Card({
  badge,
  trailing,
  testID,
  onPress,
  children,
}: CardProps): ReactNode {
  const colors = useColors();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      testID={testID}
      style={[styles.card, { backgroundColor: colors.card }]}
      onPress={onPress}
    >
      {badge}
      <View style={styles.content}>{children}</View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  content: { flex: 1, gap: 2 },
});
