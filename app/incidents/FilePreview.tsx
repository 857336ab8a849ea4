import { Image } from "expo-image";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Zoom from "react-native-zoom-reanimated";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { FIXED_COLORS, SPACING } from "@/constants/theme";
import { useAdapters } from "@/context/AdaptersContext";
import { useFilePreview } from "@/hooks/files/useFilePreview";
import type { PageSize } from "@/hooks/files/useFileViewer";
import type { FileReference } from "@/types/files";

type FilePreviewProps = {
  file: FileReference;
  size: PageSize;
  isCurrent: boolean;
  onShare: () => void;
};

export function FilePreview({
  file,
  size,
  isCurrent,
  onShare,
}: FilePreviewProps): ReactNode {
  const { media } = useAdapters();
  const {
    uri,
    errorMessage,
    previewType,
    isScreenVisible,
    handleRetry,
    handleDecodeError,
  } = useFilePreview(file);

  if (errorMessage) {
    return (
      <View style={styles.notice}>
        <Banner
          isError
          title="This file couldn't be opened"
          message={errorMessage}
        >
          <Button isCompact label="Try again" onPress={handleRetry} />
        </Banner>
      </View>
    );
  }
  if (!uri)
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={FIXED_COLORS.white}
      />
    );

  switch (previewType) {
    case "image":
      return (
        <Zoom>
          <Image
            accessible
            accessibilityLabel={file.fileName}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            // Zooming needs the full resolution; the adjacent pages do not.
            allowDownscaling={!isCurrent}
            style={size}
            onError={handleDecodeError}
          />
        </Zoom>
      );
    case "pdf":
      return <media.PdfView uri={uri} onError={handleDecodeError} />;
    case "audio":
    case "video":
      return (
        <>
          {previewType === "audio" && (
            <View style={styles.audioArtwork}>
              <Icon name="waveform" size={96} fixedColor={FIXED_COLORS.white} />
            </View>
          )}
          <media.MediaPlayer
            uri={uri}
            isActive={isCurrent && isScreenVisible}
            onError={handleDecodeError}
          />
        </>
      );
    case "none":
      return (
        <View style={styles.notice}>
          <Banner
            icon="file-outline"
            title="No preview for this file"
            message="It's stored unchanged. You can open it in another app."
          >
            <Button isCompact label="Open in another app" onPress={onShare} />
          </Banner>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  audioArtwork: { flex: 2, alignItems: "center", justifyContent: "center" },
  notice: { padding: SPACING.lg },
});
