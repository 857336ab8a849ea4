import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";
import type { FileReference, UploadProgress, UploadState } from "@/types/files";

import { FileThumbnail } from "./FileThumbnail";
import { IconLabel } from "./IconLabel";

export type FileGalleryContent = {
  files: (FileReference & { uploadState?: UploadState })[];
  thumbnailUris: Record<string, string | undefined>;
  uploadProgress: UploadProgress;
  onFilePress: (index: number) => void;
};

type FileGalleryProps = FileGalleryContent & {
  isImporting?: boolean;
  onAdd?: () => void;
  onRemove?: (file: FileReference) => void;
};

function UploadStateLabel({
  state,
  progress = 0,
}: {
  state: UploadState;
  progress?: number;
}): ReactNode {
  switch (state) {
    case "pending":
      return (
        <IconLabel variant="caption" icon="clock-outline" label="Pending" />
      );
    case "uploading":
      return (
        <IconLabel
          variant="caption"
          icon="cloud-upload-outline"
          label={`${Math.floor(progress * 100)}%`}
        />
      );
    case "done":
      return <IconLabel variant="caption" icon="check-circle" label="Done" />;
    case "failed":
      return (
        <IconLabel
          variant="caption"
          icon="alert-circle-outline"
          label="Failed"
          color="error"
        />
      );
  }
}

export function FileGallery({
  files,
  thumbnailUris,
  uploadProgress,
  isImporting,
  onFilePress,
  onAdd,
  onRemove,
}: FileGalleryProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.grid}>
      {files.map((file, index) => (
        <View key={file.id} style={styles.cell}>
          <Touchable
            aria-label={`Open ${file.fileName}`}
            onPress={() => onFilePress(index)}
          >
            <FileThumbnail
              file={file}
              uri={thumbnailUris[file.id]}
              style={styles.thumbnail}
            />
            {!thumbnailUris[file.id] && (
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.fileName}
              >
                {file.fileName}
              </Text>
            )}
          </Touchable>
          {onRemove ? (
            <Touchable
              aria-label={`Remove ${file.fileName}`}
              style={styles.centered}
              onPress={() => onRemove(file)}
            >
              <Text
                variant="captionStrong"
                color="primary"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                Remove
              </Text>
            </Touchable>
          ) : (
            file.uploadState && (
              <View style={styles.uploadState}>
                <UploadStateLabel
                  state={file.uploadState}
                  progress={uploadProgress[file.id]}
                />
              </View>
            )
          )}
        </View>
      ))}
      {onAdd && (
        <View style={styles.cell}>
          <Touchable
            aria-label="Add evidence"
            aria-busy={isImporting}
            disabled={isImporting}
            style={[
              styles.centered,
              styles.addButton,
              { borderColor: colors.primary, backgroundColor: colors.surface },
            ]}
            onPress={() => onAdd()}
          >
            {isImporting ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon name="plus" size={28} color="primary" />
            )}
          </Touchable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { width: "25%", padding: SPACING.xs },
  centered: { alignItems: "center", justifyContent: "center" },
  thumbnail: { paddingBottom: SPACING.md },
  fileName: {
    position: "absolute",
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.xs,
    textAlign: "center",
  },
  uploadState: { marginTop: SPACING.xs },
  addButton: {
    aspectRatio: 1,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADII.input,
  },
});
