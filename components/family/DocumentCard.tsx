import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { formatDate } from "@/domain/formatting";
import type { DocumentSummary } from "@/services/database/queries/family";

import { RecordCard } from "./RecordCard";

type DocumentCardProps = { document: DocumentSummary; onPress?: () => void };

export function DocumentCard({
  document,
  onPress,
}: DocumentCardProps): ReactNode {
  return (
    <RecordCard
      badge={<IconBadge icon="file-document-outline" />}
      title={document.title}
      details={[
        document.childName,
        `Added ${formatDate(document.createdAt, "date")}`,
      ]}
      onPress={onPress}
    />
  );
}
