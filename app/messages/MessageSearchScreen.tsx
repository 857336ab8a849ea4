import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/Card";
import { CardList } from "@/components/CardList";
import { EmptyState } from "@/components/EmptyState";
import { QueryContent } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { SPACING } from "@/constants/theme";
import { formatDate } from "@/domain/formatting";
import {
  describeMessage,
  getSenderLabel,
} from "@/domain/messages/messageWording";
import { useMessageSearch } from "@/hooks/messages/useMessageSearch";
import type { ScreenProps } from "@/types/navigation";

export function MessageSearchScreen({
  route,
}: ScreenProps<"MessageSearch">): ReactNode {
  const {
    searchText,
    query,
    handleSearchTextChange,
    handleEndReached,
    handleResultPress,
    handleBack,
  } = useMessageSearch(route.params.conversationId);
  return (
    <Screen title="Search" onBack={handleBack}>
      <View style={styles.searchField}>
        <TextField
          autoFocus
          isLabelHidden
          label="Search messages"
          placeholder="Search messages"
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={handleSearchTextChange}
        />
      </View>
      <QueryContent query={query}>
        {(messages) => (
          <CardList
            data={messages}
            keyExtractor={({ id }) => id}
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => (
              <Card onPress={() => handleResultPress(item)}>
                <Text variant="captionStrong" color="textSecondary">
                  {getSenderLabel(item)} · {formatDate(item.sentAt, "dateTime")}
                </Text>
                <Text numberOfLines={4}>{describeMessage(item)}</Text>
              </Card>
            )}
            ListEmptyComponent={
              searchText.trim() ? (
                <EmptyState
                  icon="magnify"
                  title="No messages match"
                  message="Try fewer words, or a different spelling."
                />
              ) : (
                <EmptyState
                  icon="magnify"
                  title="Find a message"
                  message="Type words from its text, or the name of a file."
                />
              )
            }
            onEndReached={handleEndReached}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
