import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/Text";
import {
  FIXED_COLORS,
  MAX_COMPACT_FONT_SCALE,
  SPACING,
} from "@/constants/theme";
import { formatDate, formatFileSize } from "@/domain/formatting";
import { useContentPadding } from "@/hooks/ui/useContentPadding";
import type { FileReference } from "@/types/files";

function describeFile({ sizeBytes, uploadedAt }: FileReference): string {
  const size = formatFileSize(sizeBytes);
  if (uploadedAt === undefined) return size;
  return uploadedAt
    ? `${size} · Uploaded ${formatDate(uploadedAt, "dateTime")}`
    : `${size} · Not uploaded yet`;
}

export function FileDetails({ file }: { file: FileReference }): ReactNode {
  const contentPadding = useContentPadding();
  const textProps = {
    maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE,
    style: styles.text,
  };
  return (
    <View style={[styles.details, contentPadding]}>
      <View>
        <Text variant="bodyStrong" numberOfLines={2} {...textProps}>
          {file.fileName}
        </Text>
        <Text variant="detail" {...textProps}>
          {describeFile(file)}
        </Text>
      </View>
      <View>
        <Text variant="captionStrong" {...textProps}>
          SHA-256
        </Text>
        <Text variant="caption" selectable {...textProps}>
          {file.sha256}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.sm },
  text: { color: FIXED_COLORS.white },
});
