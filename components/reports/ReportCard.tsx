import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { formatDate } from "@/domain/formatting";
import {
  describePrivacyOptions,
  describeReportPeriod,
  describeReportResult,
  REPORT_KIND_LABELS,
} from "@/domain/reports/reportDescriptions";
import type { ReportResponse } from "@/types/api";

const KIND_ICONS = {
  report: "file-document-outline",
  transcript: "message-text-outline",
} as const;

type ReportCardProps = { report: ReportResponse; onPress: () => void };

export function ReportCard({ report, onPress }: ReportCardProps): ReactNode {
  const privacyOptions = describePrivacyOptions(report);
  return (
    <Card
      badge={<IconBadge icon={KIND_ICONS[report.kind]} />}
      onPress={onPress}
    >
      <Text variant="bodyStrong">{describeReportPeriod(report)}</Text>
      <Text
        variant="detail"
        color={report.state === "failed" ? "error" : "text"}
      >
        {describeReportResult(report)}
      </Text>
      {!!privacyOptions && <Text variant="label">{privacyOptions}</Text>}
      <Text variant="caption" color="textSecondary">
        {REPORT_KIND_LABELS[report.kind]} made{" "}
        {formatDate(report.createdAt, "dateTime")}
      </Text>
    </Card>
  );
}
