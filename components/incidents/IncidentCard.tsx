import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Badge, TimeBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { IconLabel } from "@/components/files/IconLabel";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { formatCount, formatDate } from "@/domain/formatting";
import { getDisplayDate } from "@/domain/incidents/occurrenceText";
import type { IncidentSummary } from "@/domain/incidents/summary";

import { SeverityPill } from "./SeverityPill";

// More than one line holds, and less than is slow to lay out.
const PREVIEW_CHARACTER_COUNT = 160;

type IncidentCardProps = {
  incident: IncidentSummary;
  /** "time" suits a list that is grouped by day. */
  badge?: "time" | "date";
  onPress: () => void;
};

function OccurrenceBadge({
  incident,
  badge,
}: Omit<IncidentCardProps, "onPress">): ReactNode {
  if (incident.occurredAtPrecision === "minute" && badge === "time")
    return <TimeBadge instant={incident.occurredAt} />;
  const date = getDisplayDate(incident);
  return incident.occurredAtPrecision === "month" ? (
    <Badge
      value={formatDate(date, "shortMonth")}
      caption={formatDate(date, "year")}
    />
  ) : (
    <Badge
      value={formatDate(date, "day")}
      caption={formatDate(date, "shortMonth")}
    />
  );
}

export function IncidentCard({
  incident,
  badge = "date",
  onPress,
}: IncidentCardProps): ReactNode {
  const { categoryName, attachmentCount, severity, syncState } = incident;
  const notesPreview = incident.notes.trim().slice(0, PREVIEW_CHARACTER_COUNT);
  return (
    <Card
      testID="incident-card"
      badge={<OccurrenceBadge incident={incident} badge={badge} />}
      onPress={onPress}
    >
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" style={styles.title}>
          {categoryName}
        </Text>
        {attachmentCount > 0 && (
          <IconLabel
            icon="paperclip"
            label={String(attachmentCount)}
            accessibilityLabel={formatCount(attachmentCount, "file")}
          />
        )}
      </View>
      {notesPreview !== "" && (
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {notesPreview}
        </Text>
      )}
      <View style={styles.statusRow}>
        <SeverityPill severity={severity} />
        {syncState === "pending" && (
          <IconLabel icon="cloud-upload-outline" label="Pending" />
        )}
        {syncState === "failed" && (
          <IconLabel
            icon="alert-circle-outline"
            label="Not backed up"
            color="error"
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  title: { flex: 1 },
  statusRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    marginTop: 2,
  },
});
