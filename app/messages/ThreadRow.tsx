import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EventPill } from "@/components/messages/EventPill";
import { MessageBubble } from "@/components/messages/MessageBubble";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import { formatDate } from "@/domain/formatting";
import {
  buildMessageCaption,
  getSenderLabel,
} from "@/domain/messages/messageWording";
import type { ThreadItem } from "@/domain/messages/threadItems";
import { useThumbnailUris } from "@/hooks/files/useThumbnailUris";
import type { MessageActions } from "@/hooks/messages/useMessageActions";
import { getErrorCodeMessage } from "@/services/api/errorMessages";

type ThreadRowProps = {
  item: ThreadItem;
  isHighlighted: boolean;
  actions: MessageActions;
};

function RowContent({
  item,
  isHighlighted,
  actions,
}: ThreadRowProps): ReactNode {
  const file =
    item.kind === "pending" ? item.pending.file : item.message.attachment;
  const [thumbnailUri] = Object.values(useThumbnailUris(file ? [file] : []));

  if (item.kind === "pending") {
    const { body, errorCode } = item.pending;
    return (
      <MessageBubble
        isOwn
        senderLabel="You"
        body={body}
        file={file}
        thumbnailUri={thumbnailUri}
        caption={
          errorCode
            ? `Not sent. ${getErrorCodeMessage(errorCode)} Tap for options.`
            : "Sending…"
        }
        hasError={errorCode !== null}
        onPress={
          errorCode
            ? () => actions.handleFailedMessagePress(item.pending)
            : undefined
        }
      />
    );
  }

  const { message } = item;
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
      file={file}
      thumbnailUri={thumbnailUri}
      caption={buildMessageCaption(message)}
      isHighlighted={isHighlighted}
      onPress={() => actions.handleMessagePress(message)}
      onLongPress={() => actions.handleMessageLongPress(message)}
    />
  );
}

export function ThreadRow(props: ThreadRowProps): ReactNode {
  const { item } = props;
  return (
    <View style={styles.row}>
      {item.kind === "message" && item.isFirstOfDay && (
        <Text role="heading" variant="label" color="heading" style={styles.day}>
          {formatDate(item.message.sentAt, "fullDate")}
        </Text>
      )}
      <RowContent {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  day: { marginBottom: SPACING.md, textAlign: "center" },
});
