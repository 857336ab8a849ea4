import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EventPill } from "@/components/messages/EventPill";
import { MessageBubble } from "@/components/messages/MessageBubble";
import { UnreadDivider } from "@/components/messages/UnreadDivider";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { formatDate } from "@/domain/formatting";
import {
  buildMessageCaption,
  getSenderLabel,
} from "@/domain/messages/messageWording";
import type { ThreadItem } from "@/domain/messages/threadItems";
import { useThumbnailUri } from "@/hooks/files/useThumbnailUris";
import type { MessageActions } from "@/hooks/messages/useMessageActions";
import { usePendingCaption } from "@/hooks/messages/usePendingCaption";
import type { Message, PendingMessage } from "@/types/messages";

type PendingEntryProps = { pending: PendingMessage; actions: MessageActions };

type MessageEntryProps = {
  message: Message;
  isHighlighted: boolean;
  actions: MessageActions;
};

type ThreadRowProps = {
  item: ThreadItem;
  isHighlighted: boolean;
  isFirstUnread: boolean;
  actions: MessageActions;
};

function PendingEntry({ pending, actions }: PendingEntryProps): ReactNode {
  const thumbnailUri = useThumbnailUri(pending.file);
  const caption = usePendingCaption(pending);
  const hasError = pending.errorCode !== null;
  return (
    <MessageBubble
      isOwn
      senderLabel="You"
      body={pending.body}
      file={pending.file}
      thumbnailUri={thumbnailUri}
      caption={caption}
      hasError={hasError}
      onPress={
        hasError ? () => actions.handleFailedMessagePress(pending) : undefined
      }
    />
  );
}

function MessageEntry({
  message,
  isHighlighted,
  actions,
}: MessageEntryProps): ReactNode {
  const thumbnailUri = useThumbnailUri(message.attachment);
  if (message.type === "call_log" || message.type === "system") {
    return (
      <EventPill
        message={message}
        onPress={() => actions.handleMessagePress(message)}
      />
    );
  }
  return (
    <MessageBubble
      isOwn={message.isOwn}
      senderLabel={getSenderLabel(message)}
      body={message.body}
      file={message.attachment}
      thumbnailUri={thumbnailUri}
      caption={buildMessageCaption(message)}
      isHighlighted={isHighlighted}
      onPress={() => actions.handleMessagePress(message)}
      onLongPress={() => actions.handleMessageLongPress(message)}
    />
  );
}

export function ThreadRow({
  item,
  isHighlighted,
  isFirstUnread,
  actions,
}: ThreadRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {item.kind === "message" && item.isFirstOfDay && (
        <Text role="heading" variant="label" color="heading" style={styles.day}>
          {formatDate(item.message.sentAt, "fullDate")}
        </Text>
      )}
      {isFirstUnread && <UnreadDivider />}
      {item.kind === "pending" ? (
        <PendingEntry pending={item.pending} actions={actions} />
      ) : (
        <MessageEntry
          message={item.message}
          isHighlighted={isHighlighted}
          actions={actions}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  day: { textAlign: "center" },
});
