import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

export function UnreadDivider(): ReactNode {
  const colors = useColors();
  const lineStyle = [styles.line, { backgroundColor: colors.primary }];
  return (
    <View style={styles.divider}>
      <View style={lineStyle} />
      <Text variant="captionStrong" color="primary">
        New messages
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
});
