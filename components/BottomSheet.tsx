import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RADII, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/useColors";

import { SectionHeading } from "./SectionHeading";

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
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SPACING.lg;
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel="Dismiss"
        style={styles.overlay}
        contentContainerStyle={[
          styles.sheet,
          { backgroundColor: colors.section, paddingBottom },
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
    maxHeight: "92%",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderTopLeftRadius: RADII.section,
    borderTopRightRadius: RADII.section,
  },
  content: { gap: SPACING.md },
});
