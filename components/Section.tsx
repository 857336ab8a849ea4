import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII, SHADOWS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { SectionHeading } from "./SectionHeading";

type SectionProps = PropsWithChildren<{
  title?: string;
  action?: ReactNode;
  onLayout?: ViewProps["onLayout"];
}>;

export function Section({
  title,
  action,
  onLayout,
  children,
}: SectionProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.section, { backgroundColor: colors.section }]}
      onLayout={onLayout}
    >
      {title !== undefined && <SectionHeading title={title} action={action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.section,
    boxShadow: SHADOWS.card,
  },
});
