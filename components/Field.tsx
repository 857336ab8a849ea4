import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";

import { SPACING } from "@/constants/theme";
import { useInvalidFieldAnimation } from "@/hooks/ui/useInvalidFieldAnimation";

import { Text } from "./Text";

type FieldProps = PropsWithChildren<{
  label?: string;
  errorMessage?: string;
  style?: StyleProp<ViewStyle>;
}>;

/** Puts a label above an input and its error below. */
export function Field({
  label,
  errorMessage,
  style,
  children,
}: FieldProps): ReactNode {
  const animatedStyle = useInvalidFieldAnimation(errorMessage);
  return (
    <Animated.View style={[styles.field, style, animatedStyle]}>
      {label !== undefined && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {errorMessage !== undefined && (
        <Text role="alert" aria-live="polite" variant="detail" color="error">
          {errorMessage}
        </Text>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
