import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { FIXED_COLORS } from "@/constants/theme";

/** Text on the call screens, which are dark in both themes. */
export function CallText({
  style,
  ...textProps
}: Omit<ComponentProps<typeof Text>, "color">): ReactNode {
  return <Text style={[styles.text, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  text: {
    color: FIXED_COLORS.white,
    textAlign: "center",
    fontVariant: ["tabular-nums"],
  },
});
