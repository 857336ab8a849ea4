import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FileDetails } from "@/components/files/FileDetails";
import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import {
  FIXED_COLORS,
  MAX_COMPACT_FONT_SCALE,
  RADII,
  SPACING,
} from "@/constants/theme";
import { useFileViewer } from "@/hooks/files/useFileViewer";
import type { ScreenProps } from "@/types/navigation";

import { FilePreview } from "./FilePreview";

type ViewerButtonProps = {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
};

function ViewerButton({
  icon,
  label,
  isDisabled,
  onPress,
}: ViewerButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Icon name={icon} fixedColor={FIXED_COLORS.white} />
    </Touchable>
  );
}

export function FileViewerScreen({
  route,
}: ScreenProps<"FileViewer">): ReactNode {
  const insets = useSafeAreaInsets();
  const {
    files,
    currentIndex,
    pageSize,
    pagerRef,
    isSharing,
    showPage,
    handlePagerLayout,
    handleScroll,
    handleShare,
    handleClose,
  } = useFileViewer(route.params);
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <View style={styles.toolbar}>
        <ViewerButton icon="close" label="Close" onPress={handleClose} />
        {files.length > 1 && (
          <View style={styles.pageControls}>
            <ViewerButton
              icon="chevron-left"
              label="Previous file"
              isDisabled={currentIndex === 0}
              onPress={() => showPage(currentIndex - 1)}
            />
            <Text
              variant="label"
              aria-live="polite"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.pageNumber}
            >
              {currentIndex + 1} of {files.length}
            </Text>
            <ViewerButton
              icon="chevron-right"
              label="Next file"
              isDisabled={currentIndex === files.length - 1}
              onPress={() => showPage(currentIndex + 1)}
            />
          </View>
        )}
        <ViewerButton
          icon="share-variant-outline"
          label="Share"
          isDisabled={isSharing}
          onPress={handleShare}
        />
      </View>
      <FlatList
        ref={pagerRef}
        testID="file-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={files}
        keyExtractor={({ id }) => id}
        initialScrollIndex={route.params.initialIndex}
        getItemLayout={(_files, index) => ({
          index,
          length: pageSize.width,
          offset: pageSize.width * index,
        })}
        renderItem={({ item, index }) => (
          <View
            aria-hidden={index !== currentIndex}
            style={[styles.page, pageSize]}
          >
            {Math.abs(index - currentIndex) <= 1 && (
              <FilePreview
                file={item}
                size={pageSize}
                isCurrent={index === currentIndex}
                onShare={handleShare}
              />
            )}
          </View>
        )}
        style={styles.pager}
        onLayout={handlePagerLayout}
        onScroll={handleScroll}
      />
      <FileDetails file={files[currentIndex]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.viewerBackground },
  toolbar: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
    backgroundColor: FIXED_COLORS.viewerControl,
  },
  pageControls: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  pageNumber: { color: FIXED_COLORS.white },
  pager: { flex: 1 },
  page: { justifyContent: "center" },
});
