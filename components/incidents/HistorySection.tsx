import { Fragment, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { formatCount, formatDate } from "@/domain/formatting";
import {
  describeChanges,
  describeLoggingDelay,
  describeReceipt,
  type IncidentEdit,
} from "@/domain/incidents/history";
import type { Incident } from "@/types/records";

type HistoryRowProps = PropsWithChildren<{
  title: string;
  savedAt: string;
  receivedAt: string | null;
}>;

function HistoryRow({
  title,
  savedAt,
  receivedAt,
  children,
}: HistoryRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="textSecondary">
          {formatDate(savedAt, "dateTime")}
        </Text>
        <Text variant="detail" color="textSecondary">
          {describeReceipt(receivedAt)}
        </Text>
      </View>
      {children}
    </View>
  );
}

type HistorySectionProps = {
  incident: Incident;
  edits: IncidentEdit[];
  onRevisionPress: (revisionId: string) => void;
};

export function HistorySection({
  incident,
  edits,
  onRevisionPress,
}: HistorySectionProps): ReactNode {
  return (
    <Section
      title="History"
      action={
        <Text variant="detail" color="textSecondary">
          {edits.length > 0
            ? formatCount(edits.length, "revision")
            : "Never edited"}
        </Text>
      }
    >
      {edits.map(
        ({ revisionId, changes, editedAt, receivedAt, replacesOriginal }) => (
          <Fragment key={revisionId}>
            <HistoryRow
              title={describeChanges(changes)}
              savedAt={editedAt}
              receivedAt={receivedAt}
            >
              <Button
                variant="text"
                label={replacesOriginal ? "View original" : "View earlier"}
                onPress={() => onRevisionPress(revisionId)}
              />
            </HistoryRow>
            <Divider />
          </Fragment>
        ),
      )}
      <HistoryRow
        title={describeLoggingDelay(incident)}
        savedAt={incident.createdAt}
        receivedAt={incident.firstReceivedAt}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
