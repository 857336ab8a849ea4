import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Text } from "@/components/Text";
import type { KeyInfoSummary } from "@/services/database/queries/family";

import { RecordCard } from "./RecordCard";

type KeyInfoCardProps = { keyInfo: KeyInfoSummary; onPress: () => void };

export function KeyInfoCard({ keyInfo, onPress }: KeyInfoCardProps): ReactNode {
  return (
    <RecordCard
      badge={<IconBadge icon="key-outline" />}
      title={keyInfo.label}
      details={[keyInfo.childName]}
      onPress={onPress}
    >
      <Text variant="detail" numberOfLines={3}>
        {keyInfo.value}
      </Text>
    </RecordCard>
  );
}
