import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";

export function ThreadIntro({
  isEmpty,
  onTranscriptPress,
}: {
  isEmpty: boolean;
  onTranscriptPress: () => void;
}): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.notice}>
        <Icon name="lock-outline" size={16} color="textSecondary" />
        <Text variant="detail" color="textSecondary" style={styles.text}>
          {"Messages can't be edited or deleted."}
        </Text>
      </View>
      <Button
        variant="text"
        label="Download transcript"
        onPress={onTranscriptPress}
      />
      {isEmpty && (
        <EmptyState
          icon="message-text-outline"
          title="No messages yet"
          message="What you write here is shared with your co-parent, with the time it was sent."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  notice: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
