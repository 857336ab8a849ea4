import type { PropsWithChildren, ReactNode, Ref } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { SPACING } from "@/constants/theme";
import { useContentPadding } from "@/hooks/ui/useContentPadding";

// Leaves room for the error or the button under the focused field.
const KEYBOARD_OFFSET_DP = 104;

type ScrollContentProps = PropsWithChildren<{
  ref?: Ref<KeyboardAwareScrollViewRef>;
  style?: StyleProp<ViewStyle>;
}>;

export function ScrollContent({
  ref,
  style,
  children,
}: ScrollContentProps): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET_DP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
