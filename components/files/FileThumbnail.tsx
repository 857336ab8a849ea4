import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { RADII } from "@/constants/theme";
import {
  getPreviewType,
  type PreviewType,
} from "@/domain/incidents/previewType";
import { useColors } from "@/hooks/ui/useColors";
import type { FileReference } from "@/types/files";

const PREVIEW_ICONS: Record<PreviewType, IconName> = {
  image: "image-outline",
  video: "play-circle-outline",
  audio: "waveform",
  pdf: "file-pdf-box",
  none: "file-outline",
};

type FileThumbnailProps = {
  file: FileReference;
  /** Without it, the square shows an icon for the file's type. */
  uri: string | undefined;
  style?: StyleProp<ViewStyle>;
};

export function FileThumbnail({
  file,
  uri,
  style,
}: FileThumbnailProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.square, { backgroundColor: colors.card }, style]}>
      {uri ? (
        // The disk cache would keep a copy after sign-out.
        <Image
          testID="thumbnail"
          source={{ uri }}
          cachePolicy="memory"
          recyclingKey={file.id}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={PREVIEW_ICONS[getPreviewType(file.mime)]}
          size={28}
          color="primary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.input,
  },
});
