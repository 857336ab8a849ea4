import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/theme";
import { formatCount } from "@/domain/formatting";
import type { SyncSummary } from "@/types/sync";

const ICONS: Record<SyncSummary["state"], IconName> = {
  initial: "cloud-download-outline",
  synced: "cloud-check-outline",
  syncing: "cloud-upload-outline",
  waiting: "cloud-off-outline",
  failed: "alert-circle-outline",
};

function getLabel({ state, unsyncedCount }: SyncSummary): string {
  if (state === "initial") return "Your records haven't loaded yet";
  if (state === "synced") return "Saved records are backed up";
  if (state === "syncing") return "Backing up…";
  return `${formatCount(unsyncedCount, "item")} ${state === "waiting" ? "waiting to back up" : "not backed up"}`;
}

export function SyncIndicator({
  onPress,
  ...summary
}: SyncSummary & { onPress: () => void }): ReactNode {
  const color = summary.state === "failed" ? "error" : "textSecondary";
  const label = getLabel(summary);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Shows what is backed up"
      style={styles.row}
      onPress={onPress}
    >
      <Icon name={ICONS[summary.state]} size={16} color={color} />
      <Text variant="detail" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    // The touch target extends beyond the line of text without moving its neighbours.
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
  label: { flexShrink: 1 },
});
