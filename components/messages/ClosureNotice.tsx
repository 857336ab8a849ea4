import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Text } from "@/components/Text";
import { describeClosure } from "@/domain/messages/messageWording";
import type { Conversation } from "@/types/messages";

import { ThreadFooter } from "./ThreadFooter";

type ClosureNoticeProps = {
  conversation: Conversation;
  isReopening: boolean;
  onReopen: () => void;
};

export function ClosureNotice({
  conversation,
  isReopening,
  onReopen,
}: ClosureNoticeProps): ReactNode {
  return (
    <ThreadFooter>
      <Text
        role="status"
        variant="detail"
        color="textSecondary"
        style={styles.text}
      >
        {describeClosure(conversation)}
      </Text>
      {conversation.isClosedByUser && !conversation.isReadOnly && (
        <Button
          isCompact
          variant="outlined"
          label="Reopen conversation"
          isLoading={isReopening}
          onPress={onReopen}
        />
      )}
    </ThreadFooter>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});
