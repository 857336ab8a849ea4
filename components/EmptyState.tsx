import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type EmptyStateProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message: string;
}>;

/** `children` are the actions that the user can take next. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.card }]}>
        <Icon name={icon} size={36} color="primary" />
      </View>
      <Text role="heading" variant="title" color="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  icon: { padding: SPACING.lg, borderRadius: RADII.section },
  text: { textAlign: "center" },
});
