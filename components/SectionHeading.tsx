import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Text } from "./Text";

type SectionHeadingProps = { title: string; action?: ReactNode };

/** The heading of a section, or of a day in a list. */
export function SectionHeading({
  title,
  action,
}: SectionHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="heading"
        color="heading"
        style={styles.title}
      >
        {title}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
  // The action keeps its touch target without making the row taller.
  action: { marginVertical: -SPACING.sm },
});
