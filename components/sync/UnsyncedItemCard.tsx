import type { ReactNode } from "react";

import { IconBadge } from "@/components/Badge";
import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import type { UnsyncedItem } from "@/types/sync";

const ENTITY_TYPES: Record<
  UnsyncedItem["entityType"],
  { label: string; icon: IconName }
> = {
  attachment: { label: "File", icon: "paperclip" },
  calendar_event: { label: "Event", icon: "calendar-outline" },
  category: { label: "Category", icon: "tag-outline" },
  child: { label: "Child", icon: "human-child" },
  contact: { label: "Contact", icon: "account-outline" },
  document: { label: "Document", icon: "file-document-outline" },
  incident: { label: "Incident", icon: "notebook-outline" },
  key_info: { label: "Key info", icon: "key-outline" },
};

type UnsyncedItemCardProps = {
  item: UnsyncedItem;
  uploadFraction: number | undefined;
  onPress: () => void;
};

export function UnsyncedItemCard({
  item,
  uploadFraction,
  onPress,
}: UnsyncedItemCardProps): ReactNode {
  const { label, icon } = ENTITY_TYPES[item.entityType];
  const activity =
    uploadFraction === undefined
      ? "Waiting"
      : `Uploading ${Math.round(uploadFraction * 100)}%`;
  return (
    <Card badge={<IconBadge icon={icon} />} onPress={onPress}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {item.title || label}
      </Text>
      <Text variant="detail" color="textSecondary">
        {label} · {item.errorMessage ? "Not backed up" : activity}
      </Text>
      {item.errorMessage !== null && (
        <Text variant="detail" color="error">
          {item.errorMessage}
        </Text>
      )}
    </Card>
  );
}
