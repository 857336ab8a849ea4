import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FileThumbnail } from "@/components/files/FileThumbnail";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { RADII, SHADOWS, SPACING } from "@/constants/theme";
import { getPreviewType } from "@/domain/incidents/previewType";
import { useColors } from "@/hooks/ui/useColors";
import type { FileReference } from "@/types/files";

import { FileRow } from "./FileRow";

type MessageBubbleProps = {
  body: string;
  file: FileReference | null;
  thumbnailUri: string | undefined;
  caption: string;
  senderLabel: string;
  isOwn: boolean;
  hasError?: boolean;
  isHighlighted?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function MessageBubble({
  body,
  file,
  thumbnailUri,
  caption,
  senderLabel,
  isOwn,
  hasError,
  isHighlighted,
  onPress,
  onLongPress,
}: MessageBubbleProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      testID="message"
      aria-label={[`${senderLabel}:`, file?.fileName, body, caption]
        .filter(Boolean)
        .join(" ")}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.peer,
        isOwn
          ? { backgroundColor: colors.card, borderColor: colors.card }
          : { backgroundColor: colors.surface, borderColor: colors.section },
        isHighlighted && { borderColor: colors.primary },
        hasError && { borderColor: colors.error },
      ]}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {file &&
        (getPreviewType(file.mime) === "image" && !hasError ? (
          <FileThumbnail file={file} uri={thumbnailUri} style={styles.photo} />
        ) : (
          <FileRow file={file} thumbnailUri={thumbnailUri} />
        ))}
      {body !== "" && <Text>{body}</Text>}
      <Text variant="caption" color={hasError ? "error" : "textSecondary"}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "82%",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  own: { alignSelf: "flex-end", borderBottomRightRadius: SPACING.xs },
  peer: { alignSelf: "flex-start", borderBottomLeftRadius: SPACING.xs },
  photo: { width: 200, marginTop: SPACING.xs },
});
