import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FileThumbnail } from "@/components/files/FileThumbnail";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/theme";
import type { FileReference } from "@/types/files";

type FileRowProps = PropsWithChildren<{
  file: FileReference;
  thumbnailUri?: string;
}>;

/** `children` follow the file's name. */
export function FileRow({
  file,
  thumbnailUri,
  children,
}: FileRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <FileThumbnail file={file} uri={thumbnailUri} style={styles.thumbnail} />
      <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {file.fileName}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  thumbnail: { width: 40 },
  name: { flexGrow: 1, flexShrink: 1 },
});
