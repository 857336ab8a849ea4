import type { ReactNode } from "react";
import { FlatList, type FlatListProps, StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useContentPadding } from "@/hooks/ui/useContentPadding";

export function CardList<Item>(listProps: FlatListProps<Item>): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <FlatList
      contentContainerStyle={[styles.content, contentPadding]}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
