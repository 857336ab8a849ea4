import { parseISO } from "date-fns";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { formatDate } from "@/domain/formatting";
import type { IncidentVersion } from "@/domain/incidents/history";
import {
  differsFromDeviceOffset,
  formatOccurrence,
  getDisplayDate,
} from "@/domain/incidents/occurrenceText";
import { formatNames } from "@/domain/incidents/references";
import { useColors } from "@/hooks/ui/useColors";

import { SeverityPill } from "./SeverityPill";

type VersionProps = { version: IncidentVersion };

function describeTime(version: IncidentVersion): string {
  const { occurredAt, occurredAtPrecision, timeZone } = version;
  if (occurredAtPrecision === "month") return formatOccurrence(version);
  const weekday = formatDate(getDisplayDate(version), "weekday");
  if (occurredAtPrecision === "day") return `${weekday}, time not stated`;
  const deviceTime = `${weekday}, ${formatDate(occurredAt, "timeWithZone")}`;
  return differsFromDeviceOffset(timeZone, parseISO(occurredAt))
    ? `${deviceTime}\nLocal time: ${formatOccurrence(version)}`
    : deviceTime;
}

function DateBadge({ version }: VersionProps): ReactNode {
  const colors = useColors();
  const date = getDisplayDate(version);
  const hasDay = version.occurredAtPrecision !== "month";
  const textProps = {
    color: "onPrimary",
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
  } as const;
  return (
    <View
      accessible
      style={[styles.badge, { backgroundColor: colors.primary }]}
    >
      <Text
        variant={hasDay ? "label" : "title"}
        style={styles.month}
        {...textProps}
      >
        {formatDate(date, "shortMonth")}
      </Text>
      {hasDay && (
        <Text variant="display" {...textProps}>
          {formatDate(date, "day")}
        </Text>
      )}
      <Text variant="label" {...textProps}>
        {formatDate(date, "year")}
      </Text>
    </View>
  );
}

export function VersionSummary({ version }: VersionProps): ReactNode {
  const fieldRows: { icon: IconName; label: string; text: string | null }[] = [
    {
      icon: "account-outline",
      label: "People",
      text: formatNames(version.contactNames),
    },
    {
      icon: "human-child",
      label: "Children",
      text: formatNames(version.childNames),
    },
    { icon: "map-marker-outline", label: "Location", text: version.location },
    {
      icon: "microphone-outline",
      label: "Source",
      text: version.source === "voice" ? "From a voice log" : null,
    },
  ];
  const filledRows = fieldRows.filter(({ text }) => text);
  return (
    <>
      <Card badge={<DateBadge version={version} />}>
        <Text variant="title">{version.categoryName}</Text>
        <Text variant="detail" color="textSecondary" style={styles.time}>
          {describeTime(version)}
        </Text>
        <SeverityPill severity={version.severity} />
      </Card>
      <Section title="Notes">
        {version.notes ? (
          <Text selectable>{version.notes}</Text>
        ) : (
          <Text color="textSecondary">No notes.</Text>
        )}
        {filledRows.length > 0 && <Divider />}
        {filledRows.map(({ icon, label, text }) => (
          <View key={label} style={styles.fieldRow}>
            <Icon name={icon} color="textSecondary" />
            <Text
              selectable
              aria-label={`${label}: ${text}`}
              style={styles.fieldText}
            >
              {text}
            </Text>
          </View>
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 76,
    minHeight: 94,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.sm,
    borderRadius: RADII.badge,
  },
  month: { textTransform: "uppercase" },
  time: { marginBottom: SPACING.xs },
  fieldRow: { flexDirection: "row", gap: SPACING.sm },
  fieldText: { flex: 1 },
});
