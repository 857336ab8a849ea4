import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/theme";

/** Lays children out in equal columns, and wraps them on a narrow screen or with large text. */
export function Columns({
  minColumnWidth = 148,
  children,
}: PropsWithChildren<{ minColumnWidth?: number }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View
              style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}
            >
              {child}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
