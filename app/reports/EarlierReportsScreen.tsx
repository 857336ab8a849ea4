import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { ServerQueryContent } from "@/components/reports/ServerQueryContent";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { formatDate } from "@/domain/formatting";
import {
  describeReportPeriod,
  describeReportResult,
  REPORT_KIND_LABELS,
} from "@/domain/reports/reportDescriptions";
import { useEarlierReports } from "@/hooks/reports/useEarlierReports";

const KIND_ICONS = {
  report: "file-document-outline",
  transcript: "message-text-outline",
} as const;

export function EarlierReportsScreen(): ReactNode {
  const { query, isOnline, handleOpen, handleBack } = useEarlierReports();
  return (
    <Screen title="Earlier reports" onBack={handleBack}>
      <ServerQueryContent query={query} isOnline={isOnline}>
        {(reports) => (
          <CardList
            data={reports}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <Card
                badge={<IconBadge icon={KIND_ICONS[item.kind]} />}
                onPress={() => handleOpen(item)}
              >
                <Text variant="bodyStrong">{describeReportPeriod(item)}</Text>
                <Text
                  variant="detail"
                  color={item.state === "failed" ? "error" : "text"}
                >
                  {describeReportResult(item)}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {REPORT_KIND_LABELS[item.kind]} made{" "}
                  {formatDate(item.createdAt, "dateTime")}
                </Text>
              </Card>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="file-document-outline"
                title="No reports yet"
                message="Reports and transcripts that you make are kept here, so you can share them again."
              >
                <Button label="Make one" onPress={handleBack} />
              </EmptyState>
            }
          />
        )}
      </ServerQueryContent>
    </Screen>
  );
}
