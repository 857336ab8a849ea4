import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import {
  describeMessage,
  formatThreadTime,
  getDisplayedTime,
  getSenderLabel,
} from "@/domain/messages/messageWording";
import { useColors } from "@/hooks/ui/useColors";
import type { Message } from "@/types/messages";

type EventPillProps = { message: Message; onPress: () => void };

function getIconName({ type, isOwn }: Message): IconName {
  if (type === "system") return "information-outline";
  return isOwn ? "phone-outgoing-outline" : "phone-incoming-outline";
}

/** A call log or a system entry. */
export function EventPill({ message, onPress }: EventPillProps): ReactNode {
  const colors = useColors();
  const isCall = message.type === "call_log";
  const isUnconnectedCall = isCall && message.callDurationSeconds === null;
  return (
    <Touchable
      accessibilityHint={
        isCall ? `${getSenderLabel(message)} called` : undefined
      }
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.pill, { backgroundColor: colors.section }]}>
        <Icon
          name={getIconName(message)}
          size={18}
          color={isUnconnectedCall ? "error" : "primary"}
        />
        <Text variant="detail" style={styles.label}>
          {describeMessage(message)} ·{" "}
          {formatThreadTime(getDisplayedTime(message), message.sentAt)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%", alignSelf: "center", justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
