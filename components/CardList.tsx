import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useContentPadding } from "@/hooks/ui/useContentPadding";

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function CardList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      contentContainerStyle={contentPadding}
      ItemSeparatorComponent={CardSeparator}
      keyboardShouldPersistTaps="handled"
      // By default FlashList keeps its position, which hides an item that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
