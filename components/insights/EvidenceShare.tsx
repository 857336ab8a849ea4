import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/theme";
import { formatCount } from "@/domain/formatting";
import { getPercentage } from "@/domain/insights/percentage";

type EvidenceShareProps = {
  count: number;
  totalCount: number;
  onPress: () => void;
};

export function EvidenceShare({
  count,
  totalCount,
  onPress,
}: EvidenceShareProps): ReactNode {
  const verb = count === 1 ? "has" : "have";
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Text variant="display">{getPercentage(count, totalCount)}%</Text>
      <Text variant="detail" color="textSecondary" style={styles.description}>
        {`${count.toLocaleString()} of ${formatCount(totalCount, "incident")} ${verb} a file attached`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  description: { flex: 1 },
});
