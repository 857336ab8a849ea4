import type { ReactNode } from "react";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { CountBadge } from "@/components/CountBadge";
import { Text } from "@/components/Text";
import { formatDate } from "@/domain/formatting";
import { describeMessage } from "@/domain/messages/messageWording";
import type { ConversationSummary, Message } from "@/types/messages";

type ConversationCardProps = {
  conversation: ConversationSummary;
  onPress: () => void;
};

function buildPreview(message: Message | null): string {
  if (!message) return "No messages yet";
  return `${message.isOwn && message.type !== "system" ? "You: " : ""}${describeMessage(message)}`;
}

export function ConversationCard({
  conversation,
  onPress,
}: ConversationCardProps): ReactNode {
  const {
    peerName,
    lastMessage,
    createdAt,
    isOpen,
    unreadCount,
    hasFailedMessage,
  } = conversation;
  const [initial] = peerName;
  return (
    <Card
      testID="conversation-card"
      badge={<Badge value={initial.toUpperCase()} />}
      trailing={unreadCount > 0 && <CountBadge count={unreadCount} />}
      onPress={onPress}
    >
      <Text variant="bodyStrong" numberOfLines={2}>
        {peerName}
      </Text>
      <Text
        variant={unreadCount > 0 ? "label" : "detail"}
        color={unreadCount > 0 ? "text" : "textSecondary"}
        numberOfLines={1}
      >
        {buildPreview(lastMessage)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatDate(lastMessage?.sentAt ?? createdAt, "dateTime")}
        {!isOpen && " · Closed"}
      </Text>
      {hasFailedMessage && (
        <Text variant="captionStrong" color="error">
          A message was not sent
        </Text>
      )}
    </Card>
  );
}
