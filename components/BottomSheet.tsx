import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { SectionHeading } from "./SectionHeading";

const MAX_HEIGHT_FRACTION = 0.92;

type BottomSheetProps = PropsWithChildren<{
  title: string;
  footer?: ReactNode;
  onDismiss: () => void;
}>;

/** Open while mounted. It renders in a Portal, not a native modal, so the lock screen covers it. */
export function BottomSheet({
  title,
  footer,
  onDismiss,
  children,
}: BottomSheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SPACING.lg;
  // On iOS, Paper wraps the sheet in a view of its own height, so a percentage would clip the content.
  const maxHeight = MAX_HEIGHT_FRACTION * (windowHeight - insets.top);
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel="Dismiss"
        style={styles.overlay}
        contentContainerStyle={[
          styles.sheet,
          { backgroundColor: colors.section, maxHeight, paddingBottom },
        ]}
        onDismiss={onDismiss}
      >
        <SectionHeading title={title} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end", marginBottom: 0 },
  sheet: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.section,
    borderTopRightRadius: RADII.section,
  },
  content: { gap: SPACING.md },
});
